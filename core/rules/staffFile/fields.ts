/** What a column of a staff file can hold. Several columns may hold the same. */
export const STAFF_FIELDS = [
  'name',
  'firstName',
  'lastName',
  'email',
  'phone',
  'skills',
  'languages',
  'town',
  'payrollNumber',
  'ignore',
] as const;
export type StaffField = (typeof STAFF_FIELDS)[number];

export const STAFF_FILE_LIMITS = {
  fileMb: 10,
  unpackedMb: 50,
  rows: 20_000,
  columns: 200,
} as const;
export const MEGABYTE = 1024 * 1024;

/** Excel's one-byte encodings, which a file does not name and a manager may have to. */
export const LEGACY_ENCODINGS = ['windows-1252', 'windows-1250', 'macintosh', 'cp850'] as const;
export type LegacyEncoding = (typeof LEGACY_ENCODINGS)[number];

export const hasNameColumn = (fields: readonly StaffField[]): boolean =>
  fields.some((field) => field === 'name' || field === 'firstName' || field === 'lastName');
