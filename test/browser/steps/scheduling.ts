import { expect } from '@playwright/test';

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const clickButton = (scope, name) => getButton(scope, name).click();
const getDialog = (page, name) => page.getByRole('dialog', { name, exact: true });
const fillField = (scope, name, value) =>
  scope.getByRole('textbox', { name, exact: true }).fill(String(value));

/** Opens the select `label` and checks each of `names`, creating any that the list lacks. */
async function selectOptions(page, label, names, role = 'checkbox') {
  await page.getByRole('button', { name: new RegExp(`^${label}(:|$)`) }).click();
  const dialog = getDialog(page, label);
  for (const name of names) {
    await dialog.getByRole('searchbox').fill(name);
    const option = dialog.getByRole(role, { name, exact: true });
    await option.or(getButton(dialog, `Create “${name}”`)).click();
    if (role === 'checkbox') await expect(option).toBeChecked();
  }
  if (role === 'checkbox') await getButton(dialog, 'Done').click();
  await expect(dialog).toBeHidden();
}

/** In the open venue sheet, saves a new venue at `position`: coordinates or a map link. */
export async function saveNewVenue(page, { name, position = '45.46, 9.19' }) {
  await page.getByRole('dialog').getByRole('searchbox').fill(position);
  await fillField(page, 'Venue name', name);
  await getButton(page, 'Save venue').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function selectJobTitle(page, jobTitle) {
  if (typeof jobTitle === 'string') {
    await getButton(page.getByRole('dialog'), 'Job title').click();
    await page.getByRole('radio', { name: jobTitle }).click();
    return;
  }
  await getButton(page, 'New job title').click();
  const dialog = getDialog(page, 'New job title');
  await fillField(dialog, 'Name', jobTitle.name);
  await fillField(dialog, 'Hourly rate', jobTitle.hourlyRate);
  await getButton(dialog, 'Save').click();
  await expect(dialog).toBeHidden();
}

/** Fills whichever of the date, times and headcount are given, within `scope`. */
export async function fillShiftDay(scope, { date, start, end, headcount }) {
  if (date) await fillField(scope, 'Date', date);
  if (start) await fillField(scope, 'Start', start);
  if (end) await fillField(scope, 'End', end);
  if (headcount) await fillField(scope, 'People needed', headcount);
}

/**
 * Fills the open "New shift" sheet, and returns it. `jobTitle` is the name of a saved title, or
 * `{ name, hourlyRate }` to create one. `weekdays` with `until` makes the shift recurring, and
 * `days` makes it custom per day.
 */
export async function fillShiftPlan(page, plan) {
  const { jobTitle = 'Waiter', start = '18:00', end = '23:00', date, headcount } = plan;
  const { weekdays, until, days, skills, languages } = plan;
  const sheet = getDialog(page, 'New shift');
  await selectJobTitle(page, jobTitle);
  await fillShiftDay(sheet, { date, start, end, headcount });
  if (weekdays) {
    await sheet.getByRole('tab', { name: 'Recurring' }).click();
    for (const name of weekdays) await sheet.getByRole('checkbox', { name }).click();
    await fillField(sheet, 'Until', until);
  }
  if (days) {
    await sheet.getByRole('tab', { name: 'Custom per day' }).click();
    for (const [index, day] of days.entries()) {
      const dayGroup = sheet.getByRole('group', { name: `Day ${index + 1}` });
      if ((await dayGroup.count()) === 0) await getButton(sheet, 'Add a day').click();
      await fillShiftDay(dayGroup, day);
    }
  }
  if (skills) await selectOptions(page, 'Required skills', skills);
  if (languages) await selectOptions(page, 'Languages', languages);
  return sheet;
}

/**
 * Fills the event editor. `venue` is the name of a saved venue, or `{ name, position }` to create
 * one. Dates are ISO, and each of `shifts` is a plan for `fillShiftPlan`.
 */
export async function fillEventForm(
  page,
  { name, client, venue, date, endDate, dressCode, shifts = [] },
) {
  await fillField(page, 'Event name', name);
  if (client) await selectOptions(page, 'Client', [client], 'radio');
  await getButton(page, 'Venue').click();
  if (typeof venue === 'string') {
    await getDialog(page, 'Venue').getByRole('button', { name: venue }).click();
  } else {
    await saveNewVenue(page, venue);
  }
  await fillField(page, 'First day', date);
  if (endDate) await fillField(page, 'Last day', endDate);
  for (const plan of shifts) {
    await getButton(page, 'Add shift').click();
    const sheet = await fillShiftPlan(page, plan);
    await getButton(sheet, 'Add').click();
    await expect(sheet).toBeHidden();
  }
  if (dressCode) await fillField(page, 'Dress code', dressCode);
}

/** From Calendar or Events, creates an event (see `fillEventForm`). Ends on its Event screen. */
export async function createEvent(page, { draft = false, ...event }) {
  await getButton(page, 'New event').click();
  await fillEventForm(page, event);
  await getButton(page, draft ? 'Save as draft' : 'Save').click();
  await expect(getButton(page, 'Edit event')).toBeVisible();
}

/** The cards or blocks of shifts on the Calendar or the Event screen. */
export const getShifts = (page, { jobTitle = 'Waiter', eventName }) =>
  page.getByRole('button', { name: `${jobTitle}, ${eventName},` });

/** From the Calendar or the Event screen, opens the first matching shift. */
export const openShift = (page, shift) => getShifts(page, shift).first().click();

/** `view` is "Month", "Week" or "Day". */
export const selectCalendarView = (page, view) =>
  page.getByRole('tab', { name: view, exact: true }).click();
