import { beforeEach, describe, expect, test } from 'vitest';
import { createPayAgency, MAY } from '../support/payroll';
import { rome } from '../support/punching';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();

let fixture;
beforeEach(async () => {
  fixture = await createPayAgency(env);
});

const getOverview = () => fixture.manager.call('GET /pay-periods');

describe('periods', () => {
  const FIRST_HALF = { from: '2027-05-01', to: '2027-05-15' };

  test('a period that shares a date with another is refused', async () => {
    await fixture.createPeriod(FIRST_HALF);
    await expect(
      fixture.createPeriod({ from: '2027-05-15', to: '2027-05-31' }),
    ).rejects.toMatchObject({
      fields: { from: { key: 'period_overlaps' } },
    });
  });

  test('a period can start on the day after another', async () => {
    await fixture.createPeriod(FIRST_HALF);
    await fixture.createPeriod({ from: '2027-05-16', to: '2027-05-31' });
    expect((await getOverview()).periods).toHaveLength(2);
  });

  test('the first proposed period is the month of the earliest work', async () => {
    await fixture.recordWork();
    expect((await getOverview()).proposed).toEqual(MAY);
  });

  test('work between two periods is reported as unpaid', async () => {
    await fixture.recordWork();
    await fixture.createPeriod({ from: '2027-05-01', to: '2027-05-05' });
    await fixture.createPeriod({ from: '2027-05-10', to: '2027-05-31' });
    expect((await getOverview()).unpaid).toEqual([
      { from: '2027-05-06', to: '2027-05-09', rows: 1, lockedPeriodId: null },
    ]);
  });

  test('an overnight shift belongs to the period of its start date', async () => {
    await fixture.recordWork({ date: '2027-05-15', start: '22:00', end: '04:00' });
    expect((await (await fixture.createPeriod(FIRST_HALF)).getPayroll()).totals.hours).toBe(6);
  });

  test("changing a period's dates changes the work that it pays", async () => {
    await fixture.recordWork({ date: '2027-05-20' });
    const period = await fixture.createPeriod(FIRST_HALF);
    await fixture.manager.call('PUT /pay-periods/:periodId', {
      params: { periodId: period.id },
      body: MAY,
    });
    expect((await period.getPayroll()).totals.total).toBe('70.00');
  });

  test('a period with a bonus cannot be deleted', async () => {
    const period = await fixture.createPeriod();
    await period.addAdjustment(fixture.worker, '10');
    await expect(
      fixture.manager.call('DELETE /pay-periods/:periodId', { params: { periodId: period.id } }),
    ).rejects.toMatchObject({ key: 'period_has_adjustments' });
  });
});

describe('an open period', () => {
  let period;
  beforeEach(async () => {
    period = await fixture.createPeriod();
  });

  test('generating three times gives one payslip of 116.50', async () => {
    await fixture.recordWork({ start: '12:00', end: '18:00' });
    await period.addAdjustment(fixture.worker, '25.00');
    await period.addAdjustment(fixture.worker, '7.50', { type: 'voucher' });
    await Promise.all([
      period.generatePayslips(),
      period.generatePayslips(),
      period.generatePayslips(),
    ]);
    const payslips = await env.db
      .selectFrom('payslips')
      .select('total')
      .where('periodId', '=', period.id)
      .execute();
    expect(payslips).toEqual([{ total: '116.50' }]);
  });

  test('a change after generating marks the line as needing a new payslip', async () => {
    await fixture.recordWork();
    await period.generatePayslips();
    await period.addAdjustment(fixture.worker, '5');
    expect((await period.getPayroll()).lines).toMatchObject([{ total: '75.00', payslipId: null }]);
  });

  test('a deactivated worker gets a payslip of 91.00 for 6.5 hours', async () => {
    const worker = await fixture.agency.createWorker({ deactivatedAt: '2027-05-10T08:00:00Z' });
    await fixture.recordWork({ worker, date: '2027-05-04', start: '10:00', end: '16:30' });
    await period.finalize();
    expect((await worker.call('GET /history', { query: {} })).payslips).toMatchObject([
      { total: '91.00' },
    ]);
  });

  test('a worker with only a bonus gets a payslip', async () => {
    await period.addAdjustment(fixture.worker, '30');
    await period.finalize();
    expect((await period.getPayroll()).lines).toMatchObject([{ hours: 0, total: '30.00' }]);
  });

  test('a resent bonus request is applied once', async () => {
    const batchId = crypto.randomUUID();
    await period.addAdjustment(fixture.worker, '10', { batchId });
    await period.addAdjustment(fixture.worker, '10', { batchId });
    expect((await period.getPayroll()).totals.bonuses).toBe('10.00');
  });

  test('a bonus finer than the minor unit is refused', async () => {
    await expect(period.addAdjustment(fixture.worker, '10.005')).rejects.toMatchObject({
      fields: { amount: { key: 'finer_than_currency' } },
    });
  });

  test.each([
    ['one person', 'false', '10.00'],
    ['the whole crew', 'true', '0.00'],
  ])('a crew bonus can be removed from %s', async (_title, wholeBatch, expected) => {
    const memberIds = [fixture.worker.id, (await fixture.agency.createWorker()).id];
    await period.addAdjustment(fixture.worker, '10', { memberIds });
    const [{ id }] = (await period.getStatement(fixture.worker)).adjustments;
    await fixture.manager.call('DELETE /adjustments/:adjustmentId', {
      params: { adjustmentId: id },
      query: { wholeBatch },
    });
    expect((await period.getPayroll()).totals.bonuses).toBe(expected);
  });

  test("an event's crew for a bonus leaves out absent workers", async () => {
    const { shift } = await fixture.recordWork({ headcount: 2 });
    await fixture.agency.createBooking(shift, await fixture.agency.createWorker());
    const { crew } = await fixture.manager.call('GET /events/:eventId/paid-crew', {
      params: { eventId: shift.eventId },
    });
    expect(crew).toMatchObject([{ id: fixture.worker.id }]);
  });

  test('finalizing is refused while rows are unapproved', async () => {
    await fixture.recordWork({ status: 'closed' });
    await expect(period.finalize()).rejects.toMatchObject({
      key: 'rows_unapproved',
      facts: { count: 1 },
    });
  });

  test('rows left unapproved on finalizing are reported as unpaid', async () => {
    await fixture.recordWork({ status: 'closed' });
    await period.finalize({ leaveUnapproved: true });
    expect((await getOverview()).unpaid).toEqual([{ ...MAY, rows: 1, lockedPeriodId: period.id }]);
  });

  test('finalizing is refused if the total differs from the one shown', async () => {
    await fixture.recordWork();
    await expect(period.finalize({ expectedTotal: '56.00' })).rejects.toMatchObject({
      key: 'payroll_changed',
    });
  });

  test('marking paid is refused before finalizing', async () => {
    await expect(period.markPaid()).rejects.toMatchObject({ key: 'period_not_finalized' });
  });
});

describe('a paid period that is reopened', () => {
  let period;
  let row;
  beforeEach(async () => {
    row = await fixture.recordWork();
    period = await fixture.createPeriod();
    await period.finalize();
    await period.markPaid();
    await period.reopen();
  });

  const lowerOvertimeThreshold = () =>
    fixture.manager.call('PATCH /job-titles/:jobTitleId', {
      params: { jobTitleId: fixture.jobTitle.id },
      body: { dailyHoursBeforeOvertime: 4 },
    });

  test.each([
    ['17:00', '14.00'],
    ['19:00', '-14.00'],
  ])('shows a check-in corrected to %s as a difference of %s', async (time, due) => {
    await fixture.correctRow(row, { inAt: rome(time) });
    expect((await period.getPayroll()).totals).toMatchObject({ paid: '70.00', due });
  });

  test('keeps the old payslip beside its revision', async () => {
    await fixture.correctRow(row, { inAt: rome('17:00') });
    await period.finalize();
    expect(await period.getStatement(fixture.worker)).toMatchObject({
      revision: 2,
      total: '84.00',
      payable: '14.00',
      revisions: [{ revision: 1, total: '70.00', replaced: true }],
    });
  });

  test('is paid again when finalized without changes', async () => {
    await period.finalize();
    expect(await period.getPayroll()).toMatchObject({
      period: { status: 'paid' },
      lines: [{ revision: 1 }],
    });
  });

  test('keeps the overtime terms that it was finalized with', async () => {
    await lowerOvertimeThreshold();
    expect(await period.getPayroll()).toMatchObject({
      keepsOldTerms: true,
      totals: { due: '0.00' },
    });
  });

  test('uses the current terms on request', async () => {
    await lowerOvertimeThreshold();
    await fixture.manager.call('POST /pay-periods/:periodId/current-terms', {
      params: { periodId: period.id },
    });
    expect((await period.getPayroll()).totals.due).toBe('7.00');
  });
});
