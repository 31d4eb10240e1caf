import { found, Refusal } from '@salver/core/api/refusal';
import type { CandidateFilter } from '@salver/core/api/routes/offers';
import type {
  PlannedWorker,
  PlanShiftChange,
  PlanShiftDetail,
  PlanShiftParams,
} from '@salver/core/api/routes/planner';
import { groupBy } from '@salver/core/collections';
import { eligibilityFor, hasOtherOffer } from '@salver/core/rules/eligibility';
import { HOUR, weekOf } from '@salver/core/rules/time';
import {
  getWorkingTimeWarning,
  timeInWeek,
  type WorkingTimeLimits,
} from '@salver/core/rules/workingTime';
import { json } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import { reviewCandidate, reviewCandidates } from '../offers/candidates';
import { loadRoster, type RosterWorker } from '../offers/roster';
import type { Vacancy } from '../offers/vacancies';
import { createPlanOverlay, loadPlannedShifts, type PlannedShift } from './plannedShifts';
import { loadPlan, lockReadyPlan, updatePlan, type StoredPlan } from './plans';

type WorkerState = 'planned' | 'ineligible' | 'otherOffer' | 'plannedElsewhere' | 'free';

interface ShiftContext extends PlannedShift {
  /** Adds the worker's other shifts in the plan to their commitments. */
  applyPlan(worker: RosterWorker): RosterWorker;
  getWorkerState(worker: RosterWorker): WorkerState;
}

async function loadShiftContext(
  scope: AgencyScope,
  plan: StoredPlan,
  shiftId: string,
): Promise<ShiftContext> {
  const plannedShifts = await loadPlannedShifts(scope, plan);
  const entry = found(plannedShifts.find((other) => other.shiftId === shiftId));
  const applyPlan = createPlanOverlay(plannedShifts.filter((other) => other !== entry));
  const { admits } = eligibilityFor(entry.shift, scope.agency);
  const plannedIds = new Set(entry.memberIds);

  function getWorkerState(worker: RosterWorker): WorkerState {
    if (plannedIds.has(worker.id)) return 'planned';
    if (!admits(worker)) return 'ineligible';
    if (hasOtherOffer(worker, entry.shift)) return 'otherOffer';
    const withPlan = applyPlan(worker);
    return admits(withPlan) && !hasOtherOffer(withPlan, entry.shift) ? 'free' : 'plannedElsewhere';
  }

  return { ...entry, applyPlan, getWorkerState };
}

/** `weekHours` counts the worker's bookings, live offers and planned shifts, including `shift`. */
function toPlannedWorker(
  shift: Vacancy,
  worker: RosterWorker,
  limits: WorkingTimeLimits,
): PlannedWorker {
  const week = weekOf(shift.date);
  const schedule = [...worker.commitments.filter(({ shiftId }) => shiftId !== shift.id), shift];
  return {
    ...reviewCandidate(shift, worker, limits),
    weekHours: timeInWeek(schedule, week) / HOUR,
    warning: getWorkingTimeWarning(shift, week, schedule, limits),
  };
}

export async function getPlanShift(
  scope: AgencyScope,
  { planId, shiftId }: PlanShiftParams,
  filter: Pick<CandidateFilter, 'search' | 'extraCount'>,
): Promise<PlanShiftDetail> {
  const plan = await loadPlan(scope, planId);
  const { shift, applyPlan, getWorkerState } = await loadShiftContext(scope, plan, shiftId);
  const workersByState = groupBy(await loadRoster(scope, [shift]), getWorkerState);
  const listWorkers = (state: WorkerState): RosterWorker[] => workersByState.get(state) ?? [];
  const unplanned = [...listWorkers('free'), ...listWorkers('ineligible')];
  return {
    ...reviewCandidates(shift, unplanned, scope.agency, { ...filter, show: 'eligible' }),
    planned: listWorkers('planned')
      .map((worker) => toPlannedWorker(shift, applyPlan(worker), scope.agency))
      .sort((a, b) => b.score.total - a.score.total),
    plannedElsewhereCount: listWorkers('plannedElsewhere').length,
    otherOfferCount: listWorkers('otherOffer').length,
  };
}

export async function changePlanShift(
  scope: AgencyScope,
  { planId, shiftId }: PlanShiftParams,
  { removeMemberId, addMemberId }: PlanShiftChange,
): Promise<void> {
  const plan = await lockReadyPlan(scope, planId);
  const context = await loadShiftContext(scope, plan, shiftId);
  if (removeMemberId && !context.memberIds.includes(removeMemberId)) throw new Refusal('not_found');
  const memberIds = context.memberIds.filter((memberId) => memberId !== removeMemberId);

  if (addMemberId) {
    const worker = found((await loadRoster(scope, [context.shift], [addMemberId]))[0]);
    if (context.getWorkerState(worker) !== 'free')
      throw new Refusal('plan_worker_unavailable', { name: worker.name });
    if (memberIds.length >= context.slotCount) throw new Refusal('shift_full');
    memberIds.push(addMemberId);
  }

  const entries = plan.entries.map((entry) =>
    entry.shiftId === shiftId ? { ...entry, memberIds } : entry,
  );
  await updatePlan(scope, planId, { entries: json(entries) });
}
