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
 * Searches breadth-first for a chain of moves that fills a slot of `rootShift` and ends with a free
 * worker. Returns the last move. Skips the shifts in `visitedShifts`, and adds those it reaches.
 */
function findPath(
  plan: BlockPlan,
  rootShift: number,
  visitedShifts: Set<number>,
): Move | undefined {
  const { shiftCandidates, candidateShift, candidateWorker } = plan.block;
  const queue: { shiftIndex: number; path?: Move }[] = [{ shiftIndex: rootShift }];
  visitedShifts.add(rootShift);

  for (const { shiftIndex, path } of queue) {
    for (const assigned of shiftCandidates[shiftIndex]!) {
      const worker = candidateWorker[assigned]!;
      if (plan.isWorkerFree(assigned) && !includesWorker(path, worker))
        return { worker, assigned, released: NO_INDEX, previous: path };

      for (const released of plan.listBlockers(assigned)) {
        const releasedShift = candidateShift[released]!;
        if (visitedShifts.has(releasedShift) || !plan.isWorkerFree(assigned, released)) continue;
        if (includesWorker(path, worker)) continue;
        visitedShifts.add(releasedShift);
        queue.push({
          shiftIndex: releasedShift,
          path: { worker, assigned, released, previous: path },
        });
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
  // Shifts that a failed search reached have no path to a free worker, so they are not revisited.
  let exhaustedShifts = new Set<number>();
  for (const shiftIndex of plan.block.shifts.keys()) {
    while (plan.hasEmptySlot(shiftIndex)) {
      const visitedShifts = new Set(exhaustedShifts);
      const path = findPath(plan, shiftIndex, visitedShifts);
      if (!path) {
        exhaustedShifts = visitedShifts;
        break;
      }
      applyPath(plan, path);
    }
  }
}
