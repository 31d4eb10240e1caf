import type { Fix } from '@salver/core/rules/geo';
import type { LocationObject } from 'expo-location';

export const fixOf = ({ coords }: LocationObject): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy ?? 0,
});
