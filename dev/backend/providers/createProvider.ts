import { randomUUID, type KeyObject } from 'node:crypto';
import { SECOND, type Clock } from '@salver/core/rules/time';
import type { Provider } from '@salver/server/features/auth/settings';
import escape from 'escape-html';
import { decodeJwt, type JWTPayload } from 'jose';
import OidcProvider from 'oidc-provider';
import { emulateApple } from './apple';
import { createLoginPolicy, LOGIN_PATH, serveLoginPage } from './loginInteraction';
import { renderPage } from './loginPage';
import { createMemoryAdapter } from './memoryAdapter';
import type { ProviderProfile } from './profiles';
import type { Login } from './testLogins';

export const SIGNING_KEY_ID = 'local';
const CLIENT_ID = 'salver';
const TTL_SECONDS = 3600;
const EXPIRING_MODELS = [
  'AccessToken',
  'Grant',
  'IdToken',
  'Interaction',
  'RefreshToken',
  'Session',
];

export interface ProviderOptions {
  /** The origin in the issuer. Accounts are keyed by issuer, so it must not change between runs. */
  issuerOrigin: string;
  /** The origin at which browsers reach the authorization endpoint. */
  browserOrigin: string;
  /** The `publicUrl` of the Salver server. */
  serverUrl: string;
  clock: Clock;
  signingKey: KeyObject;
  signIdToken(claims: JWTPayload): Promise<string>;
}

/** Applies `profile` to the discovery document and to ID tokens, and dates tokens by `clock`. */
function rewriteResponses(
  provider: OidcProvider,
  profile: ProviderProfile,
  { browserOrigin, clock, signIdToken }: ProviderOptions,
): void {
  provider.use(async (ctx, next) => {
    await next();
    const body = ctx.body as Record<string, string>;
    if (ctx.path === '/.well-known/openid-configuration') {
      body.issuer = profile.getPublishedIssuer?.(provider.issuer) ?? provider.issuer;
      body.authorization_endpoint = `${browserOrigin}${profile.path}/auth`;
    }
    if (ctx.path === '/token' && body.id_token) {
      const claims = decodeJwt(body.id_token);
      const iat = Math.floor(clock.now() / SECOND);
      const overrides = profile.getClaimOverrides?.(claims);
      body.id_token = await signIdToken({ ...claims, iat, exp: iat + TTL_SECONDS, ...overrides });
    }
  });
}

/** Creates one local provider, and the settings with which the Salver server is its client. */
export function createProvider(
  profile: ProviderProfile,
  options: ProviderOptions,
): { provider: OidcProvider; settings: Provider } {
  const { id, kind, name, path } = profile;
  const issuer = options.issuerOrigin + path;
  const clientSecret = randomUUID();
  const logins = new Map<string, Login>();

  const provider = new OidcProvider(issuer, {
    adapter: createMemoryAdapter,
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: clientSecret,
        redirect_uris: [`${options.serverUrl}/auth/callback/${id}`],
        grant_types: ['authorization_code', 'refresh_token'],
        token_endpoint_auth_method:
          kind === 'openid' ? 'client_secret_basic' : 'client_secret_post',
      },
    ],
    clientAuthMethods: [kind === 'openid' ? 'client_secret_basic' : 'client_secret_post'],
    jwks: { keys: [{ ...options.signingKey.export({ format: 'jwk' }), kid: SIGNING_KEY_ID }] },
    enabledJWA: { idTokenSigningAlgValues: ['RS256'] },
    cookies: { keys: [randomUUID()] },
    claims: { profile: ['name'], email: ['email', 'email_verified'] },
    // The generic provider returns profile claims from its userinfo endpoint only.
    conformIdTokenClaims: kind === 'openid',
    pkce: { required: () => kind !== 'apple' },
    issueRefreshToken: () => kind === 'apple',
    expiresWithSession: () => false,
    features: { devInteractions: { enabled: false }, revocation: { enabled: true } },
    ttl: Object.fromEntries(EXPIRING_MODELS.map((model) => [model, TTL_SECONDS])),
    interactions: {
      policy: createLoginPolicy(),
      url: (_, interaction) => `${path}${LOGIN_PATH}/${interaction.uid}`,
    },
    findAccount: (_, sub) => ({
      accountId: sub,
      claims: () => ({ sub, ...logins.get(sub), email_verified: true }),
    }),
    renderError(ctx, { error, error_description: description = '' }) {
      ctx.type = 'html';
      ctx.body = renderPage(error, `<p>${escape(description)}</p>`);
    },
  });
  serveLoginPage(provider, profile, logins);
  rewriteResponses(provider, profile, options);
  const secret = kind === 'apple' ? emulateApple(provider, logins, options.clock) : clientSecret;
  return { provider, settings: { id, kind, name, issuer, clientId: CLIENT_ID, secret } };
}
