import { createHash } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Adjustment } from '@salver/core/api/routes/payShapes';
import { chunks, groupBy, unique } from '@salver/core/collections';
import { roundMoney } from '@salver/core/rules/money';
import { payTotals } from '@salver/core/rules/pay';
import type { Selectable } from 'kysely';
import type { Payslips } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';
import { adjustmentsIn } from './adjustments';
import type { PayLine } from './payLines';
import type { Period } from './periods';
import { loadApprovedPay } from './pricedWork';

const WORKERS_AT_A_STRETCH = 200;

export const PAYSLIP_COLUMNS = [
  'id',
  'periodId',
  'memberId',
  'revision',
  'hours',
  'overtimeHours',
  'gross',
  'bonuses',
  'vouchers',
  'total',
  'alreadyPaid',
  'adjustments',
  'digest',
  'issuedAt',
  'replacedAt',
  'paidOn',
] as const;

export type Payslip = Pick<Selectable<Payslips>, (typeof PAYSLIP_COLUMNS)[number]>;
/** A payslip, or with no id what one would say if it were generated now. */
export type Figures = Omit<Payslip, 'id'> & { id: string | null };

export interface WorkerPay {
  figures: Figures;
  lines: PayLine[];
}

/** A period's drafts, and the issued payslips that nothing has replaced. */
export function currentPayslips(
  { db }: AgencyScope,
  periodId: string,
  memberId?: string,
): Promise<Payslip[]> {
  return db
    .selectFrom('payslips')
    .select(PAYSLIP_COLUMNS)
    .where((eb) => eb.and({ periodId, memberId }))
    .where('replacedAt', 'is', null)
    .execute();
}

function digestOf(lines: PayLine[], adjustments: Adjustment[]): string {
  const content = [
    lines.map((it) => [
      it.shiftId,
      it.jobTitleId,
      it.date,
      it.start,
      it.end,
      it.breakMin,
      it.parts,
    ]),
    adjustments.map(({ id, amount }) => [id, amount]),
  ];
  return createHash('sha256').update(JSON.stringify(content)).digest('base64');
}

/** Each worker's pay in an open period as it stands, under the payslip that says the same if any. */
export async function openPay(
  scope: AgencyScope,
  period: Period,
  onlyMemberId?: string,
): Promise<WorkerPay[]> {
  const { currency } = scope.agency;
  const byMember = <Item extends { memberId: string }>(items: Item[]): Map<string, Item[]> =>
    groupBy(items, (item) => item.memberId);
  const worked = byMember(await loadApprovedPay(scope, period, { memberId: onlyMemberId }));
  const given = byMember(await adjustmentsIn(scope, period, onlyMemberId));
  const payslips = await currentPayslips(scope, period.id, onlyMemberId);
  const issued = byMember(payslips.filter(({ issuedAt }) => issuedAt));
  const drafts = byMember(payslips.filter(({ issuedAt }) => !issuedAt));

  function payOf(memberId: string): WorkerPay {
    const lines = (worked.get(memberId) ?? []).sort(inTimeOrder);
    const adjustments = (given.get(memberId) ?? []).map(({ memberId, date, ...kept }) => kept);
    const digest = digestOf(lines, adjustments);
    const inForce = issued.get(memberId)?.[0];
    const same = [inForce, drafts.get(memberId)?.[0]].find((it) => it?.digest === digest);
    const paid = inForce?.paidOn ? inForce.total : inForce?.alreadyPaid;
    const figures: Figures = same ?? {
      id: null,
      periodId: period.id,
      memberId,
      revision: (inForce?.revision ?? 0) + 1,
      ...payTotals(lines, adjustments, currency),
      alreadyPaid: paid ?? roundMoney(0, currency),
      adjustments,
      digest,
      issuedAt: null,
      replacedAt: null,
      paidOn: null,
    };
    return { figures, lines };
  }

  // Somebody whose pay was all taken away needs a payslip of zero in place of the one they hold.
  const memberIds = onlyMemberId
    ? [onlyMemberId]
    : unique([...worked.keys(), ...given.keys(), ...issued.keys()]);
  const pay: WorkerPay[] = [];
  for (const some of chunks(memberIds, WORKERS_AT_A_STRETCH)) {
    pay.push(...some.map(payOf));
    await letOthersRun();
  }
  return pay;
}

export const inTimeOrder = (a: PayLine, b: PayLine): number =>
  a.start - b.start || (a.shiftId < b.shiftId ? -1 : 1);
