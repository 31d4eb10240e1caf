import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';

const hasUnpaidWork = sql<boolean>`exists (
  select from attendances worked join shifts on shifts.id = worked.shift_id
  where worked.member_id = members.id and worked.claim is distinct from 'rejected'
    and (worked.status <> 'approved' or worked.out_at > worked.in_at and not exists (
      select from pay_periods
      where pay_periods.status = 'paid' and shifts.date between from_date and to_date)))`;

const hasUnpaidAdjustment = sql<boolean>`exists (
  select from adjustments join pay_periods on pay_periods.id = adjustments.period_id
  where adjustments.member_id = members.id and pay_periods.status <> 'paid')`;

const hasDifferenceDue = sql<boolean>`exists (
  select from payslips
  where payslips.member_id = members.id and total > already_paid
    and issued_at is not null and replaced_at is null and paid_on is null)`;

/** Those of the members who have work, a bonus or a payslip that is not yet paid. */
export async function wagesOwed({ db }: AgencyScope, memberIds: string[]): Promise<string[]> {
  const owed = await db
    .selectFrom('members')
    .select('id')
    .where(isAnyOf('id', memberIds))
    .where((eb) => eb.or([hasUnpaidWork, hasUnpaidAdjustment, hasDifferenceDue]))
    .execute();
  return owed.map(({ id }) => id);
}
