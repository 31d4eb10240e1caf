import type { BodyOf } from '@salver/core/api/table';
import { can } from '@salver/core/rules/permissions';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { MemberScope } from '../../platform/scope';
import { deleteDeviceLink } from './deviceLinks';
import { deactivateKeys } from './membership';
import { emitChatChanged } from './queries';
import { deleteUnobtainableKeys } from './unobtainableKeys';

export async function getPublicKey({ db, member }: MemberScope): Promise<string | null> {
  const row = await db
    .selectFrom('members')
    .select('publicKey')
    .where('id', '=', member.id)
    .executeTakeFirstOrThrow();
  return row.publicKey;
}

/** Deletes the keys wrapped for the caller's previous key pair, and forces new key versions. */
async function revokeConversationKeys(scope: MemberScope): Promise<void> {
  const { db, member } = scope;
  const memberships = await db
    .selectFrom('conversationMembers')
    .select('conversationId')
    .where('memberId', '=', member.id)
    .execute();
  const conversationIds = memberships.map(({ conversationId }) => conversationId);
  await deactivateKeys(scope, conversationIds);
  await db
    .deleteFrom('conversationKeys')
    .where('memberId', '=', member.id)
    .where(isAnyOf('conversationId', conversationIds))
    .execute();
  await deleteUnobtainableKeys(scope, conversationIds);
  // Messages that can no longer be decrypted must not count as unread.
  await sql`
    update conversation_members set read_position = last_position
    from conversations where id = conversation_id and member_id = ${member.id}`.execute(db);
  await deleteDeviceLink(scope);
}

/** Lists the members of the caller's conversations that have a key. */
async function listPeerIds({ db, member }: MemberScope): Promise<string[]> {
  const rows = await db
    .selectFrom('conversationMembers as own')
    .innerJoin('conversations', 'conversations.id', 'own.conversationId')
    .innerJoin('conversationMembers as peer', 'peer.conversationId', 'own.conversationId')
    .select('peer.memberId')
    .distinct()
    .where('own.memberId', '=', member.id)
    .where('keyVersion', '>', 0)
    .execute();
  return rows.map(({ memberId }) => memberId);
}

/** A compare-and-swap on `expectedPublicKey`, so a second device cannot replace the key by accident. */
export async function setPublicKey(
  scope: MemberScope,
  { publicKey, expectedPublicKey }: BodyOf<'PUT /chat/public-key'>,
): Promise<void> {
  const { db, member } = scope;
  if (publicKey === expectedPublicKey) return;
  const updated = await db
    .updateTable('members')
    .set({ publicKey })
    .where('id', '=', member.id)
    .where('publicKey', 'is not distinct from', expectedPublicKey)
    .returning('id')
    .executeTakeFirst();
  if (!updated) return;
  const isReset = expectedPublicKey !== null;
  if (isReset) await revokeConversationKeys(scope);
  scope.emit({ organisers: true, memberIds: [member.id] }, 'chat.changed', {});
  // A worker's first key concerns only the organisers, whose devices wrap the pending keys.
  if (isReset || can(member, 'organise')) emitChatChanged(scope, await listPeerIds(scope));
}
