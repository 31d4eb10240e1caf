import { invalidField, Refusal } from '@salver/core/api/refusal';
import type { EventDetails, SavedEvent } from '@salver/core/api/routes/events';
import { addDays, daysBetween, toIso } from '@salver/core/rules/time';
import { sql } from 'kysely';
import type { AgencyScope, MemberScope } from '../../platform/scope';
import { addEnteredPlans } from './addPlans';
import { lockEvent, lockUnclosedEvent, type LockedEvent } from './lockEvent';
import { moveShifts } from './moveShifts';
import { touchCrew } from './reviseShifts';

type Details = Omit<EventDetails, 'shifts'>;

export async function insertEvent(
  scope: MemberScope,
  details: Details,
  draft: boolean,
): Promise<LockedEvent> {
  const { id } = await scope.db
    .insertInto('events')
    .values({
      ...details,
      status: draft ? 'draft' : 'published',
      createdBy: scope.member.id,
      createdAt: toIso(scope.now),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const event = await lockEvent(scope, id);
  await scope.announce('eventsSaved', { eventIds: [id] });
  return event;
}

export async function createEvent(
  scope: MemberScope,
  { shifts, draft, ...details }: EventDetails & { draft: boolean },
): Promise<SavedEvent> {
  const event = await insertEvent(scope, details, draft);
  return { id: event.id, shiftIds: await addEnteredPlans(scope, event, shifts) };
}

/** Refuses dates that would leave out some of the shifts, once those have moved by `days`. */
async function requireRoomForShifts(
  { db }: AgencyScope,
  eventId: string,
  { startDate, endDate }: Details,
  days: number,
): Promise<void> {
  const { rows } = await sql<{ first: string | null; last: string | null; recurs: boolean }>`
    select min(first) as first, max(last) as last, bool_or(recurs) as recurs from (
      select date, date, false from shifts where event_id = ${eventId} and cancelled_at is null
      union all
      select from_date, until_date, true from series
      where event_id = ${eventId} and from_date <= until_date
    ) as dates (first, last, recurs)`.execute(db);
  const { first, last, recurs } = rows[0] ?? {};
  if (!first || !last) return;
  if (recurs && days !== 0) throw new Refusal('series_do_not_move');
  const [from, to] = [addDays(first, days), addDays(last, days)];
  if (from < startDate) throw invalidField('startDate', 'leaves_shift_out', { shiftDate: from });
  if (to > endDate) throw invalidField('endDate', 'leaves_shift_out', { shiftDate: to });
}

export async function updateEvent(
  scope: MemberScope,
  eventId: string,
  body: EventDetails & { publish: boolean; moveShifts: boolean },
): Promise<SavedEvent> {
  const { shifts, publish, moveShifts: shiftsFollow, ...details } = body;
  const before = await lockUnclosedEvent(scope, eventId);
  const days = shiftsFollow ? daysBetween(before.startDate, details.startDate) : 0;
  await requireRoomForShifts(scope, eventId, details, days);

  const changes = { ...details, status: publish ? ('published' as const) : before.status };
  await scope.db.updateTable('events').set(changes).where('id', '=', eventId).execute();
  const event = await lockEvent(scope, eventId);
  await moveShifts(scope, [eventId], {
    fromZone: before.timeZone,
    toZone: event.timeZone,
    days,
    relocated: details.venueId !== before.venueId,
  });
  await scope.announce('eventsSaved', { eventIds: [eventId] });
  await touchCrew(scope, (all) => all.where('eventId', '=', eventId));
  return { id: eventId, shiftIds: await addEnteredPlans(scope, event, shifts) };
}
