import type { Facts } from '../api/refusal';
import { distanceM, type Fix, type Point } from './geo';
import { HOUR, MINUTE, toInstant, type Instant } from './time';

export const CHECK_IN_OPENS_BEFORE = 30 * MINUTE;
export const CHECK_OUT_REMINDER_AFTER = 15 * MINUTE;
export const AUTO_CLOSE_AFTER = 2 * HOUR;
/** Two readings of one moment may differ by this much before a person has to look. */
export const CLOCK_TOLERANCE = 5 * MINUTE;
/** A fix as good as this is taken at its word, even right at the radius. */
const GOOD_FIX_M = 25;

export const CHECK_IN_REFUSALS = [
  'check_in_cancelled',
  'not_booked',
  'too_early',
  'check_in_closed',
  'too_far',
] as const;
export type CheckInRefusal = (typeof CHECK_IN_REFUSALS)[number];

export interface ShiftTimes {
  startsAt: string;
  endsAt: string;
}

/** One worker's place on one shift, as the rules of attendance need it. */
export interface Booking extends ShiftTimes {
  booked: boolean;
  cancelled: boolean;
  venue: Point & { radiusM: number; timeZone: string };
  radiusOverridden: boolean;
  graceMin: number;
}

export const checkInOpensAt = ({ startsAt }: Pick<ShiftTimes, 'startsAt'>): Instant =>
  toInstant(startsAt) - CHECK_IN_OPENS_BEFORE;

export const autoCloseAt = ({ endsAt }: Pick<ShiftTimes, 'endsAt'>): Instant =>
  toInstant(endsAt) + AUTO_CLOSE_AFTER;

export const isCheckInOpen = (shift: ShiftTimes, at: Instant): boolean =>
  checkInOpensAt(shift) <= at && at <= toInstant(shift.endsAt);

export const isLate = (
  { startsAt }: Pick<ShiftTimes, 'startsAt'>,
  graceMin: number,
  at: Instant,
): boolean => at > toInstant(startsAt) + graceMin * MINUTE;

export interface Whereabouts {
  distanceM: number;
  /** `unclear` is a fix too coarse to tell inside from outside. */
  side: 'inside' | 'outside' | 'unclear';
}

export function whereabouts(fix: Fix, venue: Point & { radiusM: number }): Whereabouts {
  const distance = Math.round(distanceM(fix, venue));
  const doubt = fix.accuracyM > GOOD_FIX_M ? fix.accuracyM : 0;
  if (distance + doubt <= venue.radiusM) return { distanceM: distance, side: 'inside' };
  return { distanceM: distance, side: distance - doubt > venue.radiusM ? 'outside' : 'unclear' };
}

/** Why a check-in at this time and place is not allowed, if it is not. No fix is no obstacle. */
export function checkInRefusal(
  booking: Booking,
  at: Instant,
  fix: Fix | null,
): { key: CheckInRefusal; facts?: Facts } | null {
  const { radiusM, timeZone } = booking.venue;
  if (booking.cancelled) return { key: 'check_in_cancelled' };
  if (!booking.booked) return { key: 'not_booked' };
  const opensAt = checkInOpensAt(booking);
  if (at < opensAt) return { key: 'too_early', facts: { opensAt, timeZone } };
  if (!isCheckInOpen(booking, at)) return { key: 'check_in_closed' };
  const place = fix && !booking.radiusOverridden ? whereabouts(fix, booking.venue) : null;
  if (place?.side !== 'outside') return null;
  return { key: 'too_far', facts: { distanceM: place.distanceM, radiusM } };
}

export interface DeviceTimes {
  at: Instant;
  /** The device's clock as it sent the record. */
  sentAt: Instant;
  /** The last server time that the device had seen when it made the record. */
  lastServerTime: Instant | null;
}

/** Whether the device's clock was wrong. A record that merely waited to be sent is not skewed. */
export const isSkewed = ({ at, sentAt, lastServerTime }: DeviceTimes, now: Instant): boolean =>
  Math.abs(sentAt - now) > CLOCK_TOLERANCE ||
  at - now > CLOCK_TOLERANCE ||
  (lastServerTime !== null && lastServerTime - at > CLOCK_TOLERANCE);
