import { NO_INDEX } from './blocks';
import type { BlockPlan } from './BlockPlan';

/** One worker takes the candidate `assigned` and gives up `released`, whose slot opens in turn. */
interface Move {
  worker: number;
  assigned: number;
  released: number;
  previous: Move | undefined;
}

function includesWorker(path: Move | undefined, worker: number): boolean {
  for (let move = path; move; move = move.previous) {
    if (move.worker === worker) return true;
  }
  return false;
}

/**
 * Returns the best candidate of `shiftIndex` whose worker is free. `cursors` holds, by shift, the
 * number of leading candidates that earlier calls found busy, and those are not checked again.
 */
function findFreeCandidate(
  plan: BlockPlan,
  shiftIndex: number,
  cursors: Int32Array,
): number | undefined {
  for (const candidate of plan.block.shiftCandidates[shiftIndex]!.subarray(cursors[shiftIndex])) {
    if (plan.isWorkerFree(candidate)) return candidate;
    cursors[shiftIndex]! += 1;
  }
  return undefined;
}

/**
 * Searches breadth-first for a chain of moves that fills a slot of `rootShift` and ends with a free
 * worker. Returns the last move. Skips the shifts in `visitedShifts`, and adds those it reaches.
 */
function findPath(
  plan: BlockPlan,
  rootShift: number,
  visitedShifts: Set<number>,
  cursors: Int32Array,
): Move | undefined {
  const { shiftCandidates, candidateShift, candidateWorker } = plan.block;
  const queue: { shiftIndex: number; path: Move | undefined }[] = [];

  /** Enqueues `shiftIndex`. Returns the move that completes `path` if a free worker can take it. */
  function visitShift(shiftIndex: number, path?: Move): Move | undefined {
    visitedShifts.add(shiftIndex);
    queue.push({ shiftIndex, path });
    const assigned = findFreeCandidate(plan, shiftIndex, cursors);
    if (assigned === undefined) return undefined;
    const worker = candidateWorker[assigned]!;
    if (includesWorker(path, worker)) return undefined;
    return { worker, assigned, released: NO_INDEX, previous: path };
  }

  const directMove = visitShift(rootShift);
  if (directMove) return directMove;
  for (const { shiftIndex, path } of queue) {
    for (const assigned of shiftCandidates[shiftIndex]!) {
      const worker = candidateWorker[assigned]!;
      for (const released of plan.listBlockers(assigned)) {
        const releasedShift = candidateShift[released]!;
        if (visitedShifts.has(releasedShift) || !plan.isWorkerFree(assigned, released)) continue;
        if (includesWorker(path, worker)) continue;
        const lastMove = visitShift(releasedShift, { worker, assigned, released, previous: path });
        if (lastMove) return lastMove;
      }
    }
  }
  return undefined;
}

function applyPath(plan: BlockPlan, lastMove: Move): void {
  const moves: Move[] = [];
  for (let move: Move | undefined = lastMove; move; move = move.previous) moves.push(move);
  for (const { released } of moves) {
    if (released !== NO_INDEX) plan.unassign(released);
  }
  for (const { assigned } of moves) plan.tryAssign(assigned);
}

/** Fills empty slots of `plan` by moving workers between shifts. No shift loses a filled slot. */
export function fillByAugmentingPaths(plan: BlockPlan): void {
  const cursors = new Int32Array(plan.block.shifts.length);
  // Shifts that a failed search reached have no path to a free worker, so they are not revisited.
  let exhaustedShifts = new Set<number>();
  for (const shiftIndex of plan.block.shifts.keys()) {
    while (plan.hasEmptySlot(shiftIndex)) {
      const visitedShifts = new Set(exhaustedShifts);
      const path = findPath(plan, shiftIndex, visitedShifts, cursors);
      if (!path) {
        exhaustedShifts = visitedShifts;
        break;
      }
      applyPath(plan, path);
    }
  }
}
