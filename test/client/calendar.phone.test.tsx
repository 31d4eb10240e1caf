import { fireEventAsync, screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';
import { buildCalendarReply } from './support/schedulingReplies';

const press = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

const renderCalendar = (role, shifts, params) =>
  renderApp('Calendar', { role, params, replies: { 'GET /calendar': buildCalendarReply(shifts) } });

test('an organiser’s day strip shows the coverage of each day', async () => {
  await renderCalendar('coordinator', [{ headcount: 5, accepted: 3 }, { headcount: 2 }]);
  expect(await screen.findByRole('button', { name: /^Friday,? 7 May/ })).toHaveTextContent(/3\/7/);
});

test('"Needs people" hides the filled shifts', async () => {
  await renderCalendar('coordinator', [
    { accepted: 1 },
    { jobTitleId: 'title-2', jobTitle: 'Chef' },
  ]);
  await screen.findByText('Waiter');
  await press('Filters');
  await press('Needs people', 'checkbox');
  expect(screen.getByText('Chef')).toBeOnTheScreen();
  expect(screen.queryByText('Waiter')).toBeNull();
});

test('a worker sees that a booked shift was cancelled', async () => {
  await renderCalendar('worker', [{ mine: 'accepted', cancelled: true }]);
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('an empty week leads to the next shift, even in a later month', async () => {
  await renderCalendar('worker', [{ mine: 'accepted', date: '2027-08-20' }]);
  await press('Go to the next shift');
  expect(await screen.findByText('Spring Gala')).toBeOnTheScreen();
});

test('a link with an invalid view and date opens the current week', async () => {
  await renderCalendar('worker', [], { view: 'year', date: '2027-13-45' });
  expect(await screen.findByText('3 May – 9 May 2027')).toBeOnTheScreen();
});

test('a new manager’s first steps lead to the event editor', async () => {
  await renderApp('Calendar', {
    replies: {
      'GET /calendar': buildCalendarReply([]),
      'GET /calendar/first-steps': { jobTitles: true, team: false, event: false },
    },
  });
  await press(/Create your first event/);
  expect(await screen.findByLabelText('Event name')).toBeOnTheScreen();
});
