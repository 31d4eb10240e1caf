import { eligibilityFor } from '@salver/core/rules/eligibility';
import { addDays, datesIn, localSpan, MINUTE, WEEK, weekdayOf } from '@salver/core/rules/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyDate, anyTime, anyZone } from './arbitraryTime';
import { buildCommitment, buildHome, buildShift, buildWorker, NO_LIMITS } from './staffingFixtures';

const getObstacles = (worker, shift, limits) =>
  eligibilityFor(buildShift(shift), { ...NO_LIMITS, ...limits }).obstaclesOf(buildWorker(worker));

test.each([
  ['already_asked', {}, { asked: new Set(['worker']) }],
  ['missing_skills', { skills: ['Bar'] }, { requiredSkills: ['Bar', 'Wine'] }],
  ['booked_elsewhere', { commitments: [buildCommitment('2027-05-07', '22:59', '02:00')] }, {}],
  ['no_home', { home: null }, {}],
  ['too_far', { home: buildHome(20.01) }, {}],
  ['no_availability', { availability: {} }, {}],
  ['unavailable_date', { unavailableDates: ['2027-05-07'] }, {}],
  ['outside_availability', { availability: { 5: [{ from: '18:00', to: '22:59' }] } }, {}],
  ['over_weekly_cap', { weeklyHoursCap: 4 }, {}],
])('reports %s', (obstacle, worker, shift) => {
  expect(getObstacles(worker, shift)).toEqual([obstacle]);
});

test.each([
  ['a missing language', {}, { requiredLanguages: ['en'] }],
  ['a missing optional skill', {}, { optionalSkills: ['Wine'] }],
  ['a home just inside the travel limit', { home: buildHome(19.99) }, {}],
  [
    'a booking that ends at the start',
    { commitments: [buildCommitment('2027-05-07', '12:00', '18:00')] },
    {},
  ],
  [
    'an overlapping offer',
    { commitments: [buildCommitment('2027-05-07', '18:00', '23:00', false)] },
    {},
  ],
])('%s does not exclude a worker', (_title, worker, shift) => {
  expect(getObstacles(worker, shift)).toEqual([]);
});

describe('a worker who is unavailable on 8 May', () => {
  const worker = { unavailableDates: ['2027-05-08'] };

  test('is excluded from 7 May 21:00–02:00', () => {
    expect(getObstacles(worker, { from: '21:00', to: '02:00' })).toEqual(['unavailable_date']);
  });

  test('is eligible for 7 May 18:00–00:00', () => {
    expect(getObstacles(worker, { from: '18:00', to: '00:00' })).toEqual([]);
  });
});

describe('availability', () => {
  test('merges windows that touch at midnight', () => {
    const availability = {
      5: [{ from: '20:00', to: '24:00' }],
      6: [{ from: '00:00', to: '03:00' }],
    };
    expect(getObstacles({ availability }, { from: '21:00', to: '02:00' })).toEqual([]);
  });

  test('includes a window that started the day before', () => {
    const availability = { 4: [{ from: '22:00', to: '08:00' }] };
    expect(getObstacles({ availability }, { from: '01:00', to: '07:00' })).toEqual([]);
  });

  test('covers a shift exactly when it covers each quarter hour, in any time zone', () => {
    const anyWindow = fc
      .record({ from: anyTime, to: anyTime })
      .filter(({ from, to }) => from !== to);
    const anyAvailability = fc.record(
      Object.fromEntries(WEEK.map((day) => [day, fc.array(anyWindow, { maxLength: 3 })])),
    );
    fc.assert(
      fc.property(
        anyDate,
        anyZone,
        anyWindow,
        anyAvailability,
        (date, timeZone, times, availability) => {
          const shift = buildShift({ date, timeZone, ...times });
          fc.pre(shift.end > shift.start);
          const spans = datesIn({ from: addDays(date, -1), to: addDays(date, 1) }).flatMap((day) =>
            availability[weekdayOf(day)].map(({ from, to }) => localSpan(day, from, to, timeZone)),
          );
          let expected = true;
          for (let time = shift.start; time < shift.end; time += 15 * MINUTE) {
            expected &&= spans.some(({ start, end }) => start <= time && time < end);
          }
          expect(eligibilityFor(shift, NO_LIMITS).admits(buildWorker({ availability }))).toBe(
            expected,
          );
        },
      ),
      { numRuns: 300 },
    );
  });
});

describe('the minimum rest', () => {
  const getRestObstacles = (commitment, minRestHours = 11) =>
    getObstacles({ commitments: [commitment] }, {}, { minRestHours });

  test('excludes a worker whose next working day starts too soon', () => {
    expect(getRestObstacles(buildCommitment('2027-05-08', '09:59', '14:00'))).toEqual([
      'short_rest',
    ]);
  });

  test('allows a rest of exactly the minimum', () => {
    expect(getRestObstacles(buildCommitment('2027-05-08', '10:00', '14:00'))).toEqual([]);
  });

  test('does not apply between two shifts of one day', () => {
    expect(getRestObstacles(buildCommitment('2027-05-07', '11:00', '15:00'))).toEqual([]);
  });

  test('does not apply when null', () => {
    expect(getRestObstacles(buildCommitment('2027-05-08', '01:00', '07:00'), null)).toEqual([]);
  });
});

describe('the weekly cap', () => {
  const commitments = [buildCommitment('2027-05-03', '08:00', '18:00')];

  test('allows exactly the capped hours', () => {
    expect(getObstacles({ commitments }, {}, { weeklyHoursCap: 15 })).toEqual([]);
  });

  test.each([
    [14, 40],
    [40, 14],
  ])('is the lower of agency cap %i and worker cap %i', (agencyCap, workerCap) => {
    const worker = { commitments, weeklyHoursCap: workerCap };
    expect(getObstacles(worker, {}, { weeklyHoursCap: agencyCap })).toEqual(['over_weekly_cap']);
  });

  test('ignores a shift that started on the Sunday before', () => {
    const worker = { commitments: [buildCommitment('2027-05-02', '22:00', '08:00')] };
    expect(getObstacles(worker, {}, { weeklyHoursCap: 5 })).toEqual([]);
  });
});
