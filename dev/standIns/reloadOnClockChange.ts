import { observable, type Observable } from '@/services/observable';
import type { Realtime } from '@/services/realtime';
import type { DevState } from '../devState';

/** Wraps `realtime` so that a clock change also raises `changed`, which reloads the open screens. */
export function reloadOnClockChange(
  realtime: Realtime,
  state: Observable<DevState | undefined>,
): Realtime {
  const clockOffset = observable(state.get()?.clockOffsetMs);
  state.subscribe(() => clockOffset.set(state.get()?.clockOffsetMs));
  return {
    ...realtime,
    on(event, listener) {
      const unsubscribeSocket = realtime.on(event, listener);
      if (event !== 'changed') return unsubscribeSocket;
      const unsubscribeClock = clockOffset.subscribe(listener as () => void);
      return () => {
        unsubscribeSocket();
        unsubscribeClock();
      };
    },
  };
}
