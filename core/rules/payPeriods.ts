import { addDays, addMonths, daysBetween, monthOf, SUPPORTED_DATES, type DateRange } from './time';

export const PERIOD_STATUSES = ['open', 'finalized', 'paid'] as const;
export type PeriodStatus = (typeof PERIOD_STATUSES)[number];

/** Of a pay period, and of a range of timesheets. */
export const LONGEST_PERIOD_DAYS = 366;

export const isWholeMonth = ({ from, to }: DateRange): boolean =>
  from === monthOf(from).from && to === monthOf(from).to;

/** The period that follows in the same rhythm: monthly, twice a month, or so many days. */
export function periodAfter(last: DateRange): DateRange {
  const from = addDays(last.to, 1);
  const month = last.from.slice(0, 8);
  if (last.from === `${month}01` && last.to === `${month}15`) return { from, to: monthOf(from).to };
  if (last.from === `${month}16` && last.to === monthOf(last.from).to) {
    return { from, to: addDays(from, 14) };
  }
  const days = daysBetween(last.from, from);
  // An agency's first period often starts mid-month and ends with it.
  const endsItsMonth = last.to === monthOf(last.to).to && days % 7 !== 0 && days > 1;
  const isMonthly = endsItsMonth || addMonths(last.from, 1) === from;
  return { from, to: addDays(isMonthly ? addMonths(from, 1) : addDays(from, days), -1) };
}

/** The dates of `within` that none of the periods covers. Periods are in date order. */
export function uncovered(
  periods: readonly DateRange[],
  within: DateRange = SUPPORTED_DATES,
): DateRange[] {
  const gaps: DateRange[] = [];
  let from = within.from;
  for (const period of periods) {
    if (period.to < from || period.from > within.to) continue;
    if (period.from > from) gaps.push({ from, to: addDays(period.from, -1) });
    from = addDays(period.to, 1);
  }
  return from <= within.to ? [...gaps, { from, to: within.to }] : gaps;
}

/** Whether the period was paid and then reopened, and has not been marked paid again. */
export function hasDifferenceDue(period: { status: PeriodStatus; paidOn: string | null }): boolean {
  return period.paidOn !== null && period.status !== 'paid';
}
