import { eligibilityFor, type ShiftNeeds, type WorkerProfile } from './eligibility';
import { distanceM } from './geo';
import { HOUR, weekOf } from './time';
import { timeInWeek, type WorkingTimeLimits } from './workingTime';

/** The most that each part of the score can earn. They add up to 100. */
export const SCORE_WEIGHTS = { skills: 40, languages: 25, distance: 25, fairness: 10 } as const;
export type ScorePart = keyof typeof SCORE_WEIGHTS;
export const SCORE_PARTS = Object.keys(SCORE_WEIGHTS) as ScorePart[];

export type Score = Record<ScorePart | 'total', number>;

/** The booked hours in a week at which fairness earns nothing. */
const FULL_WEEK_HOURS = 40;

export interface Scored<Worker> {
  worker: Worker;
  score: Score;
  /** Infinite for somebody with no home. */
  distanceM: number;
  weekHours: number;
}

/** The share of `expected` that `actual` contains, or 1 if `expected` is empty. */
function getMatchedShare(expected: readonly string[], actual: readonly string[]): number {
  let matchCount = 0;
  for (const name of expected) if (actual.includes(name)) matchCount += 1;
  return expected.length === 0 ? 1 : matchCount / expected.length;
}

/** The scoring of one shift, prepared once for any number of workers. */
export function scorerFor(
  shift: ShiftNeeds,
): <Worker extends WorkerProfile>(worker: Worker) => Scored<Worker> {
  const week = weekOf(shift.date);
  return (worker) => {
    const metres = worker.home ? distanceM(worker.home, shift.venue) : Infinity;
    const weekHours = timeInWeek(worker.commitments, week, ({ booked }) => booked) / HOUR;
    const skills = SCORE_WEIGHTS.skills * getMatchedShare(shift.optionalSkills, worker.skills);
    const languages =
      SCORE_WEIGHTS.languages * getMatchedShare(shift.requiredLanguages, worker.languages);
    const distance = SCORE_WEIGHTS.distance * Math.max(0, 1 - metres / 1000 / worker.maxTravelKm);
    const fairness = SCORE_WEIGHTS.fairness * Math.max(0, 1 - weekHours / FULL_WEEK_HOURS);
    const total = skills + languages + distance + fairness;
    const score = { skills, languages, distance, fairness, total };
    return { worker, score, distanceM: metres, weekHours };
  };
}

/** Sums of equal parts in another order may differ in their last bits, and still tie. */
const points = ({ score }: Scored<WorkerProfile>): number => Math.round(score.total * 1e9);

/** Best score first. Ties go to the nearer worker, then by id. */
export const byRank = (a: Scored<WorkerProfile>, b: Scored<WorkerProfile>): number =>
  points(b) - points(a) || a.distanceM - b.distanceM || (a.worker.id < b.worker.id ? -1 : 1);

/** The eligible workers, best first. */
export function rankCandidates<Worker extends WorkerProfile>(
  workers: readonly Worker[],
  shift: ShiftNeeds,
  limits: WorkingTimeLimits,
): Scored<Worker>[] {
  return workers.filter(eligibilityFor(shift, limits).admits).map(scorerFor(shift)).sort(byRank);
}

/** To one decimal, as it is shown. The exact distance part would give a worker's home away. */
export function roundScore(score: Score): Score {
  const round = (part: keyof Score): number => Math.round(score[part] * 10) / 10;
  return {
    skills: round('skills'),
    languages: round('languages'),
    distance: round('distance'),
    fairness: round('fairness'),
    total: round('total'),
  };
}
