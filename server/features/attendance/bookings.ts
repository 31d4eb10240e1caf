import type { ResponseOf } from '@salver/core/api/table';
import { unique } from '@salver/core/collections';
import { DAY, toIso } from '@salver/core/rules/time';
import { isAnyOf } from '../../platform/database/sql';
import type { MemberScope } from '../../platform/scope';
import { isPublishedShift, shiftSummaries } from '../calendar/shiftSummaries';
import { POSTING_COLUMNS, punchIdsBy, recordOf, selectVenueJson } from './records';

/** How long an ended shift stays in the response, so that a missed check-out can still be made. */
const LOOK_BACK = 7 * DAY;

export async function listBookings(scope: MemberScope): Promise<ResponseOf<'GET /me/bookings'>> {
  const { db, agency, member, now } = scope;
  const rows = await shiftSummaries(scope)
    .innerJoin('assignments', 'assignments.shiftId', 'shifts.id')
    .leftJoin('attendances', 'attendances.assignmentId', 'assignments.id')
    .select(POSTING_COLUMNS)
    .select(punchIdsBy(member.id).as('punchIds'))
    .where('assignments.memberId', '=', member.id)
    .where('assignments.endsAt', '>', toIso(now - LOOK_BACK))
    .where((eb) => eb('assignments.state', '=', 'accepted').or('attendances.id', 'is not', null))
    .where(isPublishedShift)
    .orderBy('shifts.startsAt')
    .execute();
  const events = await db
    .selectFrom('events')
    .innerJoin('venues', 'venues.id', 'events.venueId')
    .select(['events.id', 'dressCode', 'meetingPoint', 'events.contact', 'events.notes'])
    .select(selectVenueJson(agency).as('venue'))
    .where(isAnyOf('events.id', unique(rows.map(({ eventId }) => eventId))))
    .execute();
  return {
    bookings: rows.map((row) => ({ ...row, shift: row, attendance: recordOf(row) })),
    events: events.map(({ id, venue, ...briefing }) => ({ id, venue, briefing })),
    punchIds: rows.flatMap(({ punchIds }) => punchIds),
  };
}
