import { presenceOf, PRESENCES, type Presence } from '@salver/core/rules/presence';
import type { DateRange } from '@salver/core/rules/time';
import type { AgencyScope } from '../../platform/scope';
import { onTheRoll } from './records';

export type PresenceCounts = Record<Presence, number>;

const COLUMNS = {
  date: 'shifts.date',
  memberId: 'assignments.memberId',
  eventId: 'shifts.eventId',
  clientId: 'events.clientId',
  venueId: 'events.venueId',
  jobTitleId: 'shifts.jobTitleId',
} as const;
type Facet = keyof typeof COLUMNS;

export type PresenceFilter = { range?: DateRange } & Partial<
  Record<Exclude<Facet, 'date'>, string>
>;

const nobody = (): PresenceCounts =>
  Object.fromEntries(PRESENCES.map((presence) => [presence, 0])) as PresenceCounts;

/** How many bookings are in each state, in all and by one facet. `late` is apart from `present`. */
export async function presenceCounts(
  { db, agency, now }: AgencyScope,
  { range, ...ids }: PresenceFilter,
  facet: Facet = 'date',
): Promise<{ total: PresenceCounts; by: Map<string | null, PresenceCounts> }> {
  // The rule needs only these, so bookings that share them are counted together.
  const facts = ['shifts.startsAt', 'shifts.endsAt', 'noShow', 'late', 'claim'] as const;
  let query = db
    .selectFrom('shifts')
    .innerJoin('events', 'events.id', 'shifts.eventId')
    .innerJoin('assignments', 'assignments.shiftId', 'shifts.id')
    .leftJoin('attendances', 'attendances.assignmentId', 'assignments.id')
    .select(facts)
    .select((eb) => [eb.ref(COLUMNS[facet]).as('key'), eb.fn.countAll<number>().as('count')])
    .where(onTheRoll)
    .where('events.status', '<>', 'draft')
    .groupBy([COLUMNS[facet], ...facts]);
  if (range) query = query.where((eb) => eb.between('shifts.date', range.from, range.to));
  for (const [name, id] of Object.entries(ids)) {
    if (id !== undefined) query = query.where(COLUMNS[name as Facet], '=', id);
  }

  const total = nobody();
  const by = new Map<string | null, PresenceCounts>();
  for (const { key, count, noShow, late, claim, ...shift } of await query.execute()) {
    const attendance = late === null ? null : { late, claim };
    const presence = presenceOf(shift, { attendance, noShow }, agency.lateGraceMin, now);
    const group = by.get(key) ?? nobody();
    by.set(key, group);
    group[presence] += count;
    total[presence] += count;
  }
  return { total, by };
}
