import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import { syncGroupsForMembers } from './eventGroups';
import { updateMemberships } from './membership';
import { emitChatChanged } from './queries';

export const removeFromAllGroups = (scope: AgencyScope, memberId: string): Promise<void> =>
  updateMemberships(scope, {
    remove: sql`
      select conversation_id, member_id
      from conversation_members join conversations on id = conversation_id
      where member_id = ${memberId} and type = 'group'`,
  });

/** A member's role and state determine their event groups and who may message them directly. */
export async function syncChangedMembers(scope: AgencyScope, memberIds: string[]): Promise<void> {
  await syncGroupsForMembers(scope, memberIds);
  const rows = await scope.db
    .selectFrom('conversationMembers as changed')
    .innerJoin('conversations', 'conversations.id', 'changed.conversationId')
    .innerJoin('conversationMembers as peer', 'peer.conversationId', 'changed.conversationId')
    .select('peer.memberId')
    .distinct()
    .where('type', '=', 'direct')
    .where(isAnyOf('changed.memberId', memberIds))
    .execute();
  const peerIds = rows.map(({ memberId }) => memberId);
  emitChatChanged(scope, peerIds);
}

/** Deletes the member's messages and keys, and both sides of their direct conversations. */
export async function eraseChatData(scope: AgencyScope, memberId: string): Promise<void> {
  const { db } = scope;
  await removeFromAllGroups(scope, memberId);
  await sql`delete from conversations where ${memberId} = any(member_pair)`.execute(db);
  await db.deleteFrom('messages').where('senderId', '=', memberId).execute();
  await db.deleteFrom('deviceLinks').where('memberId', '=', memberId).execute();
  await db.updateTable('members').set({ publicKey: null }).where('id', '=', memberId).execute();
  scope.emit({ everyone: true }, 'chat.changed', {});
}
