import { found } from '@salver/core/api/refusal';
import type { MemberScope } from '../../platform/scope';
import { recordAudit } from '../audit/record';

/** With a reason, the worker may check in to this shift from anywhere. Null takes that back. */
export async function setRadiusOverride(
  scope: MemberScope,
  assignmentId: string,
  reason: string | null,
): Promise<void> {
  const { memberId, shiftId } = found(
    await scope.db
      .updateTable('assignments')
      .set({ radiusOverride: reason })
      .where('id', '=', assignmentId)
      .returning(['memberId', 'shiftId'])
      .executeTakeFirst(),
  );
  const entry = { memberId, subjectId: shiftId };
  await recordAudit(scope, [
    reason === null
      ? { ...entry, action: 'radius_restored' }
      : { ...entry, action: 'radius_overridden', reason },
  ]);
  scope.touch({ memberIds: [memberId] });
}
