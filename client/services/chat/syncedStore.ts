import { Refusal } from '@salver/core/api/refusal';
import type { Instant } from '@salver/core/rules/time';
import { observable, type Observable } from '../observable';
import type { ChatScope } from './ChatScope';
import { coalesceCalls, createSerialExecutor } from './scheduling';

/** The same shape as the result of `useRead`. */
export interface SyncedState<Data> {
  data: Data | undefined;
  readAt: Instant | undefined;
  refusal: Refusal | undefined;
  fetching: boolean;
  reload(): Promise<void>;
}

interface Source<Data, Cached> {
  name: string;
  fetchData(current: Data | undefined): Promise<Data>;
  /** The result must contain only ciphertext and wrapped keys. */
  serialize(data: Data): Cached;
  deserialize(cached: Cached): Promise<Data>;
}

/** Returned by an update that cannot be applied locally, such as after a missed message. */
export const REFETCH = Symbol('refetch');

/** Decrypted server data. It is loaded from the offline cache, and updates are serialised. */
export interface SyncedStore<Data> extends Observable<SyncedState<Data>> {
  /** Never rejects: a failure is reported in `refusal`. */
  reload(): Promise<void>;
  /** Applies `updater` to the data. If there is no data yet, it is fetched instead. */
  update(updater: (data: Data) => Promise<Data | typeof REFETCH>): Promise<void>;
}

export function createSyncedStore<Data, Cached>(
  { member, cache, clock, isRunning }: ChatScope,
  source: Source<Data, Cached>,
): SyncedStore<Data> {
  const cacheKey = `chat.${member.id}.${source.name}`;
  const runSerially = createSerialExecutor();
  const reload = coalesceCalls(fetchData, runSerially);
  const state = observable<SyncedState<Data>>({
    data: undefined,
    readAt: undefined,
    refusal: undefined,
    fetching: false,
    reload,
  });

  function setState(patch: Partial<SyncedState<Data>>): void {
    state.set({ ...state.get(), ...patch });
  }

  const writeCache = coalesceCalls(async () => {
    const { data, readAt = clock.now() } = state.get();
    if (!data) return cache.remove(cacheKey);
    if (!isRunning()) return;
    await cache.put(cacheKey, { data: source.serialize(data), readAt, essential: false });
  });

  async function readCache(): Promise<void> {
    const entry = await cache.get(cacheKey);
    if (!entry) return;
    setState({ data: await source.deserialize(entry.data as Cached), readAt: entry.readAt });
  }

  async function fetchData(): Promise<void> {
    setState({ fetching: true });
    try {
      const data = await source.fetchData(state.get().data);
      setState({ data, readAt: clock.now(), refusal: undefined, fetching: false });
    } catch (error) {
      const refusal = error instanceof Refusal ? error : new Refusal('server_error');
      const isAccessLost = refusal.key === 'not_found' || refusal.key === 'forbidden';
      setState({ refusal, fetching: false, data: isAccessLost ? undefined : state.get().data });
      if (!isAccessLost) return;
    }
    void writeCache();
  }

  // An unreadable cache entry is treated as a cache miss.
  runSerially(readCache).catch(() => undefined);

  return {
    get: state.get,
    subscribe: state.subscribe,
    reload,
    update: (updater) =>
      runSerially(async () => {
        const current = state.get().data;
        const data = current ? await updater(current) : REFETCH;
        if (data === REFETCH) return fetchData();
        if (data === current) return;
        setState({ data });
        void writeCache();
      }),
  };
}
