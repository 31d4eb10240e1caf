import type { UnpaidWork } from '@salver/core/api/routes/payroll';
import type { ResponseOf } from '@salver/core/api/table';
import { groupBy, sumOf } from '@salver/core/collections';
import { periodAfter, uncovered } from '@salver/core/rules/payPeriods';
import {
  isWithin,
  localDate,
  monthOf,
  SUPPORTED_DATES,
  type DateRange,
  type LocalDate,
} from '@salver/core/rules/time';
import { sql } from 'kysely';
import type { AgencyScope } from '../../platform/scope';
import { periodsIn } from './periods';

interface WorkedDay {
  date: LocalDate;
  rows: number;
}

const rowsOf = (days: WorkedDay[]): number => sumOf(days, ({ rows }) => rows);

function workedDays(
  { db }: AgencyScope,
  ranges: DateRange[],
  which: 'all' | 'unapproved',
): Promise<WorkedDay[]> {
  return db
    .selectFrom('attendances')
    .innerJoin('shifts', 'shifts.id', 'attendances.shiftId')
    .select(['shifts.date', sql<number>`count(*)`.as('rows')])
    .where((eb) => eb.or(ranges.map(({ from, to }) => eb.between('shifts.date', from, to))))
    .where('claim', 'is distinct from', 'rejected')
    .$if(which === 'unapproved', (query) => query.where('attendances.status', '<>', 'approved'))
    .groupBy('shifts.date')
    .orderBy('shifts.date')
    .execute();
}

export const countUnapproved = async (scope: AgencyScope, range: DateRange): Promise<number> =>
  rowsOf(await workedDays(scope, [range], 'unapproved'));

/** A long gap is told month by month, so that each part can be opened as a period. */
function workInGap(gap: DateRange, days: WorkedDay[]): UnpaidWork[] {
  const own = days.filter(({ date }) => isWithin(date, gap));
  return [...groupBy(own, ({ date }) => monthOf(date).from)].map(([first, inMonth]) => {
    const last = monthOf(first).to;
    return {
      from: first > gap.from ? first : gap.from,
      to: last < gap.to ? last : gap.to,
      rows: rowsOf(inMonth),
      lockedPeriodId: null,
    };
  });
}

export async function periodsOverview(scope: AgencyScope): Promise<ResponseOf<'GET /pay-periods'>> {
  const periods = await periodsIn(scope);
  const last = periods.at(-1);
  if (!last) {
    const [first] = await workedDays(scope, [SUPPORTED_DATES], 'all');
    const today = localDate(scope.now, scope.agency.timeZone);
    return { periods, proposed: monthOf(first?.date ?? today), unpaid: [] };
  }

  const gaps = uncovered(periods, { from: SUPPORTED_DATES.from, to: last.to });
  const locked = periods.filter(({ status }) => status !== 'open');
  const between = await workedDays(scope, gaps, 'all');
  const lockedOut = await workedDays(scope, locked, 'unapproved');
  const unpaid = [
    ...gaps.flatMap((gap) => workInGap(gap, between)),
    ...locked.map(({ id, from, to }) => ({
      from,
      to,
      rows: rowsOf(lockedOut.filter(({ date }) => isWithin(date, { from, to }))),
      lockedPeriodId: id,
    })),
  ];
  return {
    periods: periods.reverse(),
    proposed: periodAfter(last),
    unpaid: unpaid.filter(({ rows }) => rows > 0).sort((a, b) => b.from.localeCompare(a.from)),
  };
}
