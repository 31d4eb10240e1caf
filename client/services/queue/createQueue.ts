import { Refusal } from '@salver/core/api/refusal';
import { unique } from '@salver/core/collections';
import { DAY, MINUTE, SECOND, type Clock } from '@salver/core/rules/time';
import type { ApiClient, UntypedCall } from '../ApiClient';
import { exclusively } from '../exclusively';
import type { KeyValueStore } from '../KeyValueStore';
import type { Observable } from '../observable';
import type { SessionStore } from '../sessionStore';
import { isUnsent, stuckIds, type QueueItem, type QueueKind } from './items';
import { createItemStore } from './itemStore';
import type { Delivery, Queue, Sender } from './Queue';

const LONGEST_BACKOFF = MINUTE;
const RECEIPT_LIFE = 14 * DAY;

export interface QueueParts {
  storage: KeyValueStore;
  session: SessionStore;
  connection: Observable<boolean>;
  api: ApiClient;
  clock: Clock;
  newId(): string;
}

const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && !error.passing && error.key !== 'unauthenticated';

/** Spread out, so that a whole crew does not come back to a restarted server in one instant. */
const backoff = (failures: number): number =>
  Math.min(LONGEST_BACKOFF, SECOND * 2 ** failures) * (0.5 + Math.random() / 2);

export function createQueue({
  storage,
  session,
  connection,
  api,
  clock,
  newId,
}: QueueParts): Queue {
  const senders = new Map<QueueKind, Sender<QueueKind>>();
  const store = createItemStore(storage, session, (item) => !!senders.get(item.kind)?.expendable);
  let signedIn = session.get()?.accountId;
  let failures = 0;
  let nextTry: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  function readyIn(lane: string): QueueItem[] {
    const items = store.get() ?? [];
    const stuck = stuckIds(items);
    return items.filter((item) => item.lane === lane && isUnsent(item) && !stuck.has(item.id));
  }

  async function deliver(sender: Sender<QueueKind>, item: QueueItem): Promise<void> {
    const batch = readyIn(item.lane).slice(0, sender.batchSize ?? 1);
    const call: UntypedCall = (route, request) =>
      session.get()?.accountId === item.accountId
        ? (api.call as UntypedCall)(route, request, { agencyId: item.agencyId })
        : Promise.reject(new Refusal('unauthenticated'));
    try {
      await sender.send(item, { call, batch } as Delivery<QueueKind>);
    } catch (error) {
      if (isFinal(error)) {
        const refusal = { key: error.key, facts: error.facts };
        return sender.expendable ? store.remove(batch) : store.change(item, { refusal });
      }
      const wentOffline = error instanceof Refusal && error.key === 'offline' && !item.offline;
      if (wentOffline && !sender.expendable) await store.change(item, { offline: true });
      throw error;
    }
    return sender.keepsReceipts ? store.change(item, { sentAt: clock.now() }) : store.remove(batch);
  }

  /** Sends a lane's items in order, from one tab at a time. It fails at the first passing fault. */
  const drain = (accountId: string, lane: string): Promise<void> =>
    exclusively(`lane.${accountId}.${lane}`, async () => {
      await store.load(accountId);
      for (;;) {
        const [item] = readyIn(lane);
        const sender = item && senders.get(item.kind);
        if (closed || !sender || item.accountId !== accountId) return;
        if (sender.behind && readyIn(sender.behind).length > 0) {
          await drain(accountId, sender.behind);
          if (readyIn(sender.behind).length > 0) return;
        } else await deliver(sender, item);
      }
    });

  async function drainAll(accountId: string): Promise<boolean> {
    const items = await store.load(accountId);
    await store.remove(items.filter(({ sentAt }) => sentAt && sentAt + RECEIPT_LIFE < clock.now()));
    const lanes = unique(items.filter(isUnsent).map(({ lane }) => lane));
    const outcomes = await Promise.allSettled(lanes.map((lane) => drain(accountId, lane)));
    return outcomes.every(({ status }) => status === 'fulfilled');
  }

  function tryLater(): void {
    if (!closed) nextTry ??= setTimeout(flush, backoff(failures++));
  }

  async function flush(): Promise<void> {
    clearTimeout(nextTry);
    nextTry = undefined;
    const accountId = session.get()?.accountId;
    if (closed || !accountId) return;
    if (await drainAll(accountId).catch(() => false)) failures = 0;
    else tryLater();
  }

  /** Receipts go with the cache that they complete. Unsent items wait for their account. */
  const dropReceipts = async (accountId: string): Promise<void> =>
    store.remove((await store.load(accountId)).filter((item) => !isUnsent(item)));

  const subscriptions = [
    connection.subscribe(() => connection.get() && void flush()),
    session.subscribe(() => {
      const previous = signedIn;
      signedIn = session.get()?.accountId;
      if (signedIn === previous) return;
      if (previous) void dropReceipts(previous);
      void flush();
    }),
  ];

  return {
    get: store.get,
    subscribe: store.subscribe,
    flush,
    async add({ id = newId(), recordedAt = clock.now(), ...draft }) {
      const accountId = session.get()?.accountId;
      if (!accountId) throw new Refusal('unauthenticated');
      const offline = !connection.get();
      const item = await store.append({ ...draft, id, recordedAt, accountId, offline });
      drain(accountId, item.lane).catch(tryLater);
      return item as never;
    },
    register(kind, sender) {
      senders.set(kind, sender as Sender<QueueKind>);
      void flush();
      return () => void (senders.get(kind) === sender && senders.delete(kind));
    },
    async retry(item, payload = item.payload) {
      await store.change(item as QueueItem, { refusal: undefined, payload } as Partial<QueueItem>);
      await drain(item.accountId, item.lane).catch(tryLater);
    },
    async discard(item) {
      await store.remove([item]);
      drain(item.accountId, item.lane).catch(tryLater);
    },
    close() {
      closed = true;
      clearTimeout(nextTry);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
