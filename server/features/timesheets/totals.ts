import type { TimesheetFilter, TimesheetTotals } from '@salver/core/api/routes/timesheets';
import type { ResponseOf } from '@salver/core/api/table';
import { sumOf } from '@salver/core/collections';
import { paidHours } from '@salver/core/rules/hours';
import type { LocalDate } from '@salver/core/rules/time';
import { sql } from 'kysely';
import type { AgencyScope } from '../../platform/scope';
import { isLocked } from '../payroll/lock';
import { buildFilterConditions } from './filter';
import { hasOpenDispute, rowBreakMin, rowState, selectRows } from './queries';

const payableDurations = sql<[durationMs: number, breakMin: number][] | null>`
  json_agg(array[date_part('epoch', out_at - in_at) * 1000, ${rowBreakMin}])
    filter (where out_at is not null and coalesce(claim, 'accepted') = 'accepted')`;

export async function getTotals(
  scope: AgencyScope,
  filter: TimesheetFilter,
): Promise<TimesheetTotals> {
  const { shiftCondition, rowCondition } = await buildFilterConditions(scope, filter);
  const groups = await selectRows(scope)
    .clearSelect()
    .select([
      rowState.as('rowState'),
      sql<number>`count(*)`.as('rowCount'),
      payableDurations.as('durations'),
    ])
    .where(shiftCondition)
    .where(rowCondition)
    .groupBy('rowState')
    .execute();

  const counts = { review: 0, clean: 0, open: 0, absent: 0, approved: 0 };
  for (const group of groups) counts[group.rowState] = group.rowCount;
  const durations = groups.flatMap((group) => group.durations ?? []);
  const hours = sumOf(durations, ([end, breakMin]) => paidHours({ start: 0, end }, breakMin));
  return { counts, hours };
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
