import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import './support/phoneOs';
import { createPhone, getIsoTime, pressButton } from './support/eventDay';

let phone, annaId, niccoloId;
beforeEach(() => {
  phone = createPhone();
  annaId = phone.server.addBooking({ memberId: 'anna', name: 'Anna Riva', phone: '+393330000001' });
  niccoloId = phone.server.addBooking({ memberId: 'niccolo', name: 'Niccolò Sala' });
});

async function openLive(options) {
  await phone.launch('Live', { role: 'coordinator', ...options });
  await screen.findByText('Anna Riva');
}

test.each([
  ['18:10', 'Expected · 2'],
  ['18:11', 'Not arrived · 2'],
  ['23:01', 'Absent · 2'],
])('at %s, workers without a check-in are listed under "%s"', async (time, heading) => {
  phone.setTime(time);
  await openLive();
  expect(screen.getByText(heading)).toBeOnTheScreen();
});

test('the crew of last night’s shift is not listed', async () => {
  phone.server.addBooking({ memberId: 'ugo', name: 'Ugo Neri', date: '2027-05-06', end: '02:00' });
  await openLive();
  expect(screen.queryByText('Ugo Neri')).toBeNull();
});

test('the search ignores accents', async () => {
  await openLive();
  await fireEventAsync.changeText(screen.getByPlaceholderText('Search by name or job'), 'niccolo');
  expect(screen.getByText('Niccolò Sala')).toBeOnTheScreen();
  expect(screen.queryByText('Anna Riva')).toBeNull();
});

test('the call button dials the worker’s number', async () => {
  await openLive();
  await pressButton('Call Anna Riva');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+393330000001');
});

test('an organiser checks one worker in from their sheet', async () => {
  await openLive();
  await fireEventAsync.press(screen.getByText('Anna Riva'));
  await pressButton(/Check in now/);
  expect(await screen.findByText('Present · 1')).toBeOnTheScreen();
  await waitFor(() => expect(phone.server.getAttendance(annaId)).toMatchObject({ status: 'open' }));
});

test('an offline roll call checks everyone out at the time that it was taken', async () => {
  await phone.recordRollCall('in', annaId);
  await phone.recordRollCall('in', niccoloId);
  phone.setTime('23:05');
  await openLive();
  phone.offline = true;
  await pressButton('Roll call');
  await fireEventAsync.press(await screen.findByRole('checkbox', { name: 'Select all' }));
  await pressButton('Check out 2 people');
  expect(await screen.findAllByText('Waiter · Out 23:05')).toHaveLength(2);

  phone.setTime('23:50');
  await phone.reconnect();
  for (const id of [annaId, niccoloId]) {
    expect(phone.server.getAttendance(id)).toMatchObject({ checkOutAt: getIsoTime('23:05') });
  }
});

test('the reason for a radius override is kept when there is no connection', async () => {
  await openLive();
  await fireEventAsync.press(screen.getByText('Anna Riva'));
  await pressButton(/Override the radius/);
  await fireEventAsync.changeText(await screen.findByLabelText('Reason'), 'Starts at the car park');
  await pressButton('Override');
  await screen.findByText(/This needs a connection/);
  expect(screen.getByDisplayValue('Starts at the car park')).toBeOnTheScreen();
});
