import type { Fix } from '@salver/core/rules/geo';
import type { LocationObject } from 'expo-location';

/** Returns null for a negative accuracy, with which iOS marks the coordinates as invalid. */
export function toFix({ coords }: LocationObject): Fix | null {
  const accuracyM = coords.accuracy ?? 0;
  return accuracyM < 0 ? null : { lat: coords.latitude, lng: coords.longitude, accuracyM };
}
