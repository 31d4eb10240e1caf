import { getRandomValues } from 'expo-crypto';

// expo-crypto's own getRandomBytes falls back to Math.random in development.
export const getRandomBytes = (length: number): Uint8Array =>
  getRandomValues(new Uint8Array(length));
