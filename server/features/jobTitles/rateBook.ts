import { groupBy } from '@salver/core/collections';
import { premiumMeter, type PremiumRules } from '@salver/core/rules/premiums';
import type { DEFAULT_OVERTIME, RateBook, TitleTerms } from '@salver/core/rules/rates';
import type { AgencyScope } from '../../platform/scope';
import { holidayTest } from './holidays';
import { readPremiums } from './premiums';

const THE_TITLE_ITSELF = '';

/** The pay settings that carry no date of their own. */
export interface PayTerms {
  premiums: PremiumRules;
  overtimeByTitle: Record<string, typeof DEFAULT_OVERTIME>;
}

export async function readPayTerms(scope: AgencyScope): Promise<PayTerms> {
  const titles = await scope.db
    .selectFrom('jobTitles')
    .select(['id', 'overtimeMultiplier', 'dailyHoursBeforeOvertime'])
    .execute();
  return {
    premiums: await readPremiums(scope),
    overtimeByTitle: Object.fromEntries(titles.map(({ id, ...overtime }) => [id, overtime])),
  };
}

/** The agency's rates, with today's terms or with those that a reopened period has `kept`. */
export async function loadRateBook(scope: AgencyScope, kept?: PayTerms): Promise<RateBook> {
  const current = await readPayTerms(scope);
  const allRates = await scope.db
    .selectFrom('rates')
    .select(['jobTitleId', 'memberId', 'fromDate', 'hourlyRate'])
    .orderBy('fromDate')
    .execute();
  const { premiums } = kept ?? current;
  const isHoliday = Number(premiums.holidayPercent) > 0 ? await holidayTest(scope) : () => false;

  const ratesOf = groupBy(allRates, (rate) => rate.jobTitleId);
  const titles = new Map<string, TitleTerms>();
  for (const [id, overtime] of Object.entries(current.overtimeByTitle)) {
    const ownRates = groupBy(ratesOf.get(id) ?? [], (rate) => rate.memberId ?? THE_TITLE_ITSELF);
    const rates = ownRates.get(THE_TITLE_ITSELF) ?? [];
    titles.set(id, { ...(kept?.overtimeByTitle[id] ?? overtime), ownRates, rates });
  }
  return { currency: scope.agency.currency, titles, premiumsOf: premiumMeter(premiums, isHoliday) };
}
