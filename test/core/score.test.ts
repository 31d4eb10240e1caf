import { rankCandidates, SCORE_PARTS, SCORE_WEIGHTS, scorerFor } from '@salver/core/rules/score';
import { addDays } from '@salver/core/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildCommitment, buildHome, buildShift, buildWorker, NO_LIMITS } from './staffingFixtures';

const getScore = (worker, shift) => scorerFor(buildShift(shift))(buildWorker(worker)).score;
const rankIds = (workers, shift) =>
  rankCandidates(workers.map(buildWorker), buildShift(shift), NO_LIMITS).map(
    ({ worker }) => worker.id,
  );
const buildTenHourBookings = (dayCount) =>
  Array.from({ length: dayCount }, (_, day) =>
    buildCommitment(addDays('2027-05-03', day), '06:00', '16:00'),
  );

const anySkills = fc.subarray(['Bar', 'Wine', 'Kitchen']);
const anyLanguages = fc.subarray(['en', 'it', 'es']);
const anyShift = fc.record({ optionalSkills: anySkills, requiredLanguages: anyLanguages });
const anyWorker = fc.record({
  id: fc.uuid(),
  skills: anySkills,
  languages: anyLanguages,
  home: fc.constantFrom(0, 5, 10, 30).map(buildHome),
  commitments: fc.nat(7).map(buildTenHourBookings),
});

test('the score follows the 40/25/25/10 formula', () => {
  const worker = {
    skills: ['Bar'],
    languages: ['en'],
    home: buildHome(5),
    commitments: buildTenHourBookings(1),
  };
  expect(
    getScore(worker, { optionalSkills: ['Bar', 'Wine'], requiredLanguages: ['en', 'it'] }),
  ).toEqual({
    skills: 20,
    languages: 12.5,
    distance: expect.closeTo(18.75),
    fairness: 7.5,
    total: expect.closeTo(58.75),
  });
});

test('empty skill and language lists earn full points', () => {
  expect(getScore({}, {})).toMatchObject({ skills: 40, languages: 25, total: 100 });
});

test('every score part is between 0 and its weight', () => {
  fc.assert(
    fc.property(anyWorker, anyShift, (worker, shift) => {
      const score = getScore(worker, shift);
      for (const part of SCORE_PARTS) {
        expect(score[part]).toBeGreaterThanOrEqual(0);
        expect(score[part]).toBeLessThanOrEqual(SCORE_WEIGHTS[part]);
      }
    }),
  );
});

test('an additional skill or language never lowers the score', () => {
  fc.assert(
    fc.property(anyWorker, anyShift, (worker, shift) => {
      const trained = {
        ...worker,
        skills: [...worker.skills, 'Wine'],
        languages: [...worker.languages, 'en'],
      };
      expect(getScore(trained, shift).total).toBeGreaterThanOrEqual(getScore(worker, shift).total);
    }),
  );
});

test('equal scores rank the nearer worker first', () => {
  const far = { id: 'a', home: buildHome(10), maxTravelKm: 40 };
  const near = { id: 'b', home: buildHome(5), maxTravelKm: 20 };
  expect(rankIds([far, near])).toEqual(['b', 'a']);
});

test('equal scores and distances rank by id', () => {
  expect(rankIds([{ id: 'b' }, { id: 'a' }])).toEqual(['a', 'b']);
});

test('the ranking does not depend on the input order', () => {
  const anyWorkers = fc.uniqueArray(anyWorker, { selector: ({ id }) => id });
  fc.assert(
    fc.property(anyWorkers, anyShift, (workers, shift) => {
      expect(rankIds(workers.toReversed(), shift)).toEqual(rankIds(workers, shift));
    }),
  );
});
