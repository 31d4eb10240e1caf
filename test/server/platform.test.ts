import { once } from 'node:events';
import { HOUR } from '@salver/core/rules/time';
import { agencyTransaction } from '@salver/server/platform/database/transaction';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();

describe('requests', () => {
  test('a wrong field is named, with its cause', async () => {
    const { manager } = await env.createAgency();
    expect(await manager.request('PUT /me/language', { body: {} })).toEqual({
      status: 400,
      body: {
        key: 'invalid',
        facts: {},
        fields: { language: { key: 'required' } },
        message: 'Some details need correcting. language: This is required.',
      },
    });
  });

  test.each([
    ['broken JSON', 'application/json', '{"language":', 400, /JSON/],
    ['an unknown media type', 'application/xml', '<a/>', 400, /Media Type/],
    ['a body over the limit', 'application/json', `"${'x'.repeat(1_100_000)}"`, 413, /1 MB/],
  ])('%s is refused with the cause', async (_, type, body, status, cause) => {
    const { manager } = await env.createAgency();
    const headers = { ...(await manager.getHeaders()), 'content-type': type };
    const response = await fetch(`${env.url}/me/language`, { method: 'PUT', headers, body });
    expect(response.status).toBe(status);
    expect((await response.json()).message).toMatch(cause);
  });

  test('a session token stops working when it expires', async () => {
    const { manager } = await env.createAgency();
    const headers = await manager.getHeaders();
    expect((await fetch(`${env.url}/me`, { headers })).status).toBe(200);
    env.clock.advance(HOUR);
    expect((await fetch(`${env.url}/me`, { headers })).status).toBe(401);
  });
});

describe('row-level security', () => {
  test('covers every table that has an agency', async () => {
    const { rows } = await sql`
      select relname, relrowsecurity from pg_class join pg_attribute on attrelid = pg_class.oid
      where attname = 'agency_id' and relkind = 'r'`.execute(env.db);
    expect(rows.length).toBeGreaterThan(10);
    expect(rows.filter((table) => !table.relrowsecurity)).toEqual([]);
  });

  test('lets a transaction read and write its own agency only', async () => {
    const [ours, theirs] = [await env.createAgency(), await env.createAgency()];
    const inOurs = (work) => agencyTransaction(env.db, ours.id, work);
    expect(await inOurs((db) => db.selectFrom('members').select('id').execute())).toEqual([
      { id: ours.manager.id },
    ]);
    await expect(
      inOurs((db) => db.insertInto('skills').values({ agencyId: theirs.id, name: 'x' }).execute()),
    ).rejects.toThrow(/row-level security/);
  });

  test('the audit log can be added to and nothing else', async () => {
    const { id } = await env.createAgency();
    for (const statement of [sql`delete from audit_log`, sql`update audit_log set action = ''`]) {
      await expect(agencyTransaction(env.db, id, (db) => statement.execute(db))).rejects.toThrow(
        /permission denied/,
      );
    }
  });
});

test('work that swallows a failed statement is not reported as committed', async () => {
  const { id } = await env.createAgency();
  const swallowing = (db) => sql`select 1 / 0`.execute(db).catch(() => 'fine');
  await expect(agencyTransaction(env.db, id, swallowing)).rejects.toThrow(/aborted/);
});

test('sockets are made to reconnect and catch up after a gap in the fan-out', async () => {
  const agency = await env.createAgency();
  const other = await env.addServer();
  const socket = await agency.manager.withServer(other).connectSocket();
  const closed = once(socket, 'disconnect');
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'salver-fan-out'`.execute(env.db);
  expect((await closed)[0]).toBe('io server disconnect');
  await other.close();
});
