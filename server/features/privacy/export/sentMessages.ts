import type { ResponseOf } from '@salver/core/api/table';
import { sql, type RawBuilder } from 'kysely';
import type { MemberScope } from '../../../platform/scope';
import { isWrapped, listOwnKeys } from '../../chat/conversationKeys';

export const SENT_MESSAGE_PAGE_SIZE = 200;

/** The group's name, its event's name, or the name of the other member of a direct chat. */
export const selectConversationTitle = (memberId: string): RawBuilder<string> => sql`coalesce(
  nullif(conversations.name, ''),
  (select name from events where events.id = conversations.event_id),
  (select name from members where id = any(conversations.member_pair) and id <> ${memberId}),
  '')`;

/** Returns a page of the caller's own messages, with the wrapped keys that they still hold. */
export async function listSentMessages(
  scope: MemberScope,
  offset: number,
): Promise<ResponseOf<'GET /me/messages'>> {
  const { db, member } = scope;
  const rows = await db
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .selectAll('messages')
    .select(selectConversationTitle(member.id).as('conversationName'))
    .where('senderId', '=', member.id)
    .orderBy('sentAt')
    .orderBy('conversationId')
    .orderBy('position')
    .offset(offset)
    .limit(SENT_MESSAGE_PAGE_SIZE + 1)
    .execute();
  const messages = rows.slice(0, SENT_MESSAGE_PAGE_SIZE);
  const keys = await listOwnKeys(scope, messages);
  return {
    messages: messages.map((message) => ({ ...message, senderName: member.name })),
    keys: keys.filter(isWrapped),
    hasMore: rows.length > messages.length,
  };
}
