import { isLate, type ShiftTimes } from './checkIn';
import type { AttendanceRecord } from './punches';
import { toInstant, type Instant } from './time';

export const PRESENCES = ['not_arrived', 'late', 'present', 'expected', 'absent'] as const;
export type Presence = (typeof PRESENCES)[number];

/** A claim is neither paid nor Present until an organiser accepts it. */
export const counts = ({ claim }: Pick<AttendanceRecord, 'claim'>): boolean =>
  claim === null || claim === 'accepted';

interface BookedPerson {
  attendance: Pick<AttendanceRecord, 'late' | 'claim'> | null;
  /** Replaced for not turning up. */
  noShow?: boolean;
}

export function presenceOf(
  shift: ShiftTimes,
  { attendance, noShow }: BookedPerson,
  graceMin: number,
  now: Instant,
): Presence {
  if (attendance && counts(attendance)) return attendance.late ? 'late' : 'present';
  if (noShow || now > toInstant(shift.endsAt)) return 'absent';
  return isLate(shift, graceMin, now) ? 'not_arrived' : 'expected';
}
