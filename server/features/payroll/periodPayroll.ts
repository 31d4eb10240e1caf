import { isDeepStrictEqual } from 'node:util';
import type { PeriodPayroll } from '@salver/core/api/routes/payroll';
import type { PayrollLine } from '@salver/core/api/routes/payShapes';
import { subtractMoney, sumMoney, type Decimal } from '@salver/core/rules/money';
import { payTotals } from '@salver/core/rules/pay';
import type { AgencyScope } from '../../platform/scope';
import { readPayTerms } from '../jobTitles/rateBook';
import { readPeriod, type Period } from './periods';
import { buildPayrollLines } from './statements';
import { countUnapproved } from './unpaidWork';
import { currentPayslips, openPay } from './workerPay';

async function keepsOldTerms(scope: AgencyScope, { reopened, terms }: Period): Promise<boolean> {
  if (!reopened || !terms) return false;
  const current = await readPayTerms(scope);
  const overtimeByTitle = { ...current.overtimeByTitle, ...terms.overtimeByTitle };
  return !isDeepStrictEqual({ ...terms, overtimeByTitle }, current);
}

export async function periodPayroll(scope: AgencyScope, id: string): Promise<PeriodPayroll> {
  const { currency } = scope.agency;
  const period = await readPeriod(scope, id);
  const figures =
    period.status === 'open'
      ? (await openPay(scope, period)).map((pay) => pay.figures)
      : await currentPayslips(scope, id);
  const lines = await buildPayrollLines(scope, figures);
  const sum = (amountOf: (line: PayrollLine) => Decimal): Decimal =>
    sumMoney(lines.map(amountOf), currency);
  const total = sum((line) => line.total);
  const paid = sum((line) => (line.paidOn ? line.total : line.alreadyPaid));
  return {
    period,
    lines,
    totals: {
      ...payTotals(lines, [], currency),
      bonuses: sum((line) => line.bonuses),
      vouchers: sum((line) => line.vouchers),
      total,
      paid,
      due: subtractMoney(total, paid, currency),
    },
    unapprovedRows: await countUnapproved(scope, period),
    keepsOldTerms: await keepsOldTerms(scope, period),
  };
}
