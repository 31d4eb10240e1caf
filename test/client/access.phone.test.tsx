import { invalidField, Refusal } from '@salver/core/api/refusal';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createMemoryStore } from '../../bench/support/memoryStore';
import { renderApp, TOKENS } from './support/renderApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_, text) => crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const { createHash } = jest.requireActual('node:crypto');
const INVITE_CODE = 'K7MQ2XWD';
const REPLIES = {
  'GET /health': { status: 'ok' },
  'GET /auth/methods': {
    providers: [{ id: 'google', kind: 'google', name: 'Google' }],
    email: true,
  },
  'POST /auth/token': { idToken: 'id-token' },
  'POST /auth/sso': TOKENS,
  'POST /auth/email/code': {},
  'POST /auth/email': TOKENS,
  'POST /agencies': { agencyId: 'agency-1' },
  'GET /join/:code': {
    agencyName: 'Sol Eventos',
    role: 'worker',
    memberName: null,
    joinedAgencyId: null,
  },
  'GET /regions': {
    countries: [
      { code: 'GB', name: 'United Kingdom', currency: 'GBP', timeZones: ['Europe/London'] },
      { code: 'IT', name: 'Italy', currency: 'EUR', timeZones: ['Europe/Rome'] },
    ],
    currencies: [
      { code: 'EUR', name: 'Euro' },
      { code: 'GBP', name: 'British Pound' },
    ],
    suggested: { country: 'GB', currency: 'GBP', timeZone: 'Europe/London' },
  },
};

const renderScreen = (name, { replies, ...options } = {}) =>
  renderApp(name, {
    signedIn: false,
    memberships: [],
    replies: { ...REPLIES, ...replies },
    ...options,
  });
const pressControl = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));
const typeText = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);
const findRequest = ({ api }, route) => api.call.mock.calls.find(([key]) => key === route)?.[1];
const getAuthorizationParams = () =>
  Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);

function mockRedirect(params) {
  openAuthSessionAsync.mockImplementation(async (_, returnUrl) => {
    const query = new URLSearchParams({ state: getAuthorizationParams().state, ...params });
    return { type: 'success', url: `${returnUrl}?${query}` };
  });
}

async function submitEmailCode() {
  await pressControl('button', 'Continue with e-mail');
  await typeText('E-mail address', 'ana@example.com');
  await pressControl('button', 'Continue');
  await typeText('Code', '204816');
  await pressControl('button', 'Continue');
}

beforeEach(() => openAuthSessionAsync.mockReset());

test('single sign-on sends the verifier of its PKCE challenge and saves the session', async () => {
  mockRedirect({ code: 'relay-code' });
  const services = await renderScreen('SignIn');
  await pressControl('button', 'Continue with Google');
  await screen.findByRole('radio', { name: 'Create agency' });

  const { verifier } = findRequest(services, 'POST /auth/token').body;
  expect(getAuthorizationParams()).toMatchObject({
    redirect_uri: 'salver://app/sign-in',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
  });
  expect(services.session.get()).toEqual(TOKENS);
});

test('a redirect with another state is refused', async () => {
  mockRedirect({ code: 'relay-code', state: 'other' });
  const services = await renderScreen('SignIn');
  await pressControl('button', 'Continue with Google');
  expect(await screen.findByText(/The sign-in did not go through/)).toBeOnTheScreen();
  expect(findRequest(services, 'POST /auth/token')).toBeUndefined();
});

test('an unreachable provider is named', async () => {
  mockRedirect({ error: 'temporarily_unavailable' });
  await renderScreen('SignIn');
  await pressControl('button', 'Continue with Google');
  expect(await screen.findByText(/Google cannot be reached/)).toBeOnTheScreen();
});

test('an invite link reopens after sign-in by e-mail code', async () => {
  await renderScreen('Join', { params: { code: INVITE_CODE } });
  await submitEmailCode();
  expect(await screen.findByText('Sol Eventos')).toBeOnTheScreen();
});

test('an invite link reopens when the app was killed during single sign-on', async () => {
  const device = { storage: createMemoryStore() };
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
  await renderScreen('Join', { params: { code: INVITE_CODE }, device });
  await pressControl('button', 'Continue with Google');
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  await screen.unmountAsync();

  const { state } = getAuthorizationParams();
  await renderScreen('SignIn', { params: { code: 'relay-code', state }, device });
  expect(await screen.findByText('Sol Eventos')).toBeOnTheScreen();
});

test('a wrong e-mail code stays in its field beside the error', async () => {
  const replies = { 'POST /auth/email': () => Promise.reject(invalidField('code', 'wrong_code')) };
  await renderScreen('SignIn', { replies });
  await submitEmailCode();
  expect(await screen.findByText(/That is not the code/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('204816');
});

test('selecting a country sets the currency and time zone of a new agency', async () => {
  const services = await renderScreen('Start', { signedIn: true });
  await pressControl('radio', 'Create agency');
  await typeText('Agency name', 'Aurora');
  await pressControl('button', 'Country: United Kingdom');
  await pressControl('radio', 'Italy');
  await pressControl('button', 'Create agency');
  await waitFor(() =>
    expect(findRequest(services, 'POST /agencies')?.body).toMatchObject({
      country: 'IT',
      currency: 'EUR',
      timeZone: 'Europe/Rome',
    }),
  );
});

test('an expired invite code is explained under its field', async () => {
  const replies = { 'GET /join/:code': () => Promise.reject(new Refusal('invite_expired')) };
  await renderScreen('Start', { signedIn: true, replies });
  await pressControl('radio', 'Join with invite code');
  await typeText('Invite code', 'k7mq-2xwd');
  await pressControl('button', 'Continue');
  expect(await screen.findByText(/This invite has expired/)).toBeOnTheScreen();
});
