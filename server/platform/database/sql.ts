import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** `column in (ids)` as a single parameter, so that the list may be empty or very long. */
export const isAnyOf = (column: string, ids: readonly string[]): RawBuilder<SqlBool> =>
  sql`${sql.ref(column)} = any(${ids}::uuid[])`;

/** A value for a jsonb column. Left to itself, the driver would send an array as a SQL array. */
export const json = (value: unknown): string => JSON.stringify(value);

/** Rows for one insert, which keeps it under PostgreSQL's limit of 65,535 parameters. */
export const ROWS_PER_INSERT = 2000;
