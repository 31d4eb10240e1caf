import { expect } from '@playwright/test';

export const pressButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true }).click();

/** Completes the Onboarding screen. Each of `skills` must be on the agency's list. */
export async function completeOnboarding(
  page,
  {
    name = 'Wanda Villa',
    phone = '333 123 4567',
    skills = [],
    town = 'Milano',
    availability = 'Any time',
    consent = true,
  } = {},
) {
  await page.getByRole('textbox', { name: 'Full name' }).fill(name);
  await page.getByRole('textbox', { name: 'Phone' }).fill(phone);
  for (const skill of skills) await page.getByRole('checkbox', { name: skill }).click();
  await pressButton(page, 'Next');

  await page.getByRole('searchbox', { name: 'Search for your town' }).fill(town);
  await page
    .getByRole('button', { name: new RegExp(`^${town} `) })
    .first()
    .click();
  await pressButton(page, 'Next');

  await page.getByRole('radio', { name: availability, exact: true }).click();
  await pressButton(page, 'Next');

  if (consent) {
    await page.getByRole('switch', { name: 'Share my location at work' }).click();
    await page.getByRole('switch', { name: 'Send me notifications' }).click();
  }
  await pressButton(page, 'Finish');
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
}

/** Adds a skill on the Skills screen. */
export async function addSkill(page, name) {
  await page.getByRole('button', { name: 'Add skill' }).first().click();
  const sheet = page.getByRole('dialog', { name: 'Add skill' });
  await sheet.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(sheet, 'Save');
  await expect(sheet).toBeHidden();
}

/** Chooses a file on the StaffImport screen. */
export async function chooseStaffFile(page, content, name = 'staff.csv') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
