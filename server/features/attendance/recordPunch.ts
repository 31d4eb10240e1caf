import { Refusal } from '@salver/core/api/refusal';
import type { Stamp } from '@salver/core/api/routes/attendance';
import { unique } from '@salver/core/collections';
import { isSkewed, whereabouts } from '@salver/core/rules/checkIn';
import type { Punch, PunchOutcome } from '@salver/core/rules/punches';
import { MINUTE, toInstant, toIso, type Instant } from '@salver/core/rules/time';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/scope';
import { notifyThoseWho } from '../notices/notify';
import { dropPingsAfterCheckOut } from './pings';
import { checkInPosition } from './records';
import { saveRecords, type RecordToSave } from './saveRecords';
import { situationsOf, type PlacedSituation } from './situations';

/** A record that is older than this when it is sent has waited, whatever the device says. */
const SENT_AT_ONCE = MINUTE;

export function readStamp(stamp: Stamp, now: Instant): Pick<Punch, 'at' | 'offline' | 'skewed'> {
  const at = toInstant(stamp.at);
  const sentAt = toInstant(stamp.sentAt);
  const lastServerTime = stamp.lastServerTime === null ? null : toInstant(stamp.lastServerTime);
  return {
    at,
    offline: stamp.offline || sentAt - at > SENT_AT_ONCE,
    skewed: isSkewed({ at, sentAt, lastServerTime }, now),
  };
}

/**
 * Locks the workers and logs the punch on each assignment. It returns what the punch meets on
 * those that had not had it before.
 */
export async function receivePunch(
  scope: MemberScope,
  id: string,
  punch: Punch,
  assignmentIds: string[],
): Promise<PlacedSituation[]> {
  const { db, member, now } = scope;
  const { rows } = await sql<{ assignmentId: string; memberId: string; fresh: boolean }>`
    with punched as (
      select assignments.id, member_id
      from assignments join members on members.id = member_id
      where assignments.id = any(${assignmentIds}::uuid[])
        and (${punch.byOrganiser ?? false} or member_id = ${member.id})
      order by member_id
      for no key update of members
    ), logged as (
      insert into punches (id, assignment_id, direction, at, lat, lng, recorded_by, received_at)
      select ${id}, punched.id, ${punch.direction}, ${toIso(punch.at)},
        ${punch.fix?.lat}, ${punch.fix?.lng}, ${member.id}, ${toIso(now)}
      from punched
      on conflict do nothing
      returning assignment_id
    )
    select id as assignment_id, member_id, id in (select assignment_id from logged) as fresh
    from punched`.execute(db);
  if (rows.length < unique(assignmentIds).length) throw new Refusal('not_found');
  const fresh = rows.filter((row) => row.fresh);
  return fresh.length > 0 ? situationsOf(scope, fresh) : [];
}

export interface Applied {
  situation: PlacedSituation;
  outcome: PunchOutcome;
}

function rowOf({ member }: MemberScope, punch: Punch, applied: Applied): RecordToSave {
  const { situation, outcome } = applied;
  const row = { ...situation.place, ...outcome.record };
  if (!outcome.taken) return row;
  const { fix } = punch;
  const usable = fix && whereabouts(fix, situation.booking.venue).side !== 'unclear';
  const { lat, lng } = usable ? fix : { lat: null, lng: null };
  const by = punch.byOrganiser ? member.id : null;
  return punch.direction === 'in'
    ? { ...row, checkInLat: lat, checkInLng: lng, checkInBy: by }
    : { ...row, checkOutLat: lat, checkOutLng: lng, checkOutBy: by };
}

/** Stores what a punch has made of these rows, and tells those whom it concerns. */
export async function storeOutcomes(
  scope: MemberScope,
  punch: Punch,
  applied: Applied[],
): Promise<void> {
  const closedElsewhere = applied.flatMap(({ situation, outcome }) =>
    situation.elsewhere && outcome.elsewhere
      ? [{ ...situation.elsewhere.place, ...outcome.elsewhere }]
      : [],
  );
  const rows = applied.map((one) => rowOf(scope, punch, one));
  await saveRecords(scope, closedElsewhere);
  await saveRecords(scope, rows);

  const taken = rows.filter((_, index) => applied[index]?.outcome.taken);
  if (taken.length === 0) return;
  const changed = [...closedElsewhere, ...taken];
  await dropPingsAfterCheckOut(
    scope,
    changed.filter(({ status }) => status !== 'open').map(({ assignmentId }) => assignmentId),
  );
  await notifyThoseWho(
    scope,
    'organise',
    taken
      .filter(({ claim }) => punch.direction === 'in' && claim === 'pending')
      .map(({ shiftId, memberId }) => ({ kind: 'claim', shiftId, aboutMemberId: memberId })),
  );
  scope.emit({ organisers: true }, 'attendance.update', {
    updates: changed.map((row) => ({
      assignmentId: row.assignmentId,
      position: row.status === 'open' ? checkInPosition(row) : null,
    })),
  });
}
