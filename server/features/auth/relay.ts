import { found, invalidField, Refusal } from '@salver/core/api/refusal';
import type { AuthorizeQuery, ProviderReturn } from '@salver/core/api/routes/auth';
import { APP_SCHEME, RETURN_PATH } from '@salver/core/rules/signIn';
import { MINUTE, toIso } from '@salver/core/rules/time';
import { decodeJwt } from 'jose';
import { z } from 'zod';
import type { OpenScope } from '../../platform/scope';
import { hashOf, randomToken, seal, unseal } from '../../platform/secrets';
import type { Identity } from './accounts';
import { verifyIdToken } from './idToken';
import {
  authorizationUrl,
  exchangeCode,
  providerWithId,
  type ProviderAnswer,
} from './providerCalls';

/** Long enough to recover a password at the provider. */
const TIME_AT_PROVIDER = 30 * MINUTE;
const CODE_LIFE = MINUTE;
const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize'];

interface Redirect {
  location: string;
}

const webReturnUrl = ({ settings }: OpenScope): string => `${settings.appUrl}/${RETURN_PATH}`;

const backToApp = (
  { returnUrl, appState }: { returnUrl: string; appState: string },
  outcome: { code: string } | { error: string },
): Redirect => ({
  location: `${returnUrl}?${new URLSearchParams({ ...outcome, state: appState })}`,
});

/** Step 1: sends the browser on to the provider, with a state, nonce and verifier of the server's own. */
export async function beginRelay(
  scope: OpenScope,
  providerId: string,
  query: AuthorizeQuery,
): Promise<Redirect> {
  const provider = found(providerWithId(scope, providerId));
  const { otherReturnUrls = [] } = scope.settings.signIn;
  const allowed = [webReturnUrl(scope), `${APP_SCHEME}://${RETURN_PATH}`, ...otherReturnUrls];
  if (!allowed.includes(query.redirect_uri)) throw invalidField('redirect_uri', 'bad_return_url');

  const relay = {
    state: randomToken(),
    stage: 'sent' as const,
    provider: provider.id,
    nonce: randomToken(),
    verifier: randomToken(),
    returnUrl: query.redirect_uri,
    appState: query.state,
    appChallenge: query.code_challenge,
    expiresAt: toIso(scope.now + TIME_AT_PROVIDER),
  };
  await scope.shared.insertInto('signInRelays').values(relay).execute();
  try {
    return { location: await authorizationUrl(scope, provider, relay) };
  } catch (err) {
    scope.log.warn({ err, provider: provider.id }, 'A sign-in provider cannot be reached');
    return backToApp(relay, { error: 'temporarily_unavailable' });
  }
}

const appleUser = z.object({ name: z.object({ firstName: z.string(), lastName: z.string() }) });

function appleProfile(user: string | undefined): { name?: string } {
  try {
    const { name } = appleUser.parse(JSON.parse(user ?? ''));
    return { name: `${name.firstName} ${name.lastName}` };
  } catch {
    return {};
  }
}

/** Step 2: exchanges the provider's code, and gives the app a one-use code in place of any token. */
export async function returnFromProvider(
  scope: OpenScope,
  providerId: string,
  { state = '', code, error = '', user }: ProviderReturn,
): Promise<Redirect> {
  const { shared, settings, now, log } = scope;
  const provider = found(providerWithId(scope, providerId));
  const relay = await shared
    .updateTable('signInRelays')
    .set({ stage: 'returning' })
    .where((eb) => eb.and({ state, provider: provider.id, stage: 'sent' }))
    .where('expiresAt', '>', toIso(now))
    .returningAll()
    .executeTakeFirst();
  if (!relay) return { location: `${webReturnUrl(scope)}?error=expired` };
  if (CANCELLATIONS.includes(error)) return backToApp(relay, { error: 'access_denied' });

  let answer: ProviderAnswer;
  try {
    if (!code) throw new Error(`${provider.id} sent no code: ${error}`);
    answer = await exchangeCode(scope, provider, code, relay.verifier);
  } catch (err) {
    log.warn({ err, provider: provider.id }, 'A sign-in provider gave no token');
    return backToApp(relay, { error: 'server_error' });
  }
  if (provider.kind === 'apple') answer.profile = appleProfile(user);

  const appCode = randomToken();
  await shared
    .updateTable('signInRelays')
    .set({
      stage: 'returned',
      codeHash: hashOf(appCode),
      answer: await seal(answer, settings.sessionSecret),
      expiresAt: toIso(scope.clock.now() + CODE_LIFE),
    })
    .where('state', '=', state)
    .execute();
  return backToApp(relay, { code: appCode });
}

/** Step 3: gives the ID token to the app that began the journey, and only once. */
export async function tradeCode(
  { shared, settings, now }: OpenScope,
  code: string,
  verifier: string,
): Promise<{ idToken: string }> {
  const relay = await shared
    .updateTable('signInRelays')
    .set({ stage: 'traded', expiresAt: toIso(now + CODE_LIFE) })
    .where((eb) =>
      eb.and({ codeHash: hashOf(code), appChallenge: hashOf(verifier), stage: 'returned' }),
    )
    .where('expiresAt', '>', toIso(now))
    .returning('answer')
    .executeTakeFirst();
  if (!relay?.answer) throw new Refusal('sign_in_failed');
  return unseal<ProviderAnswer>(relay.answer, settings.sessionSecret);
}

function nonceOf(idToken: string): string {
  try {
    return z.base64url().parse(decodeJwt(idToken).nonce);
  } catch {
    throw new Refusal('sign_in_failed');
  }
}

/** Step 4: who the ID token is about, if it is sound and its nonce is the server's own and unused. */
export async function redeemIdToken(scope: OpenScope, idToken: string): Promise<Identity> {
  const { shared, settings, now, log } = scope;
  const relay = await shared
    .deleteFrom('signInRelays')
    .where((eb) => eb.and({ nonce: nonceOf(idToken), stage: 'traded' }))
    .where('expiresAt', '>', toIso(now))
    .returning(['provider', 'answer'])
    .executeTakeFirst();
  const provider = relay && providerWithId(scope, relay.provider);
  if (!provider || !relay.answer) throw new Refusal('sign_in_failed');
  const answer = await unseal<ProviderAnswer>(relay.answer, settings.sessionSecret);
  return verifyIdToken(provider, { ...answer, idToken }, now).catch((err: unknown) => {
    log.warn({ err, provider: provider.id }, 'An ID token was refused');
    throw new Refusal('sign_in_failed');
  });
}
