// Lagrangian relaxation of a block. With a price on each resource instead of a capacity, workers
// are independent, and each one's best schedule is a weighted interval scheduling problem.
import { getShift, hasConflict, NO_INDEX, type Block } from './blocks';

export interface PricingResult {
  /** An upper bound on `BlockPlan.objective`. It is valid for any non-negative prices. */
  objectiveBound: number;
  /** The candidates in every worker's best schedule. */
  selected: number[];
}

/** `prices` is indexed by resource: per slot for a shift, and per hour for a weekly cap. */
export type Pricer = (prices: Float64Array) => PricingResult;

/** The objective value of `candidate` minus the price of the resources that it uses. */
export function getNetValue(block: Block, prices: Float64Array, candidate: number): number {
  const value =
    block.slotValue + block.candidateScore[candidate]! - prices[block.candidateShift[candidate]!]!;
  const cap = block.candidateCap[candidate]!;
  return cap === NO_INDEX ? value : value - prices[cap]! * getShift(block, candidate).hours;
}

/** For each candidate, the same worker's last candidate that ends by its start, or `NO_INDEX`. */
function findLastEarlierCandidates(block: Block): Int32Array {
  return block.candidateWorker.map((worker, candidate) => {
    const { start } = getShift(block, candidate);
    for (let earlier = candidate - 1; earlier >= block.workerOffsets[worker]!; earlier--) {
      if (getShift(block, earlier).end <= start) return earlier;
    }
    return NO_INDEX;
  });
}

export function createPricer(block: Block): Pricer {
  const lastEarlier = findLastEarlierCandidates(block);
  // By candidate: the value of the best schedule that ends with it, its predecessor in that
  // schedule, and the last candidate of the best schedule among the worker's candidates up to it.
  const scheduleValue = new Float64Array(lastEarlier.length);
  const predecessor = new Int32Array(lastEarlier.length);
  const bestUpTo = new Int32Array(lastEarlier.length);

  const getValue = (candidate: number): number =>
    candidate === NO_INDEX ? 0 : scheduleValue[candidate]!;

  function findBestPredecessor(candidate: number, startOffset: number): number {
    let best = NO_INDEX;
    // Without a minimum rest, no earlier candidate conflicts and the first iteration returns.
    for (let earlier = lastEarlier[candidate]!; earlier >= startOffset; earlier--) {
      const bestRemaining = bestUpTo[earlier]!;
      if (getValue(bestRemaining) <= getValue(best)) break;
      if (!hasConflict(block, candidate, bestRemaining)) return bestRemaining;
      if (getValue(earlier) > getValue(best) && !hasConflict(block, candidate, earlier))
        best = earlier;
    }
    return best;
  }

  /** Returns the last candidate of the best schedule of `worker`, or `NO_INDEX` if it is empty. */
  function findBestSchedule(worker: number, prices: Float64Array): number {
    const startOffset = block.workerOffsets[worker]!;
    const endOffset = block.workerOffsets[worker + 1]!;
    let best = NO_INDEX;
    for (let candidate = startOffset; candidate < endOffset; candidate++) {
      let value = getNetValue(block, prices, candidate);
      if (value > 0) {
        predecessor[candidate] = findBestPredecessor(candidate, startOffset);
        value += getValue(predecessor[candidate]!);
        if (value > getValue(best)) best = candidate;
      }
      scheduleValue[candidate] = value;
      bestUpTo[candidate] = best;
    }
    return best;
  }

  return (prices) => {
    const selected: number[] = [];
    let objectiveBound = 0;
    for (const [resource, capacity] of block.capacities.entries()) {
      objectiveBound += capacity * prices[resource]!;
    }
    for (let worker = 0; worker < block.workerCount; worker++) {
      const last = findBestSchedule(worker, prices);
      objectiveBound += getValue(last);
      for (let candidate = last; candidate !== NO_INDEX; candidate = predecessor[candidate]!) {
        selected.push(candidate);
      }
    }
    return { objectiveBound, selected };
  };
}
