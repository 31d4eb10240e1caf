import type { DatedSpan } from '@salver/core/rules/workingTime';

export interface ProblemShift extends DatedSpan {
  /** An index into `PlanProblem.remainingHours`. */
  weekIndex: number;
  slotCount: number;
  /** The indexes of the eligible workers. */
  workers: Int32Array;
  /** The non-negative score of each entry of `workers`. */
  scores: Float64Array;
}

/** The solver's input. Workers are identified by an index below `workerCount`. */
export interface PlanProblem {
  shifts: ProblemShift[];
  workerCount: number;
  minRestHours: number | null;
  /** By week and worker index, the hours left under the weekly cap. Uncapped workers are absent. */
  remainingHours: Map<number, number>[];
}

export interface PlanSolution {
  /** In the order of `PlanProblem.shifts`. */
  shifts: { workers: number[]; eligibleCount: number }[];
  filledCount: number;
  totalScore: number;
  /** A proven upper bound on the `filledCount` of any valid plan. */
  bound: number;
  /** The `filledCount` of ranking one shift at a time, in start order. */
  baselineCount: number;
  /** A proven upper bound on the `totalScore` of any plan with this `filledCount`. */
  scoreBound: number;
  /** The share of the work that is done, from 0 to 1. */
  progress: number;
}
