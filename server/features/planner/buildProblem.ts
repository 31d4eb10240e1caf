import { chunks, unique } from '@salver/core/collections';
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
import type { PlanProblem } from './solver/problem';

/** Workers are scored in batches that fit the CPU cache. */
const WORKER_BATCH_SIZE = 128;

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

/** Returns the eligible worker indexes of each shift, with their scores. */
function scoreCandidates({
  shifts,
  workers,
  limits,
}: StaffingData): { workerIndexes: number[]; scores: number[] }[] {
  const results = shifts.map((shift) => ({
    shift,
    isEligible: eligibilityFor(shift, limits).admits,
    scoreWorker: scorerFor(shift),
    workerIndexes: [] as number[],
    scores: [] as number[],
  }));
  for (const batch of chunks([...workers.keys()], WORKER_BATCH_SIZE)) {
    for (const { shift, isEligible, scoreWorker, workerIndexes, scores } of results) {
      for (const workerIndex of batch) {
        const worker = workers[workerIndex]!;
        if (!isEligible(worker) || hasOtherOffer(worker, shift)) continue;
        workerIndexes.push(workerIndex);
        scores.push(scoreWorker(worker).score.total);
      }
    }
  }
  return results;
}

/** Applies the eligibility and score rules to every worker and shift. A live offer blocks its time. */
export function buildProblem(data: StaffingData): PlanProblem {
  const mondays = unique(data.shifts.map(({ date }) => weekOf(date).from));
  const candidates = scoreCandidates(data);
  return {
    workerCount: data.workers.length,
    minRestHours: data.limits.minRestHours,
    remainingHours: mondays.map((monday) => getRemainingHours(data, monday)),
    shifts: data.shifts.map((shift, shiftIndex) => ({
      start: shift.start,
      end: shift.end,
      date: shift.date,
      weekIndex: mondays.indexOf(weekOf(shift.date).from),
      slotCount: openSlots(shift),
      workers: new Int32Array(candidates[shiftIndex]!.workerIndexes),
      scores: new Float64Array(candidates[shiftIndex]!.scores),
    })),
  };
}
