import { HOUR } from '@salver/core/rules/time';
import { expect, test } from 'vitest';
import { setUpTestEnv } from '../support/setUpTestEnv';
import {
  acceptShift,
  autoAssign,
  createStaffingFixture,
  getAssignmentStates,
  listNoticeKinds,
} from '../support/staffing';

const env = await setUpTestEnv();
const servers = [env.server, await env.addServer()];

/** Sends every `[worker, shift]` accept at once, alternating between two servers. */
async function acceptConcurrently(requests) {
  const clients = requests.map(([worker], index) => worker.withServer(servers[index % 2]));
  await Promise.all(clients.map((client) => client.getToken()));
  const results = await Promise.allSettled(
    requests.map(([, shift], index) => acceptShift(clients[index], shift)),
  );
  return results.map((result) => (result.status === 'fulfilled' ? 'accepted' : result.reason.key));
}

test('200 simultaneous accepts for 5 slots book exactly 5', async () => {
  const agency = await env.createAgency();
  const shift = await agency.createShift({ headcount: 5, openToAll: true });
  const workers = await Promise.all(
    Array.from({ length: 200 }, (_, index) => agency.createWorker({ name: `Worker ${index}` })),
  );

  const results = await acceptConcurrently(workers.map((worker) => [worker, shift]));

  expect(results.sort()).toEqual([...Array(5).fill('accepted'), ...Array(195).fill('shift_full')]);
  expect(Object.values(await getAssignmentStates(env, shift))).toEqual(Array(5).fill('accepted'));
  expect(await listNoticeKinds(env, agency.manager)).toEqual(['shift_filled']);
});

test('a worker who accepts two overlapping shifts at once gets one', { repeats: 4 }, async () => {
  const { agency, shift, ada } = await createStaffingFixture(env);
  const overlapping = await agency.createShift({ start: '20:00', end: '02:00' });
  await agency.createOffer(shift, ada);
  await agency.createOffer(overlapping, ada);

  const results = await acceptConcurrently([
    [ada, shift],
    [ada, overlapping],
  ]);

  expect(results.sort()).toEqual(['accepted', 'offer_overlaps']);
});

test('when an expired and a live offer are accepted at once, only the live one is booked', async () => {
  const { manager, shift, ada, ben } = await createStaffingFixture(env);
  await autoAssign(manager, shift, [ada]);
  await env.advanceClockTo(env.clock.now() + 12 * HOUR);

  await acceptConcurrently([
    [ada, shift],
    [ben, shift],
  ]);

  expect(await getAssignmentStates(env, shift)).toEqual({ Ada: 'expired', Ben: 'accepted' });
});
