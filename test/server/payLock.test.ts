import { beforeEach, describe, expect, test } from 'vitest';
import { AUTO_CLOSED, createPayAgency, MAY } from '../support/payroll';
import { punching, rome } from '../support/punching';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();
const { checkIn, checkOut, rollCall } = punching(env);

let fixture;
let period;
let paidRow;
let unapprovedRow;
beforeEach(async () => {
  fixture = await createPayAgency(env);
  paidRow = await fixture.recordWork({ headcount: 3 });
  unapprovedRow = await fixture.agency.createAttendance(
    paidRow.shift,
    await fixture.agency.createWorker(),
    AUTO_CLOSED,
  );
  period = await fixture.createPeriod();
  await period.addAdjustment(fixture.worker, '20');
});

/** Calls a route as the manager, with the fixture's ids available as path parameters. */
async function callRoute(route, body) {
  const { adjustments } = await period.getStatement(fixture.worker);
  const params = {
    periodId: period.id,
    shiftId: paidRow.shiftId,
    memberId: fixture.worker.id,
    jobTitleId: fixture.jobTitle.id,
    adjustmentId: adjustments[0].id,
  };
  return fixture.manager.call(route, { params, body });
}

async function getPaySnapshot() {
  const { shifts, adjustments, payslipId } = await period.getStatement(fixture.worker);
  return { shifts, adjustments, payslipId, totals: (await period.getPayroll()).totals };
}

describe('a finalized period', () => {
  beforeEach(() => period.finalize({ leaveUnapproved: true }));

  const REFUSED_CHANGES = [
    ['a correction', 'period_locked', () => fixture.correctRow(paidRow, { outAt: rome('22:00') })],
    ['a correction of an unapproved row', 'period_locked', () => fixture.correctRow(unapprovedRow)],
    ['undoing an approval', 'period_locked', () => fixture.undoApproval(paidRow)],
    ['an added row', 'period_locked', () => fixture.addRow(paidRow.shift, fixture.manager)],
    ['a bonus', 'period_locked', () => period.addAdjustment(fixture.worker, '5')],
    ['removing a bonus', 'period_locked', () => callRoute('DELETE /adjustments/:adjustmentId')],
    ['generating payslips', 'period_locked', () => period.generatePayslips()],
    ['finalizing again', 'period_locked', () => period.finalize()],
    ['new dates', 'period_was_finalized', () => callRoute('PUT /pay-periods/:periodId', MAY)],
    ['deletion', 'period_was_finalized', () => callRoute('DELETE /pay-periods/:periodId')],
    [
      'a shift rate',
      'shift_pay_is_finalized',
      () => callRoute('PATCH /shifts/:shiftId', { hourlyRate: '30' }),
    ],
    [
      'a shift break',
      'shift_pay_is_finalized',
      () => callRoute('PATCH /shifts/:shiftId', { unpaidBreakMin: 30 }),
    ],
  ];

  test.each(REFUSED_CHANGES)('refuses %s', async (_title, key, applyChange) => {
    await expect(applyChange()).rejects.toMatchObject({ key });
  });

  test('refuses a change of currency', async () => {
    await expect(callRoute('PATCH /agency', { currency: 'JPY' })).rejects.toThrow(/currency/);
  });

  const getPaidAssignment = () => ({ id: paidRow.assignmentId });
  const NEW_RATE = { hourlyRate: '30', fromDate: '2027-05-01' };
  const ALLOWED_CHANGES = {
    'approving a selection': () => fixture.approveRows([unapprovedRow]),
    'ending rows as scheduled': () =>
      callRoute('POST /timesheets/end-as-scheduled', {
        assignmentIds: [unapprovedRow.assignmentId],
        reason: 'Forgot',
      }),
    'a late check-in': () => checkIn(fixture.worker, getPaidAssignment(), { at: rome('17:30') }),
    'a late check-out': () => checkOut(fixture.worker, getPaidAssignment(), { at: rome('23:55') }),
    'a late roll call': () =>
      rollCall(fixture.manager, 'out', [getPaidAssignment()], { at: rome('21:00') }),
    'a backdated title rate': () => callRoute('PATCH /job-titles/:jobTitleId', { rate: NEW_RATE }),
    'a backdated worker rate': () =>
      callRoute('POST /members/:memberId/rates', { ...NEW_RATE, jobTitleId: fixture.jobTitle.id }),
    'new overtime terms': () =>
      callRoute('PATCH /job-titles/:jobTitleId', { dailyHoursBeforeOvertime: 1 }),
    'new premiums': async () =>
      callRoute('PUT /premiums', { ...(await callRoute('GET /premiums')), nightPercent: '50' }),
    'deactivating the worker': () => callRoute('POST /members/:memberId/deactivate'),
  };

  test.each(Object.entries(ALLOWED_CHANGES))(
    'keeps its pay after %s',
    async (_title, applyChange) => {
      const snapshot = await getPaySnapshot();
      await applyChange();
      expect(await getPaySnapshot()).toEqual(snapshot);
      expect((await fixture.listRows()).rows.filter((row) => row.approved)).toMatchObject([
        { inAt: paidRow.inAt, outAt: paidRow.outAt },
      ]);
    },
  );

  test('reports work that syncs late as unpaid', async () => {
    const worker = await fixture.agency.createWorker();
    const assignment = await fixture.agency.createBooking(paidRow.shift, worker);
    await checkIn(worker, assignment, { at: rome('18:00') });
    await checkOut(worker, assignment, { at: rome('23:00') });
    await callRoute('POST /timesheets/approve-clean', MAY);
    expect((await callRoute('GET /pay-periods')).unpaid).toMatchObject([{ rows: 2 }]);
  });

  test('is enforced by the database', async () => {
    const update = env.db
      .updateTable('attendances')
      .set({ checkOutAt: rome('20:00') })
      .where('id', '=', paidRow.id);
    await expect(update.execute()).rejects.toMatchObject({ constraint: 'pay_is_locked' });
  });
});

test.each([0, 1, 2, 3, 4, 5])(
  'changes that race with finalizing, sent as request %i, are paid or refused',
  async (finalizeIndex) => {
    const requests = [
      () => fixture.correctRow(paidRow, { outAt: rome('22:00') }),
      () => fixture.approveRows([unapprovedRow]),
      () => fixture.addRow(paidRow.shift, fixture.manager, { approve: true }),
      () => period.addAdjustment(fixture.worker, '5'),
      () =>
        fixture.manager.call('PATCH /shifts/:shiftId', {
          params: { shiftId: paidRow.shiftId },
          body: { hourlyRate: '17' },
        }),
    ];
    requests.splice(finalizeIndex, 0, () => period.finalize({ leaveUnapproved: true }));

    const results = await Promise.allSettled(requests.map((sendRequest) => sendRequest()));

    expect(results.filter(({ reason }) => reason && reason.status !== 409)).toEqual([]);
    const finalizedTotals = (await period.getPayroll()).totals;
    await period.reopen();
    expect((await period.getPayroll()).totals).toEqual(finalizedTotals);
  },
);
