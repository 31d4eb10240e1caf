import { Refusal } from '@salver/core/api/refusal';
import { screenUrl } from '@salver/core/screens';
import { renderAsync } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { AppProviders } from '@/app/AppProviders';
import { MembershipContext } from '@/contexts/MembershipContext';
import { connectServices, thisDevice } from '@/services/AppServices';
import { observable } from '@/services/observable';
import { createMemoryStore } from '../../../bench/support/memoryStore';

export const NOW = Date.parse('2027-05-03T08:00:00Z');
export const TOKENS = { accountId: 'account-1', sessionToken: 'session', refreshToken: 'refresh' };

export const membershipOf = (role, member = {}, agency = {}) => ({
  member: {
    id: 'member-1',
    name: 'Wanda Villa',
    role,
    active: true,
    language: 'en',
    onboarded: true,
    locationConsent: true,
    ...member,
  },
  agency: {
    id: 'agency-1',
    name: 'Aurora Staffing',
    country: 'IT',
    currency: 'EUR',
    timeZone: 'Europe/Rome',
    checkInRadiusM: 200,
    lateGraceMin: 10,
    tracking: 'continuous',
    ...agency,
  },
});

/**
 * In-memory services. `replies` maps a route to its answer, or to a function of the request.
 * Other routes go to `api`, and without one fail as if offline.
 */
async function servicesFor({
  role = 'manager',
  memberships = [membershipOf(role)],
  signedIn = true,
  replies,
  api,
  device,
}) {
  const answers = {
    'GET /me': { account: { id: TOKENS.accountId, name: 'Wanda Villa' }, memberships },
    ...replies,
  };
  const call = jest.fn(async (route, request, options) => {
    const answer = answers[route];
    if (answer) return typeof answer === 'function' ? answer(request, options) : answer;
    if (api) return api.call(route, request, options);
    throw new Refusal('offline');
  });
  const inMemory = {
    ...thisDevice,
    storage: createMemoryStore(),
    secrets: createMemoryStore(),
    clock: { now: () => NOW },
    ...device,
  };
  const real = connectServices('https://salver.invalid', inMemory);
  const realtime = { ...real.realtime, connected: observable(false), open: () => () => {} };
  if (signedIn) await real.session.save(TOKENS);
  return { ...real, api: Object.assign(real.api, { call }), realtime };
}

/** Starts the whole app from a link to a screen, and gives its services. */
export async function renderApp(
  screen = 'Calendar',
  { params, url = `salver:/${screenUrl(screen, params)}`, ...options } = {},
) {
  const services = await servicesFor(options);
  getLinkingURL.mockReturnValue(url);
  const { createApp } = await import('@/app/createApp');
  const App = createApp(services);
  await renderAsync(<App />);
  return services;
}

/** Renders one component as a member sees it, with no navigation around it. */
export async function renderPart(element, { role = 'manager', ...options } = {}) {
  const services = await servicesFor({ role, ...options });
  await renderAsync(
    <AppProviders services={services}>
      <MembershipContext value={membershipOf(role)}>{element}</MembershipContext>
    </AppProviders>,
  );
  return services;
}
