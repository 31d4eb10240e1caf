import type { TimesheetRow, TimesheetShift } from '@salver/core/api/routes/timesheets';
import { toIso, type Instant } from '@salver/core/rules/time';
import type { RowIssue, RowState } from '@salver/core/rules/timesheets';
import { sql, type Nullable, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';
import { onTheRoll } from '../attendance/records';
import { isPublishedShift } from '../calendar/shiftSummaries';
import { isLocked } from '../payroll/lock';

type ShiftTable = 'shifts' | 'events' | 'venues' | 'jobTitles';
type RowTables = Omit<DB, 'attendances'> & { attendances: Nullable<DB['attendances']> };
export type RowQuery = SelectQueryBuilder<
  RowTables,
  ShiftTable | 'assignments' | 'members' | 'attendances',
  TimesheetRow
>;

/**
 * Selects the worker's other payable attendances that overlap the current `attendances` row.
 * An approvable row lasts under 4 days, which bounds the index scan. That bound is a subquery
 * because row-level security keeps interval arithmetic out of index conditions.
 */
export const overlappingAssignmentIds = sql<string>`
  select other.assignment_id from attendances other
  where other.member_id = attendances.member_id and other.id <> attendances.id
    and other.in_at > (select attendances.in_at - interval '4 days')
    and other.in_at < attendances.out_at
    and other.out_at is not null and coalesce(other.claim, 'accepted') = 'accepted'
    and greatest(other.in_at, attendances.in_at) < least(other.out_at, attendances.out_at)`;

/** Flags that need a decision even after the row is approved or its period is finalized. */
export const hasOpenDispute = sql<boolean>`attendances.flags && '{claim,conflict,queried}'`;

export const rowIssues = sql<RowIssue[]>`case
  when attendances.id is null then '{}'
  when attendances.status = 'closed' and attendances.claim is distinct from 'rejected'
    and exists (${overlappingAssignmentIds}) then attendances.flags || '{overlap}'
  else attendances.flags end`;

export const rowState = sql<RowState>`case
  when ${hasOpenDispute} then 'review'
  when attendances.id is null or attendances.claim = 'rejected' then 'absent'
  when attendances.status = 'approved' then 'approved'
  when attendances.status = 'open' then 'open'
  when ${rowIssues} <> '{}' or ${isLocked('shifts.date')} then 'review'
  else 'clean' end`;

export const rowBreakMin = sql<number>`
  coalesce(attendances.unpaid_break_min, shifts.unpaid_break_min)`;

const joinShiftTables = ({ db }: AgencyScope) =>
  db
    .selectFrom('shifts')
    .innerJoin('events', 'events.id', 'shifts.eventId')
    .innerJoin('venues', 'venues.id', 'events.venueId')
    .innerJoin('jobTitles', 'jobTitles.id', 'shifts.jobTitleId')
    .select([
      'shifts.id as shiftId',
      'events.name as eventName',
      'jobTitles.name as jobTitle',
      'shifts.date',
      'shifts.startsAt',
      'shifts.endsAt',
      'venues.timeZone',
      isLocked('shifts.date').as('locked'),
    ]);

/** Selects the shifts of published and closed events. */
export const selectShifts = (
  scope: AgencyScope,
): SelectQueryBuilder<DB, ShiftTable, TimesheetShift> =>
  joinShiftTables(scope).where(isPublishedShift).select('shifts.unpaidBreakMin as breakMin');

/** True for every attendance, and for every booking that ended or was replaced without one. */
export const isTimesheetRow = (now: Instant): RawBuilder<boolean> => sql`(${onTheRoll}
  and (attendances.id is not null or assignments.no_show or shifts.ends_at < ${toIso(now)}))`;

export function selectRows(scope: AgencyScope): RowQuery {
  return joinShiftTables(scope)
    .innerJoin('assignments', 'assignments.shiftId', 'shifts.id')
    .innerJoin('members', 'members.id', 'assignments.memberId')
    .leftJoin('attendances', 'attendances.assignmentId', 'assignments.id')
    .where(isTimesheetRow(scope.now))
    .select([
      'assignments.id as assignmentId',
      'assignments.memberId',
      'members.name as memberName',
      'attendances.inAt',
      'attendances.outAt',
      'attendances.claim',
      rowState.as('state'),
      rowIssues.as('issues'),
      rowBreakMin.as('breakMin'),
      sql<boolean>`(attendances.status = 'approved') is true`.as('approved'),
      sql<boolean>`attendances.late is true`.as('late'),
      sql<boolean>`attendances.offline_recorded is true`.as('offlineRecorded'),
      sql<boolean>`attendances.corrected_at is not null`.as('corrected'),
      sql<boolean>`(out_automatic and corrected_out_at is null) is true`.as('outAutomatic'),
    ]);
}
