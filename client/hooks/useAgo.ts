import { DAY, HOUR, MINUTE, toInstant, type Instant } from '@salver/core/rules/time';
import { useCallback } from 'react';
import { useNow } from './useNow';
import { useText } from './useText';

/** Writes "just now", "5 min ago" and so on, and keeps it current. */
export function useAgo(): (at: Instant | string) => string {
  const t = useText();
  const now = useNow();
  return useCallback(
    (at) => {
      const age = now - (typeof at === 'string' ? toInstant(at) : at);
      if (age < MINUTE) return t('common.justNow');
      if (age < HOUR) return t('common.minutesAgo', { count: Math.floor(age / MINUTE) });
      if (age < DAY) return t('common.hoursAgo', { count: Math.floor(age / HOUR) });
      return t('common.daysAgo', { count: Math.floor(age / DAY) });
    },
    [t, now],
  );
}
