import type { Candidate, ObstacleCounts } from '@salver/core/api/routes/offers';
import type { ResponseOf } from '@salver/core/api/table';
import { groupBy } from '@salver/core/collections';
import { eligibilityFor, lacking, OBSTACLES, type Obstacle } from '@salver/core/rules/eligibility';
import { isOnCrew, openSlots } from '@salver/core/rules/offers';
import { byRank, roundScore, scorerFor, type Scored } from '@salver/core/rules/score';
import { overlaps } from '@salver/core/rules/time';
import type { WorkingTimeLimits } from '@salver/core/rules/workingTime';
import { matchesSearch } from '@salver/core/search';
import type { RosterWorker } from './roster';
import type { Vacancy } from './vacancies';

type Review = ResponseOf<'GET /shifts/:shiftId/candidates'>;
type Assessed = Scored<RosterWorker> & { obstacles: Obstacle[]; rank: number | null };

export interface ReviewFilter {
  show: 'eligible' | 'others' | 'all';
  obstacle?: Obstacle;
  search: string;
  spare: number;
}

/** Exact distances from a few venues would give a worker's home away. */
const DISTANCE_STEP_M = 100;

export const hasOtherOffer = (worker: RosterWorker, shift: Vacancy): boolean =>
  worker.commitments.some(
    (held) => !held.booked && held.shiftId !== shift.id && overlaps(held, shift),
  );

function describe(shift: Vacancy, { worker, score, distanceM, ...assessed }: Assessed): Candidate {
  return {
    ...worker,
    ...assessed,
    score: roundScore(score),
    distanceM: worker.home && Math.ceil(distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M,
    missingSkills: lacking(shift.requiredSkills, worker.skills),
    missingLanguages: lacking(shift.requiredLanguages, worker.languages),
    otherOffer: hasOtherOffer(worker, shift),
  };
}

function countObstacles(others: Assessed[]): ObstacleCounts {
  const groups = groupBy(others, ({ obstacles }) => obstacles[0]);
  return OBSTACLES.map((obstacle) => ({
    obstacle,
    count: groups.get(obstacle)?.length ?? 0,
  })).filter(({ count }) => count > 0);
}

/** Everyone who is not on the shift: the eligible by rank, then the others, nearest miss first. */
export function reviewCandidates(
  shift: Vacancy,
  roster: readonly RosterWorker[],
  limits: WorkingTimeLimits,
  { show, obstacle, search, spare }: ReviewFilter,
): Review {
  const { obstaclesOf } = eligibilityFor(shift, limits);
  const scoreOf = scorerFor(shift);
  const eligible: Assessed[] = [];
  const others: Assessed[] = [];
  for (const worker of roster) {
    const place = shift.places.get(worker.id);
    if (place && isOnCrew(place)) continue;
    const obstacles = obstaclesOf(worker);
    (obstacles.length === 0 ? eligible : others).push({
      ...scoreOf(worker),
      obstacles,
      rank: null,
    });
  }
  eligible.sort(byRank).forEach((person, index) => (person.rank = index + 1));
  others.sort((a, b) => a.obstacles.length - b.obstacles.length || byRank(a, b));

  const listed = { eligible, others, all: [...eligible, ...others] }[show].filter(
    ({ worker, obstacles }) =>
      (!obstacle || obstacles[0] === obstacle) && (!search || matchesSearch(worker.name, search)),
  );
  const slots = openSlots(shift);
  return {
    openSlots: slots,
    eligible: eligible.length,
    excluded: countObstacles(others),
    people: listed.slice(0, slots + spare).map((person) => describe(shift, person)),
    more: listed.length > slots + spare,
  };
}
