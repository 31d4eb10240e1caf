import type { SignInProvider } from '@salver/core/api/routes/auth';
import type { JWTPayload } from 'jose';

/** How one provider departs from plain OpenID Connect. */
export interface ProviderProfile extends SignInProvider {
  /** The path of the issuer under the providers' origin. */
  path: string;
  /** The `error` parameter that reports a cancelled sign-in. */
  cancelError: string;
  /** Returns the `issuer` of the discovery document. */
  getPublishedIssuer?(issuer: string): string;
  /** Returns the claims that replace or extend the standard ones of an ID token. */
  getClaimOverrides?(claims: JWTPayload): JWTPayload;
}

export const MICROSOFT_TENANT_ID = '9188040d-6c67-4c5b-b112-36a304b66dad';

export const PROVIDER_PROFILES: ProviderProfile[] = [
  {
    id: 'google',
    kind: 'google',
    name: 'Google',
    path: '/google',
    cancelError: 'access_denied',
    getClaimOverrides: ({ aud }) => ({ azp: aud }),
  },
  {
    id: 'microsoft',
    kind: 'microsoft',
    name: 'Microsoft',
    path: '/microsoft/common/v2.0',
    cancelError: 'access_denied',
    getPublishedIssuer: (issuer) => issuer.replace('/common/', '/{tenantid}/'),
    getClaimOverrides: ({ iss }) => ({
      iss: iss?.replace('/common/', `/${MICROSOFT_TENANT_ID}/`),
      tid: MICROSOFT_TENANT_ID,
      email_verified: undefined,
    }),
  },
  {
    id: 'apple',
    kind: 'apple',
    name: 'Apple',
    path: '/apple',
    cancelError: 'user_cancelled_authorize',
    getClaimOverrides: () => ({ name: undefined, email_verified: 'true' }),
  },
  {
    id: 'oidc-company',
    kind: 'openid',
    name: 'Company ID',
    path: '/company',
    cancelError: 'access_denied',
  },
];
