import { found } from '@salver/core/api/refusal';
import type { attendanceRoutes } from '@salver/core/api/routes/attendance';
import { toInstant } from '@salver/core/rules/time';
import { isTracked, PING_INTERVAL, trackedTime } from '@salver/core/rules/tracking';
import { isAnyOf } from '../../platform/database/sql';
import type { InputOf } from '../../platform/feature';
import type { AgencyScope, MemberScope } from '../../platform/scope';

type Pings = InputOf<(typeof attendanceRoutes)['POST /assignments/:assignmentId/pings']>;

/** Stores the pings that were taken while the attendance was open, and tells whether it still is. */
export async function storePings(
  scope: MemberScope,
  { params: { assignmentId }, body: { pings, pageOnly } }: Pings,
): Promise<{ tracking: boolean }> {
  const { db, agency, member, now } = scope;
  const assignment = found(
    await db
      .selectFrom('assignments')
      .innerJoin('members', 'members.id', 'assignments.memberId')
      .select(['endsAt', 'locationConsentAt'])
      .where('assignments.id', '=', assignmentId)
      .where('memberId', '=', member.id)
      .executeTakeFirst(),
  );
  // The lock makes a check-out wait, so that it finds and drops any ping that is too late.
  const attendance = await db
    .selectFrom('attendances')
    .select(['id', 'status', 'claim', 'checkInAt', 'checkOutAt', 'correctedOutAt'])
    .where('assignmentId', '=', assignmentId)
    .forShare()
    .executeTakeFirst();
  const allowed =
    member.active && assignment.locationConsentAt !== null && agency.tracking === 'continuous';
  if (!allowed || !attendance || attendance.claim === 'rejected') return { tracking: false };

  const time = trackedTime(assignment, attendance);
  const tracking = attendance.status === 'open' && now < time.until;
  const kept = pings
    .filter(({ at }) => isTracked(time, toInstant(at)))
    .sort((a, b) => a.at.localeCompare(b.at))
    .map((ping) => ({
      ...ping,
      pageOnly,
      attendanceId: attendance.id,
      slot: Math.floor(toInstant(ping.at) / PING_INTERVAL),
    }));
  if (kept.length === 0) return { tracking };

  const stored = await db
    .insertInto('locationPings')
    .values(kept)
    .onConflict((conflict) => conflict.doNothing())
    .returning(['lat', 'lng', 'accuracyM', 'at', 'pageOnly'])
    .execute();
  const position = stored.at(-1);
  if (tracking && position) {
    scope.emit({ organisers: true }, 'attendance.update', {
      updates: [{ assignmentId, position }],
    });
  }
  return { tracking };
}

/** A check-out may arrive long after it was made, while another device went on sending. */
export async function dropPingsAfterCheckOut(
  { db }: AgencyScope,
  assignmentIds: string[],
): Promise<void> {
  if (assignmentIds.length === 0) return;
  await db
    .deleteFrom('locationPings')
    .using('attendances')
    .whereRef('attendances.id', '=', 'locationPings.attendanceId')
    .where(isAnyOf('attendances.assignmentId', assignmentIds))
    .whereRef('locationPings.at', '>', 'attendances.checkOutAt')
    .execute();
}
