import { AVAILABILITY_PRESETS } from '@salver/core/rules/profile';
import readExcelFile from 'read-excel-file/node';
import { addSkill, chooseStaffFile, completeOnboarding, pressButton } from './steps/people';
import { expect, test } from './support/fixtures';

const STAFF_CSV = `Personale 2027

Cognome;Nome;Recapito;Mansione;Comune
Rossi;Mario;333 1234567;cameriere, barman;Monza
Bianchi;Sara;12;cuoca;
`;

test('a new worker completes onboarding', async ({ env, openScreen }) => {
  const agency = await env.createAgency();
  await agency.insert('skills', { name: 'Bartender' });
  const worker = await agency.createMember({ role: 'worker', name: 'New', onboardedAt: null });
  const page = await openScreen(worker, 'Calendar', { device: 'phone' });

  await completeOnboarding(page, {
    name: 'Ana Gil',
    skills: ['Bartender'],
    town: 'Monza',
    availability: 'Weekends',
  });

  expect(await worker.call('GET /me/profile')).toMatchObject({
    name: 'Ana Gil',
    phone: '+39 333 123 4567',
    skills: ['Bartender'],
    home: { area: 'Monza' },
    availability: AVAILABILITY_PRESETS.weekends,
  });
  expect(await worker.call('GET /me/consent')).toEqual({
    location: expect.any(String),
    notifications: expect.any(String),
  });
});

test('a worker saves overnight hours and a day off', async ({ env, openScreen }) => {
  const worker = await (await env.createAgency()).createWorker({ availability: {} });
  const page = await openScreen(worker, 'Availability', { device: 'phone' });

  await pressButton(page, 'Friday: Not available');
  await page.getByRole('radio', { name: 'Set hours' }).click();
  await page.getByRole('textbox', { name: 'From' }).fill('18.30');
  await page.getByRole('textbox', { name: 'To' }).fill('2');
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await pressButton(page, 'Apply');
  await page.getByRole('button', { name: / 8 May 2027/ }).click();
  await pressButton(page, 'Save');

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  const windows = [{ from: '18:30', to: '02:00' }];
  expect(await worker.call('GET /me/profile')).toMatchObject({
    availability: { 5: windows, 6: windows },
    unavailableDates: ['2027-05-08'],
  });
});

test('a manager imports a staff file with a corrected column', async ({ env, openScreen }) => {
  const { manager } = await env.createAgency();
  const page = await openScreen(manager, 'Team');
  await pressButton(page, 'Import');
  await chooseStaffFile(page, STAFF_CSV);

  await pressButton(page, 'Recapito: Leave out');
  await page.getByRole('radio', { name: 'Phone' }).click();
  await pressButton(page, 'Next');
  await expect(page.getByText('Row 5')).toBeVisible();
  await pressButton(page, 'Next');
  await page.getByRole('textbox', { name: 'Town for those without one' }).fill('Milano');
  await pressButton(page, 'Import 2 people');
  await pressButton(page, 'See the team');

  await expect(page.getByRole('row', { name: /Mario Rossi/ })).toContainText('+39 333 123 4567');
  await expect(page.getByRole('row', { name: /Sara Bianchi/ })).toContainText('Milano');
});

test('a manager adds a person after correcting a field error', async ({ env, openScreen }) => {
  const { manager } = await env.createAgency();
  const page = await openScreen(manager, 'Team', { device: 'phone' });
  await pressButton(page, 'Add person');
  await page.getByRole('textbox', { name: 'Full name' }).fill('Ana Gil');
  await page.getByRole('textbox', { name: 'Phone' }).fill('12');
  await pressButton(page, 'Home town');
  await page.getByRole('dialog').getByRole('searchbox').fill('Monza');
  await page
    .getByRole('button', { name: /^Monza / })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Most hours a week' }).fill('22,5');
  await pressButton(page, 'Save');

  await expect(page.getByText('Check this number.')).toBeInViewport();
  await page.getByRole('textbox', { name: 'Phone' }).fill('333 1234567');
  await pressButton(page, 'Save');

  await expect(page.getByRole('group', { name: 'Profile' })).toContainText(/Monza.*22\.5\sh/);
});

test('editing a person keeps the home that the manager cannot see', async ({ env, openScreen }) => {
  const agency = await env.createAgency();
  const worker = await agency.createWorker();
  const page = await openScreen(agency.manager, 'Person', { params: { memberId: worker.id } });
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Payroll number' }).fill('W-42');
  await pressButton(page, 'Save');

  await expect(page.getByRole('group', { name: 'Profile' })).toContainText('W-42');
  expect((await worker.call('GET /me/profile')).home.lat).toBe(worker.homeLat);
});

test('the team export contains the filtered people', async ({ env, openScreen }) => {
  const agency = await env.createAgency();
  await agency.insert('skills', { name: 'Chef' });
  await agency.createWorker({ name: 'Ana Gil', skills: ['Chef'] });
  await agency.createWorker({ name: 'Bo Li' });
  const page = await openScreen(agency.manager, 'Team');
  await pressButton(page, 'Skill');
  await page.getByRole('radio', { name: 'Chef' }).click();
  await expect(page.getByText('1 person')).toBeVisible();

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export');
  const [{ data }] = await readExcelFile(await (await download).path());
  expect(data.map(([name]) => name)).toEqual(['Name', 'Ana Gil']);
});

test('renaming a skill to an existing name merges the two', async ({ env, openScreen }) => {
  const { manager } = await env.createAgency();
  const page = await openScreen(manager, 'Skills');
  await addSkill(page, 'Bartender');
  await addSkill(page, 'Barman');
  await page.getByRole('button', { name: /^Barman/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('bartender');
  await pressButton(page, 'Save');
  await pressButton(page, 'Merge');

  await expect(page.getByRole('button', { name: /^Bar/ })).toHaveText([/^Bartender/]);
});

test('a manager makes a worker a coordinator', async ({ env, openScreen }) => {
  const agency = await env.createAgency();
  await agency.createWorker();
  const page = await openScreen(agency.manager, 'Roles');
  await pressButton(page, 'Give a role');
  await page.getByRole('button', { name: /Wanda Villa/ }).click();
  await page.getByRole('radio', { name: 'Coordinator' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('group', { name: 'Coordinators' })).toContainText('Wanda Villa');
});
