import { Refusal } from '@salver/core/api/refusal';
import type { OutgoingMessage, StoredMessage } from '@salver/core/api/routes/chatSchemas';
import type { SocketEventName, SocketEvents } from '@salver/core/api/socket';
import { encryptMessage } from '@salver/core/crypto/messages';
import { MAX_MESSAGE_LENGTH } from '@salver/core/rules/chat';
import { SECOND } from '@salver/core/rules/time';
import { observable, type Observable } from '../observable';
import type { QueueItem } from '../queue/items';
import type { ChatScope } from './ChatScope';
import { createIdentity, type Identity } from './identity';
import { createInbox, type Inbox } from './inbox';
import { createKeyDistributor } from './keyDistributor';
import { createKeyPins, type PinnedKeys } from './keyPins';
import { createKeyring } from './keyring';
import { coalesceCalls } from './scheduling';
import { createThread, type Thread } from './thread';

/** This many of the most recent conversations are cached for offline reading, opened or not. */
const PREFETCHED_THREAD_COUNT = 12;
/** Polling replaces socket events while this agency has no socket, and retries failed requests. */
const POLL_INTERVAL = 20 * SECOND;
/** Merges a burst of `chat.changed` events, as when a whole crew accepts, into one sync. */
const SYNC_DELAY_MS = 250;

/** The chat of one membership. */
export interface Chat {
  identity: Identity;
  inbox: Inbox;
  keyPins: Observable<PinnedKeys>;
  onlineMemberIds: Observable<ReadonlySet<string>>;
  /** Unsent composer text by conversation id. It is never persisted. */
  drafts: Map<string, string>;
  getThread(conversationId: string): Thread;
  /** Resolves once the message is stored in the offline queue. */
  queueMessage(conversationId: string, text: string): Promise<void>;
  /** Encrypts a queued message with the active key and sends it. */
  sendQueuedMessage(item: QueueItem<'message'>): Promise<void>;
  /** Reloads from the server and wraps pending keys. Never rejects. */
  sync(): Promise<void>;
  stop(): void;
}

export function createChat(scope: ChatScope): Chat {
  const { agencyId, member, call, realtime, queue, getRandomBytes } = scope;
  const identity = createIdentity(scope);
  const keyPins = createKeyPins(scope);
  const keyStores = { identity, keyPins, keyring: createKeyring(scope, identity) };
  const keyDistributor = createKeyDistributor(scope, keyStores);
  const inbox = createInbox(scope, keyStores);
  const threads = new Map<string, Thread>();
  const onlineMemberIds = observable<ReadonlySet<string>>(new Set());
  let hasWrapFailed = false;
  let syncTimer: ReturnType<typeof setTimeout> | undefined;

  const isConnected = (): boolean => scope.isRunning() && realtime.isConnectedTo(agencyId);
  const listWatchedThreads = (): Thread[] =>
    [...threads.values()].filter((thread) => thread.isWatched());

  function getThread(conversationId: string): Thread {
    const thread = threads.get(conversationId) ?? createThread(scope, keyStores, conversationId);
    threads.set(conversationId, thread);
    return thread;
  }

  async function addMessage(message: StoredMessage): Promise<void> {
    const thread = identity.get() ? getThread(message.conversationId) : undefined;
    await Promise.all([thread?.addMessage(message), inbox.addMessage(message)]);
  }

  const wrapPendingKeys = coalesceCalls(async () => {
    try {
      await keyDistributor.wrapPendingKeys();
      hasWrapFailed = false;
    } catch {
      hasWrapFailed = true;
    }
  });

  async function prefetchThreads(): Promise<void> {
    const entries = inbox.get().data?.entries ?? [];
    for (const { id, lastMessage } of entries.slice(0, PREFETCHED_THREAD_COUNT)) {
      if (!lastMessage || lastMessage.content === 'keyMissing') continue;
      await getThread(id).reloadIfStale(lastMessage.position);
    }
  }

  const reloadAll = coalesceCalls(async () => {
    await inbox.reload();
    if (!identity.get()) return;
    // The key that a queued message was waiting for may have arrived.
    if (queue.get()?.some(({ kind }) => kind === 'message')) void queue.flush();
    void wrapPendingKeys();
    await Promise.all(listWatchedThreads().map((thread) => thread.reload()));
    await prefetchThreads();
  });

  function scheduleSync(): void {
    syncTimer ??= setTimeout(() => {
      syncTimer = undefined;
      void reloadAll();
    }, SYNC_DELAY_MS);
  }

  function poll(): void {
    const stores = [inbox, ...listWatchedThreads()];
    const hasReadFailed = stores.some((store) => store.get().refusal?.passing);
    if (!isConnected() || hasReadFailed || hasWrapFailed) void reloadAll();
  }

  async function handleConnectionChange(): Promise<void> {
    onlineMemberIds.set(new Set());
    if (!isConnected()) return;
    void reloadAll();
    const presence = await realtime.call('presence', {}).catch(() => undefined);
    if (presence) onlineMemberIds.set(new Set(presence.online));
  }

  function applyPresence({ online, offline }: SocketEvents['presence']): void {
    const memberIds = new Set([...onlineMemberIds.get(), ...online]);
    for (const memberId of offline) memberIds.delete(memberId);
    onlineMemberIds.set(memberIds);
  }

  function applyReadPosition(event: SocketEvents['message.read']): void {
    const { conversationId, memberId, position } = event;
    void threads.get(conversationId)?.applyReadPosition(memberId, position);
    if (memberId === member.id) void inbox.applyReadPosition(conversationId, position);
  }

  /** The socket is shared between memberships, so another agency's events are ignored. */
  const subscribeToEvent = <Name extends SocketEventName>(
    event: Name,
    listener: (payload: SocketEvents[Name]) => unknown,
  ): (() => void) =>
    realtime.on(event, (payload) => {
      if (isConnected()) listener(payload);
    });

  const postMessage = (body: OutgoingMessage): Promise<StoredMessage> =>
    isConnected() ? realtime.call('message.send', body) : call('POST /messages', { body });

  const pollTimer = setInterval(poll, POLL_INTERVAL);
  const subscriptions = [
    realtime.connected.subscribe(handleConnectionChange),
    identity.subscribe(scheduleSync),
    subscribeToEvent('chat.changed', scheduleSync),
    subscribeToEvent('message.new', addMessage),
    subscribeToEvent('message.ack', addMessage),
    subscribeToEvent('message.read', applyReadPosition),
    subscribeToEvent('presence', applyPresence),
  ];
  void handleConnectionChange();
  void reloadAll();

  return {
    identity,
    inbox,
    keyPins,
    onlineMemberIds,
    drafts: new Map(),
    getThread,
    sync: () => reloadAll().then(wrapPendingKeys),
    async queueMessage(conversationId, input) {
      const text = input.trim();
      if (!text) return;
      if (text.length > MAX_MESSAGE_LENGTH) {
        throw new Refusal('chat_message_too_long', { limit: MAX_MESSAGE_LENGTH });
      }
      await queue.add({
        kind: 'message',
        payload: { conversationId, text },
        agencyId,
        lane: `chat.${conversationId}`,
      });
    },
    async sendQueuedMessage({ id, recordedAt, payload: { conversationId, text } }) {
      const content = { text, writtenAt: recordedAt };
      const message = await keyDistributor.withActiveKey(conversationId, (key) => {
        const fields = { id, conversationId, keyVersion: key.version };
        const header = { ...fields, senderId: member.id };
        const encrypted = encryptMessage(key.bytes, content, header, getRandomBytes);
        return postMessage({ ...fields, ...encrypted });
      });
      await addMessage(message);
    },
    stop() {
      clearInterval(pollTimer);
      clearTimeout(syncTimer);
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
