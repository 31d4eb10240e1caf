import { presenceOf, PRESENCES, type Presence } from '@salver/core/rules/presence';
import type { DateRange, LocalDate } from '@salver/core/rules/time';
import { sql } from 'kysely';
import type { AgencyScope } from '../../platform/scope';
import { isPublishedShift } from '../calendar/shiftSummaries';
import { onTheRoll } from './records';

export type PresenceCounts = Record<Presence, number>;

export interface PresenceFilter {
  range?: DateRange;
  eventId?: string;
  memberId?: string;
}

const createEmptyCounts = (): PresenceCounts =>
  Object.fromEntries(PRESENCES.map((presence) => [presence, 0])) as PresenceCounts;

/** Counts the bookings in each state, in total and by date. `present` does not include `late`. */
export async function countPresence(
  { db, agency, now }: AgencyScope,
  { range, eventId, memberId }: PresenceFilter,
): Promise<{ total: PresenceCounts; byDate: Map<LocalDate, PresenceCounts> }> {
  // The rule reads only these columns, so bookings with equal values are counted together.
  const bookingColumns = ['noShow', 'late', 'claim'] as const;
  const columns = ['shifts.date', 'shifts.startsAt', 'shifts.endsAt', ...bookingColumns] as const;
  // The lateral join looks attendances up once for each shift, not once for each assignment.
  let query = db
    .selectFrom('shifts')
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('assignments')
        .leftJoin('attendances', (join) =>
          join
            .onRef('attendances.shiftId', '=', 'shifts.id')
            .onRef('attendances.assignmentId', '=', 'assignments.id'),
        )
        .select([...bookingColumns, sql<number>`count(*)`.as('bookingCount')])
        .whereRef('assignments.shiftId', '=', 'shifts.id')
        .where((eb) => eb.and({ 'assignments.memberId': memberId }))
        .where(onTheRoll)
        .groupBy(bookingColumns)
        .as('bookings'),
    )
    .select([...columns, sql<number>`sum(booking_count)::bigint`.as('count')])
    .where(isPublishedShift)
    .groupBy(columns);
  if (range) query = query.where((eb) => eb.between('shifts.date', range.from, range.to));
  if (eventId) query = query.where('shifts.eventId', '=', eventId);
  if (memberId) {
    const shiftIds = db
      .selectFrom('assignments')
      .select('shiftId')
      .where('memberId', '=', memberId);
    query = query.where('shifts.id', 'in', shiftIds);
  }

  const total = createEmptyCounts();
  const byDate = new Map<LocalDate, PresenceCounts>();
  for (const { date, count, noShow, late, claim, ...shift } of await query.execute()) {
    const attendance = late === null ? null : { late, claim };
    const presence = presenceOf(shift, { attendance, noShow }, agency.lateGraceMin, now);
    const dateCounts = byDate.get(date) ?? createEmptyCounts();
    byDate.set(date, dateCounts);
    dateCounts[presence] += count;
    total[presence] += count;
  }
  return { total, byDate };
}
