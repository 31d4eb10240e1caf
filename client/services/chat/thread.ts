import type {
  ConversationDetail,
  MessagePage,
  StoredMessage,
} from '@salver/core/api/routes/chatSchemas';
import { MESSAGE_PAGE_SIZE } from '@salver/core/rules/chat';
import type { Observable } from '../observable';
import type { ChatScope } from './ChatScope';
import type { KeyStores } from './keyDistributor';
import { omitContent, type ChatMessage } from './keyring';
import { createSyncedStore, REFETCH, type SyncedState } from './syncedStore';

/** If more messages than this were missed, the loaded ones are replaced by the latest ones. */
const MAX_CATCH_UP_MESSAGES = 10 * MESSAGE_PAGE_SIZE;

/** Contiguous messages, in ascending order of position. */
interface MessageRange {
  messages: ChatMessage[];
  olderMessages: MessagePage['olderMessages'];
}

export interface ThreadData extends MessageRange {
  conversation: ConversationDetail;
}

interface CachedThread extends MessagePage {
  conversation: ConversationDetail;
}

export interface Thread extends Observable<SyncedState<ThreadData>> {
  /** Reloads the thread now and on every sync, until the returned function is called. */
  watch(): () => void;
  isWatched(): boolean;
  reload(): Promise<void>;
  /** Reloads unless the thread ends at `lastPosition` and has all its keys. */
  reloadIfStale(lastPosition: number): Promise<void>;
  loadOlderMessages(): Promise<void>;
  addMessage(message: StoredMessage): Promise<void>;
  applyReadPosition(memberId: string, position: number): Promise<void>;
}

const getLastPosition = ({ messages }: MessageRange): number => messages.at(-1)?.position ?? 0;

const findMessageWithoutKey = ({ messages }: MessageRange): ChatMessage | undefined =>
  messages.find(({ content }) => content === 'keyMissing');

/** A message's id is authenticated, so a repeated id is a replay and is marked invalid. */
function appendMessages(range: MessageRange, newer: ChatMessage[]): MessageRange {
  const seenIds = new Set<string>();
  const messages = [...range.messages, ...newer].map((message): ChatMessage => {
    const isReplay = seenIds.has(message.id);
    seenIds.add(message.id);
    return isReplay ? { ...message, content: 'invalid' } : message;
  });
  return { messages, olderMessages: range.olderMessages };
}

function trimToLatestPage(data: ThreadData): ThreadData {
  if (data.messages.length <= MESSAGE_PAGE_SIZE) return data;
  return { ...data, messages: data.messages.slice(-MESSAGE_PAGE_SIZE), olderMessages: 'available' };
}

export function createThread(
  scope: ChatScope,
  { identity, keyring, keyPins }: KeyStores,
  conversationId: string,
): Thread {
  const params = { conversationId };
  let watcherCount = 0;

  async function decryptPage(page: MessagePage): Promise<MessageRange> {
    await identity.loaded;
    keyring.addWrappedKeys(page.keys);
    const messages = await Promise.all(
      page.messages.map((message) => keyring.decryptMessage(conversationId, message)),
    );
    return appendMessages({ messages: [], olderMessages: page.olderMessages }, messages);
  }

  async function fetchPage(before?: number): Promise<MessageRange> {
    const request = { params, query: { before } };
    return decryptPage(await scope.call('GET /conversations/:conversationId/messages', request));
  }

  async function prependOlderPage(range: MessageRange): Promise<MessageRange> {
    return appendMessages(await fetchPage(range.messages[0]?.position), range.messages);
  }

  /** Pages back from the latest message until it reaches the decrypted messages of `loaded`. */
  async function fetchLatestRange(loaded: MessageRange | undefined): Promise<MessageRange> {
    let range = await fetchPage();
    if (!loaded?.messages.length) return range;
    const firstNeeded = findMessageWithoutKey(loaded)?.position ?? getLastPosition(loaded) + 1;
    while (range.olderMessages === 'available' && range.messages.length < MAX_CATCH_UP_MESSAGES) {
      const firstFetched = range.messages[0]?.position ?? 0;
      if (firstFetched <= firstNeeded) {
        const older = loaded.messages.filter(({ position }) => position < firstFetched);
        if (older.length === 0) return range;
        return appendMessages({ ...loaded, messages: older }, range.messages);
      }
      range = await prependOlderPage(range);
    }
    return range;
  }

  const store = createSyncedStore<ThreadData, CachedThread>(scope, {
    name: conversationId,
    async fetchData(current) {
      const [conversation, range] = await Promise.all([
        scope.call('GET /conversations/:conversationId', { params }),
        fetchLatestRange(current),
      ]);
      await keyPins.pinKeys(conversation.members);
      return { conversation, ...range };
    },
    serialize(data) {
      const { messages, ...rest } = trimToLatestPage(data);
      return {
        ...rest,
        messages: messages.map(omitContent),
        keys: keyring.getWrappedKeys(messages),
      };
    },
    async deserialize(cached) {
      // Cached public keys may be older than the pins, so they are not pinned again.
      await keyPins.pinKeys([]);
      return { conversation: cached.conversation, ...(await decryptPage(cached)) };
    },
  });

  function unwatch(): void {
    watcherCount--;
    if (watcherCount > 0 || !store.get().data) return;
    void store.update(async (data) => trimToLatestPage(data));
  }

  return {
    get: store.get,
    subscribe: store.subscribe,
    reload: store.reload,
    watch() {
      watcherCount++;
      if (!store.get().fetching) void store.reload();
      return unwatch;
    },
    isWatched: () => watcherCount > 0,
    reloadIfStale: (lastPosition) =>
      store.update(async (data) => {
        const isCurrent = getLastPosition(data) === lastPosition && !findMessageWithoutKey(data);
        return isCurrent ? data : REFETCH;
      }),
    loadOlderMessages: () =>
      store.update(async (data) => {
        if (data.olderMessages !== 'available') return data;
        return { ...data, ...(await prependOlderPage(data)) };
      }),
    addMessage: (stored) =>
      store.update(async (data) => {
        const expectedPosition = getLastPosition(data) + 1;
        if (stored.position < expectedPosition) return data;
        if (stored.position > expectedPosition) return REFETCH;
        const message = await keyring.decryptMessage(conversationId, stored);
        if (message.content === 'keyMissing') return REFETCH;
        return { ...data, ...appendMessages(data, [message]) };
      }),
    applyReadPosition: (memberId, position) =>
      store.update(async (data) => {
        const members = data.conversation.members.map((member) =>
          member.id === memberId
            ? { ...member, readPosition: Math.max(member.readPosition, position) }
            : member,
        );
        return { ...data, conversation: { ...data.conversation, members } };
      }),
  };
}
