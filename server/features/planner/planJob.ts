import { openSlots } from '@salver/core/rules/offers';
import type { Updateable } from 'kysely';
import pLimit from 'p-limit';
import { json } from '../../platform/database/sql';
import type { Plans } from '../../platform/database/tables';
import type { OpenScope } from '../../platform/scope';
import { loadRoster } from '../offers/roster';
import type { Vacancy } from '../offers/vacancies';
import type { StaffingData } from './buildProblem';
import { updateRunningPlan, type PlanEntry } from './plans';
import { runPlanner } from './runPlanner';
import type { PlanSolution } from './solver/problem';

const HEARTBEAT_INTERVAL_MS = 500;
const MAX_SOLVER_THREADS = 2;
const limitConcurrency = pLimit(MAX_SOLVER_THREADS);

interface PlanJob {
  agencyId: string;
  planId: string;
  shifts: Vacancy[];
  timeLimitMs: number;
}

function loadStaffingData(
  { inAgency }: OpenScope,
  { agencyId, shifts }: PlanJob,
): Promise<StaffingData> {
  return inAgency(agencyId, async (scope) => {
    const { minRestHours, weeklyHoursCap } = scope.agency;
    return {
      shifts,
      workers: await loadRoster(scope, shifts),
      limits: { minRestHours, weeklyHoursCap },
    };
  });
}

function toReadyPlan({ shifts, workers }: StaffingData, solution: PlanSolution): Updateable<Plans> {
  const { filledCount, bound, baselineCount } = solution;
  const entries = shifts.map((shift, shiftIndex): PlanEntry => {
    const result = solution.shifts[shiftIndex]!;
    return {
      shiftId: shift.id,
      slotCount: openSlots(shift),
      eligibleCount: result.eligibleCount,
      solvedCount: result.workers.length,
      memberIds: result.workers.map((workerIndex) => workers[workerIndex]!.id),
    };
  });
  return {
    status: 'ready',
    progress: 1,
    filledCount,
    bound,
    baselineCount,
    entries: json(entries),
  };
}

/**
 * Solves `job` and stores the result. A heartbeat writes the progress to the plan's row, and stops
 * the solver once the row is gone, so any server process can report on the plan or cancel it.
 */
export async function runPlanJob(scope: OpenScope, job: PlanJob): Promise<void> {
  const { agencyId, planId, timeLimitMs } = job;
  const cancellation = new AbortController();
  const signal = AbortSignal.any([cancellation.signal, scope.stopping]);
  let latestProgress = { progress: 0, filledCount: 0 };

  async function savePlan(values: Updateable<Plans>): Promise<void> {
    const isRunning = await scope.inAgency(agencyId, (agencyScope) =>
      updateRunningPlan(agencyScope, planId, values),
    );
    if (!isRunning) cancellation.abort();
  }

  function onProgress({ progress, filledCount }: PlanSolution): void {
    latestProgress = { progress, filledCount };
  }

  const heartbeat = setInterval(() => {
    savePlan(latestProgress).catch((err: unknown) =>
      scope.log.warn({ err, planId }, 'Plan heartbeat failed'),
    );
  }, HEARTBEAT_INTERVAL_MS);

  try {
    await limitConcurrency(async () => {
      signal.throwIfAborted();
      const staffingData = await loadStaffingData(scope, job);
      const solution = await runPlanner({ staffingData }, { timeLimitMs, signal, onProgress });
      await savePlan(toReadyPlan(staffingData, solution));
    });
  } catch (error) {
    await savePlan({ status: 'failed' });
    if (!signal.aborted) throw error;
  } finally {
    clearInterval(heartbeat);
  }
}
