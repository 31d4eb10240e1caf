import type { Download } from '@salver/core/api/fields';
import type { PaidShift, PayStatement } from '@salver/core/api/routes/payShapes';
import { voiceFor, type Voice } from '@salver/core/locales/voice';
import { remembered } from '@salver/core/remembered';
import { subtractMoney, type Decimal } from '@salver/core/rules/money';
import type { AdjustmentKind, PartKind } from '@salver/core/rules/pay';
import { toInstant, wallClock, type LocalDate } from '@salver/core/rules/time';
import type { Afterwards } from '../../platform/feature';
import type { MemberScope } from '../../platform/scope';
import { sheet, workbookFile, type Column, type Sheet } from '../../platform/workbook';
import { readPeriod } from './periods';
import { periodStatements } from './statements';

type Word = keyof typeof import('@salver/core/locales/en/payrollWorkbook').payrollWorkbook;

interface AccountLine {
  member: PayStatement['member'];
  date: LocalDate;
  kind: PartKind | AdjustmentKind;
  quantity: number;
  rate: Decimal;
  amount: Decimal;
  detail: string;
  shift?: PaidShift;
}

const columnsIn =
  <Row>({ t }: Voice) =>
  (word: Word, kind: Column<Row>['kind'], value: Column<Row>['value']): Column<Row> => ({
    header: t(`payrollWorkbook.${word}`),
    kind,
    value,
  });

function workersSheet(statements: PayStatement[], voice: Voice, currency: string): Sheet {
  const column = columnsIn<PayStatement>(voice);
  const paidSoFar = (it: PayStatement): Decimal => (it.paidOn ? it.total : it.alreadyPaid);
  const hasDifference = statements.some(({ period }) => period.paidOn && period.status !== 'paid');
  const difference = [
    column('alreadyPaid', 'money', paidSoFar),
    column('due', 'money', (it) => subtractMoney(it.total, paidSoFar(it), currency)),
  ];
  return sheet(voice.t('payrollWorkbook.payroll'), statements, [
    column('worker', 'text', (it) => it.member.name),
    column('payrollNumber', 'text', (it) => it.member.payrollNumber),
    column('hours', 'number', (it) => it.hours),
    column('overtimeHours', 'number', (it) => it.overtimeHours),
    column('gross', 'money', (it) => it.gross),
    column('bonuses', 'money', (it) => it.bonuses),
    column('vouchers', 'money', (it) => it.vouchers),
    column('total', 'money', (it) => it.total),
    ...(hasDifference ? difference : []),
  ]);
}

const accountLines = ({ member, period, shifts, adjustments }: PayStatement): AccountLine[] => [
  ...shifts.flatMap((shift) => {
    const { date, eventName, jobTitle } = shift;
    const detail = `${eventName} · ${jobTitle}`;
    return shift.parts.map(({ kind, hours: quantity, rate, amount }) => {
      return { member, date, kind, quantity, rate, amount, detail, shift };
    });
  }),
  ...adjustments.map(({ type: kind, label: detail, amount }) => {
    return { member, date: period.to, kind, quantity: 1, rate: amount, amount, detail };
  }),
];

function linesSheet(statements: PayStatement[], voice: Voice): Sheet {
  const column = columnsIn<AccountLine>(voice);
  const kindName = remembered((kind: Word) => voice.t(`payrollWorkbook.${kind}`));
  const punch = (end: 'inAt' | 'outAt'): Column<AccountLine> =>
    column(
      end,
      'dateTime',
      ({ shift }) => shift && wallClock(toInstant(shift[end]), shift.timeZone),
    );
  return sheet(voice.t('payrollWorkbook.lines'), statements.flatMap(accountLines), [
    column('payrollNumber', 'text', (it) => it.member.payrollNumber),
    column('date', 'date', (it) => it.date),
    column('kind', 'text', (it) => kindName(it.kind)),
    column('quantity', 'number', (it) => it.quantity),
    column('rate', 'money', (it) => it.rate),
    column('amount', 'money', (it) => it.amount),
    column('worker', 'text', (it) => it.member.name),
    column('detail', 'text', (it) => it.detail),
    punch('inAt'),
    punch('outAt'),
  ]);
}

export async function payrollWorkbook(
  scope: MemberScope,
  periodId: string,
): Promise<Afterwards<Download>> {
  const { currency } = scope.agency;
  const voice = voiceFor(scope.member.language);
  const period = await readPeriod(scope, periodId);
  const statements = await periodStatements(scope, period);
  const title = voice.t(`payrollWorkbook.${period.status === 'open' ? 'draft' : 'payroll'}`);
  return () =>
    workbookFile(`${title} ${period.from} ${period.to}`, {
      currency,
      sheets: [workersSheet(statements, voice, currency), linesSheet(statements, voice)],
    });
}
