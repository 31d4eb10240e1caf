import { z } from 'zod';
import { LIST_LIMIT } from '../listLimit';
import { isTimeZone, isWithin, SUPPORTED_DATES, toInstant, toIso } from '../rules/time';
import type { ProblemKey } from './refusal';

/** The options of a `.refine()` whose failure the app shows beside the field at `path`. */
export const problem = (
  key: ProblemKey,
  ...path: string[]
): { params: { problem: ProblemKey }; path: string[]; abort: true } => ({
  params: { problem: key },
  path,
  abort: true,
});

/** The id of a record. The kind of record tells the access tests which real ids to try. */
export const id = (entity: string): z.ZodUUID => z.uuid().toLowerCase().meta({ entity });

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const isStorable = (value: string): boolean => !/[\0\p{Cs}]/u.test(value);

/** Text that may be empty. */
export const freeText = (max: number): z.ZodString =>
  z.string().trim().max(max).refine(isStorable, problem('bad_characters'));

export const requiredText = (max: number): z.ZodString => freeText(max).min(1);

export const integer = (min: number, max: number): z.ZodInt => z.int().min(min).max(max);

/** The `limit` query parameter of a list. */
export const listLimit = z.coerce
  .number<number>()
  .int()
  .min(1)
  .max(LIST_LIMIT.max)
  .default(LIST_LIMIT.step);

export const date = z.iso
  .date({ abort: true })
  .refine((value) => isWithin(value, SUPPORTED_DATES), problem('date_out_of_range'));

export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine((value) => isWithin(value.slice(0, 10), SUPPORTED_DATES), problem('date_out_of_range'))
  .overwrite((value) => toIso(toInstant(value)));

export const clockTime = z
  .string()
  .refine((value) => /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/.test(value), problem('bad_time'))
  .meta({ examples: ['18:00'] });

export const timeZone = z
  .string()
  .refine((name) => /^[\w+/-]{1,64}$/.test(name) && isTimeZone(name), problem('bad_time_zone'))
  .meta({ examples: ['Europe/Rome'] });

/** A rate or an amount that somebody enters: not negative, with at most four decimals. */
export const decimal = z
  .string()
  .refine((value) => /^\d{1,9}(\.\d{1,4})?$/.test(value), problem('bad_amount'))
  .meta({ examples: ['12.50'] });

/** An amount that the server worked out, as an exact decimal. */
export const money = z.string().meta({ examples: ['185.00'] });

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .refine((value) => z.regexes.email.test(value), problem('bad_email'))
  .meta({ examples: ['ana@example.com'] });

/** ISO 639-1. */
export const spokenLanguage = z
  .string()
  .regex(/^[a-z]{2}$/)
  .meta({ examples: ['en'] });

export const point = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

/** The reply of a write that has nothing to tell. */
export const done = z.object({});

/** A reply that is a file to save, in place of JSON. */
export const download = z.object({
  name: z.string(),
  contentType: z.string(),
  bytes: z.custom<Uint8Array>(),
});
export type Download = z.infer<typeof download>;

/** A body that is a file's bytes, in place of JSON. */
export const upload = z.custom<Uint8Array>((value) => value instanceof Uint8Array);

/** A reply that sends the browser on to another address. */
export const redirect = z.object({ location: z.string() });
