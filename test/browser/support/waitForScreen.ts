import { expect } from '@playwright/test';

/** Waits until the current screen has rendered and shows no loading indicator. */
export async function waitForScreen(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
}
