import { AT_VENUE, bookedWorker, FAR_FIX, punching, rome } from '../support/punching';
import { checkIn, checkOut, getButton } from './steps/attendance';
import { expect, test } from './support/fixtures';

const ON_SITE_PHONE = { device: 'phone', position: AT_VENUE };

test.use({ envOptions: { now: rome('18:00') } });

test('Acceptance 5: a check-in 500 m from the venue is rejected with the distance', async ({
  env,
  openScreen,
}) => {
  const { worker, assignment } = await bookedWorker(env);
  const page = await openScreen(worker, 'CheckIn', { device: 'phone', position: FAR_FIX });

  await getButton(page, 'Check in').click();

  await expect(page.getByRole('alert')).toContainText(
    'You are 500 m from the venue. Check in within 200 m of it.',
  );
  await expect(page.getByText('Not checked in')).toBeVisible();
  expect(await punching(env).rowOf(assignment)).toBeUndefined();
});

test('Acceptance 6: a check-in at 18:15 to an 18:00 shift is marked Late', async ({
  env,
  openScreen,
}) => {
  const { agency, worker, assignment } = await bookedWorker(env);
  env.clock.set(rome('18:15'));
  const managerPage = await openScreen(agency.manager, 'Live');
  await expect(managerPage.getByRole('heading', { name: 'Not arrived · 1' })).toBeVisible();
  const page = await openScreen(worker, 'CheckIn', ON_SITE_PHONE);

  await checkIn(page);

  await expect(page.getByText('Late', { exact: true })).toBeVisible();
  await expect(managerPage.getByRole('heading', { name: 'Late · 1' })).toBeVisible();
  expect(await punching(env).rowOf(assignment)).toMatchObject({ late: true, flags: [] });
});

test('Acceptance 12: no ping is created after the check-out', async ({
  env,
  openScreen,
  advanceClockTo,
}) => {
  const { worker, assignment } = await bookedWorker(env);
  const getPingTimes = () => punching(env).pingTimes(assignment);
  const page = await openScreen(worker, 'CheckIn', ON_SITE_PHONE);
  await checkIn(page);
  await expect(page.getByText('Sharing your location while this page is open')).toBeVisible();
  await expect.poll(getPingTimes).toHaveLength(1);
  await advanceClockTo(rome('22:58'));
  await expect.poll(getPingTimes).toHaveLength(2);

  await checkOut(page);
  const pingRequests = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/pings')) pingRequests.push(request.postData());
  });
  for (const time of ['23:03', '23:06', '23:09']) {
    await advanceClockTo(rome(time));
    await page.clock.runFor('00:05');
    await expect(page.getByRole('heading', { name: time })).toBeVisible();
  }

  await expect(page.getByText('Not sharing your location')).toBeVisible();
  expect(pingRequests).toEqual([]);
  expect(await getPingTimes()).toHaveLength(2);
});

test('a worker who was at the venue yesterday and has location off today gets no pin', async ({
  env,
  openScreen,
  advanceClockTo,
}) => {
  const { agency, worker } = await bookedWorker(env);
  const nextShift = await agency.createShift({ date: '2027-05-08' });
  const assignment = await agency.createBooking(nextShift, worker);
  const page = await openScreen(worker, 'CheckIn', ON_SITE_PHONE);
  await checkIn(page);
  await checkOut(page);
  await page.context().setGeolocation(null);
  await advanceClockTo(rome('18:00', '2027-05-08'));

  await checkIn(page);

  const managerPage = await openScreen(agency.manager, 'Live');
  await expect(managerPage.getByRole('group', { name: worker.name })).toContainText('No location');
  await expect(managerPage.getByRole('img', { name: 'Palazzo Reale' })).toBeVisible();
  await expect(managerPage.getByRole('img', { name: worker.name })).toHaveCount(0);
  expect(await punching(env).rowOf(assignment)).toMatchObject({ flags: ['no_location'] });
});
