import { MINUTE, toInstant, wallClock, type Instant } from '@salver/core/rules/time';
import { useCallback } from 'react';
import { useText } from './useText';

/** "Rome time" when the zone's clocks differ from this device's at that instant. */
export function useZoneNote(): (zone: string, at: Instant | string) => string | undefined {
  const t = useText();
  return useCallback(
    (zone, at) => {
      const instant = typeof at === 'string' ? toInstant(at) : at;
      const onDevice = instant - new Date(instant).getTimezoneOffset() * MINUTE;
      if (wallClock(instant, zone) === onDevice) return undefined;
      return t('common.zoneTime', { place: zone.replace(/^.*\//, '').replace(/_/g, ' ') });
    },
    [t],
  );
}
