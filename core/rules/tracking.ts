import { autoCloseAt, type ShiftTimes } from './checkIn';
import type { AttendanceRecord } from './punches';
import { DAY, MINUTE, toInstant, type Instant } from './time';

export const PING_INTERVAL = 2 * MINUTE;
export const PING_LIFE = 30 * DAY;
export const PINGS_PER_REQUEST = 200;

/** The time in which positions may be taken, including both ends. */
export interface TrackedTime {
  since: Instant;
  until: Instant;
}

/** From check-in to check-out, and never beyond the time of closing automatically. */
export function trackedTime(
  shift: Pick<ShiftTimes, 'endsAt'>,
  record: Pick<AttendanceRecord, 'checkInAt' | 'checkOutAt' | 'correctedOutAt'>,
): TrackedTime {
  const closedAt = record.checkOutAt ?? record.correctedOutAt;
  return {
    since: toInstant(record.checkInAt),
    until: Math.min(autoCloseAt(shift), closedAt ? toInstant(closedAt) : Infinity),
  };
}

export const isTracked = ({ since, until }: TrackedTime, at: Instant): boolean =>
  since <= at && at <= until;

/** It measures both ways, so that a clock that is put back does not silence tracking. */
export const isPingDue = (lastPingAt: Instant | null, at: Instant): boolean =>
  lastPingAt === null || Math.abs(at - lastPingAt) >= PING_INTERVAL;

/** Whether several consecutive pings have been missed, so the worker may have moved. */
export const isPositionStale = (position: { at: string }, now: Instant): boolean =>
  now - toInstant(position.at) > 5 * PING_INTERVAL;
