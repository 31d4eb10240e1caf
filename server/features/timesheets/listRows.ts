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
import { hasOpenDispute, rowIssues, rowState, selectRows, selectShifts } from './queries';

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

async function summarizeRows(
  scope: AgencyScope,
  condition: Expression<SqlBool>,
): Promise<Pick<TimesheetPage, 'counts' | 'hours'>> {
  const groups = await scope.db
    .selectFrom(selectRows(scope).where(condition).as('matched'))
    .select([
      'state',
      sql<number>`count(*)`.as('rowCount'),
      sql<[durationMs: number, breakMin: number][] | null>`
        json_agg(array[date_part('epoch', out_at - in_at) * 1000, break_min])
        filter (where out_at is not null and coalesce(claim, 'accepted') = 'accepted')
      `.as('durations'),
    ])
    .groupBy('state')
    .execute();

  const counts = { review: 0, clean: 0, open: 0, absent: 0, approved: 0 };
  for (const { state, rowCount } of groups) counts[state] = rowCount;
  const durations = groups.flatMap((group) => group.durations ?? []);
  const hours = sumOf(durations, ([end, breakMin]) => paidHours({ start: 0, end }, breakMin));
  return { counts, hours };
}

export async function getShift(scope: AgencyScope, shiftId: string): Promise<TimesheetShift> {
  return found(await selectShifts(scope).where('shifts.id', '=', shiftId).executeTakeFirst());
}

export async function listRows(
  scope: AgencyScope,
  { state, limit, ...filter }: TimesheetQuery,
): Promise<TimesheetPage> {
  const condition = await buildFilterCondition(scope, filter);
  const rows = await selectRows(scope)
    .where(condition)
    .$if(state !== undefined, (query) => query.where(sql<boolean>`${rowState} = ${state}`))
    .orderBy(sql`array_position(${ROW_STATES}::text[], ${rowState})`)
    .orderBy('shifts.startsAt')
    .orderBy('shifts.id')
    .orderBy('members.name')
    .orderBy('members.id')
    .limit(limit)
    .execute();
  return {
    rows,
    ...(await summarizeRows(scope, condition)),
    shift: filter.shiftId ? await getShift(scope, filter.shiftId) : null,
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
