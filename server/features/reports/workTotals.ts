import { found } from '@salver/core/api/refusal';
import { groupBy } from '@salver/core/collections';
import { payTotals } from '@salver/core/rules/pay';
import { uncovered } from '@salver/core/rules/payPeriods';
import { addDays, monthOf, type DateRange } from '@salver/core/rules/time';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import { isInForce, type PayLine } from '../payroll/payLines';
import { periodsIn, type Period } from '../payroll/periods';
import { loadApprovedPay } from '../payroll/pricedWork';
import { matchShifts, type ShiftFilter } from './shiftFilter';

const GROUP_COLUMNS = {
  date: 'payLines.date',
  jobTitleId: 'payLines.jobTitleId',
  shiftId: 'payLines.shiftId',
  memberId: 'payslips.memberId',
} as const;
type GroupKey = keyof typeof GROUP_COLUMNS;

/** The sum of the approved pay lines that have the same values of `Key`. */
export type WorkTotal<Key extends GroupKey> = Pick<
  PayLine,
  Key | 'hours' | 'overtimeHours' | 'gross'
> & { attendanceCount: number };

/** Sums the stored lines of `lockedPeriods` in SQL, which avoids transferring each line. */
async function sumStoredLines<Key extends GroupKey>(
  { db }: AgencyScope,
  lockedPeriods: Period[],
  filter: ShiftFilter,
  keys: Key[],
): Promise<WorkTotal<Key>[]> {
  if (lockedPeriods.length === 0) return [];
  const periodIds = lockedPeriods.map(({ id }) => id);
  const columns = sql.join(keys.map((key) => sql.ref(GROUP_COLUMNS[key])));
  const { rows } = await sql<WorkTotal<Key>>`
    select ${columns}, count(*) as attendance_count, sum(pay_lines.hours) as hours,
      sum(pay_lines.overtime_hours) as overtime_hours, sum(pay_lines.gross) as gross
    from pay_lines
      join payslips on payslips.id = pay_lines.payslip_id
      join shifts on shifts.id = pay_lines.shift_id
    where ${isAnyOf('payslips.periodId', periodIds)} and ${isInForce} and ${matchShifts(filter)}
    group by ${columns}`.execute(db);
  return rows;
}

function sumLines(lines: PayLine[], keys: GroupKey[], currency: string): WorkTotal<GroupKey>[] {
  let groups = [lines];
  for (const key of keys) {
    groups = groups.flatMap((group) => [...groupBy(group, (line) => line[key]).values()]);
  }
  return groups.map((group) => {
    const { date, jobTitleId, shiftId, memberId } = found(group[0]);
    const { hours, overtimeHours, gross } = payTotals(group, [], currency);
    return {
      date,
      jobTitleId,
      shiftId,
      memberId,
      hours,
      overtimeHours,
      gross,
      attendanceCount: group.length,
    };
  });
}

/** Pricing a month at a time bounds the memory used and the time that the event loop is blocked. */
function splitByMonth({ from, to }: DateRange): DateRange[] {
  const monthEnd = monthOf(from).to;
  if (to <= monthEnd) return [{ from, to }];
  return [{ from, to: monthEnd }, ...splitByMonth({ from: addDays(monthEnd, 1), to })];
}

/** Sums approved work by `keys`. A group that spans months or periods can have several totals. */
export async function loadWorkTotals<Key extends GroupKey>(
  scope: AgencyScope,
  filter: ShiftFilter,
  keys: Key[],
): Promise<WorkTotal<Key>[]> {
  const lockedPeriods = (await periodsIn(scope, filter)).filter(({ status }) => status !== 'open');
  let totals = await sumStoredLines(scope, lockedPeriods, filter, keys);
  for (const range of uncovered(lockedPeriods, filter).flatMap(splitByMonth)) {
    const lines = await loadApprovedPay(scope, range, filter);
    totals = totals.concat(sumLines(lines, keys, scope.agency.currency));
  }
  return totals;
}
