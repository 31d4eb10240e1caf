import { isWithin, monthOf, SUPPORTED_DATES, type DateRange } from '@salver/core/rules/time';
import { readDate } from '@salver/core/rules/typedInput';
import { useParams } from '@/hooks/useParams';
import { useToday } from '@/hooks/useToday';

function parseDateParam(text = ''): string | undefined {
  const date = readDate(text, 'ymd');
  return date && 'value' in date && isWithin(date.value, SUPPORTED_DATES) ? date.value : undefined;
}

/** Returns the range in the screen's `from` and `to` parameters, or the current month if invalid. */
export function useRangeParams(screen: 'Dashboard' | 'Reports'): DateRange {
  const params = useParams(screen);
  const today = useToday();
  const from = parseDateParam(params.from);
  const to = parseDateParam(params.to);
  return from && to && from <= to ? { from, to } : monthOf(today);
}
