import { found, Refusal } from '@salver/core/api/refusal';
import type { Selectable } from 'kysely';
import type { Events } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';
import { lockStaffing } from '../offers/vacancies';

export type LockedEvent = Selectable<Events> & { timeZone: string };

/** An event that nobody else can change or staff until this transaction ends. */
export async function lockEvent(scope: AgencyScope, eventId: string): Promise<LockedEvent> {
  await lockStaffing(scope);
  return found(
    await scope.db
      .selectFrom('events')
      .innerJoin('venues', 'venues.id', 'events.venueId')
      .selectAll('events')
      .select('venues.timeZone')
      .where('events.id', '=', eventId)
      .executeTakeFirst(),
  );
}

export async function lockUnclosedEvent(scope: AgencyScope, eventId: string): Promise<LockedEvent> {
  const event = await lockEvent(scope, eventId);
  if (event.status === 'closed') throw new Refusal('event_is_closed');
  return event;
}
