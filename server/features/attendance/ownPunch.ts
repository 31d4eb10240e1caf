import { Refusal } from '@salver/core/api/refusal';
import type { Stamp } from '@salver/core/api/routes/attendance';
import { applyPunch, type Direction, type Punch } from '@salver/core/rules/punches';
import { readStamp } from '@salver/core/rules/stamp';
import { toInstant } from '@salver/core/rules/time';
import type { MemberScope } from '../../platform/scope';
import { receivePunch, storeOutcomes } from './recordPunch';

export async function ownPunch(
  scope: MemberScope,
  direction: Direction,
  assignmentId: string,
  { fix, claim, ...stamp }: Stamp & Pick<Punch, 'fix' | 'claim'>,
): Promise<void> {
  const punch = { direction, fix, claim, ...readStamp(stamp, scope.now) };
  const [situation] = await receivePunch(scope, stamp.id, punch, [assignmentId]);
  if (!situation) return;
  // What was recorded before a deactivation still syncs, and an open row may still be closed.
  const { deactivatedAt } = scope.member;
  if (direction === 'in' && deactivatedAt !== null && punch.at > toInstant(deactivatedAt)) {
    throw new Refusal('forbidden');
  }
  await storeOutcomes(scope, punch, [{ situation, outcome: applyPunch(situation, punch) }]);
}
