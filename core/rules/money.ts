import Big from 'big.js';

/** An exact decimal number in plain notation, such as `12.50`. */
export type Decimal = string;

const digitsByCurrency = new Map<string, number>();

/** The decimals of the currency's minor unit: 2 for EUR, 0 for JPY, 3 for KWD. */
export function minorDigits(currency: string): number {
  let digits = digitsByCurrency.get(currency);
  if (digits === undefined) {
    const options = new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions();
    digits = options.maximumFractionDigits ?? 2;
    digitsByCurrency.set(currency, digits);
  }
  return digits;
}

export const roundMoney = (amount: Big.BigSource, currency: string): Decimal =>
  new Big(amount).toFixed(minorDigits(currency), Big.roundHalfUp);

export const sumMoney = (amounts: readonly Decimal[], currency: string): Decimal =>
  roundMoney(
    amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)),
    currency,
  );

export const subtractMoney = (from: Decimal, amount: Decimal, currency: string): Decimal =>
  roundMoney(new Big(from).minus(amount), currency);
