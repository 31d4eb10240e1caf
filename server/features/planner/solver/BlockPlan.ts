import { getShift, hasConflict, NO_INDEX, type Block } from './blocks';

/** Absorbs the floating-point error of summing fractional hours. */
const HOURS_TOLERANCE = 1e-7;

/** A mutable set of assigned candidates of one block. */
export class BlockPlan {
  readonly block: Block;
  filledCount = 0;
  totalScore = 0;
  private readonly workerAssignments: (readonly number[])[];
  /** The slots or hours in use, by resource index. */
  private readonly usage: Float64Array;

  constructor(block: Block) {
    this.block = block;
    this.workerAssignments = new Array<readonly number[]>(block.workerCount).fill([]);
    this.usage = new Float64Array(block.capacities.length);
  }

  /** Orders plans by filled slots, then by total score. */
  get objective(): number {
    return this.filledCount * this.block.slotValue + this.totalScore;
  }

  listAssignments(): number[] {
    return this.workerAssignments.flat();
  }

  /** The assignments of which releasing one might free the worker of `candidate`. */
  listBlockers(candidate: number): readonly number[] {
    const assignments = this.workerAssignments[this.block.candidateWorker[candidate]!]!;
    const conflicting = assignments.find((assigned) =>
      hasConflict(this.block, candidate, assigned),
    );
    return conflicting === undefined ? assignments : [conflicting];
  }

  hasEmptySlot(shiftIndex: number): boolean {
    return this.usage[shiftIndex]! < this.block.capacities[shiftIndex]!;
  }

  /** Whether the worker of `candidate` can take its shift, after giving up `released` if given. */
  isWorkerFree(candidate: number, released: number = NO_INDEX): boolean {
    const { block } = this;
    for (const assigned of this.workerAssignments[block.candidateWorker[candidate]!]!) {
      if (assigned !== released && hasConflict(block, candidate, assigned)) return false;
    }
    const cap = block.candidateCap[candidate]!;
    if (cap === NO_INDEX) return true;
    let hours = this.usage[cap]! + getShift(block, candidate).hours;
    if (released !== NO_INDEX && block.candidateCap[released] === cap) {
      hours -= getShift(block, released).hours;
    }
    return hours <= block.capacities[cap]! + HOURS_TOLERANCE;
  }

  /** Assigns `candidate` unless that would break a rule. Returns whether it was assigned. */
  tryAssign(candidate: number): boolean {
    const { block } = this;
    if (!this.hasEmptySlot(block.candidateShift[candidate]!)) return false;
    if (!this.isWorkerFree(candidate)) return false;
    const worker = block.candidateWorker[candidate]!;
    this.workerAssignments[worker] = [...this.workerAssignments[worker]!, candidate];
    this.updateTotals(candidate, 1);
    return true;
  }

  unassign(candidate: number): void {
    const worker = this.block.candidateWorker[candidate]!;
    this.workerAssignments[worker] = this.workerAssignments[worker]!.filter(
      (assigned) => assigned !== candidate,
    );
    this.updateTotals(candidate, -1);
  }

  private updateTotals(candidate: number, sign: 1 | -1): void {
    const { block } = this;
    const cap = block.candidateCap[candidate]!;
    if (cap !== NO_INDEX) this.usage[cap]! += sign * getShift(block, candidate).hours;
    this.usage[block.candidateShift[candidate]!]! += sign;
    this.filledCount += sign;
    this.totalScore += sign * block.candidateScore[candidate]!;
  }
}

/** Builds the baseline plan: each shift, in start order, takes its best-ranked free workers. */
export function planShiftByShift(block: Block): BlockPlan {
  const plan = new BlockPlan(block);
  const byStart = [...block.shifts.entries()].sort(
    ([, a], [, b]) => a.start - b.start || a.problemIndex - b.problemIndex,
  );
  for (const [shiftIndex] of byStart) {
    for (const candidate of block.shiftCandidates[shiftIndex]!) {
      if (!plan.hasEmptySlot(shiftIndex)) break;
      plan.tryAssign(candidate);
    }
  }
  return plan;
}
