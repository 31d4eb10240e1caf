import { found } from '@salver/core/api/refusal';
import type {
  TimesheetFilter,
  TimesheetPage,
  TimesheetQuery,
  TimesheetShift,
} from '@salver/core/api/routes/timesheets';
import type { ResponseOf } from '@salver/core/api/table';
import { sumOf } from '@salver/core/collections';
import { paidHours } from '@salver/core/rules/hours';
import { toIso, type LocalDate } from '@salver/core/rules/time';
import { ROW_STATES } from '@salver/core/rules/timesheets';
import { matchesSearch } from '@salver/core/search';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { DB } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';
import { isLocked } from '../payroll/lock';
import {
  hasOpenDispute,
  rowBreakMin,
  rowIssues,
  rowState,
  selectRows,
  selectShifts,
} from './queries';

async function requireRecord(
  { db }: AgencyScope,
  table: 'shifts' | 'events' | 'jobTitles',
  id: string | undefined,
): Promise<void> {
  if (id) found(await db.selectFrom(table).select('id').where('id', '=', id).executeTakeFirst());
}

/** Builds the condition for a `selectRows` query. Throws `not_found` for an unknown id. */
export async function buildFilterCondition(
  scope: AgencyScope,
  { from, to, shiftId, eventId, jobTitleId, search, issue }: TimesheetFilter,
): Promise<Expression<SqlBool>> {
  await requireRecord(scope, 'shifts', shiftId);
  await requireRecord(scope, 'events', eventId);
  await requireRecord(scope, 'jobTitles', jobTitleId);

  const eb = expressionBuilder<DB, 'shifts'>();
  const conditions: Expression<SqlBool>[] = [];
  if (from) conditions.push(eb('shifts.date', '>=', from));
  if (to) conditions.push(eb('shifts.date', '<=', to));
  if (shiftId) conditions.push(eb('shifts.id', '=', shiftId));
  if (eventId) conditions.push(eb('shifts.eventId', '=', eventId));
  if (jobTitleId) conditions.push(eb('shifts.jobTitleId', '=', jobTitleId));
  if (issue) conditions.push(sql`${issue} = any(${rowIssues})`);
  if (search) {
    const members = await scope.db.selectFrom('members').select(['id', 'name']).execute();
    const memberIds = members.filter(({ name }) => matchesSearch(name, search)).map(({ id }) => id);
    conditions.push(isAnyOf('assignments.memberId', memberIds));
  }
  return eb.and(conditions);
}

interface MatchSummary {
  /** The assignment ids of the requested page, in list order. */
  pageIds: string[];
  counts: Partial<TimesheetPage['counts']> | null;
  durations: [durationMs: number, breakMin: number][] | null;
}

/** The CTE is materialized so that each row's state, the costly column, is computed once. */
function summarizeMatches(
  scope: AgencyScope,
  condition: Expression<SqlBool>,
  { state, limit }: TimesheetQuery,
): Promise<MatchSummary> {
  const matchedRows = selectRows(scope)
    .where(condition)
    .clearSelect()
    .select(['assignments.id', 'assignments.shiftId', 'shifts.startsAt', 'members.name'])
    .select(['inAt', 'outAt', 'claim', rowState.as('state'), rowBreakMin.as('breakMin')]);
  const listedStates = state ? [state] : ROW_STATES;
  return scope.db
    .with(
      (cte) => cte('matched').materialized(),
      () => matchedRows,
    )
    .selectNoFrom([
      sql<string[]>`array(
        select id::text from matched where state = any(${listedStates})
        order by array_position(${ROW_STATES}::text[], state), starts_at, shift_id, name, id
        limit ${limit})`.as('pageIds'),
      sql<MatchSummary['counts']>`(
        select json_object_agg(state, row_count)
        from (select state, count(*) as row_count from matched group by state) states
      )`.as('counts'),
      sql<MatchSummary['durations']>`(
        select json_agg(array[date_part('epoch', out_at - in_at) * 1000, break_min]) from matched
        where out_at is not null and coalesce(claim, 'accepted') = 'accepted'
      )`.as('durations'),
    ])
    .executeTakeFirstOrThrow();
}

export async function getShift(scope: AgencyScope, shiftId: string): Promise<TimesheetShift> {
  return found(await selectShifts(scope).where('shifts.id', '=', shiftId).executeTakeFirst());
}

export async function listRows(scope: AgencyScope, query: TimesheetQuery): Promise<TimesheetPage> {
  const condition = await buildFilterCondition(scope, query);
  const { pageIds, counts, durations } = await summarizeMatches(scope, condition, query);
  const rows = await selectRows(scope).where(isAnyOf('assignments.id', pageIds)).execute();
  const rowById = new Map(rows.map((row) => [row.assignmentId, row]));
  return {
    rows: pageIds.flatMap((id) => rowById.get(id) ?? []),
    counts: { review: 0, clean: 0, open: 0, absent: 0, approved: 0, ...counts },
    hours: sumOf(durations ?? [], ([end, breakMin]) => paidHours({ start: 0, end }, breakMin)),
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

/** Excludes rows that were left unapproved in a finalized period, which Payroll reports. */
export function getPendingSummary({
  db,
}: AgencyScope): Promise<ResponseOf<'GET /timesheets/pending'>> {
  const pendingRows = db
    .selectFrom('attendances')
    .innerJoin('shifts', 'shifts.id', 'attendances.shiftId')
    .select(['shifts.date', rowState.as('state')])
    .where(sql<boolean>`(attendances.status = 'closed' or ${hasOpenDispute})`)
    .where(
      sql<boolean>`(${hasOpenDispute}
        or attendances.claim is distinct from 'rejected' and not ${isLocked('shifts.date')})`,
    );
  return db
    .with(
      (cte) => cte('pending').materialized(),
      () => pendingRows,
    )
    .selectFrom('pending')
    .select([
      sql<number>`count(*) filter (where state = 'review')`.as('reviewCount'),
      sql<number>`count(*) filter (where state = 'clean')`.as('cleanCount'),
      sql<LocalDate | null>`min(date)`.as('oldestDate'),
    ])
    .executeTakeFirstOrThrow();
}
