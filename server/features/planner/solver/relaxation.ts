import { groupBy } from '@salver/core/collections';
import type { Highs } from 'highs';
import { fillByAugmentingPaths } from './augmentingPaths';
import { BlockModel } from './BlockModel';
import { BlockPlan } from './BlockPlan';
import type { Block } from './blocks';
import { estimatePrices } from './estimatePrices';
import { createPricer, getNetValue, type Pricer } from './pricing';

/** Column generation stops once the LP is within this many score points per slot of its bound. */
const GAP_PER_SLOT = 0.01;
const MIN_NEW_COLUMNS_PER_SHIFT = 20;
const TOLERANCE = 1e-6;
/** The share of the fractional columns that one diving step fixes. */
const DIVING_SHARE = 0.1;

export interface Relaxation {
  plan: BlockPlan;
  /** An upper bound on `BlockPlan.objective` over all candidates of the block. */
  objectiveBound: number;
  /** The total score of the fractional solution. */
  fractionalScore: number;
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

/** Solves the LP and adds improving candidates until none is left. Returns the objective bound. */
function generateColumns(model: BlockModel, pricer: Pricer, deadline: number): number {
  let objectiveBound = Infinity;
  while (true) {
    model.solver.run();
    const prices = model.getPrices();
    const pricing = pricer(prices);
    objectiveBound = Math.min(objectiveBound, pricing.objectiveBound);
    const gap = objectiveBound - model.solver.getObjectiveValue();
    if (gap <= GAP_PER_SLOT * model.block.slotCount || Date.now() >= deadline)
      return objectiveBound;

    const newCandidates = selectNewCandidates(model, prices, pricing.selected);
    if (newCandidates.length === 0) return objectiveBound;
    model.addCandidates(newCandidates);
  }
}

/** Fixes the largest fractional columns and solves again, until the solution is integral. */
function diveToIntegralSolution({ block, solver, columns }: BlockModel, deadline: number): void {
  const fixed = new BlockPlan(block);
  const entries = [...columns];
  while (Date.now() < deadline) {
    const { colValue } = solver.getSolution();
    const fractional = entries
      .filter(([, column]) => colValue[column]! > TOLERANCE && colValue[column]! < 1 - TOLERANCE)
      .sort(([, a], [, b]) => colValue[b]! - colValue[a]!);
    if (fractional.length === 0) return;

    for (const [candidate, column] of fractional.slice(
      0,
      Math.ceil(fractional.length * DIVING_SHARE),
    )) {
      const value = fixed.tryAssign(candidate) ? 1 : 0;
      solver.changeColBounds(column, value, value);
    }
    solver.run();
  }
}

function getFractionalScore({ block, solver, columns }: BlockModel): number {
  const { colValue } = solver.getSolution();
  let score = 0;
  for (const [candidate, column] of columns)
    score += colValue[column]! * block.candidateScore[candidate]!;
  return score;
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
    const fractionalScore = getFractionalScore(model);
    diveToIntegralSolution(model, deadline);
    const plan = model.roundToPlan();
    fillByAugmentingPaths(plan);
    return { plan, objectiveBound, fractionalScore, candidates: [...model.columns.keys()] };
  });
}
