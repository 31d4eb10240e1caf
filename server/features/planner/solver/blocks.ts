import { sumOf } from '@salver/core/collections';
import { HOUR, overlaps } from '@salver/core/rules/time';
import { isShortRest, lengthOf } from '@salver/core/rules/workingTime';
import type { PlanProblem, ProblemShift } from './problem';

export const NO_INDEX = -1;

/** `slotValue` is this multiple of the highest possible total score. */
const SLOT_VALUE_FACTOR = 10;

export interface BlockShift extends ProblemShift {
  /** The index in `PlanProblem.shifts`. */
  problemIndex: number;
  hours: number;
}

/**
 * A candidate is one eligible (worker, shift) pair, identified by its index in these arrays.
 * Candidates are ordered by worker, then by the end of the shift.
 */
interface CandidateTable {
  candidateShift: Int32Array;
  candidateWorker: Int32Array;
  candidateScore: Float64Array;
  /** Worker `w` has the candidates from `workerOffsets[w]` up to `workerOffsets[w + 1]`. */
  workerOffsets: Int32Array;
  /** The candidates of each shift, best score first. */
  shiftCandidates: Int32Array[];
}

/** A resource is the slots of one shift, or the hours of one capped worker in one week. */
interface ResourceTable {
  /** By resource index. The shifts come first, so a shift's index is also its resource index. */
  capacities: number[];
  /** The resource index of each candidate's weekly cap, or `NO_INDEX`. */
  candidateCap: Int32Array;
}

/** A set of shifts that no rule links to any other shift, so it can be solved independently. */
export interface Block extends CandidateTable, ResourceTable {
  /** Ordered by end. */
  shifts: BlockShift[];
  workerCount: number;
  slotCount: number;
  /** The objective value of one filled slot. It outweighs any difference in total score. */
  slotValue: number;
  minRestHours: number | null;
}

export const getShift = (block: Block, candidate: number): BlockShift =>
  block.shifts[block.candidateShift[candidate]!]!;

/** Whether one worker cannot work the shifts of both candidates. */
export function hasConflict(block: Block, candidateA: number, candidateB: number): boolean {
  const shiftA = getShift(block, candidateA);
  const shiftB = getShift(block, candidateB);
  return overlaps(shiftA, shiftB) || isShortRest(shiftA, shiftB, block.minRestHours);
}

/** The most slots that a plan can fill, given an upper bound on its objective. */
export const getSlotBound = (block: Block, objectiveBound: number): number =>
  Math.min(block.slotCount, Math.floor(objectiveBound / block.slotValue + 1e-6));

function buildCandidateTable(shifts: BlockShift[], workerCount: number): CandidateTable {
  const workerOffsets = new Int32Array(workerCount + 1);
  for (const { workers } of shifts) {
    for (const worker of workers) workerOffsets[worker + 1]! += 1;
  }
  for (let worker = 0; worker < workerCount; worker++) {
    workerOffsets[worker + 1]! += workerOffsets[worker]!;
  }

  const candidateCount = workerOffsets[workerCount]!;
  const candidateShift = new Int32Array(candidateCount);
  const candidateWorker = new Int32Array(candidateCount);
  const candidateScore = new Float64Array(candidateCount);
  const nextCandidate = workerOffsets.slice();
  const shiftCandidates = shifts.map(({ workers, scores }, shiftIndex) => {
    const candidates = workers.map((worker, entryIndex) => {
      const candidate = nextCandidate[worker]!;
      nextCandidate[worker] = candidate + 1;
      candidateShift[candidate] = shiftIndex;
      candidateWorker[candidate] = worker;
      candidateScore[candidate] = scores[entryIndex]!;
      return candidate;
    });
    return candidates
      .map((_, entryIndex) => entryIndex)
      .sort((a, b) => scores[b]! - scores[a]! || workers[a]! - workers[b]!)
      .map((entryIndex) => candidates[entryIndex]!);
  });
  return { candidateShift, candidateWorker, candidateScore, workerOffsets, shiftCandidates };
}

function buildResourceTable(
  problem: PlanProblem,
  shifts: BlockShift[],
  table: CandidateTable,
): ResourceTable {
  const capacities = shifts.map(({ slotCount }) => slotCount);
  const candidateCap = new Int32Array(table.candidateShift.length).fill(NO_INDEX);
  for (const weekIndex of new Set(shifts.map((shift) => shift.weekIndex))) {
    for (const [worker, hours] of problem.remainingHours[weekIndex] ?? []) {
      const endOffset = table.workerOffsets[worker + 1]!;
      for (let candidate = table.workerOffsets[worker]!; candidate < endOffset; candidate++) {
        const shift = shifts[table.candidateShift[candidate]!]!;
        if (shift.weekIndex === weekIndex) candidateCap[candidate] = capacities.length;
      }
      capacities.push(hours);
    }
  }
  return { capacities, candidateCap };
}

/** Builds one block from the shifts of `problem` at `shiftIndexes`. */
export function buildBlock(problem: PlanProblem, shiftIndexes: number[]): Block {
  const { workerCount, minRestHours } = problem;
  const shifts = shiftIndexes
    .map((problemIndex): BlockShift => {
      const shift = problem.shifts[problemIndex]!;
      const { start, end, date, weekIndex, workers, scores } = shift;
      const slotCount = Math.min(shift.slotCount, workers.length);
      const hours = lengthOf(shift) / HOUR;
      return { start, end, date, weekIndex, workers, scores, slotCount, problemIndex, hours };
    })
    .sort((a, b) => a.end - b.end);
  const table = buildCandidateTable(shifts, workerCount);
  const maxTotalScore = sumOf(
    shifts,
    ({ slotCount, scores }) => slotCount * scores.reduce((a, b) => Math.max(a, b), 0),
  );
  return {
    ...table,
    ...buildResourceTable(problem, shifts, table),
    shifts,
    workerCount,
    slotCount: sumOf(shifts, ({ slotCount }) => slotCount),
    slotValue: SLOT_VALUE_FACTOR * Math.ceil(maxTotalScore + 1),
    minRestHours,
  };
}

/** Splits `problem` at each instant that no shift, minimum rest or capped week spans. */
export function splitIntoBlocks(problem: PlanProblem): Block[] {
  const restMs = (problem.minRestHours ?? 0) * HOUR;
  const byStart = [...problem.shifts.entries()]
    .filter(([, shift]) => shift.slotCount > 0 && shift.workers.length > 0)
    .sort(([, a], [, b]) => a.start - b.start);
  const lastShiftOfWeek = new Map(byStart.map(([, shift]) => [shift.weekIndex, shift]));

  const groups: number[][] = [];
  let linkedUntil = -Infinity;
  for (const [shiftIndex, { start, end, weekIndex }] of byStart) {
    if (start >= linkedUntil) groups.push([]);
    groups.at(-1)!.push(shiftIndex);
    linkedUntil = Math.max(linkedUntil, end + restMs);
    if (problem.remainingHours[weekIndex]?.size) {
      linkedUntil = Math.max(linkedUntil, lastShiftOfWeek.get(weekIndex)!.end);
    }
  }
  return groups.map((shiftIndexes) => buildBlock(problem, shiftIndexes));
}
