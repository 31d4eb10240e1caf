import { createPrivateKey } from 'node:crypto';
import type { SignInProvider } from '@salver/core/api/routes/auth';
import { unique } from '@salver/core/collections';
import { z } from 'zod';
import {
  readAll,
  readEnvironment,
  SettingsError,
  type Environment,
} from '../../platform/environment';

export interface AppleKey {
  teamId: string;
  keyId: string;
  privateKey: string;
}

export interface Provider extends SignInProvider {
  /** The address under which the provider publishes `.well-known/openid-configuration`. */
  issuer: string;
  clientId: string;
  /** The client secret, or the key that Apple's is signed with. */
  secret: string | AppleKey;
}

export interface SignInSettings {
  providers: Provider[];
  /** Turns sign-in by e-mailed code off although the server can send mail. */
  withoutEmail?: boolean;
  /** Where a sign-in may return to, besides the web app and the phone app. */
  otherReturnUrls?: string[];
}

const PROVIDER_SETTING =
  /^(GOOGLE|MICROSOFT|APPLE|OIDC_[A-Z0-9_]+?)_(CLIENT_ID|CLIENT_SECRET|PRIVATE_KEY|ISSUER)$/;

function isSigningKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyDetails?.namedCurve === 'prime256v1';
  } catch {
    return false;
  }
}

function readProvider(environment: Environment, prefix: string): Provider {
  const setting =
    (suffix: string, description: string, schema: z.ZodType<string> = z.string().trim()) =>
    (): string => {
      const name = `${prefix}_${suffix}`;
      return readEnvironment(environment, { [name]: schema.describe(description) })[name] as string;
    };
  const id = prefix.toLowerCase().replaceAll('_', '-');
  const clientId = setting('CLIENT_ID', 'the client id that the provider gave you');
  const secret = setting('CLIENT_SECRET', 'the client secret that the provider gave you');

  switch (prefix) {
    case 'GOOGLE': {
      const issuer = 'https://accounts.google.com';
      return { id, kind: 'google', name: 'Google', issuer, ...readAll({ clientId, secret }) };
    }
    case 'MICROSOFT': {
      const { tenant, ...client } = readAll({
        clientId,
        secret,
        tenant: setting(
          'TENANT',
          'common, organizations, consumers or the id of your directory',
          z
            .string()
            .regex(/^[\w.-]+$/)
            .default('common'),
        ),
      });
      const issuer = `https://login.microsoftonline.com/${tenant}/v2.0`;
      return { id, kind: 'microsoft', name: 'Microsoft', issuer, ...client };
    }
    case 'APPLE': {
      const key = (): AppleKey =>
        readAll({
          teamId: setting('TEAM_ID', 'the id of your Apple developer team'),
          keyId: setting('KEY_ID', 'the id of your Sign in with Apple key'),
          privateKey: setting(
            'PRIVATE_KEY',
            'the text of the .p8 file of that key',
            z
              .string()
              .overwrite((pem) => pem.replaceAll('\\n', '\n'))
              .refine(isSigningKey),
          ),
        });
      const issuer = 'https://appleid.apple.com';
      return { id, kind: 'apple', name: 'Apple', issuer, ...readAll({ clientId, secret: key }) };
    }
    default: {
      const name = setting('NAME', 'the name on its button, such as Okta');
      const issuer = setting(
        'ISSUER',
        "the provider's issuer address, such as https://id.example.com",
        z.url({ protocol: /^https?$/ }),
      );
      return { id, kind: 'openid', ...readAll({ name, issuer, clientId, secret }) };
    }
  }
}

export function readSignInSettings(environment: Environment): SignInSettings {
  const prefixes = unique(
    Object.entries(environment).flatMap(
      ([name, value]) => (value?.trim() && PROVIDER_SETTING.exec(name)?.[1]) || [],
    ),
  ).sort();
  const { email, byPrefix } = readAll({
    email: () =>
      readEnvironment(environment, {
        EMAIL_SIGN_IN: z.stringbool().default(true).describe('on or off'),
      }).EMAIL_SIGN_IN,
    byPrefix: () =>
      readAll<Record<string, Provider>>(
        Object.fromEntries(prefixes.map((name) => [name, () => readProvider(environment, name)])),
      ),
  });
  if (prefixes.length === 0 && !(email && environment.SMTP_URL?.trim())) {
    throw new SettingsError([
      'There is no way to sign in: set SMTP_URL and MAIL_FROM for codes by e-mail, or the GOOGLE_, MICROSOFT_, APPLE_ or OIDC_ settings of a provider (see docs/sign-in.md)',
    ]);
  }
  return { providers: Object.values(byPrefix), withoutEmail: !email };
}
