import { createIssuedPayslip, readPdfPages, readSheets } from '../support/documents';
import { createPayAgency, MAY } from '../support/payroll';
import { clickAndDownload } from './steps/documents';
import { expect, test } from './support/fixtures';

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

test('Acceptance 9: Export Excel downloads one row per worker with the payslip totals', async ({
  env,
  openScreen,
}) => {
  const { agency, manager, worker, recordWork, createPeriod } = await createPayAgency(env);
  await recordWork();
  await recordWork({ date: '2027-05-08' });
  await recordWork({
    worker: await agency.createWorker({ name: 'Ada Neri' }),
    start: '09:00',
    end: '20:00',
  });
  const period = await createPeriod();
  await period.addAdjustment(worker, '7.50');
  await period.finalize();

  const page = await openScreen(manager, 'Payroll');
  await expect(page.getByRole('row', { name: 'Ada Neri' })).toContainText('€175.00');
  await expect(page.getByRole('row', { name: 'Wanda Villa' })).toContainText('€147.50');
  const file = await clickAndDownload(getButton(page, 'Export Excel'));

  expect(file.name).toBe('Payroll 2027-05-01 2027-05-31.xlsx');
  const [rows] = await readSheets(file.bytes);
  expect(rows).toMatchObject([
    { Worker: 'Ada Neri', Total: 175 },
    { Worker: 'Wanda Villa', Total: 147.5 },
  ]);
});

test('a worker downloads their payslip as a PDF', async ({ env, openScreen }) => {
  const { worker, payslipId } = await createIssuedPayslip(env);
  const page = await openScreen(worker, 'Payslip', {
    params: { payslipId },
    device: 'phone',
    timezoneId: 'America/New_York',
  });
  const file = await clickAndDownload(page.getByRole('button', { name: /PDF/ }));
  const [text] = readPdfPages(file.bytes);
  expect(text).toContain('18:00 – 23:00');
  expect(text).toContain('Total €70.00');
});

test('a failed export succeeds on Retry', async ({ env, openScreen }) => {
  const { manager } = await createIssuedPayslip(env);
  const page = await openScreen(manager, 'Reports', { params: { ...MAY, view: 'worker' } });
  await page.route('**/exports', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Export Excel').click();
  const file = await clickAndDownload(getButton(page.getByRole('alert'), 'Retry'));
  expect(await readSheets(file.bytes)).toMatchObject([[{ Worker: 'Wanda Villa', Cost: 70 }]]);
});

test('an export can be downloaded again from Recent files', async ({ env, openScreen }) => {
  const { manager } = await createIssuedPayslip(env);
  const page = await openScreen(manager, 'Reports', { params: MAY, device: 'phone' });
  const file = await clickAndDownload(getButton(page, 'Export Excel'));
  await getButton(page, 'Recent files').click();
  expect(await clickAndDownload(getButton(page, `Download: ${file.name}`))).toEqual(file);
});

test('a charge rate gives a client statement and a margin', async ({ env, openScreen }) => {
  const { agency, manager, recordWork } = await createPayAgency(env);
  const client = await agency.createClient();
  await recordWork({ eventId: (await agency.createEvent({ clientId: client.id })).id });

  const page = await openScreen(manager, 'Client', { params: { clientId: client.id } });
  await page
    .getByRole('group', { name: 'Charge rates' })
    .getByRole('button', { name: 'Waiter' })
    .click();
  await page.getByRole('textbox', { name: 'Charge per hour' }).fill('22,50');
  await getButton(page, 'Save').click();
  await getButton(page, 'Statement').click();
  await page.getByRole('button', { name: /^Dates/ }).click();
  await getButton(page, 'Last month').click();

  await expect(page.getByRole('group', { name: 'Margin' })).toContainText('€42.50');
  const file = await clickAndDownload(getButton(page, 'Export Excel'));
  expect(await readSheets(file.bytes)).toMatchObject([[{ Hours: 5, Rate: 22.5, Amount: 112.5 }]]);
});

for (const [device, gesture] of [
  ['pc', 'hover'],
  ['phone', 'tap'],
]) {
  test(`the cost chart shows a day's values on ${gesture}`, async ({ env, openScreen }) => {
    const { manager, recordWork } = await createPayAgency(env);
    await recordWork({ date: '2027-05-07' });
    await recordWork({ date: '2027-05-16', start: '10:00', end: '16:30' });
    const page = await openScreen(manager, 'Dashboard', { params: MAY, device });
    const chart = page.getByRole('group', { name: 'Cost over time' });
    await expect(chart).toContainText('€161.00');

    // The centre of the plot is the 16th of 31 bars.
    await chart.getByRole('slider')[gesture]();
    await expect(chart).toContainText('16 May 2027');
    await expect(chart).toContainText('€91.00');
  });
}

test('the dashboard links to an unfilled shift', async ({ env, openScreen }) => {
  const agency = await env.createAgency();
  const shift = await agency.createShift({ headcount: 2 });
  const page = await openScreen(await agency.createCoordinator(), 'Dashboard');
  await page.getByRole('button', { name: /Spring Gala.*2 to fill/ }).click();
  await expect(page).toHaveURL(new RegExp(`shifts/${shift.id}`));
});

test('the audit log opens a bulk action to its entries', async ({ env, openScreen }) => {
  const { agency, manager, recordWork, approveRows } = await createPayAgency(env);
  const colleague = await agency.createWorker({ name: 'Ada Neri' });
  await approveRows([
    await recordWork({ status: 'closed' }),
    await recordWork({ status: 'closed', worker: colleague }),
  ]);
  const page = await openScreen(manager, 'AuditLog');
  await page.getByRole('button', { name: 'Marta Moretti approved 2 timesheet rows' }).click();
  await expect(page.getByRole('dialog')).toContainText('Marta Moretti approved Ada Neri’s hours');
});
