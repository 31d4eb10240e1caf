import { createSommelierFixture } from '../support/planner';
import { buildHome, getAssignmentStates } from '../support/staffing';
import { expect, test } from './support/fixtures';

test('an organiser staffs an event, swaps a worker and sends the offers', async ({
  env,
  openScreen,
}) => {
  const { agency, manager, event, waiterShift, sommelierShift } = await createSommelierFixture(env);
  await agency.createWorker({ name: 'Cleo', ...buildHome(3) });
  const page = await openScreen(manager, 'Event', { params: { eventId: event.id } });

  await page.getByRole('button', { name: 'Staff this event' }).click();
  await expect(page.getByText('That is 1 more than assigning shift by shift.')).toBeVisible();
  await page.getByRole('button', { name: /^Waiter.*Ben/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Ben' }).click();
  await page
    .getByRole('dialog', { name: 'Swap Ben' })
    .getByRole('button', { name: 'Cleo' })
    .click();
  await page.getByRole('dialog', { name: 'Waiter' }).getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Send 2 offers' }).click();

  await expect(page.getByText('2 offers sent')).toBeVisible();
  expect(await getAssignmentStates(env, waiterShift)).toEqual({ Cleo: 'offered' });
  expect(await getAssignmentStates(env, sommelierShift)).toEqual({ Ada: 'offered' });
});

test('a weekly cap set in Settings warns before a manual booking', async ({ env, openScreen }) => {
  const { manager, waiterShift } = await createSommelierFixture(env);
  const settingsPage = await openScreen(manager, 'WorkingTime', { device: 'phone' });
  await settingsPage.getByRole('switch', { name: /Weekly cap/ }).click();
  await settingsPage.getByRole('textbox', { name: 'Most hours a week' }).fill('4,5');
  await settingsPage.getByRole('button', { name: 'Save' }).click();
  await expect(settingsPage.getByText('Saved')).toBeVisible();

  const shiftPage = await openScreen(manager, 'Shift', { params: { shiftId: waiterShift.id } });
  await shiftPage.getByRole('button', { name: 'Add worker' }).click();
  await shiftPage
    .getByRole('dialog')
    .getByRole('button', { name: /Ben.*Over the weekly hours cap/ })
    .click();

  await expect(shiftPage.getByRole('button', { name: 'Book anyway' })).toBeVisible();
});
