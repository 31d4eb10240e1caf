import loadHighs from 'highs';
import { buildProblem } from '../features/planner/buildProblem';
import type { PlannerInput } from '../features/planner/runPlanner';
import type { PlanSolution } from '../features/planner/solver/problem';
import { solvePlan } from '../features/planner/solver/solvePlan';
import { serveTask } from '../platform/workerThread';

await serveTask<PlannerInput, PlanSolution, PlanSolution>(async ({ source, deadline }, report) => {
  const problem = 'problem' in source ? source.problem : buildProblem(source.staffingData);
  return solvePlan(await loadHighs(), problem, deadline, report);
});
