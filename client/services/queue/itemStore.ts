import { exclusively } from '../exclusively';
import { keysWithPrefix, readJson, type KeyValueStore } from '../KeyValueStore';
import { observable, type Observable } from '../observable';
import type { SessionStore } from '../sessionStore';
import type { QueueItem } from './items';

/** The signed-in account's items in order: undefined until they have been read. */
export type QueueContents = Observable<readonly QueueItem[] | undefined>;

/** Keeps each item under a storage key of its own, so that no write can damage another. */
export interface ItemStore extends QueueContents {
  /** Reads storage again, which another tab may have changed. */
  load(accountId: string): Promise<readonly QueueItem[]>;
  append(item: Omit<QueueItem, 'position'>): Promise<QueueItem>;
  /** Changes an item, unless it has been removed meanwhile. */
  change(item: QueueItem, changes: Partial<QueueItem>): Promise<void>;
  remove(items: readonly QueueItem[]): Promise<void>;
}

const prefixOf = (accountId: string): string => `queue.${accountId}.`;
const keyOf = ({ accountId, id }: QueueItem): string => prefixOf(accountId) + id;

export function createItemStore(
  storage: KeyValueStore,
  session: SessionStore,
  neverChanges: (item: QueueItem) => boolean,
): ItemStore {
  const known = observable<{ accountId?: string; items?: readonly QueueItem[] }>({});
  const inTurn = <Result>(accountId: string, work: () => Promise<Result>): Promise<Result> =>
    exclusively(prefixOf(accountId), work);

  function show(accountId: string, items: readonly QueueItem[] | undefined): void {
    if (accountId === session.get()?.accountId) known.set({ accountId, items });
  }
  const shownFor = (accountId: string | undefined): readonly QueueItem[] | undefined =>
    accountId === known.get().accountId ? known.get().items : undefined;

  async function read(accountId: string): Promise<QueueItem[]> {
    // A week offline leaves thousands of pings, which need reading only once.
    const settled = new Map(
      shownFor(accountId)
        ?.filter(neverChanges)
        .map((i) => [keyOf(i), i]),
    );
    const keys = await keysWithPrefix(storage, prefixOf(accountId));
    const stored = await Promise.all(
      keys.map((key) => settled.get(key) ?? readJson<QueueItem>(storage, key)),
    );
    return stored.filter((item) => item !== null).sort((a, b) => a.position - b.position);
  }

  return {
    get: () => shownFor(session.get()?.accountId),
    subscribe: known.subscribe,
    load: (accountId) =>
      inTurn(accountId, async () => {
        const items = await read(accountId);
        show(accountId, items);
        return items;
      }),
    append: (draft) =>
      inTurn(draft.accountId, async () => {
        const items = await read(draft.accountId);
        const item = { ...draft, position: (items.at(-1)?.position ?? 0) + 1 } as QueueItem;
        await storage.setItem(keyOf(item), JSON.stringify(item));
        show(item.accountId, [...items, item]);
        return item;
      }),
    change: (item, changes) =>
      inTurn(item.accountId, async () => {
        const stored = await readJson<QueueItem>(storage, keyOf(item));
        if (!stored) return;
        const changed = { ...stored, ...changes } as QueueItem;
        await storage.setItem(keyOf(item), JSON.stringify(changed));
        const items = shownFor(item.accountId)?.map((old) => (old.id === item.id ? changed : old));
        show(item.accountId, items);
      }),
    async remove(items) {
      const accountId = items[0]?.accountId;
      if (!accountId) return;
      await inTurn(accountId, async () => {
        await Promise.all(items.map((item) => storage.removeItem(keyOf(item))));
        const ids = new Set(items.map(({ id }) => id));
        const left = shownFor(accountId)?.filter(({ id }) => !ids.has(id));
        show(accountId, left);
      });
    },
  };
}
