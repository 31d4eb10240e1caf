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

type Measured = Omit<Pay, 'parts' | 'gross'>;

function withAmounts(
  measured: Measured,
  multiplier: Decimal,
  premiums: PremiumHours[],
  currency: string,
): Pay {
  const part = (kind: PartKind, hours: number, factor: Big.BigSource): PayPart => {
    const rate = new Big(measured.hourlyRate).times(factor);
    return { kind, hours, rate: rate.toFixed(), amount: roundMoney(rate.times(hours), currency) };
  };
  const parts = [
    part('base', exactHours(measured.hours - measured.overtimeHours), 1),
    part('overtime', measured.overtimeHours, multiplier),
    ...premiums.map(({ kind, hours, percent }) =>
      part(kind, hours, new Big(percent).times('0.01')),
    ),
  ].filter(({ hours }) => hours > 0);
  const amounts = parts.map(({ amount }) => amount);
  return { ...measured, parts, gross: sumMoney(amounts, currency) };
}

/** Prices work that follows `hoursBefore` on its day. Rows that measure the same share one `Pay`. */
function pricer(book: RateBook): (work: Work, hoursBefore: number) => Pay {
  const known = new Map<string, Pay>();
  return (work, hoursBefore) => {
    const { overtimeMultiplier, dailyHoursBeforeOvertime } = termsOf(book, work.jobTitleId);
    const { hourlyRate, rateSource } = rateFor(book, work);
    const hours = paidHours(work, work.breakMin);
    const beyond = exactHours(hoursBefore + hours - dailyHoursBeforeOvertime);
    const overtimeHours = Math.min(hours, Math.max(0, beyond));
    const premiums = book.premiumsOf(work, work.timeZone, hours);

    let key = `${hours} ${overtimeHours} ${hourlyRate} ${rateSource} ${overtimeMultiplier}`;
    for (const premium of premiums) key += ` ${premium.kind} ${premium.hours}`;
    let pay = known.get(key);
    if (!pay) {
      const measured = { hours, overtimeHours, hourlyRate, rateSource };
      pay = withAmounts(measured, overtimeMultiplier, premiums, book.currency);
      known.set(key, pay);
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
  const price = pricer(book);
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
  return pricer(book)(work, hoursBefore);
}

/** Totals are sums of lines that are already rounded, so that every document agrees. */
export function payTotals(
  pays: readonly Pick<Pay, 'hours' | 'overtimeHours' | 'gross'>[],
  adjustments: readonly { type: AdjustmentKind; amount: Decimal }[],
  currency: string,
): PayTotals {
  const sum = (amounts: Decimal[]): Decimal => sumMoney(amounts, currency);
  const given = (kind: AdjustmentKind): Decimal =>
    sum(adjustments.filter(({ type }) => type === kind).map(({ amount }) => amount));
  const amounts = {
    gross: sum(pays.map((pay) => pay.gross)),
    bonuses: given('bonus'),
    vouchers: given('voucher'),
  };
  return {
    hours: sumOf(pays, (pay) => pay.hours),
    overtimeHours: exactHours(sumOf(pays, (pay) => pay.overtimeHours)),
    ...amounts,
    total: sum(Object.values(amounts)),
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
