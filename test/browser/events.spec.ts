import { clickButton, getShifts, openShift, saveNewVenue } from './steps/scheduling';
import { expect, test } from './support/fixtures';

async function openEvent(env, openScreen) {
  const agency = await env.createAgency();
  const { eventId } = await agency.createShift();
  return openScreen(agency.manager, 'Event', { params: { eventId }, device: 'phone' });
}

test('an event is copied to a new date as a draft, which is then published', async ({
  env,
  openScreen,
}) => {
  const page = await openEvent(env, openScreen);

  await clickButton(page, 'Copy to new dates');
  await page.getByRole('textbox', { name: 'First day' }).fill('14/05/2027');
  await clickButton(page, 'Save as draft');
  await clickButton(page, 'Publish');

  await expect(getShifts(page, { eventName: 'Spring Gala' })).toHaveAccessibleName(
    /Fri 14 May, 18:00 – 23:00, Palazzo Reale, Unstaffed/,
  );
});

test('a shift is cancelled from its own screen', async ({ env, openScreen }) => {
  const page = await openEvent(env, openScreen);

  await openShift(page, { eventName: 'Spring Gala' });
  await clickButton(page, 'Cancel shift');
  await clickButton(page.getByRole('dialog'), 'Cancel shift');

  await expect(page.getByText('1 shift cancelled')).toBeVisible();
});

test('a manager adds a client and one of its venues', async ({ env, openScreen }) => {
  const agency = await env.createAgency();
  const page = await openScreen(agency.manager, 'Clients');

  await clickButton(page, 'Add client');
  await page.getByRole('textbox', { name: 'Name' }).fill('Gruppo Sole');
  await clickButton(page, 'Save');
  await clickButton(page, 'Add venue');
  await saveNewVenue(page, { name: 'Trattoria Sole' });
  await clickButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^Gruppo Sole, 1 venue/ })).toBeVisible();
});
