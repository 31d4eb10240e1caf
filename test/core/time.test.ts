import {
  addDays,
  addMonths,
  datesIn,
  daysBetween,
  HOUR,
  instantAt,
  isTimeZone,
  isWithin,
  localDate,
  localSpan,
  localTime,
  MINUTE,
  monthOf,
  overlaps,
  toIso,
  weekdayOf,
  weekOf,
} from '@salver/core/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyDate, anyZone } from './arbitraryTime';

const ROME = 'Europe/Rome';
const hoursOf = ({ start, end }) => (end - start) / HOUR;

test('a time that a clock change skips moves forward', () => {
  expect(localTime(instantAt('2027-03-28', '02:30', ROME), ROME)).toBe('03:30');
});

test('a time that a clock change repeats is the first', () => {
  expect(toIso(instantAt('2027-10-31', '02:30', ROME))).toBe('2027-10-31T00:30:00.000Z');
});

test('hours are elapsed time, across clock changes too', () => {
  expect(hoursOf(localSpan('2027-03-27', '22:00', '06:00', ROME))).toBe(7);
  expect(hoursOf(localSpan('2027-10-30', '22:00', '06:00', ROME))).toBe(9);
});

test('an end at 24:00 and an end at 00:00 are the same midnight', () => {
  expect(localSpan('2027-05-07', '18:00', '24:00', ROME)).toEqual(
    localSpan('2027-05-07', '18:00', '00:00', ROME),
  );
});

test('spans that touch do not overlap', () => {
  const lunch = localSpan('2027-05-07', '10:00', '15:00', ROME);
  expect(overlaps(lunch, localSpan('2027-05-07', '15:00', '21:00', ROME))).toBe(false);
  expect(overlaps(lunch, localSpan('2027-05-07', '14:59', '21:00', ROME))).toBe(true);
});

test('summer time is still known in the last year that can be entered', () => {
  expect(toIso(instantAt('2099-07-01', '18:00', ROME))).toBe('2099-07-01T16:00:00.000Z');
});

test('months keep to their own length', () => {
  expect(addMonths('2027-08-31', 6)).toBe('2028-02-29');
  expect(monthOf('2027-02-10')).toEqual({ from: '2027-02-01', to: '2027-02-28' });
});

test('a range includes both ends, and is empty when reversed', () => {
  expect(datesIn({ from: '2027-12-31', to: '2028-01-01' })).toEqual(['2027-12-31', '2028-01-01']);
  expect(datesIn({ from: '2027-05-09', to: '2027-05-07' })).toEqual([]);
});

test('only names from the zone database are time zones', () => {
  expect(['Asia/Kolkata', 'Rome', '', 'constructor'].filter(isTimeZone)).toEqual(['Asia/Kolkata']);
});

test('a week runs from Monday to Sunday and holds its date', () => {
  fc.assert(
    fc.property(anyDate, (date) => {
      const week = weekOf(date);
      expect([weekdayOf(week.from), weekdayOf(week.to)]).toEqual([1, 0]);
      expect(daysBetween(week.from, week.to)).toBe(6);
      expect(isWithin(date, week) && !isWithin(addDays(date, 7), week)).toBe(true);
    }),
  );
});

test('reading a clock and setting it again gives the first instant with that reading', () => {
  const anyInstant = fc
    .tuple(anyDate, fc.nat(24 * 60))
    .map(([date, minutes]) => Date.parse(date) + minutes * MINUTE);
  fc.assert(
    fc.property(anyInstant, anyZone, (instant, zone) => {
      const reading = (at) => [localDate(at, zone), localTime(at, zone)];
      const again = instantAt(...reading(instant), zone);
      expect(reading(again)).toEqual(reading(instant));
      expect(again).toBeLessThanOrEqual(instant);
    }),
    { numRuns: 500 },
  );
});
