import type { LocalDate } from '@salver/core/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { AgencyScope } from '../../platform/scope';

/** Waits for every change to pay that is under way, and holds off others until the commit. */
export async function holdPayroll({ db }: AgencyScope): Promise<void> {
  await sql`select pg_advisory_xact_lock(pay_lock(current_agency()))`.execute(db);
}

/** Keeps every period's status as it is until the commit. */
export async function holdPeriodStatuses({ db }: AgencyScope): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(pay_lock(current_agency()))`.execute(db);
}

/** Whether the date in this column is in a finalized or paid period. */
export const isLocked = (dateColumn: string): RawBuilder<boolean> =>
  sql`exists (select from pay_periods locked where locked.status <> 'open'
    and ${sql.ref(dateColumn)} between locked.from_date and locked.to_date)`;

/** Whether a shift's date is in a finalized or paid period. The answer holds until the commit. */
export async function isDayLocked(scope: AgencyScope, date: LocalDate): Promise<boolean> {
  await holdPeriodStatuses(scope);
  const period = await scope.db
    .selectFrom('payPeriods')
    .select('id')
    .where('status', '<>', 'open')
    .where('fromDate', '<=', date)
    .where('toDate', '>=', date)
    .executeTakeFirst();
  return period !== undefined;
}

/** Whether any period was ever finalized, after which the currency is fixed. */
export async function hasFinalizedPay(scope: AgencyScope): Promise<boolean> {
  await holdPeriodStatuses(scope);
  const period = await scope.db
    .selectFrom('payPeriods')
    .select('id')
    .where((eb) => eb('status', '<>', 'open').or('finalizedAt', 'is not', null))
    .executeTakeFirst();
  return period !== undefined;
}
