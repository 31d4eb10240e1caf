import { isWholeMonth } from '@salver/core/rules/payPeriods';
import type { DateRange } from '@salver/core/rules/time';
import { useFormat } from '@/hooks/useFormat';

/** Returns a formatter that gives "May 2027" for a whole month, and the dates otherwise. */
export function usePeriodName(): (period: DateRange) => string {
  const format = useFormat();
  return (period) =>
    isWholeMonth(period) ? format.date(period.from, 'month') : format.dateRange(period);
}
