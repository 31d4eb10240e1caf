import { Refusal } from '@salver/core/api/refusal';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { renderApp } from './support/renderApp';
import { buildCandidate, buildShiftDetail, BOOKING, OFFER, SHIFT } from './support/staffingReplies';

const params = { shiftId: SHIFT.id };
const pressButton = async (name) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

const renderOffers = (replies) =>
  renderApp('Offers', {
    role: 'worker',
    replies: { 'GET /offers': { offers: [OFFER], open: [] }, ...replies },
  });

function renderBookedShift(replies, now = '2027-05-03T08:00:00Z') {
  const workerView = { assignment: BOOKING, offer: null, pay: OFFER.pay, obstacles: [] };
  return renderApp('Shift', {
    role: 'worker',
    params,
    device: { clock: { now: () => Date.parse(now) } },
    replies: { 'GET /shifts/:shiftId': buildShiftDetail({ workerView }), ...replies },
  });
}

test('a worker accepts an offer from the list', async () => {
  const accept = jest.fn(() => ({ booked: 1, missedDates: [] }));
  await renderOffers({ 'POST /shifts/:shiftId/accept': accept });
  await pressButton('Accept');
  expect(await screen.findByText('You are booked')).toBeOnTheScreen();
  expect(accept.mock.calls[0][0]).toEqual({ params });
});

test('a refused accept shows its cause', async () => {
  await renderOffers({
    'POST /shifts/:shiftId/accept': () => Promise.reject(new Refusal('shift_full')),
  });
  await pressButton('Accept');
  expect(await screen.findByText('This shift is already full.')).toBeOnTheScreen();
});

test('a decline is sent only after confirmation', async () => {
  const decline = jest.fn(() => ({}));
  await renderOffers({ 'POST /shifts/:shiftId/decline': decline });
  await pressButton('Decline');
  expect(await screen.findByText('Decline this shift?')).toBeOnTheScreen();
  expect(decline).not.toHaveBeenCalled();
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Decline' }).at(-1));
  expect(decline).toHaveBeenCalledTimes(1);
});

test('a booked worker confirms on the day before', async () => {
  const confirm = jest.fn(() => ({}));
  await renderBookedShift({ 'POST /shifts/:shiftId/confirm': confirm }, '2027-05-06T18:00:00Z');
  await pressButton('Yes, I will be there');
  expect(confirm.mock.calls[0][0]).toEqual({ params });
});

test('a booked worker withdraws with a reason', async () => {
  const withdraw = jest.fn(() => ({}));
  await renderBookedShift({ 'POST /shifts/:shiftId/withdraw': withdraw });
  await pressButton('I cannot come');
  await fireEventAsync.changeText(await screen.findByLabelText('Reason'), 'Exam moved');
  await pressButton('Withdraw');
  expect(withdraw.mock.calls[0][0].body).toEqual({ reason: 'Exam moved', following: false });
});

test("the venue opens in the platform's maps app", async () => {
  await renderBookedShift();
  await pressButton('Open in Maps');
  const expected = { ios: 'maps:?q=45.46%2C9.19', android: 'geo:0,0?q=45.46%2C9.19' };
  expect(openURL).toHaveBeenCalledWith(expected[Platform.OS]);
});

test('an organiser replaces the preselected candidate before sending', async () => {
  const sendOffers = jest.fn(() => ({ offered: 1, skipped: [] }));
  const candidates = [buildCandidate('Ada', 1), buildCandidate('Ben', 2)];
  await renderApp('AutoAssign', {
    params,
    replies: {
      'GET /shifts/:shiftId': buildShiftDetail({ crew: [] }),
      'GET /shifts/:shiftId/candidates': {
        openSlots: 1,
        eligibleCount: 2,
        excluded: [],
        candidates,
        hasMore: false,
      },
      'POST /shifts/:shiftId/auto-assign': sendOffers,
    },
  });
  await fireEventAsync.press(await screen.findByRole('checkbox', { name: /Ben/ }));
  await pressButton('Send 1 offer');
  expect(sendOffers.mock.calls[0][0].body).toEqual({ memberIds: ['member-Ben'] });
});
