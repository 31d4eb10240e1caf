import type { attendanceRoutes } from '@salver/core/api/routes/attendance';
import { unique } from '@salver/core/collections';
import { applyGroupPunch } from '@salver/core/rules/roster';
import { readStamp } from '@salver/core/rules/stamp';
import type { InputOf } from '../../platform/feature';
import type { MemberScope } from '../../platform/scope';
import { recordAudit } from '../audit/record';
import { receivePunch, storeOutcomes } from './recordPunch';

type RollCall = InputOf<(typeof attendanceRoutes)['POST /roll-call']>['body'];

export async function recordRollCall(scope: MemberScope, body: RollCall): Promise<void> {
  const { direction, scheduled } = body;
  const punch = { direction, fix: null, byOrganiser: true, ...readStamp(body, scope.now) };
  const situations = await receivePunch(scope, body.id, punch, body.assignmentIds);
  const applied = applyGroupPunch(situations, punch, scheduled);
  await storeOutcomes(scope, punch, applied);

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
