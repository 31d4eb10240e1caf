import { sumOf } from '@salver/core/collections';
import type { Instant } from '@salver/core/rules/time';
import { exclusively } from './exclusively';
import { keysWithPrefix, readJson, type KeyValueStore } from './KeyValueStore';

const PREFIX = 'cache.';
/** In characters. Android stores 6 MB in all, and cannot read back a value of over 2 MB. */
const LARGEST_ENTRY = 600_000;
const LARGEST_TOTAL = 2_000_000;

export interface CachedRead {
  data: unknown;
  readAt: Instant;
  /** Needed offline, so it is the last to give way. */
  essential: boolean;
}

/** The last answer to each read, for use offline. It is bounded, and may always be lost. */
export interface ReadCache {
  get(key: string): Promise<CachedRead | null>;
  put(key: string, entry: CachedRead): Promise<void>;
  remove(key: string): Promise<void>;
  /** Drops the least needed entry to free storage, and tells whether there was one. */
  giveWay(): Promise<boolean>;
  clear(): Promise<void>;
}

interface Footprint extends Omit<CachedRead, 'data'> {
  key: string;
  size: number;
}

export function createReadCache(storage: KeyValueStore): ReadCache {
  const known = new Map<string, Footprint>();
  const read = (key: string): Promise<CachedRead | null> =>
    readJson<CachedRead>(storage, key).catch(() => null);
  const note = (key: string, { readAt, essential }: CachedRead, size: number): void =>
    void known.set(key, { key, readAt, essential, size });

  /** What is stored, by this tab or another, with the least needed first. */
  async function footprints(): Promise<Footprint[]> {
    const keys = await keysWithPrefix(storage, PREFIX);
    for (const key of keys.filter((candidate) => !known.has(candidate))) {
      const entry = await read(key);
      if (entry) note(key, entry, JSON.stringify(entry).length);
      else await storage.removeItem(key);
    }
    return keys
      .flatMap((key) => known.get(key) ?? [])
      .sort((a, b) => Number(a.essential) - Number(b.essential) || a.readAt - b.readAt);
  }

  async function store(key: string, entry: CachedRead): Promise<void> {
    const text = JSON.stringify(entry);
    if (text.length > LARGEST_ENTRY) return storage.removeItem(key);
    await storage.setItem(key, text);
    note(key, entry, text.length);
    const entries = await footprints();
    let total = sumOf(entries, ({ size }) => size);
    for (const leastNeeded of entries) {
      if (total <= LARGEST_TOTAL) break;
      await storage.removeItem(leastNeeded.key);
      total -= leastNeeded.size;
    }
  }

  return {
    get: (key) => read(PREFIX + key),
    put: (key, entry) =>
      // With storage full, the answer is still on screen and only goes uncached.
      exclusively('cache', () => store(PREFIX + key, entry)).catch(() => undefined),
    remove: (key) => exclusively('cache', () => storage.removeItem(PREFIX + key)),
    giveWay: () =>
      exclusively('cache', async () => {
        const [leastNeeded] = await footprints();
        if (leastNeeded) await storage.removeItem(leastNeeded.key);
        return leastNeeded !== undefined;
      }),
    clear: () =>
      exclusively('cache', async () => {
        for (const key of await keysWithPrefix(storage, PREFIX)) await storage.removeItem(key);
      }),
  };
}

/** The same storage, in which the cache gives way to every other write that finds it full. */
export function beforeCache(storage: KeyValueStore, cache: ReadCache): KeyValueStore {
  const setItem = (key: string, value: string): Promise<void> =>
    storage.setItem(key, value).catch(async (error: unknown) => {
      if (!(await cache.giveWay())) throw error;
      return setItem(key, value);
    });
  return {
    setItem,
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
  };
}
