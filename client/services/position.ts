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
  /**
   * Resolves to a new fix, or to null without permission or after `FIX_TIMEOUT`. `silent` suppresses
   * Android's dialog that offers to turn location services on.
   */
  currentFix(options?: { silent: boolean }): Promise<Fix | null>;
  /** The positions that tracking draws on. */
  sampler: Sampler;
}

// A browser repeats an old fix unless `maximumAge` is 0.
const FRESH = { accuracy: Location.Accuracy.High, maximumAge: 0 };

const currentFix = ({ silent } = { silent: false }): Promise<Fix | null> =>
  new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT);
    Location.getCurrentPositionAsync({ ...FRESH, mayShowUserSettingsDialog: !silent })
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
