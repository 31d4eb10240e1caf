import { found } from '@salver/core/api/refusal';
import type {
  ConversationDetail,
  ConversationInfo,
  StoredMessage,
} from '@salver/core/api/routes/chatSchemas';
import type { ResponseOf } from '@salver/core/api/table';
import { canMessageDirectly, INBOX_PAGE_SIZE, MAX_UNREAD_COUNT } from '@salver/core/rules/chat';
import { addDays, localDate } from '@salver/core/rules/time';
import { matchesSearch } from '@salver/core/search';
import { sql, type RawBuilder } from 'kysely';
import type { MemberScope } from '../../platform/scope';
import { isWrapped, listOwnKeys } from './conversationKeys';
import { getPublicKey } from './memberKeys';
import { getOwnConversation, listMembers } from './queries';

interface InboxRow extends ConversationInfo {
  readPosition: number;
}

type LastMessageRow = StoredMessage & { unreadCount: number };

const selectInboxRows = (memberId: string): RawBuilder<InboxRow> => sql`
  select c.id, c.type, coalesce(events.name, peer.name, c.name) as name, c.event_id,
    events.start_date as event_date, events.end_date as event_end_date, peer.id as peer_id,
    c.last_activity_at, own.read_position
  from conversation_members own
  join conversations c on c.id = own.conversation_id
  left join events on events.id = c.event_id
  left join members peer on peer.id = (array_remove(c.member_pair, own.member_id))[1]
  where own.member_id = ${memberId}`;

/** An event group with no messages is listed until the day after its event. A search finds them all. */
async function listInboxRows(
  scope: MemberScope,
  search: string,
  limit: number,
): Promise<InboxRow[]> {
  const yesterday = addDays(localDate(scope.now, scope.agency.timeZone), -1);
  const inboxRows = selectInboxRows(scope.member.id);
  const { rows } = await sql<InboxRow>`
    select * from (
      ${inboxRows} and last_activity_at is not null
      union all
      ${inboxRows} and last_activity_at is null and end_date >= ${search ? '-infinity' : yesterday}
    ) inbox
    order by last_activity_at desc nulls last, abs(event_date - ${yesterday}::date), id
    limit ${search ? null : limit}`.execute(scope.db);
  return rows.filter(({ name }) => matchesSearch(name, search)).slice(0, limit);
}

async function listLastMessages(
  { db, member }: MemberScope,
  inboxRows: InboxRow[],
): Promise<LastMessageRow[]> {
  const ids = inboxRows.map(({ id }) => id);
  const readPositions = inboxRows.map(({ readPosition }) => readPosition);
  const { rows } = await sql<LastMessageRow>`
    select latest.*, members.name as sender_name, (
      select count(*) from (
        select from messages
        where conversation_id = own.id and position > own.read_position and sender_id <> ${member.id}
        limit ${MAX_UNREAD_COUNT}
      ) unread
    ) as unread_count
    from unnest(${ids}::uuid[], ${readPositions}::int[]) own (id, read_position)
    cross join lateral (
      select * from messages where conversation_id = own.id order by position desc limit 1
    ) latest
    join members on members.id = latest.sender_id`.execute(db);
  return rows;
}

export async function listConversations(
  scope: MemberScope,
  { limit = INBOX_PAGE_SIZE, search = '' }: { limit?: number; search?: string },
): Promise<ResponseOf<'GET /conversations'>> {
  const rows = await listInboxRows(scope, search, limit + 1);
  const pageRows = rows.slice(0, limit);
  const messages = await listLastMessages(scope, pageRows);
  const messageByConversation = new Map(messages.map((row) => [row.conversationId, row]));
  const keys = await listOwnKeys(scope, messages);
  return {
    conversations: pageRows.map((row) => {
      const lastMessage = messageByConversation.get(row.id) ?? null;
      return { ...row, lastMessage, unreadCount: lastMessage?.unreadCount ?? 0 };
    }),
    hasMore: rows.length > limit,
    keys: keys.filter(isWrapped),
    publicKey: await getPublicKey(scope),
  };
}

export async function getConversationDetail(
  scope: MemberScope,
  conversationId: string,
): Promise<ConversationDetail> {
  const { db, member } = scope;
  const { keyVersion, keyActive } = await getOwnConversation(scope, conversationId);
  const query = sql<InboxRow>`${selectInboxRows(member.id)} and c.id = ${conversationId}`;
  const info = found((await query.execute(db)).rows[0]);
  const members = await listMembers(scope, conversationId);
  const peer = members.find(({ id }) => id === info.peerId);
  const keys = await listOwnKeys(scope, [{ conversationId, keyVersion }]);
  return {
    ...info,
    keyVersion,
    keyActive,
    members,
    key: keys.find(isWrapped) ?? null,
    readOnly: peer !== undefined && !canMessageDirectly(member, peer),
  };
}
