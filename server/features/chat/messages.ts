import { found, Refusal } from '@salver/core/api/refusal';
import {
  MAX_COUNTER,
  type MessagePage,
  type OutgoingMessage,
  type StoredMessage,
} from '@salver/core/api/routes/chatSchemas';
import {
  canMessageDirectly,
  MAX_MESSAGES_PER_MINUTE,
  MESSAGE_PAGE_SIZE,
} from '@salver/core/rules/chat';
import type { Role } from '@salver/core/rules/permissions';
import { MINUTE, SECOND, toInstant, toIso } from '@salver/core/rules/time';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/scope';
import { isWrapped, listOwnKeys } from './conversationKeys';
import { getOwnConversation, type Conversation } from './queries';
import { dismissUnreadNotices } from './unreadNotices';

const selectMessages = ({ db }: MemberScope, conversationId: string) =>
  db
    .selectFrom('messages')
    .innerJoin('members', 'members.id', 'senderId')
    .selectAll('messages')
    .select('members.name as senderName')
    .where('conversationId', '=', conversationId);

interface SendContext {
  isResend: boolean;
  /** The time of the oldest message in the rate limit's window, or null if under the limit. */
  rateWindowStart: string | null;
  memberIds: string[];
  peer: { role: Role; active: boolean } | null;
}

/** Uses one statement because sending is the hot path. Call it after locking the conversation. */
async function getSendContext(
  { db, member, now }: MemberScope,
  { id, memberPair }: Conversation,
  messageId: string,
): Promise<SendContext> {
  const peerId = memberPair?.find((memberId) => memberId !== member.id) ?? null;
  const { rows } = await sql<SendContext>`
    select exists (select from messages where id = ${messageId}) as is_resend,
      (select sent_at from messages
        where sender_id = ${member.id} and sent_at > ${toIso(now - MINUTE)}
        order by sent_at desc offset ${MAX_MESSAGES_PER_MINUTE - 1} limit 1) as rate_window_start,
      (select json_agg(member_id) from conversation_members
        where conversation_id = ${id}) as member_ids,
      (select json_build_object('role', role, 'active', active) from members
        where id = ${peerId}) as peer`.execute(db);
  return found(rows[0]);
}

async function getOriginalMessage(
  scope: MemberScope,
  { id, conversationId }: OutgoingMessage,
): Promise<StoredMessage> {
  const original = await selectMessages(scope, conversationId)
    .where('messages.id', '=', id)
    .where('senderId', '=', scope.member.id)
    .executeTakeFirst();
  if (!original) throw new Refusal('already_exists');
  return original;
}

export async function sendMessage(
  scope: MemberScope,
  { body }: { body: OutgoingMessage },
): Promise<StoredMessage> {
  const { db, member, now } = scope;
  // The lock orders the messages, and serialises each send with the removal of a member.
  const conversation = await getOwnConversation(scope, body.conversationId, 'write');
  const context = await getSendContext(scope, conversation, body.id);
  if (context.isResend) return getOriginalMessage(scope, body);
  if (!context.memberIds.includes(member.id)) throw new Refusal('not_found');
  if (context.peer && !canMessageDirectly(member, context.peer)) {
    throw new Refusal('chat_not_allowed');
  }
  if (!conversation.keyActive || conversation.keyVersion !== body.keyVersion) {
    throw new Refusal('chat_key_outdated');
  }
  if (context.rateWindowStart) {
    const retryAfter = toInstant(context.rateWindowStart) + MINUTE - now;
    throw new Refusal('rate_limited', { seconds: Math.ceil(retryAfter / SECOND) });
  }

  const row = {
    ...body,
    senderId: member.id,
    position: conversation.lastPosition + 1,
    sentAt: toIso(now),
  };
  await db
    .with('updated', (query) =>
      query
        .updateTable('conversations')
        .set({
          lastPosition: row.position,
          lastActivityAt: row.sentAt,
          uncheckedSince: conversation.uncheckedSince ?? row.sentAt,
        })
        .where('id', '=', conversation.id),
    )
    .insertInto('messages')
    .values(row)
    .execute();
  const message = { ...row, senderName: member.name };
  const recipientIds = context.memberIds.filter((id) => id !== member.id);
  scope.emit({ memberIds: recipientIds }, 'message.new', message);
  scope.emit({ memberIds: [member.id] }, 'message.ack', message);
  return message;
}

/** Omits messages whose key version the caller has no row for, such as those before a key reset. */
export async function listMessages(
  scope: MemberScope,
  conversationId: string,
  beforePosition: number = MAX_COUNTER,
): Promise<MessagePage> {
  await getOwnConversation(scope, conversationId);
  const rows = await selectMessages(scope, conversationId)
    .where('position', '<', beforePosition)
    .orderBy('position', 'desc')
    .limit(MESSAGE_PAGE_SIZE + 1)
    .execute();
  const keys = await listOwnKeys(scope, rows);
  const versions = new Set(keys.map(({ version }) => version));
  const readable = rows.filter(({ keyVersion }) => versions.has(keyVersion));

  let olderMessages: MessagePage['olderMessages'] = 'none';
  if (readable.length < rows.length) olderMessages = 'unreadable';
  else if (readable.length > MESSAGE_PAGE_SIZE) olderMessages = 'available';
  return {
    messages: readable.slice(0, MESSAGE_PAGE_SIZE).reverse(),
    keys: keys.filter(isWrapped),
    olderMessages,
  };
}

export async function setReadPosition(
  scope: MemberScope,
  conversationId: string,
  requestedPosition: number,
): Promise<void> {
  const { db, member } = scope;
  const { lastPosition } = await getOwnConversation(scope, conversationId);
  const position = Math.min(requestedPosition, lastPosition);
  // The select sees read_position as it was before the update.
  const { rows } = await sql<{ senderId: string }>`
    with updated as (
      update conversation_members set read_position = ${position}
      where conversation_id = ${conversationId} and member_id = ${member.id}
        and read_position < ${position}
    )
    select distinct sender_id from conversation_members join messages using (conversation_id)
    where conversation_id = ${conversationId} and member_id = ${member.id}
      and position > read_position and position <= ${position}`.execute(db);
  if (rows.length === 0) return;
  await dismissUnreadNotices(scope, conversationId);
  const memberIds = [member.id, ...rows.map(({ senderId }) => senderId)];
  scope.emit({ memberIds }, 'message.read', { conversationId, memberId: member.id, position });
}
