import { PLAN_TIME_LIMITS } from '@salver/core/rules/planning';
import { addDays, MINUTE, toIso } from '@salver/core/rules/time';
import { expect, test, vi } from 'vitest';
import { seededRandom } from '../../bench/generator/random';
import { bookedWorker, punching } from '../support/punching';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv({ now: '2027-05-07T16:00:00Z' });
const WEEK = { from: '2027-05-10', to: '2027-05-16' };

/** Irregular weekly caps and shift lengths make a bin packing problem that runs to any time limit. */
async function createHardAgency() {
  const random = seededRandom(1);
  const agency = await env.createAgency();
  const event = await agency.createEvent();
  for (let index = 0; index < 60; index++) {
    await agency.createWorker({
      weeklyHoursCap: 11 + 9 * random.next(),
      homeLat: 45.46 + random.next() / 20,
    });
    await agency.createShift({
      eventId: event.id,
      date: addDays(WEEK.from, index % 7),
      start: '08:00',
      end: `${random.integer(11, 16)}:${random.integer(10, 59)}`,
      headcount: 4,
    });
  }
  return agency;
}

const agency = await createHardAgency();
const { manager } = agency;
const getPlan = (params, user = manager) => user.call('GET /plans/:planId', { params });

function startPlan(user = manager, timeLimitSeconds = PLAN_TIME_LIMITS.extended) {
  return user.call('POST /plans', { body: { dates: WEEK, timeLimitSeconds } });
}

function waitForProgress(params, user) {
  return vi.waitUntil(async () => (await getPlan(params, user)).filledCount > 0, {
    timeout: MINUTE,
    interval: 100,
  });
}

/** Cancels the plan, and waits until its solver thread has stopped. */
async function cancelPlan(params, user = manager) {
  await user.call('DELETE /plans/:planId', { params });
  await env.server.runTimedWork();
}

test('at the time limit, the best plan so far is ready with its bound', async () => {
  const params = await startPlan(manager, 1);
  await env.server.runTimedWork();
  const { review } = await getPlan(params);
  expect(review.plannedCount).toBeGreaterThanOrEqual(review.baselineCount);
  expect(review.bound).toBeGreaterThan(review.plannedCount);
});

test(
  'another server reports the progress of a plan and cancels it',
  { timeout: MINUTE },
  async () => {
    const otherServer = await env.addServer();
    const otherClient = manager.withServer(otherServer);
    const params = await startPlan();
    await waitForProgress(params, otherClient);

    await cancelPlan(params, otherClient);

    await expect(getPlan(params)).rejects.toMatchObject({ key: 'not_found' });
    await otherServer.close();
  },
);

test('a check-in is answered while a plan is being solved', async () => {
  const { worker, assignment } = await bookedWorker(env);
  const params = await startPlan();
  await waitForProgress(params);

  await punching(env).checkIn(worker, assignment);

  expect((await getPlan(params)).status).toBe('running');
  await cancelPlan(params);
});

test('a plan fails when its server shuts down', async () => {
  const otherServer = await env.addServer();
  const params = await startPlan(manager.withServer(otherServer));
  await otherServer.close();
  expect((await getPlan(params)).status).toBe('failed');
});

test('a running plan without a heartbeat for a minute is reported as failed', async () => {
  const plan = await agency.insert('plans', {
    fromDate: WEEK.from,
    toDate: WEEK.to,
    status: 'running',
    slotCount: 1,
    updatedAt: toIso(env.clock.now() - MINUTE),
  });
  expect((await getPlan({ planId: plan.id })).status).toBe('failed');
});
