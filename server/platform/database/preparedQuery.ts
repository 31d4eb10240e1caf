import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import pg from 'pg';
import type { Database } from './connect';

const statementNamesBySql = new Map<string, string>();

/** Kysely sends only unnamed statements. This client names those that `prepareQuery` registered. */
export class PreparedStatementClient extends pg.Client {
  override query(...[config, ...rest]: unknown[]): never {
    const name = statementNamesBySql.get(config as string);
    return Reflect.apply(super.query, this, [
      name ? { name, text: config } : config,
      ...rest,
    ]) as never;
  }
}

class Placeholder<Params> {
  readonly key: keyof Params;

  constructor(key: keyof Params) {
    this.key = key;
  }
}

export type CreatePlaceholder<Params> = <Key extends keyof Params>(
  key: Key,
) => RawBuilder<Params[Key]>;

/**
 * Defines a query that Kysely compiles once per process and PostgreSQL parses once per connection.
 * Use it only on a hot path, for a query whose best plan does not depend on its parameters.
 */
export function prepareQuery<Params, Row>(
  statementName: string,
  compileQuery: (db: Database, param: CreatePlaceholder<Params>) => CompiledQuery<Row>,
): (db: Database, params: Params) => Promise<Row[]> {
  let compiled: CompiledQuery<Row> | undefined;
  return async (db, params) => {
    if (!compiled) {
      compiled = compileQuery(db, (key) => sql`${new Placeholder<Params>(key)}`);
      statementNamesBySql.set(compiled.sql, statementName);
    }
    const parameters = compiled.parameters.map((value) =>
      value instanceof Placeholder ? params[value.key as keyof Params] : value,
    );
    const { rows } = await db.executeQuery<Row>({ ...compiled, parameters });
    return rows;
  };
}
