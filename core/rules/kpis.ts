import type { DailyKpis, Kpis } from '../api/routes/dashboard';
import { groupBy, sumOf } from '../collections';
import { sumMoney, type Decimal } from './money';
import { addDays, monthOf, weekOf, type DateRange, type LocalDate } from './time';

export type BucketUnit = 'day' | 'week' | 'month';
export type KpiBucket = Kpis & DateRange;

const MAX_DAILY_BUCKET_DAYS = 42;
const MAX_WEEKLY_BUCKET_DAYS = 140;

const BUCKET_KEYS: Record<BucketUnit, (date: LocalDate) => LocalDate> = {
  day: (date) => date,
  week: (date) => weekOf(date).from,
  month: (date) => monthOf(date).from,
};

/** Returns null if there are no shifts. */
export const getCoverageRatio = ({ accepted, headcount }: Kpis): number | null =>
  headcount > 0 ? accepted / headcount : null;

export function sumKpis(items: readonly Kpis[], currency: string): Kpis {
  const sumAmounts = (getAmount: (item: Kpis) => Decimal): Decimal =>
    sumMoney(items.map(getAmount), currency);
  return {
    accepted: sumOf(items, (item) => item.accepted),
    headcount: sumOf(items, (item) => item.headcount),
    cost: sumAmounts((item) => item.cost),
    unapprovedCost: sumAmounts((item) => item.unapprovedCost),
    scheduledCost: sumAmounts((item) => item.scheduledCost),
    onTime: sumOf(items, (item) => item.onTime),
    late: sumOf(items, (item) => item.late),
    absent: sumOf(items, (item) => item.absent),
  };
}

/** Returns the unit that keeps the bars of a chart wide enough on a phone. */
export function getBucketUnit(dayCount: number): BucketUnit {
  if (dayCount <= MAX_DAILY_BUCKET_DAYS) return 'day';
  return dayCount <= MAX_WEEKLY_BUCKET_DAYS ? 'week' : 'month';
}

/** Sums consecutive `days` into buckets. The first and last bucket may be partial. */
export function bucketKpis(days: readonly DailyKpis[], currency: string): KpiBucket[] {
  const getBucketKey = BUCKET_KEYS[getBucketUnit(days.length)];
  return [...groupBy(days, ({ date }) => getBucketKey(date))].map(([key, group]) => {
    const from = group[0]?.date ?? key;
    return { from, to: addDays(from, group.length - 1), ...sumKpis(group, currency) };
  });
}
