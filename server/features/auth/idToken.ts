import { email, freeText, requiredText } from '@salver/core/api/fields';
import type { Instant } from '@salver/core/rules/time';
import { jwtVerify, type JWTPayload } from 'jose';
import { z } from 'zod';
import type { Identity } from './accounts';
import { discover } from './discovery';
import type { ProviderAnswer } from './providerCalls';
import type { Provider } from './settings';

/** With a shared-secret algorithm, whoever knows the client secret could sign. */
const isAsymmetric = (algorithm: string): boolean => /^((RS|PS|ES)\d+|Ed\w+)$/.test(algorithm);

const person = z.object({
  name: freeText(120).catch(''),
  email: email.nullable().catch(null),
  // Apple writes it as a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
});

/** The one spelling of the token's issuer that accounts are known by. */
function checkedIssuer({ kind }: Provider, published: string, { iss, tid }: JWTPayload): string {
  const issuer =
    kind === 'microsoft' ? published.replace('{tenantid}', z.guid().parse(tid)) : published;
  const spellings = kind === 'google' ? [issuer, issuer.replace(/^https?:\/\//, '')] : [issuer];
  if (!iss || !spellings.includes(iss)) throw new Error('The ID token has another issuer');
  return issuer;
}

/** Who an ID token is about. It throws unless the provider signed it for Salver, and lately. */
export async function verifyIdToken(
  provider: Provider,
  { idToken, profile, revocableToken }: ProviderAnswer,
  now: Instant,
): Promise<Identity> {
  const discovery = await discover(provider, now);
  const { payload } = await jwtVerify(idToken, discovery.keys, {
    algorithms: discovery.id_token_signing_alg_values_supported.filter(isAsymmetric),
    audience: provider.clientId,
    requiredClaims: ['exp'],
    currentDate: new Date(now),
    clockTolerance: '1 minute',
  });
  if (payload.azp !== undefined && payload.azp !== provider.clientId) {
    throw new Error('The ID token was issued to another client');
  }
  const claims = person.parse({ ...profile, ...payload });
  return {
    provider: provider.id,
    issuer: checkedIssuer(provider, discovery.issuer, payload),
    subject: requiredText(255).parse(payload.sub),
    name: claims.name,
    email: claims.email,
    // The administrator of any Microsoft directory can put any address there.
    emailVouched: claims.email !== null && claims.email_verified && provider.kind !== 'microsoft',
    revocableToken,
  };
}
