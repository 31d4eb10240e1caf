import Big from 'big.js';
import type { Decimal } from './money';
import type { ShiftTerms } from './shiftPlan';
import { overlaps, spanOf, type Instant, type LocalDate } from './time';

interface TimedShift {
  date: LocalDate;
  startsAt: string;
  endsAt: string;
}

/**
 * Whether a shift on which people have checked in still holds their work. It may start or end at
 * another time, as when a party runs late, but not move away from them or to another day's pay.
 */
export function holdsWorkedTime(
  before: TimedShift,
  after: TimedShift,
  lastCheckIn: Instant,
): boolean {
  const [was, is] = [spanOf(before), spanOf(after)];
  return (
    after.date === before.date && overlaps(was, is) && is.end >= Math.min(lastCheckIn, was.end)
  );
}

export const isSameRate = (a: Decimal | null, b: Decimal | null): boolean =>
  a === null || b === null ? a === b : new Big(a).eq(b);

export const changesPay = (before: ShiftTerms, after: ShiftTerms): boolean =>
  before.jobTitleId !== after.jobTitleId ||
  before.unpaidBreakMin !== after.unpaidBreakMin ||
  !isSameRate(before.hourlyRate, after.hourlyRate);
