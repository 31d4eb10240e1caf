import { once } from 'node:events';
import { afterAll, expect, test } from 'vitest';
import { withProcessEnv } from '../../bench/support/processEnv';
import { createAgency } from '../support/agency';
import { startPostgresCluster } from '../support/postgresCluster';
import {
  listStoredAssignmentIds,
  POLL_OPTIONS,
  prepareCheckIns,
  sendWithFault,
  SHIFT_START,
} from './support/checkInLoad';

const cluster = await startPostgresCluster();
afterAll(() => cluster.remove());

const withClusterEnv = (callback) =>
  withProcessEnv(callback, { now: SHIFT_START, clusterUrl: cluster.url });
const getStatus = async (url) => (await fetch(url)).status;

test('a database crash during check-ins loses and duplicates none', () =>
  withClusterEnv(async (env) => {
    const checkIns = await prepareCheckIns(env, 150);
    const results = await sendWithFault(checkIns, env.server, cluster.crash);
    await cluster.start();

    // As the app's queue does, resend only the check-ins that were not acknowledged.
    for (const { status, send } of results.filter(({ status }) => status !== 200)) {
      expect(status).toBe(503);
      await expect.poll(() => send(env.server), POLL_OPTIONS).toBe(200);
    }

    const expectedIds = checkIns.map(({ assignmentId }) => assignmentId).sort();
    expect(await listStoredAssignmentIds(env, 'punches')).toEqual(expectedIds);
    expect(await listStoredAssignmentIds(env)).toEqual(expectedIds);
  }));

test('readiness follows the database while health stays up', () =>
  withClusterEnv(async ({ url }) => {
    await cluster.crash();
    const duringOutage = {
      health: await getStatus(`${url}/health`),
      ready: await getStatus(`${url}/ready`),
    };
    await cluster.start();

    expect(duringOutage).toEqual({ health: 200, ready: 503 });
    await expect.poll(() => getStatus(`${url}/ready`), POLL_OPTIONS).toBe(200);
  }));

test('socket events cross processes again after a database restart', () =>
  withClusterEnv(async (env) => {
    const otherServer = await env.addServer();
    const { manager } = await createAgency(env);
    await cluster.crash();
    await cluster.start();

    // A process disconnects its sockets when its LISTEN connection recovers, so the client retries.
    async function receiveNextEvent() {
      const socket = await manager.withServer(otherServer).connectSocket();
      const eventName = Promise.race(
        ['changed', 'disconnect'].map((name) => once(socket, name).then(() => name)),
      );
      await manager.call('POST /skills', { body: { name: crypto.randomUUID() } });
      return eventName.finally(() => socket.close());
    }
    await expect.poll(receiveNextEvent, POLL_OPTIONS).toBe('changed');
  }));
