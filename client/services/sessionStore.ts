import type { SessionTokens } from '@salver/core/api/routes/auth';
import { readJson, type KeyValueStore } from './KeyValueStore';
import { observable, type Observable } from './observable';

const KEY = 'session';

/** The tokens, in memory and in storage: `null` when signed out, `undefined` until first read. */
export interface SessionStore extends Observable<SessionTokens | null | undefined> {
  /** Reads storage again, which another tab may have changed. */
  reload(): Promise<SessionTokens | null>;
  save(tokens: SessionTokens): Promise<void>;
  clear(): Promise<void>;
}

export function createSessionStore(storage: KeyValueStore): SessionStore {
  const { get, set, subscribe } = observable<SessionTokens | null | undefined>(undefined);
  return {
    get,
    subscribe,
    async reload() {
      const stored = await readJson<SessionTokens>(storage, KEY);
      if (!stored || stored.refreshToken !== get()?.refreshToken) set(stored);
      return stored;
    },
    async save(tokens) {
      await storage.setItem(KEY, JSON.stringify(tokens));
      set(tokens);
    },
    async clear() {
      await storage.removeItem(KEY);
      set(null);
    },
  };
}
