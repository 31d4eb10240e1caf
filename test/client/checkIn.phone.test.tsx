import { Refusal } from '@salver/core/api/refusal';
import { act, fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { phoneOs, setAppState } from './support/phoneOs';
import { createPhone, getIsoTime, pressButton } from './support/eventDay';
import { membershipOf } from './support/renderApp';

const FAR_AWAY = { lat: 45.4645, lng: 9.19 };

let phone, assignmentId;
beforeEach(() => {
  phone = createPhone();
  assignmentId = phone.server.addBooking({ memberId: 'member-1' });
});

const expectAttendance = (expected, id = assignmentId) =>
  waitFor(() => expect(phone.server.getAttendance(id)).toMatchObject(expected));

test('one tap checks in, with haptic feedback', async () => {
  await phone.launch('CheckIn');
  await pressButton('Check in');
  await expectAttendance({ checkInAt: getIsoTime('18:00'), flags: [] });
  expect(phoneOs.haptics).toEqual(['success']);
});

test('a fix 500 m away is refused on the device, also offline', async () => {
  phoneOs.position = FAR_AWAY;
  await phone.launch('CheckIn');
  await screen.findByText(/500\sm away/);
  phone.offline = true;
  await pressButton('Check in');
  expect(await screen.findByText(/You are 500\sm from the venue/)).toBeOnTheScreen();
  expect(phoneOs.haptics).toEqual(['error']);
});

test('the fix of a check-in replaces the displayed distance immediately', async () => {
  const venuePosition = phoneOs.position;
  phoneOs.position = FAR_AWAY;
  await phone.launch('CheckIn');
  await screen.findByText(/500\sm away/);
  phoneOs.position = venuePosition;
  await pressButton('Check in');
  await screen.findByText('Checked in');
  expect(screen.getByText('You are at the venue')).toBeOnTheScreen();
});

test('a slow fix from before the check-in does not replace the displayed distance', async () => {
  const venuePosition = phoneOs.position;
  let resolveFix;
  phoneOs.position = FAR_AWAY;
  phoneOs.fixDelay = new Promise((resolve) => {
    resolveFix = resolve;
  });
  await phone.launch('CheckIn');
  await screen.findByText('Finding your position…');
  Object.assign(phoneOs, { position: venuePosition, fixDelay: undefined });
  await pressButton('Check in');
  await screen.findByText('Checked in');
  await act(async () => resolveFix());
  expect(screen.getByText('You are at the venue')).toBeOnTheScreen();
});

test('the distance refusal disappears when the worker reaches the venue', async () => {
  const venuePosition = phoneOs.position;
  phoneOs.position = FAR_AWAY;
  await phone.launch('CheckIn');
  await pressButton('Check in');
  await screen.findByText(/You are 500\sm from the venue/);
  phoneOs.position = venuePosition;
  await userEvent.press(screen.getByRole('tab', { name: 'More' }));
  await userEvent.press(screen.getByRole('tab', { name: 'Check in' }));
  await screen.findByText('You are at the venue');
  expect(screen.queryByText(/500\sm/)).toBeNull();
});

test('a check-out is saved when the phone is locked before the fix arrives', async () => {
  await phone.recordRollCall('in', assignmentId);
  phone.setTime('23:00');
  phoneOs.fixDelay = new Promise(() => {});
  await phone.launch('CheckIn');
  await pressButton('Check out');
  await setAppState('background');
  expect(phone.server.getAttendance(assignmentId).checkOutAt).toBe(getIsoTime('23:00'));
});

test('a fix with a negative accuracy counts as no location', async () => {
  phoneOs.accuracyM = -1;
  await phone.launch('CheckIn');
  await pressButton('Check in');
  await expectAttendance({ flags: ['no_location'] });
});

test('a screen reader announces the check-in', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  await phone.launch('CheckIn');
  await pressButton('Check in');
  await screen.findByText('Checked in at 18:00');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Checked in at 18:00');
});

test('a check-out after the auto-close states the time that it would record', async () => {
  const morningId = phone.server.addBooking({ memberId: 'member-1', start: '06:00', end: '09:00' });
  phone.setTime('06:00');
  await phone.recordRollCall('in', morningId);
  phone.setTime('16:00');
  await phone.launch('CheckIn');
  await pressButton('Check out');
  await screen.findByText(/ended on 7 May, 09:00, and checking out records 7 May, 16:00/);
  expect(phone.server.getAttendance(morningId).checkOutAt).toBeNull();
});

test('a shift with another agency opens from the Check in tab', async () => {
  const client = phone.server.createClient(() => 'member-1');
  const otherAgency = { id: 'agency-2', name: 'Sol Eventos' };
  await phone.launch('CheckIn', {
    memberships: [membershipOf('worker'), membershipOf('worker', {}, otherAgency)],
    replies: {
      'GET /me/bookings': (_request, { agencyId }) =>
        agencyId === otherAgency.id
          ? client.call('GET /me/bookings')
          : { bookings: [], events: [], punchIds: [] },
    },
  });
  await screen.findByText('You have a shift with Sol Eventos');
  await pressButton('Open');
  expect(await screen.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});

test('a refused worker can send a claim', async () => {
  phoneOs.position = FAR_AWAY;
  await phone.launch('CheckIn');
  await pressButton('Check in');
  await pressButton('I am here: tell the organiser');
  await expectAttendance({ claim: 'pending', claimCause: 'too_far' });
});

test('the reason is shown before the permission prompt', async () => {
  phoneOs.permission = 'undetermined';
  await phone.launch('CheckIn');
  await pressButton('Check in');
  await screen.findByText(/checks that you are at the venue/);
  expect(phoneOs.permission).toBe('undetermined');
  await pressButton('Use my location');
  await expectAttendance({ flags: [] });
});

test('a denied permission checks in with the flag "no location", and offers Retry', async () => {
  phoneOs.permission = 'denied';
  await phone.launch('CheckIn');
  await pressButton('Check in');
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  await expectAttendance({ flags: ['no_location'] });
});

test('a fix that was displayed earlier is not reused', async () => {
  await phone.launch('CheckIn');
  await screen.findByText('You are at the venue');
  phoneOs.position = null;
  await pressButton('Check in');
  await expectAttendance({ flags: ['no_location'] });
});

test('before the window opens, the opening time replaces the button', async () => {
  phone.setTime('17:29');
  await phone.launch('CheckIn');
  await screen.findByText('Check-in opens at 17:30.');
  expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
});

test('checking in to the next shift offers to check out of the open one', async () => {
  const nextId = phone.server.addBooking({ memberId: 'member-1', start: '23:00', end: '02:00' });
  await phone.recordRollCall('in', assignmentId);
  phone.setTime('23:00');
  await phone.launch('CheckIn');
  await fireEventAsync.press(await screen.findByRole('radio', { name: /23:00/ }));
  await pressButton('Check in');
  await pressButton('Check out and check in');
  await expectAttendance({ status: 'open' }, nextId);
  await expectAttendance({ checkOutAt: getIsoTime('23:00'), outAutomatic: false });
});

test('a check-in after a cold start offline syncs with the device time', async () => {
  await phone.launch('CheckIn');
  await screen.findByText('Not checked in');
  await phone.kill();
  phone.offline = true;
  await phone.launch('CheckIn', { replies: { 'GET /me': undefined } });
  await pressButton('Check in');
  await screen.findByText('Checked in');
  phone.setTime('21:00');
  await phone.reconnect();
  await expectAttendance({ checkInAt: getIsoTime('18:00'), offlineRecorded: true });
});

test('a check-in that the server refuses is listed as unsent until it is discarded', async () => {
  const refuse = () => Promise.reject(new Refusal('check_in_cancelled'));
  await phone.launch('CheckIn', {
    replies: { 'POST /assignments/:assignmentId/check-in': refuse },
  });
  await pressButton('Check in');
  await screen.findByText(/The shift has been cancelled/);
  await phone.kill();

  await phone.launch('Unsent');
  await pressButton('Discard');
  await screen.findByText('Discard this item?');
  await pressButton('Discard');
  expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
});
