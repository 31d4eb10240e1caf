import { sumOf } from '@salver/core/collections';
import { minorDigits } from '@salver/core/rules/money';
import { payTotals, priceWork, sumPartsByKind } from '@salver/core/rules/pay';
import { NO_PREMIUMS, premiumMeter } from '@salver/core/rules/premiums';
import {
  addDays,
  instantAt,
  localDate,
  localSpan,
  localTime,
  MINUTE,
  monthOf,
  SECOND,
  weekdayOf,
} from '@salver/core/rules/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyDate, anyTime, anyZone } from './arbitraryTime';

const FRIDAY = '2027-05-07';
const SATURDAY = '2027-05-08';

function buildTitle(hourlyRate, overrides = {}) {
  return {
    overtimeMultiplier: '1.5',
    dailyHoursBeforeOvertime: 8,
    rates: [{ fromDate: '2027-01-01', hourlyRate }],
    ownRates: new Map(),
    ...overrides,
  };
}

function buildRateBook({
  titles = { waiter: buildTitle('14.00') },
  premiums,
  holidays = [],
  currency = 'EUR',
} = {}) {
  return {
    currency,
    titles: new Map(Object.entries(titles)),
    premiumsOf: premiumMeter({ ...NO_PREMIUMS, ...premiums }, (date) => holidays.includes(date)),
  };
}

function buildWork(from, to, { date = FRIDAY, timeZone = 'Europe/Rome', ...overrides } = {}) {
  const defaults = { memberId: 'anna', jobTitleId: 'waiter', breakMin: 0, shiftRate: null };
  return { ...defaults, date, timeZone, ...localSpan(date, from, to, timeZone), ...overrides };
}

const priceRows = (rows, terms) => priceWork(buildRateBook(terms), rows).map(({ pay }) => pay);
const priceRow = (row, terms) => priceRows([row], terms)[0];
const getPartHours = (pay, kind) => pay.parts.find((part) => part.kind === kind)?.hours ?? 0;

describe('hours', () => {
  test.each([
    ['13:15', 0, 4.25],
    ['13:07', 29, 4],
    ['13:07', 30, 4.25],
  ])('09:00 to %s and %i seconds is %d hours', (to, seconds, expected) => {
    const work = buildWork('09:00', to);
    expect(priceRow({ ...work, end: work.end + seconds * SECOND }).hours).toBe(expected);
  });

  test('the duration is rounded, not the punches', () => {
    expect(priceRow(buildWork('09:07', '13:08')).hours).toBe(4);
  });

  test.each([
    ['2027-03-27', 7, '98.00'],
    ['2027-10-30', 9, '133.00'],
  ])('22:00 to 06:00 over the clock change after %s is %i hours', (date, hours, gross) => {
    expect(priceRow(buildWork('22:00', '06:00', { date }))).toMatchObject({ hours, gross });
  });

  test('a break longer than the work pays zero', () => {
    const pay = priceRow(buildWork('09:00', '09:20', { breakMin: 60 }));
    expect(pay).toMatchObject({ hours: 0, gross: '0.00', parts: [] });
  });
});

describe('amounts', () => {
  test.each([
    ['EUR', '12.10', '51.43'],
    ['JPY', '1050', '4463'],
    ['KWD', '1.234', '5.245'],
  ])('4.25 hours in %s at %s round half up to %s', (currency, rate, expected) => {
    const terms = { currency, titles: { waiter: buildTitle(rate) } };
    expect(priceRow(buildWork('09:00', '13:15'), terms).gross).toBe(expected);
  });

  test("overtime falls on the day's later row, at that row's rate", () => {
    const titles = { waiter: buildTitle('12.00'), bartender: buildTitle('16.00') };
    const rows = [
      buildWork('15:00', '21:00', { jobTitleId: 'bartender' }),
      buildWork('10:00', '15:00'),
    ];
    const amounts = priceRows(rows, { titles }).flatMap(({ parts }) =>
      parts.map((part) => part.amount),
    );
    expect(amounts).toEqual(['60.00', '48.00', '72.00']);
  });

  test('hours past midnight do not count toward overtime on the next day', () => {
    const rows = [buildWork('22:00', '04:00'), buildWork('12:00', '20:00', { date: SATURDAY })];
    expect(priceRows(rows).map((pay) => pay.overtimeHours)).toEqual([0, 0]);
  });

  test("another worker's hours do not count toward overtime", () => {
    const rows = [buildWork('06:00', '14:00'), buildWork('14:00', '22:00', { memberId: 'bruno' })];
    expect(priceRows(rows).map((pay) => pay.overtimeHours)).toEqual([0, 0]);
  });
});

describe('rates', () => {
  const waiter = buildTitle('14.00', {
    rates: [
      { fromDate: '2027-03-01', hourlyRate: '14.00' },
      { fromDate: '2027-05-01', hourlyRate: '15.00' },
    ],
    ownRates: new Map().set('anna', [
      { fromDate: '2027-06-01', hourlyRate: '17.00' },
      { fromDate: '2027-07-01', hourlyRate: null },
    ]),
  });

  test.each([
    ["the title's first rate applies backwards", { date: '2027-01-10' }, '14.00'],
    ['the old rate applies on the day before a change', { date: '2027-04-30' }, '14.00'],
    ['the new rate applies on the day of a change', { date: '2027-05-01' }, '15.00'],
    ["a worker's rate outranks the title's", { date: '2027-06-10' }, '17.00'],
    ["a shift's rate outranks the worker's", { date: '2027-06-10', shiftRate: '9.00' }, '9.00'],
    ["the title's rate returns when the worker's ends", { date: '2027-07-01' }, '15.00'],
  ])('%s', (_title, values, expected) => {
    const pay = priceRow(buildWork('22:00', '02:00', values), { titles: { waiter } });
    expect(pay.hourlyRate).toBe(expected);
  });
});

describe('premiums', () => {
  const premiums = { nightPercent: '20', sundayPercent: '30', holidayPercent: '50' };

  test('only the highest premium applies to each minute', () => {
    const pay = priceRow(buildWork('20:00', '02:00', { date: SATURDAY }), { premiums });
    expect(pay.parts).toEqual([
      { kind: 'base', hours: 6, rate: '14', amount: '84.00' },
      { kind: 'sunday', hours: 2, rate: '4.2', amount: '8.40' },
      { kind: 'night', hours: 2, rate: '2.8', amount: '5.60' },
    ]);
  });

  test('a holiday premium starts at midnight', () => {
    const pay = priceRow(buildWork('20:00', '03:00'), { premiums, holidays: [SATURDAY] });
    expect(getPartHours(pay, 'holiday')).toBe(3);
  });

  test('premium hours are capped at the paid hours', () => {
    const pay = priceRow(buildWork('22:00', '04:00', { breakMin: 30 }), { premiums });
    expect(getPartHours(pay, 'night')).toBe(5.5);
  });

  test('a premium is a share of the plain rate during overtime', () => {
    expect(priceRow(buildWork('14:00', '23:00'), { premiums }).gross).toBe('135.80');
  });

  test('premium hours match a count of quarter hours by the local clock', () => {
    const quarterCount = fc.integer({ min: 1, max: 80 });
    fc.assert(
      fc.property(anyDate, anyTime, anyZone, quarterCount, (date, time, timeZone, length) => {
        const start = instantAt(date, time, timeZone);
        const expected = { sunday: 0, night: 0 };
        for (let index = 0; index < length; index++) {
          const at = start + index * 15 * MINUTE;
          const clock = localTime(at, timeZone);
          if (weekdayOf(localDate(at, timeZone)) === 0) expected.sunday += 0.25;
          else if (clock >= '22:00' || clock < '06:00') expected.night += 0.25;
        }
        const work = buildWork(time, time, { date, timeZone, end: start + length * 15 * MINUTE });
        const pay = priceRow(work, { premiums });
        expect({ sunday: getPartHours(pay, 'sunday'), night: getPartHours(pay, 'night') }).toEqual(
          expected,
        );
      }),
      { numRuns: 300 },
    );
  });
});

describe('a random month', () => {
  const anyRate = fc
    .integer({ min: 1, max: 20_000_000 })
    .map((units) => (units / 10_000).toFixed(4));
  const anyRow = fc.record({
    dayOffset: fc.nat(27),
    time: anyTime,
    seconds: fc.nat(14 * 3600),
    breakMin: fc.nat(90),
    jobTitleId: fc.constantFrom('waiter', 'chef'),
  });
  const anyMonth = fc
    .record({
      month: anyDate.map(monthOf),
      timeZone: anyZone,
      currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
      rates: fc.tuple(anyRate, anyRate),
      threshold: fc.constantFrom(0, 7.6, 8),
      rows: fc.array(anyRow, { maxLength: 40, size: 'max' }),
    })
    .map(({ month, timeZone, currency, rates, threshold, rows }) => {
      const [waiter, chef] = rates.map((rate) =>
        buildTitle(rate, { dailyHoursBeforeOvertime: threshold }),
      );
      const premiums = { nightPercent: '12.5', sundayPercent: '33' };
      const work = rows.map(({ dayOffset, time, seconds, ...values }) => {
        const row = buildWork(time, time, {
          ...values,
          timeZone,
          date: addDays(month.from, dayOffset),
        });
        return { ...row, end: row.start + seconds * SECOND };
      });
      const priced = priceWork(
        buildRateBook({ currency, titles: { waiter, chef }, premiums }),
        work,
      );
      return { currency, threshold, priced, pays: priced.map(({ pay }) => pay) };
    });

  /** Parses a decimal string as an exact integer count of 10^-digits. */
  function toScaledInteger(decimal, digits) {
    const [whole, fraction = ''] = String(decimal).split('.');
    expect(fraction.length).toBeLessThanOrEqual(digits);
    return BigInt(whole + fraction.padEnd(digits, '0'));
  }

  const sumMinorUnits = (amounts, currency) =>
    amounts.reduce((sum, amount) => sum + toScaledInteger(amount, minorDigits(currency)), 0n);

  test('each line is hours × rate, rounded half up to the minor unit', () => {
    fc.assert(
      fc.property(anyMonth, ({ currency, pays }) => {
        const minorUnit = 10n ** BigInt(12 - minorDigits(currency));
        for (const { hours, rate, amount } of pays.flatMap(({ parts }) => parts)) {
          const exact = toScaledInteger(hours, 2) * toScaledInteger(rate, 10);
          expect(sumMinorUnits([amount], currency)).toBe((exact + minorUnit / 2n) / minorUnit);
        }
      }),
    );
  });

  test('the lines and adjustments sum to the total', () => {
    const adjustments = [
      { type: 'bonus', amount: '25' },
      { type: 'voucher', amount: '7' },
    ];
    fc.assert(
      fc.property(anyMonth, ({ currency, pays }) => {
        const amounts = [...pays.flatMap(({ parts }) => parts), ...adjustments].map(
          ({ amount }) => amount,
        );
        const { total } = payTotals(pays, adjustments, currency);
        expect(sumMinorUnits([total], currency)).toBe(sumMinorUnits(amounts, currency));
      }),
    );
  });

  test('the sums by kind add up to the gross', () => {
    fc.assert(
      fc.property(anyMonth, ({ currency, pays }) => {
        const amounts = sumPartsByKind(pays, currency).map(({ amount }) => amount);
        const { gross } = payTotals(pays, [], currency);
        expect(sumMinorUnits(amounts, currency)).toBe(sumMinorUnits([gross], currency));
      }),
    );
  });

  test("each day's overtime is its hours beyond the threshold", () => {
    fc.assert(
      fc.property(anyMonth, ({ threshold, priced }) => {
        for (const date of new Set(priced.map(({ work }) => work.date))) {
          const day = priced.filter(({ work }) => work.date === date);
          const expected = Math.max(0, sumOf(day, ({ pay }) => pay.hours) - threshold);
          expect(sumOf(day, ({ pay }) => pay.overtimeHours)).toBeCloseTo(expected, 6);
        }
      }),
    );
  });
});
