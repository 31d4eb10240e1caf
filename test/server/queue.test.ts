import { MINUTE } from '@salver/core/rules/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { ATTENDANCE_LANE } from '@/services/queue/attendanceSenders';
import { createMemoryStore } from '../../bench/support/memoryStore';
import { movableClock } from '../../dev/backend/movableClock';
import { FAR_FIX, rome } from '../support/punching';
import { createFakeBackend, createRealBackend } from '../support/queueBackends';
import { setUpTestEnv } from '../support/setUpTestEnv';
import { createNetwork, launchServices } from '../support/testDevice';

const CHECK_IN = 'POST /assignments/:assignmentId/check-in';
const CHECK_OUT = 'POST /assignments/:assignmentId/check-out';

const env = await setUpTestEnv({ now: rome('18:04') });

describe.each([
  ['the in-memory ApiClient', createFakeBackend],
  ['the real server', createRealBackend],
])('the queue against %s', (_name, createBackend) => {
  let backend, assignmentId, clock, disk, network, app;

  const launchApp = () => launchServices({ ...backend, clock, disk, network });

  async function reconnect() {
    network.offline = false;
    await app.queue.flush();
  }

  async function switchUser(user) {
    await app.session.clear();
    await app.session.save(await backend.signIn(user));
  }

  beforeEach(async () => {
    backend = await createBackend(env);
    assignmentId = backend.assignmentId;
    clock = movableClock(env.clock.now);
    disk = createMemoryStore();
    network = createNetwork();
    app = await launchApp();
    await app.session.save(await backend.signIn('worker'));
  });

  test('sends an online check-in, which is not marked offline', async () => {
    await app.savePunch(assignmentId, 'in');
    expect(await backend.getAttendance()).toMatchObject({
      checkInAt: rome('18:04'),
      offlineRecorded: false,
    });
    expect(app.listUnsent()).toEqual([]);
  });

  test('delivers the device times after a week offline', async () => {
    network.offline = true;
    await app.savePunch(assignmentId, 'in');
    env.clock.set(rome('23:02'));
    await app.savePunch(assignmentId, 'out');
    env.clock.set(rome('23:30', '2027-05-14'));
    await reconnect();
    expect(await backend.getAttendance()).toMatchObject({
      checkInAt: rome('18:04'),
      checkOutAt: rome('23:02'),
      offlineRecorded: true,
      flags: [],
    });
  });

  test('sends a saved punch after the app restarts', async () => {
    network.offline = true;
    await app.savePunch(assignmentId, 'in');
    app.queue.close();
    network.offline = false;
    await launchApp();
    await expect.poll(backend.getAttendance, { timeout: 20_000 }).toMatchObject({ status: 'open' });
  });

  test('stores a check-in once when two replies are lost', async () => {
    network.repliesToDrop = 2;
    await app.savePunch(assignmentId, 'in');
    await app.queue.flush();
    expect(network.routes).toEqual([CHECK_IN, CHECK_IN, CHECK_IN]);
    expect(await backend.getAttendance()).toMatchObject({ late: false, extraPunches: [] });
  });

  test.each(['server_error', 'unavailable', 'rate_limited'])(
    'retries by itself after %s',
    async (key) => {
      network.failures[CHECK_IN] = key;
      await app.savePunch(assignmentId, 'in');
      network.failures = {};
      await expect
        .poll(backend.getAttendance, { timeout: 20_000 })
        .toMatchObject({ status: 'open' });
    },
  );

  test('sends each item once when two tabs flush together', async () => {
    network.offline = true;
    await app.savePunch(assignmentId, 'in');
    const otherTab = await launchApp();
    await otherTab.savePunch(assignmentId, 'out');
    await Promise.all([reconnect(), otherTab.queue.flush()]);
    expect(network.routes).toEqual([CHECK_IN, CHECK_OUT]);
  });

  test('keeps the order of the punches when the device clock is set back', async () => {
    network.offline = true;
    clock.advance(40 * MINUTE);
    await app.savePunch(assignmentId, 'in');
    clock.advance(-40 * MINUTE);
    await app.savePunch(assignmentId, 'out');
    await reconnect();
    expect(await backend.getAttendance()).toMatchObject({
      checkInAt: rome('18:44'),
      checkOutAt: rome('18:04'),
      flags: ['clock_skew'],
    });
  });

  test('turns an offline check-in to a cancelled shift into a claim', async () => {
    network.offline = true;
    await app.savePunch(assignmentId, 'in');
    await backend.setCancelled(true);
    await reconnect();
    expect(await backend.getAttendance()).toMatchObject({
      claim: 'pending',
      claimCause: 'check_in_cancelled',
    });
  });

  test('delivers an offline roll call for every worker in it', async () => {
    await switchUser('manager');
    network.offline = true;
    const assignmentIds = [assignmentId, backend.colleagueAssignmentId];
    await app.queue.add({
      kind: 'rollCall',
      lane: ATTENDANCE_LANE,
      agencyId: backend.agencyId,
      payload: { direction: 'in', assignmentIds, scheduled: false, lastServerTime: null },
    });
    env.clock.set(rome('21:00'));
    await reconnect();
    const expected = { checkInAt: rome('18:04'), offlineRecorded: true, flags: [] };
    for (const id of assignmentIds) expect(await backend.getAttendance(id)).toMatchObject(expected);
  });

  test('sends a check-in that was refused for distance again as a claim', async () => {
    await app.savePunch(assignmentId, 'in', FAR_FIX);
    const [item] = app.listUnsent();
    await app.queue.retry(item, { ...item.payload, claim: true });
    expect(await backend.getAttendance()).toMatchObject({
      claim: 'pending',
      claimCause: 'too_far',
    });
  });

  describe('after a refused check-in with a dependent check-out', () => {
    beforeEach(async () => {
      await backend.setCancelled(true);
      network.failures[CHECK_IN] = 'unavailable';
      await app.savePunch(assignmentId, 'in');
      await app.savePunch(assignmentId, 'out');
      network.failures = {};
      await app.queue.flush();
    });

    test('keeps the check-in with its reason', () => {
      expect(app.listUnsent()[0].refusal.key).toBe('check_in_cancelled');
    });

    test('holds back the check-out', () => {
      expect(app.listUnsent()).toHaveLength(2);
      expect(network.routes).not.toContain(CHECK_OUT);
    });

    test('still sends an independent item of the same lane', async () => {
      const { agencyId } = backend;
      await app.queue.add({
        kind: 'consent',
        lane: ATTENDANCE_LANE,
        agencyId,
        payload: { location: false },
      });
      await app.queue.flush();
      expect(app.listUnsent().map(({ kind }) => kind)).toEqual(['punch', 'punch']);
    });

    test('sends both on retry', async () => {
      await backend.setCancelled(false);
      await app.queue.retry(app.listUnsent()[0]);
      expect(await backend.getAttendance()).toMatchObject({ status: 'closed' });
    });
  });

  describe('when a second person signs in on a device with an unsent check-in', () => {
    beforeEach(async () => {
      network.offline = true;
      await app.savePunch(assignmentId, 'in');
      await switchUser('colleague');
      await reconnect();
    });

    test('shows them no item', () => {
      expect(app.queue.get()).toEqual([]);
    });

    test('sends only their own punch', async () => {
      await app.savePunch(backend.colleagueAssignmentId, 'in');
      expect(network.routes).toEqual([CHECK_IN]);
      expect(await backend.getAttendance()).toBeNull();
    });

    test('sends the check-in once the first person signs in again', async () => {
      await switchUser('worker');
      await app.queue.flush();
      expect(await backend.getAttendance()).toMatchObject({ checkInAt: rome('18:04') });
    });
  });
});
