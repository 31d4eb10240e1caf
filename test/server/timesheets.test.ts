import { beforeEach, describe, expect, test } from 'vitest';
import { AUTO_CLOSED, createPayAgency, MAY } from '../support/payroll';
import { punching, rome } from '../support/punching';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();
const { checkIn, checkOut } = punching(env);

let fixture;
beforeEach(async () => {
  fixture = await createPayAgency(env);
});

const recordClosedRow = (attendance, options) =>
  fixture.recordWork({ status: 'closed', attendance, ...options });
const listStates = async (query) => (await fixture.listRows(query)).rows.map((row) => row.state);
const approveClean = (filter) =>
  fixture.manager.call('POST /timesheets/approve-clean', { body: { ...MAY, ...filter } });

async function bookShift(shiftValues) {
  const shift = await fixture.agency.createShift(shiftValues);
  const assignment = await fixture.agency.createBooking(shift, fixture.worker);
  return { shift, assignment, assignmentId: assignment.id };
}

describe('listing', () => {
  test('exceptions come first', async () => {
    await fixture.recordWork({ date: '2027-05-01' });
    await bookShift({ date: '2027-05-02' });
    await recordClosedRow({}, { date: '2027-05-03' });
    await recordClosedRow({ flags: ['no_location'] }, { date: '2027-05-04' });
    expect(await listStates()).toEqual(['review', 'clean', 'absent', 'approved']);
  });

  test('a page can end inside a shift, whose rows are in name order', async () => {
    const shift = await fixture.agency.createShift({ headcount: 3 });
    for (const name of ['Carla', 'Aldo', 'Bice']) {
      await fixture.recordWork({ shift, worker: await fixture.agency.createWorker({ name }) });
    }
    await recordClosedRow({}, { date: '2027-05-20' });
    expect((await fixture.listRows({ limit: 3 })).rows).toMatchObject([
      { state: 'clean' },
      { memberName: 'Aldo' },
      { memberName: 'Bice' },
    ]);
  });

  test('the totals count each state and sum the paid hours', async () => {
    await fixture.recordWork({ date: '2027-05-01', unpaidBreakMin: 30 });
    await bookShift({ date: '2027-05-02' });
    await recordClosedRow();
    expect(await fixture.getTotals()).toEqual({
      counts: { review: 0, clean: 1, open: 0, absent: 1, approved: 1 },
      hours: 9.5,
    });
  });

  test('a booking is not listed before its shift ends', async () => {
    await bookShift();
    env.clock.set(rome('22:00'));
    expect(await listStates()).toEqual([]);
  });

  test('the name search ignores case and accents', async () => {
    const { shift } = await recordClosedRow();
    await recordClosedRow(
      {},
      { shift, worker: await fixture.agency.createWorker({ name: 'José Núñez' }) },
    );
    expect((await fixture.listRows({ search: 'nunez JOSE' })).rows).toMatchObject([
      { memberName: 'José Núñez' },
    ]);
  });

  test.each(['shiftId', 'eventId', 'jobTitleId', 'issue', 'state'])(
    'rows can be filtered by %s',
    async (name) => {
      await recordClosedRow({}, { date: '2027-05-01' });
      const jobTitleId = (await fixture.agency.createJobTitle({ name: 'Chef' })).id;
      const { shift, assignmentId } = await recordClosedRow(AUTO_CLOSED, { jobTitleId });
      const filters = {
        shiftId: shift.id,
        eventId: shift.eventId,
        jobTitleId,
        issue: 'auto_closed',
        state: 'review',
      };
      expect((await fixture.listRows({ [name]: filters[name] })).rows).toMatchObject([
        { assignmentId },
      ]);
    },
  );

  test('a range longer than a year is refused', async () => {
    await expect(fixture.listRows({ from: '2026-01-01' })).rejects.toMatchObject({
      fields: { to: { key: 'longer_than_a_year' } },
    });
  });

  test('the pending summary counts undecided rows and gives the oldest date', async () => {
    await fixture.recordWork({ date: '2027-03-01' });
    await recordClosedRow({}, { date: '2027-04-20' });
    await recordClosedRow(AUTO_CLOSED);
    expect(await fixture.manager.call('GET /timesheets/pending')).toEqual({
      reviewCount: 1,
      cleanCount: 1,
      oldestDate: '2027-04-20',
    });
  });
});

describe('approval', () => {
  test.each(['no_location', 'clock_skew', 'auto_closed', 'claim', 'conflict', 'queried'])(
    'approving all clean rows skips a row flagged %s',
    async (flag) => {
      await recordClosedRow({ flags: [flag] });
      expect((await approveClean()).approvedCount).toBe(0);
    },
  );

  test('a late row recorded offline is clean', async () => {
    await recordClosedRow({ late: true, offlineRecorded: true });
    expect((await approveClean()).approvedCount).toBe(1);
  });

  test('approving all clean rows respects the filter', async () => {
    await recordClosedRow({}, { date: '2027-05-01' });
    const { shift } = await recordClosedRow();
    await approveClean({ eventId: shift.eventId });
    expect(await listStates()).toEqual(['clean', 'approved']);
  });

  test('concurrent approvals approve each row once', async () => {
    await recordClosedRow();
    const results = await Promise.all([approveClean(), approveClean(), approveClean()]);
    expect(results.map((result) => result.approvedCount).sort()).toEqual([0, 0, 1]);
  });

  test('a selection approves what it can and reports the rest', async () => {
    const flagged = await recordClosedRow({ flags: ['no_location'] });
    const claim = await recordClosedRow(
      { claim: 'pending', flags: ['claim'] },
      { date: '2027-05-01' },
    );
    expect(await fixture.approveRows([flagged, claim])).toEqual({
      approvedCount: 1,
      skipped: [{ memberName: 'Wanda Villa', blocker: 'claim_unsettled' }],
    });
  });

  test("a worker's overlapping rows need review and cannot be approved", async () => {
    const lunch = await recordClosedRow(
      { checkOutAt: rome('18:10') },
      { start: '12:00', end: '18:00' },
    );
    await recordClosedRow();
    expect((await fixture.approveRows([lunch])).skipped).toMatchObject([
      { blocker: 'row_overlaps' },
    ]);
    expect(await listStates()).toEqual(['review', 'review']);
  });

  test('undoing an approval takes the row out of payroll', async () => {
    const period = await fixture.createPeriod();
    await fixture.undoApproval(await fixture.recordWork());
    expect(await period.getPayroll()).toMatchObject({ lines: [], unapprovedRows: 1 });
  });
});

describe('corrections', () => {
  test('an approved 09:00 to 20:00 row corrected to end at 16:15 pays 101.50', async () => {
    const row = await fixture.recordWork({ start: '09:00', end: '20:00' });
    const period = await fixture.createPeriod();
    expect((await period.getPayroll()).totals.total).toBe('175.00');
    await fixture.correctRow(row, { outAt: rome('16:15') });
    expect((await period.getPayroll()).totals).toMatchObject({
      hours: 7.25,
      overtimeHours: 0,
      total: '101.50',
    });
  });

  test('a correction keeps the recorded times', async () => {
    const row = await recordClosedRow();
    await fixture.correctRow(row, { inAt: rome('17:30'), outAt: rome('22:00') });
    expect(await fixture.getRow(row)).toMatchObject({
      checkInAt: rome('18:00'),
      checkOutAt: rome('23:00'),
      inAt: rome('17:30'),
      outAt: rome('22:00'),
    });
  });

  test("a row's break overrides the shift's", async () => {
    await fixture.correctRow(await fixture.recordWork({ unpaidBreakMin: 60 }), { breakMin: 0 });
    expect((await (await fixture.createPeriod()).getPayroll()).totals.hours).toBe(5);
  });

  test('correcting the check-in to be on time clears Late', async () => {
    const row = await recordClosedRow({ checkInAt: rome('18:30'), late: true });
    await fixture.correctRow(row, { inAt: rome('18:00') });
    expect((await fixture.getRow(row)).late).toBe(false);
  });

  test('a check-out before the check-in blocks approval until corrected', async () => {
    const row = await recordClosedRow({
      checkInAt: rome('18:40'),
      checkOutAt: rome('18:20'),
      flags: ['clock_skew'],
    });
    expect((await fixture.approveRows([row])).skipped).toMatchObject([
      { blocker: 'row_times_invalid' },
    ]);
    await fixture.correctRow(row, { inAt: rome('18:00') });
    expect((await approveClean()).approvedCount).toBe(1);
  });

  test('a correction that would overlap approved time changes nothing', async () => {
    const lunch = await fixture.recordWork({ start: '12:00', end: '18:00' });
    await fixture.recordWork();
    await expect(fixture.correctRow(lunch, { outAt: rome('18:30') })).rejects.toMatchObject({
      key: 'row_overlaps',
    });
    expect(await fixture.getRow(lunch)).toMatchObject({
      approved: true,
      outAt: rome('18:00'),
      changes: [],
    });
  });

  test('a correction requires a reason', async () => {
    await expect(
      fixture.correctRow(await recordClosedRow(), { reason: ' ' }),
    ).rejects.toMatchObject({
      fields: { reason: { key: 'required' } },
    });
  });

  test('a worker can check out after their check-in was corrected', async () => {
    const { assignment, assignmentId } = await bookShift();
    env.clock.set(rome('19:00'));
    await checkIn(fixture.worker, assignment);
    await fixture.correctRow({ assignmentId, inAt: rome('18:00'), outAt: null });
    env.clock.set(rome('23:00'));
    await checkOut(fixture.worker, assignment);
    expect(await fixture.listRows()).toMatchObject({ rows: [{ state: 'clean' }] });
    expect((await fixture.getTotals()).hours).toBe(5);
  });

  test('ending as scheduled corrects and approves only the auto-closed rows', async () => {
    const rows = [
      await recordClosedRow(AUTO_CLOSED),
      await recordClosedRow({}, { date: '2027-05-01' }),
    ];
    await fixture.manager.call('POST /timesheets/end-as-scheduled', {
      body: { assignmentIds: rows.map((row) => row.assignmentId), reason: 'Forgot to check out' },
    });
    expect((await fixture.listRows()).rows).toMatchObject([
      { state: 'clean', corrected: false },
      { state: 'approved', corrected: true, outAt: rome('23:00') },
    ]);
  });
});

describe('added rows', () => {
  test('adding times to an absence replaces it', async () => {
    await fixture.addRow((await bookShift()).shift, fixture.worker, { approve: true });
    expect(await listStates()).toEqual(['approved']);
  });

  test('a member who was never booked is paid without exceeding the headcount', async () => {
    const { shift } = await fixture.recordWork();
    await fixture.addRow(shift, await fixture.agency.createWorker(), { approve: true });
    const { shifts } = await fixture.manager.call('GET /calendar', { query: MAY });
    expect(shifts).toMatchObject([{ headcount: 1, accepted: 1 }]);
    expect((await (await fixture.createPeriod()).getPayroll()).totals.total).toBe('140.00');
  });

  test('a second row for the same worker and shift is refused', async () => {
    const { shift } = await recordClosedRow();
    await expect(fixture.addRow(shift, fixture.worker)).rejects.toMatchObject({
      key: 'row_exists',
    });
  });

  test('only started shifts are offered for a new row', async () => {
    const { shift } = await bookShift({ start: '12:00', end: '15:00' });
    await bookShift();
    env.clock.set(rome('16:00'));
    const { shifts } = await fixture.manager.call('GET /timesheets/shifts', {
      query: { date: shift.date },
    });
    expect(shifts).toMatchObject([{ shiftId: shift.id }]);
  });
});
