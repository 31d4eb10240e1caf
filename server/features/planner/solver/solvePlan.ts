import { sumOf, unique } from '@salver/core/collections';
import type { Highs } from 'highs';
import { fillByAugmentingPaths } from './augmentingPaths';
import { planShiftByShift, type BlockPlan } from './BlockPlan';
import { getShift, getSlotBound, splitIntoBlocks } from './blocks';
import { searchIntegerPlans } from './integerSearch';
import type { PlanProblem, PlanSolution } from './problem';
import { solveRelaxation, type Relaxation } from './relaxation';

/** Blocks of up to this many slots are solved to the exact best score. */
const MAX_EXACT_SLOT_COUNT = 50;
const EXACT_SCORE_TOLERANCE = 1e-4;
const RELATIVE_SCORE_TOLERANCE = 0.0005;
/** Above this size, the integer model of a whole block needs too much memory. */
const MAX_INTEGER_CANDIDATE_COUNT = 100_000;
const REPORT_INTERVAL_MS = 250;

interface BlockState {
  /** The best plan so far. */
  plan: BlockPlan;
  /** A proven upper bound on `BlockPlan.objective`. */
  objectiveBound: number;
  relaxation?: Relaxation;
}

interface PhaseContext {
  highs: Highs;
  deadline: number;
  onPlan(plan: BlockPlan): void;
}

interface Phase {
  /** The value of `PlanSolution.progress` when the phase ends. */
  endProgress: number;
  run(state: BlockState, context: PhaseContext): void;
}

const countCandidates = ({ plan }: BlockState): number => plan.block.candidateShift.length;

const getStateSlotBound = ({ plan, objectiveBound }: BlockState): number =>
  getSlotBound(plan.block, objectiveBound);

const countSlotsBelowBound = (state: BlockState): number =>
  getStateSlotBound(state) - state.plan.filledCount;

function getScoreTolerance({ block, totalScore }: BlockPlan): number {
  const isExact = block.slotCount <= MAX_EXACT_SLOT_COUNT;
  return EXACT_SCORE_TOLERANCE + (isExact ? 0 : RELATIVE_SCORE_TOLERANCE * totalScore);
}

function isSolved({ plan, objectiveBound }: BlockState): boolean {
  return plan.objective >= objectiveBound - getScoreTolerance(plan);
}

function runRelaxation(state: BlockState, { highs, deadline, onPlan }: PhaseContext): void {
  state.relaxation = solveRelaxation(highs, state.plan.block, deadline);
  state.objectiveBound = state.relaxation.objectiveBound;
  onPlan(state.relaxation.plan);
}

function searchCandidates(state: BlockState, context: PhaseContext, candidates: number[]): number {
  return searchIntegerPlans(context.highs, state.plan, {
    ...context,
    candidates,
    slotBound: getStateSlotBound(state),
    scoreTolerance: getScoreTolerance(state.plan),
  });
}

/** Searches only the LP's candidates, for at most half of the time. This proves no bound. */
function runRestrictedSearch(state: BlockState, context: PhaseContext): void {
  const candidates = unique([
    ...(state.relaxation?.candidates ?? []),
    ...state.plan.listAssignments(),
  ]);
  searchCandidates(
    state,
    { ...context, deadline: (Date.now() + context.deadline) / 2 },
    candidates,
  );
}

function runFullSearch(state: BlockState, context: PhaseContext): void {
  if (countCandidates(state) > MAX_INTEGER_CANDIDATE_COUNT) return;
  const bound = searchCandidates(state, context, [...state.plan.block.candidateShift.keys()]);
  state.objectiveBound = Math.min(state.objectiveBound, bound);
}

/** Cheapest first. Each phase runs on the blocks that the earlier phases left unsolved. */
const PHASES: Phase[] = [
  { endProgress: 0.8, run: runRelaxation },
  { endProgress: 0.9, run: runRestrictedSearch },
  { endProgress: 1, run: runFullSearch },
];

function buildSolution(
  problem: PlanProblem,
  states: BlockState[],
): Omit<PlanSolution, 'baselineCount' | 'progress'> {
  const shifts: PlanSolution['shifts'] = problem.shifts.map(({ workers }) => ({
    workers: [],
    eligibleCount: workers.length,
  }));
  for (const { plan } of states) {
    for (const candidate of plan.listAssignments()) {
      const { problemIndex } = getShift(plan.block, candidate);
      shifts[problemIndex]!.workers.push(plan.block.candidateWorker[candidate]!);
    }
  }
  return {
    shifts,
    filledCount: sumOf(states, ({ plan }) => plan.filledCount),
    totalScore: sumOf(states, ({ plan }) => plan.totalScore),
    bound: sumOf(states, getStateSlotBound),
    scoreBound: sumOf(
      states,
      ({ plan, objectiveBound }) => objectiveBound - plan.filledCount * plan.block.slotValue,
    ),
  };
}

/**
 * Maximises the filled slots, then the total score. `deadline` is a `Date.now()` value.
 * HiGHS can overrun it, so `report` receives the best solution so far as the search advances.
 */
export function solvePlan(
  highs: Highs,
  problem: PlanProblem,
  deadline: number,
  report?: (solution: PlanSolution) => void,
): PlanSolution {
  const states = splitIntoBlocks(problem)
    .map((block): BlockState => ({ plan: planShiftByShift(block), objectiveBound: Infinity }))
    .sort((a, b) => countCandidates(a) - countCandidates(b));
  const baselineCount = sumOf(states, ({ plan }) => plan.filledCount);
  // This is fast and gains most of the slots, so it runs even if `deadline` has passed.
  for (const { plan } of states) fillByAugmentingPaths(plan);
  let progress = 0.2;
  let reportedAt = 0;

  function reportSolution(): void {
    report?.({ ...buildSolution(problem, states), baselineCount, progress });
    reportedAt = Date.now();
  }

  for (const { endProgress, run } of PHASES) {
    const unsolved = states
      .filter((state) => !isSolved(state))
      .sort((a, b) => countSlotsBelowBound(b) - countSlotsBelowBound(a));
    if (unsolved.length > 0) reportSolution();
    for (const [index, state] of unsolved.entries()) {
      const remainingMs = deadline - Date.now();
      if (remainingMs <= 0) break;
      const remainingCount = unsolved.length - index;
      progress += (endProgress - progress) / remainingCount;
      run(state, {
        highs,
        // One hard block must not use up the time of those after it.
        deadline: Date.now() + remainingMs / Math.min(remainingCount, 2),
        onPlan(plan) {
          if (plan.objective > state.plan.objective) state.plan = plan;
          if (Date.now() - reportedAt >= REPORT_INTERVAL_MS) reportSolution();
        },
      });
    }
  }
  return { ...buildSolution(problem, states), baselineCount, progress: 1 };
}
