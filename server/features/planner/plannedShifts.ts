import { groupBy } from '@salver/core/collections';
import type { AgencyScope } from '../../platform/scope';
import { commitmentTo, type RosterWorker } from '../offers/roster';
import { loadVacancies, type Vacancy } from '../offers/vacancies';
import type { PlanEntry, StoredPlan } from './plans';

export interface PlannedShift extends PlanEntry {
  shift: Vacancy;
}

/** Resolves to the entries of `plan` with the current state of their shifts, in time order. */
export async function loadPlannedShifts(
  scope: AgencyScope,
  plan: StoredPlan,
): Promise<PlannedShift[]> {
  const entries = new Map(plan.entries.map((entry) => [entry.shiftId, entry]));
  const shifts = await loadVacancies(scope, [...entries.keys()]);
  return shifts.map((shift) => ({ ...entries.get(shift.id)!, shift }));
}

/** Returns a function that copies a worker, adding their `plannedShifts` as live offers. */
export function createPlanOverlay(
  plannedShifts: readonly PlannedShift[],
): (worker: RosterWorker) => RosterWorker {
  const assignments = plannedShifts.flatMap(({ shift, memberIds }) => {
    const commitment = commitmentTo(shift, false);
    return memberIds.map((memberId) => ({ memberId, commitment }));
  });
  const byMember = groupBy(assignments, ({ memberId }) => memberId);
  return (worker) => {
    const planned = (byMember.get(worker.id) ?? []).map(({ commitment }) => commitment);
    return { ...worker, commitments: [...worker.commitments, ...planned] };
  };
}
