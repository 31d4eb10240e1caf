import type { CrewMember } from '@salver/core/api/routes/live';
import type { ResponseOf } from '@salver/core/api/table';
import { groupBy, unique } from '@salver/core/collections';
import { AUTO_CLOSE_AFTER, CHECK_IN_OPENS_BEFORE } from '@salver/core/rules/checkIn';
import { addDays, localSpan, toIso, type LocalDate } from '@salver/core/rules/time';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { MemberScope } from '../../platform/scope';
import {
  getCheckInPosition,
  onTheRoll,
  POSTING_COLUMNS,
  punchIdsBy,
  recordOf,
  selectVenueJson,
} from '../attendance/records';
import { isPublishedShift } from '../calendar/shiftSummaries';

/** The shifts on which somebody may be checked in at some time of the agency's day. */
function listShiftsOnDate({ db, agency }: MemberScope, date: LocalDate) {
  const day = localSpan(date, '00:00', '24:00', agency.timeZone);
  return (
    db
      .selectFrom('shifts')
      .innerJoin('events', 'events.id', 'shifts.eventId')
      .innerJoin('venues', 'venues.id', 'events.venueId')
      .innerJoin('jobTitles', 'jobTitles.id', 'shifts.jobTitleId')
      .select([
        'shifts.id',
        'shifts.startsAt',
        'shifts.endsAt',
        'shifts.eventId',
        'events.name as eventName',
        'jobTitles.name as jobTitle',
        sql<boolean>`shifts.cancelled_at is not null`.as('cancelled'),
        selectVenueJson(agency).as('venue'),
      ])
      // For the index. A venue's own date may be a day or two off the agency's.
      .where((eb) => eb.between('shifts.date', addDays(date, -3), addDays(date, 2)))
      .where('shifts.startsAt', '<', toIso(day.end + CHECK_IN_OPENS_BEFORE))
      .where('shifts.endsAt', '>', toIso(day.start - AUTO_CLOSE_AFTER))
      .where(isPublishedShift)
      .orderBy('shifts.startsAt')
      .orderBy('jobTitles.name')
      .orderBy('shifts.id')
      .execute()
  );
}

async function loadCrew(
  { db, member }: MemberScope,
  shiftIds: string[],
): Promise<(CrewMember & { shiftId: string; punchIds: string[] })[]> {
  const rows = await db
    .selectFrom('assignments')
    .innerJoin('shifts', 'shifts.id', 'assignments.shiftId')
    .innerJoin('members', 'members.id', 'assignments.memberId')
    .leftJoin('attendances', 'attendances.assignmentId', 'assignments.id')
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('locationPings')
          .select(['lat', 'lng', 'accuracyM', 'at', 'pageOnly'])
          .whereRef('attendanceId', '=', 'attendances.id')
          .orderBy('slot', 'desc')
          .limit(1)
          .as('ping'),
      (join) => join.onTrue(),
    )
    .select(POSTING_COLUMNS)
    .select([
      'assignments.shiftId',
      'assignments.memberId',
      'members.name',
      'members.phone',
      'members.locationConsentAt',
      'attendances.id as attendanceId',
      'checkInLat',
      'checkInLng',
      punchIdsBy(member.id).as('punchIds'),
    ])
    .selectAll('ping')
    .where(isAnyOf('assignments.shiftId', shiftIds))
    .where(onTheRoll)
    .execute();

  return rows.map(({ lat, lng, accuracyM, at, pageOnly, ...row }) => {
    const hasPing =
      lat !== null && lng !== null && accuracyM !== null && at !== null && pageOnly !== null;
    const lastPosition = hasPing ? { lat, lng, accuracyM, at, pageOnly } : getCheckInPosition(row);
    const isVisible = row.status === 'open' && row.locationConsentAt !== null;
    return { ...row, attendance: recordOf(row), position: isVisible ? lastPosition : null };
  });
}

export async function liveDay(
  scope: MemberScope,
  date: LocalDate,
): Promise<ResponseOf<'GET /live'>> {
  const shifts = await listShiftsOnDate(scope, date);
  const crew = await loadCrew(
    scope,
    shifts.map(({ id }) => id),
  );
  const crews = groupBy(crew, ({ shiftId }) => shiftId);
  const events = new Map<string, ResponseOf<'GET /live'>['events'][number]>();
  for (const { eventId: id, eventName: name, venue, ...shift } of shifts) {
    if (shift.cancelled && !crews.has(shift.id)) continue;
    const event = events.get(id) ?? { id, name, venue, shifts: [] };
    event.shifts.push({ ...shift, crew: crews.get(shift.id) ?? [] });
    events.set(id, event);
  }
  return { events: [...events.values()], punchIds: unique(crew.flatMap((one) => one.punchIds)) };
}
