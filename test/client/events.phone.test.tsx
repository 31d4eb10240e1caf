import { invalidField, Refusal } from '@salver/core/api/refusal';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { CancelShiftSheet } from '@/components/events/CancelShiftSheet';
import { EditShiftSheet } from '@/components/events/EditShiftSheet';
import { renderApp, renderPart } from './support/renderApp';
import { EVENT, EVENT_REPLIES, VENUE } from './support/schedulingReplies';

const SAVED_EVENT = { id: EVENT.id, shiftIds: [] };

const press = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));
const fillField = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);
const getRequestBody = (handler) => handler.mock.calls[0][0].body;

const renderScreen = (name, replies) =>
  renderApp(name, {
    params: { eventId: EVENT.id, date: EVENT.startDate },
    replies: { ...EVENT_REPLIES, ...replies },
  });

const renderSheet = (Sheet, replies, role) =>
  renderPart(<Sheet shiftId="shift-1" onClose={jest.fn()} />, {
    role,
    replies: { ...EVENT_REPLIES, ...replies },
  });

async function submitHours(start, end) {
  await fillField('Start', start);
  await fillField('End', end);
  await press('Add');
}

async function fillNewEvent({ start, end }) {
  await fillField('Event name', 'Summer Ball');
  await press('Venue');
  await press(/Palazzo Reale/);
  await press('Add shift');
  await press('Job title');
  await press('Waiter', 'radio');
  await submitHours(start, end);
}

test('the editor saves a draft with its shift', async () => {
  const createEvent = jest.fn(() => SAVED_EVENT);
  await renderScreen('NewEvent', { 'POST /events': createEvent });
  await fillNewEvent({ start: '9.30', end: '13' });
  await press('Save as draft');
  expect(getRequestBody(createEvent)).toMatchObject({
    name: 'Summer Ball',
    draft: true,
    venueId: VENUE.id,
    clientId: VENUE.clientId,
    shifts: [{ pattern: 'fixed', date: '2027-05-07', start: '09:30', end: '13:00', headcount: 1 }],
  });
});

test('equal start and end times are refused in the shift sheet', async () => {
  await renderScreen('NewEvent');
  await fillNewEvent({ start: '18', end: '18:00' });
  expect(screen.getByText('The end cannot be the same as the start.')).toBeOnTheScreen();
});

test('a save that failed offline is resent unchanged by Retry', async () => {
  const createEvent = jest.fn(() => SAVED_EVENT).mockRejectedValueOnce(new Refusal('offline'));
  await renderScreen('NewEvent', { 'POST /events': createEvent });
  await fillNewEvent({ start: '18', end: '23' });
  await press('Save');
  await press('Retry');
  expect(createEvent.mock.calls[1][0].body).toEqual(getRequestBody(createEvent));
});

test('postponing an event moves its last day and its shifts', async () => {
  const updateEvent = jest.fn(() => SAVED_EVENT);
  await renderScreen('EditEvent', { 'PUT /events/:eventId': updateEvent });
  await fillField('First day', '14/05/2027');
  await press('Save');
  expect(getRequestBody(updateEvent)).toMatchObject({ endDate: '2027-05-14', moveShifts: true });
});

test('an event without dates takes them from its first shift', async () => {
  await renderApp('NewEvent', { replies: EVENT_REPLIES });
  await press('Add Waiter shift');
  await fillField('Date', '14/05/2027');
  await submitHours('18', '23');
  expect(screen.getByLabelText('First day')).toHaveDisplayValue('14/05/2027');
});

test('a half-typed first day does not move a last day that was entered before it', async () => {
  await renderApp('NewEvent', { replies: EVENT_REPLIES });
  await fillField('Last day', '16/05/2027');
  await fillField('First day', '14/05/20');
  await fillField('First day', '14/05/2027');
  expect(screen.getByLabelText('Last day')).toHaveDisplayValue('16/05/2027');
});

test('a preset adds its job title and usual skills at the times of the previous shift', async () => {
  const createEvent = jest.fn(() => SAVED_EVENT);
  await renderScreen('NewEvent', { 'POST /events': createEvent });
  await fillNewEvent({ start: '18', end: '23' });
  await press('Add Bartender shift');
  await fireEventAsync.changeText(screen.getAllByLabelText('People needed')[1], '8');
  await press('Save');
  expect(getRequestBody(createEvent).shifts).toMatchObject([
    { jobTitleId: 'title-1', headcount: 1 },
    { jobTitleId: 'title-2', headcount: 8, start: '18:00', requiredSkills: ['Cocktails'] },
  ]);
});

test('an event whose slots are all on offer has no staffing button', async () => {
  const event = { ...EVENT, offered: 4, hasOpenSlots: false };
  await renderScreen('Event', { 'GET /events/:eventId': event });
  await screen.findByText(/1 of 5 booked · 4 offered/);
  expect(screen.queryByRole('button', { name: 'Staff this event' })).toBeNull();
});

test('closing an event first warns of the shifts that it cancels', async () => {
  const setStatus = jest.fn(() => ({}));
  await renderScreen('Event', { 'PUT /events/:eventId/status': setStatus });
  await press(/Close event/);
  expect(screen.getByText(/^2 shifts that have not started are cancelled/)).toBeOnTheScreen();
  expect(setStatus).not.toHaveBeenCalled();
});

test('a series edit sends only the changed fields', async () => {
  const editShift = jest.fn(() => ({ changed: 4, added: 0, cancelled: 0 }));
  await renderSheet(EditShiftSheet, { 'PATCH /shifts/:shiftId': editShift });
  await press('This and all following', 'radio');
  await fillField('End', '24:00');
  await fillField('Unpaid break', '');
  await press('Save');
  expect(getRequestBody(editShift)).toEqual({
    reach: 'following',
    end: '24:00',
    unpaidBreakMin: 0,
  });
});

test('a refused shift edit shows the problem at its field', async () => {
  await renderSheet(EditShiftSheet, {
    'PATCH /shifts/:shiftId': () =>
      Promise.reject(invalidField('unpaidBreakMin', 'break_fills_shift')),
  });
  await fillField('Unpaid break', '600');
  await press('Save');
  expect(screen.getByText('The break must be shorter than the shift.')).toBeOnTheScreen();
});

test('a coordinator’s shift form has no rate field', async () => {
  await renderSheet(EditShiftSheet, {}, 'coordinator');
  await screen.findByLabelText('Unpaid break');
  expect(screen.queryByLabelText('Hourly rate for this shift')).toBeNull();
});

test('cancelling applies to all following shifts when that is selected', async () => {
  const cancelShift = jest.fn(() => ({ cancelled: 4 }));
  await renderSheet(CancelShiftSheet, { 'POST /shifts/:shiftId/cancel': cancelShift });
  await press('This and all following', 'radio');
  await press('Cancel shifts');
  expect(getRequestBody(cancelShift)).toEqual({ reach: 'following' });
});
