import type {
  ConversationInfo,
  ConversationSummary,
  StoredMessage,
  WrappedKey,
} from '@salver/core/api/routes/chatSchemas';
import { INBOX_PAGE_SIZE, MAX_INBOX_SIZE } from '@salver/core/rules/chat';
import type { Observable } from '../observable';
import type { ChatScope } from './ChatScope';
import { isRefusal } from './isRefusal';
import type { KeyStores } from './keyDistributor';
import { omitContent, type ChatMessage } from './keyring';
import { coalesceCalls } from './scheduling';
import { createSyncedStore, REFETCH, type SyncedState } from './syncedStore';

export interface InboxEntry extends ConversationInfo {
  unreadCount: number;
  lastMessage: ChatMessage | null;
}

export interface InboxData {
  entries: InboxEntry[];
  hasMore: boolean;
}

interface EncryptedInbox {
  conversations: ConversationSummary[];
  keys: WrappedKey[];
  hasMore: boolean;
}

interface CachedInbox extends EncryptedInbox {
  unsentReadPositions: [conversationId: string, position: number][];
}

export interface Inbox extends Observable<SyncedState<InboxData>> {
  reload(): Promise<void>;
  loadMore(): Promise<void>;
  /** Searches on the server, which also finds conversations that the inbox does not list. */
  search(query: string): Promise<InboxEntry[]>;
  addMessage(message: StoredMessage): Promise<void>;
  markRead(conversationId: string, position: number): Promise<void>;
  /** Updates the unread count locally, for a position that the server already has. */
  applyReadPosition(conversationId: string, position: number): Promise<void>;
}

export function createInbox(scope: ChatScope, { identity, keyring }: KeyStores): Inbox {
  const { member, call } = scope;
  const unsentReadPositions = new Map<string, number>();
  let limit = INBOX_PAGE_SIZE;

  async function decryptInbox({
    conversations,
    keys,
    hasMore,
  }: EncryptedInbox): Promise<InboxData> {
    await identity.loaded;
    keyring.addWrappedKeys(keys);
    const entries = await Promise.all(
      conversations.map(async ({ lastMessage, ...info }) => ({
        ...info,
        lastMessage: lastMessage && (await keyring.decryptMessage(info.id, lastMessage)),
      })),
    );
    return { entries, hasMore };
  }

  const sendReadPositions = coalesceCalls(async () => {
    for (const [conversationId, position] of [...unsentReadPositions]) {
      await call('PUT /conversations/:conversationId/read', {
        params: { conversationId },
        body: { position },
      }).catch((error: unknown) => {
        if (!isRefusal(error, 'not_found')) throw error;
      });
      const isLatest = unsentReadPositions.get(conversationId) === position;
      if (isLatest) unsentReadPositions.delete(conversationId);
    }
  });

  const store = createSyncedStore<InboxData, CachedInbox>(scope, {
    name: 'inbox',
    async fetchData() {
      await sendReadPositions();
      const inbox = await call('GET /conversations', { query: { limit } });
      await identity.reconcileKey(inbox.publicKey);
      return decryptInbox(inbox);
    },
    serialize: ({ entries, hasMore }) => ({
      conversations: entries.map((entry) => ({
        ...entry,
        lastMessage: entry.lastMessage && omitContent(entry.lastMessage),
      })),
      keys: keyring.getWrappedKeys(entries.flatMap(({ lastMessage }) => lastMessage ?? [])),
      hasMore,
      unsentReadPositions: [...unsentReadPositions],
    }),
    deserialize(cached) {
      for (const [conversationId, position] of cached.unsentReadPositions) {
        unsentReadPositions.set(conversationId, position);
      }
      return decryptInbox(cached);
    },
  });

  const applyReadPosition: Inbox['applyReadPosition'] = (conversationId, position) =>
    store.update(async (data) => {
      const entry = data.entries.find(({ id }) => id === conversationId);
      if (!entry?.lastMessage || entry.unreadCount === 0) return data;
      const laterCount = Math.max(0, entry.lastMessage.position - position);
      const updated = { ...entry, unreadCount: Math.min(entry.unreadCount, laterCount) };
      return { ...data, entries: data.entries.map((other) => (other === entry ? updated : other)) };
    });

  return {
    get: store.get,
    subscribe: store.subscribe,
    reload: store.reload,
    applyReadPosition,
    async loadMore() {
      const { data } = store.get();
      if (!data?.hasMore || data.entries.length >= MAX_INBOX_SIZE) return;
      limit = Math.min(MAX_INBOX_SIZE, data.entries.length + INBOX_PAGE_SIZE);
      await store.reload();
    },
    async search(search) {
      const { entries } = await decryptInbox(
        await call('GET /conversations', { query: { search } }),
      );
      return entries;
    },
    addMessage: (message) =>
      store.update(async (data) => {
        const entry = data.entries.find(({ id }) => id === message.conversationId);
        if (!entry) return REFETCH;
        const expectedPosition = (entry.lastMessage?.position ?? 0) + 1;
        if (message.position < expectedPosition) return data;
        if (message.position > expectedPosition) return REFETCH;
        const lastMessage = await keyring.decryptMessage(entry.id, message);
        if (lastMessage.content === 'keyMissing') return REFETCH;
        const isOwn = message.senderId === member.id;
        const updated = { ...entry, lastMessage, unreadCount: entry.unreadCount + (isOwn ? 0 : 1) };
        return { ...data, entries: [updated, ...data.entries.filter((other) => other !== entry)] };
      }),
    async markRead(conversationId, position) {
      unsentReadPositions.set(conversationId, position);
      await Promise.all([
        applyReadPosition(conversationId, position),
        // After a failure, the position is sent before the next reload.
        sendReadPositions().catch(() => undefined),
      ]);
    },
  };
}
