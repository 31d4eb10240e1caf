import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY, HOUR, toIso } from '@salver/core/rules/time';
import { BACKUP_RETRY_DELAY } from '@salver/server/features/backups/runBackup';
import { readBackupSettings } from '@salver/server/features/backups/settings';
import { getBackupStatus } from '@salver/server/features/backups/status';
import { generateX25519Identity, identityToRecipient } from 'age-encryption';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { setUpTestEnv } from '../support/setUpTestEnv';

const publicKey = await identityToRecipient(await generateX25519Identity());
const backup = { directory: '', publicKey };
const env = await setUpTestEnv({ settings: { backup }, quiet: true });
const FIRST_BACKUP = 'salver-20270503T060000Z.dump.age';

beforeEach(async () => {
  backup.directory = await mkdtemp(join(tmpdir(), 'salver-backups-'));
  await env.db.deleteFrom('backupRuns').execute();
});
afterEach(async () => {
  vi.unstubAllEnvs();
  await rm(backup.directory, { recursive: true });
});

async function listBackupFiles() {
  const names = await readdir(backup.directory);
  return names.filter((name) => name !== 'erased-members.txt').sort();
}

const getStatus = () =>
  getBackupStatus({ shared: env.db, settings: env.settings, now: env.clock.now() });
const advanceClockBy = (duration) => env.advanceClockTo(env.clock.now() + duration);

async function replaceDirectoryWithFile() {
  await rm(backup.directory, { recursive: true });
  await writeFile(backup.directory, '');
}

test('a backup is an age file', async () => {
  await env.server.runTimedWork();
  const content = await readFile(join(backup.directory, FIRST_BACKUP), 'latin1');
  expect(content).toMatch(/^age-encryption.org\/v1\n/);
  expect(content).not.toContain('PGDMP');
});

test('the status shows the last good backup', async () => {
  await env.server.runTimedWork();
  const { length: sizeBytes } = await readFile(join(backup.directory, FIRST_BACKUP));
  const lastSuccess = { at: toIso(env.clock.now()), sizeBytes };
  expect(await getStatus()).toEqual({ state: 'ok', lastSuccess, failure: null });
});

test('the status is overdue when the daily backup has not run', async () => {
  await env.server.runTimedWork();
  env.clock.advance(2 * DAY);
  expect(await getStatus()).toMatchObject({ state: 'overdue' });
});

test('a backup runs once every 24 hours', async () => {
  await env.server.runTimedWork();
  await advanceClockBy(23 * HOUR);
  await advanceClockBy(HOUR);
  expect(await listBackupFiles()).toEqual([FIRST_BACKUP, 'salver-20270504T060000Z.dump.age']);
});

test('two server processes make one backup between them', async () => {
  const secondServer = await env.addServer();
  onTestFinished(secondServer.close);
  await Promise.all([env.server.runTimedWork(), secondServer.runTimedWork()]);
  const runs = await env.db.selectFrom('backupRuns').selectAll().execute();
  expect(runs).toMatchObject([{ failureCause: null }]);
});

test('only backups that are 30 days old are deleted', async () => {
  const kept = ['notes.txt', 'salver-20270403T060001Z.dump.age'];
  for (const name of [...kept, 'salver-20270403T060000Z.dump.age']) {
    await writeFile(join(backup.directory, name), '');
  }
  await env.server.runTimedWork();
  expect(await listBackupFiles()).toEqual([...kept, FIRST_BACKUP]);
});

test.each([
  ['exits with an error', 'PGOPTIONS', '-c no_such_setting=1'],
  ['is not installed', 'PATH', ''],
])('no file is written or deleted when pg_dump %s', async (_, variable, value) => {
  const expired = 'salver-20270101T060000Z.dump.age';
  await writeFile(join(backup.directory, expired), '');
  vi.stubEnv(variable, value);
  await env.server.runTimedWork();
  expect(await getStatus()).toMatchObject({ state: 'failed', failure: { cause: 'dump' } });
  expect(await listBackupFiles()).toEqual([expired]);
});

test('an unwritable directory is logged and shown as a failure', async () => {
  await replaceDirectoryWithFile();
  await env.server.runTimedWork();
  expect(await getStatus()).toMatchObject({ state: 'failed', failure: { cause: 'directory' } });
  expect(env.logLines.at(-1)).toContain(backup.directory);
});

test('a failed backup is retried after the retry delay', async () => {
  await replaceDirectoryWithFile();
  await env.server.runTimedWork();
  await rm(backup.directory);
  await advanceClockBy(BACKUP_RETRY_DELAY - 1);
  expect(await getStatus()).toMatchObject({ state: 'failed' });
  await advanceClockBy(1);
  expect(await getStatus()).toMatchObject({ state: 'ok' });
});

test('an erasure that is missing from the log is added once', async () => {
  const agency = await env.createAgency();
  const erasedAt = toIso(env.clock.now());
  const member = await agency.createWorker({ deactivatedAt: erasedAt, erasedAt });
  await env.db.insertInto('backupRuns').values({ startedAt: erasedAt, sizeBytes: 1 }).execute();
  await env.server.runTimedWork();
  await env.server.runTimedWork();
  const log = await readFile(join(backup.directory, 'erased-members.txt'), 'utf8');
  expect(log).toBe(`${agency.id} ${member.id}\n`);
});

test('the directory and the public key are required settings', () => {
  expect(() => readBackupSettings({})).toThrow(
    /BACKUP_DIRECTORY is missing.*BACKUP_PUBLIC_KEY is missing/s,
  );
});

test('a truncated public key is refused at startup', () => {
  const environment = { BACKUP_DIRECTORY: 'backups', BACKUP_PUBLIC_KEY: publicKey.slice(0, -1) };
  expect(() => readBackupSettings(environment)).toThrow('BACKUP_PUBLIC_KEY is not valid');
});
