import { unique } from '@salver/core/collections';
import {
  packShift,
  type OwnShiftFields,
  type PackedShift,
  type PackedShifts,
} from '@salver/core/rules/calendar';
import { toIso, type DateRange } from '@salver/core/rules/time';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';

interface TimeGroup {
  date: string;
  startsAt: string;
  endsAt: string;
  shifts: (OwnShiftFields & { eventId: string; jobTitleId: string })[];
}

/** Times are listed in order, and events and job titles by name, so their indexes sort the same. */
const comparePackedShifts = (a: PackedShift, b: PackedShift): number =>
  a.time - b.time || a.event - b.event || a.title - b.title || (a.id < b.id ? -1 : 1);

const buildIndexMap = (ids: string[]): Map<string, number> =>
  new Map(ids.map((id, index) => [id, index]));

/** The shifts in `range`, grouped by their date and times, in time order. */
async function loadTimeGroups({ db, now }: AgencyScope, range: DateRange): Promise<TimeGroup[]> {
  const { rows } = await sql<TimeGroup>`
    select date, starts_at, ends_at, json_agg(shift) as shifts
    from shifts, lateral (
      select shifts.id, headcount,
        event_id as "eventId",
        job_title_id as "jobTitleId",
        series_id as "seriesId",
        open_to_all as "openToAll",
        cancelled_at is not null as cancelled,
        count(*) filter (where state = 'accepted') as accepted,
        count(*) filter (where state = 'offered' and expires_at > ${toIso(now)}) as offered
      from assignments where shift_id = shifts.id
    ) as shift
    where date between ${range.from} and ${range.to}
    group by date, starts_at, ends_at
    order by date, starts_at, ends_at`.execute(db);
  return rows;
}

/** The events `eventIds`, ordered by name, and their venues. */
async function loadEvents(
  { db }: AgencyScope,
  eventIds: string[],
): Promise<Pick<PackedShifts, 'events' | 'venues'>> {
  const rows = await db
    .selectFrom('events')
    .innerJoin('venues', 'venues.id', 'events.venueId')
    .select(['events.id', 'events.name', 'status', 'events.clientId'])
    .select(['venueId', 'venues.name as venueName', 'timeZone', 'approximate'])
    .where(isAnyOf('events.id', eventIds))
    .orderBy('events.name')
    .orderBy('events.id')
    .execute();
  const venuesById = new Map<string, PackedShifts['venues'][number]>();
  for (const { venueId, venueName, timeZone, approximate } of rows) {
    venuesById.set(venueId, { venueId, venueName, timeZone, approximate });
  }
  const venueIndexes = buildIndexMap([...venuesById.keys()]);
  const events = rows.map((row) => ({
    eventId: row.id,
    eventName: row.name,
    draft: row.status === 'draft',
    clientId: row.clientId,
    venue: venueIndexes.get(row.venueId)!,
  }));
  return { events, venues: [...venuesById.values()] };
}

/**
 * All shifts in `range`, in time order. Events and job titles are queried apart from the shifts,
 * because a join would repeat their columns in each of a month's thousands of rows.
 */
export async function loadOrganiserShifts(
  scope: AgencyScope,
  range: DateRange,
): Promise<PackedShifts> {
  const timeGroups = await loadTimeGroups(scope, range);
  const rows = timeGroups.flatMap((group) => group.shifts);
  const { events, venues } = await loadEvents(scope, unique(rows.map((row) => row.eventId)));
  const jobTitles = await scope.db
    .selectFrom('jobTitles')
    .select(['id as jobTitleId', 'name as jobTitle'])
    .where(isAnyOf('id', unique(rows.map((row) => row.jobTitleId))))
    .orderBy('name')
    .execute();

  const eventIndexes = buildIndexMap(events.map(({ eventId }) => eventId));
  const titleIndexes = buildIndexMap(jobTitles.map(({ jobTitleId }) => jobTitleId));
  const shifts: PackedShift[] = [];
  for (const [time, group] of timeGroups.entries()) {
    for (const row of group.shifts) {
      const event = eventIndexes.get(row.eventId);
      const title = titleIndexes.get(row.jobTitleId);
      // An index is missing if its record was deleted, with this shift, between the queries.
      if (event === undefined || title === undefined) continue;
      shifts.push(packShift(row, { event, title, time }));
    }
  }
  const times = timeGroups.map(({ date, startsAt, endsAt }) => ({ date, startsAt, endsAt }));
  return { venues, events, jobTitles, times, shifts: shifts.sort(comparePackedShifts) };
}
