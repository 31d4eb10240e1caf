import type { ProblemKey } from '../api/refusal';
import { REVIEW_FLAGS } from './attendanceFlags';
import { CLOCK_TOLERANCE, type ShiftTimes } from './checkIn';
import { paidHours } from './hours';
import {
  addDays,
  addMonths,
  DAY,
  instantAt,
  localDate,
  localTime,
  MINUTE,
  monthOf,
  spanOf,
  toInstant,
  toIso,
  type DateRange,
  type Instant,
  type LocalDate,
  type LocalTime,
} from './time';

/** In list order, exceptions first. `absent` includes rejected claims. */
export const ROW_STATES = ['review', 'clean', 'open', 'absent', 'approved'] as const;
export type RowState = (typeof ROW_STATES)[number];

/** The stored review flags, and `overlap`, which is derived from the worker's other rows. */
export const ROW_ISSUES = [...REVIEW_FLAGS, 'overlap'] as const;
export type RowIssue = (typeof ROW_ISSUES)[number];

const BULK_CORRECTABLE_ISSUES: readonly RowIssue[] = ['auto_closed', 'no_location', 'overlap'];

export const TIMESHEET_PAGE_SIZE = 100;
/** The maximum number of rows in one response or one selection. */
export const MAX_TIMESHEET_ROWS = 3200;
export const MAX_NOTE_LENGTH = 500;

export const APPROVAL_BLOCKERS = [
  'period_locked',
  'claim_unsettled',
  'row_incomplete',
  'row_times_invalid',
  'row_overlaps',
] as const;
export type ApprovalBlocker = (typeof APPROVAL_BLOCKERS)[number];

/** `inAt` is null for an absence, and `outAt` also while the worker is checked in. */
export interface RowTimes {
  inAt: string | null;
  outAt: string | null;
}

export interface CorrectedTimes {
  inAt: string;
  outAt: string | null;
}

interface CorrectableRow extends RowTimes, ShiftTimes {
  outAutomatic: boolean;
}

interface ApprovalCandidate extends RowTimes, ShiftTimes {
  locked: boolean;
  claim: 'pending' | 'accepted' | 'rejected' | null;
  issues: readonly RowIssue[];
}

/** The paid hours of a row, or null until it has both times. */
export function getRowHours({
  inAt,
  outAt,
  breakMin,
}: RowTimes & { breakMin: number }): number | null {
  if (inAt === null || outAt === null) return null;
  return paidHours({ start: toInstant(inAt), end: toInstant(outAt) }, breakMin);
}

function isNearShift(at: string, shift: ShiftTimes): boolean {
  const { start, end } = spanOf(shift);
  return start - DAY <= toInstant(at) && toInstant(at) <= end + DAY;
}

/** Returns why the row cannot be approved, or null if it can. */
export function getApprovalBlocker(row: ApprovalCandidate): ApprovalBlocker | null {
  const { inAt, outAt } = row;
  if (row.locked) return 'period_locked';
  if (row.claim === 'pending' || row.claim === 'rejected') return 'claim_unsettled';
  if (inAt === null || outAt === null) return 'row_incomplete';
  const isReversed = toInstant(outAt) < toInstant(inAt);
  if (isReversed || !isNearShift(inAt, row) || !isNearShift(outAt, row)) return 'row_times_invalid';
  return row.issues.includes('overlap') ? 'row_overlaps' : null;
}

/** Validates times entered by a manager. Returns the first invalid field, or null. */
export function findTimeProblem(
  times: CorrectedTimes,
  shift: ShiftTimes,
  now: Instant,
): { field: keyof CorrectedTimes; key: ProblemKey } | null {
  for (const field of ['inAt', 'outAt'] as const) {
    const at = times[field];
    if (at === null) continue;
    if (!isNearShift(at, shift)) return { field, key: 'far_from_shift' };
    if (toInstant(at) > now + CLOCK_TOLERANCE) return { field, key: 'still_to_come' };
    if (toInstant(at) < toInstant(times.inAt)) return { field, key: 'ends_before_start' };
  }
  return null;
}

/** False for a row that a check-in to the next shift closed before its scheduled end. */
function isAutoClosedAfterEnd({ outAt, outAutomatic, endsAt }: CorrectableRow): boolean {
  return outAutomatic && outAt !== null && toInstant(outAt) > toInstant(endsAt);
}

/** Whether a bulk correction may end the row at its scheduled time and approve it. */
export function canEndAsScheduled(row: CorrectableRow & ApprovalCandidate): boolean {
  const needsDecision = row.issues.some((issue) => !BULK_CORRECTABLE_ISSUES.includes(issue));
  return isAutoClosedAfterEnd(row) && !needsDecision && !row.locked && row.claim !== 'rejected';
}

/** The initial values of a correction: the schedule replaces a missing, automatic or invalid time. */
export function proposeTimes(row: CorrectableRow): {
  inAt: string;
  outAt: string;
} {
  const inAt = row.inAt !== null && isNearShift(row.inAt, row) ? row.inAt : row.startsAt;
  const { outAt } = row;
  const isUsable = outAt !== null && isNearShift(outAt, row) && toInstant(outAt) >= toInstant(inAt);
  if (isUsable && !isAutoClosedAfterEnd(row)) return { inAt, outAt };
  return { inAt, outAt: toIso(Math.max(toInstant(row.endsAt), toInstant(inAt))) };
}

function listOccurrences(time: LocalTime, around: Instant, timeZone: string): Instant[] {
  const date = localDate(around, timeZone);
  return [-1, 0, 1].map((dayOffset) => instantAt(addDays(date, dayOffset), time, timeZone));
}

/**
 * Converts typed clock times to instants. The check-in is the occurrence nearest to the shift's
 * start, and the check-out the first occurrence from the check-in on. A time that still reads as
 * in `initial` keeps that instant, including its seconds.
 */
export function resolveClockTimes(
  { inTime, outTime }: { inTime: LocalTime; outTime: LocalTime | null },
  initial: CorrectedTimes,
  { startsAt, timeZone }: { startsAt: string; timeZone: string },
): CorrectedTimes {
  const readClock = (at: string): LocalTime => localTime(toInstant(at), timeZone);
  const shiftStart = toInstant(startsAt);
  const [nearestStart = shiftStart] = listOccurrences(inTime, shiftStart, timeZone).sort(
    (a, b) => Math.abs(a - shiftStart) - Math.abs(b - shiftStart),
  );
  const inAt = readClock(initial.inAt) === inTime ? initial.inAt : toIso(nearestStart);
  if (outTime === null) return { inAt, outAt: null };

  const start = toInstant(inAt);
  if (initial.outAt !== null && readClock(initial.outAt) === outTime) {
    const duration = toInstant(initial.outAt) - start;
    if (duration >= MINUTE) return { inAt, outAt: initial.outAt };
  }
  if (outTime === inTime) return { inAt, outAt: inAt };
  const end = listOccurrences(outTime, start, timeZone).find((at) => at >= start);
  return { inAt, outAt: toIso(end ?? start) };
}

/** The whole months from the oldest pending row to today, limited to the last twelve. */
export function getDefaultRange(oldestPendingDate: LocalDate, today: LocalDate): DateRange {
  const earliestDate = addMonths(today, -11);
  const start = oldestPendingDate < earliestDate ? earliestDate : oldestPendingDate;
  return { from: monthOf(start < today ? start : today).from, to: monthOf(today).to };
}
