import { Refusal } from '@salver/core/api/refusal';
import { whereabouts } from '@salver/core/rules/checkIn';
import type { Punch, PunchOutcome } from '@salver/core/rules/punches';
import { toIso } from '@salver/core/rules/time';
import { sql } from 'kysely';
import { prepareQuery, type CreatePlaceholder } from '../../platform/database/preparedQuery';
import { json } from '../../platform/database/sql';
import type { AgencyScope, Caller } from '../../platform/scope';
import { notifyThoseWho } from '../notices/notify';
import { dropPingsAfterCheckOut } from './pings';
import { getCheckInPosition } from './records';
import { saveRecords, type RecordToSave } from './saveRecords';
import { loadSituations, type StoredSituation } from './situations';

export interface PunchEntry {
  punchId: string;
  assignmentId: string;
  recordedBy: Caller;
  punch: Punch;
}

/** `unnest` lowers the planner's row estimate from 100 to 10, which keeps it on the indexes. */
const insertPunches = prepareQuery(
  'insert_punches',
  (db, param: CreatePlaceholder<{ rowsJson: string; byOrganiser: boolean }>) =>
    sql<{ assignmentId: string; memberId: string; isNew: boolean }>`
    with targets as (
      select punch.*, member_id
      from unnest(array(select json_populate_recordset(null::punches, ${param('rowsJson')}))) punch
        join assignments on assignments.id = punch.assignment_id
        join members on members.id = member_id
      where (select ${param('byOrganiser')}::boolean) or member_id = recorded_by
      order by member_id
      for no key update of members
    ), inserted as (
      insert into punches (id, assignment_id, direction, at, lat, lng, recorded_by, received_at)
      select id, assignment_id, direction, at, lat, lng, recorded_by, received_at from targets
      on conflict do nothing
      returning assignment_id
    )
    select assignment_id, member_id, assignment_id in (select assignment_id from inserted) as is_new
    from targets`.compile(db),
);

/**
 * Locks the members of the entries' assignments and stores the punches. Returns the situations of
 * the assignments that did not already have a punch with that `punchId`.
 */
export async function receivePunches(
  scope: AgencyScope,
  entries: PunchEntry[],
): Promise<StoredSituation[]> {
  const punchRows = entries.map(({ punchId, assignmentId, recordedBy, punch }) => ({
    id: punchId,
    assignment_id: assignmentId,
    direction: punch.direction,
    at: toIso(punch.at),
    lat: punch.fix?.lat,
    lng: punch.fix?.lng,
    recorded_by: recordedBy.id,
    received_at: toIso(scope.now),
  }));
  const byOrganiser = entries.every(({ punch }) => punch.byOrganiser);
  const rows = await insertPunches(scope.db, { rowsJson: json(punchRows), byOrganiser });
  if (rows.length < entries.length) throw new Refusal('not_found');
  const newRows = rows.filter((row) => row.isNew);
  return newRows.length > 0 ? loadSituations(scope, newRows) : [];
}

interface AppliedPunch {
  punch: Punch;
  situation: StoredSituation;
  outcome: PunchOutcome;
}

function buildRow(
  { member }: AgencyScope,
  { punch, situation, outcome }: AppliedPunch,
): RecordToSave {
  const row = { ...situation.row, ...outcome.record };
  if (!outcome.taken) return row;
  const { fix } = punch;
  const isUsable = fix && whereabouts(fix, situation.booking.venue).side !== 'unclear';
  const { lat, lng } = isUsable ? fix : { lat: null, lng: null };
  const organiserId = punch.byOrganiser && member ? member.id : null;
  return punch.direction === 'in'
    ? { ...row, checkInLat: lat, checkInLng: lng, checkInBy: organiserId }
    : { ...row, checkOutLat: lat, checkOutLng: lng, checkOutBy: organiserId };
}

/** Stores the outcomes, notifies organisers of new claims, and emits `attendance.update`. */
export async function storeOutcomes(scope: AgencyScope, applied: AppliedPunch[]): Promise<void> {
  const closedElsewhere = applied.flatMap(({ situation, outcome }) =>
    situation.elsewhere && outcome.elsewhere
      ? [{ ...situation.elsewhere.row, ...outcome.elsewhere }]
      : [],
  );
  const results = applied.map((result) => ({ ...result, row: buildRow(scope, result) }));
  await saveRecords(scope, closedElsewhere);
  await saveRecords(
    scope,
    results.map(({ row }) => row),
  );

  const taken = results.filter(({ outcome }) => outcome.taken);
  if (taken.length === 0) return;
  const changed = [...closedElsewhere, ...taken.map(({ row }) => row)];
  await dropPingsAfterCheckOut(
    scope,
    changed.filter(({ status }) => status !== 'open').map(({ assignmentId }) => assignmentId),
  );
  await notifyThoseWho(
    scope,
    'organise',
    taken
      .filter(({ punch, row }) => punch.direction === 'in' && row.claim === 'pending')
      .map(({ row }) => ({ kind: 'claim', shiftId: row.shiftId, aboutMemberId: row.memberId })),
  );
  scope.emit({ organisers: true }, 'attendance.update', {
    updates: changed.map((row) => ({
      assignmentId: row.assignmentId,
      position: row.status === 'open' ? getCheckInPosition(row) : null,
    })),
  });
}
