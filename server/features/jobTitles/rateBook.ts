import { groupBy } from '@salver/core/collections';
import { premiumMeter } from '@salver/core/rules/premiums';
import type { RateBook, TitleTerms } from '@salver/core/rules/rates';
import type { AgencyScope } from '../../platform/scope';
import { holidayTest } from './holidays';
import { readPremiums } from './premiums';

const THE_TITLE_ITSELF = '';

export async function loadRateBook(scope: AgencyScope): Promise<RateBook> {
  const { db, agency } = scope;
  const jobTitles = await db
    .selectFrom('jobTitles')
    .select(['id', 'overtimeMultiplier', 'dailyHoursBeforeOvertime'])
    .execute();
  const allRates = await db
    .selectFrom('rates')
    .select(['jobTitleId', 'memberId', 'fromDate', 'hourlyRate'])
    .orderBy('fromDate')
    .execute();
  const premiums = await readPremiums(scope);
  const isHoliday = Number(premiums.holidayPercent) > 0 ? await holidayTest(scope) : () => false;

  const ratesOf = groupBy(allRates, (rate) => rate.jobTitleId);
  const titles = new Map<string, TitleTerms>();
  for (const { id, ...overtime } of jobTitles) {
    const ownRates = groupBy(ratesOf.get(id) ?? [], (rate) => rate.memberId ?? THE_TITLE_ITSELF);
    titles.set(id, { ...overtime, ownRates, rates: ownRates.get(THE_TITLE_ITSELF) ?? [] });
  }
  return { currency: agency.currency, titles, premiumsOf: premiumMeter(premiums, isHoliday) };
}
