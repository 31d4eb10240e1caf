import { once } from 'node:events';
import { DAY, MINUTE } from '@salver/core/rules/time';
import { describe, expect, test } from 'vitest';
import { createEmailAddress } from '../support/mail';
import { setUpTestEnv } from '../support/setUpTestEnv';
import {
  createLogin,
  fetchIdToken,
  requestSignInCode,
  signInWithEmail,
  signInWithProvider,
} from '../support/signIn';

const env = await setUpTestEnv({ withProviders: true, withMail: true });
const agency = await env.createAgency();
const UNAUTHENTICATED = { key: 'unauthenticated' };

const createSession = async () => (await env.createAccount()).signIn();
const getSessionId = ({ refreshToken }) => refreshToken.split('.')[0];
const refreshSession = ({ refreshToken }) =>
  env.anonymous.call('POST /auth/refresh', { body: { refreshToken } });

async function getStatusWith({ sessionToken }) {
  const response = await fetch(`${env.url}/me`, {
    headers: { authorization: `Bearer ${sessionToken}` },
  });
  return response.status;
}

async function addProvider(user, provider, login = createLogin()) {
  const idToken = await fetchIdToken(env, provider, login);
  await user.call('POST /account/methods/sso', { body: { idToken } });
}

async function removeMethod(user, kind) {
  const { methods } = await user.call('GET /account');
  const methodId = methods.find((method) => method.kind === kind).id;
  await user.call('DELETE /account/methods/:methodId', { params: { methodId } });
}

describe('refresh tokens', () => {
  test('a refresh replaces an expired session token', async () => {
    const tokens = await createSession();
    env.clock.advance(30 * MINUTE);
    expect(await getStatusWith(tokens)).toBe(401);
    expect(await getStatusWith(await refreshSession(tokens))).toBe(200);
  });

  test('a token stays valid after a lost response', async () => {
    const first = await createSession();
    await refreshSession(first);
    const second = await refreshSession(first);
    expect(await getStatusWith(await refreshSession(second))).toBe(200);
  });

  test('reusing a token after its successor was used ends the session', async () => {
    const first = await createSession();
    const third = await refreshSession(await refreshSession(first));
    await expect(refreshSession(first)).rejects.toMatchObject(UNAUTHENTICATED);
    await expect(refreshSession(third)).rejects.toMatchObject(UNAUTHENTICATED);
    expect(await getStatusWith(third)).toBe(401);
  });

  test('a malformed token with a real session id does not end that session', async () => {
    const tokens = await createSession();
    const refreshToken = `${getSessionId(tokens)}.random.signature`;
    await expect(refreshSession({ refreshToken })).rejects.toMatchObject(UNAUTHENTICATED);
    expect(await getStatusWith(tokens)).toBe(200);
  });

  test('a session ends after 90 days without a refresh', async () => {
    const tokens = await createSession();
    env.clock.advance(90 * DAY);
    await expect(refreshSession(tokens)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('only a hash of the token is stored', async () => {
    const tokens = await createSession();
    const row = await env.db
      .selectFrom('sessions')
      .selectAll()
      .where('id', '=', getSessionId(tokens))
      .executeTakeFirstOrThrow();
    expect(JSON.stringify(row)).not.toContain(tokens.refreshToken.split('.')[1]);
  });
});

describe('devices', () => {
  test('signing a device out invalidates its tokens at once', async () => {
    const user = await env.createAccount();
    const tokens = await user.signIn();
    await user.call('DELETE /account/sessions/:sessionId', {
      params: { sessionId: getSessionId(tokens) },
    });
    expect(await getStatusWith(tokens)).toBe(401);
    await expect(refreshSession(tokens)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('signing the other devices out keeps the current one', async () => {
    const user = await env.createAccount();
    await user.signIn();
    await user.call('DELETE /account/sessions');
    expect((await user.call('GET /account')).devices).toMatchObject([{ current: true }]);
  });

  test('signing out closes the socket of that session', async () => {
    const worker = await agency.createWorker();
    const disconnected = once(await worker.connectSocket(), 'disconnect');
    await worker.call('POST /auth/sign-out');
    expect((await disconnected)[0]).toBe('io server disconnect');
  });
});

describe('sign-in methods', () => {
  test('an added provider opens the same account', async () => {
    const user = await signInWithEmail(env);
    const login = createLogin();
    await addProvider(user, 'microsoft', login);
    expect((await signInWithProvider(env, 'microsoft', login)).accountId).toBe(user.accountId);
  });

  test('an added e-mail address opens the same account', async () => {
    const user = await signInWithProvider(env, 'google');
    const email = createEmailAddress();
    const code = await requestSignInCode(env, email);
    await user.call('POST /account/methods/email', { body: { email, code } });
    expect((await signInWithEmail(env, email)).accountId).toBe(user.accountId);
  });

  test('a method moves from an account that has no membership', async () => {
    const login = createLogin();
    await signInWithProvider(env, 'google', login);
    const user = await signInWithEmail(env);
    await addProvider(user, 'google', login);
    expect((await signInWithProvider(env, 'google', login)).accountId).toBe(user.accountId);
  });

  test("a method of a member's account is refused", async () => {
    const login = createLogin();
    const { accountId } = await signInWithProvider(env, 'google', login);
    await agency.createWorker({ accountId });
    await expect(addProvider(await signInWithEmail(env), 'google', login)).rejects.toMatchObject({
      key: 'method_taken',
    });
  });

  test('a removed method no longer opens the account', async () => {
    const login = createLogin();
    const user = await signInWithProvider(env, 'google', login);
    await addProvider(user, 'microsoft');
    await removeMethod(user, 'google');
    expect((await signInWithProvider(env, 'google', login)).accountId).not.toBe(user.accountId);
  });

  test('the last method cannot be removed', async () => {
    const user = await signInWithProvider(env, 'google');
    await expect(removeMethod(user, 'google')).rejects.toMatchObject({ key: 'last_method' });
  });
});

describe('account deletion', () => {
  test('it ends the sessions of the account', async () => {
    const user = await signInWithEmail(env);
    await user.call('DELETE /account');
    expect(await getStatusWith(user)).toBe(401);
  });

  test("it revokes Apple's refresh token", async () => {
    const user = await signInWithProvider(env, 'apple');
    await user.call('DELETE /account');
    await env.server.runTimedWork();
    expect(env.providers.revokedSubjects).toHaveLength(1);
  });

  test('it is refused while the account has a membership', async () => {
    await expect(agency.manager.call('DELETE /account')).rejects.toMatchObject({
      key: 'account_in_use',
    });
  });
});
