import { MINUTE, type Instant } from '@salver/core/rules/time';
import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import type { OpenScope } from '../../platform/scope';
import { hashOf } from '../../platform/secrets';
import { discover, PROVIDER_TIMEOUT } from './discovery';
import type { Provider } from './settings';

type CallScope = Pick<OpenScope, 'settings' | 'now'>;

export interface ProviderAnswer {
  idToken: string;
  revocableToken?: string;
  /** What the provider said of the person outside the ID token. */
  profile: Record<string, unknown>;
}

export const providerWithId = ({ settings }: CallScope, id: string): Provider | undefined =>
  settings.signIn.providers.find((provider) => provider.id === id);

const callbackUrl = ({ settings }: CallScope, { id }: Provider): string =>
  `${settings.publicUrl}/auth/callback/${id}`;

export async function authorizationUrl(
  scope: CallScope,
  provider: Provider,
  { state, nonce, verifier }: Record<'state' | 'nonce' | 'verifier', string>,
): Promise<string> {
  const url = new URL((await discover(provider, scope.now)).authorization_endpoint);
  const pkce = { code_challenge: hashOf(verifier), code_challenge_method: 'S256' };
  const query = {
    client_id: provider.clientId,
    redirect_uri: callbackUrl(scope, provider),
    response_type: 'code',
    state,
    nonce,
    ...(provider.kind === 'apple'
      ? { scope: 'name email', response_mode: 'form_post' }
      : { scope: 'openid profile email', ...pkce }),
    // Or a shared computer would sign the last person straight back in.
    ...(['google', 'microsoft'].includes(provider.kind) && { prompt: 'select_account' }),
  };
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
  return url.href;
}

async function clientSecret({ secret, clientId, issuer }: Provider, now: Instant): Promise<string> {
  if (typeof secret === 'string') return secret;
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: secret.keyId })
    .setIssuer(secret.teamId)
    .setSubject(clientId)
    .setAudience(issuer)
    .setIssuedAt(new Date(now))
    .setExpirationTime(new Date(now + 5 * MINUTE))
    .sign(await importPKCS8(secret.privateKey.trim(), 'ES256'));
}

async function postAsClient(
  { now }: CallScope,
  provider: Provider,
  url: string,
  form: Record<string, string>,
): Promise<Response> {
  const { token_endpoint_auth_methods_supported: methods } = await discover(provider, now);
  const client = { client_id: provider.clientId, client_secret: await clientSecret(provider, now) };
  const inHeader = provider.kind === 'openid' && methods.includes('client_secret_basic');
  const basic = btoa(Object.values(client).map(encodeURIComponent).join(':'));
  const response = await fetch(url, {
    method: 'POST',
    headers: inHeader ? { authorization: `Basic ${basic}` } : {},
    body: new URLSearchParams(inHeader ? form : { ...form, ...client }),
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT),
  });
  if (response.ok) return response;
  const cause = (await response.text()).slice(0, 300);
  throw new Error(`${provider.id} answers ${response.status}: ${cause}`);
}

/** A provider may keep the name and address out of its ID token. Signing in needs neither. */
async function userInfo(url: string, accessToken: string): Promise<Record<string, unknown>> {
  const headers = { authorization: `Bearer ${accessToken}` };
  return fetch(url, { headers, signal: AbortSignal.timeout(PROVIDER_TIMEOUT) })
    .then(async (response) => z.looseObject({}).parse(await response.json()))
    .catch(() => ({}));
}

const tokenReply = z.object({
  id_token: z.string(),
  access_token: z.string(),
  refresh_token: z.string().optional(),
});

export async function exchangeCode(
  scope: CallScope,
  provider: Provider,
  code: string,
  verifier: string,
): Promise<ProviderAnswer> {
  const { token_endpoint, userinfo_endpoint } = await discover(provider, scope.now);
  const isApple = provider.kind === 'apple';
  const response = await postAsClient(scope, provider, token_endpoint, {
    grant_type: 'authorization_code',
    code,
    redirect_uri: callbackUrl(scope, provider),
    ...(!isApple && { code_verifier: verifier }),
  });
  const reply = tokenReply.parse(await response.json());
  const { sub, email } = decodeJwt(reply.id_token);
  const info =
    provider.kind === 'openid' && userinfo_endpoint && !email
      ? await userInfo(userinfo_endpoint, reply.access_token)
      : {};
  return {
    idToken: reply.id_token,
    revocableToken: isApple ? reply.refresh_token : undefined,
    profile: info.sub === sub ? info : {},
  };
}

export async function revokeToken(
  scope: CallScope,
  provider: Provider,
  token: string,
): Promise<void> {
  const { revocation_endpoint: url } = await discover(provider, scope.now);
  if (url) await postAsClient(scope, provider, url, { token, token_type_hint: 'refresh_token' });
}
