import { found, Refusal } from '@salver/core/api/refusal';
import type { Stamp } from '@salver/core/api/routes/attendance';
import { applyPunch, type Direction, type Punch } from '@salver/core/rules/punches';
import { readStamp } from '@salver/core/rules/stamp';
import { toInstant } from '@salver/core/rules/time';
import {
  createBatchableHandler,
  type BatchableHandler,
  type MemberInput,
} from '../../platform/batchedCalls';
import type { AgencyScope } from '../../platform/scope';
import { receivePunches, storeOutcomes } from './recordPunch';

interface PunchInput {
  params: { assignmentId: string };
  body: Stamp & Pick<Punch, 'fix' | 'claim'>;
}

async function recordOwnPunches(
  scope: AgencyScope,
  direction: Direction,
  calls: MemberInput<PunchInput>[],
): Promise<void> {
  const entries = calls.map(({ member, input: { params, body } }) => ({
    punchId: body.id,
    assignmentId: params.assignmentId,
    recordedBy: member,
    punch: { direction, fix: body.fix, claim: body.claim, ...readStamp(body, scope.now) },
  }));
  const situations = await receivePunches(scope, entries);
  const applied = situations.map((situation) => {
    const { punch, recordedBy } = found(
      entries.find(({ assignmentId }) => assignmentId === situation.row.assignmentId),
    );
    // A deactivated member can still sync an earlier check-in, and can still check out.
    const { deactivatedAt } = recordedBy;
    if (direction === 'in' && deactivatedAt !== null && punch.at > toInstant(deactivatedAt)) {
      throw new Refusal('forbidden');
    }
    return { punch, situation, outcome: applyPunch(situation, punch) };
  });
  await storeOutcomes(scope, applied);
}

/** A whole crew punches within moments, so these calls are batched. */
export const createPunchHandler = (direction: Direction): BatchableHandler<PunchInput> =>
  createBatchableHandler((scope, calls) => recordOwnPunches(scope, direction, calls));
