import { readSheet } from 'read-excel-file/node';
import { createPayAgency } from '../support/payroll';
import {
  addBonus,
  approveTimesheetRow,
  createJobTitle,
  exportPayrollExcel,
  finalizePeriod,
  generatePayslips,
  getWorkerItem,
  markPeriodPaid,
  openLatestPayslip,
  startPayPeriod,
} from './steps/payroll';
import { expect, test } from './support/fixtures';

test('Acceptance 8: 10 hours at 15.00 with overtime and a 20.00 bonus pay 185.00', async ({
  env,
  openScreen,
  advanceClockTo,
}) => {
  await advanceClockTo('2027-06-01T08:00:00Z');
  const agency = await env.createAgency();
  const worker = await agency.createWorker();
  const page = await openScreen(agency.manager, 'JobTitles');
  await createJobTitle(page, { name: 'Waiter', hourlyRate: '15' });
  await expect(page.getByText('1.5× after 8 h a day')).toBeVisible();
  const [jobTitle] = (await agency.manager.call('GET /job-titles')).jobTitles;
  const shift = await agency.createShift({ jobTitleId: jobTitle.id, start: '08:00', end: '18:00' });
  await agency.createAttendance(shift, worker);

  await page.getByRole('tab', { name: 'Timesheets' }).click();
  await approveTimesheetRow(page, worker.name);
  await page.getByRole('button', { name: 'Go to Payroll' }).click();
  await startPayPeriod(page);
  await addBonus(page, worker.name, '20');
  await generatePayslips(page);
  await getWorkerItem(page, worker.name).click();

  await expect(page.getByText('Regular hours · 8 h × €15.00')).toBeVisible();
  await expect(page.getByText('Overtime · 2 h × €22.50')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Total' })).toContainText('€185.00');
});

test('a manager closes a month on a phone, and the worker sees the payslip', async ({
  env,
  openScreen,
}) => {
  const { manager, worker, recordWork } = await createPayAgency(env);
  await recordWork({ status: 'closed' });
  const workerPage = await openScreen(worker, 'History', { device: 'phone' });
  const page = await openScreen(manager, 'Timesheets', { device: 'phone' });

  await approveTimesheetRow(page, worker.name);
  await page.getByRole('button', { name: 'Go to Payroll' }).click();
  await startPayPeriod(page);
  await addBonus(page, worker.name, '12,50');
  await generatePayslips(page);
  await finalizePeriod(page);
  const [, excelRow] = await readSheet(await exportPayrollExcel(page));

  expect(excelRow.at(-1)).toBe(82.5);
  await expect(await openLatestPayslip(workerPage)).toContainText('€82.50');
});

test('a crew bonus in a reopened paid period shows as the difference due', async ({
  env,
  openScreen,
}) => {
  const { agency, manager, recordWork, createPeriod } = await createPayAgency(env);
  const { shift } = await recordWork();
  await recordWork({ shift, worker: await agency.createWorker({ name: 'Bruno Neri' }) });
  await (await createPeriod()).finalize();
  const page = await openScreen(manager, 'Payroll');
  await markPeriodPaid(page);

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Reopen' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Tips arrived late');
  await page.getByRole('button', { name: 'Reopen', exact: true }).click();
  await page.getByRole('button', { name: 'Bonuses and vouchers' }).click();
  await page.getByRole('button', { name: 'Add for a crew' }).click();
  await page.getByRole('button', { name: 'Event', exact: true }).click();
  await page.getByRole('radio', { name: 'Spring Gala' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('10');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Each of 2 people', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('group', { name: 'Already paid' })).toContainText('€140.00');
  await expect(page.getByRole('group', { name: 'Difference due' })).toContainText('€20.00');
});

test('a night premium set in Settings appears on the pay line', async ({ env, openScreen }) => {
  const { manager, worker, recordWork, createPeriod } = await createPayAgency(env);
  await recordWork();
  await createPeriod();
  const page = await openScreen(manager, 'Premiums');

  await page.getByRole('textbox', { name: 'Night premium' }).fill('25');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Saved')).toBeVisible();
  await page.getByRole('tab', { name: 'Payroll' }).click();
  await getWorkerItem(page, worker.name).click();

  await expect(page.getByText('Night premium · 1 h × €3.50')).toBeVisible();
});
