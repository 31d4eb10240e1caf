import { MINUTE } from '@salver/core/rules/time';
import { screenUrl } from '@salver/core/screens';
import { takeMail } from '../support/mail';
import { verifyEmail } from './steps/access';
import { expect, test } from './support/fixtures';

test.use({ envOptions: { withMail: true } });

async function offerShift(agency, worker) {
  const shift = await agency.createShift();
  await agency.manager.call('POST /shifts/:shiftId/auto-assign', {
    params: { shiftId: shift.id },
    body: { memberIds: [worker.id] },
  });
  return shift;
}

test('the bell counts an offer live until its notification is opened', async ({
  env,
  openScreen,
}) => {
  const agency = await env.createAgency();
  const worker = await agency.createWorker();
  const page = await openScreen(worker, 'Calendar', { device: 'phone' });
  const emptyBell = page.getByRole('button', { name: 'Notifications', exact: true });
  await expect(emptyBell).toBeVisible();

  const shift = await offerShift(agency, worker);
  await page.getByRole('button', { name: 'Notifications, 1' }).click();
  await page.getByRole('button', { name: /^Unread · New shift offer/ }).click();
  await expect(page).toHaveURL(screenUrl('Shift', { shiftId: shift.id }));

  await page.goBack();
  await page.goBack();
  await expect(emptyBell).toBeVisible();
});

test("an e-mail to a confirmed address links to the shift in the sender's agency", async ({
  env,
  openScreen,
  advanceClockTo,
}) => {
  const firstAgency = await env.createAgency();
  const secondAgency = await env.createAgency({ name: 'Sol Eventos' });
  const { accountId } = await firstAgency.createWorker();
  const worker = await secondAgency.createWorker({ accountId });
  const page = await openScreen(worker, 'NotificationChoices', {
    params: { agency: secondAgency.id },
  });
  await page.getByRole('button', { name: 'Add address' }).click();
  await verifyEmail(page, env, 'wanda@example.com');
  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  await page.goto(screenUrl('Agencies'));
  await page.getByRole('main').getByRole('button', { name: firstAgency.name }).click();
  await expect(page).toHaveURL(/\/app\/calendar/);

  await offerShift(secondAgency, worker);
  await advanceClockTo(env.clock.now() + MINUTE);
  const { text } = await takeMail(env, 'wanda@example.com');
  await page.goto(text.match(/http\S+/)[0]);
  await expect(page.getByRole('button', { name: /^Accept/ })).toBeVisible();
});

test('a manager sends a test e-mail from System status', async ({ env, openScreen }) => {
  const { manager } = await env.createAgency();
  const page = await openScreen(manager, 'SystemStatus');
  await page.getByRole('button', { name: 'Send test e-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill('marta@example.com');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  expect((await takeMail(env, 'marta@example.com')).subject).toBe('Salver can send e-mail');
});
