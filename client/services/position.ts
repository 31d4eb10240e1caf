import type { Fix } from '@salver/core/rules/geo';
import { SECOND } from '@salver/core/rules/time';
import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { deviceSampler } from './tracking/deviceSampler';
import { toFix } from './tracking/toFix';
import type { Sampler } from './tracking/Sampler';

const FIX_TIMEOUT = 10 * SECOND;

export type PositionPermission = 'granted' | 'denied' | 'undetermined';

export interface PositionSource {
  permission(): Promise<PositionPermission>;
  /** Shows the system's prompt. Give the reason first. */
  requestPermission(): Promise<PositionPermission>;
  /**
   * Resolves to a new fix, or to null without permission, after `FIX_TIMEOUT` or when the app moves
   * to the background. `silent` suppresses Android's dialog that offers to turn location on.
   */
  currentFix(options?: { silent: boolean }): Promise<Fix | null>;
  /** The positions that tracking draws on. */
  sampler: Sampler;
}

const FIX_OPTIONS = {
  accuracy: Location.Accuracy.High,
  // A browser repeats an old fix unless `maximumAge` is 0.
  maximumAge: 0,
  // Android's dialog moves the app to the background, so `getCurrentFix` shows it beforehand.
  mayShowUserSettingsDialog: false,
};

/**
 * Resolves to null as soon as the app moves to the background. The OS suspends timers and location
 * requests there, and may kill the process before the punch that awaits the fix has been saved.
 */
function requestFix(): Promise<Fix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => finishRequest(null), FIX_TIMEOUT);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') finishRequest(null);
    });
    function finishRequest(fix: Fix | null): void {
      clearTimeout(timer);
      subscription.remove();
      resolve(fix);
    }
    Location.getCurrentPositionAsync(FIX_OPTIONS).then(
      (location) => finishRequest(toFix(location)),
      () => finishRequest(null),
    );
  });
}

async function getCurrentFix({ silent } = { silent: false }): Promise<Fix | null> {
  // If the dialog is declined, GPS alone may still give a fix.
  if (!silent) await Location.enableNetworkProviderAsync().catch(() => undefined);
  return requestFix();
}

export const devicePosition: PositionSource = {
  permission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  currentFix: getCurrentFix,
  sampler: deviceSampler(getCurrentFix),
};
