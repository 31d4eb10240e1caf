import type { Format } from '@salver/core/format';
import type { WeeklyAvailability } from '@salver/core/rules/availability';
import { WEEK } from '@salver/core/rules/time';

/** Formats a week for one spreadsheet cell, as in "Sat 06:00–03:00, Sun 06:00–03:00". */
export const formatAvailability = (availability: WeeklyAvailability, format: Format): string =>
  WEEK.flatMap((day) =>
    (availability[day] ?? []).map(({ from, to }) => `${format.weekday(day)} ${from}–${to}`),
  ).join(', ');
