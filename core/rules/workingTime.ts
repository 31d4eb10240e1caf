import { HOUR, isWithin, overlaps, type DateRange, type LocalDate, type Span } from './time';

/** An agency's limits. Each is off while it is null. */
export interface WorkingTimeLimits {
  minRestHours: number | null;
  weeklyHoursCap: number | null;
}

/** What a plan's review points out where the agency has set no limit of its own. */
export const ADVISED_LIMITS = { minRestHours: 11, weeklyHoursCap: 48 } as const;

/** The most that either setting may be. */
export const HIGHEST_LIMITS = { minRestHours: 24, weeklyHoursCap: 168 } as const;

/** A shift's time, with the local start date to which it wholly belongs. */
export interface DatedSpan extends Span {
  date: LocalDate;
}

export const lengthOf = ({ start, end }: Span): number => end - start;

/** The milliseconds between two shifts of different working days. A split shift needs no rest. */
export const restBetween = (a: DatedSpan, b: DatedSpan): number =>
  a.date === b.date || overlaps(a, b) ? Infinity : Math.max(a.start - b.end, b.start - a.end);

export const isShortRest = (a: DatedSpan, b: DatedSpan, minRestHours: number | null): boolean =>
  minRestHours !== null && restBetween(a, b) < Math.round(minRestHours * HOUR);

/** The most milliseconds that somebody may work in a week: the lower of the two caps. */
export const weeklyAllowance = (agencyCap: number | null, ownCap: number | null): number =>
  Math.round(Math.min(agencyCap ?? Infinity, ownCap ?? Infinity) * HOUR);

/** The milliseconds of those shifts in the week that count. */
export function timeInWeek<Shift extends DatedSpan>(
  shifts: readonly Shift[],
  week: DateRange,
  counts: (shift: Shift) => boolean = () => true,
): number {
  let time = 0;
  for (const shift of shifts) {
    if (isWithin(shift.date, week) && counts(shift)) time += lengthOf(shift);
  }
  return time;
}

/** A field is null if the advised limit is met, or if the agency has set its own. */
export interface WorkingTimeWarning {
  weekHours: number | null;
  restHours: number | null;
}

/** Checks `shift` against `ADVISED_LIMITS`. `schedule` is all of the worker's shifts, including it. */
export function getWorkingTimeWarning(
  shift: DatedSpan,
  week: DateRange,
  schedule: readonly DatedSpan[],
  limits: WorkingTimeLimits,
): WorkingTimeWarning | null {
  const weekHours = timeInWeek(schedule, week) / HOUR;
  const restHours = Math.min(...schedule.map((other) => restBetween(other, shift))) / HOUR;
  const isLongWeek = limits.weeklyHoursCap === null && weekHours > ADVISED_LIMITS.weeklyHoursCap;
  const hasShortRest = limits.minRestHours === null && restHours < ADVISED_LIMITS.minRestHours;
  if (!isLongWeek && !hasShortRest) return null;
  return { weekHours: isLongWeek ? weekHours : null, restHours: hasShortRest ? restHours : null };
}
