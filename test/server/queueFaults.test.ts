import { expect, test } from 'vitest';
import { countErrors } from '../../bench/faults/countErrors';
import { runFaultScenario } from '../../bench/faults/scenario';
import { bookedWorker, punching, rome } from '../support/punching';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv({ quiet: true });
const { checkIn } = punching(env);

test('no punch is lost or duplicated in a short run of the faults benchmark', async () => {
  const server = {
    getUrl: () => env.url,
    setClock: async (time) => env.clock.set(time),
    restart: env.restartServer,
  };
  const options = { seed: 2027, workers: 25, shifts: 8, restarts: 2 };

  const { faults, ...counts } = await runFaultScenario(env, server, options);

  expect(counts).toEqual({ punches: 400, lost: 0, duplicated: 0 });
  for (const [fault, count] of Object.entries(faults)) expect(count, fault).toBeGreaterThan(0);
});

test('the benchmark counts a punch that is missing from the database as lost', async () => {
  const { assignment } = await bookedWorker(env);
  const punch = { assignmentId: assignment.id, direction: 'in', at: rome('18:00') };
  expect(await countErrors(env.db, [punch])).toEqual({ punches: 1, lost: 1, duplicated: 0 });
});

test('the benchmark counts a punch that was stored under two ids as duplicated', async () => {
  const { worker, assignment } = await bookedWorker(env);
  env.clock.set(rome('18:00'));
  await checkIn(worker, assignment);
  await checkIn(worker, assignment);
  const punch = { assignmentId: assignment.id, direction: 'in', at: rome('18:00') };
  expect(await countErrors(env.db, [punch])).toEqual({ punches: 1, lost: 0, duplicated: 1 });
});

test('a duplicate of a refresh request does not sign the device out', async () => {
  const { worker } = await bookedWorker(env);
  const refresh = ({ refreshToken }) =>
    env.anonymous.call('POST /auth/refresh', { body: { refreshToken } });
  const initialTokens = await worker.signIn();
  const storedTokens = await refresh(initialTokens);
  await refresh(initialTokens);
  await expect(refresh(storedTokens)).resolves.toMatchObject({ accountId: worker.accountId });
});
