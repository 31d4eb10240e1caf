import { MINUTE, type Instant } from '@salver/core/rules/time';
import { readJson, type KeyValueStore } from './KeyValueStore';
import { observable, type Observable } from './observable';

const SERVER_TIME_KEY = 'serverTime';

/** Whether the server answers, as the latest calls have found. */
export interface Connection extends Observable<boolean> {
  reached(serverTime: Instant): void;
  lost(): void;
  /** The last server time that this device saw, to the minute. It outlasts a restart. */
  lastServerTime(): Promise<Instant | null>;
}

export function createConnection(storage: KeyValueStore): Connection {
  const { get, set, subscribe } = observable(true);
  let stored = 0;
  return {
    get,
    subscribe,
    reached(serverTime) {
      set(true);
      if (Math.abs(serverTime - stored) < MINUTE) return;
      stored = serverTime;
      storage.setItem(SERVER_TIME_KEY, String(serverTime)).catch(() => (stored = 0));
    },
    lost: () => set(false),
    lastServerTime: () => readJson<Instant>(storage, SERVER_TIME_KEY),
  };
}
