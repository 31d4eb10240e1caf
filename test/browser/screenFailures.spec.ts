import { FAILURE_TITLE } from '../support/screenCases';
import { expect, test } from './support/fixtures';

test('a screen that crashes offers a way back', async ({ env, openScreen }) => {
  const { manager } = await env.createAgency();
  const page = await openScreen(manager, 'More', { device: 'phone' });
  await page.route('/clients*', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { clients: null } }),
  );
  // React logs the expected error, which would otherwise fail the test.
  await page.evaluate(() => {
    console.error = () => {};
  });

  await page.getByRole('button', { name: /^Clients/ }).click();
  await expect(page.getByText(FAILURE_TITLE)).toHaveText('This screen has stopped working');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
});

test('a link to a missing record says that there is nothing there', async ({ env, openScreen }) => {
  const { manager } = await env.createAgency();

  const page = await openScreen(manager, 'Event', { params: { eventId: crypto.randomUUID() } });

  await expect(page.getByText(FAILURE_TITLE)).toHaveText('There is nothing here');
});
