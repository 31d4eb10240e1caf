import { addDays, localDate, MINUTE, type Instant, type LocalDate } from '@salver/core/rules/time';
import { useMemo } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';

/** Shifts `at` so that formatting it in UTC gives the device's local time. */
const toDeviceTime = (at: Instant): Instant => at - new Date(at).getTimezoneOffset() * MINUTE;

export const getDeviceDate = (at: Instant): LocalDate => localDate(toDeviceTime(at), 'UTC');

export interface MessageTime {
  formatTime(at: Instant): string;
  /** "Today", "Yesterday" or the full date. */
  formatDay(at: Instant): string;
  /** The time if `at` is today, and otherwise a short date. */
  formatCompact(at: Instant): string;
}

/** Formats message times in the device's time zone, unlike shifts, which use the venue's. */
export function useMessageTime(): MessageTime {
  const t = useText();
  const format = useFormat();
  const today = getDeviceDate(useNow(15 * MINUTE));
  return useMemo(() => {
    const yesterday = addDays(today, -1);
    const formatTime = (at: Instant): string => format.time(toDeviceTime(at), 'UTC');
    return {
      formatTime,
      formatDay(at) {
        const date = getDeviceDate(at);
        if (date === today) return t('common.today');
        return date === yesterday ? t('common.yesterday') : format.date(date, 'long');
      },
      formatCompact(at) {
        const date = getDeviceDate(at);
        if (date === today) return formatTime(at);
        if (date === yesterday) return t('common.yesterday');
        const isThisYear = date.slice(0, 4) === today.slice(0, 4);
        return format.date(date, isThisYear ? 'dayMonth' : 'numeric');
      },
    };
  }, [t, format, today]);
}
