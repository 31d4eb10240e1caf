import { expect } from '@playwright/test';
import { screenUrl } from '@salver/core/screens';
import { takeMailedCode } from '../../support/mail';

export { TEST_LOGINS } from '../../../dev/backend/providers/testLogins';

/** Needs `envOptions: { withProviders: true }`. `login` is one of `TEST_LOGINS`. */
export async function signIn(page, login, providerName = 'Google') {
  await page.getByRole('button', { name: `Continue with ${providerName}` }).click();
  await page.getByRole('button', { name: login.name }).click();
}

/** Completes the open e-mail code sheet. Needs `envOptions: { withMail: true }`. */
export async function verifyEmail(page, env, email) {
  const submitButton = page.getByRole('button', { name: 'Continue', exact: true });
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await submitButton.click();
  await page.getByRole('textbox', { name: 'Code' }).fill(await takeMailedCode(env, email));
  await submitButton.click();
}

/** Starts on the Start screen and ends on the Calendar. */
export async function createAgency(page, { name = 'Aurora Staffing' } = {}) {
  await page.getByRole('radio', { name: 'Create agency' }).click();
  await page.getByRole('textbox', { name: 'Agency name' }).fill(name);
  await page.getByRole('button', { name: 'Create agency' }).click();
  await expect(page).toHaveURL(/\/app\/calendar/);
}

/** Opens the Invites screen, creates an invite and resolves to its URL. */
export async function createInvite(page, { audience = 'One worker' } = {}) {
  await page.goto(screenUrl('Invites'));
  await page.getByRole('button', { name: 'New invite' }).click();
  await page.getByRole('radio', { name: audience }).click();
  await page.getByRole('button', { name: 'Create invite' }).click();
  const url = await page.getByText(/\/app\/join\//).innerText();
  await page.getByRole('button', { name: 'Done' }).click();
  return url;
}

/** Opens `inviteUrl` signed out, signs in and accepts. A new worker ends on Onboarding. */
export async function joinAgency(page, inviteUrl, login) {
  await page.goto(inviteUrl);
  await signIn(page, login);
  await page.getByRole('button', { name: 'Join agency' }).click();
  await expect(page).not.toHaveURL(inviteUrl);
}
