import type { attendanceRoutes } from '@salver/core/api/routes/attendance';
import { unique } from '@salver/core/collections';
import { applyGroupPunch } from '@salver/core/rules/roster';
import { readStamp } from '@salver/core/rules/stamp';
import type { InputOf } from '../../platform/feature';
import type { MemberScope } from '../../platform/scope';
import { recordAudit } from '../audit/record';
import { receivePunches, storeOutcomes } from './recordPunch';

type RollCall = InputOf<(typeof attendanceRoutes)['POST /roll-call']>['body'];

export async function recordRollCall(scope: MemberScope, body: RollCall): Promise<void> {
  const { direction, scheduled } = body;
  const punch = { direction, fix: null, byOrganiser: true, ...readStamp(body, scope.now) };
  const entries = unique(body.assignmentIds).map((assignmentId) => ({
    punchId: body.id,
    assignmentId,
    recordedBy: scope.member,
    punch,
  }));
  const situations = await receivePunches(scope, entries);
  const applied = applyGroupPunch(situations, punch, scheduled);
  await storeOutcomes(
    scope,
    applied.map((result) => ({ ...result, punch })),
  );

  await recordAudit(
    scope,
    applied
      .filter(({ outcome }) => outcome.taken)
      .map(({ situation: { row, booking }, outcome: { record } }) => ({
        action: `roll_call_${direction}`,
        memberId: row.memberId,
        subjectId: row.shiftId,
        facts: {
          recordedAt: (direction === 'out' && record.checkOutAt) || record.checkInAt,
          timeZone: booking.venue.timeZone,
        },
      })),
  );
  scope.touch({ memberIds: unique(situations.map(({ memberId }) => memberId)) });
}
