import Big from 'big.js';
import { groupBy, sumOf } from '../collections';
import { exactHours, paidHours } from './hours';
import { roundMoney, sumMoney, type Decimal } from './money';
import { PREMIUM_KINDS, type PremiumHours } from './premiums';
import { rateFor, termsOf, type RateBook, type RatedWork, type RateSource } from './rates';
import { spanOf, type LocalDate, type Span } from './time';

export const PART_KINDS = ['base', 'overtime', ...PREMIUM_KINDS] as const;
export type PartKind = (typeof PART_KINDS)[number];

export const ADJUSTMENT_KINDS = ['bonus', 'voucher'] as const;
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

/** One person's time on one shift. `date` is the shift's, to which all of it belongs. */
export interface Work extends RatedWork, Span {
  timeZone: string;
  breakMin: number;
}

/** `amount` is `hours` × `rate`, rounded half up to the minor unit. */
export interface PayPart {
  kind: PartKind;
  hours: number;
  rate: Decimal;
  amount: Decimal;
}

export interface Pay {
  /** All paid hours, overtime included. */
  hours: number;
  overtimeHours: number;
  hourlyRate: Decimal;
  rateSource: RateSource;
  parts: PayPart[];
  gross: Decimal;
}

export interface PayTotals {
  hours: number;
  overtimeHours: number;
  gross: Decimal;
  bonuses: Decimal;
  vouchers: Decimal;
  total: Decimal;
}

function buildPart(kind: PartKind, hours: number, rate: Big, currency: string): PayPart {
  return { kind, hours, rate: rate.toFixed(), amount: roundMoney(rate.times(hours), currency) };
}

function buildPay(
  { hours, overtimeHours, hourlyRate, rateSource }: Omit<Pay, 'parts' | 'gross'>,
  overtimeMultiplier: Decimal,
  premiums: PremiumHours[],
  currency: string,
): Pay {
  const rate = new Big(hourlyRate);
  const baseHours = exactHours(hours - overtimeHours);
  const parts: PayPart[] = [];
  if (baseHours > 0) parts.push(buildPart('base', baseHours, rate, currency));
  if (overtimeHours > 0) {
    parts.push(buildPart('overtime', overtimeHours, rate.times(overtimeMultiplier), currency));
  }
  for (const premium of premiums) {
    const premiumRate = rate.times(premium.percent).times('0.01');
    parts.push(buildPart(premium.kind, premium.hours, premiumRate, currency));
  }
  const amounts = parts.map(({ amount }) => amount);
  return {
    hours,
    overtimeHours,
    hourlyRate,
    rateSource,
    parts,
    gross: sumMoney(amounts, currency),
  };
}

/**
 * Returns a function that prices `work` after `hoursBefore` paid hours on the same date.
 * Results are cached, so rows with equal hours and rates share one `Pay`.
 */
function createPricer(book: RateBook): (work: Work, hoursBefore: number) => Pay {
  const payCache = new Map<string, Pay>();
  return (work, hoursBefore) => {
    const { overtimeMultiplier, dailyHoursBeforeOvertime } = termsOf(book, work.jobTitleId);
    const { hourlyRate, rateSource } = rateFor(book, work);
    const hours = paidHours(work, work.breakMin);
    const hoursOverThreshold = exactHours(hoursBefore + hours - dailyHoursBeforeOvertime);
    const overtimeHours = Math.min(hours, Math.max(0, hoursOverThreshold));
    const premiums = book.premiumsOf(work, work.timeZone, hours);

    let cacheKey = `${hours} ${overtimeHours} ${hourlyRate} ${rateSource} ${overtimeMultiplier}`;
    for (const premium of premiums) cacheKey += ` ${premium.kind} ${premium.hours}`;
    let pay = payCache.get(cacheKey);
    if (!pay) {
      const quantities = { hours, overtimeHours, hourlyRate, rateSource };
      pay = buildPay(quantities, overtimeMultiplier, premiums, book.currency);
      payCache.set(cacheKey, pay);
    }
    return pay;
  };
}

/**
 * Prices rows, which must include all of a worker's day: a row's overtime is its part of that
 * day's running total beyond its own title's threshold. Each worker's come back in time order.
 */
export function priceWork<Row extends Work>(
  book: RateBook,
  rows: readonly Row[],
): { work: Row; pay: Pay }[] {
  const price = createPricer(book);
  return [...groupBy(rows, (row) => row.memberId).values()].flatMap((own) => {
    const hoursOn = new Map<LocalDate, number>();
    return own
      .sort((a, b) => a.start - b.start || a.end - b.end)
      .map((work) => {
        const before = hoursOn.get(work.date) ?? 0;
        const pay = price(work, before);
        hoursOn.set(work.date, before + pay.hours);
        return { work, pay };
      });
  });
}

export interface PlannedShift {
  jobTitleId: string;
  date: LocalDate;
  startsAt: string;
  endsAt: string;
  timeZone: string;
  unpaidBreakMin: number;
  hourlyRate: Decimal | null;
}

/** What a shift pays if worked as scheduled, after `hoursBefore` on other shifts of its day. */
export function estimatePay(
  book: RateBook,
  shift: PlannedShift,
  memberId?: string,
  hoursBefore = 0,
): Pay {
  const { jobTitleId, date, timeZone, unpaidBreakMin: breakMin, hourlyRate: shiftRate } = shift;
  const work = { ...spanOf(shift), jobTitleId, date, timeZone, breakMin, shiftRate, memberId };
  return createPricer(book)(work, hoursBefore);
}

function sumAdjustments(
  adjustments: readonly { type: AdjustmentKind; amount: Decimal }[],
  kind: AdjustmentKind,
  currency: string,
): Decimal {
  const amounts = adjustments.filter(({ type }) => type === kind).map(({ amount }) => amount);
  return sumMoney(amounts, currency);
}

/** Totals are sums of lines that are already rounded, so that every document agrees. */
export function payTotals(
  pays: readonly Pick<Pay, 'hours' | 'overtimeHours' | 'gross'>[],
  adjustments: readonly { type: AdjustmentKind; amount: Decimal }[],
  currency: string,
): PayTotals {
  const grossAmounts = pays.map((pay) => pay.gross);
  const gross = sumMoney(grossAmounts, currency);
  const bonuses = sumAdjustments(adjustments, 'bonus', currency);
  const vouchers = sumAdjustments(adjustments, 'voucher', currency);
  return {
    hours: sumOf(pays, (pay) => pay.hours),
    overtimeHours: exactHours(sumOf(pays, (pay) => pay.overtimeHours)),
    gross,
    bonuses,
    vouchers,
    total: sumMoney([gross, bonuses, vouchers], currency),
  };
}

/** The hours and amount of each kind of pay that occurs in `pays`, in `PART_KINDS` order. */
export function sumPartsByKind(
  pays: readonly Pick<Pay, 'parts'>[],
  currency: string,
): Omit<PayPart, 'rate'>[] {
  const allParts = pays.flatMap(({ parts }) => parts);
  return PART_KINDS.map((kind) => {
    const parts = allParts.filter((part) => part.kind === kind);
    const amounts = parts.map(({ amount }) => amount);
    const hours = exactHours(sumOf(parts, (part) => part.hours));
    return { kind, hours, amount: sumMoney(amounts, currency) };
  }).filter(({ hours }) => hours > 0);
}
