import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { PAY_PERIOD, PAY_STATEMENT, PAY_TOTALS, TIMESHEET_ROW } from './support/payFixtures';
import { renderApp } from './support/renderApp';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

function renderPayrollWithUnapprovedRow(replies) {
  const proposed = { from: '2027-05-01', to: '2027-05-31' };
  return renderApp('Payroll', {
    replies: {
      'GET /pay-periods': { periods: [PAY_PERIOD], proposed, unpaid: [] },
      'GET /pay-periods/:periodId': {
        period: PAY_PERIOD,
        lines: [PAY_STATEMENT],
        totals: { ...PAY_TOTALS, paid: '0.00', due: '51.43' },
        unapprovedRows: 1,
        keepsOldTerms: false,
      },
      'GET /timesheets': { rows: [{ ...TIMESHEET_ROW, memberName: 'Bruno Neri' }] },
      ...replies,
    },
  });
}

test('finalizing lists the unapproved rows first', async () => {
  await renderPayrollWithUnapprovedRow();

  await pressButton('Finalize');

  expect(await screen.findByText(/^Bruno Neri/)).toBeOnTheScreen();
});

test('finalizing sends the total that the manager saw', async () => {
  const finalize = jest.fn(() => ({}));
  await renderPayrollWithUnapprovedRow({ 'POST /pay-periods/:periodId/finalize': finalize });

  await pressButton('Finalize');
  await pressButton('Finalize anyway');

  await screen.findByText(/^Period finalized/);
  expect(finalize.mock.calls[0][0].body).toEqual({ leaveUnapproved: true, expectedTotal: '51.43' });
});

test('marking an overpaid period paid says that the money was recovered', async () => {
  await renderPayrollWithUnapprovedRow({
    'GET /pay-periods/:periodId': {
      period: { ...PAY_PERIOD, status: 'finalized', paidOn: '2027-05-01' },
      lines: [PAY_STATEMENT],
      totals: { ...PAY_TOTALS, paid: '72.43', due: '-21.00' },
      unapprovedRows: 1,
    },
  });

  await pressButton('Mark paid');

  expect(await screen.findByText(/recovered an overpayment of €21\.00/)).toBeOnTheScreen();
});

test('a payslip shows 4.25 hours at 12.10 as 51.43', async () => {
  await renderApp('Payslip', {
    role: 'worker',
    params: { payslipId: 'payslip-1' },
    replies: { 'GET /payslips/:payslipId': PAY_STATEMENT },
  });

  expect(await screen.findByText(/4\.25\sh\s×\s€12\.10/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Total')).toHaveTextContent(/€51\.43/);
});

test('a changed rate typed with a comma applies from today by default', async () => {
  const rates = [{ id: 'rate-1', fromDate: '2000-01-01', hourlyRate: '14.00' }];
  const pay = {
    hourlyRate: '14.00',
    overtimeMultiplier: '1.5',
    dailyHoursBeforeOvertime: 8,
    rates,
  };
  const update = jest.fn(() => ({}));
  await renderApp('JobTitles', {
    replies: {
      'GET /job-titles': { jobTitles: [{ id: 'title-1', name: 'Waiter', archived: false, pay }] },
      'PATCH /job-titles/:jobTitleId': update,
    },
  });

  await pressButton(/Waiter/);
  fireEvent.changeText(screen.getByLabelText('Hourly rate'), '15,50');
  await pressButton('Save');

  await waitFor(() => expect(screen.queryByText('Edit job title')).toBeNull());
  expect(update.mock.calls[0][0].body.rate).toEqual({
    hourlyRate: '15.50',
    fromDate: '2027-05-03',
  });
});
