import { found, invalidField, Refusal } from '@salver/core/api/refusal';
import type { PayPeriod } from '@salver/core/api/routes/payShapes';
import { SUPPORTED_DATES, type DateRange } from '@salver/core/rules/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';
import type { PayTerms } from '../jobTitles/rateBook';
import { holdPayroll } from './lock';

export interface Period extends PayPeriod {
  terms: PayTerms | null;
}

const periods = ({ db }: AgencyScope): SelectQueryBuilder<DB, 'payPeriods', Period> =>
  db
    .selectFrom('payPeriods')
    .select([
      'id',
      'fromDate as from',
      'toDate as to',
      'status',
      'paidOn',
      sql<boolean>`status = 'open' and finalized_at is not null`.as('reopened'),
      sql<PayTerms | null>`terms`.as('terms'),
    ]);

export const readPeriod = async (scope: AgencyScope, id: string): Promise<Period> =>
  found(await periods(scope).where('id', '=', id).executeTakeFirst());

/** The periods that touch the range, in date order. */
export const periodsIn = (
  scope: AgencyScope,
  range: DateRange = SUPPORTED_DATES,
): Promise<Period[]> =>
  periods(scope)
    .where('fromDate', '<=', range.to)
    .where('toDate', '>=', range.from)
    .orderBy('fromDate')
    .execute();

/** The period, with all of the agency's pay held still until the commit. */
export async function holdPeriod(scope: AgencyScope, id: string): Promise<Period> {
  await holdPayroll(scope);
  return readPeriod(scope, id);
}

export async function holdOpenPeriod(scope: AgencyScope, id: string): Promise<Period> {
  const period = await holdPeriod(scope, id);
  if (period.status !== 'open') throw new Refusal('period_locked');
  return period;
}

async function holdUnissuedPeriod(scope: AgencyScope, id: string): Promise<void> {
  const { status, reopened } = await holdPeriod(scope, id);
  if (status !== 'open' || reopened) throw new Refusal('period_was_finalized');
}

async function requireFreeDates(
  scope: AgencyScope,
  range: DateRange,
  ownId?: string,
): Promise<void> {
  const other = (await periodsIn(scope, range)).find(({ id }) => id !== ownId);
  if (!other) return;
  const facts = { fromDate: other.from, toDate: other.to };
  throw invalidField(other.from <= range.from ? 'from' : 'to', 'period_overlaps', facts);
}

export async function createPeriod(scope: AgencyScope, range: DateRange): Promise<{ id: string }> {
  await holdPayroll(scope);
  await requireFreeDates(scope, range);
  return scope.db
    .insertInto('payPeriods')
    .values({ fromDate: range.from, toDate: range.to })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function movePeriod(scope: AgencyScope, id: string, range: DateRange): Promise<void> {
  await holdUnissuedPeriod(scope, id);
  await requireFreeDates(scope, range, id);
  await scope.db.deleteFrom('payslips').where('periodId', '=', id).execute();
  await scope.db
    .updateTable('payPeriods')
    .set({ fromDate: range.from, toDate: range.to })
    .where('id', '=', id)
    .execute();
}

export async function deletePeriod(scope: AgencyScope, id: string): Promise<void> {
  const { db } = scope;
  await holdUnissuedPeriod(scope, id);
  const given = db.selectFrom('adjustments').select('id').where('periodId', '=', id).limit(1);
  if (await given.executeTakeFirst()) throw new Refusal('period_has_adjustments');
  await db.deleteFrom('payPeriods').where('id', '=', id).execute();
}
