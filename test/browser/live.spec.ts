import { AT_VENUE, bookedWorker, FAR_FIX, punching, rome } from '../support/punching';
import { checkIn, getButton, openCrewMember } from './steps/attendance';
import { expect, setPosition, test } from './support/fixtures';

test.use({ envOptions: { now: rome('18:00') } });

test('a pin follows its worker until an organiser checks them out', async ({
  env,
  openScreen,
  advanceClockTo,
}) => {
  const { agency, worker } = await bookedWorker(env);
  const page = await openScreen(agency.manager, 'Live');
  const workerPage = await openScreen(worker, 'CheckIn', { device: 'phone', position: AT_VENUE });
  await checkIn(workerPage);
  const pin = page.getByRole('img', { name: worker.name });
  await pin.click();
  await expect(page.getByText('updates only while their page is open')).toBeVisible();

  await setPosition(workerPage, FAR_FIX);
  await advanceClockTo(rome('18:05'));
  await expect(page.getByRole('group', { name: worker.name })).toContainText('500 m away');

  const sheet = await openCrewMember(page, worker.name);
  await sheet.getByRole('button', { name: 'Check out now' }).click();
  await getButton(page, 'Check out').click();
  await expect(pin).toHaveCount(0);
  await expect(workerPage.getByText('Not sharing your location')).toBeVisible();
});

test('a coordinator accepts the claim of a worker who was refused for distance', async ({
  env,
  openScreen,
}) => {
  const { agency, worker } = await bookedWorker(env);
  const workerPage = await openScreen(worker, 'CheckIn', { device: 'phone', position: FAR_FIX });
  await getButton(workerPage, 'Check in').click();
  await getButton(workerPage, 'I am here: tell the organiser').click();
  await expect(workerPage.getByText('Waiting for the organiser')).toBeVisible();

  const page = await openScreen(await agency.createCoordinator(), 'Live', { device: 'phone' });
  await openCrewMember(page, worker.name);
  await getButton(page, 'Review their check-in').click();
  await page.getByRole('button', { name: /^Accept/ }).click();

  await expect(workerPage.getByText('Checked in', { exact: true })).toBeVisible();
});

test('a radius override lets a distant worker check in', async ({ env, openScreen }) => {
  const { agency, worker, assignment } = await bookedWorker(env);
  const workerPage = await openScreen(worker, 'CheckIn', { device: 'phone', position: FAR_FIX });
  const page = await openScreen(agency.manager, 'Live');

  const sheet = await openCrewMember(page, worker.name);
  await sheet.getByRole('button', { name: 'Override the radius' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Starts at the car park');
  await getButton(page, 'Override').click();

  await expect(workerPage.getByText('You may check in from here')).toBeVisible();
  await checkIn(workerPage);
  expect(await punching(env).rowOf(assignment)).toMatchObject({ status: 'open', claim: null });
});

test('a replaced no-show stays on the list as Absent', async ({ env, openScreen }) => {
  const { agency, worker } = await bookedWorker(env);
  env.clock.set(rome('18:30'));
  const page = await openScreen(agency.manager, 'Live', { device: 'tablet' });

  const sheet = await openCrewMember(page, worker.name);
  await sheet.getByRole('button', { name: 'Replace' }).click();
  await page.getByRole('button', { name: /free the/i }).click();

  await expect(page.getByRole('heading', { name: 'Absent · 1' })).toBeVisible();
  await expect(page.getByRole('group', { name: worker.name })).toContainText('Replaced');
});
