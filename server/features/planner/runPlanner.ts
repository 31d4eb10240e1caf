import { runTask } from '../../platform/workerThread';
import type { StaffingData } from './buildProblem';
import type { PlanProblem, PlanSolution } from './solver/problem';

/** The solver's deadline is this much earlier than the time limit, so that it can return by itself. */
const SHUTDOWN_MARGIN_MS = 500;
const TIMEOUT_POLL_MS = 50;

/** Either workers and shifts, which the thread scores, or candidates that are already scored. */
export type PlannerSource = { staffingData: StaffingData } | { problem: PlanProblem };

export interface PlannerInput {
  source: PlannerSource;
  deadline: number;
}

interface PlannerOptions {
  timeLimitMs: number;
  signal?: AbortSignal;
  onProgress?(solution: PlanSolution): void;
}

/**
 * Solves `source` in a worker thread. At `timeLimitMs`, or at the first plan if that comes later,
 * terminates the thread and resolves to the best solution so far. Rejects if `signal` aborts.
 */
export async function runPlanner(
  source: PlannerSource,
  { timeLimitMs, signal, onProgress }: PlannerOptions,
): Promise<PlanSolution> {
  const endTime = Date.now() + timeLimitMs;
  const timeout = new AbortController();
  let bestSolution: PlanSolution | undefined;
  const timer = setInterval(() => {
    if (bestSolution && Date.now() >= endTime) timeout.abort();
  }, TIMEOUT_POLL_MS);

  try {
    return await runTask<PlannerInput, PlanSolution, PlanSolution>(
      'planner',
      { source, deadline: endTime - SHUTDOWN_MARGIN_MS },
      {
        signal: signal ? AbortSignal.any([signal, timeout.signal]) : timeout.signal,
        onProgress(solution) {
          bestSolution = solution;
          onProgress?.(solution);
        },
      },
    );
  } catch (error) {
    if (bestSolution && timeout.signal.aborted) return bestSolution;
    throw error;
  } finally {
    clearInterval(timer);
  }
}
