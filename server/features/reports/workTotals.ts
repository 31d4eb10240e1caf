import { groupBy } from '@salver/core/collections';
import { payTotals, type Pay } from '@salver/core/rules/pay';
import { uncovered } from '@salver/core/rules/payPeriods';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import { isInForce } from '../payroll/payLines';
import { periodsIn, type Period } from '../payroll/periods';
import { pricedWork } from '../payroll/pricedWork';
import { matchShifts, type ShiftFilter } from './shiftFilter';

type GroupKey = 'shiftId' | 'memberId';

/** The approved work of one shift or one worker. */
export interface WorkTotal extends Pick<Pay, 'hours' | 'overtimeHours' | 'gross'> {
  key: string;
  attendanceCount: number;
}

/** Sums the stored pay lines of `lockedPeriods` in SQL, which avoids transferring each line. */
export async function sumStoredLines(
  { db }: AgencyScope,
  lockedPeriods: Period[],
  filter: ShiftFilter,
  groupKey: GroupKey,
): Promise<WorkTotal[]> {
  if (lockedPeriods.length === 0) return [];
  const periodIds = lockedPeriods.map(({ id }) => id);
  return db
    .selectFrom('payLines')
    .innerJoin('payslips', 'payslips.id', 'payLines.payslipId')
    .innerJoin('shifts', 'shifts.id', 'payLines.shiftId')
    .select([
      sql.ref<string>(groupKey).as('key'),
      sql<number>`count(*)`.as('attendanceCount'),
      sql<number>`sum(pay_lines.hours)`.as('hours'),
      sql<number>`sum(pay_lines.overtime_hours)`.as('overtimeHours'),
      sql<string>`sum(pay_lines.gross)`.as('gross'),
    ])
    .where(isAnyOf('payslips.periodId', periodIds))
    .where(isInForce)
    .where(matchShifts(filter))
    .groupBy(groupKey)
    .execute();
}

/** Sums approved work by `groupKey`. A worker can have two totals: a stored and an open one. */
export async function loadWorkTotals(
  scope: AgencyScope,
  filter: ShiftFilter,
  groupKey: GroupKey,
): Promise<WorkTotal[]> {
  const lockedPeriods = (await periodsIn(scope, filter)).filter(({ status }) => status !== 'open');
  const totals = await sumStoredLines(scope, lockedPeriods, filter, groupKey);
  const shifts = await scope.db
    .selectFrom('shifts')
    .select('id')
    .where(matchShifts(filter))
    .execute();
  const shiftIds = new Set(shifts.map(({ id }) => id));
  for (const range of uncovered(lockedPeriods, filter)) {
    const lines = (await pricedWork(scope, range, filter)).filter(({ shiftId }) =>
      shiftIds.has(shiftId),
    );
    for (const [key, group] of groupBy(lines, (line) => line[groupKey])) {
      totals.push({
        ...payTotals(group, [], scope.agency.currency),
        key,
        attendanceCount: group.length,
      });
    }
  }
  return totals;
}
