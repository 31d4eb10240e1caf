import type { Decimal } from './money';
import { isWithin, SUPPORTED_DATES, toIso, type LocalDate, type LocalTime } from './time';

/** What typed text means: one value, two that it could equally be, or nothing. */
export type Reading<Value> = { value: Value } | { either: [Value, Value] } | undefined;

export type DecimalMark = '.' | ',';
export type DateOrder = 'dmy' | 'mdy' | 'ymd';

export const decimalMarkOf = (locale: string): DecimalMark =>
  new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';

export function dateOrderOf(locale: string): DateOrder {
  const sample = new Intl.DateTimeFormat(locale, { timeZone: 'UTC' }).format(
    Date.UTC(2033, 10, 22),
  );
  if (sample.indexOf('33') < sample.indexOf('22')) return 'ymd';
  return sample.indexOf('11') < sample.indexOf('22') ? 'mdy' : 'dmy';
}

const NUMBER = /^(\d*|[1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;
const ONE_MARK_THEN_THREE_DIGITS = /^([1-9]\d{0,2})([.,])(\d{3})$/;

/**
 * Reads `12,50`, `12.50`, `1.234,50` and `€ 1,234.50` in any locale. Only `1,234` depends on it:
 * with the locale's own decimal mark it is a fraction, and with the other mark it is ambiguous.
 */
export function readDecimal(typed: string, mark: DecimalMark): Reading<Decimal> {
  const signed = typed.replace(/^\s*[€$£¥]|[€$£¥]\s*$/g, '').trim();
  const sign = /^[-−]/.test(signed) ? '-' : '';
  const text = signed.slice(sign.length).replace(/\s/g, ' ');

  const [, before, onlyMark, after] = ONE_MARK_THEN_THREE_DIGITS.exec(text) ?? [];
  if (onlyMark) {
    const fraction = `${sign}${before}.${after}`;
    return onlyMark === mark
      ? { value: fraction }
      : { either: [`${sign}${before}${after}`, fraction] };
  }

  const [match, whole = '', groupMark, decimalMark, decimals] = NUMBER.exec(text) ?? [];
  if (!match || !/\d/.test(text) || (groupMark && groupMark === decimalMark)) return undefined;
  const digits = whole.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return { value: `${sign}${digits}${decimals ? `.${decimals}` : ''}` };
}

/** A whole number has no fraction, so `1.500` and `1,500` are both fifteen hundred. */
export function readInteger(typed: string): Reading<number> {
  const text = typed.trim();
  return /^-?(\d{1,15}|[1-9]\d{0,2}([.,\s'’]\d{3}){1,4})$/.test(text)
    ? { value: Number(text.replace(/[^\d-]/g, '')) }
    : undefined;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Reads `9`, `930`, `9.30`, `9h30`, `9:30 pm` and `24:00`. */
export function readTime(typed: string): Reading<LocalTime> {
  const match = /^(\d{1,2})(?:[:.,h ]?(\d\d)|h)?\s*(?:([ap])\.?\s*(?:m\.?)?)?$/.exec(
    typed.trim().toLowerCase(),
  );
  if (!match) return undefined;
  const [, typedHours, typedMinutes = '0', half] = match;
  let hours = Number(typedHours);
  const minutes = Number(typedMinutes);
  if (half) {
    if (hours < 1 || hours > 12) return undefined;
    hours = (hours % 12) + (half === 'p' ? 12 : 0);
  }
  if (minutes > 59 || hours * 60 + minutes > 24 * 60) return undefined;
  return { value: `${twoDigits(hours)}:${twoDigits(minutes)}` };
}

function dateParts(text: string, order: DateOrder): string[] {
  const packed = order === 'ymd' ? /^(\d{4}|\d\d)(\d\d)(\d\d)$/ : /^(\d\d)(\d\d)(\d{4}|\d\d)$/;
  return packed.exec(text)?.slice(1) ?? text.split(/[\s/.,-]+/).filter(Boolean);
}

/** Reads a date in the locale's order, with any separator or none, or in ISO order. */
export function readDate(typed: string, order: DateOrder): Reading<LocalDate> {
  const parts = dateParts(typed.trim(), order);
  if (parts.length !== 3) return undefined;
  const layout = parts[0]?.length === 4 ? 'ymd' : order;
  const [year = '', month = '', day = ''] = ['y', 'm', 'd'].map(
    (part) => parts[layout.indexOf(part)],
  );
  const date = `${year.length === 2 ? `20${year}` : year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!/^\d{4}-\d\d-\d\d$/.test(date) || !isWithin(date, SUPPORTED_DATES)) return undefined;
  const midnight = Date.parse(date);
  return !Number.isNaN(midnight) && toIso(midnight).startsWith(date) ? { value: date } : undefined;
}

/** A date as `readDate` reads it back. */
export function writeDate(date: LocalDate, order: DateOrder): string {
  const [year, month, day] = date.split('-');
  return { dmy: `${day}/${month}/${year}`, mdy: `${month}/${day}/${year}`, ymd: date }[order];
}
