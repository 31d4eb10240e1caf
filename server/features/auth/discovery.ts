import { HOUR, SECOND, type Instant } from '@salver/core/rules/time';
import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Provider } from './settings';

export const PROVIDER_TIMEOUT = 10 * SECOND;

const configuration = z.object({
  issuer: z.string(),
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  jwks_uri: z.url(),
  userinfo_endpoint: z.url().optional(),
  revocation_endpoint: z.url().optional(),
  id_token_signing_alg_values_supported: z.array(z.string()).default(['RS256']),
  token_endpoint_auth_methods_supported: z.array(z.string()).default(['client_secret_basic']),
});

export type Discovery = z.infer<typeof configuration> & { keys: JWTVerifyGetKey };

async function fetchDiscovery({ id, kind, issuer }: Provider): Promise<Discovery> {
  const base = issuer.replace(/\/$/, '');
  const response = await fetch(`${base}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT),
  });
  if (!response.ok) throw new Error(`The configuration of ${id} answers ${response.status}`);
  const found = configuration.parse(await response.json());
  // Microsoft's is a template, or names a directory by its id whatever it was asked for by.
  if (kind !== 'microsoft' && found.issuer.replace(/\/$/, '') !== base) {
    throw new Error(`The issuer of ${id} is ${found.issuer}, not ${issuer}`);
  }
  const keys = createRemoteJWKSet(new URL(found.jwks_uri), { timeoutDuration: PROVIDER_TIMEOUT });
  return { ...found, keys };
}

const known = new WeakMap<Provider, { at: Instant; discovery: Promise<Discovery> }>();

/** What the provider publishes about itself. It is asked on first use, so its outage stops no start. */
export function discover(provider: Provider, now: Instant): Promise<Discovery> {
  const last = known.get(provider);
  if (last && now - last.at < 12 * HOUR) return last.discovery;
  const discovery = fetchDiscovery(provider);
  known.set(provider, { at: now, discovery });
  discovery.catch(() => known.delete(provider));
  return discovery;
}
