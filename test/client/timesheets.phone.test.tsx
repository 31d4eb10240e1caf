import { Refusal } from '@salver/core/api/refusal';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildRowDetail, TIMESHEET_ROW } from './support/payFixtures';
import { renderApp } from './support/renderApp';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

function renderTimesheets({ row = TIMESHEET_ROW, replies, role } = {}) {
  const counts = { review: 0, clean: 0, open: 0, absent: 0, approved: 0, [row.state]: 1 };
  return renderApp('Timesheets', {
    role,
    replies: {
      'GET /timesheets/pending': { reviewCount: 0, cleanCount: 1, oldestDate: row.date },
      'GET /timesheets': { rows: [row], shift: null },
      'GET /timesheets/totals': { counts, hours: 5 },
      'GET /timesheets/:assignmentId': buildRowDetail(row),
      ...replies,
    },
  });
}

async function submitCorrection({ outTime, reason }) {
  await pressButton(/Anna Bruni/);
  await pressButton('Correct');
  fireEvent.changeText(screen.getByDisplayValue(/23:00|11:00/), outTime);
  fireEvent.changeText(screen.getByLabelText('Reason'), reason);
  await pressButton('Save');
}

test('a manager approves the selected cards', async () => {
  const approve = jest.fn(() => ({ approvedCount: 1, skipped: [] }));
  await renderTimesheets({ replies: { 'POST /timesheets/approve': approve } });

  await userEvent.press(await screen.findByRole('checkbox', { name: /Select Anna Bruni/ }));
  await pressButton('Approve (1)');

  await screen.findByText('1 row approved');
  expect(approve.mock.calls[0][0].body).toEqual({ assignmentIds: ['assignment-1'] });
});

test('a check-out typed as 0.30 is sent as the next day at the venue', async () => {
  const correct = jest.fn(() => ({}));
  await renderTimesheets({ replies: { 'PUT /timesheets/:assignmentId': correct } });

  await submitCorrection({ outTime: '0.30', reason: 'Cleared up' });

  await screen.findByText('Hours approved for Anna Bruni');
  expect(correct.mock.calls[0][0].body.outAt).toBe('2027-05-01T22:30:00.000Z');
});

test('a refused correction shows the cause and keeps the typed reason', async () => {
  const refuse = () => Promise.reject(new Refusal('row_overlaps'));
  await renderTimesheets({ replies: { 'PUT /timesheets/:assignmentId': refuse } });

  await submitCorrection({ outTime: '23:30', reason: 'Cleared up' });

  expect(await screen.findByText(/These times overlap/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Cleared up')).toBeOnTheScreen();
});

test('a coordinator can read a row but not approve or correct it', async () => {
  await renderTimesheets({ role: 'coordinator' });

  await pressButton(/Anna Bruni/);

  expect(await screen.findByText('Palazzo Reale')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Approve|Correct/ })).toBeNull();
});

test('a worker reports having worked a shift that shows as absent', async () => {
  const row = { ...TIMESHEET_ROW, state: 'absent', inAt: null, outAt: null, gross: null };
  const totals = { approvedHours: 0, issued: '0', approved: '0', unapproved: '0' };
  const submitQuery = jest.fn(() => ({}));
  await renderApp('History', {
    role: 'worker',
    replies: {
      'GET /history': { year: 2027, years: [2027], rows: [row], payslips: [], totals },
      'GET /history/:assignmentId': buildRowDetail(row),
      'POST /history/:assignmentId/query': submitQuery,
    },
  });

  await pressButton(/Spring Gala/);
  await pressButton('I worked this shift');
  fireEvent.changeText(screen.getByLabelText('What happened?'), 'My battery died');
  await pressButton('Send');

  await screen.findByText('Sent to your agency');
  expect(submitQuery.mock.calls[0][0].body).toEqual({ text: 'My battery died' });
});
