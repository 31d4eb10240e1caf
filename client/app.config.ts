import type { ExpoConfig } from 'expo/config';

const appId = process.env.SALVER_APP_ID ?? 'app.salver';
const serverUrl = process.env.SALVER_SERVER_URL;
const iosMapsKey = process.env.GOOGLE_MAPS_IOS_KEY;
const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const BLUE = '#2563EB';
const LOCATION_REASONS = {
  en: 'Salver checks that you are at the venue when you check in, and shows your agency where you are until you check out.',
  es: 'Salver comprueba que estás en el lugar al fichar la entrada y muestra a tu agencia dónde estás hasta que fiches la salida.',
  it: 'Salver verifica che tu sia in sede quando timbri l’entrata e mostra all’agenzia dove sei finché non timbri l’uscita.',
};

/**
 * The paths that invites, e-mails and calendar feeds link to. They are listed because Android cannot
 * exclude a path, and the web app's sign-in must return to the browser.
 */
const LINK_PATH_PREFIXES = [
  '/app/calendar',
  '/app/chat/',
  '/app/check-in',
  '/app/events/',
  '/app/history',
  '/app/join/',
  '/app/live',
  '/app/notifications',
  '/app/payslips/',
  '/app/shifts/',
  '/app/team/',
  '/app/timesheets',
];
/** Both platforms verify links over HTTPS only. */
const linkHosts = serverUrl?.startsWith('https://') ? [new URL(serverUrl).hostname] : [];

const config: ExpoConfig = {
  name: 'Salver',
  slug: 'salver',
  scheme: 'salver',
  version: '1.0.0',
  description: 'Shifts, attendance and payroll for hospitality staffing agencies',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BLUE,
    },
    // A backup would carry the session and the unsent queue to another phone.
    allowBackup: false,
    // expo-task-manager schedules persisted jobs, which Android rejects without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  locales: {
    es: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_REASONS.es } },
    it: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_REASONS.it } },
  },
  web: { output: 'single' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BLUE },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es', 'it'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASONS.en,
        locationAlwaysAndWhenInUsePermission: LOCATION_REASONS.en,
        locationAlwaysPermission: LOCATION_REASONS.en,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: iosMapsKey,
        androidGoogleMapsApiKey: androidMapsKey,
      },
    ],
    'expo-secure-store',
    'expo-web-browser',
  ],
  extra: {
    serverUrl,
    googleMaps: { ios: Boolean(iosMapsKey), android: Boolean(androidMapsKey) },
  },
};

export default config;
