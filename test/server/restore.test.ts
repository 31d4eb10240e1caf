import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseEnv, promisify } from 'node:util';
import { toIso } from '@salver/core/rules/time';
import { restoreBackup } from '@salver/server/features/backups/restoreBackup';
import { connectDatabase } from '@salver/server/platform/database/connect';
import { generateX25519Identity, identityToRecipient } from 'age-encryption';
import { fastify } from 'fastify';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { generateAgency } from '../../bench/generator/agency';
import { createScratchDatabase } from '../../dev/backend/localDatabase';
import { createGroup } from '../support/chatApi';
import { startChatDevice } from '../support/chatDevice';
import { setUpTestEnv } from '../support/setUpTestEnv';

const runProcess = promisify(execFile);
const createDirectory = () => mkdtemp(join(tmpdir(), 'salver-restore-'));
const privateKey = await generateX25519Identity();
const backup = {
  directory: await createDirectory(),
  publicKey: await identityToRecipient(privateKey),
};
const env = await setUpTestEnv({ settings: { backup } });
const backupPath = join(backup.directory, 'salver-20270503T060000Z.dump.age');
let agency, zelinda, sourceTables, target;

/** Maps each table name to its rows as text, sorted. */
async function readAllTables(db) {
  const tables = {};
  for (const { name } of await db.introspection.getTables({ withInternalKyselyTables: true })) {
    const { rows } =
      await sql`select t::text as content from ${sql.table(name)} t order by 1`.execute(db);
    tables[name] = rows.map(({ content }) => content);
  }
  return tables;
}

const restore = (overrides) =>
  restoreBackup({
    path: backupPath,
    privateKey,
    settings: { ...env.settings, databaseUrl: target.url },
    clock: env.clock,
    log: fastify().log,
    ...overrides,
  });

beforeAll(async () => {
  await generateAgency(env, { seed: 7, workers: 20, months: 1 });
  agency = await env.createAgency();
  zelinda = await agency.createWorker({ name: 'Zelinda Quaranta', phone: '+393470001122' });
  const attendance = await agency.createAttendance(
    await agency.createShift(),
    await agency.createWorker(),
  );
  const ping = { slot: 1, at: toIso(env.clock.now()), lat: 45.46, lng: 9.19, accuracyM: 5 };
  await agency.insert('locationPings', { attendanceId: attendance.id, ...ping });
  const device = await startChatDevice(env, zelinda);
  await device.sendTexts(await createGroup(agency.manager, [zelinda]), 'Hello');
  device.stop();
  await env.server.runTimedWork();
  sourceTables = await readAllTables(env.db);
});
afterAll(() => rm(backup.directory, { recursive: true }));

beforeEach(async () => {
  await writeFile(join(backup.directory, 'erased-members.txt'), '');
  const scratch = await createScratchDatabase();
  target = { url: scratch.url, db: connectDatabase(scratch.url) };
  return () => target.db.destroy().then(scratch.drop);
});

test('a restore reproduces every table except sessions, pings and the record of the backup itself', async () => {
  await restore();
  const omitted = { sessions: [], location_pings: [], backup_runs: [] };
  for (const name of [...Object.keys(omitted), 'attendances', 'messages']) {
    expect(sourceTables[name], name).not.toEqual([]);
  }
  expect(await readAllTables(target.db)).toEqual({ ...sourceTables, ...omitted });
});

test('a restore reproduces the schema, with its grants and row-level security', async () => {
  async function dumpSchema(url) {
    const { stdout } = await runProcess('pg_dump', ['--schema-only', url]);
    // psql meta-commands carry a random key, and a restore normalises redundant parentheses.
    return stdout.replace(/^\\.*$|[()]/gm, '');
  }
  await restore();
  expect(await dumpSchema(target.url)).toBe(await dumpSchema(env.settings.databaseUrl));
});

test('a member who was erased after the backup stays erased', async () => {
  const params = { memberId: zelinda.id };
  await agency.manager.call('POST /members/:memberId/deletion-request', { params });
  await agency.manager.call('POST /members/:memberId/deletion-request/confirm', { params });
  await env.server.runTimedWork();

  expect(await restore()).toEqual({ erasedCount: 1 });

  const identifiers = new RegExp(`Zelinda|Quaranta|3470001122|${zelinda.accountId}`);
  expect(JSON.stringify(sourceTables)).toMatch(identifiers);
  expect(JSON.stringify(await readAllTables(target.db)).match(identifiers)).toBeNull();
});

test('a database that holds data is refused and left unchanged', async () => {
  await sql`create table notes as select 'keep' as body`.execute(target.db);
  await expect(restore()).rejects.toThrow('The database is not empty');
  expect(await readAllTables(target.db)).toEqual({ notes: ['(keep)'] });
});

test.each([
  ['a flipped bit', (bytes) => bytes.with(-100, bytes.at(-100) ^ 1)],
  ['a truncated end', (bytes) => bytes.subarray(0, -1000)],
  ['no content', () => ''],
])('a backup with %s restores nothing and says so', async (_, corrupt) => {
  const path = join(backup.directory, 'damaged.age');
  await writeFile(path, corrupt(await readFile(backupPath)));
  await expect(restore({ path })).rejects.toThrow(/is damaged.*Nothing was restored/);
  expect(await readAllTables(target.db)).toEqual({});
});

test('a wrong private key is reported', async () => {
  const wrongKey = await generateX25519Identity();
  await expect(restore({ privateKey: wrongKey })).rejects.toThrow(
    'BACKUP_PRIVATE_KEY does not match',
  );
});

test('a backup without its erasure log is refused', async () => {
  await rm(join(backup.directory, 'erased-members.txt'));
  await expect(restore()).rejects.toThrow('erased-members.txt is missing');
});

test('the npm scripts generate a key, back up and restore', { timeout: 180_000 }, async () => {
  const directory = await createDirectory();
  onTestFinished(() => rm(directory, { recursive: true }));
  const runScript = (args, variables) =>
    runProcess('npm', ['run', '--silent', ...args], { env: { ...process.env, ...variables } });
  const { stdout: keyLines } = await runScript(['backup', '--', '--generate-key']);
  const variables = {
    ...parseEnv(keyLines),
    BACKUP_DIRECTORY: directory,
    PUBLIC_URL: env.url,
    SESSION_SECRET: env.settings.sessionSecret,
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'salver@example.com',
  };

  await runScript(['backup'], { ...variables, DATABASE_URL: env.settings.databaseUrl });
  const fileName = (await readdir(directory)).find((name) => name.endsWith('.age'));
  await runScript(['restore', '--', join(directory, fileName)], {
    ...variables,
    DATABASE_URL: target.url,
  });

  expect((await readAllTables(target.db)).shifts).toEqual(sourceTables.shifts);
});
