import type { Plan, PlanReview } from '@salver/core/api/routes/planner';
import { sumOf, unique } from '@salver/core/collections';
import { sumMoney, type Decimal } from '@salver/core/rules/money';
import { priceWork } from '@salver/core/rules/pay';
import { getEmptySlotCause } from '@salver/core/rules/planning';
import { weekOf } from '@salver/core/rules/time';
import { getWorkingTimeWarning } from '@salver/core/rules/workingTime';
import type { AgencyScope } from '../../platform/scope';
import { loadRateBook } from '../jobTitles/rateBook';
import { loadRoster } from '../offers/roster';
import { createPlanOverlay, loadPlannedShifts, type PlannedShift } from './plannedShifts';
import { loadPlan, type StoredPlan } from './plans';

const PREVIEW_NAME_COUNT = 3;

/** The gross pay if every planned worker works the scheduled hours. */
async function estimateCost(scope: AgencyScope, plannedShifts: PlannedShift[]): Promise<Decimal> {
  const rows = plannedShifts.flatMap(({ shift, memberIds }) => {
    const {
      start,
      end,
      date,
      timeZone,
      jobTitleId,
      unpaidBreakMin: breakMin,
      hourlyRate: shiftRate,
    } = shift;
    return memberIds.map((memberId) => ({
      start,
      end,
      date,
      timeZone,
      jobTitleId,
      breakMin,
      shiftRate,
      memberId,
    }));
  });
  const amounts = priceWork(await loadRateBook(scope), rows).map(({ pay }) => pay.gross);
  return sumMoney(amounts, scope.agency.currency);
}

async function buildReview(scope: AgencyScope, plan: StoredPlan): Promise<PlanReview> {
  const plannedShifts = await loadPlannedShifts(scope, plan);
  const memberIds = unique(plannedShifts.flatMap((entry) => entry.memberIds));
  const roster = await loadRoster(
    scope,
    plannedShifts.map(({ shift }) => shift),
    memberIds,
  );
  const applyPlan = createPlanOverlay(plannedShifts);
  const workersById = new Map(roster.map((worker) => [worker.id, applyPlan(worker)]));

  const shifts = plannedShifts.map((entry) => {
    const { shift, slotCount, eligibleCount } = entry;
    const week = weekOf(shift.date);
    const plannedCount = entry.memberIds.length;
    const workers = entry.memberIds.flatMap((memberId) => workersById.get(memberId) ?? []);
    const warnedWorkers = workers.filter(({ commitments }) =>
      getWorkingTimeWarning(shift, week, commitments, scope.agency),
    );
    const summary = {
      shift,
      slotCount,
      plannedCount,
      eligibleCount,
      names: workers.slice(0, PREVIEW_NAME_COUNT).map(({ name }) => name),
      emptySlotCause: getEmptySlotCause(entry, plannedCount),
      warningCount: warnedWorkers.length,
    };
    return { summary, warnedWorkers };
  });

  return {
    plannedCount: sumOf(shifts, ({ summary }) => summary.plannedCount),
    bound: plan.bound,
    baselineCount: plan.baselineCount,
    estimatedCost: await estimateCost(scope, plannedShifts),
    warnedWorkerCount: new Set(shifts.flatMap(({ warnedWorkers }) => warnedWorkers)).size,
    shifts: shifts.map(({ summary }) => summary),
  };
}

export async function getPlan(scope: AgencyScope, planId: string): Promise<Plan> {
  const plan = await loadPlan(scope, planId);
  return {
    ...plan,
    dates: { from: plan.fromDate, to: plan.toDate },
    review: plan.status === 'ready' ? await buildReview(scope, plan) : null,
  };
}
