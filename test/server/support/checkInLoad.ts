import { toIso } from '@salver/core/rules/time';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { createAgency } from '../../support/agency';
import { AT_VENUE } from '../../support/punching';

/** The start of the default test shift. */
export const SHIFT_START = '2027-05-07T16:00:00Z';
export const POLL_OPTIONS = { timeout: 60_000, interval: 100 };

/** Books `count` workers on one shift. `send(server)` always sends the same check-in request. */
export async function prepareCheckIns(env, count) {
  const agency = await createAgency(env);
  const shift = await agency.createShift({ headcount: count });
  const checkIns = [];
  for (let index = 0; index < count; index++) {
    const worker = await agency.createWorker();
    const { id: assignmentId } = await agency.createBooking(shift, worker);
    const at = toIso(env.clock.now());
    const headers = { ...(await worker.getHeaders()), 'content-type': 'application/json' };
    const body = JSON.stringify({ id: crypto.randomUUID(), at, sentAt: at, fix: AT_VENUE });
    const send = (server) =>
      fetch(`${server.url}/assignments/${assignmentId}/check-in`, {
        method: 'POST',
        headers,
        body,
      }).then(
        (response) => response.status,
        () => 'network error',
      );
    checkIns.push({ assignmentId, send });
  }
  return checkIns;
}

/** Sends all `checkIns` at once, and calls `injectFault` after the tenth response. */
export async function sendWithFault(checkIns, server, injectFault) {
  let responseCount = 0;
  return Promise.all(
    checkIns.map(async (checkIn) => {
      const status = await checkIn.send(server);
      responseCount += 1;
      if (responseCount === 10) await injectFault();
      return { ...checkIn, status };
    }),
  );
}

export async function listStoredAssignmentIds({ db }, table = 'attendances') {
  const rows = await db.selectFrom(table).select('assignmentId').execute();
  return rows.map(({ assignmentId }) => assignmentId).sort();
}

/**
 * Blocks writes to `table`, calls `startRequest`, and runs `whileBlocked` once the request's
 * transaction is waiting for the lock. Resolves to the result of `startRequest`.
 */
export async function interruptWrite({ db }, table, startRequest, whileBlocked) {
  let request;
  await db.transaction().execute(async (transaction) => {
    await sql`lock ${sql.table(table)} in share mode`.execute(transaction);
    request = startRequest();
    const countBlockedQueries = async () => {
      const { rows } = await sql`
        select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(
        db,
      );
      return rows.length;
    };
    await expect.poll(countBlockedQueries, POLL_OPTIONS).toBeGreaterThan(0);
    await whileBlocked();
  });
  return request;
}
