import { chunks } from '@salver/core/collections';
import { expect, onTestFinished, test } from 'vitest';
import { createApiUser } from '../../bench/support/apiUser';
import { createEmailAddress } from '../support/mail';
import { punching } from '../support/punching';
import { signInWithEmail, signInWithProvider } from '../support/signIn';
import { startTestEnv } from '../support/testEnv';

const CREW_SIZE = 300;
const CONCURRENCY = 15;

async function startEnv(options) {
  const env = await startTestEnv({ withMail: true, ...options });
  onTestFinished(() => env.stop());
  return env;
}

test.each([
  ['a provider', (env) => signInWithProvider(env, 'google')],
  ['an e-mail code', (env) => signInWithEmail(env)],
])('300 people on one IP address sign in with %s, join and check in', async (_, signIn) => {
  const env = await startEnv({ withProviders: true });
  const agency = await env.createAgency();
  const shift = await agency.createShift({ headcount: CREW_SIZE });
  env.clock.set(shift.startsAt);
  const { code } = await agency.manager.call('POST /invites', {
    body: { role: 'worker', maxUses: CREW_SIZE },
  });

  async function joinAndCheckIn(memberName) {
    const account = await signIn(env);
    await account.call('POST /join', { body: { code, memberName, language: 'en' } });
    const { memberships } = await account.call('GET /me');
    const booking = await agency.createBooking(shift, memberships[0].member);
    const worker = createApiUser(env, { accountId: account.accountId, agencyId: agency.id });
    await punching(env).checkIn(worker, booking);
  }
  const names = Array.from({ length: CREW_SIZE }, (_, index) => `Worker ${index}`);
  for (const batch of chunks(names, CONCURRENCY)) await Promise.all(batch.map(joinAndCheckIn));

  const rows = await env.db
    .selectFrom('attendances')
    .select('id')
    .where('status', '=', 'open')
    .execute();
  expect(rows).toHaveLength(CREW_SIZE);
});

test.each([
  ['is followed from a trusted proxy', ['loopback'], 200],
  ['is ignored from any other peer', [], 429],
])('X-Forwarded-For %s', async (_, trustedProxies, expectedStatus) => {
  const env = await startEnv({ settings: { trustedProxies } });
  async function requestCodeFrom(ipAddress) {
    const response = await fetch(`${env.url}/auth/email/code`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': ipAddress },
      body: JSON.stringify({ email: createEmailAddress(), language: 'en' }),
    });
    return response.status;
  }
  await requestCodeFrom('203.0.113.1');
  // Raises that address's counter to its hourly limit.
  await env.db.updateTable('throttles').set({ tries: 1000 }).execute();

  expect(await requestCodeFrom('203.0.113.1')).toBe(429);
  expect(await requestCodeFrom('203.0.113.2')).toBe(expectedStatus);
});
