import type { PaidShift, PayrollLine, PayStatement } from '../api/routes/payShapes';
import { subtractMoney, type Decimal } from '../rules/money';
import type { AdjustmentKind, PartKind } from '../rules/pay';
import { hasDifferenceDue } from '../rules/payPeriods';
import { toInstant, wallClock, type LocalDate } from '../rules/time';
import type { DocumentContext } from './context';
import { buildTable, type Column, type Table } from './table';

interface AccountingLine {
  member: PayStatement['member'];
  date: LocalDate;
  kind: PartKind | AdjustmentKind;
  quantity: number;
  rate: Decimal;
  amount: Decimal;
  detail: string;
  shift?: PaidShift;
}

const getPaidAmount = (line: PayrollLine): Decimal => (line.paidOn ? line.total : line.alreadyPaid);

const getWorkerColumns = ({ t }: DocumentContext): Column<PayrollLine>[] => [
  { header: t('worker'), kind: 'text', value: (line) => line.member.name },
  { header: t('payrollNumber'), kind: 'text', value: (line) => line.member.payrollNumber },
];

/** One row per worker. A period that was reopened after payment also gets the difference due. */
export function buildPayrollTable(context: DocumentContext, statements: PayStatement[]): Table {
  const { t, agency } = context;
  const columns: Column<PayrollLine>[] = [
    ...getWorkerColumns(context),
    { header: t('hours'), kind: 'hours', value: (line) => line.hours },
    { header: t('overtimeHours'), kind: 'hours', value: (line) => line.overtimeHours },
    { header: t('gross'), kind: 'money', value: (line) => line.gross },
    { header: t('bonuses'), kind: 'money', value: (line) => line.bonuses },
    { header: t('vouchers'), kind: 'money', value: (line) => line.vouchers },
    { header: t('total'), kind: 'money', value: (line) => line.total },
  ];
  if (statements.some(({ period }) => hasDifferenceDue(period))) {
    const getDueAmount = (line: PayrollLine): Decimal =>
      subtractMoney(line.total, getPaidAmount(line), agency.currency);
    columns.push(
      { header: t('alreadyPaid'), kind: 'money', value: getPaidAmount },
      { header: t('due'), kind: 'money', value: getDueAmount },
    );
  }
  return buildTable(t('titles.payroll'), statements, columns);
}

export function buildReceiptsTable(context: DocumentContext, statements: PayStatement[]): Table {
  const { t } = context;
  return buildTable(t('titles.receipts'), statements, [
    ...getWorkerColumns(context),
    { header: t('periodStart'), kind: 'date', value: (line: PayStatement) => line.period.from },
    { header: t('periodEnd'), kind: 'date', value: (line: PayStatement) => line.period.to },
    { header: t('paidOn'), kind: 'date', value: (line) => line.paidOn },
    { header: t('total'), kind: 'money', value: (line) => line.total },
    { header: t('alreadyPaid'), kind: 'money', value: (line) => line.alreadyPaid },
    { header: t('amountPaid'), kind: 'money', value: (line) => line.payable },
  ]);
}

function listAccountingLines(statement: PayStatement): AccountingLine[] {
  const { member, period } = statement;
  const lines: AccountingLine[] = [];
  for (const shift of statement.shifts) {
    const detail = `${shift.eventName} · ${shift.jobTitle}`;
    for (const { kind, hours, rate, amount } of shift.parts) {
      lines.push({ member, date: shift.date, kind, quantity: hours, rate, amount, detail, shift });
    }
  }
  for (const { type: kind, label: detail, amount } of statement.adjustments) {
    lines.push({ member, date: period.to, kind, quantity: 1, rate: amount, amount, detail });
  }
  return lines;
}

const getVenueTime = ({ shift }: AccountingLine, field: 'inAt' | 'outAt'): number | undefined =>
  shift && wallClock(toInstant(shift[field]), shift.timeZone);

/** The accountant's sheet: one row per pay part, bonus and voucher. */
export function buildLinesTable({ t }: DocumentContext, statements: PayStatement[]): Table {
  return buildTable(t('lines'), statements.flatMap(listAccountingLines), [
    { header: t('payrollNumber'), kind: 'text', value: (line) => line.member.payrollNumber },
    { header: t('date'), kind: 'date', value: (line) => line.date },
    { header: t('kind'), kind: 'text', value: (line) => t(`kinds.${line.kind}`) },
    { header: t('quantity'), kind: 'number', value: (line) => line.quantity },
    { header: t('rate'), kind: 'money', value: (line) => line.rate },
    { header: t('amount'), kind: 'money', value: (line) => line.amount },
    { header: t('worker'), kind: 'text', value: (line) => line.member.name },
    { header: t('detail'), kind: 'text', value: (line) => line.detail },
    { header: t('checkIn'), kind: 'dateTime', value: (line) => getVenueTime(line, 'inAt') },
    { header: t('checkOut'), kind: 'dateTime', value: (line) => getVenueTime(line, 'outAt') },
  ]);
}
