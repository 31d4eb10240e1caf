import { FAR_AWAY } from '../support/agency';
import { AUTO_CLOSED, createPayAgency } from '../support/payroll';
import { getWorkerItem, openTimesheetRow } from './steps/payroll';
import { expect, test } from './support/fixtures';

test('a manager approves the clean rows together, then steps through the flagged ones', async ({
  env,
  openScreen,
}) => {
  const { agency, manager, recordWork } = await createPayAgency(env);
  const { shift } = await recordWork({ status: 'closed' });
  const flaggedRows = { 'Anna Bruni': AUTO_CLOSED, 'Bruno Neri': { flags: ['no_location'] } };
  for (const [name, attendance] of Object.entries(flaggedRows)) {
    await agency.createAttendance(shift, await agency.createWorker({ name }), attendance);
  }
  const page = await openScreen(manager, 'Timesheets');
  const approveButton = page.getByRole('button', { name: 'Approve', exact: true });

  await page.getByRole('button', { name: 'Approve all clean (1)' }).click();
  await approveButton.click();
  await expect(getWorkerItem(page, 'Wanda Villa')).toContainText('Approved');
  const sheet = await openTimesheetRow(page, 'Anna Bruni');
  await sheet.getByRole('button', { name: 'Correct' }).click();
  await expect(page.getByRole('textbox', { name: 'Check-out' })).toHaveValue('23:00');
  await page.getByRole('button', { name: 'Forgot to check out' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog', { name: 'Bruno Neri' })).toContainText('2 of 2 to review');
  await approveButton.click();

  await expect(page.getByRole('radio', { name: 'Approved 3' })).toBeVisible();
  await expect(getWorkerItem(page, 'Anna Bruni')).toContainText('5 h');
});

test("a worker's query reaches the manager, and the worker sees the correction", async ({
  env,
  openScreen,
}) => {
  const { manager, worker, recordWork } = await createPayAgency(env);
  await recordWork();
  const workerPage = await openScreen(worker, 'History', { device: 'phone' });
  await workerPage.getByRole('button', { name: 'Spring Gala' }).click();
  await workerPage.getByRole('button', { name: 'Query these hours' }).click();
  await workerPage.getByRole('textbox', { name: 'What happened?' }).fill('I stayed until 0.30');
  await workerPage.getByRole('button', { name: 'Send' }).click();
  await expect(workerPage.getByText('Waiting for a manager’s answer')).toBeVisible();

  const page = await openScreen(manager, 'Timesheets');
  const sheet = await openTimesheetRow(page, worker.name);
  await expect(sheet).toContainText('I stayed until 0.30');
  await sheet.getByRole('button', { name: 'Correct' }).click();
  await page.getByRole('textbox', { name: 'Check-out' }).fill('0.30');
  await page.getByRole('textbox', { name: 'Reason' }).fill('You are right');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(workerPage.getByText('Answer: You are right')).toBeVisible();
  await expect(workerPage.getByRole('group', { name: 'Paid hours' })).toContainText('6.5 h');
});

test('a coordinator moves a misplaced venue pin from a claim', async ({ env, openScreen }) => {
  const { agency, worker, recordWork, getRow } = await createPayAgency(env);
  const row = await recordWork({
    status: 'closed',
    attendance: {
      claim: 'pending',
      claimCause: 'too_far',
      flags: ['claim'],
      checkInLat: FAR_AWAY.lat,
      checkInLng: FAR_AWAY.lng,
    },
  });
  const page = await openScreen(await agency.createCoordinator(), 'Timesheets');

  const sheet = await openTimesheetRow(page, worker.name);
  await sheet.getByRole('button', { name: 'The pin is wrong' }).click();
  await page.getByRole('button', { name: 'Move and accept' }).click();

  await expect(getWorkerItem(page, worker.name)).toContainText('Awaiting approval');
  expect((await getRow(row)).venue).toMatchObject(FAR_AWAY);
});

test("times are shown in the venue's zone on a device in New York", async ({ env, openScreen }) => {
  const { manager, worker, recordWork } = await createPayAgency(env);
  await recordWork({ status: 'closed', attendance: { checkInAt: '2027-05-07T16:00:00Z' } });
  const page = await openScreen(manager, 'Timesheets', { timezoneId: 'America/New_York' });

  const sheet = await openTimesheetRow(page, worker.name);

  await expect(sheet.getByRole('group', { name: 'Check-in' })).toContainText('18:00');
  await expect(sheet).toContainText('Rome time');
});
