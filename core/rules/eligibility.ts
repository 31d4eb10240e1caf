import { coverageTest, datesTouched, type WeeklyAvailability } from './availability';
import { distanceM, type Point } from './geo';
import { overlaps, WEEK, weekOf, type LocalDate } from './time';
import {
  isShortRest,
  lengthOf,
  timeInWeek,
  weeklyAllowance,
  type DatedSpan,
  type WorkingTimeLimits,
} from './workingTime';

/** A shift that a worker is booked on, or else holds a live offer for. */
export interface Commitment extends DatedSpan {
  shiftId: string;
  booked: boolean;
}

/** An active worker, as the staffing rules see them. */
export interface WorkerProfile {
  id: string;
  skills: readonly string[];
  languages: readonly string[];
  home: Point | null;
  maxTravelKm: number;
  availability: WeeklyAvailability;
  unavailableDates: readonly LocalDate[];
  weeklyHoursCap: number | null;
  /** At least those of the weeks in question, and of two days either side. */
  commitments: Commitment[];
}

/** A shift, as the staffing rules see it. */
export interface ShiftNeeds extends DatedSpan {
  id: string;
  timeZone: string;
  venue: Point;
  requiredSkills: readonly string[];
  optionalSkills: readonly string[];
  requiredLanguages: readonly string[];
  /** The workers who have had their turn: see `hadTurn`. */
  asked: ReadonlySet<string>;
}

/** Why somebody is not a candidate, most telling first. */
export const OBSTACLES = [
  'already_asked',
  'missing_skills',
  'booked_elsewhere',
  'no_home',
  'too_far',
  'no_availability',
  'unavailable_date',
  'outside_availability',
  'short_rest',
  'over_weekly_cap',
] as const;
export type Obstacle = (typeof OBSTACLES)[number];

/** What an organiser may overrule after a warning. Nobody can be in two places. */
export const WAIVABLE: readonly Obstacle[] = OBSTACLES.filter(
  (name) => name !== 'booked_elsewhere',
);

export const lacking = (wanted: readonly string[], held: readonly string[]): string[] =>
  wanted.filter((name) => !held.includes(name));

/** Whether `worker` has a live offer for another shift that overlaps `shift`. */
export const hasOtherOffer = (worker: WorkerProfile, shift: ShiftNeeds): boolean =>
  worker.commitments.some(
    (other) => !other.booked && other.shiftId !== shift.id && overlaps(other, shift),
  );

function hasAvailability({ availability }: WorkerProfile): boolean {
  return WEEK.some((weekday) => availability[weekday]?.length);
}

type Rules = Record<Obstacle, (worker: WorkerProfile) => boolean>;

/** Each rule answers whether its obstacle stands in the worker's way. */
function rulesFor(shift: ShiftNeeds, limits: WorkingTimeLimits): Rules {
  const covers = coverageTest(shift, shift.timeZone);
  const dates = datesTouched(shift, shift.timeZone);
  const week = weekOf(shift.date);
  // Of two shifts at one time, only one can be worked.
  const besides = (other: Commitment): boolean => !overlaps(other, shift);
  return {
    already_asked: ({ id }) => shift.asked.has(id),
    missing_skills: ({ skills }) => shift.requiredSkills.some((skill) => !skills.includes(skill)),
    booked_elsewhere: ({ commitments }) =>
      commitments.some((other) => other.booked && other.shiftId !== shift.id && !besides(other)),
    no_home: ({ home }) => home === null,
    too_far: ({ home, maxTravelKm }) =>
      home !== null && distanceM(home, shift.venue) > maxTravelKm * 1000,
    no_availability: (worker) => !hasAvailability(worker),
    unavailable_date: (worker) => dates.some((date) => worker.unavailableDates.includes(date)),
    outside_availability: (worker) => !covers(worker.availability) && hasAvailability(worker),
    short_rest: ({ commitments }) =>
      commitments.some((other) => isShortRest(other, shift, limits.minRestHours)),
    over_weekly_cap: ({ commitments, weeklyHoursCap }) =>
      timeInWeek(commitments, week, besides) + lengthOf(shift) >
      weeklyAllowance(limits.weeklyHoursCap, weeklyHoursCap),
  };
}

export interface Eligibility {
  admits(worker: WorkerProfile): boolean;
  obstaclesOf(worker: WorkerProfile): Obstacle[];
}

/** The hard rules of one shift, prepared once for any number of workers. */
export function eligibilityFor(shift: ShiftNeeds, limits: WorkingTimeLimits): Eligibility {
  const rules = rulesFor(shift, limits);
  const tests = Object.values(rules);
  return {
    admits: (worker) => !tests.some((stands) => stands(worker)),
    obstaclesOf: (worker) => OBSTACLES.filter((name) => rules[name](worker)),
  };
}
