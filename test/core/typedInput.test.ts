import { formatFor } from '@salver/core/format';
import { addDays } from '@salver/core/rules/time';
import {
  dateOrderOf,
  decimalMarkOf,
  readDate,
  readDecimal,
  readInteger,
  readTime,
  writeDate,
} from '@salver/core/rules/typedInput';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const locales = fc.constantFrom(
  'en-GB',
  'en-US',
  'en-CA',
  'en-ZA',
  'en-IE',
  'es-ES',
  'es-MX',
  'es-US',
  'it-IT',
  'it-CH',
);

describe('amounts', () => {
  test.each([
    ['12,50', '12.50'],
    ['12.50', '12.50'],
    [' 12 ', '12'],
    ['012', '12'],
    [',5', '0.5'],
    ['12.', '12'],
    ['0,125', '0.125'],
    ['1.234,50', '1234.50'],
    ['1,234.50', '1234.50'],
    ['1 234,5', '1234.5'],
    ['1.234.567', '1234567'],
    ['€ 9,99', '9.99'],
    ['9,99€', '9.99'],
    ['-4,5', '-4.5'],
  ])('"%s" is %s in every locale', (typed, value) => {
    expect([readDecimal(typed, '.'), readDecimal(typed, ',')]).toEqual([{ value }, { value }]);
  });

  test('three digits after a mark that the locale uses for thousands are ambiguous', () => {
    expect(readDecimal('1,250', '.')).toEqual({ either: ['1250', '1.250'] });
    expect(readDecimal('1.250', ',')).toEqual({ either: ['1250', '1.250'] });
    expect(readDecimal('1,250', ',')).toEqual({ value: '1.250' });
  });

  test.each(['', '.', '-', 'ten', '1e3', '1,2,3', '1.234.5', '12 50', '1,23.4'])(
    '"%s" is no amount',
    (typed) => {
      expect(readDecimal(typed, '.')).toBeUndefined();
    },
  );

  test('an amount written in one locale reads the same in any other', () => {
    fc.assert(
      fc.property(fc.nat(), locales, locales, (cents, writer, reader) => {
        const typed = (cents / 100).toLocaleString(writer, { minimumFractionDigits: 2 });
        expect(readDecimal(typed, decimalMarkOf(reader))).toEqual({
          value: (cents / 100).toFixed(2),
        });
      }),
    );
  });

  test('a whole number may be grouped, but has no fraction', () => {
    expect(['1.500', '1,500', '1 500', '1500'].map(readInteger)).toEqual(
      Array(4).fill({ value: 1500 }),
    );
    expect(['1.5', '1,50', '', '2x'].map(readInteger)).toEqual(Array(4).fill(undefined));
  });
});

describe('times', () => {
  test.each([
    ['9', '09:00'],
    ['930', '09:30'],
    ['0930', '09:30'],
    ['9.30', '09:30'],
    ['9,30', '09:30'],
    ['18h', '18:00'],
    ['18h30', '18:30'],
    ['9:30 pm', '21:30'],
    ['9PM', '21:00'],
    ['12 am', '00:00'],
    ['12:15 p. m.', '12:15'],
    ['24:00', '24:00'],
  ])('"%s" is %s', (typed, value) => expect(readTime(typed)).toEqual({ value }));

  test.each(['', '9.5', '24:01', '25', '9:60', '13 pm', '0 am', 'noon'])(
    '"%s" is no time',
    (typed) => {
      expect(readTime(typed)).toBeUndefined();
    },
  );

  test('a time reads back as any locale shows it', () => {
    fc.assert(
      fc.property(fc.nat(24 * 60 - 1), locales, (minutes, locale) => {
        const value = new Date(minutes * 60_000).toISOString().slice(11, 16);
        expect(readTime(formatFor(locale).clockTime(value))).toEqual({ value });
      }),
    );
  });
});

describe('dates', () => {
  test.each(['7/5/2027', '07.05.27', '7-5-27', '7 5 2027', '07052027', '070527', '2027-05-07'])(
    '"%s" is 7 May 2027 where the day comes first',
    (typed) => {
      expect(readDate(typed, 'dmy')).toEqual({ value: '2027-05-07' });
    },
  );

  test.each(['', '7/5', '31/4/2027', '29/2/2027', '5/13/2027', '1/1/1999', '1/1/202', 'a/b/c'])(
    '"%s" is no date',
    (typed) => {
      expect(readDate(typed, 'dmy')).toBeUndefined();
    },
  );

  test('a date reads back from the field, from the locale and from ISO', () => {
    fc.assert(
      fc.property(fc.nat(36_500), locales, (days, locale) => {
        const value = addDays('2000-01-01', days);
        const order = dateOrderOf(locale);
        for (const typed of [
          writeDate(value, order),
          formatFor(locale).date(value, 'numeric'),
          value,
        ]) {
          expect(readDate(typed, order)).toEqual({ value });
        }
      }),
    );
  });
});
