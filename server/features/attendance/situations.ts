import { unique } from '@salver/core/collections';
import { counts } from '@salver/core/rules/presence';
import type { Situation } from '@salver/core/rules/punches';
import { sql, type Selectable } from 'kysely';
import { prepareQuery, type CreatePlaceholder } from '../../platform/database/preparedQuery';
import type { Attendances } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';
import { isDayLocked } from '../payroll/lock';
import { POSTING_COLUMNS, recordOf, selectVenueJson } from './records';

export interface AttendanceIds {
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

export interface StoredSituation extends Situation {
  memberId: string;
  row: AttendanceIds & Origins;
  elsewhere?: NonNullable<Situation['elsewhere']> & { row: AttendanceIds & Origins };
}

async function getLockedDates(scope: AgencyScope, dates: string[]): Promise<Set<string>> {
  const lockedDates = new Set<string>();
  for (const date of unique(dates)) {
    if (await isDayLocked(scope, date)) lockedDates.add(date);
  }
  return lockedDates;
}

interface SituationParams {
  assignmentIds: string[];
  memberIds: string[];
  checkInRadiusM: number;
}

/**
 * Selects `assignmentIds` and the open attendances of `memberIds`. The subselects hide the array
 * lengths from the planner, so that it reuses one generic plan. The ids are combined with `union`
 * because row-level security would not allow `||` in an index condition.
 */
const selectSituationRows = prepareQuery(
  'select_situations',
  (db, param: CreatePlaceholder<SituationParams>) =>
    db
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
        selectVenueJson({ checkInRadiusM: param('checkInRadiusM') }).as('venue'),
      ])
      .where(
        sql<boolean>`assignments.id = any(array(
        select unnest((select ${param('assignmentIds')}::uuid[]))
        union all
        select (select assignment_id from attendances where status = 'open' and member_id = target.id)
        from unnest((select ${param('memberIds')}::uuid[])) as target (id)))`,
      )
      .compile(),
);

/** Loads the state that a punch applies to for each of `targets`. The caller locks their members. */
export async function loadSituations(
  scope: AgencyScope,
  targets: Pick<AttendanceIds, 'assignmentId' | 'memberId'>[],
): Promise<StoredSituation[]> {
  const { db, agency } = scope;
  const assignmentIds = new Set(targets.map(({ assignmentId }) => assignmentId));
  const rows = await selectSituationRows(db, {
    assignmentIds: [...assignmentIds],
    memberIds: targets.map(({ memberId }) => memberId),
    checkInRadiusM: agency.checkInRadiusM,
  });

  const situations = rows.map((row) => ({
    row,
    booking: { ...row, graceMin: agency.lateGraceMin },
    record: recordOf(row),
  }));
  const openByMember = new Map(
    situations.flatMap(({ row, booking, record }) =>
      record?.status === 'open' ? [[row.memberId, { row, record, endsAt: booking.endsAt }]] : [],
    ),
  );
  // The payroll lock matters only for records that a punch could otherwise change.
  const changeable = situations.filter(
    ({ record }) => record && (record.outAutomatic || !counts(record)),
  );
  const lockedDates = await getLockedDates(
    scope,
    changeable.map(({ booking }) => booking.date),
  );

  return situations
    .filter(({ row }) => assignmentIds.has(row.assignmentId))
    .map((situation) => {
      const open = openByMember.get(situation.row.memberId);
      return {
        ...situation,
        memberId: situation.row.memberId,
        locked: lockedDates.has(situation.booking.date),
        elsewhere: open?.row === situation.row ? undefined : open,
      };
    });
}
