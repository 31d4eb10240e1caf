import { presenceOf, PRESENCES, type Presence } from '@salver/core/rules/presence';
import type { DateRange, LocalDate } from '@salver/core/rules/time';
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
  const columns = [
    'shifts.date',
    'shifts.startsAt',
    'shifts.endsAt',
    'noShow',
    'late',
    'claim',
  ] as const;
  let query = db
    .selectFrom('shifts')
    .innerJoin('assignments', 'assignments.shiftId', 'shifts.id')
    .leftJoin('attendances', 'attendances.assignmentId', 'assignments.id')
    .select(columns)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where(onTheRoll)
    .where(isPublishedShift)
    .groupBy(columns);
  if (range) query = query.where((eb) => eb.between('shifts.date', range.from, range.to));
  if (eventId) query = query.where('shifts.eventId', '=', eventId);
  if (memberId) query = query.where('assignments.memberId', '=', memberId);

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
