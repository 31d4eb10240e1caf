import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Migrator, sql, type Migration } from 'kysely';
import { serverFolder } from '../serverFolder';
import type { Database } from './connect';

const folder = join(serverFolder, 'migrations');

/**
 * Owners bypass row-level security, so agency transactions switch to this role. A role belongs to
 * the cluster and is in no dump, and another database's server may be creating it right now.
 */
export async function ensureAppRole(database: Database): Promise<void> {
  await sql`
    do $$ begin
      begin
        if to_regrole('salver_app') is null then create role salver_app nologin; end if;
      exception when duplicate_object or unique_violation then null; end;
      begin
        set local role salver_app;
        reset role;
      exception when insufficient_privilege then
        begin
          grant salver_app to current_user;
        exception when unique_violation then null; end;
      end;
    end $$`.execute(database);
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const name of await readdir(folder)) {
    migrations[name] = {
      up: async (db) =>
        void (await sql.raw(await readFile(join(folder, name), 'utf8')).execute(db)),
    };
  }
  return migrations;
}

/** Brings the database up to date, in one transaction and one process at a time. */
export async function migrate(database: Database): Promise<void> {
  await ensureAppRole(database);
  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations },
  }).migrateToLatest();
  if (error) throw error;
}
