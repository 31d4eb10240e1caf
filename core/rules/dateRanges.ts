import { unique } from '../collections';
import { addDays, type DateRange, type LocalDate } from './time';

/** Groups `dates` into the fewest ranges of consecutive days, in ascending order. */
export function groupConsecutiveDates(dates: readonly LocalDate[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of unique(dates).sort()) {
    const lastRange = ranges.at(-1);
    if (lastRange && addDays(lastRange.to, 1) === date) lastRange.to = date;
    else ranges.push({ from: date, to: date });
  }
  return ranges;
}
