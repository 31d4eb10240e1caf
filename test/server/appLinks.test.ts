import { NOTICE_KINDS } from '@salver/core/notices';
import { noticePath } from '@salver/core/noticeText';
import { screenUrl } from '@salver/core/screens';
import { readAppLinkSettings } from '@salver/server/platform/http/appLinks';
import { expect, test, vi } from 'vitest';
import { setUpTestEnv } from '../support/setUpTestEnv';

const FINGERPRINT = Array(32).fill('AB').join(':');

vi.stubEnv('SALVER_SERVER_URL', 'https://salver.example.com');
const { default: appConfig } = await import('../../client/app.config');

const appLinks = readAppLinkSettings({
  IOS_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
});
const env = await setUpTestEnv({ settings: { appLinks } });

const fetchWellKnown = async (name) => (await fetch(`${env.url}/.well-known/${name}`)).json();
const opensAndroidApp = (path) =>
  appConfig.android.intentFilters[0].data.some(({ pathPrefix }) => path.startsWith(pathPrefix));

test("the iOS app is associated with the server's host", () => {
  expect(appConfig.ios.associatedDomains).toEqual(['applinks:salver.example.com']);
});

test('the iOS app may open every screen except the sign-in redirect', async () => {
  const { applinks } = await fetchWellKnown('apple-app-site-association');
  expect(applinks.details).toEqual([
    {
      appIDs: [`ABCDE12345.${appConfig.ios.bundleIdentifier}`],
      components: [{ '/': '/app/sign-in', exclude: true }, { '/': '/app/*' }],
    },
  ]);
});

test("the server lists the Android app's package and certificate", async () => {
  const [{ target }] = await fetchWellKnown('assetlinks.json');
  expect(target).toMatchObject({
    package_name: appConfig.android.package,
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

const shift = { id: 'shift-1', eventId: 'event-1' };
test.each([
  screenUrl('Join', { code: 'K7MQ2XWD' }),
  screenUrl('Event', { eventId: 'event-1' }),
  screenUrl('NotificationChoices'),
  noticePath({ facts: { payslipId: 'payslip-1' } }),
  noticePath({ facts: { conversationId: 'conversation-1' } }),
  noticePath({ facts: {}, about: { id: 'member-1' } }),
  ...new Set(NOTICE_KINDS.map((kind) => noticePath({ kind, facts: {}, shift }))),
])('%s opens the Android app', (path) => {
  expect(opensAndroidApp(path)).toBe(true);
});

test("the web app's sign-in redirect does not open the Android app", () => {
  expect(opensAndroidApp(screenUrl('SignIn'))).toBe(false);
});

test('a SHA-1 fingerprint is refused', () => {
  const environment = { ANDROID_CERT_FINGERPRINTS: Array(20).fill('AB').join(':') };
  expect(() => readAppLinkSettings(environment)).toThrow('ANDROID_CERT_FINGERPRINTS is not valid');
});
