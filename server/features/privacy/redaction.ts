import { unique } from '@salver/core/collections';
import { writePhone } from '@salver/core/rules/phone';
import { sql } from 'kysely';
import type { DB } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';

export interface ContactDetails {
  name: string;
  email: string | null;
  phone: string;
}

const REPLACEMENT = '[…]';
export const MATCH_ALL_PATTERN = '.+';

/** User-entered columns in which any member can be mentioned. */
const FREE_TEXT_COLUMNS: { [Table in keyof DB]?: (keyof DB[Table] & string)[] } = {
  events: ['contact', 'notes', 'meetingPoint', 'dressCode'],
  clients: ['contact', 'notes'],
  assignments: ['withdrawalReason', 'radiusOverride'],
  attendances: ['correctionReason', 'queryText', 'queryAnswer'],
  adjustments: ['label'],
  conversations: ['name'],
};

const escapePattern = (text: string): string => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** Matches the name from any starting word ("Ana Gil", "Gil, Ana"). One word is too ambiguous. */
function buildNamePatterns(name: string): string[] {
  const words = name.split(/\s+/).map((word) => escapePattern(word).replace(/['’]/g, "['’]"));
  if (words.length < 2) return [];
  return words.map((_, index) => [...words.slice(index), ...words.slice(0, index)].join('[\\s,]+'));
}

/** Matches an E.164 number with any separators, with or without its country or trunk prefix. */
function buildPhonePattern(phone: string): string {
  const [countryCode = '', ...groups] = writePhone(phone).slice(1).split(' ');
  if (groups.length === 0) return escapePattern(phone);
  const separator = '[ ./()-]*';
  const nationalNumber = [...groups.join('')].join(separator);
  return `(?:(?:\\+|00)?${countryCode}${separator})?0?${nationalNumber}`;
}

/**
 * Builds a PostgreSQL regular expression for the details in `erased`. A value that also occurs in
 * `remaining` is excluded, since a mention may refer to that member. Null if no value is left.
 */
export function buildMentionPattern(
  erased: ContactDetails[],
  remaining: ContactDetails[],
): string | null {
  function listExclusiveValues(field: keyof ContactDetails): string[] {
    const sharedValues = new Set(remaining.map((details) => details[field]));
    const values = unique(erased.map((details) => details[field] ?? ''));
    return values.filter((value) => value !== '' && !sharedValues.has(value));
  }
  const alternatives = [
    ...listExclusiveValues('name').flatMap(buildNamePatterns),
    ...listExclusiveValues('email').map(escapePattern),
    ...listExclusiveValues('phone').map(buildPhonePattern),
  ];
  if (alternatives.length === 0) return null;
  return `(?<![[:alnum:]])(?:${alternatives.join('|')})(?![[:alnum:]])`;
}

/**
 * Replaces matches of `pattern` in the agency's free text, and clears the audit reasons about
 * erased members. A null `pattern` matches nothing.
 */
export async function redactFreeText({ db }: AgencyScope, pattern: string | null): Promise<void> {
  await sql`select redact_audit_reasons(${pattern}, ${REPLACEMENT})`.execute(db);
  if (pattern === null) return;

  for (const [table, columnNames] of Object.entries(FREE_TEXT_COLUMNS)) {
    for (const column of columnNames.map((name) => sql.ref(name))) {
      await sql`
        update ${sql.table(table)}
        set ${column} = regexp_replace(${column}, ${pattern}, ${REPLACEMENT}, 'gi')
        where ${column} <> '' and ${column} ~* ${pattern}`.execute(db);
    }
  }
  // A payslip holds a copy of its adjustment labels, and so does each file rendered from it.
  await sql`
    with redacted_payslips as (
      update payslips set adjustments = (
        select jsonb_agg(item || jsonb_build_object(
          'label', regexp_replace(item ->> 'label', ${pattern}, ${REPLACEMENT}, 'gi')))
        from jsonb_array_elements(adjustments) as item)
      where exists (
        select from jsonb_array_elements(adjustments) as item where item ->> 'label' ~* ${pattern})
      returning id)
    delete from files where payslip_id in (select id from redacted_payslips)`.execute(db);
}
