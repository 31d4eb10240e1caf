import { MINUTE } from '@salver/core/rules/time';
import { expect, test } from 'vitest';
import { createEmailAddress, takeMail } from '../support/mail';
import { setUpTestEnv } from '../support/setUpTestEnv';
import {
  createLogin,
  requestSignInCode,
  signInWithEmail,
  signInWithProvider,
} from '../support/signIn';

const env = await setUpTestEnv({ withProviders: true, withMail: true });
const { anonymous } = env;
const CODE_EXPIRED = { fields: { code: { key: 'code_expired' } } };
const WRONG_CODE = { fields: { code: { key: 'wrong_code' } } };

const submitCode = (body, client = anonymous) => client.call('POST /auth/email', { body });
const requestCode = (email, language = 'en') =>
  anonymous.request('POST /auth/email/code', { body: { email, language } });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function issueCode(email = createEmailAddress()) {
  return { email, code: await requestSignInCode(env, email) };
}

test('each sign-in with the same address opens the same account', async () => {
  const email = createEmailAddress();
  const first = await signInWithEmail(env, email);
  const second = await signInWithEmail(env, email);
  expect((await second.call('GET /me')).account.id).toBe(first.accountId);
});

test('the case of the address and spaces in the code are ignored', async () => {
  const { email, code } = await issueCode();
  const typed = { email: ` ${email.toUpperCase()} `, code: `${code.slice(0, 3)} ${code.slice(3)}` };
  expect(await submitCode(typed)).toHaveProperty('sessionToken');
});

test('the code is mailed in the requested language', async () => {
  const email = createEmailAddress();
  await requestCode(email, 'it');
  expect((await takeMail(env, email)).subject).toMatch(/^\d{6} è il tuo codice/);
});

test('a wrong code is reported at its field', async () => {
  const { email, code } = await issueCode();
  await expect(submitCode({ email, code: getWrongCode(code) })).rejects.toMatchObject(WRONG_CODE);
});

test('a code does not work for another address', async () => {
  const { code } = await issueCode();
  await expect(submitCode({ email: createEmailAddress(), code })).rejects.toMatchObject(
    CODE_EXPIRED,
  );
});

test('a code works once, even for concurrent requests', async () => {
  const body = await issueCode();
  const results = await Promise.allSettled([1, 2, 3, 4].map(() => submitCode(body)));
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('a code expires after 10 minutes', async () => {
  const body = await issueCode();
  env.clock.advance(10 * MINUTE);
  await expect(submitCode(body)).rejects.toMatchObject(CODE_EXPIRED);
});

test('five wrong attempts across two servers invalidate the code', async () => {
  const otherClient = anonymous.withServer(await env.addServer());
  const { email, code } = await issueCode();
  for (const client of [anonymous, otherClient, anonymous, otherClient, anonymous]) {
    await expect(submitCode({ email, code: getWrongCode(code) }, client)).rejects.toMatchObject(
      WRONG_CODE,
    );
  }
  await expect(submitCode({ email, code })).rejects.toMatchObject(CODE_EXPIRED);
});

test('a burst of wrong attempts gets five comparisons', async () => {
  const { email, code } = await issueCode();
  const attempts = Array.from({ length: 30 }, () =>
    submitCode({ email, code: getWrongCode(code) }).catch((error) => error.fields.code.key),
  );
  expect((await Promise.all(attempts)).filter((key) => key === 'wrong_code')).toHaveLength(5);
});

test('the sixth code for one address within an hour is refused', async () => {
  const email = createEmailAddress();
  const statuses = [];
  for (let count = 0; count < 6; count++) statuses.push((await requestCode(email)).status);
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
});

test('neither the code nor the address is stored in plain text', async () => {
  const { email, code } = await issueCode();
  const stored = JSON.stringify(await env.db.selectFrom('mailedCodes').selectAll().execute());
  expect(stored).toContain('codeHash');
  expect(stored).not.toMatch(new RegExp(`${code}|${email}`));
});

test('the response does not reveal whether an address has an account', async () => {
  const email = createEmailAddress();
  await signInWithEmail(env, email);
  expect(await requestCode(email)).toEqual(await requestCode(createEmailAddress()));
});

test('a wrong code does not reveal that a provider holds the address', async () => {
  const login = createLogin();
  await signInWithProvider(env, 'google', login);
  const { email, code } = await issueCode(login.email);
  await expect(submitCode({ email, code: getWrongCode(code) })).rejects.toMatchObject(WRONG_CODE);
});

test('a right code for an address verified by Google points to Google', async () => {
  const login = createLogin();
  await signInWithProvider(env, 'google', login);
  const body = { ...(await issueCode(login.email)), separate: true };
  await expect(submitCode(body)).rejects.toMatchObject({
    key: 'use_other_method',
    facts: { method: 'Google' },
  });
});

test("Microsoft's unverified claim cannot lock the mailbox's owner out", async () => {
  const login = createLogin();
  const claimant = await signInWithProvider(env, 'microsoft', login);
  const body = await issueCode(login.email);
  await expect(submitCode(body)).rejects.toMatchObject({ key: 'maybe_other_method' });
  const owner = await submitCode({ ...body, separate: true });
  expect(owner.accountId).not.toBe(claimant.accountId);
});
