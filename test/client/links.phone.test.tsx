import { act, screen } from '@testing-library/react-native';
import { createMemoryStore } from '../../bench/support/memoryStore';
import { membershipOf, renderApp, TOKENS } from './support/renderApp';

const findHeading = (name) => screen.findByRole('heading', { name });

/** Launches the app from `url` as a cached worker. The server then responds with `memberships`. */
async function launchWithStaleAccount(url, memberships) {
  const device = { storage: createMemoryStore() };
  await renderApp('More', { role: 'worker', device });
  await findHeading('More');
  await screen.unmountAsync();

  let resolveAccount;
  const accountResponse = new Promise((resolve) => {
    resolveAccount = resolve;
  });
  await renderApp(undefined, { url, device, replies: { 'GET /me': () => accountResponse } });
  await screen.findAllByRole('heading');
  const account = { id: TOKENS.accountId, name: 'Wanda Villa' };
  await act(async () => resolveAccount({ account, memberships }));
}

test('an https link opens its screen', async () => {
  await renderApp(undefined, { url: 'https://salver.example.com/app/notifications' });
  expect(await findHeading('Notifications')).toBeOnTheScreen();
});

test('a link stays open when the role has changed since it was cached', async () => {
  await launchWithStaleAccount('salver://app/notifications', [membershipOf('coordinator')]);
  expect(await findHeading('Notifications')).toBeOnTheScreen();
});

test('a link opens a screen that the cached role could not open', async () => {
  await launchWithStaleAccount('salver://app/live', [membershipOf('coordinator')]);
  expect(await findHeading('Live')).toBeOnTheScreen();
});

test('a link switches to an agency that was joined on another device', async () => {
  await launchWithStaleAccount('salver://app/more?agency=agency-2', [
    membershipOf('worker'),
    membershipOf('worker', { id: 'member-2' }, { id: 'agency-2', name: 'Sol Eventos' }),
  ]);
  expect(await screen.findByText(/Sol Eventos/)).toBeOnTheScreen();
});

test('a link is not opened again for the next sign-in', async () => {
  const { session } = await renderApp('Notifications');
  await findHeading('Notifications');
  await act(() => session.clear());
  await act(() => session.save(TOKENS));
  expect(await screen.findByRole('tab', { name: 'Calendar', selected: true })).toBeOnTheScreen();
});
