import { WORKERS_PER_BATCH } from '@salver/core/documents/payDocuments';
import { datesIn } from '@salver/core/rules/time';
import { describe, expect, test } from 'vitest';
import { downloadExport } from '../../bench/support/downloadExport';
import { createIssuedPayslip, exportPdfPages, exportSheets } from '../support/documents';
import { createPayAgency, MAY } from '../support/payroll';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();

const getPrintJob = (user, payslipId, query) =>
  user.call('GET /payslips/:payslipId/print-job', {
    params: { payslipId },
    query: { kind: 'payslip', ...query },
  });

describe('4.25 h at 12.10', () => {
  const options = { jobTitle: { hourlyRate: '12.10' }, work: { start: '09:00', end: '13:15' } };

  test('totals 51.43 in the PDF', async () => {
    const { worker, payslipId } = await createIssuedPayslip(env, options);
    const [page] = await exportPdfPages(worker, { kind: 'payslip', payslipId });
    expect(page).toContain('Total €51.43');
  });

  test('totals 51.43 in Excel', async () => {
    const { worker, payslipId } = await createIssuedPayslip(env, options);
    const [rows] = await exportSheets(worker, { kind: 'payslip', payslipId });
    expect(rows).toMatchObject([{ Hours: 4.25, Total: 51.43 }]);
  });
});

describe('a check-in at 16:00 UTC in Rome, exported by an agency in New York', () => {
  async function createPayslips() {
    const agencyValues = { country: 'US', timeZone: 'America/New_York' };
    const { agency, manager, recordWork, createPeriod } = await createPayAgency(env, {
      agency: agencyValues,
    });
    const venue = await agency.createVenue({ timeZone: 'Europe/Rome' });
    const event = await agency.createEvent({ venueId: venue.id });
    await recordWork({
      eventId: event.id,
      date: '2027-06-12',
      startsAt: '2027-06-12T16:00:00Z',
      endsAt: '2027-06-12T21:00:00Z',
    });
    const period = await createPeriod({ from: '2027-06-01', to: '2027-06-30' });
    return { manager, document: { kind: 'payslips', periodId: period.id } };
  }

  test('reads 18:00 in the PDF', async () => {
    const { manager, document } = await createPayslips();
    const [page] = await exportPdfPages(manager, document);
    expect(page).toContain('18:00 – 23:00 · Europe/Rome');
  });

  test('reads 18:00 in Excel', async () => {
    const { manager, document } = await createPayslips();
    const [, lines] = await exportSheets(manager, document);
    expect(lines[0]['Check-in']).toEqual(new Date('2027-06-12T18:00:00Z'));
  });
});

describe('the payroll workbook', () => {
  test('holds totals as numeric cells when exported in Italian', async () => {
    const { agency, manager, worker, createPeriod } = await createPayAgency(env);
    const period = await createPeriod();
    await period.addAdjustment(await agency.createWorker({ name: 'Ada Neri' }), '154.29');
    await period.addAdjustment(worker, '101.50');
    const [rows] = await exportSheets(
      manager,
      { kind: 'payroll', periodId: period.id },
      { language: 'it' },
    );
    expect(rows.map((row) => row.Totale)).toEqual([154.29, 101.5]);
  });

  test("lists the accountant's lines on its second sheet", async () => {
    const { agency, manager, recordWork, createPeriod } = await createPayAgency(env);
    const worker = await agency.createWorker({ payrollNumber: '007' });
    await recordWork({ worker, start: '08:00', end: '18:00' });
    const period = await createPeriod();
    await period.addAdjustment(worker, '7.50', { type: 'voucher' });
    const [, lines] = await exportSheets(manager, { kind: 'payroll', periodId: period.id });
    expect(lines.map((line) => Object.values(line).slice(0, 6))).toEqual([
      ['007', new Date('2027-05-07'), 'Regular hours', 8, 14, 112],
      ['007', new Date('2027-05-07'), 'Overtime', 2, 21, 42],
      ['007', new Date('2027-05-31'), 'Voucher', 1, 7.5, 7.5],
    ]);
  });

  test('includes a deactivated worker', async () => {
    const { agency, manager, recordWork, createPeriod } = await createPayAgency(env);
    const worker = await agency.createWorker({ deactivatedAt: '2027-05-10T08:00:00Z' });
    await recordWork({ worker, date: '2027-05-04', start: '10:00', end: '16:30' });
    const period = await createPeriod();
    const [rows] = await exportSheets(manager, { kind: 'payroll', periodId: period.id });
    expect(rows).toMatchObject([{ Total: 91 }]);
  });

  test('shows the difference due after a paid period is reopened', async () => {
    const { manager, worker, period } = await createIssuedPayslip(env);
    await period.markPaid();
    await period.reopen();
    await period.addAdjustment(worker, '20');
    const [rows] = await exportSheets(manager, { kind: 'payroll', periodId: period.id });
    expect(rows).toMatchObject([{ Total: 90, 'Already paid': 70, 'Difference due': 20 }]);
  });

  test('is named as a draft while the period is open', async () => {
    const { manager, recordWork, createPeriod } = await createPayAgency(env);
    await recordWork();
    const period = await createPeriod();
    const file = await downloadExport(manager, { kind: 'payroll', periodId: period.id }, 'xlsx');
    expect(file.name).toBe('Draft - Payroll 2027-05-01 2027-05-31.xlsx');
  });

  test('is refused for a period without pay', async () => {
    const { manager, createPeriod } = await createPayAgency(env);
    const period = await createPeriod();
    await expect(
      exportSheets(manager, { kind: 'payroll', periodId: period.id }),
    ).rejects.toMatchObject({ key: 'nothing_to_export' });
  });
});

describe('a payslip', () => {
  test("carries the agency's legal details", async () => {
    const agency = {
      legalName: 'Aurora S.r.l.',
      address: 'Via Roma 4, Milano',
      taxNumber: 'IT123',
    };
    const { worker, payslipId } = await createIssuedPayslip(env, { agency });
    const [page] = await exportPdfPages(worker, { kind: 'payslip', payslipId });
    expect(page).toContain('Aurora S.r.l. Via Roma 4, Milano Tax number IT123');
  });

  test("repeats the worker's name and the column headers on its second page", async () => {
    const { manager, recordWork, createPeriod } = await createPayAgency(env);
    for (const date of datesIn(MAY)) await recordWork({ date });
    const period = await createPeriod();
    const pages = await exportPdfPages(manager, { kind: 'payslips', periodId: period.id });
    expect(pages[1]).toContain(
      'Wanda Villa · 1 May – 31 May 2027 Date Detail Kind Hours Rate Amount',
    );
  });

  test.each([
    ['en', 'Regular hours'],
    ['es', 'Horas ordinarias'],
    ['it', 'Ore ordinarie'],
  ])('is translated into %s', async (language, expected) => {
    const { worker, payslipId } = await createIssuedPayslip(env);
    expect((await getPrintJob(worker, payslipId, { language })).html).toContain(expected);
  });

  test('says that a later revision has replaced it', async () => {
    const { worker, payslipId, period } = await createIssuedPayslip(env);
    await period.reopen();
    await period.addAdjustment(worker, '20');
    await period.finalize();
    expect((await getPrintJob(worker, payslipId)).html).toContain('A later revision has replaced');
  });

  test('uses Letter paper in the United States', async () => {
    const { worker, payslipId } = await createIssuedPayslip(env, { agency: { country: 'US' } });
    expect((await getPrintJob(worker, payslipId)).page).toMatchObject({ width: 612, height: 792 });
  });
});

test('the payslips of several batches are merged in name order, one per page', async () => {
  const { agency, manager, worker, createPeriod } = await createPayAgency(env);
  const names = Array.from(
    { length: WORKERS_PER_BATCH + 1 },
    (_, index) => `Person ${100 + index}`,
  );
  const workers = await Promise.all(names.map((name) => agency.createWorker({ name })));
  const period = await createPeriod();
  await period.addAdjustment(worker, '10', { memberIds: workers.map(({ id }) => id) });
  const pages = await exportPdfPages(manager, { kind: 'payslips', periodId: period.id });
  expect(pages.map((page) => page.match(/Person \d+/)[0])).toEqual(names);
});

describe('a receipt', () => {
  test('is refused before the period is paid', async () => {
    const { worker, payslipId } = await createIssuedPayslip(env);
    await expect(getPrintJob(worker, payslipId, { kind: 'receipt' })).rejects.toMatchObject({
      key: 'receipt_before_payment',
    });
  });

  test('states only the difference for a second payment', async () => {
    const { worker, period } = await createIssuedPayslip(env);
    await period.markPaid();
    await period.reopen();
    await period.addAdjustment(worker, '20');
    await period.finalize();
    await period.markPaid();
    const { payslipId } = await period.getStatement(worker);
    const { html } = await getPrintJob(worker, payslipId, { kind: 'receipt' });
    expect(html).toContain('a payment of €20.00');
  });
});
