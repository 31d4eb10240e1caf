import { SECOND } from '@salver/core/rules/time';
import type { Highs } from 'highs';
import { BlockModel } from './BlockModel';
import type { BlockPlan } from './BlockPlan';

interface SearchOptions {
  /** Must include the assignments of the initial plan. */
  candidates: number[];
  /** A known upper bound on the filled slots. */
  slotBound: number;
  /** The search stops within this many score points of the optimum. */
  scoreTolerance: number;
  deadline: number;
  onPlan(plan: BlockPlan): void;
}

/**
 * Runs branch-and-cut from `initialPlan`, and passes each plan that it finds to `onPlan`.
 * Returns an upper bound on the objective of any plan that uses only `candidates`.
 */
export function searchIntegerPlans(
  highs: Highs,
  initialPlan: BlockPlan,
  { candidates, slotBound, scoreTolerance, deadline, onPlan }: SearchOptions,
): number {
  const { block } = initialPlan;
  const { callbackType, modelStatus } = highs.constants;
  return highs.withModel((solver) => {
    const model = new BlockModel(highs, solver, block);
    model.addCandidates(candidates);
    model.limitFilledSlots(slotBound);
    model.requireIntegers();
    model.setInitialPlan(initialPlan);
    solver.options.set({
      mip_rel_gap: 0,
      mip_abs_gap: scoreTolerance,
      time_limit: Math.max(0, deadline - Date.now()) / SECOND,
    });
    solver.run({
      [callbackType.mipImprovingSolution]({ data }) {
        onPlan(model.roundToPlan(data.mip_solution));
      },
    });
    onPlan(model.roundToPlan());

    const status = solver.getModelStatus();
    const hasBound = status === modelStatus.optimal || status === modelStatus.timeLimit;
    const dualBound = Number(solver.info.get('mip_dual_bound'));
    // A search that times out before its first LP reports a placeholder below the initial plan.
    return hasBound && dualBound >= initialPlan.objective - scoreTolerance ? dualBound : Infinity;
  });
}
