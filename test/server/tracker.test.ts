import { MINUTE, SECOND, toInstant } from '@salver/core/rules/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { createMemoryStore } from '../../bench/support/memoryStore';
import { rome } from '../support/punching';
import { createFakeBackend, createRealBackend } from '../support/queueBackends';
import { setUpTestEnv } from '../support/setUpTestEnv';
import { createNetwork, launchServices } from '../support/testDevice';

const PINGS = 'POST /assignments/:assignmentId/pings';
const START = toInstant(rome('18:00'));

const env = await setUpTestEnv({ now: rome('18:00') });

describe.each([
  ['the in-memory ApiClient', createFakeBackend],
  ['the real server', createRealBackend],
])('the tracker against %s', (_name, createBackend) => {
  let backend, disk, network, app, target;

  const launchApp = (overrides) =>
    launchServices({ ...backend, clock: env.clock, disk, network, ...overrides });

  async function checkInAndTrack() {
    await app.savePunch(backend.assignmentId, 'in');
    await app.tracker.start(target, START);
  }

  async function emitFixAt(...time) {
    env.clock.set(rome(...time));
    await app.sampler.emitFix(env.clock.now());
  }

  async function checkOutOnOtherDevice() {
    const other = await launchApp({ disk: createMemoryStore(), network: createNetwork() });
    await other.session.save(await backend.signIn('worker'));
    await other.savePunch(backend.assignmentId, 'out');
  }

  beforeEach(async () => {
    backend = await createBackend(env);
    disk = createMemoryStore();
    network = createNetwork();
    app = await launchApp();
    await app.session.save(await backend.signIn('worker'));
    target = {
      accountId: app.session.get().accountId,
      agencyId: backend.agencyId,
      assignmentId: backend.assignmentId,
      since: START,
      until: toInstant(rome('01:00', '2027-05-08')),
      notice: { title: '', body: '' },
    };
  });

  test('stores 5 pings for 600 fixes, one a second', async () => {
    await checkInAndTrack();
    for (let second = 0; second < 600; second++) await app.sampler.emitFix(START + second * SECOND);
    const expected = ['18:00', '18:02', '18:04', '18:06', '18:08'].map((time) => rome(time));
    expect(await backend.getPingTimes()).toEqual(expected);
  });

  test('keeps the interval across a restart', async () => {
    await checkInAndTrack();
    await emitFixAt('18:01');
    app.queue.close();
    app = await launchApp();
    await emitFixAt('18:02:30');
    await emitFixAt('18:03');
    expect(await backend.getPingTimes()).toEqual([rome('18:01'), rome('18:03')]);
  });

  test('sends the pings of an offline shift after its check-in, in batches', async () => {
    network.offline = true;
    await checkInAndTrack();
    for (let index = 0; index < 205; index++) await app.sampler.emitFix(START + index * 2 * MINUTE);
    network.offline = false;
    await app.queue.flush();
    expect(await backend.getPingTimes()).toHaveLength(205);
    expect(network.routes.slice(1)).toEqual([PINGS, PINGS]);
  });

  test('does not let a failing ping delay the check-out', async () => {
    await checkInAndTrack();
    network.failures[PINGS] = 'server_error';
    await emitFixAt('22:58');
    await app.savePunch(backend.assignmentId, 'out');
    expect(await backend.getAttendance()).toMatchObject({ status: 'closed' });
  });

  test('makes no request for a fix between pings while the server is failing', async () => {
    await checkInAndTrack();
    network.failures[PINGS] = 'server_error';
    await emitFixAt('18:02');
    const requestCount = network.routes.length;
    await emitFixAt('18:02:01');
    expect(network.routes).toHaveLength(requestCount);
  });

  test('stops after a check-out on another device', async () => {
    await checkInAndTrack();
    await checkOutOnOtherDevice();
    await emitFixAt('18:02');
    expect(app.sampler.isRunning).toBe(false);
    expect(await backend.getPingTimes()).toEqual([]);
  });

  test('does not restart from data that is older than the end of tracking', async () => {
    await checkInAndTrack();
    await checkOutOnOtherDevice();
    await emitFixAt('18:02');
    await app.tracker.start(target, START);
    expect(app.sampler.isRunning).toBe(false);
  });

  test('stops by itself 2 hours after the end of the shift, also offline', async () => {
    await checkInAndTrack();
    network.offline = true;
    await emitFixAt('01:00:01', '2027-05-08');
    expect(app.sampler.isRunning).toBe(false);
    expect(app.listUnsent()).toEqual([]);
  });

  test('records nothing for the next person who signs in', async () => {
    await checkInAndTrack();
    await app.session.clear();
    await app.session.save(await backend.signIn('colleague'));
    await emitFixAt('18:02');
    expect(app.sampler.isRunning).toBe(false);
    expect(network.routes).not.toContain(PINGS);
  });

  test('keeps running when the worker switches to another agency', async () => {
    await checkInAndTrack();
    await app.tracker.stop('other-agency');
    expect(app.sampler.isRunning).toBe(true);
  });
});
