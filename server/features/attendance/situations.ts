import { unique } from '@salver/core/collections';
import { counts } from '@salver/core/rules/presence';
import type { Situation } from '@salver/core/rules/punches';
import { sql, type Selectable } from 'kysely';
import type { Attendances } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';
import { isDayLocked } from '../payroll/lock';
import { POSTING_COLUMNS, recordOf, venueInForce } from './records';

export interface Place {
  assignmentId: string;
  shiftId: string;
  memberId: string;
}

const ORIGINS = [
  'checkInLat',
  'checkInLng',
  'checkInBy',
  'checkOutLat',
  'checkOutLng',
  'checkOutBy',
] as const;
/** Where the check-in and check-out were made, and by which organiser if not by the worker. */
export type Origins = Pick<Selectable<Attendances>, (typeof ORIGINS)[number]>;

export interface PlacedSituation extends Situation {
  place: Place & Origins;
  elsewhere?: NonNullable<Situation['elsewhere']> & { place: Place & Origins };
}

async function lockedDays(scope: AgencyScope, dates: string[]): Promise<Set<string>> {
  const locked = new Set<string>();
  for (const date of unique(dates)) if (await isDayLocked(scope, date)) locked.add(date);
  return locked;
}

/** What a punch meets on each of these assignments, whose workers the caller has locked. */
export async function situationsOf(
  scope: AgencyScope,
  punched: Pick<Place, 'assignmentId' | 'memberId'>[],
): Promise<PlacedSituation[]> {
  const { db, agency } = scope;
  const wanted = new Set(punched.map(({ assignmentId }) => assignmentId));
  const memberIds = punched.map(({ memberId }) => memberId);
  const rows = await db
    .selectFrom('assignments')
    .innerJoin('shifts', 'shifts.id', 'assignments.shiftId')
    .innerJoin('events', 'events.id', 'shifts.eventId')
    .innerJoin('venues', 'venues.id', 'events.venueId')
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('attendances')
          .selectAll('attendances')
          .whereRef('assignmentId', '=', 'assignments.id')
          .forNoKeyUpdate()
          .as('attendances'),
      (join) => join.onTrue(),
    )
    .select(POSTING_COLUMNS)
    .select(ORIGINS)
    .select([
      'assignments.shiftId',
      'assignments.memberId',
      'shifts.date',
      'shifts.startsAt',
      'shifts.endsAt',
      sql<boolean>`shifts.cancelled_at is not null`.as('cancelled'),
      venueInForce(agency).as('venue'),
    ])
    .where(
      sql<boolean>`assignments.id = any(${[...wanted]}::uuid[] || array(
        select assignment_id from attendances
        where status = 'open' and member_id = any(${memberIds}::uuid[])))`,
    )
    .execute();

  const all = rows.map((row) => ({
    place: row,
    booking: { ...row, graceMin: agency.lateGraceMin },
    record: recordOf(row),
  }));
  const openByMember = new Map(
    all.flatMap(({ place, booking, record }) =>
      record?.status === 'open'
        ? [[place.memberId, { place, record, endsAt: booking.endsAt }]]
        : [],
    ),
  );
  // Only these rows could be changed by a punch but for the lock.
  const changeable = all.filter(({ record }) => record && (record.outAutomatic || !counts(record)));
  const locked = await lockedDays(
    scope,
    changeable.map(({ booking }) => booking.date),
  );

  return all
    .filter(({ place }) => wanted.has(place.assignmentId))
    .map((situation) => {
      const open = openByMember.get(situation.place.memberId);
      return {
        ...situation,
        locked: locked.has(situation.booking.date),
        elsewhere: open?.place === situation.place ? undefined : open,
      };
    });
}
