import { observable, type Observable } from '@/services/observable';
import type { DevState } from '../devState';

const POLL_INTERVAL_MS = 500;

/** Polls the dev page's server. The value is undefined until the first response. */
export function watchDevState(devPageUrl: string): Observable<DevState | undefined> {
  const state = observable<DevState | undefined>(undefined);
  async function pollState(): Promise<void> {
    try {
      const response = await fetch(`${devPageUrl}/state`);
      state.set((await response.json()) as DevState);
    } catch {
      // The last state stays in effect while the device is offline.
    }
    setTimeout(pollState, POLL_INTERVAL_MS);
  }
  void pollState();
  return state;
}
