import { screenUrl } from '@salver/core/screens';
import {
  createAgency,
  createInvite,
  joinAgency,
  signIn,
  TEST_LOGINS,
  verifyEmail,
} from './steps/access';
import { expect, test } from './support/fixtures';

test.use({ envOptions: { withProviders: true, withMail: true } });

const listMembers = (env) =>
  env.db.selectFrom('members').select(['name', 'role']).orderBy('name').execute();

test('Acceptance 1: single sign-on and Create agency lead a manager to the empty Calendar', async ({
  env,
  openScreen,
}) => {
  const page = await openScreen(null, 'SignIn', { device: 'phone' });
  await signIn(page, TEST_LOGINS.manager);
  await createAgency(page, { name: 'Aurora Staffing' });

  await expect(page.getByText('Create your first event')).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText('Manager', { exact: true })).toBeVisible();
  expect(await listMembers(env)).toEqual([{ name: 'Marta Moretti', role: 'manager' }]);
  expect(await env.db.selectFrom('agencies').selectAll().execute()).toMatchObject([
    { name: 'Aurora Staffing', country: 'IT', currency: 'EUR', timeZone: 'Europe/Rome' },
  ]);
});

test('an invite link survives sign-in', async ({ env, openScreen }) => {
  const { manager } = await env.createAgency();
  const managerPage = await openScreen(manager, 'Invites');
  const inviteUrl = await createInvite(managerPage, { audience: 'A team of workers' });

  const workerPage = await openScreen(null, 'SignIn', { device: 'phone' });
  await joinAgency(workerPage, inviteUrl, TEST_LOGINS.worker);

  await expect(managerPage.getByText('1 of 50 joined')).toBeVisible();
  expect(await listMembers(env)).toContainEqual({ name: 'Wanda Villa', role: 'worker' });
});

test('an account created by e-mail code adds Apple as a second method', async ({
  env,
  openScreen,
}) => {
  const page = await openScreen(null, 'Account');
  await page.getByRole('button', { name: 'Continue with e-mail' }).click();
  await verifyEmail(page, env, 'ana@example.com');

  await page.getByRole('button', { name: 'Add a way to sign in' }).click();
  await signIn(page, TEST_LOGINS.worker, 'Apple');

  const methods = page.getByRole('group', { name: 'Ways to sign in' });
  await expect(methods.getByText('ana@example.com')).toBeVisible();
  await expect(methods.getByText(TEST_LOGINS.worker.email)).toBeVisible();
});

test('a redirect that this browser did not start signs nobody in', async ({ openScreen }) => {
  const page = await openScreen(null, 'SignIn', { params: { code: 'code', state: 'state' } });
  await expect(page.getByRole('alert')).toContainText('The sign-in did not go through');
  await expect(page).toHaveURL(screenUrl('SignIn'));
});

test('agency settings keep the typed values after a field error, and then save', async ({
  env,
  openScreen,
}) => {
  const { manager } = await env.createAgency();
  const page = await openScreen(manager, 'AgencySettings', { device: 'phone' });
  await page.getByRole('textbox', { name: 'Legal name' }).fill('Aurora S.r.l.');
  await page.getByRole('textbox', { name: 'Tax number' }).fill('1'.repeat(41));
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Use at most 40 characters.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Tax number' }).fill('IT01234567890');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page).not.toHaveURL(screenUrl('AgencySettings'));
  expect(await manager.call('GET /agency')).toMatchObject({
    legalName: 'Aurora S.r.l.',
    taxNumber: 'IT01234567890',
  });
});
