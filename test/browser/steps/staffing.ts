import { expect } from '@playwright/test';

/** From the Shift screen or side pane, opens the ranked review. Returns the candidate rows. */
export async function openAutoAssign(page) {
  await page.getByRole('button', { name: 'Auto-assign', exact: true }).click();
  await expect(page.getByRole('tab', { name: /Why not others/ })).toBeVisible();
  return page.getByRole('checkbox');
}

/** From the Shift screen or side pane, sends offers to the preselected candidates. */
export async function autoAssignShift(page) {
  await openAutoAssign(page);
  await page.getByRole('button', { name: /^Send \d+ offers?$/ }).click();
  await expect(page.getByText(/^\d+ offers? sent$/)).toBeVisible();
}

/** From the Shift screen or side pane, assigns the worker `name` with the button `action`. */
export async function addWorker(page, name, { action = 'Send offer', wholeSeries = false } = {}) {
  await page.getByRole('button', { name: 'Add worker' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
  if (wholeSeries) await page.getByRole('switch', { name: /This shift and all following/ }).click();
  await page.getByRole('button', { name: action }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** From a worker's Calendar, opens the Offers screen. */
export async function openOffers(page) {
  await page
    .getByRole('main')
    .getByRole('button', { name: /^Offers/ })
    .click();
}

export const getOfferCard = (page, eventName) => page.getByRole('group', { name: eventName });

/** On the Offers or Shift screen, accepts the offer for `eventName`. */
export async function acceptOffer(page, eventName) {
  await getOfferCard(page, eventName)
    .getByRole('button', { name: /^Accept/ })
    .click();
  await expect(page.getByText(/^You are booked/)).toBeVisible();
}
