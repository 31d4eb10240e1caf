import { LONGEST_PERIOD_DAYS } from '@salver/core/rules/payPeriods';
import { daysBetween, HOUR, instantAt, toInstant, toIso } from '@salver/core/rules/time';
import {
  findTimeProblem,
  getDefaultRange,
  proposeTimes,
  resolveClockTimes,
} from '@salver/core/rules/timesheets';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyDate, anyTime, anyZone } from './arbitraryTime';

const toMayInstant = (day, time) => new Date(`2027-05-0${day}T${time}+02:00`).toISOString();

const SHIFT = {
  startsAt: toMayInstant(7, '18:00'),
  endsAt: toMayInstant(7, '23:00'),
  timeZone: 'Europe/Rome',
};
const RECORDED = { inAt: toMayInstant(7, '18:04:40'), outAt: toMayInstant(7, '23:12:09') };

describe('resolveClockTimes', () => {
  const resolveTimes = (inTime, outTime, shift = SHIFT) =>
    resolveClockTimes({ inTime, outTime }, RECORDED, shift);

  test('unchanged times keep their seconds', () => {
    expect(resolveTimes('18:04', '23:12')).toEqual(RECORDED);
  });

  test('a check-out before the check-in is on the next day', () => {
    expect(resolveTimes('18:00', '01:30').outAt).toBe(toMayInstant(8, '01:30'));
  });

  test('a check-in just before a midnight shift is on the previous day', () => {
    const shift = { ...SHIFT, startsAt: toMayInstant(8, '00:00') };
    expect(resolveTimes('23:50', '06:00', shift).inAt).toBe(toMayInstant(7, '23:50'));
  });

  test('equal times give a duration of zero', () => {
    expect(resolveTimes('18:04', '18:04')).toEqual({ inAt: RECORDED.inAt, outAt: RECORDED.inAt });
  });

  test('any typed times give a duration from zero to one local day', () => {
    fc.assert(
      fc.property(
        anyDate,
        anyZone,
        anyTime,
        anyTime,
        anyTime,
        (date, timeZone, start, inTime, outTime) => {
          const startsAt = toIso(instantAt(date, start, timeZone));
          const initial = { inAt: startsAt, outAt: null };
          const { inAt, outAt } = resolveClockTimes({ inTime, outTime }, initial, {
            startsAt,
            timeZone,
          });
          expect(toInstant(outAt) - toInstant(inAt)).toBeGreaterThanOrEqual(0);
          expect(toInstant(outAt) - toInstant(inAt)).toBeLessThan(26 * HOUR);
        },
      ),
      { numRuns: 500 },
    );
  });
});

describe('proposeTimes', () => {
  test.each([
    ['keeps a recorded check-out', RECORDED.outAt, false, RECORDED.outAt],
    ['replaces an auto-close with the scheduled end', toMayInstant(8, '01:00'), true, SHIFT.endsAt],
    [
      'keeps an auto-close before the end',
      toMayInstant(7, '21:00'),
      true,
      toMayInstant(7, '21:00'),
    ],
    ['replaces a check-out before the check-in', toMayInstant(7, '17:00'), false, SHIFT.endsAt],
  ])('%s', (_title, outAt, outAutomatic, expected) => {
    expect(proposeTimes({ ...SHIFT, ...RECORDED, outAt, outAutomatic }).outAt).toBe(expected);
  });
});

test.each([
  ['ends_before_start', toMayInstant(7, '18:00')],
  ['still_to_come', toMayInstant(8, '12:06')],
  ['far_from_shift', toMayInstant(8, '23:01')],
])('findTimeProblem reports %s', (key, outAt) => {
  const now = toInstant(toMayInstant(8, '12:00'));
  expect(findTimeProblem({ ...RECORDED, outAt }, SHIFT, now)).toEqual({ field: 'outAt', key });
});

test('the default range starts with the month of the oldest pending row', () => {
  expect(getDefaultRange('2027-05-28', '2027-06-02')).toEqual({
    from: '2027-05-01',
    to: '2027-06-30',
  });
});

test('the default range never exceeds the API limit', () => {
  fc.assert(
    fc.property(anyDate, anyDate, (oldestDate, today) => {
      const { from, to } = getDefaultRange(oldestDate, today);
      expect(daysBetween(from, to)).toBeLessThan(LONGEST_PERIOD_DAYS);
    }),
  );
});
