import { Refusal } from '@salver/core/api/refusal';
import type { attendanceRoutes } from '@salver/core/api/routes/attendance';
import { unique } from '@salver/core/collections';
import { applyPunch, asScheduled } from '@salver/core/rules/punches';
import type { InputOf } from '../../platform/feature';
import type { MemberScope } from '../../platform/scope';
import { recordAudit } from '../audit/record';
import { readStamp, receivePunch, storeOutcomes, type Applied } from './recordPunch';

type RollCall = InputOf<(typeof attendanceRoutes)['POST /roll-call']>['body'];

export async function rollCall(scope: MemberScope, body: RollCall): Promise<void> {
  const { direction, scheduled } = body;
  const punch = { direction, fix: null, byOrganiser: true, ...readStamp(body, scope.now) };
  const situations = await receivePunch(scope, body.id, punch, body.assignmentIds);
  const memberIds = unique(situations.map(({ row }) => row.memberId));
  if (direction === 'in' && memberIds.length < situations.length) {
    throw new Refusal('two_shifts_at_once');
  }

  // One person's trouble must not cost a whole crew their entry.
  const ofMany = situations.length > 1;
  const applied = situations
    .filter(({ record }) => direction === 'in' || record || !ofMany)
    .map((situation): Applied => {
      const timed = scheduled ? asScheduled(punch, situation) : punch;
      return { situation, outcome: applyPunch(situation, { ...timed, ofMany }) };
    });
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
  scope.touch({ memberIds });
}
