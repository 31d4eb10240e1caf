import { describe, expect, test } from 'vitest';
import { setUpTestEnv } from '../support/setUpTestEnv';
import { schedulingAgency } from './scheduling';

const env = await setUpTestEnv();
const utcStart = ({ startsAt }) => startsAt.slice(11, 16);

describe('a series', () => {
  test('is topped up once to six months ahead, by two servers, for two agencies, after downtime', async () => {
    const agencies = [await schedulingAgency(env), await schedulingAgency(env)];
    const events = await Promise.all(
      agencies.map(({ create, weekly }) => create([weekly({ until: '2027-11-17' })])),
    );
    expect(events[0].shifts.at(-1).date).toBe('2027-11-03');

    const other = await env.addServer();
    env.clock.set('2027-05-10T06:00:00Z');
    await Promise.all([env.server.runTimedWork(), other.runTimedWork()]);
    await other.close();
    for (const [index, { liveDates }] of agencies.entries()) {
      expect((await liveDates(events[index])).slice(-3)).toEqual(['11-03', '11-08', '11-10']);
    }

    await env.advanceClockTo('2027-09-01T06:00:00Z');
    const shifts = await agencies[0].shiftsOf(events[0]);
    expect(shifts.slice(-3).map(({ startsAt }) => startsAt.slice(5, 16))).toEqual([
      '11-10T17:00',
      '11-15T17:00',
      '11-17T17:00',
    ]);
  });

  test('changes from the chosen shift on, also in shifts that are made later', async () => {
    const { create, edit, weekly, shiftsOf } = await schedulingAgency(env);
    const event = await create([weekly({ until: '2027-11-10' })]);
    await edit(event.shifts[2], { reach: 'following', start: '19:00' });
    await env.advanceClockTo('2027-05-20T06:00:00Z');

    const shifts = await shiftsOf(event);
    expect(shifts.slice(0, 4).map(utcStart)).toEqual(['16:00', '16:00', '17:00', '17:00']);
    expect(shifts.at(-1).startsAt).toBe('2027-11-10T18:00:00.000Z');
  });

  test('keeps what was changed on one shift when something else changes for all following', async () => {
    const { create, edit, weekly, shiftsOf } = await schedulingAgency(env);
    const event = await create([weekly({ until: '2027-05-10' })]);
    await edit(event.shifts[1], { headcount: 9 });
    await edit(event.shifts[0], { reach: 'following', end: '01:00' });
    expect(await shiftsOf(event)).toMatchObject([
      { headcount: 2, endsAt: '2027-05-03T23:00:00.000Z' },
      { headcount: 9, endsAt: '2027-05-05T23:00:00.000Z' },
      { headcount: 2, endsAt: '2027-05-10T23:00:00.000Z' },
    ]);
  });

  test('leaves started shifts alone when all following are edited or cancelled', async () => {
    const { create, edit, cancel, weekly, shiftsOf, liveDates } = await schedulingAgency(env);
    const event = await create([weekly({ until: '2028-05-01' })]);
    env.clock.set('2027-05-05T16:00:00Z');

    await edit(event.shifts[0], { reach: 'following', headcount: 3 });
    const headcounts = (await shiftsOf(event)).map(({ headcount }) => headcount);
    expect(headcounts.slice(0, 4)).toEqual([2, 2, 3, 3]);

    await cancel(event.shifts[0], 'following');
    await env.advanceClockTo('2027-06-01T06:00:00Z');
    expect(await liveDates(event)).toEqual(['05-03', '05-05']);
  });

  test('takes new weekdays and a later end without reviving a cancelled shift', async () => {
    const { create, edit, cancel, read, weekly, liveDates } = await schedulingAgency(env);
    const event = await create([weekly()]);
    await cancel(event.shifts[6]);

    const change = { reach: 'following', weekdays: [1, 5], until: '2027-06-01' };
    expect(await edit(event.shifts[4], change)).toEqual({ changed: 0, added: 3, cancelled: 2 });
    expect(await liveDates(event)).toEqual([
      ...['05-03', '05-05', '05-10', '05-12'],
      ...['05-17', '05-21', '05-28', '05-31'],
    ]);
    expect(await read(event)).toMatchObject({ endDate: '2027-06-01' });
  });

  test('is left as it was when one of its shifts would double-book somebody', async () => {
    const { agency, create, edit, weekly, shiftsOf } = await schedulingAgency(env);
    const worker = await agency.createWorker({ name: 'Bruno Galli' });
    const event = await create([weekly()]);
    await agency.createBooking(event.shifts[3], worker);
    await agency.createBooking(
      await agency.createShift({ date: '2027-05-12', start: '12:00', end: '18:00' }),
      worker,
    );

    await expect(edit(event.shifts[1], { reach: 'following', start: '17:00' })).rejects.toThrow(
      'Bruno Galli',
    );
    expect(await shiftsOf(event)).toEqual(event.shifts);
  });
});

describe('a single shift', () => {
  test('is checked against the times that it already has', async () => {
    const { create, edit, fixed } = await schedulingAgency(env);
    const { shifts } = await create([fixed({ unpaidBreakMin: 60 })]);
    await expect(edit(shifts[0], { start: '23:00' })).rejects.toMatchObject({
      fields: { end: { key: 'shift_without_length' } },
    });
    await expect(edit(shifts[0], { end: '18:45' })).rejects.toMatchObject({
      fields: { unpaidBreakMin: { key: 'break_fills_shift' } },
    });
  });

  test('is cancelled once, and then cannot be edited', async () => {
    const { create, edit, cancel, fixed } = await schedulingAgency(env);
    const { shifts } = await create([fixed()]);
    expect([await cancel(shifts[0]), await cancel(shifts[0])]).toEqual([
      { cancelled: 1 },
      { cancelled: 0 },
    ]);
    await expect(edit(shifts[0], { headcount: 3 })).rejects.toMatchObject({
      key: 'cancelled_shift_is_fixed',
    });
  });

  test('of a draft is deleted rather than cancelled', async () => {
    const { create, cancel, fixed, shiftsOf } = await schedulingAgency(env);
    const event = await create([fixed()], { draft: true });
    await cancel(event.shifts[0]);
    expect(await shiftsOf(event)).toEqual([]);
  });
});

describe('a shift that was worked', () => {
  async function worked(record) {
    const scheduling = await schedulingAgency(env);
    const { agency, create, fixed } = scheduling;
    const event = await create([fixed()]);
    const [shift] = event.shifts;
    const row = await agency.createAttendance(shift, await agency.createWorker(), record);
    env.clock.set('2027-06-01T08:00:00Z');
    return { ...scheduling, event, shift, row };
  }
  const stranded = { key: 'would_strand_worked_time' };

  test('may run later, but not move away from the work', async () => {
    const { edit, update, event, shift } = await worked();
    expect(await edit(shift, { end: '01:00' })).toMatchObject({ changed: 1 });
    await expect(edit(shift, { date: '2027-05-08' })).rejects.toMatchObject(stranded);
    await expect(edit(shift, { start: '08:00', end: '12:00' })).rejects.toMatchObject(stranded);
    await expect(
      update(event, { startDate: '2027-06-07', endDate: '2027-06-07', moveShifts: true }),
    ).rejects.toMatchObject(stranded);
  });

  test('keeps its time zone', async () => {
    const { agency, update, event } = await worked();
    const venue = await agency.createVenue({ timeZone: 'Europe/London' });
    await expect(update(event, { venueId: venue.id })).rejects.toMatchObject({
      key: 'zone_has_worked_time',
    });
  });

  test('keeps the time worked when it is cancelled', async () => {
    const { cancel, shift, row } = await worked();
    await cancel(shift);
    const rows = env.db.selectFrom('attendances').selectAll().where('shiftId', '=', shift.id);
    expect(await rows.execute()).toEqual([row]);
  });

  test('has its pay changed only by a manager once approved, and by nobody once finalized', async () => {
    const { agency, edit, shift } = await worked({ status: 'approved' });
    await expect(
      edit(shift, { unpaidBreakMin: 30 }, await agency.createCoordinator()),
    ).rejects.toMatchObject({ key: 'shift_pay_is_approved' });
    expect(await edit(shift, { hourlyRate: '18' })).toMatchObject({ changed: 1 });
    const log = env.db.selectFrom('auditLog').selectAll().where('subjectId', '=', shift.id);
    expect(await log.execute()).toMatchObject([
      { action: 'shift_rate_changed', facts: { before: '', after: '18' } },
    ]);

    const may = { fromDate: '2027-05-01', toDate: '2027-05-31' };
    await agency.insert('payPeriods', { ...may, status: 'finalized' });
    const bartender = await agency.createJobTitle({ name: 'Bartender' });
    for (const change of [
      { hourlyRate: null },
      { unpaidBreakMin: 30 },
      { jobTitleId: bartender.id },
    ]) {
      await expect(edit(shift, change)).rejects.toMatchObject({ key: 'shift_pay_is_finalized' });
    }
  });
});
