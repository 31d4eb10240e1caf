import {
  addDays,
  addMonths,
  datesIn,
  localDate,
  weekdayOf,
  type DateRange,
  type Instant,
  type LocalDate,
  type Weekday,
} from './time';

export const SERIES_MONTHS_AHEAD = 6;

/** Weekly, on these days, from one date until another. Both dates are included. */
export interface Recurrence {
  weekdays: Weekday[];
  from: LocalDate;
  until: LocalDate;
}

/** The last date for which a series has shifts. It moves on at midnight UTC, for every agency. */
export const seriesHorizon = (now: Instant): LocalDate =>
  addMonths(localDate(now, 'UTC'), SERIES_MONTHS_AHEAD);

export const earlier = (a: LocalDate, b: LocalDate): LocalDate => (a < b ? a : b);
export const later = (a: LocalDate, b: LocalDate): LocalDate => (a > b ? a : b);

const fallsOn = ({ weekdays, from, until }: Recurrence, date: LocalDate): boolean =>
  from <= date && date <= until && weekdays.includes(weekdayOf(date));

/** The recurrence's dates within a range. */
export const recurringDates = (recurrence: Recurrence, range: DateRange): LocalDate[] =>
  datesIn({
    from: later(recurrence.from, range.from),
    to: earlier(recurrence.until, range.to),
  }).filter((date) => fallsOn(recurrence, date));

/** Whether the recurrence has a date on or after this one. */
export function recursFrom(recurrence: Recurrence, date: LocalDate): boolean {
  const from = later(recurrence.from, date);
  return recurringDates(recurrence, { from, to: addDays(from, 6) }).length > 0;
}

/**
 * What new weekdays or a new last date mean for the shifts in a range. Only the difference counts,
 * so that a shift which was cancelled or moved on its own stays as it was left.
 */
export function recurrenceChange(
  before: Recurrence,
  after: Recurrence,
  range: DateRange,
): { added: LocalDate[]; drops(date: LocalDate): boolean } {
  return {
    added: recurringDates(after, range).filter((date) => !fallsOn(before, date)),
    drops: (date) =>
      (date > after.until && after.until < before.until) ||
      (fallsOn(before, date) && !fallsOn(after, date)),
  };
}
