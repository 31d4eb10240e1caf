import { generateKeyPairSync } from 'node:crypto';
import { MINUTE } from '@salver/core/rules/time';
import { SignJWT, UnsecuredJWT } from 'jose';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { SIGNING_KEY_ID } from '../../dev/backend/providers/createProvider';
import { setUpTestEnv } from '../support/setUpTestEnv';
import {
  authorize,
  createAuthorizationRequest,
  createLogin,
  fetchIdToken,
  signInWithProvider,
} from '../support/signIn';

const env = await setUpTestEnv({ withProviders: true });
const { anonymous, providers } = env;
const { signIdToken } = providers;
const PROVIDER_IDS = ['google', 'microsoft', 'apple', 'oidc-company'];
const SIGN_IN_FAILED = { key: 'sign_in_failed' };

afterEach(() => vi.restoreAllMocks());

const mockSigner = (signer) => vi.spyOn(providers, 'signIdToken').mockImplementation(signer);
const mockClaims = (overrides) => mockSigner((claims) => signIdToken({ ...claims, ...overrides }));
const createSigner = (alg, key) => (claims) =>
  new SignJWT(claims).setProtectedHeader({ alg, kid: SIGNING_KEY_ID }).sign(key);
const exchangeCode = ({ code, verifier }) =>
  anonymous.call('POST /auth/token', { body: { code, verifier } });
const startAuthorization = (values) =>
  anonymous.request('GET /auth/authorize/:provider', {
    params: { provider: 'google' },
    query: createAuthorizationRequest(values).query,
  });

describe.each(PROVIDER_IDS)('%s', (provider) => {
  test('the first sign-in creates an account with the name of the login', async () => {
    const user = await signInWithProvider(env, provider, createLogin({ name: 'Ana Ruiz' }));
    expect(await user.call('GET /me')).toEqual({
      account: { id: user.accountId, name: 'Ana Ruiz' },
      memberships: [],
    });
  });

  test('a second sign-in opens the same account', async () => {
    const login = createLogin();
    const first = await signInWithProvider(env, provider, login);
    const second = await signInWithProvider(env, provider, login);
    expect(second.accountId).toBe(first.accountId);
  });

  test('cancelling returns access_denied to the app', async () => {
    expect(await authorize(env, provider, {})).toMatchObject({
      error: 'access_denied',
      state: 'app-state',
    });
  });

  test.each([
    ['audience', { aud: 'another-client' }],
    ['issuer', { iss: 'https://issuer.invalid' }],
    ['nonce', { nonce: 'A'.repeat(43) }],
  ])('an ID token with a wrong %s is refused', async (_, overrides) => {
    mockClaims(overrides);
    await expect(signInWithProvider(env, provider)).rejects.toMatchObject(SIGN_IN_FAILED);
  });
});

describe('ID token verification', () => {
  test('a token signed with the published key and algorithm is accepted', async () => {
    mockSigner(createSigner('RS256', providers.signingKey));
    expect(await signInWithProvider(env, 'google')).toHaveProperty('sessionToken');
  });

  const otherKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
  test.each([
    ['a signature by another key', createSigner('RS256', otherKey)],
    [
      'an algorithm that the provider does not publish',
      createSigner('PS256', providers.signingKey),
    ],
    [
      'HS256 under the client secret',
      createSigner('HS256', Buffer.from(providers.settings[0].secret)),
    ],
    ['no signature', async (claims) => new UnsecuredJWT(claims).encode()],
  ])('a token with %s is refused', async (_, signer) => {
    mockSigner(signer);
    await expect(signInWithProvider(env, 'google')).rejects.toMatchObject(SIGN_IN_FAILED);
  });

  test.each([
    ['an expiry in the past', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['no nonce', { nonce: undefined }],
    ['no subject', { sub: undefined }],
    ['another authorized party', { azp: 'another-client' }],
  ])('a token with %s is refused', async (_, overrides) => {
    mockClaims(overrides);
    await expect(signInWithProvider(env, 'google')).rejects.toMatchObject(SIGN_IN_FAILED);
  });

  test('a Microsoft token whose tid does not match its issuer is refused', async () => {
    mockClaims({ tid: crypto.randomUUID() });
    await expect(signInWithProvider(env, 'microsoft')).rejects.toMatchObject(SIGN_IN_FAILED);
  });

  test("Google's issuer without a scheme opens the same account", async () => {
    const login = createLogin();
    const first = await signInWithProvider(env, 'google', login);
    mockClaims({ iss: providers.settings[0].issuer.replace('http://', '') });
    const second = await signInWithProvider(env, 'google', login);
    expect(second.accountId).toBe(first.accountId);
  });

  test('a reused ID token is refused', async () => {
    const body = { idToken: await fetchIdToken(env, 'google', createLogin()) };
    await anonymous.call('POST /auth/sso', { body });
    await expect(anonymous.call('POST /auth/sso', { body })).rejects.toMatchObject(SIGN_IN_FAILED);
  });
});

describe('the authorization code', () => {
  test('the return URL holds a code and the state, and no token', async () => {
    const { verifier: _, ...params } = await authorize(env, 'google', createLogin());
    expect(params).toEqual({ code: expect.stringMatching(/^[\w-]+$/), state: 'app-state' });
  });

  test('a reused code is refused', async () => {
    const authorization = await authorize(env, 'google', createLogin());
    await exchangeCode(authorization);
    await expect(exchangeCode(authorization)).rejects.toMatchObject(SIGN_IN_FAILED);
  });

  test('a code with a wrong PKCE verifier is refused', async () => {
    const { code } = await authorize(env, 'google', createLogin());
    const { verifier } = createAuthorizationRequest();
    await expect(exchangeCode({ code, verifier })).rejects.toMatchObject(SIGN_IN_FAILED);
  });

  test('a code expires after 60 seconds', async () => {
    const authorization = await authorize(env, 'google', createLogin());
    env.clock.advance(MINUTE);
    await expect(exchangeCode(authorization)).rejects.toMatchObject(SIGN_IN_FAILED);
  });

  test('a callback with an unknown state gets no code', async () => {
    const { location } = await anonymous.call('GET /auth/callback/:provider', {
      params: { provider: 'google' },
      query: { state: 'unknown', code: 'any' },
    });
    expect(location).toBe(`${env.url}/app/sign-in?error=expired`);
  });
});

describe('the return address', () => {
  test.each([
    'https://foreign.invalid/app/sign-in',
    'other://app/sign-in',
    'salver://app/sign-in.foreign.invalid',
    'salver://app/sign-in?next=1',
    'salver://app/sign-in/../calendar',
  ])('%s is refused', async (returnUrl) => {
    expect(await startAuthorization({ redirect_uri: returnUrl })).toMatchObject({
      status: 400,
      body: { fields: { redirect_uri: { key: 'bad_return_url' } } },
    });
  });

  test("the web app's address is accepted", async () => {
    const { status } = await startAuthorization({ redirect_uri: `${env.url}/app/sign-in` });
    expect(status).toBe(303);
  });
});

test('the same e-mail claim from another provider never opens an existing account', async () => {
  const login = createLogin();
  const accountIds = new Set();
  for (const provider of PROVIDER_IDS) {
    accountIds.add((await signInWithProvider(env, provider, login)).accountId);
  }
  expect(accountIds.size).toBe(PROVIDER_IDS.length);
});

test('concurrent first sign-ins create one account', async () => {
  const login = createLogin();
  const users = await Promise.all([1, 2, 3].map(() => signInWithProvider(env, 'google', login)));
  expect(new Set(users.map(({ accountId }) => accountId)).size).toBe(1);
});

test('the list of methods exposes no client credentials', async () => {
  const methods = await anonymous.call('GET /auth/methods');
  expect(methods.providers[0]).toEqual({ id: 'google', kind: 'google', name: 'Google' });
});
