import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { PreparedStatementClient } from './preparedQuery';
import type { DB } from './tables';

export type Database = Kysely<DB>;

const POOL_SIZE = 10;
const { builtins, getTypeParser } = pg.types;
const DATE_ARRAY = 1182;
const TEXT_ARRAY: number = 1009;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;

const WHOLE_SECOND_UTC = /^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d\+00$/;

/** Shift times, read by the thousand, are whole seconds and need no round trip through `Date`. */
function toIsoTimestamp(text: string): string {
  if (WHOLE_SECOND_UTC.test(text)) return `${text.slice(0, 10)}T${text.slice(11, 19)}.000Z`;
  return parseTimestamp(text).toISOString();
}

/** Dates stay strings, instants become ISO strings, and counts become numbers. */
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, (text) => text);
types.setTypeParser(DATE_ARRAY, getTypeParser(TEXT_ARRAY));
types.setTypeParser(builtins.TIMESTAMPTZ, toIsoTimestamp);
types.setTypeParser(builtins.INT8, Number);

export function openPool(connectionString: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    types,
    Client: PreparedStatementClient,
    max: POOL_SIZE,
    connectionTimeoutMillis: 30_000,
    // JIT compilation costs more than these queries do. The default random_page_cost of 4 assumes
    // a spinning disk, and makes the planner scan tables where an index lookup is faster.
    options: '-c jit=off -c random_page_cost=1.1 -c timezone=UTC',
  });
  // A lost connection fails the query that is using it, and the pool then replaces it.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export const connectDatabase = (connectionString: string): Database =>
  new Kysely<DB>({
    dialect: new PostgresDialect({ pool: openPool(connectionString) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
