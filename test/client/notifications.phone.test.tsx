import { act, screen, userEvent } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

const NOTICE = {
  id: 'notice-1',
  kind: 'payslip_ready',
  createdAt: '2027-05-03T07:55:00Z',
  read: false,
  facts: { payslipId: 'payslip-1', fromDate: '2027-04-01', toDate: '2027-04-30' },
  about: null,
  shift: null,
};

test('tapping an unread notice marks it as read', async () => {
  const replies = { 'GET /notices': { notices: [NOTICE], more: false } };
  const { api } = await renderApp('Notifications', { role: 'worker', replies });
  await userEvent.press(await screen.findByRole('button', { name: /^Unread.*5 min ago$/ }));
  expect(api.call).toHaveBeenCalledWith(
    'POST /notices/:noticeId/read',
    { params: { noticeId: NOTICE.id } },
    expect.anything(),
  );
});

test('a topic switch reverts when its save fails', async () => {
  const replies = { 'GET /me/mail-topics': { consent: true, muted: [] } };
  await renderApp('NotificationChoices', { role: 'worker', replies });
  await userEvent.press(await screen.findByRole('switch', { name: 'Reminders' }));
  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Reminders' })).toBeChecked();
});

test("a NotificationChannel's message appears as an alert", async () => {
  const notificationChannel = { register: jest.fn(), onMessage: jest.fn() };
  await renderApp('More', { role: 'worker', device: { notificationChannel } });
  await screen.findByText('Wanda Villa');
  const [listener] = notificationChannel.onMessage.mock.lastCall;
  await act(async () => listener({ title: 'New shift offer', body: 'Waiter at Spring Gala.' }));
  expect(screen.getByText('Waiter at Spring Gala.')).toBeOnTheScreen();
});
