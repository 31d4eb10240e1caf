import { HOUR } from '@salver/core/rules/time';
import { autoAssign, buildHome, createStaffingFixture } from '../support/staffing';
import {
  acceptOffer,
  addWorker,
  autoAssignShift,
  getOfferCard,
  openAutoAssign,
} from './steps/staffing';
import { expect, test } from './support/fixtures';

const getCrewRow = (page, name) => page.getByRole('main').getByRole('button', { name });

test('Acceptance 2: Auto-assign lists only the workers with the skill, ranked by score', async ({
  env,
  openScreen,
}) => {
  const agency = await env.createAgency();
  await agency.createWorker({
    name: 'Ada Ricci',
    skills: ['bartender'],
    languages: ['it'],
    ...buildHome(1),
  });
  await agency.createWorker({
    name: 'Ben Costa',
    skills: ['bartender'],
    languages: ['en'],
    ...buildHome(5),
    maxTravelKm: 25,
  });
  await agency.createWorker({ name: 'Cleo Sala', skills: ['waiter'], languages: ['en'] });
  const shift = await agency.createShift({
    requiredSkills: ['bartender'],
    requiredLanguages: ['en'],
  });
  const page = await openScreen(agency.manager, 'Shift', { params: { shiftId: shift.id } });

  const candidates = await openAutoAssign(page);

  await expect(candidates).toHaveText([/Ben Costa.*95Score/, /Ada Ricci.*Lacks English/]);
  await page.getByRole('tab', { name: /Why not others/ }).click();
  await expect(getCrewRow(page, 'Cleo Sala')).toContainText('Lacks bartender');
});

test('Acceptance 3: accepting fills the shift and notifies the manager', async ({
  env,
  openScreen,
}) => {
  const { manager, shift, ada } = await createStaffingFixture(env);
  const managerPage = await openScreen(manager, 'Shift', { params: { shiftId: shift.id } });
  const workerPage = await openScreen(ada, 'Offers', { device: 'phone' });
  await expect(workerPage.getByText('No offers right now')).toBeVisible();
  await autoAssignShift(managerPage);
  await expect(getOfferCard(workerPage, 'Spring Gala')).toContainText('€70.00');

  await acceptOffer(workerPage, 'Spring Gala');

  await expect(managerPage.getByRole('group', { name: 'Spring Gala' })).toContainText('Filled');
  const notificationsPage = await openScreen(manager, 'Notifications');
  await expect(
    notificationsPage.getByRole('button', { name: /filled.*Spring Gala/i }),
  ).toBeVisible();
});

test('Acceptance 4: an offer expires after 12 hours and goes to the next candidate', async ({
  env,
  openScreen,
  advanceClockTo,
}) => {
  const { manager, shift, ada, ben } = await createStaffingFixture(env);
  await autoAssign(manager, shift, [ada]);
  const managerPage = await openScreen(manager, 'Shift', { params: { shiftId: shift.id } });
  await expect(getCrewRow(managerPage, 'Ada')).toContainText('Offered');

  await advanceClockTo(env.clock.now() + 12 * HOUR);

  await expect(getCrewRow(managerPage, 'Ada')).toContainText('Expired');
  await expect(getCrewRow(managerPage, 'Ben')).toContainText('Offered');
  const workerPage = await openScreen(ben, 'Offers', { device: 'phone' });
  await expect(getOfferCard(workerPage, 'Spring Gala')).toBeVisible();
});

test('the first worker to take an open shift gets the slot', async ({ env, openScreen }) => {
  const { manager, shift, cleo } = await createStaffingFixture(env);
  const managerPage = await openScreen(manager, 'Shift', {
    params: { shiftId: shift.id },
    device: 'phone',
  });
  const workerPage = await openScreen(cleo, 'Offers', { device: 'phone' });

  await managerPage.getByRole('switch', { name: /Open to everyone/ }).click();
  await managerPage.getByRole('button', { name: 'Open shift' }).click();
  await workerPage.getByRole('button', { name: 'Take this shift' }).click();

  await expect(getCrewRow(managerPage, 'Cleo')).toContainText('Accepted');
});

test('the shared link of a manual offer opens it with its briefing', async ({
  env,
  openScreen,
}) => {
  const { agency, manager, ben } = await createStaffingFixture(env);
  const event = await agency.createEvent({ dressCode: 'Black tie' });
  const shift = await agency.createShift({ eventId: event.id });
  const managerPage = await openScreen(manager, 'Shift', {
    params: { shiftId: shift.id },
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await addWorker(managerPage, 'Ben');
  await getCrewRow(managerPage, 'Ben').click();
  await managerPage.getByRole('button', { name: 'Copy link' }).click();
  await expect(managerPage.getByText('Copied')).toBeVisible();

  const workerPage = await openScreen(ben, 'Offers', { device: 'phone' });
  await workerPage.goto(await managerPage.evaluate(() => navigator.clipboard.readText()));

  await expect(workerPage.getByText('Black tie')).toBeVisible();
  await expect(workerPage.getByRole('button', { name: 'Accept' })).toBeVisible();
});
