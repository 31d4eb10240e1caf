import { beforeEach, expect, test } from 'vitest';
import { createPayAgency } from '../support/payroll';
import { rome } from '../support/punching';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();

let fixture;
let row;
let period;
beforeEach(async () => {
  fixture = await createPayAgency(env);
  row = await fixture.recordWork({ headcount: 2 });
  period = await fixture.createPeriod({ from: '2027-05-01', to: '2027-05-15' });
});

const getHistory = (query = {}) => fixture.worker.call('GET /history', { query });

async function requestPayslip(user, owner) {
  const { payslipId } = await period.getStatement(owner);
  return user.request('GET /payslips/:payslipId', { params: { payslipId } });
}

test('earnings are split into issued, approved and awaiting approval', async () => {
  await period.addAdjustment(fixture.worker, '20');
  await period.finalize();
  await fixture.recordWork({ date: '2027-05-20', end: '22:00' });
  await fixture.recordWork({ date: '2027-05-21', end: '21:00', status: 'closed' });
  expect((await getHistory()).totals).toEqual({
    approvedHours: 9,
    issued: '90.00',
    approved: '56.00',
    unapproved: '42.00',
  });
});

test('a row approved in a reopened period counts as earned before it is reissued', async () => {
  await period.finalize();
  await period.reopen();
  await fixture.recordWork({ date: '2027-05-08', end: '22:00' });
  expect((await getHistory()).totals).toMatchObject({ issued: '70.00', approved: '56.00' });
});

test("the history holds only the caller's rows and payslips", async () => {
  const colleague = await fixture.agency.createWorker();
  await fixture.recordWork({ worker: colleague, end: '20:00' });
  await period.finalize();
  expect(await getHistory()).toMatchObject({
    rows: [{ gross: '70.00' }],
    payslips: [{ total: '70.00' }],
  });
});

test("a colleague's payslip answers 404", async () => {
  await period.finalize();
  expect((await requestPayslip(await fixture.agency.createWorker(), fixture.worker)).status).toBe(
    404,
  );
});

test('a draft payslip is hidden from its worker', async () => {
  await period.generatePayslips();
  expect((await getHistory()).payslips).toEqual([]);
  expect((await requestPayslip(fixture.worker, fixture.worker)).status).toBe(404);
});

test('only the latest revision of a payslip is listed', async () => {
  await period.finalize();
  await period.reopen();
  await period.addAdjustment(fixture.worker, '5');
  await period.finalize();
  expect((await getHistory()).payslips).toMatchObject([{ revision: 2, total: '75.00' }]);
});

test('an earlier year is listed on request', async () => {
  await fixture.recordWork({ date: '2026-12-31' });
  expect(await getHistory({ year: 2026 })).toMatchObject({
    years: [2027, 2026],
    rows: [{ date: '2026-12-31' }],
  });
});

test('the worker sees each correction with its author and reason', async () => {
  await fixture.correctRow(row, { outAt: rome('22:00'), reason: 'Left early' });
  await fixture.correctRow(row, { outAt: rome('22:30'), reason: 'Cleared up' });
  const { changes } = await fixture.worker.call('GET /history/:assignmentId', {
    params: { assignmentId: row.assignmentId },
  });
  expect(changes.filter(({ action }) => action === 'row_corrected')).toMatchObject([
    { actorName: 'Marta Moretti', outAt: rome('22:00'), reason: 'Left early' },
    { actorName: 'Marta Moretti', outAt: rome('22:30'), reason: 'Cleared up' },
  ]);
});
