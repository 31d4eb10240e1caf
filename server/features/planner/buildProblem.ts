import { unique } from '@salver/core/collections';
import {
  eligibilityFor,
  hasOtherOffer,
  type ShiftNeeds,
  type WorkerProfile,
} from '@salver/core/rules/eligibility';
import { openSlots, type SlotCounts } from '@salver/core/rules/offers';
import { scorerFor } from '@salver/core/rules/score';
import { HOUR, weekOf, type LocalDate } from '@salver/core/rules/time';
import {
  timeInWeek,
  weeklyAllowance,
  type WorkingTimeLimits,
} from '@salver/core/rules/workingTime';
import type { PlanProblem, ProblemShift } from './solver/problem';

export interface StaffingData {
  shifts: (ShiftNeeds & SlotCounts)[];
  workers: WorkerProfile[];
  limits: WorkingTimeLimits;
}

function getRemainingHours(
  { workers, limits }: StaffingData,
  monday: LocalDate,
): Map<number, number> {
  const week = weekOf(monday);
  const remainingHours = new Map<number, number>();
  for (const [workerIndex, { weeklyHoursCap, commitments }] of workers.entries()) {
    const allowance = weeklyAllowance(limits.weeklyHoursCap, weeklyHoursCap);
    if (allowance === Infinity) continue;
    remainingHours.set(workerIndex, Math.max(0, allowance - timeInWeek(commitments, week)) / HOUR);
  }
  return remainingHours;
}

function scoreEligibleWorkers(
  { workers, limits }: StaffingData,
  shift: ShiftNeeds,
): Pick<ProblemShift, 'workers' | 'scores'> {
  const eligibility = eligibilityFor(shift, limits);
  const scoreWorker = scorerFor(shift);
  const workerIndexes: number[] = [];
  const scores: number[] = [];
  workers.forEach((worker, workerIndex) => {
    if (!eligibility.admits(worker) || hasOtherOffer(worker, shift)) return;
    workerIndexes.push(workerIndex);
    scores.push(scoreWorker(worker).score.total);
  });
  return { workers: Int32Array.from(workerIndexes), scores: Float64Array.from(scores) };
}

/** Applies the eligibility and score rules to every worker and shift. A live offer blocks its time. */
export function buildProblem(data: StaffingData): PlanProblem {
  const mondays = unique(data.shifts.map(({ date }) => weekOf(date).from));
  return {
    workerCount: data.workers.length,
    minRestHours: data.limits.minRestHours,
    remainingHours: mondays.map((monday) => getRemainingHours(data, monday)),
    shifts: data.shifts.map((shift) => ({
      start: shift.start,
      end: shift.end,
      date: shift.date,
      weekIndex: mondays.indexOf(weekOf(shift.date).from),
      slotCount: openSlots(shift),
      ...scoreEligibleWorkers(data, shift),
    })),
  };
}
