import { found, Refusal } from '@salver/core/api/refusal';
import type { SavedRate } from '@salver/core/api/routes/jobTitles';
import { rateInForce, type DatedRate } from '@salver/core/rules/rates';
import type { AgencyScope } from '../../platform/scope';
import { recordAudit } from '../audit/record';

/** A title's own list of rates, or with `memberId` one worker's for that title. */
interface RateList {
  jobTitleId: string;
  memberId?: string | null;
}

async function lockRates(
  { db }: AgencyScope,
  { jobTitleId, memberId = null }: RateList,
): Promise<{ jobTitle: string; rates: SavedRate[] }> {
  const title = await db
    .selectFrom('jobTitles')
    .select('name')
    .where('id', '=', jobTitleId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const rates = await db
    .selectFrom('rates')
    .select(['id', 'fromDate', 'hourlyRate'])
    .where('jobTitleId', '=', jobTitleId)
    .where('memberId', memberId === null ? 'is' : '=', memberId)
    .orderBy('fromDate')
    .execute();
  return { jobTitle: found(title).name, rates };
}

function auditRate(
  scope: AgencyScope,
  { jobTitleId, memberId, fromDate, hourlyRate }: RateList & DatedRate,
  before: { jobTitle: string; rates: DatedRate[] },
): Promise<void> {
  const previousRate = rateInForce(before.rates, fromDate);
  const facts = {
    jobTitle: before.jobTitle,
    fromDate,
    ...(hourlyRate !== null && { hourlyRate }),
    ...(previousRate !== null && { previousRate }),
  };
  return recordAudit(scope, [
    { action: 'rate_changed', subjectId: jobTitleId, memberId: memberId ?? undefined, facts },
  ]);
}

/** A second rate from the same date replaces the first. */
export async function setRate(scope: AgencyScope, rate: RateList & DatedRate): Promise<void> {
  const before = await lockRates(scope, rate);
  const sameDay = before.rates.find(({ fromDate }) => fromDate === rate.fromDate);
  if (sameDay) await scope.db.deleteFrom('rates').where('id', '=', sameDay.id).execute();
  await scope.db.insertInto('rates').values(rate).execute();
  await auditRate(scope, rate, before);
}

export async function removeRate(scope: AgencyScope, id: string): Promise<void> {
  const { db } = scope;
  const rate = found(
    await db.selectFrom('rates').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  const before = await lockRates(scope, rate);
  if (rate.memberId === null && before.rates[0]?.id === id) throw new Refusal('first_rate_stays');
  await db.deleteFrom('rates').where('id', '=', id).execute();
  const left = before.rates.filter((other) => other.id !== id);
  await auditRate(scope, { ...rate, hourlyRate: rateInForce(left, rate.fromDate) }, before);
}

export async function ownRatesOf(
  { db }: AgencyScope,
  memberId: string,
): Promise<(SavedRate & { jobTitleId: string })[]> {
  found(await db.selectFrom('members').select('id').where('id', '=', memberId).executeTakeFirst());
  return db
    .selectFrom('rates')
    .select(['id', 'jobTitleId', 'fromDate', 'hourlyRate'])
    .where('memberId', '=', memberId)
    .orderBy('fromDate')
    .execute();
}
