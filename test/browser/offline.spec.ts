import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { toInstant } from '@salver/core/rules/time';
import { screenUrl } from '@salver/core/screens';
import { AT_VENUE, bookedWorker, punching, rome } from '../support/punching';
import {
  checkIn,
  getButton,
  openCheckInTab,
  pressCheckIn,
  pressCheckOut,
} from './steps/attendance';
import { webRoot } from './support/buildWebApp';
import { expect, test } from './support/fixtures';

const INSTALLED_APP = { device: 'phone', position: AT_VENUE, serviceWorkers: 'allow' };

const waitForServiceWorker = (page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 90_000 })
    .toBe('activated');

const listStorageKeys = (page) => page.evaluate(() => Object.keys(localStorage));

/** Waits for the service worker and for the last prefetched read, June's calendar. */
async function goOffline(page) {
  await waitForServiceWorker(page);
  await expect
    .poll(() => listStorageKeys(page))
    .toContainEqual(expect.stringContaining('/calendar?from=2027-05-31'));
  await page.context().setOffline(true);
}

test.use({ envOptions: { now: rome('18:04') } });

test('Acceptance 7: an offline check-in survives a reload and syncs with the device time', async ({
  env,
  openScreen,
  advanceClockTo,
}) => {
  const { worker, assignment } = await bookedWorker(env);
  const getAttendance = () => punching(env).rowOf(assignment);
  const page = await openScreen(worker, 'Calendar', INSTALLED_APP);
  const getDeviceTime = () => page.evaluate(() => Date.now());
  await goOffline(page);

  await openCheckInTab(page);
  const timeBefore = await getDeviceTime();
  await pressCheckIn(page);
  const timeAfter = await getDeviceTime();
  await page.reload();
  await expect(page.getByText('Checked in', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: /Offline.*1 unsent/ }).click();
  await expect(page.getByRole('group', { name: 'Check-in' })).toContainText('Waiting');
  expect(await getAttendance()).toBeUndefined();

  await advanceClockTo(rome('20:00'));
  await page.context().setOffline(false);

  await expect(page.getByText('Everything has been sent')).toBeVisible();
  const attendance = await getAttendance();
  expect(attendance).toMatchObject({ offlineRecorded: true, late: false, flags: [] });
  expect(toInstant(attendance.checkInAt)).toBeGreaterThanOrEqual(timeBefore);
  expect(toInstant(attendance.checkInAt)).toBeLessThanOrEqual(timeAfter);
});

test('after a week offline, a worker opens and works a shift that was never opened online', async ({
  env,
  openScreen,
  advanceClockTo,
}) => {
  const date = '2027-05-14';
  const agency = await env.createAgency();
  const worker = await agency.createWorker();
  await agency.createAttendance(await agency.createShift({ date: '2027-05-05' }), worker);
  const event = await agency.createEvent({
    name: 'Wine Fair',
    startDate: date,
    dressCode: 'Black apron',
  });
  const shift = await agency.createShift({ date, eventId: event.id });
  const assignment = await agency.createBooking(shift, worker);
  const page = await openScreen(worker, 'More', INSTALLED_APP);
  await goOffline(page);
  await advanceClockTo(rome('17:55', date));

  await page.goto(screenUrl('History'));
  await expect(page.getByText('Spring Gala')).toBeVisible();
  await page.goto(screenUrl('Calendar'));
  await expect(page.getByText('Wine Fair').first()).toBeVisible();
  await page.goto(screenUrl('Shift', { shiftId: shift.id }));
  await expect(page.getByText('Black apron')).toBeVisible();
  await getButton(page, 'Check in').click();
  await expect(getButton(page, 'Check out')).toBeVisible();
  await advanceClockTo(rome('23:02', date));
  await pressCheckOut(page);
  await page.context().setOffline(false);

  await expect
    .poll(() => punching(env).rowOf(assignment))
    .toMatchObject({ status: 'closed', offlineRecorded: true, flags: [] });
});

test('an organiser opens Live offline and takes a roll call that syncs later', async ({
  env,
  openScreen,
  advanceClockTo,
}) => {
  const { agency, worker, shift, assignment } = await bookedWorker(env, {
    shift: { headcount: 3 },
  });
  await punching(env).checkIn(worker, assignment);
  const missingAssignments = [];
  for (const name of ['Bruno Bassi', 'Chiara Costa']) {
    missingAssignments.push(await agency.createBooking(shift, await agency.createWorker({ name })));
  }
  const page = await openScreen(agency.manager, 'More', INSTALLED_APP);
  await goOffline(page);
  await advanceClockTo(rome('18:40'));

  await page.goto(screenUrl('Live'));
  await expect(page.getByText(/Offline · Updated 3\d min ago/)).toBeVisible();
  await expect(page.getByRole('img', { name: worker.name })).toBeVisible();
  await getButton(page, 'Roll call').click();
  await page.getByRole('switch', { name: 'Use the scheduled start' }).click();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await getButton(page, 'Check in 2 people').click();
  await expect(page.getByRole('heading', { name: 'Present · 3' })).toBeVisible();
  await page.context().setOffline(false);

  for (const missingAssignment of missingAssignments) {
    await expect
      .poll(() => punching(env).rowOf(missingAssignment))
      .toMatchObject({
        checkInAt: rome('18:00'),
        checkInBy: agency.manager.id,
        offlineRecorded: true,
      });
  }
});

test('a second person on the same device sees and sends nothing of the first', async ({
  env,
  openScreen,
}) => {
  const first = await bookedWorker(env);
  const { agency } = first;
  const second = await agency.createWorker({ name: 'Bruno Bassi' });
  const event = await agency.createEvent({ name: 'Wine Fair' });
  await agency.createBooking(await agency.createShift({ eventId: event.id }), second);
  const page = await openScreen(first.worker, 'CheckIn', INSTALLED_APP);
  await goOffline(page);
  await pressCheckIn(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, 'Sign out').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('1 item has not been sent');
  await getButton(dialog, 'Sign out').click();
  await expect(page).toHaveURL(/sign-in/);

  await page.context().setOffline(false);
  await page.evaluate(
    (tokens) => localStorage.setItem('session', tokens),
    JSON.stringify(await second.signIn()),
  );
  await page.goto(screenUrl('Unsent'));
  await expect(page.getByText('Everything has been sent')).toBeVisible();
  await page.goto(screenUrl('CheckIn'));
  await checkIn(page);

  await expect(page.getByText('Spring Gala')).toHaveCount(0);
  expect(await listStorageKeys(page)).not.toContainEqual(
    expect.stringContaining(`cache.${first.worker.accountId}`),
  );
  expect(await punching(env).rowOf(first.assignment)).toBeUndefined();
});

test.describe('with its own copy of the web build', () => {
  test.use({
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async envOptions({}, use, testInfo) {
      const copyRoot = testInfo.outputPath('web');
      await cp(webRoot, copyRoot, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
      await use({ webRoot: copyRoot });
    },
  });

  async function replaceInFile(path, pattern, replacement) {
    await writeFile(path, (await readFile(path, 'utf8')).replace(pattern, replacement));
  }

  test('an open app offers a new release, and runs it after the reload', async ({
    env,
    envOptions,
    openScreen,
  }) => {
    const { worker } = await bookedWorker(env);
    const page = await openScreen(worker, 'CheckIn', INSTALLED_APP);
    await waitForServiceWorker(page);
    await expect(page.getByText('Check-in opens')).toBeVisible();

    await replaceInFile(join(envOptions.webRoot, 'index.html'), '<body', '<body data-release="2"');
    await replaceInFile(join(envOptions.webRoot, 'sw.js'), /url:"index.html",revision:"/, '$&2');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await getButton(page, 'Reload').click();

    await expect(page.locator('body')).toHaveAttribute('data-release', '2');
  });
});
