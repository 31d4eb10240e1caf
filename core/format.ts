import { remembered } from './remembered';
import { minorDigits, type Decimal } from './rules/money';
import {
  MINUTE,
  minutesOfDay,
  toInstant,
  wallClock,
  type DateRange,
  type Instant,
  type LocalDate,
  type LocalTime,
  type Weekday,
} from './rules/time';

const DATE_STYLES = {
  /** 07/05/2027 */
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  /** 7 May */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 7 May 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Fri 7 May */
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Friday 7 May 2027 */
  long: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** Sept */
  shortMonth: { month: 'short' },
  /** May 2027 */
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const STYLES = {
  ...DATE_STYLES,
  time: { timeStyle: 'short' },
  shortDay: { weekday: 'short' },
  longDay: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Writes values as a locale does, for screens, e-mails and documents alike. */
export interface Format {
  locale: string;
  date(date: LocalDate, style?: DateStyle): string;
  dateRange(range: DateRange): string;
  weekday(day: Weekday, width?: 'short' | 'long'): string;
  clockTime(time: LocalTime): string;
  time(at: Instant | string, zone: string): string;
  timeRange(span: { startsAt: string; endsAt: string }, zone: string): string;
  dateTime(at: Instant | string, zone: string): string;
  number(value: number, maxDecimals?: number): string;
  /** A share from 0 to 1. */
  percent(share: number): string;
  hours(hours: number): string;
  distance(metres: number): string;
  /** An amount or a rate. A rate keeps any decimals that it has beyond the minor unit. */
  money(amount: Decimal, currency: string): string;
}

export const formatFor: (locale: string) => Format = remembered((locale): Format => {
  const dates = remembered(
    (style) =>
      new Intl.DateTimeFormat(locale, { ...STYLES[style as keyof typeof STYLES], timeZone: 'UTC' }),
  );
  const numbers = remembered(
    (digits) => new Intl.NumberFormat(locale, { maximumFractionDigits: Number(digits) }),
  );
  const amounts = remembered(
    (currency) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: minorDigits(currency),
        maximumFractionDigits: 4,
      }),
  );
  const write = (style: keyof typeof STYLES, reading: number): string =>
    dates(style).format(reading);
  const reading = (at: Instant | string, zone: string): number =>
    wallClock(typeof at === 'string' ? toInstant(at) : at, zone);

  const format: Format = {
    locale,
    date: (date, style = 'medium') => write(style, Date.parse(date)),
    dateRange({ from, to }) {
      if (from === to) return format.date(from);
      const sameYear = from.slice(0, 4) === to.slice(0, 4);
      return `${format.date(from, sameYear ? 'dayMonth' : 'medium')} – ${format.date(to)}`;
    },
    // 1 January 2023 was a Sunday.
    weekday: (day, width = 'short') => write(`${width}Day`, Date.UTC(2023, 0, 1 + day)),
    clockTime: (time) => write('time', minutesOfDay(time) * MINUTE),
    time: (at, zone) => write('time', reading(at, zone)),
    timeRange: (span, zone) =>
      `${format.time(span.startsAt, zone)} – ${format.time(span.endsAt, zone)}`,
    dateTime: (at, zone) => `${write('dayMonth', reading(at, zone))}, ${format.time(at, zone)}`,
    number: (value, maxDecimals = 2) => numbers(String(maxDecimals)).format(value),
    percent: (share) => `${format.number(share * 100, 1)}%`,
    hours: (hours) => `${format.number(hours)}\u00a0h`,
    distance: (metres) =>
      Math.round(metres) < 1000
        ? `${format.number(metres, 0)}\u00a0m`
        : `${format.number(metres / 1000, 1)}\u00a0km`,
    money: (amount, currency) => amounts(currency).format(Number(amount)),
  };
  return format;
});
