import { found } from '@salver/core/api/refusal';
import {
  ROW_ACTIONS,
  type RowChange,
  type RowDetail,
  type TimesheetRow,
} from '@salver/core/api/routes/timesheets';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import { getCheckInPosition, selectVenueJson } from '../attendance/records';
import { overlappingAssignmentIds, selectRows } from './queries';

async function listChanges({ db }: AgencyScope, row: TimesheetRow): Promise<RowChange[]> {
  const entries = await db
    .selectFrom('auditLog')
    .innerJoin('members', 'members.id', 'auditLog.actorId')
    .select(['at', 'reason', 'members.name as actorName'])
    .select(sql<RowChange['action']>`action`.as('action'))
    .select(sql<Pick<RowChange, 'inAt' | 'outAt' | 'breakMin'>>`facts`.as('facts'))
    .where('subjectId', '=', row.shiftId)
    .where('memberId', '=', row.memberId)
    .where('action', 'in', ROW_ACTIONS)
    .orderBy('auditLog.id')
    .execute();
  return entries.map(({ facts, ...entry }) => ({ ...facts, ...entry }));
}

/** If `ownerId` is given, another member's row throws `not_found`. */
export async function getRowDetail(
  scope: AgencyScope,
  assignmentId: string,
  ownerId?: string,
): Promise<RowDetail> {
  const row = found(
    await selectRows(scope)
      .select(['checkInAt', 'checkOutAt', 'checkInLat', 'checkInLng', 'queryText', 'queryAnswer'])
      .select([
        selectVenueJson(scope.agency).as('venue'),
        sql<RowDetail['claimCause']>`claim_cause`.as('claimCause'),
        sql<RowDetail['extraPunches']>`coalesce(extra_punches, '[]')`.as('extraPunches'),
        sql<string[]>`array(${overlappingAssignmentIds})::text[]`.as('overlappingIds'),
      ])
      .where((eb) => eb.and({ 'assignments.id': assignmentId, 'assignments.memberId': ownerId }))
      .executeTakeFirst(),
  );
  const overlappingRows = row.issues.includes('overlap')
    ? await selectRows(scope).where(isAnyOf('assignments.id', row.overlappingIds)).execute()
    : [];
  return {
    ...row,
    overlappingRows,
    checkInPosition: getCheckInPosition(row),
    changes: await listChanges(scope, row),
  };
}
