import type { PayslipSummary, YearHistory } from '@salver/core/api/routes/history';
import { sumOf, unique } from '@salver/core/collections';
import { sumMoney, type Decimal } from '@salver/core/rules/money';
import { localDate, type LocalDate } from '@salver/core/rules/time';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/scope';
import { isInForce } from '../payroll/payLines';
import { loadApprovedPay, loadUnapprovedPay } from '../payroll/pricedWork';
import { selectRows } from '../timesheets/queries';

const getYear = (date: LocalDate): number => Number(date.slice(0, 4));

function listOwnPayslips({ db, member }: MemberScope): Promise<PayslipSummary[]> {
  return db
    .selectFrom('payslips')
    .innerJoin('payPeriods', 'payPeriods.id', 'payslips.periodId')
    .select(['payslips.id', 'fromDate as from', 'toDate as to', 'revision', 'payslips.paidOn'])
    .select(['hours', 'overtimeHours', 'gross', 'bonuses', 'vouchers', 'total'])
    .where('memberId', '=', member.id)
    .where(isInForce)
    .orderBy('toDate', 'desc')
    .execute();
}

async function listIssuedShiftIds({ db, member }: MemberScope): Promise<Set<string>> {
  const lines = await db
    .selectFrom('payslips')
    .innerJoin('payLines', 'payLines.payslipId', 'payslips.id')
    .select('payLines.shiftId')
    .where('payslips.memberId', '=', member.id)
    .where(isInForce)
    .execute();
  return new Set(lines.map((line) => line.shiftId));
}

export async function getYearHistory(
  scope: MemberScope,
  requestedYear?: number,
): Promise<YearHistory> {
  const { agency, member, now } = scope;
  const ownRows = selectRows(scope).where('assignments.memberId', '=', member.id);
  const allPayslips = await listOwnPayslips(scope);
  const workedYears = await ownRows
    .clearSelect()
    .select(sql<number>`date_part('year', shifts.date)`.as('year'))
    .distinct()
    .execute();
  const years = unique([
    ...workedYears.map((worked) => worked.year),
    ...allPayslips.map(({ to }) => getYear(to)),
  ]).sort((a, b) => b - a);
  const year = requestedYear ?? years[0] ?? getYear(localDate(now, agency.timeZone));

  const range = { from: `${year}-01-01`, to: `${year}-12-31` };
  const rows = await ownRows
    .where((eb) => eb.between('shifts.date', range.from, range.to))
    .orderBy('shifts.startsAt', 'desc')
    .execute();
  const approvedLines = await loadApprovedPay(scope, range, { memberId: member.id });
  const hasUnapprovedWork = rows.some((row) => !row.approved && row.outAt !== null);
  const unapprovedLines = hasUnapprovedWork
    ? await loadUnapprovedPay(scope, range, { memberId: member.id })
    : [];
  const issuedShiftIds = await listIssuedShiftIds(scope);
  const unissuedLines = approvedLines.filter(({ shiftId }) => !issuedShiftIds.has(shiftId));
  const grossByShift = new Map(
    [...approvedLines, ...unapprovedLines].map((line) => [line.shiftId, line.gross]),
  );
  const payslips = allPayslips.filter(({ to }) => getYear(to) === year);
  const sumAmounts = (amounts: Decimal[]): Decimal => sumMoney(amounts, agency.currency);

  return {
    year,
    years,
    payslips,
    rows: rows.map((row) => ({ ...row, gross: grossByShift.get(row.shiftId) ?? null })),
    totals: {
      approvedHours: sumOf(approvedLines, (line) => line.hours),
      issued: sumAmounts(payslips.map(({ total }) => total)),
      approved: sumAmounts(unissuedLines.map(({ gross }) => gross)),
      unapproved: sumAmounts(unapprovedLines.map(({ gross }) => gross)),
    },
  };
}
