import { found } from '@salver/core/api/refusal';
import type {
  EditableShift,
  eventRoutes,
  EventSummary,
  FullEvent,
} from '@salver/core/api/routes/events';
import type { ResponseOf } from '@salver/core/api/table';
import type { EventList } from '@salver/core/rules/eventStatus';
import { can } from '@salver/core/rules/permissions';
import { recursFrom } from '@salver/core/rules/recurrence';
import { hoursOf } from '@salver/core/rules/shiftPlan';
import { localDate, spanOf, toIso } from '@salver/core/rules/time';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { DB } from '../../platform/database/tables';
import type { InputOf } from '../../platform/feature';
import type { AgencyScope, MemberScope } from '../../platform/scope';
import { shiftSummaries } from '../calendar/shiftSummaries';
import { readVenue } from '../venues/readVenues';
import { resembles } from '../venues/resembles';
import { planOf, readSeries } from './series';

type Query<Key extends 'GET /events' | 'GET /events/:eventId/shifts'> = InputOf<
  (typeof eventRoutes)[Key]
>['query'];

const liveShifts = sql`shifts.event_id = events.id and shifts.cancelled_at is null`;
const clientName = sql<string | null>`(select name from clients where id = events.client_id)`;

function selectEventSummaries({
  db,
  now,
}: AgencyScope): SelectQueryBuilder<DB, 'events' | 'venues', EventSummary> {
  const isLiveOffer = sql`(state = 'offered' and expires_at > ${toIso(now)})`;
  return db
    .selectFrom('events')
    .innerJoin('venues', 'venues.id', 'events.venueId')
    .select([
      'events.id',
      'events.name',
      'events.status',
      'events.startDate',
      'events.endDate',
      'events.clientId',
      clientName.as('clientName'),
      'venues.name as venueName',
      'venues.approximate',
      sql<number>`(select count(*) from shifts where ${liveShifts})`.as('shifts'),
      sql<number>`(select coalesce(sum(headcount), 0) from shifts
        where ${liveShifts})`.as('headcount'),
      sql<number>`(select count(*) from shifts join assignments on assignments.shift_id = shifts.id
        where ${liveShifts} and assignments.state = 'accepted')`.as('accepted'),
      sql<number>`(select count(*) from shifts join assignments on assignments.shift_id = shifts.id
        where ${liveShifts} and ${isLiveOffer})`.as('offered'),
      // With `exists`, the planner would evaluate this for every upcoming shift of the agency.
      sql<boolean>`(select count(*) > 0 from shifts
        where ${liveShifts} and ends_at > ${toIso(now)} and headcount > (
          select count(*) from assignments
          where shift_id = shifts.id and (state = 'accepted' or ${isLiveOffer})))`.as(
        'hasOpenSlots',
      ),
    ]);
}

export async function listEvents(
  scope: AgencyScope,
  { list, search, clientId, from, to, limit }: Query<'GET /events'>,
): Promise<ResponseOf<'GET /events'>> {
  const today = localDate(scope.now, scope.agency.timeZone);
  const conditions: Record<EventList, RawBuilder<SqlBool>> = {
    upcoming: sql`status <> 'closed' and end_date >= ${today}`,
    past: sql`status <> 'closed' and end_date < ${today}`,
    draft: sql`status = 'draft'`,
    closed: sql`status = 'closed'`,
    all: sql`true`,
  };
  let events = selectEventSummaries(scope).where(conditions[list]);
  if (clientId) events = events.where('events.clientId', '=', clientId);
  if (from) events = events.where('endDate', '>=', from);
  if (to) events = events.where('startDate', '<=', to);
  if (search) {
    const text = sql<string>`concat_ws(' ', events.name, venues.name, ${clientName})`;
    events = events.where(resembles(text, search));
  }
  // What is still to come leads, soonest first. The past follows, latest first.
  const rows = await events
    .orderBy(sql`case when end_date >= ${today} then start_date end`)
    .orderBy('endDate', 'desc')
    .orderBy('events.name')
    .orderBy('events.id')
    .limit(limit + 1)
    .execute();
  return { events: rows.slice(0, limit), more: rows.length > limit };
}

export async function readEvent(scope: AgencyScope, eventId: string): Promise<FullEvent> {
  const { venueId, dressCode, meetingPoint, contact, notes, ...event } = found(
    await selectEventSummaries(scope)
      .select(['venueId', 'dressCode', 'meetingPoint', 'contact', 'notes'])
      .select(
        sql<number>`(select count(*) from shifts
          where ${liveShifts} and starts_at > ${toIso(scope.now)})`.as('upcomingShifts'),
      )
      .where('events.id', '=', eventId)
      .executeTakeFirst(),
  );
  const series = await scope.db
    .selectFrom('series')
    .innerJoin('jobTitles', 'jobTitles.id', 'series.jobTitleId')
    .selectAll('series')
    .select('jobTitles.name as jobTitle')
    .where('eventId', '=', eventId)
    .orderBy('startTime')
    .orderBy('jobTitles.name')
    .execute();
  return {
    ...event,
    venue: await readVenue(scope, venueId),
    briefing: { dressCode, meetingPoint, contact, notes },
    series: series
      .map((row) => ({ ...planOf(row), id: row.id, jobTitle: row.jobTitle }))
      .filter((plan) => recursFrom(plan, plan.from)),
  };
}

export async function listEventShifts(
  scope: AgencyScope,
  eventId: string,
  { when, limit }: Query<'GET /events/:eventId/shifts'>,
): Promise<ResponseOf<'GET /events/:eventId/shifts'>> {
  found(
    await scope.db.selectFrom('events').select('id').where('id', '=', eventId).executeTakeFirst(),
  );
  const rows = await shiftSummaries(scope)
    .where('shifts.eventId', '=', eventId)
    .where('shifts.endsAt', when === 'past' ? '<' : '>=', toIso(scope.now))
    .orderBy('shifts.date', when === 'past' ? 'desc' : 'asc')
    .orderBy('shifts.startsAt')
    .orderBy('jobTitles.name')
    .orderBy('shifts.id')
    .limit(limit + 1)
    .execute();
  return { shifts: rows.slice(0, limit), more: rows.length > limit };
}

export async function readEditableShift(
  scope: MemberScope,
  shiftId: string,
): Promise<EditableShift> {
  const shift = found(
    await shiftSummaries(scope)
      .select(['requiredSkills', 'optionalSkills', 'requiredLanguages'])
      .select(['shifts.unpaidBreakMin', 'shifts.hourlyRate'])
      .where('shifts.id', '=', shiftId)
      .executeTakeFirst(),
  );
  return {
    ...shift,
    ...hoursOf(spanOf(shift), shift.timeZone),
    hourlyRate: can(scope.member, 'manage') ? shift.hourlyRate : null,
    series: shift.seriesId ? planOf(await readSeries(scope, shift.seriesId)) : null,
  };
}
