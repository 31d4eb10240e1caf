import { sumOf } from '@salver/core/collections';
import { DAY, type Instant } from '@salver/core/rules/time';
import { exclusively } from './exclusively';
import { keysWithPrefix, readJson, type KeyValueStore } from './KeyValueStore';

const PREFIX = 'cache.';
/** In characters. Android stores 6 MB in total, and cannot read a value larger than 2 MB. */
const MAX_ENTRY_SIZE = 600_000;
const MAX_TOTAL_SIZE = 2_000_000;
/** An entry this much older than the newest one is no longer prefetched, and loses its priority. */
const MAX_ESSENTIAL_AGE = 8 * DAY;

export interface CachedRead {
  data: unknown;
  readAt: Instant;
  /** Required offline, so it is evicted last. */
  essential: boolean;
}

/** The last response to each read, for use offline. It is bounded, so any entry may be evicted. */
export interface ReadCache {
  get(key: string): Promise<CachedRead | null>;
  put(key: string, entry: CachedRead): Promise<void>;
  remove(key: string): Promise<void>;
  /** Removes the entry with the lowest priority. Resolves to false if the cache is empty. */
  evictEntry(): Promise<boolean>;
  clear(): Promise<void>;
}

interface EntryMetadata extends Omit<CachedRead, 'data'> {
  key: string;
  size: number;
}

/** Essential entries come last, largest first: the small ones include what start-up requires. */
function sortForEviction(entries: EntryMetadata[]): EntryMetadata[] {
  const newestReadAt = Math.max(...entries.map(({ readAt }) => readAt));
  const hasPriority = ({ essential, readAt }: EntryMetadata): boolean =>
    essential && newestReadAt - readAt <= MAX_ESSENTIAL_AGE;
  return [
    ...entries.filter((entry) => !hasPriority(entry)).sort((a, b) => a.readAt - b.readAt),
    ...entries.filter(hasPriority).sort((a, b) => b.size - a.size),
  ];
}

export function createReadCache(storage: KeyValueStore): ReadCache {
  const metadata = new Map<string, EntryMetadata>();
  const readEntry = (key: string): Promise<CachedRead | null> =>
    readJson<CachedRead>(storage, key).catch(() => null);

  function setMetadata(key: string, { readAt, essential }: CachedRead, size: number): void {
    metadata.set(key, { key, readAt, essential, size });
  }

  /** Lists the entries that any tab has stored, in eviction order. Removes unreadable ones. */
  async function listEntries(): Promise<EntryMetadata[]> {
    const keys = await keysWithPrefix(storage, PREFIX);
    for (const key of keys.filter((candidate) => !metadata.has(candidate))) {
      const entry = await readEntry(key);
      if (entry) setMetadata(key, entry, JSON.stringify(entry).length);
      else await storage.removeItem(key);
    }
    return sortForEviction(keys.flatMap((key) => metadata.get(key) ?? []));
  }

  async function writeEntry(key: string, entry: CachedRead): Promise<void> {
    const text = JSON.stringify(entry);
    if (text.length > MAX_ENTRY_SIZE) return storage.removeItem(key);
    await storage.setItem(key, text);
    setMetadata(key, entry, text.length);
    const entries = await listEntries();
    let totalSize = sumOf(entries, ({ size }) => size);
    for (const candidate of entries) {
      if (totalSize <= MAX_TOTAL_SIZE) break;
      await storage.removeItem(candidate.key);
      totalSize -= candidate.size;
    }
  }

  return {
    get: (key) => readEntry(PREFIX + key),
    put: (key, entry) =>
      // If storage is full, the response is still displayed but is not cached.
      exclusively('cache', () => writeEntry(PREFIX + key, entry)).catch(() => undefined),
    remove: (key) => exclusively('cache', () => storage.removeItem(PREFIX + key)),
    evictEntry: () =>
      exclusively('cache', async () => {
        const [candidate] = await listEntries();
        if (candidate) await storage.removeItem(candidate.key);
        return candidate !== undefined;
      }),
    clear: () =>
      exclusively('cache', async () => {
        for (const key of await keysWithPrefix(storage, PREFIX)) await storage.removeItem(key);
      }),
  };
}

/** Wraps `storage` so that a failed write evicts cache entries until it succeeds. */
export function withCacheEviction(storage: KeyValueStore, cache: ReadCache): KeyValueStore {
  const setItem = (key: string, value: string): Promise<void> =>
    storage.setItem(key, value).catch(async (error: unknown) => {
      if (!(await cache.evictEntry())) throw error;
      return setItem(key, value);
    });
  return {
    setItem,
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
  };
}
