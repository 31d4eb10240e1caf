import moment from 'moment-timezone';

/** Milliseconds since 1970, as the rules count time. The API and the database use ISO strings. */
export type Instant = number;
/** A calendar date, `YYYY-MM-DD`. */
export type LocalDate = string;
/** A time on the clock, `HH:mm`. `24:00` is the end of the day. */
export type LocalTime = string;
/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** A stretch of time that excludes its end, so spans that touch do not overlap. */
export interface Span {
  start: Instant;
  end: Instant;
}

/** Dates, including both ends. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export interface Clock {
  now(): Instant;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The dates that Salver accepts anywhere. */
export const SUPPORTED_DATES: DateRange = { from: '2000-01-01', to: '2099-12-31' };
/** The weekdays in the order of a week, which runs from Monday to Sunday. */
export const WEEK: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 0];

export const toInstant = (iso: string): Instant => Date.parse(iso);
export const toIso = (instant: Instant): string => new Date(instant).toISOString();
export const spanOf = (record: { startsAt: string; endsAt: string }): Span => ({
  start: toInstant(record.startsAt),
  end: toInstant(record.endsAt),
});
export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

export const isTimeZone = (name: string): boolean => Boolean(moment.tz.zone(name)?.offsets);

/** The IANA zones named Area/Location, in alphabetical order. */
export const listTimeZones = (): string[] =>
  moment.tz.names().filter((name) => name.includes('/') && !name.startsWith('Etc/'));

function zoneNamed(name: string): moment.MomentZone {
  const zone = moment.tz.zone(name);
  if (!zone) throw new RangeError(`Unknown time zone: ${name}`);
  return zone;
}

/** The instant moved so that its UTC reading is what a clock in the zone shows. */
export const wallClock = (instant: Instant, zone: string): number =>
  instant - zoneNamed(zone).utcOffset(instant) * MINUTE;

export const localDate = (instant: Instant, zone: string): LocalDate =>
  toIso(wallClock(instant, zone)).slice(0, 10);

export const localTime = (instant: Instant, zone: string): LocalTime =>
  toIso(wallClock(instant, zone)).slice(11, 16);

export const minutesOfDay = (time: LocalTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** A time that a clock change skips moves forward, and one that it repeats is the first. */
export function instantAt(date: LocalDate, time: LocalTime, zone: string): Instant {
  const reading = Date.parse(date) + minutesOfDay(time) * MINUTE;
  return reading + zoneNamed(zone).parse(reading) * MINUTE;
}

/** The span from one clock time to another. An end before the start means the next day. */
export function localSpan(date: LocalDate, from: LocalTime, to: LocalTime, zone: string): Span {
  return {
    start: instantAt(date, from, zone),
    end: instantAt(to < from ? addDays(date, 1) : date, to, zone),
  };
}

export const addDays = (date: LocalDate, days: number): LocalDate =>
  toIso(Date.parse(date) + days * DAY).slice(0, 10);

export const addMonths = (date: LocalDate, months: number): LocalDate =>
  moment.utc(date).add(months, 'months').format('YYYY-MM-DD');

export const daysBetween = (from: LocalDate, to: LocalDate): number =>
  (Date.parse(to) - Date.parse(from)) / DAY;

export const weekdayOf = (date: LocalDate): Weekday => new Date(date).getUTCDay() as Weekday;

export function weekOf(date: LocalDate): DateRange {
  const from = addDays(date, -WEEK.indexOf(weekdayOf(date)));
  return { from, to: addDays(from, 6) };
}

export function monthOf(date: LocalDate): DateRange {
  const from = `${date.slice(0, 7)}-01`;
  return { from, to: addDays(addMonths(from, 1), -1) };
}

export const datesIn = ({ from, to }: DateRange): LocalDate[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

/** Whether untrusted text, such as a URL parameter, is a real date within `SUPPORTED_DATES`. */
export const isSupportedDate = (text: string | undefined): text is LocalDate =>
  text !== undefined &&
  moment.utc(text, 'YYYY-MM-DD', true).isValid() &&
  isWithin(text, SUPPORTED_DATES);

export const isWithin = (date: LocalDate, { from, to }: DateRange): boolean =>
  from <= date && date <= to;
