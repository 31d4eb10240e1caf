import { getShift, NO_INDEX, type Block } from './blocks';
import type { Pricer } from './pricing';

const ITERATION_COUNT = 60;
/** The candidates selected in this many final iterations are returned. */
const COLLECTED_ITERATION_COUNT = 15;
const STEP_GROWTH = 1.2;
const STEP_DECAY = 0.6;
/** In score points per slot. */
const INITIAL_STEP = 4;
const MIN_STEP = 0.2;
/** A shift's price stays within this many score points below `slotValue`, which steps can reach. */
const MAX_DISCOUNT = 300;
/** Converts a step per slot to a step per hour of a weekly cap. */
const TYPICAL_SHIFT_HOURS = 6;

export interface PriceEstimate {
  shiftPrices: number[];
  /** The candidates that are likely to be in an optimal plan. */
  candidates: number[];
}

/** Prices each shift at the score of its last slot, as if no shifts competed for workers. */
function getUncontestedPrices(block: Block): Float64Array {
  const prices = new Float64Array(block.capacities.length);
  for (const [shiftIndex, { slotCount }] of block.shifts.entries()) {
    const marginalCandidate = block.shiftCandidates[shiftIndex]![slotCount - 1]!;
    prices[shiftIndex] = block.slotValue + block.candidateScore[marginalCandidate]!;
  }
  return prices;
}

function getExcessDemand(block: Block, selected: number[]): Float64Array {
  const excess = Float64Array.from(block.capacities, (capacity) => -capacity);
  for (const candidate of selected) {
    const cap = block.candidateCap[candidate]!;
    if (cap !== NO_INDEX) excess[cap]! += getShift(block, candidate).hours;
    excess[block.candidateShift[candidate]!]! += 1;
  }
  return excess;
}

/**
 * Gives the LP its starting point. This affects only the speed of the solver, never its result.
 * A subgradient search with one adaptive step per resource (Rprop) raises the price of whatever is
 * over-demanded and lowers the rest. Its final iterations oscillate around the optimal prices.
 */
export function estimatePrices(block: Block, pricer: Pricer): PriceEstimate {
  const shiftCount = block.shifts.length;
  const prices = getUncontestedPrices(block);
  const minPrices = new Float64Array(prices.length).fill(
    Math.max(0, block.slotValue - MAX_DISCOUNT),
    0,
    shiftCount,
  );
  const steps = new Float64Array(prices.length).fill(INITIAL_STEP);
  const directions = new Int8Array(prices.length);
  const candidates = new Set<number>();

  function adjustPrice(excessDemand: number, resource: number): void {
    const direction = excessDemand > 0 ? 1 : -1;
    if (direction < 0 && prices[resource] === minPrices[resource]) return;
    const factor = direction === directions[resource] ? STEP_GROWTH : STEP_DECAY;
    const step = Math.max(MIN_STEP, steps[resource]! * factor);
    const change = direction * (resource < shiftCount ? step : step / TYPICAL_SHIFT_HOURS);
    prices[resource] = Math.max(minPrices[resource]!, prices[resource]! + change);
    steps[resource] = step;
    directions[resource] = direction;
  }

  for (let remainingCount = ITERATION_COUNT; remainingCount > 0; remainingCount--) {
    const { selected } = pricer(prices);
    if (remainingCount <= COLLECTED_ITERATION_COUNT) {
      for (const candidate of selected) candidates.add(candidate);
    }
    getExcessDemand(block, selected).forEach(adjustPrice);
  }
  return { shiftPrices: [...prices.subarray(0, shiftCount)], candidates: [...candidates] };
}
