import { groupBy } from '@salver/core/collections';
import type { Highs } from 'highs';
import { fillByAugmentingPaths } from './augmentingPaths';
import { BlockModel } from './BlockModel';
import { BlockPlan } from './BlockPlan';
import { getSlotBound, NO_INDEX, type Block } from './blocks';
import { estimatePrices } from './estimatePrices';
import { createPricer, getNetValue, type Pricer } from './pricing';

/** Column generation stops once the LP is within this many score points per slot of its bound. */
const GAP_PER_SLOT = 0.01;
const MIN_NEW_COLUMNS_PER_SHIFT = 20;
/** On a long chain of overlaps each round advances by one shift, so a small block gets all columns. */
const MAX_ROUND_COUNT = 12;
const MAX_FULL_LP_CANDIDATE_COUNT = 50_000;
const TOLERANCE = 1e-6;
/** The share of the fractional columns that one diving step fixes. */
const DIVING_SHARE = 0.1;

export interface Relaxation {
  plan: BlockPlan;
  /** An upper bound on `BlockPlan.objective` over all candidates of the block. */
  objectiveBound: number;
  /** The candidates of the final LP. */
  candidates: number[];
}

/** Of the `selected` candidates that `model` lacks, returns those whose workers gain the most. */
function selectNewCandidates(
  model: BlockModel,
  prices: Float64Array,
  selected: number[],
): number[] {
  const { block, columns } = model;
  const { colValue } = model.solver.getSolution();
  const workerGains = new Float64Array(block.workerCount);
  for (const candidate of selected) {
    workerGains[block.candidateWorker[candidate]!]! += getNetValue(block, prices, candidate);
  }
  for (const [candidate, column] of columns) {
    workerGains[block.candidateWorker[candidate]!]! -=
      colValue[column]! * getNetValue(block, prices, candidate);
  }

  const getGain = (candidate: number): number => workerGains[block.candidateWorker[candidate]!]!;
  const improving = selected
    .filter((candidate) => !columns.has(candidate) && getGain(candidate) > TOLERANCE)
    .sort((a, b) => getGain(b) - getGain(a));
  return [...groupBy(improving, (candidate) => block.candidateShift[candidate]!)].flatMap(
    ([shiftIndex, candidates]) =>
      candidates.slice(0, Math.max(MIN_NEW_COLUMNS_PER_SHIFT, block.capacities[shiftIndex]!)),
  );
}

function listMissingCandidates({ block, columns }: BlockModel): number[] {
  return [...block.candidateShift.keys()].filter((candidate) => !columns.has(candidate));
}

/** Solves the LP and adds improving candidates until none is left. Returns the objective bound. */
function generateColumns(model: BlockModel, pricer: Pricer, deadline: number): number {
  const { block, solver } = model;
  const isSmallBlock = block.candidateShift.length <= MAX_FULL_LP_CANDIDATE_COUNT;
  let objectiveBound = Infinity;

  for (let roundCount = 1; ; roundCount++) {
    solver.run();
    const prices = model.getPrices();
    const pricing = pricer(prices);
    const slotBound = getSlotBound(block, objectiveBound);
    // The pricing bound counts the price of every slot, including those that must stay empty.
    const minEmptySlotValue =
      (block.slotCount - slotBound) * Math.min(...prices.subarray(0, block.shifts.length));
    objectiveBound = Math.min(objectiveBound, pricing.objectiveBound - minEmptySlotValue);
    if (Date.now() >= deadline) return objectiveBound;

    const gap = objectiveBound - solver.getObjectiveValue();
    let newCandidates: number[] = [];
    if (gap > GAP_PER_SLOT * block.slotCount) {
      newCandidates =
        isSmallBlock && roundCount >= MAX_ROUND_COUNT
          ? listMissingCandidates(model)
          : selectNewCandidates(model, prices, pricing.selected);
    }
    const newSlotBound = getSlotBound(block, objectiveBound);
    if (newCandidates.length === 0 && newSlotBound === slotBound) return objectiveBound;
    if (newSlotBound < slotBound) model.limitFilledSlots(newSlotBound);
    model.addCandidates(newCandidates);
  }
}

/** Fixes the largest fractional columns and solves again, until the solution is integral. */
function diveToIntegralSolution(model: BlockModel, deadline: number): void {
  const { block, solver, columns } = model;
  const fixedPlan = new BlockPlan(block);
  const unfixed = new Set(columns.keys());

  /** Fixes the column to 1 if the columns fixed so far allow that, and otherwise to 0. */
  function fixColumn(candidate: number): void {
    if (!unfixed.delete(candidate)) return;
    const value = fixedPlan.tryAssign(candidate) ? 1 : 0;
    solver.changeColBounds(columns.get(candidate)!, value, value);
  }

  while (Date.now() < deadline) {
    const { colValue } = solver.getSolution();
    const getValue = (candidate: number): number => colValue[columns.get(candidate)!]!;
    const fractional = [...unfixed]
      .filter((candidate) => getValue(candidate) > TOLERANCE && getValue(candidate) < 1 - TOLERANCE)
      .sort((a, b) => getValue(b) - getValue(a));
    if (fractional.length === 0) return;

    for (const candidate of fractional.slice(0, Math.ceil(fractional.length * DIVING_SHARE))) {
      // The LP fills a weekly cap with a fraction of any shift, so a capped worker is fixed whole.
      const related =
        block.candidateCap[candidate] === NO_INDEX ? [] : model.listWorkerCandidates(candidate);
      related.filter((other) => getValue(other) > getValue(candidate)).forEach(fixColumn);
      fixColumn(candidate);
      related.filter((other) => !fixedPlan.isWorkerFree(other)).forEach(fixColumn);
    }
    solver.run();
  }
}

/**
 * Solves the LP relaxation of `block` by column generation, and rounds it to a plan.
 * Every round prices all candidates, so none is pruned and the bound holds for the whole block.
 */
export function solveRelaxation(highs: Highs, block: Block, deadline: number): Relaxation {
  const pricer = createPricer(block);
  const estimate = estimatePrices(block, pricer);
  return highs.withModel((solver) => {
    const model = new BlockModel(highs, solver, block, estimate.shiftPrices);
    model.addCandidates(estimate.candidates);
    const objectiveBound = generateColumns(model, pricer, (Date.now() + deadline) / 2);
    diveToIntegralSolution(model, deadline);
    const plan = model.roundToPlan();
    fillByAugmentingPaths(plan);
    return { plan, objectiveBound, candidates: [...model.columns.keys()] };
  });
}
