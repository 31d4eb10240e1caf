import { generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { readSettings } from '@salver/server/platform/settings';
import { generateIdentity, identityToRecipient } from 'age-encryption';
import { expect, test } from 'vitest';

const EXAMPLE_FILE = readFileSync('.env.example', 'utf8');
const REQUIRED = {
  DATABASE_URL: 'postgres://salver@localhost/salver',
  PUBLIC_URL: 'https://salver.example.com/',
  SESSION_SECRET: 'x'.repeat(32),
  BACKUP_DIRECTORY: '/var/backups/salver',
  BACKUP_PUBLIC_KEY: await identityToRecipient(await generateIdentity()),
};
const MAIL = { SMTP_URL: 'smtps://mail.example.com', MAIL_FROM: 'salver@example.com' };
const GOOGLE = { GOOGLE_CLIENT_ID: 'id', GOOGLE_CLIENT_SECRET: 'secret' };
const MICROSOFT = { MICROSOFT_CLIENT_ID: 'id', MICROSOFT_CLIENT_SECRET: 'secret' };
const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'prime256v1' });
const APPLE = {
  APPLE_CLIENT_ID: 'com.example.salver',
  APPLE_TEAM_ID: 'team',
  APPLE_KEY_ID: 'key',
  APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).replaceAll('\n', '\\n'),
};
const COMPANY = {
  OIDC_COMPANY_NAME: 'Company ID',
  OIDC_COMPANY_ISSUER: 'https://id.example.com',
  OIDC_COMPANY_CLIENT_ID: 'id',
  OIDC_COMPANY_CLIENT_SECRET: 'secret',
};

test.each(Object.keys(REQUIRED))('%s has no default', (name) => {
  expect(() => readSettings({ ...REQUIRED, ...MAIL, [name]: '' })).toThrow(`${name} is missing`);
});

test('one error names every missing setting', () => {
  expect(() => readSettings({})).toThrow(
    /DATABASE_URL.*SESSION_SECRET.*sign in.*BACKUP_PUBLIC_KEY/s,
  );
});

test.each([
  ['no provider and no mail', {}],
  ['mail with e-mail sign-in off', { ...MAIL, EMAIL_SIGN_IN: 'off' }],
])('%s leaves no way to sign in', (_, variables) => {
  expect(() => readSettings({ ...REQUIRED, ...variables })).toThrow('There is no way to sign in');
});

test('mail alone is a way to sign in', () => {
  expect(readSettings({ ...REQUIRED, ...MAIL }).signIn).toEqual({
    providers: [],
    withoutEmail: false,
  });
});

test.each([
  ['google', 'https://accounts.google.com', GOOGLE],
  ['microsoft', 'https://login.microsoftonline.com/common/v2.0', MICROSOFT],
  ['apple', 'https://appleid.apple.com', APPLE],
  ['oidc-company', 'https://id.example.com', COMPANY],
])('%s is configured by settings alone', (id, issuer, variables) => {
  expect(readSettings({ ...REQUIRED, ...variables }).signIn.providers).toMatchObject([
    { id, issuer },
  ]);
});

test.each([
  ['GOOGLE_CLIENT_SECRET is missing', { GOOGLE_CLIENT_ID: 'id' }],
  ['APPLE_PRIVATE_KEY is not valid', { ...APPLE, APPLE_PRIVATE_KEY: 'AuthKey.p8' }],
  ['SESSION_SECRET is not valid', { ...MAIL, SESSION_SECRET: 'short' }],
  ['PUBLIC_URL is not valid', { ...MAIL, PUBLIC_URL: 'https://example.com/salver' }],
  ['MAIL_FROM is missing', { SMTP_URL: MAIL.SMTP_URL }],
])('the error says that %s', (expected, variables) => {
  expect(() => readSettings({ ...REQUIRED, ...variables })).toThrow(expected);
});

test('.env.example holds no usable secret', () => {
  expect(() => readSettings(parseEnv(EXAMPLE_FILE))).toThrow('SESSION_SECRET is missing');
});

test('.env.example lists the required, mail and provider settings', () => {
  const names = Object.keys({
    ...REQUIRED,
    ...MAIL,
    ...GOOGLE,
    ...MICROSOFT,
    ...APPLE,
    ...COMPANY,
  });
  expect(Object.keys(parseEnv(EXAMPLE_FILE))).toEqual(expect.arrayContaining(names));
});
