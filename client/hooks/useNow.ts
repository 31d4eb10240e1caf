import { SECOND, type Instant } from '@salver/core/rules/time';
import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';

/** The device's time. The component renders again each time that it enters a new `step`. */
export function useNow(step: number = 10 * SECOND): Instant {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => {
      const next = clock.now();
      if (Math.floor(next / step) !== Math.floor(now / step)) setNow(next);
    }, SECOND);
    return () => clearInterval(timer);
  }, [clock, step, now]);
  return now;
}
