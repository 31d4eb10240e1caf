import { Refusal } from '@salver/core/api/refusal';
import type {
  ApprovalResult,
  TimesheetFilter,
  TimesheetRow,
} from '@salver/core/api/routes/timesheets';
import { toIso } from '@salver/core/rules/time';
import { getApprovalBlocker } from '@salver/core/rules/timesheets';
import type { MemberScope } from '../../platform/scope';
import { recordAudit } from '../audit/record';
import { buildFilterConditions } from './filter';
import { rowState, selectRows } from './queries';
import { buildAuditEntry, lockRows, notifyWorkers, updateRows } from './rowWrites';

async function approveRows(scope: MemberScope, rows: TimesheetRow[]): Promise<ApprovalResult> {
  const approvable: TimesheetRow[] = [];
  const skipped: ApprovalResult['skipped'] = [];
  for (const row of rows.filter(({ approved }) => !approved)) {
    const blocker = getApprovalBlocker(row);
    if (blocker) skipped.push({ memberName: row.memberName, blocker });
    else approvable.push(row);
  }
  await updateRows(scope, approvable, {
    status: 'approved',
    approvedBy: scope.member.id,
    approvedAt: toIso(scope.now),
  });
  await recordAudit(
    scope,
    approvable.map((row) => buildAuditEntry('row_approved', row)),
  );
  return { approvedCount: approvable.length, skipped };
}

export async function approveSelectedRows(
  scope: MemberScope,
  assignmentIds: string[],
): Promise<ApprovalResult> {
  return approveRows(scope, await lockRows(scope, assignmentIds));
}

export async function approveCleanRows(
  scope: MemberScope,
  filter: TimesheetFilter,
): Promise<ApprovalResult> {
  const { shiftCondition, rowCondition } = await buildFilterConditions(scope, filter);
  const candidates = await selectRows(scope)
    .clearSelect()
    .select('assignments.id')
    .where(shiftCondition)
    .where(rowCondition)
    .where(rowState, '=', 'clean')
    .execute();
  const candidateIds = candidates.map(({ id }) => id);
  // A punch may have flagged a candidate before it was locked.
  const cleanRows = (await lockRows(scope, candidateIds)).filter(({ state }) => state === 'clean');
  return approveRows(scope, cleanRows);
}

export async function undoApprovals(scope: MemberScope, assignmentIds: string[]): Promise<void> {
  const rows = (await lockRows(scope, assignmentIds)).filter(({ approved }) => approved);
  if (rows.length === 0) throw new Refusal('row_not_approved');
  if (rows.some(({ locked }) => locked)) throw new Refusal('period_locked');
  await updateRows(scope, rows, { status: 'closed', approvedBy: null, approvedAt: null });
  await recordAudit(
    scope,
    rows.map((row) => buildAuditEntry('approval_undone', row)),
  );
  await notifyWorkers(scope, 'approval_undone', rows);
}
