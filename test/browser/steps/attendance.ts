import { expect } from '@playwright/test';

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export async function openCheckInTab(page) {
  await page.getByRole('tab', { name: 'Check in' }).click();
}

/** Presses Check in and waits for the device to save it. The server may not have it yet. */
export async function pressCheckIn(page) {
  await getButton(page, 'Check in').click();
  await expect(page.getByText('Checked in', { exact: true })).toBeVisible();
}

/** Presses Check out, confirms it if it is early, and waits for the device to save it. */
export async function pressCheckOut(page) {
  await getButton(page, 'Check out').click();
  const dialog = page.getByRole('dialog', { name: 'Check out early?' });
  const confirmation = page.getByText(/^Checked out at/);
  await expect(dialog.or(confirmation)).toBeVisible();
  if (await dialog.isVisible()) await getButton(dialog, 'Check out').click();
  await expect(confirmation).toBeVisible();
}

const waitForPunch = (page, direction) =>
  page.waitForResponse(
    (response) => response.url().endsWith(`/check-${direction}`) && response.ok(),
  );

/** Checks in from any tab, and waits for the server. The page needs a `position` at the venue. */
export async function checkIn(page) {
  await openCheckInTab(page);
  await Promise.all([waitForPunch(page, 'in'), pressCheckIn(page)]);
}

/** Checks out from any tab, and waits for the server. */
export async function checkOut(page) {
  await openCheckInTab(page);
  await Promise.all([waitForPunch(page, 'out'), pressCheckOut(page)]);
}

/** Opens a worker's sheet from the list on Live, and returns its locator. */
export async function openCrewMember(page, name) {
  await page.getByRole('group', { name }).getByText(name).click();
  return page.getByRole('dialog', { name });
}
