import type { StaffRow } from './readRow';

const hasDetails = ({ email, phone, skills, languages, town, payrollNumber }: StaffRow): boolean =>
  [email, phone, skills, languages, town, payrollNumber].some(({ length }) => length > 0);

/** True for "Ana de Luca". False for "Notes" and "Call before booking". */
const endsWithSurname = ({ name }: StaffRow): boolean => / \S*[\p{Lu}\p{Lo}]\S*$/u.test(name);

/**
 * Returns the rows that are section titles or notes: they have no details, and their text is unlike
 * most of the names that do have details.
 */
export function findLabelRows(rows: readonly StaffRow[]): Set<StaffRow> {
  const detailedRows = rows.filter(hasDetails);
  const usesFullNames = detailedRows.filter(endsWithSurname).length > detailedRows.length / 2;
  if (!usesFullNames) return new Set();
  return new Set(rows.filter((row) => !hasDetails(row) && !endsWithSurname(row)));
}
