import { createServer } from 'node:http';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { freePort } from '../../bench/support/localSettings';
import { closeServer, listen } from '../../dev/backend/httpServer';
import { administer } from '../../dev/backend/localDatabase';
import { resolveNetwork } from '../../dev/backend/network';
import { prepareDatabase } from '../../dev/backend/prepareDatabase';
import { startPostgresCluster } from '../support/postgresCluster';

const cluster = await startPostgresCluster();
afterAll(() => cluster.remove());
afterEach(() => vi.unstubAllEnvs());

const buildUrl = (role) => `postgres://${role}@${new URL(cluster.url).host}/${role}_dev`;

test('a busy port is reported with its override variable', async () => {
  const server = createServer();
  const port = await listen(server, '127.0.0.1', 0);
  onTestFinished(() => closeServer(server));
  vi.stubEnv('DEV_API_PORT', String(port));
  await expect(resolveNetwork(false)).rejects.toThrow(
    new RegExp(`Port ${port} is in use.*DEV_API_PORT`),
  );
});

test('an unreachable PostgreSQL is reported with instructions', async () => {
  const url = `postgres://127.0.0.1:${await freePort()}/salver_dev`;
  await expect(prepareDatabase(url)).rejects.toThrow(/No PostgreSQL server answers.*start/s);
});

test('a missing role is reported with the command that creates it', async () => {
  await expect(prepareDatabase(buildUrl('absent'))).rejects.toThrow(
    'createuser --createdb --createrole absent',
  );
});

test('a role without CREATEROLE is reported with the statement that grants it', async () => {
  await administer(cluster.url, 'create role limited login createdb');
  await expect(prepareDatabase(buildUrl('limited'))).rejects.toThrow(
    'alter role "limited" createdb createrole',
  );
});

test('a role that is no superuser creates and migrates a missing database once', async () => {
  await administer(cluster.url, 'create role developer login createdb createrole');
  expect(await prepareDatabase(buildUrl('developer'))).toEqual({ isNew: true });
  expect(await prepareDatabase(buildUrl('developer'))).toEqual({ isNew: false });
});
