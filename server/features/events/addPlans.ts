import { Refusal } from '@salver/core/api/refusal';
import { unique } from '@salver/core/collections';
import { earlier, seriesHorizon } from '@salver/core/rules/recurrence';
import {
  MOST_SHIFTS_AT_ONCE,
  plannedDays,
  stretchedOver,
  type ShiftPlan,
} from '@salver/core/rules/shiftPlan';
import type { Insertable } from 'kysely';
import type { Series } from '../../platform/database/tables';
import type { AgencyScope, MemberScope } from '../../platform/scope';
import { insertShifts, shiftsOn, stretchEvent, type NewShift } from './insertShifts';
import type { LockedEvent } from './lockEvent';
import { acceptTerms, requireRateSetter, termsOf } from './terms';

/** Makes the series and shifts of plans whose terms are known to be good. */
export async function addPlans(
  scope: AgencyScope,
  event: LockedEvent,
  plans: ShiftPlan[],
): Promise<string[]> {
  const horizon = seriesHorizon(scope.now);
  const place = { eventId: event.id, timeZone: event.timeZone };
  const series: Insertable<Series>[] = [];
  const shifts: NewShift[] = [];

  for (const plan of plans) {
    const days = plannedDays(plan, horizon);
    if (shifts.length + days.length > MOST_SHIFTS_AT_ONCE) {
      throw new Refusal('too_many_shifts', { limit: MOST_SHIFTS_AT_ONCE });
    }
    let seriesId: string | undefined;
    if (plan.pattern === 'recurring') {
      seriesId = crypto.randomUUID();
      series.push({
        ...termsOf(plan),
        id: seriesId,
        eventId: event.id,
        weekdays: unique(plan.weekdays),
        startTime: plan.start,
        endTime: plan.end,
        headcount: plan.headcount,
        fromDate: plan.from,
        untilDate: plan.until,
        generatedUntil: earlier(plan.until, horizon),
      });
    }
    shifts.push(...shiftsOn(days, plan, { ...place, seriesId }));
  }

  if (series.length > 0) await scope.db.insertInto('series').values(series).execute();
  const dates = stretchedOver({ from: event.startDate, to: event.endDate }, plans);
  await stretchEvent(scope, event.id, dates);
  return insertShifts(scope, shifts);
}

/** Adds plans that the caller entered. */
export async function addEnteredPlans(
  scope: MemberScope,
  event: LockedEvent,
  plans: ShiftPlan[],
): Promise<string[]> {
  if (plans.some((plan) => plan.hourlyRate !== null)) requireRateSetter(scope);
  return addPlans(scope, event, await acceptTerms(scope, plans, (index) => `shifts.${index}.`));
}
