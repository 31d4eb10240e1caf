import type {
  Candidate,
  CandidateFilter,
  CandidateReview,
  ObstacleCounts,
} from '@salver/core/api/routes/offers';
import { groupBy } from '@salver/core/collections';
import {
  eligibilityFor,
  hasOtherOffer,
  lacking,
  OBSTACLES,
  type Eligibility,
  type Obstacle,
} from '@salver/core/rules/eligibility';
import { isOnCrew, openSlots, saidNo } from '@salver/core/rules/offers';
import { byRank, roundScore, scorerFor, type Scored } from '@salver/core/rules/score';
import type { WorkingTimeLimits } from '@salver/core/rules/workingTime';
import { matchesSearch } from '@salver/core/search';
import type { RosterWorker } from './roster';
import type { Vacancy } from './vacancies';

type Assessed = Scored<RosterWorker> & { obstacles: Obstacle[]; rank: number | null };

/** Exact distances from a few venues would give a worker's home away. */
const DISTANCE_STEP_M = 100;

function toCandidate(
  shift: Vacancy,
  { worker, score, distanceM, ...assessed }: Assessed,
): Candidate {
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

/** For a manual assignment, `already_asked` applies only after a decline or withdrawal. */
export function createManualEligibility(shift: Vacancy, limits: WorkingTimeLimits): Eligibility {
  const declinedIds = [...shift.places.values()]
    .filter(saidNo)
    .map((assignment) => assignment.memberId);
  return eligibilityFor({ ...shift, asked: new Set(declinedIds) }, limits);
}

export function reviewCandidate(
  shift: Vacancy,
  worker: RosterWorker,
  limits: WorkingTimeLimits,
): Candidate {
  const obstacles = createManualEligibility(shift, limits).obstaclesOf(worker);
  return toCandidate(shift, { ...scorerFor(shift)(worker), obstacles, rank: null });
}

function countObstacles(others: Assessed[]): ObstacleCounts {
  const groups = groupBy(others, ({ obstacles }) => obstacles[0]);
  return OBSTACLES.map((obstacle) => ({
    obstacle,
    count: groups.get(obstacle)?.length ?? 0,
  })).filter(({ count }) => count > 0);
}

/** Lists unassigned workers: the eligible by rank, then the rest by ascending obstacle count. */
export function reviewCandidates(
  shift: Vacancy,
  roster: readonly RosterWorker[],
  limits: WorkingTimeLimits,
  { show, obstacle, search, extraCount }: CandidateFilter,
): CandidateReview {
  const { obstaclesOf } = eligibilityFor(shift, limits);
  const scoreWorker = scorerFor(shift);
  const eligible: Assessed[] = [];
  const others: Assessed[] = [];
  for (const worker of roster) {
    const assignment = shift.places.get(worker.id);
    if (assignment && isOnCrew(assignment)) continue;
    const obstacles = obstaclesOf(worker);
    const { score, distanceM, weekHours } = scoreWorker(worker);
    const group = obstacles.length === 0 ? eligible : others;
    group.push({ worker, score, distanceM, weekHours, obstacles, rank: null });
  }
  eligible.sort(byRank);
  for (const [index, candidate] of eligible.entries()) candidate.rank = index + 1;
  if (show !== 'eligible') {
    others.sort((a, b) => a.obstacles.length - b.obstacles.length || byRank(a, b));
  }

  const listed = { eligible, others, all: [...eligible, ...others] }[show].filter(
    ({ worker, obstacles }) =>
      (!obstacle || obstacles[0] === obstacle) && (!search || matchesSearch(worker.name, search)),
  );
  const slots = openSlots(shift);
  return {
    openSlots: slots,
    eligibleCount: eligible.length,
    excluded: countObstacles(others),
    candidates: listed.slice(0, slots + extraCount).map((person) => toCandidate(shift, person)),
    hasMore: listed.length > slots + extraCount,
  };
}
