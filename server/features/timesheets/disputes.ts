import { Refusal } from '@salver/core/api/refusal';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/scope';
import { recordAudit } from '../audit/record';
import { notifyThoseWho } from '../notices/notify';
import {
  buildAuditEntry,
  lockMember,
  lockRow,
  lockTimesheets,
  notifyWorkers,
  removeFlag,
  updateRows,
} from './rowWrites';

export async function keepRowTimes(scope: MemberScope, assignmentId: string): Promise<void> {
  const row = await lockRow(scope, assignmentId);
  if (!row.issues.includes('conflict')) throw new Refusal('already_settled');
  await updateRows(scope, [row], { flags: removeFlag('conflict') });
  await recordAudit(scope, [buildAuditEntry('conflict_settled', row)]);
  await notifyWorkers(scope, 'conflict_settled', [row]);
}

/** Records the caller's query. On an absence it also creates a claim for the scheduled times. */
export async function submitQuery(
  scope: MemberScope,
  assignmentId: string,
  queryText: string,
): Promise<void> {
  const memberId = scope.member.id;
  await lockTimesheets(scope);
  await lockMember(scope, memberId);
  const row = await lockRow(scope, assignmentId);
  if (row.memberId !== memberId) throw new Refusal('not_found');
  if (row.issues.includes('queried')) throw new Refusal('query_pending');

  const { shiftId } = row;
  if (row.inAt === null) {
    await scope.db
      .insertInto('attendances')
      .values({
        assignmentId,
        shiftId,
        memberId,
        status: 'closed',
        checkInAt: row.startsAt,
        checkOutAt: row.endsAt,
        claim: 'pending',
        flags: ['claim'],
      })
      .execute();
  }
  await updateRows(scope, [row], {
    flags: sql`flags || '{queried}'`,
    queryText,
    queryAnswer: null,
  });
  await notifyThoseWho(scope, 'manage', [
    { kind: 'row_queried', shiftId, aboutMemberId: memberId },
  ]);
}

export async function answerQuery(
  scope: MemberScope,
  assignmentId: string,
  answer: string,
): Promise<void> {
  const row = await lockRow(scope, assignmentId);
  if (!row.issues.includes('queried')) throw new Refusal('already_settled');
  await updateRows(scope, [row], { flags: removeFlag('queried'), queryAnswer: answer });
  await recordAudit(scope, [buildAuditEntry('query_answered', row, answer)]);
  await notifyWorkers(scope, 'query_answered', [row]);
}
