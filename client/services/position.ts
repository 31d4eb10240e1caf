import type { Fix } from '@salver/core/rules/geo';
import { SECOND } from '@salver/core/rules/time';
import * as Location from 'expo-location';
import { deviceSampler } from './tracking/deviceSampler';
import { fixOf } from './tracking/fixOf';
import type { Sampler } from './tracking/Sampler';

const FIX_TIMEOUT = 10 * SECOND;

export type PositionPermission = 'granted' | 'denied' | 'undetermined';

export interface PositionSource {
  permission(): Promise<PositionPermission>;
  /** Shows the system's prompt. Give the reason first. */
  requestPermission(): Promise<PositionPermission>;
  /** A fresh fix, or null without permission or when none comes within 10 seconds. */
  currentFix(): Promise<Fix | null>;
  /** The positions that tracking draws on. */
  sampler: Sampler;
}

// A browser repeats an old fix unless `maximumAge` is 0.
const FRESH = { accuracy: Location.Accuracy.High, maximumAge: 0 };

const currentFix = (): Promise<Fix | null> =>
  new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT);
    Location.getCurrentPositionAsync(FRESH)
      .then((location) => resolve(fixOf(location)))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });

export const devicePosition: PositionSource = {
  permission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  currentFix,
  sampler: deviceSampler(currentFix),
};
