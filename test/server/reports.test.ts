import { describe, expect, test } from 'vitest';
import { exportPdfPages, exportSheets, setChargeRate } from '../support/documents';
import { createPayAgency, MAY } from '../support/payroll';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();

/** Creates a client whose event has 5 approved hours of a Waiter, which cost 70.00. */
async function createClientWork() {
  const context = await createPayAgency(env);
  const { agency, manager, jobTitle } = context;
  const client = await agency.createClient();
  const event = await agency.createEvent({ clientId: client.id });
  await context.recordWork({ eventId: event.id });
  const params = { clientId: client.id };
  return {
    ...context,
    client,
    event,
    statementDocument: { kind: 'clientStatement', ...params, ...MAY },
    setRate: (hourlyRate, fromDate) =>
      setChargeRate(manager, client, jobTitle, hourlyRate, fromDate),
    listRates: async () =>
      (await manager.call('GET /clients/:clientId/charge-rates', { params })).rates,
    getStatement: () => manager.call('GET /clients/:clientId/statement', { params, query: MAY }),
    getReport: (query) =>
      manager.call('GET /reports', { query: { ...MAY, groupBy: 'event', ...query } }),
  };
}

describe('charge rates', () => {
  test('each shift is charged at the rate in force on its date', async () => {
    const { event, recordWork, setRate, getStatement } = await createClientWork();
    await recordWork({ eventId: event.id, date: '2027-05-20' });
    await setRate('20');
    await setRate('25', '2027-05-20');
    expect((await getStatement()).lines.map(({ charge }) => charge.amount)).toEqual([
      '100.00',
      '125.00',
    ]);
  });

  test('the first rate applies to earlier work', async () => {
    const { setRate, getStatement } = await createClientWork();
    await setRate('20', '2027-06-01');
    expect((await getStatement()).totals.charged).toBe('100.00');
  });

  test('a rate with the same start date replaces the previous one', async () => {
    const { setRate, listRates } = await createClientWork();
    await setRate('20');
    await setRate('22');
    expect(await listRates()).toMatchObject([{ hourlyRate: '22' }]);
  });

  test('deleting the only rate leaves the hours unrated', async () => {
    const { manager, setRate, listRates, getStatement } = await createClientWork();
    await setRate('20');
    const [{ id }] = await listRates();
    await manager.call('DELETE /charge-rates/:chargeRateId', { params: { chargeRateId: id } });
    expect((await getStatement()).unratedJobTitles).toMatchObject([{ name: 'Waiter' }]);
  });

  test("one client's rate does not apply to another", async () => {
    const { agency, manager, jobTitle, getReport } = await createClientWork();
    await setChargeRate(manager, await agency.createClient({ name: 'Other' }), jobTitle, '20');
    expect((await getReport()).totals.charged).toBeNull();
  });
});

describe('an exported client statement', () => {
  test('is refused while a job title has no charge rate', async () => {
    const { manager, statementDocument } = await createClientWork();
    await expect(exportSheets(manager, statementDocument)).rejects.toMatchObject({
      key: 'charge_rate_missing',
      facts: { jobTitles: 'Waiter' },
    });
  });

  test("shows the charge, and not the cost, the margin or the worker's name", async () => {
    const { manager, setRate, statementDocument } = await createClientWork();
    await setRate('20');
    const [page] = await exportPdfPages(manager, statementDocument);
    expect(page).toContain('Total before tax €100.00');
    expect(page).not.toMatch(/70\.00|30\.00|Wanda/);
  });
});

describe('a report', () => {
  test("gives an event's margin as its charge minus its cost", async () => {
    const { setRate, getReport } = await createClientWork();
    await setRate('20');
    expect((await getReport()).rows).toMatchObject([
      { total: '70.00', charged: '100.00', margin: '30.00' },
    ]);
  });

  test('leaves hours without a charge rate out of the margin', async () => {
    const { recordWork, setRate, getReport } = await createClientWork();
    await setRate('20');
    await recordWork({ date: '2027-05-08' });
    expect((await getReport()).totals).toMatchObject({
      total: '140.00',
      margin: '30.00',
      unratedHours: 5,
    });
  });

  test('counts unapproved rows without including their cost', async () => {
    const { recordWork, getReport } = await createClientWork();
    await recordWork({ date: '2027-05-08', status: 'closed' });
    expect(await getReport()).toMatchObject({ totals: { total: '70.00' }, unapprovedRowCount: 1 });
  });

  test("filtered by client includes overtime caused by the same day's work elsewhere", async () => {
    const { client, recordWork, getReport } = await createClientWork();
    await recordWork({ start: '08:00', end: '16:00' });
    expect((await getReport({ clientId: client.id })).totals).toMatchObject({
      overtimeHours: 5,
      total: '105.00',
    });
  });

  test('keeps the cost of a finalized period after a rate change', async () => {
    const { jobTitle, createPeriod, getReport } = await createClientWork();
    await (await createPeriod()).finalize();
    await env.db
      .updateTable('rates')
      .set({ hourlyRate: '99' })
      .where('jobTitleId', '=', jobTitle.id)
      .execute();
    expect((await getReport()).totals.total).toBe('70.00');
  });

  test('sums a worker across a finalized period and several open months', async () => {
    const { recordWork, createPeriod, getReport } = await createClientWork();
    for (const date of ['2027-03-31', '2027-04-01', '2027-05-16']) await recordWork({ date });
    await (await createPeriod({ from: MAY.from, to: '2027-05-15' })).finalize();
    const { rows } = await getReport({ groupBy: 'worker', from: '2027-03-10' });
    expect(rows).toMatchObject([{ attendanceCount: 4, total: '280.00' }]);
  });

  test('counts only the latest revision of a payslip', async () => {
    const { worker, createPeriod, getReport } = await createClientWork();
    const period = await createPeriod();
    await period.finalize();
    await period.reopen();
    await period.addAdjustment(worker, '5');
    await period.finalize();
    expect((await getReport()).totals.total).toBe('75.00');
  });

  test('is refused for more than a year', async () => {
    const { getReport } = await createClientWork();
    await expect(getReport({ to: '2028-05-01' })).rejects.toMatchObject({ key: 'range_too_long' });
  });
});
