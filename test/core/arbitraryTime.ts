import { addDays } from '@salver/core/rules/time';
import fc from 'fast-check';
import moment from 'moment-timezone';

export const anyDate = fc.nat(3650).map((days) => addDays('2024-01-01', days));

/** Any zone, and often one whose clocks change at midnight, by half an hour or for Ramadan. */
export const anyZone = fc.oneof(
  fc.constantFrom(...moment.tz.names()),
  fc.constantFrom('Europe/Rome', 'America/Santiago', 'Australia/Lord_Howe', 'Africa/Casablanca'),
);

/** Any quarter of an hour, and often one of the night, when clocks change. */
export const anyTime = fc
  .oneof(fc.nat(95), fc.nat(16))
  .map((quarter) => new Date(quarter * 15 * 60_000).toISOString().slice(11, 16));
