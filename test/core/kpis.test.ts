import { getAxisTicks } from '@salver/core/rules/chartScale';
import { bucketKpis, getCoverageRatio, sumKpis } from '@salver/core/rules/kpis';
import { addDays, datesIn } from '@salver/core/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const KPIS = {
  accepted: 3,
  headcount: 4,
  cost: '0.10',
  unapprovedCost: '0.20',
  scheduledCost: '0.70',
  onTime: 2,
  late: 1,
  absent: 1,
};

const arbitraryDays = fc.tuple(fc.nat(730), fc.nat(365)).map(([offset, length]) => {
  const from = addDays('2027-01-01', offset);
  return datesIn({ from, to: addDays(from, length) }).map((date) => ({ date, ...KPIS }));
});

test('coverage is null when there are no shifts', () => {
  expect(getCoverageRatio(sumKpis([], 'EUR'))).toBeNull();
});

test('buckets cover every date exactly once', () => {
  fc.assert(
    fc.property(arbitraryDays, (days) => {
      expect(bucketKpis(days, 'EUR').flatMap(datesIn)).toEqual(days.map(({ date }) => date));
    }),
  );
});

test('buckets sum to the total of their days', () => {
  fc.assert(
    fc.property(arbitraryDays, (days) => {
      expect(sumKpis(bucketKpis(days, 'EUR'), 'EUR')).toEqual(sumKpis(days, 'EUR'));
    }),
  );
});

test.each([
  [0, [0, 1]],
  [3, [0, 1, 2, 3]],
  [5200.5, [0, 2000, 4000, 6000]],
])('the axis for a maximum of %d has round ticks', (maxValue, expected) => {
  expect(getAxisTicks(maxValue)).toEqual(expected);
});

test('the axis reaches the maximum within five ticks', () => {
  fc.assert(
    fc.property(fc.nat(), (minorUnits) => {
      const ticks = getAxisTicks(minorUnits / 100);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(minorUnits / 100);
      expect(ticks.length).toBeLessThanOrEqual(5);
    }),
  );
});
