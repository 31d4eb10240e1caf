import { found } from '@salver/core/api/refusal';
import type { TimesheetFilter } from '@salver/core/api/routes/timesheets';
import { matchesSearch } from '@salver/core/search';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { DB } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';
import { rowIssues } from './queries';

export interface FilterConditions {
  /** Reads only `shifts`. */
  shiftCondition: Expression<SqlBool>;
  /** Reads `assignments` and `attendances`. */
  rowCondition: Expression<SqlBool>;
}

async function requireRecord(
  { db }: AgencyScope,
  table: 'shifts' | 'events' | 'jobTitles',
  id: string | undefined,
): Promise<void> {
  if (id) found(await db.selectFrom(table).select('id').where('id', '=', id).executeTakeFirst());
}

/** Throws `not_found` for an unknown id. */
export async function buildFilterConditions(
  scope: AgencyScope,
  { from, to, shiftId, eventId, jobTitleId, search, issue }: TimesheetFilter,
): Promise<FilterConditions> {
  await requireRecord(scope, 'shifts', shiftId);
  await requireRecord(scope, 'events', eventId);
  await requireRecord(scope, 'jobTitles', jobTitleId);

  const eb = expressionBuilder<DB, 'shifts'>();
  const shiftConditions: Expression<SqlBool>[] = [];
  if (from) shiftConditions.push(eb('shifts.date', '>=', from));
  if (to) shiftConditions.push(eb('shifts.date', '<=', to));
  if (shiftId) shiftConditions.push(eb('shifts.id', '=', shiftId));
  if (eventId) shiftConditions.push(eb('shifts.eventId', '=', eventId));
  if (jobTitleId) shiftConditions.push(eb('shifts.jobTitleId', '=', jobTitleId));

  const rowConditions: Expression<SqlBool>[] = [];
  if (issue) rowConditions.push(sql`${issue} = any(${rowIssues})`);
  if (search) {
    const members = await scope.db.selectFrom('members').select(['id', 'name']).execute();
    const memberIds = members.filter(({ name }) => matchesSearch(name, search)).map(({ id }) => id);
    rowConditions.push(isAnyOf('assignments.memberId', memberIds));
  }
  return { shiftCondition: eb.and(shiftConditions), rowCondition: eb.and(rowConditions) };
}
