import Big from 'big.js';
import { sumOf } from '../collections';
import { roundMoney, subtractMoney, sumMoney, type Decimal } from './money';
import { titleRate, type DatedRate } from './rates';
import type { LocalDate } from './time';

export interface Charge {
  hourlyRate: Decimal;
  amount: Decimal;
}

/**
 * Prices the approved hours of one shift for its client. Returns null if `rates` is empty.
 * `rates` is in date order, and its first rate also applies to earlier dates.
 */
export function calculateCharge(
  rates: readonly DatedRate[],
  shift: { date: LocalDate; hours: number },
  currency: string,
): Charge | null {
  if (rates.length === 0) return null;
  const hourlyRate = titleRate(rates, shift.date);
  return { hourlyRate, amount: roundMoney(new Big(hourlyRate).times(shift.hours), currency) };
}

export interface Billing {
  /** Null, like `margin`, if no shift has a charge rate. */
  charged: Decimal | null;
  margin: Decimal | null;
  /** Hours without a charge rate. Neither they nor their cost count towards `margin`. */
  unratedHours: number;
}

export function sumCharges(
  shifts: readonly { hours: number; gross: Decimal; charge: Charge | null }[],
  currency: string,
): Billing {
  const unratedHours = sumOf(shifts, ({ charge, hours }) => (charge ? 0 : hours));
  const amounts = shifts.flatMap(({ charge }) => (charge ? [charge.amount] : []));
  if (amounts.length === 0) return { charged: null, margin: null, unratedHours };
  const costs = shifts.flatMap(({ charge, gross }) => (charge ? [gross] : []));
  const charged = sumMoney(amounts, currency);
  const margin = subtractMoney(charged, sumMoney(costs, currency), currency);
  return { charged, margin, unratedHours };
}

/** Returns `margin` ÷ `charged`, or null if nothing is charged. */
export const getMarginRatio = ({ charged, margin }: Partial<Billing>): number | null =>
  Number(charged) > 0 ? Number(margin) / Number(charged) : null;
