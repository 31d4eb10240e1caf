import { invalidField, Refusal, type Facts } from '@salver/core/api/refusal';
import type { BodyOf } from '@salver/core/api/table';
import { subtractMoney, sumMoney } from '@salver/core/rules/money';
import { localDate, toIso, type LocalDate } from '@salver/core/rules/time';
import type { Updateable } from 'kysely';
import { isAnyOf, json } from '../../platform/database/sql';
import type { PayPeriods } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';
import { recordAudit, type AuditEntry } from '../audit/record';
import { readPayTerms } from '../jobTitles/rateBook';
import { notify } from '../notices/notify';
import { generatePayslips } from './generate';
import { isInForce } from './payLines';
import { holdOpenPeriod, holdPeriod, type Period } from './periods';
import { countUnapproved } from './unpaidWork';

const datesOf = (period: Period): Facts => ({ fromDate: period.from, toDate: period.to });

async function changePeriod(
  scope: AgencyScope,
  period: Period,
  changes: Updateable<PayPeriods>,
  entry: AuditEntry,
): Promise<void> {
  const { db } = scope;
  await db.updateTable('payPeriods').set(changes).where('id', '=', period.id).execute();
  const facts = { ...datesOf(period), ...entry.facts };
  await recordAudit(scope, [{ ...entry, subjectId: period.id, facts }]);
  const holders = db.selectFrom('payslips').select('memberId').where('periodId', '=', period.id);
  scope.touch({ memberIds: (await holders.where(isInForce).execute()).map((it) => it.memberId) });
}

const tellWorkers = (
  scope: AgencyScope,
  kind: 'payslip_ready' | 'paid',
  period: Period,
  payslips: { id: string; memberId: string }[],
): Promise<void> =>
  notify(
    scope,
    payslips.map(({ id, memberId }) => ({
      kind,
      memberId,
      facts: { payslipId: id, ...datesOf(period) },
    })),
  );

export async function finalizePeriod(
  scope: AgencyScope,
  id: string,
  { leaveUnapproved, expectedTotal }: BodyOf<'POST /pay-periods/:periodId/finalize'>,
): Promise<void> {
  const { db, agency } = scope;
  const period = await holdOpenPeriod(scope, id);
  const unapproved = await countUnapproved(scope, period);
  if (unapproved > 0 && !leaveUnapproved)
    throw new Refusal('rows_unapproved', { count: unapproved });
  const figures = await generatePayslips(scope, period);
  const totals = figures.map((each) => each.total);
  const total = sumMoney(totals, agency.currency);
  if (Number(expectedTotal ?? total) !== Number(total)) throw new Refusal('payroll_changed');

  const now = toIso(scope.now);
  const revised = figures.filter(({ issuedAt }) => !issuedAt).map(({ memberId }) => memberId);
  const payslips = db.updateTable('payslips').where('periodId', '=', id);
  await payslips
    .set({ replacedAt: now })
    .where(isInForce)
    .where(isAnyOf('memberId', revised))
    .execute();
  const issued = await payslips
    .set({ issuedAt: now })
    .where('issuedAt', 'is', null)
    .returning(['id', 'memberId'])
    .execute();

  // A paid period that was reopened and left as it was has nothing more to pay.
  const status = period.paidOn && figures.every(({ paidOn }) => paidOn) ? 'paid' : 'finalized';
  const terms = json(period.terms ?? (await readPayTerms(scope)));
  await changePeriod(
    scope,
    period,
    { status, finalizedAt: now, terms },
    { action: 'period_finalized', facts: { amount: total, count: figures.length, unapproved } },
  );
  await tellWorkers(scope, 'payslip_ready', period, issued);
}

export async function reopenPeriod(scope: AgencyScope, id: string, reason: string): Promise<void> {
  const period = await holdPeriod(scope, id);
  if (period.status === 'open') throw new Refusal('period_already_open');
  await changePeriod(scope, period, { status: 'open' }, { action: 'period_reopened', reason });
}

export async function applyCurrentTerms(scope: AgencyScope, id: string): Promise<void> {
  const period = await holdOpenPeriod(scope, id);
  await changePeriod(scope, period, { terms: null }, { action: 'pay_rules_changed' });
}

export async function markPaid(scope: AgencyScope, id: string, day?: LocalDate): Promise<void> {
  const { currency, timeZone } = scope.agency;
  const period = await holdPeriod(scope, id);
  if (period.status === 'open') throw new Refusal('period_not_finalized');
  if (period.status === 'paid') throw new Refusal('period_already_paid');
  const today = localDate(scope.now, timeZone);
  const paidOn = day ?? today;
  if (paidOn > today) throw invalidField('paidOn', 'still_to_come');

  const payslips = await scope.db
    .updateTable('payslips')
    .set({ paidOn })
    .where('periodId', '=', id)
    .where(isInForce)
    .where('paidOn', 'is', null)
    .returning(['id', 'memberId', 'total', 'alreadyPaid'])
    .execute();
  const payments = payslips.map((it) => subtractMoney(it.total, it.alreadyPaid, currency));
  await changePeriod(
    scope,
    period,
    { status: 'paid', paidOn },
    { action: 'period_paid', facts: { amount: sumMoney(payments, currency), paidDate: paidOn } },
  );
  const received = payslips.filter((_, index) => Number(payments[index]) > 0);
  await tellWorkers(scope, 'paid', period, received);
}
