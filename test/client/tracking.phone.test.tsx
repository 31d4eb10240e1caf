import { screen, waitFor } from '@testing-library/react-native';
import { phoneOs, runLocationTask } from './support/phoneOs';
import { createPhone, getInstant, getIsoTime, pressButton } from './support/eventDay';
import { membershipOf } from './support/renderApp';

const SHARING_TEXT = 'Sharing your location until you check out';

let phone, assignmentId;
beforeEach(() => {
  phone = createPhone();
  assignmentId = phone.server.addBooking({ memberId: 'member-1' });
});

const getPingTimes = () => phone.server.getPingTimes(assignmentId);

async function launchAndCheckIn() {
  await phone.launch('CheckIn');
  await pressButton('Check in');
  await screen.findByText(SHARING_TEXT);
}

/** Restarts the app at `time`, so that the screen shows that time at once, and checks out. */
async function checkOutAt(time) {
  await phone.kill();
  phone.setTime(time);
  await phone.launch('CheckIn');
  await pressButton('Check out');
  await screen.findByText(`Checked out at ${time}`);
}

function deliverFixAt(time) {
  phone.setTime(time);
  return runLocationTask(getInstant(time));
}

test('Acceptance 12: the background task creates no ping after the check-out', async () => {
  await launchAndCheckIn();
  await deliverFixAt('22:58');
  await checkOutAt('23:00');
  expect(phoneOs.taskOptions).toBeNull();
  await deliverFixAt('23:02');
  expect(getPingTimes()).toEqual([getIsoTime('22:58')]);
  expect(phone.sentPingTimes).toEqual([getIsoTime('22:58')]);
});

test('offline, a fix at 21:58 is stored and a stray fix after the 22:00 check-out is not', async () => {
  await launchAndCheckIn();
  phone.offline = true;
  await deliverFixAt('21:58');
  await checkOutAt('22:00');
  phoneOs.taskOptions = {};
  await deliverFixAt('22:02');
  await phone.reconnect();
  expect(getPingTimes()).toEqual([getIsoTime('21:58')]);
  expect(phoneOs.taskOptions).toBeNull();
});

test('the task runs as a foreground service and does not pause when the worker stands still', async () => {
  await launchAndCheckIn();
  expect(phoneOs.taskOptions).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Checked in at Spring Gala' },
  });
});

test('a headless launch sends the pings of a batch of fixes', async () => {
  await launchAndCheckIn();
  await phone.kill();
  phone.launchHeadless();
  await runLocationTask(...['18:10', '18:11', '18:12'].map(getInstant));
  expect(getPingTimes()).toEqual(['18:10', '18:12'].map(getIsoTime));
});

test('a headless task stops after an organiser checks the worker out', async () => {
  await launchAndCheckIn();
  await phone.kill();
  await phone.recordRollCall('out', assignmentId);
  phone.launchHeadless();
  await deliverFixAt('18:02');
  expect(phoneOs.taskOptions).toBeNull();
});

test('tracking resumes offline after the phone restarts, and every screen says so', async () => {
  await launchAndCheckIn();
  await phone.kill();
  phoneOs.taskOptions = null;
  phone.offline = true;
  await phone.launch('More');
  await screen.findByText(SHARING_TEXT);
  expect(phoneOs.taskOptions).not.toBeNull();
});

test('withdrawing consent offline stops the task at once, and reaches the server later', async () => {
  await launchAndCheckIn();
  phone.offline = true;
  await pressButton('Stop sharing');
  await screen.findByText('Stop sharing your location?');
  await pressButton('Stop sharing');
  await waitFor(() => expect(phoneOs.taskOptions).toBeNull());
  await phone.reconnect();
  expect(phone.server.hasConsent('member-1')).toBe(false);
});

test('the task does not start in an agency that takes positions only at punches', async () => {
  await phone.launch('CheckIn', {
    memberships: [membershipOf('worker', {}, { tracking: 'punches' })],
  });
  await pressButton('Check in');
  await waitFor(() =>
    expect(phone.server.getAttendance(assignmentId)).toMatchObject({ flags: [] }),
  );
  expect(phoneOs.taskOptions).toBeNull();
});

test('a task that fails to start can be retried from the toast', async () => {
  phoneOs.startError = new Error('Foreground service cannot be started');
  await phone.recordRollCall('in', assignmentId);
  await phone.launch('CheckIn');
  await screen.findByText(/Location sharing could not start/);
  phoneOs.startError = undefined;
  await pressButton('Retry');
  expect(await screen.findByText(SHARING_TEXT)).toBeOnTheScreen();
});
