import { found, invalidField } from '@salver/core/api/refusal';
import type { payrollRoutes } from '@salver/core/api/routes/payroll';
import type { Adjustment } from '@salver/core/api/routes/payShapes';
import type { ResponseOf } from '@salver/core/api/table';
import { unique } from '@salver/core/collections';
import { roundMoney, type Decimal } from '@salver/core/rules/money';
import { toIso, type DateRange, type LocalDate } from '@salver/core/rules/time';
import { sql } from 'kysely';
import type { InputOf } from '../../platform/feature';
import type { AgencyScope } from '../../platform/scope';
import { recordAudit, type AuditEntry } from '../audit/record';
import { readPeriod } from './periods';

type Gift = InputOf<(typeof payrollRoutes)['POST /pay-periods/:periodId/adjustments']>['body'];

const AUDITED = ['periodId', 'memberId', 'type', 'label', 'amount'] as const;

const auditEntry =
  (action: AuditEntry['action']) =>
  ({
    periodId,
    memberId,
    label,
    ...facts
  }: Record<(typeof AUDITED)[number], string>): AuditEntry => ({
    action,
    memberId,
    subjectId: periodId,
    facts,
    reason: label,
  });

/** The amount with its currency's decimals. One that the currency cannot hold is refused. */
export function payableAmount({ agency: { currency } }: AgencyScope, amount: Decimal): Decimal {
  const rounded = roundMoney(amount, currency);
  if (Number(rounded) !== Number(amount)) {
    throw invalidField('amount', 'finer_than_currency', { currency });
  }
  return rounded;
}

/** The bonuses and vouchers that count on these dates, each on its period's last day. */
export async function adjustmentsIn(
  { db, agency }: AgencyScope,
  { from, to }: DateRange,
  memberId?: string,
): Promise<(Adjustment & { memberId: string; date: LocalDate })[]> {
  let query = db
    .selectFrom('adjustments')
    .innerJoin('payPeriods', 'payPeriods.id', 'adjustments.periodId')
    .select(['adjustments.id', 'memberId', 'type', 'label', 'amount', 'toDate as date'])
    .where((eb) => eb.between('toDate', from, to))
    .orderBy('createdAt')
    .orderBy('adjustments.id');
  if (memberId) query = query.where('memberId', '=', memberId);
  // The currency can still change until the first period is finalized.
  return (await query.execute()).map((given) => ({
    ...given,
    amount: roundMoney(given.amount, agency.currency),
  }));
}

export async function giveAdjustments(
  scope: AgencyScope,
  periodId: string,
  { memberIds, batchId = crypto.randomUUID(), ...gift }: Gift,
): Promise<void> {
  await readPeriod(scope, periodId);
  const amount = payableAmount(scope, gift.amount);
  const each = { ...gift, amount, periodId, batchId, createdAt: toIso(scope.now) };
  const given = await scope.db
    .insertInto('adjustments')
    .values(unique(memberIds).map((memberId) => ({ ...each, memberId })))
    .onConflict((conflict) => conflict.constraint('adjustments_once').doNothing())
    .returning(AUDITED)
    .execute();
  await recordAudit(scope, given.map(auditEntry('adjustment_added')));
}

export async function takeBackAdjustment(
  scope: AgencyScope,
  id: string,
  wholeBatch = false,
): Promise<void> {
  const { db } = scope;
  const one = db.selectFrom('adjustments').select(['periodId', 'batchId']).where('id', '=', id);
  const batch = found(await one.executeTakeFirst());
  const removed = await db
    .deleteFrom('adjustments')
    .where((eb) => (wholeBatch ? eb.and(batch) : eb('id', '=', id)))
    .returning(AUDITED)
    .execute();
  await recordAudit(scope, removed.map(auditEntry('adjustment_removed')));
}

export async function adjustmentBatches(
  scope: AgencyScope,
  periodId: string,
): Promise<ResponseOf<'GET /pay-periods/:periodId/adjustments'>> {
  await readPeriod(scope, periodId);
  const batches = await scope.db
    .selectFrom('adjustments')
    .innerJoin('members', 'members.id', 'adjustments.memberId')
    .distinctOn('batchId')
    .select(['adjustments.id', 'members.name', 'type', 'label', 'amount', 'adjustments.createdAt'])
    .select(sql<number>`count(*) over (partition by batch_id)`.as('people'))
    .where('periodId', '=', periodId)
    .execute();
  return { batches: batches.sort((a, b) => b.createdAt.localeCompare(a.createdAt)) };
}

export async function paidCrewOf(
  { db, now }: AgencyScope,
  eventId: string,
): Promise<ResponseOf<'GET /events/:eventId/paid-crew'>> {
  const event = await db
    .selectFrom('events')
    .select(['name as eventName', 'endDate'])
    .where('id', '=', eventId)
    .executeTakeFirst();
  const crew = await db
    .selectFrom('shifts')
    .innerJoin('assignments', 'assignments.shiftId', 'shifts.id')
    .innerJoin('members', 'members.id', 'assignments.memberId')
    .leftJoin('attendances', 'attendances.assignmentId', 'assignments.id')
    .select(['members.id', 'members.name'])
    .distinct()
    .where('shifts.eventId', '=', eventId)
    .where(
      sql<boolean>`case when attendances.id is null
        then assignments.state = 'accepted' and shifts.ends_at >= ${toIso(now)}
        else coalesce(attendances.claim, 'accepted') = 'accepted'
          and attendances.out_at is distinct from attendances.in_at end`,
    )
    .execute();
  return { ...found(event), crew: crew.sort((a, b) => a.name.localeCompare(b.name)) };
}

/** Labels are free text, which may name the person. */
export async function eraseLabels({ db }: AgencyScope, memberId: string): Promise<void> {
  await db.updateTable('adjustments').set({ label: '' }).where('memberId', '=', memberId).execute();
  await db
    .updateTable('payslips')
    .set({
      adjustments: sql`(select coalesce(jsonb_agg(given || '{"label": ""}'), '[]')
        from jsonb_array_elements(adjustments) given)`,
    })
    .where('memberId', '=', memberId)
    .execute();
}
