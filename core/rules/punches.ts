import { Refusal } from '../api/refusal';
import { unique } from '../collections';
import type { ReviewFlag } from './attendanceFlags';
import {
  autoCloseAt,
  checkInRefusal,
  CLOCK_TOLERANCE,
  isLate,
  whereabouts,
  type Booking,
  type CheckInRefusal,
} from './checkIn';
import type { Fix } from './geo';
import { counts } from './presence';
import { toInstant, toIso, type Instant } from './time';

export const DIRECTIONS = ['in', 'out'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const MOST_IN_ROLL_CALL = 1000;

export interface Punch {
  direction: Direction;
  /** The device's time, at which the punch is judged. */
  at: Instant;
  fix: Fix | null;
  offline?: boolean;
  /** The worker says that they are at the venue, whatever the distance. */
  claim?: boolean;
  byOrganiser?: boolean;
  /** Part of a roll call of several people, which one changed booking must not undo. */
  ofMany?: boolean;
  skewed?: boolean;
}

export interface AttendanceRecord {
  status: 'open' | 'closed' | 'approved';
  checkInAt: string;
  checkOutAt: string | null;
  /** Salver wrote the check-out, so a person's own may still replace it. */
  outAutomatic: boolean;
  corrected: boolean;
  correctedInAt: string | null;
  correctedOutAt: string | null;
  late: boolean;
  offlineRecorded: boolean;
  flags: ReviewFlag[];
  claim: 'pending' | 'accepted' | 'rejected' | null;
  claimCause: CheckInRefusal | null;
  /** Punches that arrived when they could no longer change the row. */
  extraPunches: { kind: Direction; at: string }[];
}

/** What a punch meets. */
export interface Situation {
  booking: Booking;
  record: AttendanceRecord | null;
  /** The shift's day is in a finalized pay period. */
  locked?: boolean;
  /** The worker's open attendance on another shift. */
  elsewhere?: { record: AttendanceRecord; endsAt: string } | null;
}

export interface PunchOutcome {
  record: AttendanceRecord;
  /** Whether the punch became the row's own check-in or check-out. */
  taken: boolean;
  /** The other shift's row, where this check-in has closed it. */
  elsewhere?: AttendanceRecord;
}

/** The time that counts: a correction's, or else the recorded one. */
export const timeOf = (record: AttendanceRecord, direction: Direction): string | null =>
  direction === 'in'
    ? (record.correctedInAt ?? record.checkInAt)
    : (record.correctedOutAt ?? record.checkOutAt);

const isReviewed = (record: AttendanceRecord): boolean =>
  record.status === 'approved' || record.corrected;

export const canCheckOut = (record: AttendanceRecord): boolean =>
  record.claim !== 'rejected' &&
  (record.status === 'open' || (record.outAutomatic && !isReviewed(record)));

export const needsCheckIn = (record: AttendanceRecord | null): boolean =>
  record === null || (record.claim === 'rejected' && !isReviewed(record));

function flagged(
  record: AttendanceRecord,
  raised: Partial<Record<ReviewFlag, boolean>>,
): AttendanceRecord {
  const flags = (Object.keys(raised) as ReviewFlag[]).filter((flag) => raised[flag]);
  return { ...record, flags: unique([...record.flags, ...flags]) };
}

const closedAutomatically = (record: AttendanceRecord, at: Instant): AttendanceRecord =>
  flagged(
    { ...record, status: 'closed', checkOutAt: toIso(at), outAutomatic: true },
    { auto_closed: true },
  );

/** The record as it stands by now, whether or not the job that closes it has run. */
export const recordAt = (
  record: AttendanceRecord,
  shift: { endsAt: string },
  now: Instant,
): AttendanceRecord =>
  record.status === 'open' && now >= autoCloseAt(shift)
    ? closedAutomatically(record, autoCloseAt(shift))
    : record;

function withExtra(record: AttendanceRecord, kind: Direction, at: Instant): AttendanceRecord {
  const standing = timeOf(record, kind);
  const differs = standing !== null && Math.abs(toInstant(standing) - at) > CLOCK_TOLERANCE;
  const extraPunches = [...record.extraPunches, { kind, at: toIso(at) }];
  return flagged({ ...record, extraPunches }, { conflict: differs && record.claim !== 'rejected' });
}

const keptAside = (record: AttendanceRecord, { direction, at }: Punch): PunchOutcome => ({
  record: withExtra(record, direction, at),
  taken: false,
});

/** Whether a check-in that the rules refuse is kept for an organiser to settle. */
function mayClaim(punch: Punch, cause: CheckInRefusal): boolean {
  if (punch.offline) return true;
  if (cause === 'too_far') return punch.claim === true;
  return punch.ofMany === true && (cause === 'not_booked' || cause === 'check_in_cancelled');
}

function opened(booking: Booking, punch: Punch): AttendanceRecord {
  const { at, fix } = punch;
  const refusal = checkInRefusal(booking, at, fix);
  if (refusal && !mayClaim(punch, refusal.key)) throw new Refusal(refusal.key, refusal.facts);
  const located = fix !== null && whereabouts(fix, booking.venue).side !== 'unclear';
  const record: AttendanceRecord = {
    status: 'open',
    checkInAt: toIso(at),
    checkOutAt: null,
    outAutomatic: false,
    corrected: false,
    correctedInAt: null,
    correctedOutAt: null,
    late: isLate(booking, booking.graceMin, at),
    offlineRecorded: punch.offline ?? false,
    flags: [],
    claim: refusal && 'pending',
    claimCause: refusal && refusal.key,
    extraPunches: [],
  };
  return flagged(record, {
    no_location: !located && !punch.byOrganiser,
    clock_skew: punch.skewed,
    claim: refusal !== null,
  });
}

/** A check-in takes the place of a claim, so that rejecting the claim cannot cost the check-in. */
function inPlaceOf(claim: AttendanceRecord, fresh: AttendanceRecord): AttendanceRecord {
  const { checkInAt, checkOutAt, outAutomatic, extraPunches } = claim;
  if (claim.claim === 'rejected') return fresh;
  const record = withExtra({ ...fresh, extraPunches }, 'in', toInstant(checkInAt));
  if (checkOutAt === null || outAutomatic) return record;
  return checkOutAt >= fresh.checkInAt
    ? { ...record, status: 'closed', checkOutAt }
    : withExtra(record, 'out', toInstant(checkOutAt));
}

/** A worker has one open attendance, so the earlier of two is closed, for review. */
function besideOther(
  record: AttendanceRecord,
  { booking, elsewhere }: Situation,
  punch: Punch,
): PunchOutcome {
  if (!elsewhere || record.status !== 'open') return { record, taken: true };
  const lapsed = punch.at >= autoCloseAt(elsewhere);
  if (!lapsed && !punch.offline && !punch.byOrganiser) throw new Refusal('still_checked_in');
  const otherSince = toInstant(elsewhere.record.checkInAt);
  if (punch.at < otherSince) {
    const until = Math.max(punch.at, Math.min(otherSince, autoCloseAt(booking)));
    return { record: closedAutomatically(record, until), taken: true };
  }
  const until = Math.min(punch.at, autoCloseAt(elsewhere));
  return { record, taken: true, elsewhere: closedAutomatically(elsewhere.record, until) };
}

function checkIn(situation: Situation, punch: Punch): PunchOutcome {
  const { booking, record, locked } = situation;
  if (record && (counts(record) || isReviewed(record) || locked)) return keptAside(record, punch);
  const fresh = opened(booking, punch);
  if (record?.claim === 'pending' && fresh.claim) return keptAside(record, punch);
  return besideOther(record ? inPlaceOf(record, fresh) : fresh, situation, punch);
}

function checkOut({ booking, record, locked }: Situation, punch: Punch): PunchOutcome {
  if (!record) throw new Refusal('not_checked_in');
  // An open row takes its check-out even in a locked period, since nothing of it has been paid.
  const frozen = locked && record.status !== 'open';
  if (frozen || !canCheckOut(record)) return keptAside(record, punch);
  const closed: AttendanceRecord = {
    ...recordAt(record, booking, punch.at),
    status: 'closed',
    checkOutAt: toIso(punch.at),
    outAutomatic: false,
    offlineRecorded: record.offlineRecorded || (punch.offline ?? false),
  };
  const backwards = punch.at < toInstant(record.checkInAt);
  return { record: flagged(closed, { clock_skew: punch.skewed || backwards }), taken: true };
}

/** What a punch makes of a row, on the device and on the server alike. It throws a `Refusal`. */
export const applyPunch = (situation: Situation, punch: Punch): PunchOutcome =>
  punch.direction === 'in' ? checkIn(situation, punch) : checkOut(situation, punch);

/** A roll call taken after the fact may stand for the scheduled start or end instead. */
export function asScheduled(punch: Punch, { booking, record }: Situation): Punch {
  const scheduled =
    punch.direction === 'in'
      ? toInstant(booking.startsAt)
      : Math.max(toInstant(booking.endsAt), record ? toInstant(record.checkInAt) : 0);
  return { ...punch, at: Math.min(punch.at, scheduled) };
}
