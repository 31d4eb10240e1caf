import { describe, expect, test } from 'vitest';
import { setUpTestEnv } from '../support/setUpTestEnv';

const env = await setUpTestEnv();
const NEW_AGENCY = {
  name: 'Sol Eventos',
  country: 'ES',
  currency: 'EUR',
  timeZone: 'Europe/Madrid',
  memberName: 'Ana Ruiz',
  language: 'es',
};

test('the creator of an agency becomes its manager', async () => {
  const user = await env.createAccount();
  const { agencyId } = await user.call('POST /agencies', { body: NEW_AGENCY });
  expect((await user.call('GET /me')).memberships).toMatchObject([
    {
      member: { name: 'Ana Ruiz', role: 'manager', onboarded: true },
      agency: { id: agencyId, checkInRadiusM: 200, lateGraceMin: 10 },
    },
  ]);
});

test.each([
  ['name', '  '],
  ['country', 'XX'],
  ['currency', 'EURO'],
  ['timeZone', 'Europe/Atlantis'],
])('an invalid %s is reported at its field', async (field, value) => {
  const user = await env.createAccount();
  const { body } = await user.request('POST /agencies', {
    body: { ...NEW_AGENCY, [field]: value },
  });
  expect(Object.keys(body.fields)).toEqual([field]);
});

describe('settings', () => {
  test('a patch changes only the fields that it names', async () => {
    const { manager } = await env.createAgency({ legalName: 'Aurora S.r.l.' });
    const before = await manager.call('GET /agency');
    await manager.call('PATCH /agency', { body: { checkInRadiusM: 350 } });
    expect(await manager.call('GET /agency')).toEqual({ ...before, checkInRadiusM: 350 });
  });

  test('a patch leaves other agencies unchanged', async () => {
    const [first, second] = [await env.createAgency(), await env.createAgency()];
    await first.manager.call('PATCH /agency', { body: { lateGraceMin: 0 } });
    expect((await second.manager.call('GET /agency')).lateGraceMin).toBe(10);
  });
});

describe('the suggested region', () => {
  test.each([
    ['Europe/Rome', 'US', ['IT', 'EUR', 'Europe/Rome']],
    ['Europe/Berlin', 'US', ['DE', 'EUR', 'Europe/Berlin']],
    ['Europe/Copenhagen', 'DK', ['DK', 'DKK', 'Europe/Copenhagen']],
    ['Atlantic/Canary', 'ES', ['ES', 'EUR', 'Atlantic/Canary']],
    ['Asia/Calcutta', 'GB', ['IN', 'INR', 'Asia/Kolkata']],
    ['UTC', 'ES', ['ES', 'EUR', 'Europe/Madrid']],
    ['GMT+01:00', undefined, ['', '', '']],
  ])(
    'for %s and region %s is %j',
    async (deviceZone, deviceRegion, [country, currency, timeZone]) => {
      const user = await env.createAccount();
      const { suggested } = await user.call('GET /regions', {
        query: { language: 'en', deviceZone, deviceRegion },
      });
      expect(suggested).toEqual({ country, currency, timeZone });
    },
  );
});
