import { found, Refusal, type Facts } from '@salver/core/api/refusal';
import type { TimesheetRow } from '@salver/core/api/routes/timesheets';
import type { AuditAction } from '@salver/core/audit';
import { unique } from '@salver/core/collections';
import type { NoticeKind } from '@salver/core/notices';
import type { ReviewFlag } from '@salver/core/rules/attendanceFlags';
import { sql, type RawBuilder, type UpdateObject } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { DB } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';
import type { AuditEntry } from '../audit/record';
import { notify } from '../notices/notify';
import { holdPeriodStatuses } from '../payroll/lock';
import { selectRows } from './queries';

type RowRef = Pick<TimesheetRow, 'assignmentId' | 'shiftId' | 'memberId' | 'timeZone'>;

/**
 * Serializes the agency's timesheet writes and blocks finalizing until the commit, so that the
 * `overlap` issue and `locked` stay valid once read.
 */
export async function lockTimesheets(scope: AgencyScope): Promise<void> {
  const lockName = `timesheets ${scope.agency.id}`;
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(scope.db);
  await holdPeriodStatuses(scope);
}

/** Takes the lock that a punch takes. Required before inserting an attendance for the member. */
export async function lockMember({ db }: AgencyScope, memberId: string): Promise<void> {
  found(
    await db
      .selectFrom('members')
      .select('id')
      .where('id', '=', memberId)
      .where('erasedAt', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
}

/** Locks the rows against punches, then reads them. Throws `not_found` for an unknown id. */
export async function lockRows(
  scope: AgencyScope,
  assignmentIds: string[],
): Promise<TimesheetRow[]> {
  await lockTimesheets(scope);
  await scope.db
    .selectFrom('attendances')
    .select('id')
    .where(isAnyOf('assignmentId', assignmentIds))
    .forNoKeyUpdate()
    .execute();
  const rows = await selectRows(scope).where(isAnyOf('assignments.id', assignmentIds)).execute();
  if (rows.length < unique(assignmentIds).length) throw new Refusal('not_found');
  return rows;
}

export async function lockRow(scope: AgencyScope, assignmentId: string): Promise<TimesheetRow> {
  const [row] = await lockRows(scope, [assignmentId]);
  return found(row);
}

/** Updates the rows' attendances, and reloads their workers' screens after the commit. */
export async function updateRows(
  scope: AgencyScope,
  rows: RowRef[],
  changes: UpdateObject<DB, 'attendances'>,
): Promise<void> {
  const assignmentIds = rows.map((row) => row.assignmentId);
  await scope.db
    .updateTable('attendances')
    .set(changes)
    .where(isAnyOf('assignmentId', assignmentIds))
    .execute();
  scope.touch({ memberIds: unique(rows.map((row) => row.memberId)) });
}

export const removeFlag = (flag: ReviewFlag): RawBuilder<string[]> =>
  sql`array_remove(flags, ${flag})`;

export function buildAuditEntry(
  action: AuditAction,
  { shiftId, memberId, timeZone }: RowRef,
  reason = '',
  facts: Facts = {},
): AuditEntry {
  return { action, memberId, subjectId: shiftId, reason, facts: { ...facts, timeZone } };
}

export function notifyWorkers(scope: AgencyScope, kind: NoticeKind, rows: RowRef[]): Promise<void> {
  return notify(
    scope,
    rows.map(({ memberId, shiftId }) => ({ kind, memberId, shiftId })),
  );
}
