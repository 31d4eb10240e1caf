import { SECOND } from '@salver/core/rules/time';
import * as Location from 'expo-location';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';
import { toFix } from './toFix';
import type { pollingSampler } from './pollingSampler';

const TASK = 'salver.tracking';
/** Fixes come a little early or late, so at the ping interval itself every other one would be too soon. */
const ANDROID_INTERVAL = 30 * SECOND;

/** The system's location updates, which go on while the app is in the background or closed. */
export const deviceSampler: typeof pollingSampler = () => ({
  pageOnly: false,
  deliverTo(listener, beforeSuspend) {
    defineTask<{ locations: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
      for (const location of data?.locations ?? []) {
        await listener(async () => toFix(location), Math.round(location.timestamp));
      }
      await beforeSuspend();
    });
  },
  start: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.Balanced,
      timeInterval: ANDROID_INTERVAL,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),
  async stop() {
    if (await isTaskRegisteredAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  },
});
