import { checkInOpensAt, isCheckInOpen } from './checkIn';
import { canCheckOut, needsCheckIn, recordAt, type Direction } from './punches';
import type { RosterEntry } from './roster';
import { HOUR, toInstant, type Instant } from './time';

/** How long a shift remains the current one after its check-out. */
const SUMMARY_DURATION = 2 * HOUR;
/** How long after its end a shift with no check-out takes precedence over the next shift. */
const MISSED_CHECK_OUT_DURATION = 12 * HOUR;

/** Whether the attendance is open at `now`, whether or not the auto-close job has run. */
export const isCheckedIn = ({ attendance, booking }: RosterEntry, now: Instant): boolean =>
  attendance !== null &&
  attendance.claim !== 'rejected' &&
  recordAt(attendance, booking, now).status === 'open';

/** Whether the worker is still booked and has no valid check-in. */
export const isAwaitingCheckIn = ({ attendance, booking }: RosterEntry): boolean =>
  booking.booked && !booking.cancelled && needsCheckIn(attendance);

export const isUpcoming = (entry: RosterEntry, now: Instant): boolean =>
  isAwaitingCheckIn(entry) && now < checkInOpensAt(entry.booking);

/** Returns the punch that can be made on `entry` at `now`, or null if there is none. */
export function getNextDirection(entry: RosterEntry, now: Instant): Direction | null {
  if (entry.attendance && canCheckOut(entry.attendance)) return 'out';
  return isAwaitingCheckIn(entry) && isCheckInOpen(entry.booking, now) ? 'in' : null;
}

/** Whether a roll call can include `entry`. With `scheduled`, a check-in is allowed after the end. */
export function canIncludeInRollCall(
  entry: RosterEntry,
  { direction, scheduled }: { direction: Direction; scheduled: boolean },
  now: Instant,
): boolean {
  if (direction === 'in' && scheduled) return isAwaitingCheckIn(entry) && !isUpcoming(entry, now);
  return getNextDirection(entry, now) === direction;
}

function isRecentlyCheckedOut({ attendance }: RosterEntry, now: Instant): boolean {
  if (!attendance?.checkOutAt) return false;
  return now < toInstant(attendance.checkOutAt) + SUMMARY_DURATION;
}

/** Returns the entry that a worker most likely needs at `now`. `roster` is sorted by start time. */
export function getCurrentEntry<Entry extends RosterEntry>(
  roster: readonly Entry[],
  now: Instant,
): Entry | undefined {
  const missedCheckOuts = roster.filter((entry) => getNextDirection(entry, now) === 'out');
  return (
    roster.find((entry) => isCheckedIn(entry, now)) ??
    roster.find((entry) => getNextDirection(entry, now) === 'in') ??
    roster.findLast((entry) => isRecentlyCheckedOut(entry, now)) ??
    missedCheckOuts.findLast(
      ({ booking }) => now <= toInstant(booking.endsAt) + MISSED_CHECK_OUT_DURATION,
    ) ??
    roster.find((entry) => isUpcoming(entry, now)) ??
    missedCheckOuts.at(-1)
  );
}
