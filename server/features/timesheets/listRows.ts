import { found } from '@salver/core/api/refusal';
import type {
  TimesheetPage,
  TimesheetQuery,
  TimesheetShift,
} from '@salver/core/api/routes/timesheets';
import { toIso, type LocalDate } from '@salver/core/rules/time';
import { ROW_STATES, type RowState } from '@salver/core/rules/timesheets';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import { buildFilterConditions, type FilterConditions } from './filter';
import { hasOpenDispute, isTimesheetRow, rowState, selectRows, selectShifts } from './queries';

/** Conditions on `attendances` that a partial index serves, and that each state's rows all meet. */
const INDEXED_CONDITIONS = {
  review: sql`attendances.status = 'closed' or ${hasOpenDispute}`,
  clean: sql`attendances.status = 'closed'`,
  open: sql`attendances.status = 'open'`,
  absent: null,
  approved: null,
};

/** The subquery runs for one shift at a time, so shifts beyond `limit` rows are never examined. */
async function listAssignmentIds(
  { db, now }: AgencyScope,
  { shiftCondition, rowCondition }: FilterConditions,
  state: RowState,
  limit: number,
): Promise<string[]> {
  const idsInShift = sql<string>`unnest(array(
    select assignments.id from assignments
      left join attendances
        on attendances.shift_id = shifts.id and attendances.assignment_id = assignments.id
    where assignments.shift_id = shifts.id and ${isTimesheetRow(now)}
      and ${rowCondition} and ${rowState} = ${state}
    order by (select name from members where members.id = assignments.member_id), assignments.id))`;
  let query = db.selectFrom('shifts').select(idsInShift.as('assignmentId')).where(shiftCondition);
  const indexedCondition = INDEXED_CONDITIONS[state];
  if (indexedCondition) {
    query = query.where(
      sql<boolean>`shifts.id in (select shift_id from attendances where ${indexedCondition})`,
    );
  }
  const rows = await query.orderBy('shifts.startsAt').orderBy('shifts.id').limit(limit).execute();
  return rows.map((row) => row.assignmentId);
}

export async function getShift(scope: AgencyScope, shiftId: string): Promise<TimesheetShift> {
  return found(await selectShifts(scope).where('shifts.id', '=', shiftId).executeTakeFirst());
}

export async function listRows(scope: AgencyScope, query: TimesheetQuery): Promise<TimesheetPage> {
  const conditions = await buildFilterConditions(scope, query);
  // A set, because a row whose state changes between two queries is returned by both.
  const pageIds = new Set<string>();
  for (const state of query.state ? [query.state] : ROW_STATES) {
    const remainingCount = query.limit - pageIds.size;
    if (remainingCount === 0) break;
    const ids = await listAssignmentIds(scope, conditions, state, remainingCount);
    for (const id of ids) pageIds.add(id);
  }
  const orderedIds = [...pageIds];
  const rows = await selectRows(scope).where(isAnyOf('assignments.id', orderedIds)).execute();
  const rowById = new Map(rows.map((row) => [row.assignmentId, row]));
  return {
    rows: orderedIds.flatMap((id) => rowById.get(id) ?? []),
    shift: query.shiftId ? await getShift(scope, query.shiftId) : null,
  };
}

export function listStartedShifts(scope: AgencyScope, date: LocalDate): Promise<TimesheetShift[]> {
  return selectShifts(scope)
    .where('shifts.date', '=', date)
    .where('shifts.startsAt', '<=', toIso(scope.now))
    .orderBy('shifts.startsAt')
    .orderBy('events.name')
    .execute();
}
