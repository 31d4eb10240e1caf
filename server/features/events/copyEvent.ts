import { invalidField } from '@salver/core/api/refusal';
import type { SavedEvent } from '@salver/core/api/routes/events';
import { recursFrom } from '@salver/core/rules/recurrence';
import { hoursOf, movedBy, type ShiftPlan } from '@salver/core/rules/shiftPlan';
import { addDays, daysBetween, spanOf, SUPPORTED_DATES } from '@salver/core/rules/time';
import type { AgencyScope, MemberScope } from '../../platform/scope';
import { addPlans } from './addPlans';
import { lockEvent, type LockedEvent } from './lockEvent';
import { insertEvent } from './saveEvent';
import { planOf } from './series';
import { termsOf } from './terms';

/** The plans that would make the event's shifts again: each series as it now is, and the rest. */
async function plansOf({ db }: AgencyScope, event: LockedEvent): Promise<ShiftPlan[]> {
  const series = await db
    .selectFrom('series')
    .selectAll()
    .where('eventId', '=', event.id)
    .execute();
  const single = await db
    .selectFrom('shifts')
    .selectAll()
    .where('eventId', '=', event.id)
    .where('seriesId', 'is', null)
    .where('cancelledAt', 'is', null)
    .orderBy('startsAt')
    .execute();
  return [
    ...series.map(planOf).filter((plan) => recursFrom(plan, plan.from)),
    ...single.map((shift): ShiftPlan => {
      const { date, headcount } = shift;
      const day = { date, headcount, ...hoursOf(spanOf(shift), event.timeZone) };
      return shift.pattern === 'custom'
        ? { ...termsOf(shift), pattern: 'custom', days: [day] }
        : { ...termsOf(shift), pattern: 'fixed', ...day };
    }),
  ];
}

/** The shifts' own rates come along, also when a coordinator, who cannot see them, makes the copy. */
export async function copyEvent(
  scope: MemberScope,
  eventId: string,
  { name, startDate, draft }: { name: string; startDate: string; draft: boolean },
): Promise<SavedEvent> {
  const original = await lockEvent(scope, eventId);
  const days = daysBetween(original.startDate, startDate);
  const endDate = addDays(original.endDate, days);
  if (endDate > SUPPORTED_DATES.to) throw invalidField('startDate', 'date_out_of_range');

  const { clientId, venueId, dressCode, meetingPoint, contact, notes } = original;
  const details = { clientId, venueId, dressCode, meetingPoint, contact, notes };
  const copy = await insertEvent(scope, { ...details, name, startDate, endDate }, draft);
  const plans = (await plansOf(scope, original)).map((plan) => movedBy(plan, days));
  return { id: copy.id, shiftIds: await addPlans(scope, copy, plans) };
}
