import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** What app.config.ts took from the environment when the app was built. */
const built: { serverUrl?: string; googleMaps?: Record<string, boolean> } =
  Constants.expoConfig?.extra ?? {};

export const appVersion = Constants.expoConfig?.version ?? '';

/** Whether this phone's build holds a Google Maps key. */
export const hasGoogleMaps = (): boolean => built.googleMaps?.[Platform.OS] === true;

/** The web app talks to the server that served it, and a phone to the one it was built for. */
export function serverUrl(): string {
  if (Platform.OS === 'web') return window.location.origin;
  if (!built.serverUrl) throw new Error('Build the app with SALVER_SERVER_URL set.');
  return built.serverUrl.replace(/\/$/, '');
}
