import {
  addDays,
  datesIn,
  instantAt,
  localDate,
  weekdayOf,
  type Instant,
  type LocalDate,
  type LocalTime,
  type Span,
  type Weekday,
} from './time';

/** A `to` before `from` runs past midnight into the next day. */
export interface AvailabilityWindow {
  from: LocalTime;
  to: LocalTime;
}

export type WeeklyAvailability = Partial<Record<Weekday, AvailabilityWindow[]>>;

/** The local dates that a span has any time on. One that ends at midnight leaves the next alone. */
export const datesTouched = ({ start, end }: Span, zone: string): LocalDate[] =>
  datesIn({ from: localDate(start, zone), to: localDate(end - 1, zone) });

/** Most people's windows share a few clock times, so each is converted once. */
function clockOf(date: LocalDate, zone: string): (time: LocalTime) => Instant {
  const instants = new Map<LocalTime, Instant>();
  return (time) => {
    let instant = instants.get(time);
    if (instant === undefined) instants.set(time, (instant = instantAt(date, time, zone)));
    return instant;
  };
}

/** Makes the test of whether somebody's windows, merged where they touch, cover the whole span. */
export function coverageTest(span: Span, zone: string): (weekly: WeeklyAvailability) => boolean {
  const dayBefore = addDays(localDate(span.start, zone), -1);
  const days = [dayBefore, ...datesTouched(span, zone)].map((date) => ({
    weekday: weekdayOf(date),
    today: clockOf(date, zone),
    tomorrow: clockOf(addDays(date, 1), zone),
  }));

  return (weekly) => {
    let covered = span.start;
    for (let before = -Infinity; before < covered;) {
      before = covered;
      for (const { weekday, today, tomorrow } of days) {
        for (const { from, to } of weekly[weekday] ?? []) {
          if (today(from) > covered) continue;
          covered = Math.max(covered, to < from ? tomorrow(to) : today(to));
          if (covered >= span.end) return true;
        }
      }
    }
    return false;
  };
}
