import { found } from '@salver/core/api/refusal';
import type { ChargeRate } from '@salver/core/api/routes/reports';
import type { Decimal } from '@salver/core/rules/money';
import { rateInForce } from '@salver/core/rules/rates';
import type { AgencyScope } from '../../platform/scope';
import { recordAudit } from '../audit/record';

export type ClientChargeRate = ChargeRate & { clientId: string };
type NewChargeRate = Omit<ClientChargeRate, 'id'>;

/** Returns the rates of `clientId`, or of every client, in date order. */
export async function listChargeRates(
  { db }: AgencyScope,
  clientId?: string,
): Promise<ClientChargeRate[]> {
  const query = db.selectFrom('chargeRates').selectAll().orderBy('fromDate');
  if (!clientId) return query.execute();
  found(await db.selectFrom('clients').select('id').where('id', '=', clientId).executeTakeFirst());
  return query.where('clientId', '=', clientId).execute();
}

async function auditRateChange(
  scope: AgencyScope,
  { clientId, jobTitleId, fromDate }: NewChargeRate,
  amounts: { hourlyRate?: Decimal; previousRate?: Decimal },
): Promise<void> {
  const names = await scope.db
    .selectFrom(['clients', 'jobTitles'])
    .select(['clients.name as client', 'jobTitles.name as jobTitle'])
    .where('clients.id', '=', clientId)
    .where('jobTitles.id', '=', jobTitleId)
    .executeTakeFirstOrThrow();
  const facts = { ...names, ...amounts, fromDate };
  await recordAudit(scope, [{ action: 'charge_rate_changed', subjectId: clientId, facts }]);
}

export async function setChargeRate(scope: AgencyScope, rate: NewChargeRate): Promise<void> {
  const { hourlyRate } = rate;
  const clientRates = await listChargeRates(scope, rate.clientId);
  const titleRates = clientRates.filter(({ jobTitleId }) => jobTitleId === rate.jobTitleId);
  await scope.db
    .insertInto('chargeRates')
    .values(rate)
    .onConflict((conflict) =>
      conflict.constraint('charge_rates_one_per_date').doUpdateSet({ hourlyRate }),
    )
    .execute();
  const previousRate = rateInForce(titleRates, rate.fromDate) ?? undefined;
  await auditRateChange(scope, rate, { hourlyRate, previousRate });
}

export async function deleteChargeRate(scope: AgencyScope, id: string): Promise<void> {
  const rate = found(
    await scope.db.deleteFrom('chargeRates').where('id', '=', id).returningAll().executeTakeFirst(),
  );
  await auditRateChange(scope, rate, { previousRate: rate.hourlyRate });
}
