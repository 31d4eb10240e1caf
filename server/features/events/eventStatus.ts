import { Refusal } from '@salver/core/api/refusal';
import { localDate, toIso } from '@salver/core/rules/time';
import type { AgencyScope } from '../../platform/scope';
import { cancelShifts } from './cancelShifts';
import { lockEvent } from './lockEvent';
import { lockShifts } from './reviseShifts';
import { endSeries } from './series';

export async function setEventStatus(
  scope: AgencyScope,
  eventId: string,
  status: 'published' | 'closed',
): Promise<void> {
  const event = await lockEvent(scope, eventId);
  if (event.status === status) return;
  if (status === 'closed') {
    if (event.status === 'draft') throw new Refusal('drafts_are_not_closed');
    const upcoming = await lockShifts(scope, (all) =>
      all
        .where('eventId', '=', eventId)
        .where('startsAt', '>', toIso(scope.now))
        .where('cancelledAt', 'is', null),
    );
    await cancelShifts(scope, event, upcoming);
    await endSeries(scope, { eventId }, localDate(scope.now, event.timeZone));
  }
  await scope.db.updateTable('events').set({ status }).where('id', '=', eventId).execute();
  await scope.announce('eventsSaved', { eventIds: [eventId] });
}

export async function deleteDraft(scope: AgencyScope, eventId: string): Promise<void> {
  const event = await lockEvent(scope, eventId);
  if (event.status !== 'draft') throw new Refusal('only_drafts_are_deleted');
  await scope.db.deleteFrom('shifts').where('eventId', '=', eventId).execute();
  await scope.db.deleteFrom('series').where('eventId', '=', eventId).execute();
  await scope.db.deleteFrom('events').where('id', '=', eventId).execute();
}
