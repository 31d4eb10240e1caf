import { invalidField, Refusal, type Facts } from '@salver/core/api/refusal';
import type {
  ApprovalResult,
  Correction,
  NewRow,
  TimesheetRow,
  TimesheetShift,
} from '@salver/core/api/routes/timesheets';
import { isLate } from '@salver/core/rules/checkIn';
import { toInstant, toIso } from '@salver/core/rules/time';
import { canEndAsScheduled, findTimeProblem, proposeTimes } from '@salver/core/rules/timesheets';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/scope';
import { recordAudit, type AuditEntry } from '../audit/record';
import { approveSelectedRows } from './approvals';
import { getShift } from './listRows';
import {
  buildAuditEntry,
  lockMember,
  lockRow,
  lockRows,
  lockTimesheets,
  notifyWorkers,
  updateRows,
} from './rowWrites';

type CorrectedValues = Omit<Correction, 'approve'>;

function validateCorrection(
  { now }: MemberScope,
  shift: TimesheetShift,
  values: CorrectedValues,
): void {
  if (shift.locked) throw new Refusal('period_locked');
  const problem = findTimeProblem(values, shift, now);
  if (problem) throw invalidField(problem.field, problem.key);
}

function buildTimeFacts({ inAt, outAt, breakMin }: CorrectedValues): Facts {
  return { inAt, breakMin, ...(outAt && { outAt }) };
}

/** Throws the blocker if the row cannot be approved, which rolls the transaction back. */
async function approveOrThrow(scope: MemberScope, assignmentId: string): Promise<void> {
  const [skipped] = (await approveSelectedRows(scope, [assignmentId])).skipped;
  if (skipped) throw new Refusal(skipped.blocker);
}

/** Leaves the row unapproved and without flags. The reason answers an open query. */
async function saveCorrection(
  scope: MemberScope,
  row: TimesheetRow,
  values: CorrectedValues,
): Promise<AuditEntry> {
  const { inAt, outAt, breakMin, reason } = values;
  await updateRows(scope, [row], {
    status: outAt === null ? 'open' : 'closed',
    approvedBy: null,
    approvedAt: null,
    correctedInAt: sql`nullif(${inAt}, check_in_at)`,
    correctedOutAt: outAt,
    correctedBy: scope.member.id,
    correctedAt: toIso(scope.now),
    correctionReason: reason,
    flags: [],
    ...(inAt !== row.inAt && { late: isLate(row, scope.agency.lateGraceMin, toInstant(inAt)) }),
    ...(breakMin !== row.breakMin && { unpaidBreakMin: breakMin }),
    ...(row.issues.includes('queried') && { queryAnswer: reason }),
  });
  return buildAuditEntry('row_corrected', row, reason, {
    ...buildTimeFacts(values),
    ...(row.inAt && { previousInAt: row.inAt }),
    ...(row.outAt && { previousOutAt: row.outAt }),
    previousBreakMin: row.breakMin,
  });
}

export async function correctRow(
  scope: MemberScope,
  assignmentId: string,
  { approve, ...values }: Correction,
): Promise<void> {
  const row = await lockRow(scope, assignmentId);
  validateCorrection(scope, row, values);
  if (row.inAt === null) throw new Refusal('row_incomplete');
  if (row.claim === 'pending' || row.claim === 'rejected') throw new Refusal('claim_unsettled');
  if (values.outAt === null && row.outAt !== null) throw invalidField('outAt', 'required');

  await recordAudit(scope, [await saveCorrection(scope, row, values)]);
  if (approve || row.approved) await approveOrThrow(scope, assignmentId);
  await notifyWorkers(scope, 'time_corrected', [row]);
}

/** Ignores rows that are not auto-closed or that need an individual decision. */
export async function endRowsAsScheduled(
  scope: MemberScope,
  assignmentIds: string[],
  reason: string,
): Promise<ApprovalResult> {
  const selectedRows = await lockRows(scope, assignmentIds);
  const rows = selectedRows.filter(canEndAsScheduled);
  const auditEntries: AuditEntry[] = [];
  for (const row of rows) {
    const values = { ...proposeTimes(row), breakMin: row.breakMin, reason };
    auditEntries.push(await saveCorrection(scope, row, values));
  }
  await recordAudit(scope, auditEntries);
  await notifyWorkers(scope, 'time_corrected', rows);
  const correctedIds = rows.map((row) => row.assignmentId);
  return approveSelectedRows(scope, correctedIds);
}

/** A member who was never booked gets a `removed` assignment, which takes no slot. */
async function ensureAssignment(
  { db, now }: MemberScope,
  { shiftId, startsAt, endsAt }: TimesheetShift,
  memberId: string,
): Promise<string> {
  const { id } = await db
    .insertInto('assignments')
    .values({ shiftId, memberId, startsAt, endsAt, state: 'removed', offeredAt: toIso(now) })
    .onConflict((conflict) =>
      conflict.constraint('assignments_one_per_shift').doUpdateSet({ memberId }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function addRow(
  scope: MemberScope,
  { shiftId, memberId, approve, ...values }: NewRow,
): Promise<{ assignmentId: string }> {
  const { db, agency, member, now } = scope;
  await lockTimesheets(scope);
  await lockMember(scope, memberId);
  const shift = await getShift(scope, shiftId);
  validateCorrection(scope, shift, values);
  if (values.outAt === null) throw invalidField('outAt', 'required');

  const assignmentId = await ensureAssignment(scope, shift, memberId);
  const inserted = await db
    .insertInto('attendances')
    .values({
      assignmentId,
      shiftId,
      memberId,
      status: 'closed',
      checkInAt: values.inAt,
      checkInBy: member.id,
      checkOutAt: values.outAt,
      checkOutBy: member.id,
      late: isLate(shift, agency.lateGraceMin, toInstant(values.inAt)),
      unpaidBreakMin: values.breakMin === shift.breakMin ? null : values.breakMin,
      correctedBy: member.id,
      correctedAt: toIso(now),
      correctionReason: values.reason,
    })
    .onConflict((conflict) => conflict.constraint('attendances_one_per_assignment').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) throw new Refusal('row_exists');

  const row = { ...shift, assignmentId, memberId };
  await recordAudit(scope, [
    buildAuditEntry('row_added', row, values.reason, buildTimeFacts(values)),
  ]);
  if (approve) await approveOrThrow(scope, assignmentId);
  await notifyWorkers(scope, 'time_corrected', [row]);
  return { assignmentId };
}
