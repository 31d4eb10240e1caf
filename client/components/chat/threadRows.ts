import type { ConversationMember } from '@salver/core/api/routes/chatSchemas';
import { MINUTE, toInstant, type Instant } from '@salver/core/rules/time';
import type { PinnedKeys } from '@/services/chat/keyPins';
import type { ChatMessage } from '@/services/chat/keyring';
import type { ThreadData } from '@/services/chat/thread';
import type { QueueItem } from '@/services/queue/items';
import { getDeviceDate } from './useMessageTime';

/** Consecutive messages of one sender within this interval are shown as one block. */
const BLOCK_INTERVAL = 5 * MINUTE;

export type SendStatus = 'pending' | 'failed' | 'sent' | 'read';

export interface MessageItem {
  type: 'message';
  key: string;
  at: Instant;
  senderId: string;
  senderName: string;
  content: ChatMessage['content'];
  /** Set on own messages only. */
  status?: SendStatus;
  /** Set while the status is `pending` or `failed`. */
  queueItem?: QueueItem<'message'>;
  /** Set on the last own message of a group. */
  readBy?: { count: number; total: number };
}

interface KeyChangeItem {
  type: 'keyChange';
  key: string;
  at: Instant;
  memberName: string;
}

type ThreadItem = MessageItem | KeyChangeItem;

/** Dividers are flags on a row, so that prepending a page never moves the list's anchor row. */
export type ThreadRow = ThreadItem & {
  startsDay: boolean;
  startsUnread: boolean;
  startsBlock: boolean;
};

interface ThreadRowsInput {
  data: ThreadData | undefined;
  queued: QueueItem<'message'>[];
  pinnedKeys: PinnedKeys;
  member: { id: string; name: string };
  firstUnreadId: string | undefined;
}

function buildStoredItems({ conversation, messages }: ThreadData, memberId: string): MessageItem[] {
  const recipients = conversation.members.filter(({ id }) => id !== memberId);
  const minReadPosition = Math.min(...recipients.map(({ readPosition }) => readPosition));
  const lastOwnMessage = messages.findLast(({ senderId }) => senderId === memberId);
  return messages.map((message) => {
    const { id, position, senderId, senderName, content } = message;
    // A replayed message repeats an id, so it needs another key.
    const key = content === 'invalid' ? `invalid.${position}` : id;
    const item: MessageItem = {
      type: 'message',
      key,
      at: toInstant(message.sentAt),
      senderId,
      senderName,
      content,
    };
    if (senderId !== memberId) return item;
    item.status = recipients.length > 0 && position <= minReadPosition ? 'read' : 'sent';
    if (message === lastOwnMessage && conversation.type === 'group') {
      const readers = recipients.filter(({ readPosition }) => readPosition >= position);
      item.readBy = { count: readers.length, total: recipients.length };
    }
    return item;
  });
}

function buildKeyChangeItems(
  members: ConversationMember[],
  pinnedKeys: PinnedKeys,
): KeyChangeItem[] {
  return members.flatMap(({ id, name }) => {
    const at = pinnedKeys[id]?.changedAt;
    return at ? [{ type: 'keyChange', key: `keyChange.${id}`, at, memberName: name }] : [];
  });
}

const buildQueuedItem = (
  queueItem: QueueItem<'message'>,
  member: ThreadRowsInput['member'],
): MessageItem => ({
  type: 'message',
  key: queueItem.id,
  at: queueItem.recordedAt,
  senderId: member.id,
  senderName: member.name,
  content: { text: queueItem.payload.text, writtenAt: queueItem.recordedAt },
  status: queueItem.refusal ? 'failed' : 'pending',
  queueItem,
});

function buildHistoryItems(
  data: ThreadData,
  pinnedKeys: PinnedKeys,
  memberId: string,
): ThreadItem[] {
  const items: ThreadItem[] = buildStoredItems(data, memberId);
  for (const keyChange of buildKeyChangeItems(data.conversation.members, pinnedKeys)) {
    const index = items.findIndex(({ at }) => at > keyChange.at);
    const belongsToOlderPage = index === 0 && data.olderMessages === 'available';
    if (index === -1) items.push(keyChange);
    else if (!belongsToOlderPage) items.splice(index, 0, keyChange);
  }
  return items;
}

function isSameBlock(previous: ThreadItem | undefined, item: ThreadItem): boolean {
  if (previous?.type !== 'message' || item.type !== 'message') return false;
  return previous.senderId === item.senderId && item.at - previous.at < BLOCK_INTERVAL;
}

/** Merges stored messages, key changes and queued messages into the rows of a thread. */
export function buildThreadRows(input: ThreadRowsInput): ThreadRow[] {
  const { data, queued, pinnedKeys, member, firstUnreadId } = input;
  const history = data ? buildHistoryItems(data, pinnedKeys, member.id) : [];
  const storedIds = new Set(history.map(({ key }) => key));
  const unsent = queued.filter(({ id }) => !storedIds.has(id));
  const items = [...history, ...unsent.map((queueItem) => buildQueuedItem(queueItem, member))];
  const dates = items.map(({ at }) => getDeviceDate(at));
  return items.map((item, index) => {
    const startsDay = dates[index] !== dates[index - 1];
    const startsUnread = item.key === firstUnreadId;
    const startsBlock = startsDay || startsUnread || !isSameBlock(items[index - 1], item);
    return { ...item, startsDay, startsUnread, startsBlock };
  });
}
