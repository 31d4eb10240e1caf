import { periodAfter, uncovered } from '@salver/core/rules/payPeriods';
import { addDays, datesIn, isWithin } from '@salver/core/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyDate } from './arbitraryTime';

test.each([
  ['a month', '2027-01-01', '2027-01-31', '2027-02-28'],
  ['a 28-day February', '2027-02-01', '2027-02-28', '2027-03-31'],
  ['the first half of a month', '2027-05-01', '2027-05-15', '2027-05-31'],
  ['the second half of a month', '2027-05-16', '2027-05-31', '2027-06-15'],
  ['a week that ends a month', '2027-01-25', '2027-01-31', '2027-02-07'],
  ['a month from the 26th', '2027-01-26', '2027-02-25', '2027-03-25'],
  ['a partial first month', '2027-05-10', '2027-05-31', '2027-06-30'],
])('the period proposed after %s keeps the pay frequency', (_title, from, to, expectedEnd) => {
  expect(periodAfter({ from, to })).toEqual({ from: addDays(to, 1), to: expectedEnd });
});

test('each date of a range is in exactly one period or one gap', () => {
  const anyLayout = fc.array(fc.record({ gapDays: fc.nat(5), extraDays: fc.nat(20) }));
  fc.assert(
    fc.property(anyDate, anyLayout, (firstDate, layout) => {
      const periods = [];
      for (const { gapDays, extraDays } of layout) {
        const from = addDays(periods.at(-1)?.to ?? firstDate, gapDays + 1);
        periods.push({ from, to: addDays(from, extraDays) });
      }
      const range = { from: addDays(firstDate, 10), to: addDays(firstDate, 70) };
      const ranges = [...periods, ...uncovered(periods, range)];
      for (const date of datesIn(range)) {
        expect(ranges.filter((candidate) => isWithin(date, candidate))).toHaveLength(1);
      }
    }),
  );
});
