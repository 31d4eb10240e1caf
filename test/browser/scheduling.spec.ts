import { VENUE } from '../support/agency';
import {
  clickButton,
  createEvent,
  fillEventForm,
  fillShiftDay,
  fillShiftPlan,
  getShifts,
  openShift,
  selectCalendarView,
} from './steps/scheduling';
import { expect, test } from './support/fixtures';

test('Acceptance 10: a weekly shift on Monday and Wednesday for 4 weeks puts 8 shifts on the Calendar', async ({
  env,
  openScreen,
}) => {
  const agency = await env.createAgency();
  await agency.createJobTitle();
  await agency.createVenue();
  const page = await openScreen(agency.manager);

  await createEvent(page, {
    name: 'Dinner service',
    venue: 'Palazzo Reale',
    date: '2027-05-03',
    shifts: [{ weekdays: ['Mon', 'Wed'], until: '2027-05-30' }],
  });
  await clickButton(page, 'Back');
  await selectCalendarView(page, 'Month');

  const shifts = getShifts(page, { eventName: 'Dinner service' });
  await expect(shifts).toHaveCount(8);
  const expectedDays = [
    'Mon 3',
    'Wed 5',
    'Mon 10',
    'Wed 12',
    'Mon 17',
    'Wed 19',
    'Mon 24',
    'Wed 26',
  ];
  for (const [index, day] of expectedDays.entries()) {
    await expect(shifts.nth(index)).toHaveAccessibleName(new RegExp(`${day} May, 18:00 – 23:00`));
  }
});

test('a new manager enters a 60-person wedding on a phone, creating every record inline', async ({
  env,
  openScreen,
}) => {
  const agency = await env.createAgency();
  const page = await openScreen(agency.manager, 'Calendar', { device: 'phone' });

  await createEvent(page, {
    name: 'Bianchi wedding',
    client: 'Bianchi family',
    venue: { name: 'Villa Erba', position: 'https://www.google.com/maps/@45.8386,9.0736,17z' },
    date: '2027-05-08',
    dressCode: 'Black tie',
    shifts: [
      {
        jobTitle: { name: 'Waiter', hourlyRate: '12,50' },
        headcount: 50,
        start: '16',
        end: '1.30',
        skills: ['Silver service'],
      },
      {
        jobTitle: { name: 'Porter', hourlyRate: '11' },
        days: [{ date: '2027-05-07', start: '9:30', end: '13:00', headcount: 4 }, { headcount: 6 }],
      },
    ],
  });

  const summary = page.getByRole('group', { name: 'Bianchi wedding' });
  await expect(summary).toContainText('Bianchi family');
  await expect(summary).toContainText('3 shifts · 0 of 60 booked');
  await expect(page.getByText('Black tie')).toBeVisible();
  await expect(getShifts(page, { eventName: 'Bianchi wedding' })).toContainText(
    'Sat 8 May · 16:00 – 01:30',
  );
  const { venues } = await agency.manager.call('GET /venues', { query: {} });
  expect(venues).toMatchObject([
    { name: 'Villa Erba', lat: 45.8386, lng: 9.0736, clientName: 'Bianchi family' },
  ]);
});

test('a new first day moves the shifts that are already in the editor', async ({
  env,
  openScreen,
}) => {
  const agency = await env.createAgency();
  await agency.createJobTitle();
  await agency.createVenue();
  const page = await openScreen(agency.manager, 'NewEvent');
  await fillEventForm(page, {
    name: 'Gala',
    venue: 'Palazzo Reale',
    date: '2027-05-08',
    shifts: [{}],
  });

  const firstDay = page.getByRole('textbox', { name: 'First day' });
  await firstDay.clear();
  await firstDay.pressSequentially('15/05/2027');

  await expect(page.getByRole('group', { name: 'Waiter' })).toContainText('Sat 15 May');
  await expect(page.getByRole('textbox', { name: 'Last day' })).toHaveValue('15/05/2027');
});

test('editing all following shifts from the side pane leaves the earlier ones unchanged', async ({
  env,
  openScreen,
}) => {
  const agency = await env.createAgency();
  const series = { pattern: 'recurring', weekdays: [1], from: '2027-05-03', until: '2027-05-17' };
  const shift = {
    jobTitleId: (await agency.createJobTitle()).id,
    start: '18:00',
    end: '23:00',
    headcount: 2,
  };
  await agency.manager.call('POST /events', {
    body: {
      name: 'Dinner service',
      venueId: (await agency.createVenue()).id,
      startDate: series.from,
      endDate: series.until,
      shifts: [{ ...series, ...shift }],
    },
  });
  const page = await openScreen(await agency.createCoordinator(), 'Calendar', {
    params: { view: 'month' },
  });
  const shifts = getShifts(page, { eventName: 'Dinner service' });

  await shifts.nth(1).click();
  await clickButton(page, 'Edit shift');
  const sheet = page.getByRole('dialog', { name: 'Edit shift' });
  await sheet.getByRole('radio', { name: 'This and all following' }).click();
  await fillShiftDay(sheet, { headcount: 5 });
  await clickButton(sheet, 'Save');

  await expect(shifts).toContainText(['0/2', '0/5', '0/5']);
});

test('a shift added from the week grid appears live on a colleague’s calendar', async ({
  env,
  openScreen,
}) => {
  const agency = await env.createAgency();
  await agency.createShift();
  await agency.createJobTitle({ name: 'Chef' });
  const colleaguePage = await openScreen(await agency.createCoordinator(), 'Calendar', {
    device: 'phone',
  });
  await expect(getShifts(colleaguePage, { eventName: 'Spring Gala' })).toBeVisible();
  const page = await openScreen(agency.manager);

  await clickButton(page, 'Add a shift to Spring Gala on Fri 7 May');
  await clickButton(await fillShiftPlan(page, { jobTitle: 'Chef', headcount: 3 }), 'Save');

  await expect(
    getShifts(colleaguePage, { jobTitle: 'Chef', eventName: 'Spring Gala' }),
  ).toContainText('0 of 3 booked');
});

test('a worker who goes offline can still page to next month’s shifts', async ({
  env,
  openScreen,
}) => {
  const agency = await env.createAgency();
  const worker = await agency.createWorker();
  await agency.createBooking(await agency.createShift({ date: '2027-06-18' }), worker);
  const page = await openScreen(worker, 'Calendar', { device: 'phone', params: { view: 'month' } });
  await expect(page.getByText('No shifts this month')).toBeVisible();
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('/calendar?from=2027-05-31')),
  );

  await page.context().setOffline(true);
  await clickButton(page, 'Next month');

  await expect(getShifts(page, { eventName: 'Spring Gala' })).toContainText('Accepted');
});

test('an approximate venue becomes exact from the organiser’s own position', async ({
  env,
  openScreen,
}) => {
  const agency = await env.createAgency();
  const venue = await agency.createVenue({ lat: 45.47, approximate: true });
  await agency.createShift({ eventId: (await agency.createEvent({ venueId: venue.id })).id });
  const page = await openScreen(agency.manager, 'Calendar', { device: 'phone', position: VENUE });

  await openShift(page, { eventName: 'Spring Gala' });
  await clickButton(page, 'Set pin');
  await clickButton(page, 'Use my position');
  await expect(page.getByText('Press the map to move the pin.')).toBeVisible();
  await clickButton(page, 'Save venue');

  await expect(page.getByText('The venue’s pin is approximate')).toBeHidden();
  const savedVenue = await agency.manager.call('GET /venues/:venueId', {
    params: { venueId: venue.id },
  });
  expect(savedVenue).toMatchObject({ ...VENUE, approximate: false, address: venue.address });
});

test('swiping the day strip to the left shows the next week', async ({ env, openScreen }) => {
  const agency = await env.createAgency();
  const page = await openScreen(await agency.createWorker(), 'Calendar', { device: 'phone' });
  const { x, y } = await page.getByRole('button', { name: /^Saturday/ }).boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [{ x: x + 20, y: y + 20 }]);
  await dispatchTouch('touchMove', [{ x: x - 40, y: y + 20 }]);
  await dispatchTouch('touchMove', [{ x: x - 120, y: y + 20 }]);
  await dispatchTouch('touchEnd', []);

  await expect(page.getByText('10 May – 16 May 2027')).toBeVisible();
});
