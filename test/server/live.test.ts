import { once } from 'node:events';
import { countPresence } from '@salver/server/features/attendance/presenceCounts';
import { agencyTransaction } from '@salver/server/platform/database/transaction';
import { describe, expect, test } from 'vitest';
import { VENUE } from '../support/agency';
import { bookedWorker, FAR_FIX, punching, rome } from '../support/punching';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();
const { checkIn, checkOut, rollCall, ping, pingTimes, rowOf } = punching(env);
const at = (time, date) => env.clock.set(rome(time, date));

async function crewOn(agency, date = '2027-05-07') {
  const { events } = await agency.manager.call('GET /live', { query: { date } });
  return events.flatMap(({ shifts }) => shifts.flatMap(({ crew }) => crew));
}

async function checkedIn(options) {
  const booked = await bookedWorker(env, options);
  at('18:00');
  await checkIn(booked.worker, booked.assignment);
  return booked;
}

describe('pings', () => {
  test('move the pin for organisers, and the pin goes at check-out', async () => {
    const { agency, worker, assignment } = await checkedIn();
    expect((await crewOn(agency))[0].position).toMatchObject({ ...VENUE, at: rome('18:00') });

    const socket = await agency.manager.connectSocket();
    const moved = once(socket, 'attendance.update');
    at('18:04');
    await ping(worker, assignment, [rome('18:04'), rome('18:02')], FAR_FIX);
    const position = { ...FAR_FIX, at: rome('18:04'), pageOnly: false };
    expect(await moved).toEqual([{ updates: [{ assignmentId: assignment.id, position }] }]);
    expect((await crewOn(agency))[0].position).toEqual(position);

    const left = once(socket, 'attendance.update');
    await checkOut(worker, assignment);
    expect((await left)[0].updates[0].position).toBeNull();
    expect((await crewOn(agency))[0].position).toBeNull();
    socket.close();
  });

  test('are stored only if taken while the attendance was open', async () => {
    const { agency, worker, assignment } = await checkedIn();
    at('22:10');
    expect(await ping(worker, assignment, [rome('17:58'), rome('22:08')])).toEqual({
      tracking: true,
    });
    await rollCall(agency.manager, 'out', [assignment], { at: rome('22:00') });
    expect(await ping(worker, assignment, [rome('21:58'), rome('22:02')])).toEqual({
      tracking: false,
    });
    expect(await pingTimes(assignment)).toEqual([rome('21:58')]);
  });

  test('are stored once for each 2 minutes, however often they are sent', async () => {
    const { worker, assignment } = await checkedIn();
    at('18:05');
    const times = ['18:00:00', '18:00:30', '18:02:00'].map((time) => rome(time));
    await ping(worker, assignment, times);
    await ping(worker, assignment, times);
    expect(await pingTimes(assignment)).toEqual([rome('18:00'), rome('18:02')]);
  });

  test.each([
    ['without consent', { worker: { locationConsentAt: null } }],
    ['where the agency takes positions at punches only', { agency: { tracking: 'punches' } }],
  ])('are not stored %s', async (_, options) => {
    const { worker, assignment } = await checkedIn(options);
    expect(await ping(worker, assignment, [rome('18:00')])).toEqual({ tracking: false });
    expect(await pingTimes(assignment)).toEqual([]);
  });

  test('are deleted after 30 days, in every agency', async () => {
    const both = [await checkedIn(), await checkedIn()];
    at('19:00');
    for (const { worker, assignment } of both) {
      await ping(worker, assignment, [rome('18:00'), rome('19:00')]);
    }
    await env.advanceClockTo(rome('18:30', '2027-06-06'));
    for (const { assignment } of both) expect(await pingTimes(assignment)).toEqual([rome('19:00')]);
  });
});

test('a night shift is still on the live map after midnight', async () => {
  const { agency } = await bookedWorker(env, { shift: { start: '21:00', end: '03:00' } });
  const sizes = [];
  for (const day of ['06', '07', '08', '09']) {
    sizes.push((await crewOn(agency, `2027-05-${day}`)).length);
  }
  expect(sizes).toEqual([0, 1, 1, 0]);
});

test('a radius override needs a reason, reaches the worker, and can be taken back', async () => {
  const { agency, worker, assignment } = await bookedWorker(env);
  const coordinator = await agency.createCoordinator();
  const params = { assignmentId: assignment.id };
  const override = (reason) =>
    coordinator.call('PUT /assignments/:assignmentId/radius-override', {
      params,
      body: { reason },
    });
  at('18:00');
  await expect(override(' ')).rejects.toMatchObject({ fields: { reason: { key: 'required' } } });

  await override('Works the car park');
  await coordinator.call('DELETE /assignments/:assignmentId/radius-override', { params });
  await expect(checkIn(worker, assignment, { fix: FAR_FIX })).rejects.toThrow(/500/);

  await override('Works the car park');
  expect((await worker.call('GET /me/bookings')).bookings[0].radiusOverridden).toBe(true);
  await checkIn(worker, assignment, { fix: FAR_FIX });
  expect(await rowOf(assignment)).toMatchObject({ claim: null, flags: [] });
});

test('organisers get one alert for a shift when the grace passes with people missing', async () => {
  const [short, complete] = [await checkedIn({ shift: { headcount: 3 } }), await checkedIn()];
  for (const name of ['Ada', 'Bea']) {
    await short.agency.createBooking(short.shift, await short.agency.createWorker({ name }));
  }
  const alertsOf = ({ agency }) =>
    env.db
      .selectFrom('notices')
      .select(['kind', 'shiftId', 'facts'])
      .where('memberId', '=', agency.manager.id)
      .execute();

  await env.advanceClockTo(rome('18:10:00'));
  expect(await alertsOf(short)).toEqual([]);
  await env.advanceClockTo(rome('18:10:01'));
  await env.advanceClockTo(rome('18:30'));
  expect(await alertsOf(short)).toEqual([
    { kind: 'people_missing', shiftId: short.shift.id, facts: { count: 2 } },
  ]);
  expect(await alertsOf(complete)).toEqual([]);
});

test('a worker is Absent once the shift has ended, until their check-in syncs', async () => {
  const { agency, worker, assignment } = await bookedWorker(env);
  const counted = () =>
    agencyTransaction(env.db, agency.id, async (db) => {
      const scope = { db, agency, now: env.clock.now() };
      return (await countPresence(scope, { memberId: worker.id })).byDate.get('2027-05-07');
    });
  at('23:00:00');
  expect(await counted()).toMatchObject({ not_arrived: 1, absent: 0 });
  at('23:00:01');
  expect(await counted()).toMatchObject({ not_arrived: 0, absent: 1 });
  await checkIn(worker, assignment, { at: rome('18:15') });
  expect(await counted()).toMatchObject({ late: 1, absent: 0 });
});

test('bookings hold every booked shift with its venue and briefing, and no offer', async () => {
  const agency = await env.createAgency();
  const worker = await agency.createWorker();
  const event = await agency.createEvent({ dressCode: 'Black tie', endDate: '2027-10-01' });
  const on = (date) => agency.createShift({ date, eventId: event.id });
  await agency.createBooking(await on('2027-10-01'), worker);
  await agency.createBooking(await on('2027-05-07'), worker);
  await agency.createOffer(await on('2027-05-08'), worker);
  await agency.createBooking(await on('2027-05-09'), await agency.createWorker());

  const { bookings, events } = await worker.call('GET /me/bookings');
  expect(bookings.map(({ shift }) => shift.date)).toEqual(['2027-05-07', '2027-10-01']);
  expect(events).toMatchObject([
    { venue: { ...VENUE, radiusM: 200 }, briefing: { dressCode: 'Black tie' } },
  ]);
});
