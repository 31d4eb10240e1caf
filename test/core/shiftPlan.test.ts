import { recurrenceChange, seriesHorizon } from '@salver/core/rules/recurrence';
import {
  hoursOf,
  movedBy,
  plannedDays,
  planProblems,
  recurringDays,
  shiftSpan,
  stretchedOver,
} from '@salver/core/rules/shiftPlan';
import { addDays, datesIn, DAY, HOUR, localDate, toIso, WEEK } from '@salver/core/rules/time';
import { readTime } from '@salver/core/rules/typedInput';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { anyDate, anyTime, anyZone } from './arbitraryTime';

const ROME = 'Europe/Rome';
const evenings = {
  pattern: 'recurring',
  weekdays: [1, 3],
  from: '2027-03-15',
  until: '2027-04-07',
  start: '18:00',
  end: '23:00',
  headcount: 2,
  unpaidBreakMin: 0,
};

const anySeries = fc
  .record({
    weekdays: fc.subarray([...WEEK], { minLength: 1 }),
    from: anyDate,
    days: fc.integer({ min: 200, max: 380 }),
    start: anyTime,
    end: anyTime,
  })
  .filter(({ start, end }) => start !== end)
  .map(({ days, ...rest }) => ({ ...evenings, ...rest, until: addDays(rest.from, days) }));

test('Mondays and Wednesdays at 18:00 stay at 18:00 when the clocks go forward', () => {
  const starts = plannedDays(evenings, '2027-09-01').map((day) => shiftSpan(day, ROME).start);
  expect(starts.map((start) => toIso(start).slice(5, 16))).toEqual([
    ...['03-15T17:00', '03-17T17:00', '03-22T17:00', '03-24T17:00'],
    ...['03-29T16:00', '03-31T16:00', '04-05T16:00', '04-07T16:00'],
  ]);
});

test.each([
  ['9:30', '13:00', 3.5],
  ['18:00', '24:00', 6],
])('times typed as %s to %s are %d hours of one day', (start, end, hours) => {
  const span = shiftSpan(
    { date: '2027-05-07', start: readTime(start).value, end: readTime(end).value },
    ROME,
  );
  expect((span.end - span.start) / HOUR).toBe(hours);
  expect(localDate(span.end - 1, ROME)).toBe('2027-05-07');
});

test('a shift that lies wholly in a skipped hour moves forward and keeps its length', () => {
  const span = shiftSpan({ date: '2027-03-28', start: '02:30', end: '03:00' }, ROME);
  expect(hoursOf(span, ROME)).toEqual({ start: '03:30', end: '04:00' });
});

test('a shift of a whole day reads back as it was entered', () => {
  const hours = { start: '00:00', end: '24:00' };
  expect(hoursOf(shiftSpan({ date: '2027-05-07', ...hours }, ROME), ROME)).toEqual(hours);
});

test('a series keeps its weekdays and its local time in any zone', () => {
  fc.assert(
    fc.property(anySeries, anyZone, (series, zone) => {
      const days = plannedDays(series, series.until);
      expect(days.map(({ date }) => date)).toEqual(
        datesIn({ from: series.from, to: series.until }).filter((date) =>
          series.weekdays.includes(moment.utc(date).day()),
        ),
      );
      const wrong = days.filter((day) => {
        const { start, end } = shiftSpan(day, zone);
        const onClock = moment.tz(start, zone);
        const lateBy = onClock.clone().utc(true).diff(`${day.date}T${day.start}Z`, 'minutes');
        const skipped = onClock.utcOffset() - moment.tz(start - DAY / 8, zone).utcOffset();
        return end <= start || (lateBy !== 0 && lateBy !== Math.max(0, skipped));
      });
      expect(wrong).toEqual([]);
    }),
    { numRuns: 60 },
  );
});

test('topping a series up in any steps makes the same shifts as making them all at once', () => {
  fc.assert(
    fc.property(anySeries, fc.array(fc.nat(90), { maxLength: 6 }), (series, steps) => {
      let reached = addDays(series.from, -30);
      const days = [...steps, 500].flatMap((step) =>
        recurringDays(series, {
          from: addDays(reached, 1),
          to: (reached = addDays(reached, step)),
        }),
      );
      expect(days).toEqual(plannedDays(series, series.until));
    }),
    { numRuns: 40 },
  );
});

test('a series has shifts for six months ahead', () => {
  const horizon = seriesHorizon(Date.parse('2027-03-15T08:00:00Z'));
  expect(plannedDays({ ...evenings, until: '2030-01-01' }, horizon).at(-1).date).toBe('2027-09-15');
});

test('new weekdays add and drop only the dates that differ', () => {
  const range = { from: '2027-03-29', to: '2027-09-01' };
  const { added, drops } = recurrenceChange(evenings, { ...evenings, weekdays: [1, 5] }, range);
  expect(added).toEqual(['2027-04-02']);
  expect(datesIn(range).filter(drops)).toEqual(['2027-03-31', '2027-04-07']);
});

test.each([
  [{ end: '18:00' }, { end: 'shift_without_length' }],
  [{ start: '24:00' }, { start: 'starts_at_day_end' }],
  [{ unpaidBreakMin: 300 }, { unpaidBreakMin: 'break_fills_shift' }],
  [{ until: '2027-03-14' }, { until: 'ends_before_start' }],
  [{ weekdays: [6], until: '2027-03-19' }, { weekdays: 'never_recurs' }],
  [{ end: '02:00', unpaidBreakMin: 479 }, {}],
])('a plan with %j has the problems %j', (change, expected) => {
  const problems = Object.entries(planProblems({ ...evenings, ...change }));
  expect(Object.fromEntries(problems.map(([path, { key }]) => [path, key]))).toEqual(expected);
});

test("an event's dates stretch over its plans, wherever those are moved", () => {
  const custom = { pattern: 'custom', days: [{ date: '2027-03-10' }, { date: '2027-03-20' }] };
  const plans = [evenings, custom].map((plan) => movedBy(plan, 7));
  expect(stretchedOver({ from: '2027-03-25', to: '2027-03-25' }, plans)).toEqual({
    from: '2027-03-17',
    to: '2027-04-14',
  });
});
