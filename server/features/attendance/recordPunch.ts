import { Refusal } from '@salver/core/api/refusal';
import { unique } from '@salver/core/collections';
import { whereabouts } from '@salver/core/rules/checkIn';
import type { Punch, PunchOutcome } from '@salver/core/rules/punches';
import { toIso } from '@salver/core/rules/time';
import { sql } from 'kysely';
import { prepareQuery, type CreatePlaceholder } from '../../platform/database/preparedQuery';
import type { MemberScope } from '../../platform/scope';
import { notifyThoseWho } from '../notices/notify';
import { dropPingsAfterCheckOut } from './pings';
import { getCheckInPosition } from './records';
import { saveRecords, type RecordToSave } from './saveRecords';
import { loadSituations, type StoredSituation } from './situations';

interface PunchParams {
  punchId: string;
  assignmentIds: string[];
  direction: Punch['direction'];
  at: string;
  lat: number | undefined;
  lng: number | undefined;
  recordedBy: string;
  byOrganiser: boolean;
  receivedAt: string;
}

/** The subselect hides the length of `assignmentIds`, so that PostgreSQL reuses one generic plan. */
const insertPunches = prepareQuery('insert_punches', (db, param: CreatePlaceholder<PunchParams>) =>
  sql<{ assignmentId: string; memberId: string; isNew: boolean }>`
    with targets as (
      select assignments.id, member_id
      from assignments join members on members.id = member_id
      where assignments.id = any((select ${param('assignmentIds')}::uuid[])::uuid[])
        and ((select ${param('byOrganiser')}::boolean) or member_id = ${param('recordedBy')})
      order by member_id
      for no key update of members
    ), inserted as (
      insert into punches (id, assignment_id, direction, at, lat, lng, recorded_by, received_at)
      select ${param('punchId')}, targets.id, ${param('direction')}, ${param('at')},
        ${param('lat')}, ${param('lng')}, ${param('recordedBy')}, ${param('receivedAt')}
      from targets
      on conflict do nothing
      returning assignment_id
    )
    select id as assignment_id, member_id, id in (select assignment_id from inserted) as is_new
    from targets`.compile(db),
);

/**
 * Locks the members of `assignmentIds` and stores the punch for each assignment. Returns the
 * situations of the assignments that did not already have a punch with `punchId`.
 */
export async function receivePunch(
  scope: MemberScope,
  punchId: string,
  punch: Punch,
  assignmentIds: string[],
): Promise<StoredSituation[]> {
  const rows = await insertPunches(scope.db, {
    punchId,
    assignmentIds,
    direction: punch.direction,
    at: toIso(punch.at),
    lat: punch.fix?.lat,
    lng: punch.fix?.lng,
    recordedBy: scope.member.id,
    byOrganiser: punch.byOrganiser ?? false,
    receivedAt: toIso(scope.now),
  });
  if (rows.length < unique(assignmentIds).length) throw new Refusal('not_found');
  const newRows = rows.filter((row) => row.isNew);
  return newRows.length > 0 ? loadSituations(scope, newRows) : [];
}

export interface Applied {
  situation: StoredSituation;
  outcome: PunchOutcome;
}

function buildRow({ member }: MemberScope, punch: Punch, applied: Applied): RecordToSave {
  const { situation, outcome } = applied;
  const row = { ...situation.row, ...outcome.record };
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
      ? [{ ...situation.elsewhere.row, ...outcome.elsewhere }]
      : [],
  );
  const rows = applied.map((one) => buildRow(scope, punch, one));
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
      position: row.status === 'open' ? getCheckInPosition(row) : null,
    })),
  });
}
