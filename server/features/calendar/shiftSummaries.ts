import type { ShiftSummary } from '@salver/core/api/routes/shared';
import { toIso } from '@salver/core/rules/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';

export type ShiftQuery = SelectQueryBuilder<
  DB,
  'shifts' | 'events' | 'venues' | 'jobTitles',
  ShiftSummary
>;

/** A condition on `shifts`. With a join instead, the planner scans all of the agency's events. */
export const isPublishedShift = sql<boolean>`
  shifts.event_id not in (select id from events where status = 'draft')`;

/** Every shift as a `ShiftSummary`, drafts included. Callers add their conditions and columns. */
export const shiftSummaries = ({ db, now }: AgencyScope): ShiftQuery =>
  db
    .selectFrom('shifts')
    .innerJoin('events', 'events.id', 'shifts.eventId')
    .innerJoin('venues', 'venues.id', 'events.venueId')
    .innerJoin('jobTitles', 'jobTitles.id', 'shifts.jobTitleId')
    .select([
      'shifts.id',
      'shifts.eventId',
      'events.name as eventName',
      sql<boolean>`events.status = 'draft'`.as('draft'),
      'events.clientId',
      'events.venueId',
      'venues.name as venueName',
      'venues.timeZone',
      'shifts.jobTitleId',
      'jobTitles.name as jobTitle',
      'shifts.seriesId',
      'shifts.date',
      'shifts.startsAt',
      'shifts.endsAt',
      'shifts.headcount',
      'shifts.openToAll',
      sql<boolean>`shifts.cancelled_at is not null`.as('cancelled'),
      sql<number>`(select count(*) from assignments counted
        where counted.shift_id = shifts.id and counted.state = 'accepted')`.as('accepted'),
      sql<number>`(select count(*) from assignments counted
        where counted.shift_id = shifts.id and counted.state = 'offered'
          and counted.expires_at > ${toIso(now)})`.as('offered'),
    ]);
