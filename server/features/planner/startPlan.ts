import { found, Refusal } from '@salver/core/api/refusal';
import type { PlanRequest } from '@salver/core/api/routes/planner';
import { sumOf } from '@salver/core/collections';
import { getStaffingBlocker, openSlots } from '@salver/core/rules/offers';
import { MAX_PLAN_SHIFT_COUNT } from '@salver/core/rules/planning';
import { SECOND, SUPPORTED_DATES, toIso } from '@salver/core/rules/time';
import type { AgencyScope } from '../../platform/scope';
import { findVacancies, type Vacancy } from '../offers/vacancies';
import { runPlanJob } from './planJob';
import { countRunningPlans } from './plans';

const MAX_RUNNING_PLANS_PER_AGENCY = 3;

async function requirePublishedEvent({ db }: AgencyScope, eventId: string): Promise<void> {
  const { status } = found(
    await db.selectFrom('events').select('status').where('id', '=', eventId).executeTakeFirst(),
  );
  if (status !== 'published') throw new Refusal(`staffing_${status}`);
}

async function findShiftsWithOpenSlots(
  scope: AgencyScope,
  { eventId, dates = SUPPORTED_DATES }: PlanRequest,
): Promise<Vacancy[]> {
  const shifts = await findVacancies(scope, (query) =>
    (eventId ? query.where('shifts.eventId', '=', eventId) : query)
      .where('shifts.date', '>=', dates.from)
      .where('shifts.date', '<=', dates.to)
      .where('shifts.endsAt', '>', toIso(scope.now))
      .where('shifts.cancelledAt', 'is', null)
      .limit(MAX_PLAN_SHIFT_COUNT + 1),
  );
  if (shifts.length > MAX_PLAN_SHIFT_COUNT)
    throw new Refusal('plan_too_large', { limit: MAX_PLAN_SHIFT_COUNT });
  return shifts.filter((shift) => !getStaffingBlocker(shift, scope.now) && openSlots(shift) > 0);
}

/** Inserts a running plan, and solves it in this process after the transaction commits. */
export async function startPlan(
  scope: AgencyScope,
  request: PlanRequest,
): Promise<{ planId: string }> {
  if (request.eventId) await requirePublishedEvent(scope, request.eventId);
  if ((await countRunningPlans(scope)) >= MAX_RUNNING_PLANS_PER_AGENCY)
    throw new Refusal('planner_busy');
  const shifts = await findShiftsWithOpenSlots(scope, request);
  if (shifts.length === 0) throw new Refusal('nothing_to_plan');

  const shiftDates = shifts.map(({ date }) => date).sort();
  const { id: planId } = await scope.db
    .insertInto('plans')
    .values({
      eventId: request.eventId,
      fromDate: request.dates?.from ?? shiftDates[0]!,
      toDate: request.dates?.to ?? shiftDates.at(-1)!,
      status: 'running',
      slotCount: sumOf(shifts, openSlots),
      updatedAt: toIso(scope.now),
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  const job = {
    agencyId: scope.agency.id,
    planId,
    shifts,
    timeLimitMs: request.timeLimitSeconds * SECOND,
  };
  scope.afterCommit((openScope) => runPlanJob(openScope, job));
  return { planId };
}
