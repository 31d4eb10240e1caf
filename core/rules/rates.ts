import type { Decimal } from './money';
import type { PremiumMeter } from './premiums';
import { SUPPORTED_DATES, type LocalDate } from './time';

export const DEFAULT_OVERTIME = { overtimeMultiplier: '1.5', dailyHoursBeforeOvertime: 8 };

/** The date of a title's first rate, so that a change from any real date comes after it. */
export const FROM_THE_START: LocalDate = SUPPORTED_DATES.from;

export const RATE_SOURCES = ['shift', 'worker', 'title'] as const;
export type RateSource = (typeof RATE_SOURCES)[number];

export interface DatedRate {
  fromDate: LocalDate;
  /** Null ends a worker's own rate. */
  hourlyRate: Decimal | null;
}

/** Lists of rates are in date order. */
export interface TitleTerms {
  overtimeMultiplier: Decimal;
  dailyHoursBeforeOvertime: number;
  rates: DatedRate[];
  ownRates: Map<string, DatedRate[]>;
}

/** All that an agency's pay is worked out from. */
export interface RateBook {
  currency: string;
  titles: Map<string, TitleTerms>;
  premiumsOf: PremiumMeter;
}

export interface RatedWork {
  jobTitleId: string;
  date: LocalDate;
  /** Left out for a slot that nobody has taken yet. */
  memberId?: string;
  shiftRate: Decimal | null;
}

export function rateInForce(rates: readonly DatedRate[], date: LocalDate): Decimal | null {
  let inForce: Decimal | null = null;
  for (const rate of rates) if (rate.fromDate <= date) inForce = rate.hourlyRate;
  return inForce;
}

/** A title's first rate applies backwards. */
export function titleRate(rates: readonly DatedRate[], date: LocalDate): Decimal {
  const rate = rateInForce(rates, date) ?? rates[0]?.hourlyRate;
  if (!rate) throw new RangeError('A job title has no rate');
  return rate;
}

export function termsOf({ titles }: RateBook, jobTitleId: string): TitleTerms {
  const terms = titles.get(jobTitleId);
  if (!terms) throw new RangeError(`Unknown job title: ${jobTitleId}`);
  return terms;
}

/** A shift's own rate outranks the worker's own, which outranks the title's. */
export function rateFor(
  book: RateBook,
  { jobTitleId, date, memberId, shiftRate }: RatedWork,
): { hourlyRate: Decimal; rateSource: RateSource } {
  if (shiftRate !== null) return { hourlyRate: shiftRate, rateSource: 'shift' };
  const { rates, ownRates } = termsOf(book, jobTitleId);
  const own = memberId === undefined ? null : rateInForce(ownRates.get(memberId) ?? [], date);
  return own === null
    ? { hourlyRate: titleRate(rates, date), rateSource: 'title' }
    : { hourlyRate: own, rateSource: 'worker' };
}
