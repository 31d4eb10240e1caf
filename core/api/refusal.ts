import type { KeyOf } from '../locales/catalogue';
import type { problems, refusals } from '../locales/en/refusals';

export type RefusalKey = KeyOf<typeof refusals>;
export type ProblemKey = KeyOf<typeof problems>;

/**
 * The values in a refusal's sentence. A name says how its value is written: `…Date` is a date,
 * `…At` an instant (in the zone of `timeZone`), and `…M` a distance in metres.
 */
export type Facts = Record<string, string | number>;

/** What is wrong with single fields of a request, by dotted path such as `shifts.0.headcount`. */
export type FieldProblems = Record<string, { key: ProblemKey; facts?: Facts }>;

export interface RefusalBody {
  key: RefusalKey;
  facts: Facts;
  fields: FieldProblems;
  /** The refusal in English, for callers other than the app. */
  message: string;
}

const STATUS: Partial<Record<RefusalKey, number>> = {
  invalid: 400,
  malformed: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  too_many_tries: 429,
  server_error: 500,
  unavailable: 503,
  export_failed: 503,
};

/** Salver saying no, with a stable key that the app turns into a sentence. */
export class Refusal extends Error {
  readonly key: RefusalKey;
  readonly facts: Facts;
  readonly fields: FieldProblems;

  constructor(key: RefusalKey, facts: Facts = {}, fields: FieldProblems = {}) {
    super(key);
    this.name = 'Refusal';
    this.key = key;
    this.facts = facts;
    this.fields = fields;
  }

  get status(): number {
    return STATUS[this.key] ?? 409;
  }

  /** Whether the same request may well succeed later. */
  get passing(): boolean {
    return this.key === 'offline' || this.status === 429 || this.status >= 500;
  }
}

export const invalidField = (path: string, key: ProblemKey, facts?: Facts): Refusal =>
  new Refusal('invalid', {}, { [path]: { key, facts } });

/** The record, or a refusal that does not tell a missing one from somebody else's. */
export function found<Row>(row: Row | null | undefined): Row {
  if (row === null || row === undefined) throw new Refusal('not_found');
  return row;
}
