import { sql } from 'kysely';
import pg from 'pg';
import type { Database } from './connect';
import { isDeadlock } from './errors';

const MOST_TRIES = 5;

/**
 * Runs the work in a transaction that row-level security confines to one agency. After a deadlock
 * the work runs again, so it must have no effect outside the database.
 */
export async function agencyTransaction<Result>(
  database: Database,
  agencyId: string,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const begin = `begin; set local role salver_app; set local salver.agency = ${pg.escapeLiteral(agencyId)}`;
  return database.connection().execute(async (db) => {
    for (let tries = 1; ; tries++) {
      try {
        await sql.raw(begin).execute(db);
        const result = await work(db);
        // A bare commit reports success after a failed statement whose error the work swallowed.
        await sql`select; commit`.execute(db);
        return result;
      } catch (error) {
        await sql`rollback`.execute(db);
        if (!isDeadlock(error) || tries === MOST_TRIES) throw error;
      }
    }
  });
}
