import { describe, expect, test } from 'vitest';
import { AT_VENUE, bookedWorker, FAR_FIX, punching, rome } from '../support/punching';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();
const { checkIn, checkOut, rollCall, rowOf } = punching(env);
const at = (time, date) => env.clock.set(rome(time, date));
const change = (table, id, values) =>
  env.db.updateTable(table).set(values).where('id', '=', id).execute();
const noticesOf = (member) =>
  env.db.selectFrom('notices').selectAll().where('memberId', '=', member.id).execute();

describe('checking in', () => {
  test.each([
    ['17:30:00', false],
    ['18:10:00', false],
    ['18:10:01', true],
    ['23:00:00', true],
  ])('at %s is allowed, and Late is %s', async (time, late) => {
    const { worker, assignment } = await bookedWorker(env);
    at(time);
    await checkIn(worker, assignment);
    expect(await rowOf(assignment)).toMatchObject({
      status: 'open',
      checkInAt: rome(time),
      checkInLat: AT_VENUE.lat,
      late,
      offlineRecorded: false,
      flags: [],
    });
  });

  test.each([
    ['17:29:59', AT_VENUE, /opens on 7 May, 17:30/],
    ['23:00:01', AT_VENUE, /has ended/],
    ['18:00:00', FAR_FIX, /You are 500\sm from the venue. Check in within 200\sm/],
  ])('at %s is refused with the reason, and leaves nothing', async (time, fix, reason) => {
    const { worker, assignment } = await bookedWorker(env);
    at(time);
    await expect(checkIn(worker, assignment, { fix })).rejects.toThrow(reason);
    expect(await rowOf(assignment)).toBeUndefined();
  });

  test('a venue’s own radius outranks the agency’s', async () => {
    const agency = await env.createAgency();
    const event = await agency.createEvent({
      venueId: (await agency.createVenue({ radiusM: 500 })).id,
    });
    const worker = await agency.createWorker();
    const assignment = await agency.createBooking(
      await agency.createShift({ eventId: event.id }),
      worker,
    );
    at('18:00');
    await checkIn(worker, assignment, { fix: FAR_FIX });
    expect(await rowOf(assignment)).toMatchObject({ flags: [], claim: null });
  });

  test('a fix too coarse to tell inside from outside counts as no location', async () => {
    const { worker, assignment } = await bookedWorker(env);
    at('18:00');
    await checkIn(worker, assignment, { fix: { ...FAR_FIX, accuracyM: 2000 } });
    expect(await rowOf(assignment)).toMatchObject({ flags: ['no_location'], checkInLat: null });
  });

  test('copies that arrive together through two servers make one row', async () => {
    const { worker, assignment } = await bookedWorker(env);
    const other = await env.addServer();
    const callers = [worker, worker.withServer(other)];
    for (const [time, punch] of [
      ['18:04', checkIn],
      ['23:02', checkOut],
    ]) {
      at(time);
      const id = crypto.randomUUID();
      await Promise.all(
        Array.from({ length: 12 }, (_, index) => punch(callers[index % 2], assignment, { id })),
      );
    }
    await other.close();
    expect(await rowOf(assignment)).toMatchObject({
      checkInAt: rome('18:04'),
      checkOutAt: rome('23:02'),
      extraPunches: [],
      flags: [],
    });
  });

  test('a colleague’s assignment does not exist', async () => {
    const { agency, assignment } = await bookedWorker(env);
    at('18:00');
    await expect(checkIn(await agency.createWorker(), assignment)).rejects.toMatchObject({
      key: 'not_found',
    });
  });
});

describe('one open attendance for a worker', () => {
  async function twoShifts() {
    const first = await bookedWorker(env, { shift: { start: '12:00', end: '18:00' } });
    const next = await first.agency.createBooking(await first.agency.createShift(), first.worker);
    return { worker: first.worker, first: first.assignment, next };
  }

  test('checking in to the next shift waits for the check-out of the open one', async () => {
    const { worker, first, next } = await twoShifts();
    at('12:00');
    await checkIn(worker, first);
    at('18:00');
    await expect(checkIn(worker, next)).rejects.toMatchObject({ key: 'still_checked_in' });
    await checkOut(worker, first);
    await checkIn(worker, next);
    expect((await rowOf(next)).status).toBe('open');
  });

  test('of two check-ins made at once, one is taken', async () => {
    const { worker, first, next } = await twoShifts();
    at('17:45');
    const outcomes = await Promise.allSettled([checkIn(worker, first), checkIn(worker, next)]);
    expect(outcomes.map(({ reason }) => reason?.key).sort()).toEqual([
      'still_checked_in',
      undefined,
    ]);
  });

  test('an earlier shift that syncs during a later one keeps both of its times', async () => {
    const { worker, first, next } = await twoShifts();
    at('18:05');
    await checkIn(worker, next);
    at('20:00');
    await checkIn(worker, first, { at: rome('12:00') });
    await checkOut(worker, first, { at: rome('17:55') });
    expect(await rowOf(first)).toMatchObject({ inAt: rome('12:00'), outAt: rome('17:55') });
    expect((await rowOf(next)).status).toBe('open');
  });
});

describe('punches that were recorded offline', () => {
  test('keep the device’s time a week later, and their age is no skew', async () => {
    const { worker, assignment } = await bookedWorker(env);
    await env.advanceClockTo(rome('09:00', '2027-05-14'));
    const lastServerTime = rome('08:00');
    await checkIn(worker, assignment, { at: rome('17:58'), lastServerTime, offline: true });
    await checkOut(worker, assignment, { at: rome('23:01'), lastServerTime, offline: true });
    expect(await rowOf(assignment)).toMatchObject({
      inAt: rome('17:58'),
      outAt: rome('23:01'),
      offlineRecorded: true,
      late: false,
      flags: [],
    });
  });

  test('are flagged when the device’s clock was put back behind the server’s', async () => {
    const { worker, assignment } = await bookedWorker(env);
    at('19:00');
    await checkIn(worker, assignment, { at: rome('18:00'), lastServerTime: rome('18:40') });
    expect(await rowOf(assignment)).toMatchObject({ flags: ['clock_skew'], offlineRecorded: true });
  });

  test('become a claim when the shift was cancelled meanwhile', async () => {
    const { agency, worker, shift, assignment } = await bookedWorker(env);
    await change('shifts', shift.id, { cancelledAt: rome('17:00') });
    at('18:00');
    await expect(checkIn(worker, assignment)).rejects.toMatchObject({ key: 'check_in_cancelled' });
    await checkIn(worker, assignment, { offline: true });
    at('20:00');
    await checkOut(worker, assignment, { offline: true });
    expect(await rowOf(assignment)).toMatchObject({
      claim: 'pending',
      claimCause: 'check_in_cancelled',
      flags: ['claim'],
      outAt: rome('20:00'),
    });
    expect(await noticesOf(agency.manager)).toMatchObject([
      { kind: 'claim', aboutMemberId: worker.id },
    ]);
  });

  test('still sync after a deactivation, unless they were made after it', async () => {
    const { worker, assignment } = await bookedWorker(env);
    await change('members', worker.id, { deactivatedAt: rome('19:00') });
    at('21:00');
    await expect(checkIn(worker, assignment, { at: rome('19:01') })).rejects.toMatchObject({
      key: 'forbidden',
    });
    await checkIn(worker, assignment, { at: rome('18:00') });
    expect((await rowOf(assignment)).checkInAt).toBe(rome('18:00'));
  });
});

describe('a claim', () => {
  test('keeps where the worker stood, and does not get round the window', async () => {
    const { worker, assignment } = await bookedWorker(env);
    const claim = { fix: FAR_FIX, claim: true };
    at('16:00');
    await expect(checkIn(worker, assignment, claim)).rejects.toMatchObject({ key: 'too_early' });
    at('18:00');
    await checkIn(worker, assignment, claim);
    expect(await rowOf(assignment)).toMatchObject({
      claim: 'pending',
      claimCause: 'too_far',
      checkInLat: FAR_FIX.lat,
    });
  });

  test('gives way to a proper check-in, and its time stays on the row for review', async () => {
    const { worker, assignment } = await bookedWorker(env);
    at('18:00');
    await checkIn(worker, assignment, { fix: FAR_FIX, claim: true });
    at('18:20');
    await checkIn(worker, assignment);
    expect(await rowOf(assignment)).toMatchObject({
      claim: null,
      checkInAt: rome('18:20'),
      extraPunches: [{ kind: 'in', at: rome('18:00') }],
      flags: ['conflict'],
    });
  });
});

describe('a missing check-out', () => {
  async function leftOpen() {
    const booked = await bookedWorker(env);
    at('18:00');
    await checkIn(booked.worker, booked.assignment);
    return booked;
  }

  test('brings one reminder', async () => {
    const { worker } = await leftOpen();
    await env.advanceClockTo(rome('23:14'));
    expect(await noticesOf(worker)).toEqual([]);
    await env.advanceClockTo(rome('23:15'));
    await env.advanceClockTo(rome('23:45'));
    expect(await noticesOf(worker)).toMatchObject([{ kind: 'check_out_reminder' }]);
  });

  test('is written as the end plus 2 hours in every agency, however late the job runs', async () => {
    const both = [await leftOpen(), await leftOpen()];
    await env.advanceClockTo(rome('09:00', '2027-05-10'));
    for (const { worker, assignment } of both) {
      expect(await rowOf(assignment)).toMatchObject({
        status: 'closed',
        checkInLat: AT_VENUE.lat,
        checkOutAt: rome('01:00', '2027-05-08'),
        flags: ['auto_closed'],
      });
      expect(await noticesOf(worker)).toEqual([]);
    }
  });

  test('that arrives late replaces the automatic time, still for review', async () => {
    const { worker, assignment } = await leftOpen();
    await env.advanceClockTo(rome('09:00', '2027-05-08'));
    await checkOut(worker, assignment, { at: rome('23:05') });
    expect(await rowOf(assignment)).toMatchObject({
      checkOutAt: rome('23:05'),
      outAutomatic: false,
      flags: ['auto_closed'],
    });
  });

  test.each([
    ['approved', ({ row }) => change('attendances', row.id, { status: 'approved' })],
    [
      'corrected',
      ({ row }) =>
        change('attendances', row.id, { correctedOutAt: rome('22:00'), correctedAt: row.outAt }),
    ],
    [
      'locked',
      ({ agency }) =>
        agency.insert('payPeriods', {
          fromDate: '2027-05-01',
          toDate: '2027-05-07',
          status: 'finalized',
        }),
    ],
  ])('that meets a row that is %s is kept as a conflict', async (_, review) => {
    const { agency, worker, assignment } = await leftOpen();
    await env.advanceClockTo(rome('09:00', '2027-05-08'));
    await review({ agency, row: await rowOf(assignment) });
    const before = await rowOf(assignment);
    await checkOut(worker, assignment, { at: rome('23:05') });
    expect(await rowOf(assignment)).toEqual({
      ...before,
      flags: ['auto_closed', 'conflict'],
      extraPunches: [{ kind: 'out', at: rome('23:05') }],
    });
  });
});

describe('a roll call', () => {
  async function crewOf(size) {
    const agency = await env.createAgency();
    const shift = await agency.createShift({ headcount: size });
    const workers = await Promise.all(Array.from({ length: size }, () => agency.createWorker()));
    const crew = await Promise.all(workers.map((worker) => agency.createBooking(shift, worker)));
    return { agency, workers, crew, coordinator: await agency.createCoordinator() };
  }

  test('checks everyone in and out in the organiser’s name, once, and is audited', async () => {
    const { agency, crew, coordinator } = await crewOf(3);
    at('18:25');
    const body = { id: crypto.randomUUID(), scheduled: true };
    await rollCall(coordinator, 'in', crew, body);
    await rollCall(coordinator, 'in', crew, body);
    at('22:30');
    await rollCall(coordinator, 'out', crew, { scheduled: true });
    for (const assignment of crew) {
      expect(await rowOf(assignment)).toMatchObject({
        inAt: rome('18:00'),
        outAt: rome('22:30'),
        checkInBy: coordinator.id,
        checkOutBy: coordinator.id,
        late: false,
        flags: [],
        extraPunches: [],
      });
    }
    const log = await env.db
      .selectFrom('auditLog')
      .select('action')
      .where('agencyId', '=', agency.id)
      .execute();
    expect(log).toHaveLength(6);
  });

  test('goes through when one person was taken off meanwhile, who becomes a claim', async () => {
    const { crew, coordinator } = await crewOf(2);
    await change('assignments', crew[1].id, { state: 'removed' });
    at('18:00');
    await rollCall(coordinator, 'in', crew);
    expect(await Promise.all(crew.map(rowOf))).toMatchObject([
      { claim: null },
      { claim: 'pending', claimCause: 'not_booked' },
    ]);
  });

  test.each([
    ['18:15:00', []],
    ['18:14:59', ['conflict']],
  ])('at 18:20 stands when the worker’s own check-in of %s arrives', async (time, flags) => {
    const { workers, crew, coordinator } = await crewOf(1);
    at('18:20');
    await rollCall(coordinator, 'in', crew);
    at('21:00');
    await checkIn(workers[0], crew[0], { at: rome(time) });
    expect(await rowOf(crew[0])).toMatchObject({
      checkInAt: rome('18:20'),
      extraPunches: [{ kind: 'in', at: rome(time) }],
      flags,
    });
  });
});
