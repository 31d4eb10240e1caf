import { found } from '@salver/core/api/refusal';
import type { ConversationMember } from '@salver/core/api/routes/chatSchemas';
import type { Selectable } from 'kysely';
import type { Conversations } from '../../platform/database/tables';
import type { AgencyScope, MemberScope } from '../../platform/scope';

export type Conversation = Selectable<Conversations>;

/**
 * `write` serialises sends, removals and edits. `key` also waits for concurrent joins, whose foreign
 * key check holds a lock that conflicts only with FOR UPDATE.
 */
type LockMode = 'write' | 'key';

/** Refuses with `not_found` unless the caller is a member of the conversation, even a manager. */
export async function getOwnConversation(
  { db, member }: MemberScope,
  conversationId: string,
  lockMode?: LockMode,
): Promise<Conversation> {
  return found(
    await db
      .selectFrom('conversations')
      .innerJoin('conversationMembers', 'conversationId', 'id')
      .selectAll('conversations')
      .where('id', '=', conversationId)
      .where('memberId', '=', member.id)
      .$if(lockMode === 'write', (query) => query.forNoKeyUpdate('conversations'))
      .$if(lockMode === 'key', (query) => query.forUpdate('conversations'))
      .executeTakeFirst(),
  );
}

export const listMembers = (
  { db }: AgencyScope,
  conversationId: string,
): Promise<(ConversationMember & { active: boolean })[]> =>
  db
    .selectFrom('conversationMembers')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['id', 'name', 'role', 'active', 'publicKey', 'readPosition'])
    .where('conversationId', '=', conversationId)
    .orderBy('role')
    .orderBy('name')
    .execute();

/** Makes the devices of `memberIds` reload their conversations and wrap any pending keys. */
export const emitChatChanged = (scope: AgencyScope, memberIds: readonly string[]): void =>
  scope.emit({ memberIds }, 'chat.changed', {});
