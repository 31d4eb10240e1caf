import { expect, test } from 'vitest';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();
const { manager } = await env.createAgency();

test.each([
  ['GET /system/mail', { sender: null, fault: null }],
  ['GET /system/backups', { state: 'disabled', lastSuccess: null, failure: null }],
  ['GET /system/pdf', { state: 'ok' }],
])('%s describes a server that has only Chromium', async (route, expected) => {
  expect(await manager.call(route)).toEqual(expected);
});

test('a test e-mail is refused when mail is not configured', async () => {
  const request = manager.call('POST /system/mail/test', { body: { email: 'ana@example.com' } });
  await expect(request).rejects.toMatchObject({ key: 'mail_off' });
});

test('sign-in by e-mail is not offered when mail is not configured', async () => {
  expect((await env.anonymous.call('GET /auth/methods')).email).toBe(false);
});
