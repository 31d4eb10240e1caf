import { found, Refusal } from '@salver/core/api/refusal';
import type { PendingKeys, RecipientKey, WrappedKey } from '@salver/core/api/routes/chatSchemas';
import { groupBy, unique } from '@salver/core/collections';
import { mustWaitForKey } from '@salver/core/rules/chat';
import { can, rolesWith } from '@salver/core/rules/permissions';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import { json } from '../../platform/database/sql';
import type { ConversationKeys } from '../../platform/database/tables';
import type { MemberScope } from '../../platform/scope';
import { emitChatChanged, getOwnConversation, listMembers } from './queries';

const PENDING_KEY_BATCH_SIZE = 500;
const ORGANISER_ROLES = rolesWith('organise');

type KeyRow = Selectable<ConversationKeys>;

export const isWrapped = (row: KeyRow): row is KeyRow & WrappedKey => row.cipherText !== null;

/** Returns the caller's key rows for `messages`, both wrapped and pending. */
export async function listOwnKeys(
  { db, member }: MemberScope,
  messages: { conversationId: string; keyVersion: number }[],
): Promise<KeyRow[]> {
  const conversationIds = messages.map(({ conversationId }) => conversationId);
  const versions = messages.map(({ keyVersion }) => keyVersion);
  const { rows } = await sql<KeyRow>`
    select * from conversation_keys
    where member_id = ${member.id} and (conversation_id, version) in (
      select * from unnest(${conversationIds}::uuid[], ${versions}::int[]))`.execute(db);
  return rows;
}

const toUploadedRows = (keys: RecipientKey[]): RawBuilder<unknown> => sql`
  json_to_recordset(${json(keys)}) uploaded (
    "conversationId" uuid, version int, "memberId" uuid,
    "publicKey" text, nonce text, "cipherText" text)`;

/** Members who are missing from `keys` get a pending row. */
export async function createKeyVersion(
  scope: MemberScope,
  conversationId: string,
  { version, keys }: { version: number; keys: RecipientKey[] },
): Promise<void> {
  const { db, member } = scope;
  const conversation = await getOwnConversation(scope, conversationId, 'key');
  const { keyVersion } = conversation;
  if (version !== keyVersion + 1) throw new Refusal('chat_key_outdated');
  const ownKeys = await listOwnKeys(scope, [{ conversationId, keyVersion }]);
  if (mustWaitForKey(member, conversation, ownKeys.some(isWrapped))) {
    throw new Refusal('chat_key_pending');
  }

  const members = await listMembers(scope, conversationId);
  const publicKeys = new Map(members.map(({ id, publicKey }) => [id, publicKey]));
  // A key that was wrapped for a removed member or a replaced public key must never be used.
  const isCurrent = keys.every((key) => publicKeys.get(key.memberId) === key.publicKey);
  const includesCaller = keys.some((key) => key.memberId === member.id);
  if (!isCurrent || !includesCaller) throw new Refusal('chat_key_outdated');

  await sql`
    insert into conversation_keys
      (conversation_id, member_id, version, wrapper_public_key, nonce, cipher_text)
    select conversation_id, member_id, ${version},
      case when nonce is not null then ${publicKeys.get(member.id)} end, nonce, "cipherText"
    from conversation_members left join ${toUploadedRows(keys)} on "memberId" = member_id
    where conversation_id = ${conversationId}`.execute(db);
  await db
    .updateTable('conversations')
    .set({ keyVersion: version, keyActive: true })
    .where('id', '=', conversationId)
    .execute();
  emitChatChanged(scope, [...publicKeys.keys()]);
}

/**
 * Joins each `pending` key row to the caller's `own` copy and to its `recipient`, where the caller
 * may wrap it. An organiser may wrap any key. A worker may wrap one only for organisers, and only
 * while no organiser has it, since its messages would otherwise never reach them.
 */
function buildWrapCondition({ member }: MemberScope): RawBuilder<unknown> {
  const workerCondition = sql`
    recipient.role = any(${ORGANISER_ROLES}) and not exists (
      select from conversation_keys other join members holder on holder.id = other.member_id
      where (other.conversation_id, other.version) = (pending.conversation_id, pending.version)
        and other.cipher_text is not null and holder.role = any(${ORGANISER_ROLES}))`;
  return sql`
    pending.cipher_text is null and recipient.id = pending.member_id and recipient.active
    and (own.conversation_id, own.version) = (pending.conversation_id, pending.version)
    and own.member_id = ${member.id} and own.cipher_text is not null
    and ${can(member, 'organise') ? sql`true` : workerCondition}`;
}

async function listBlockedConversationIds({ db, member }: MemberScope): Promise<string[]> {
  if (!can(member, 'organise')) return [];
  const { rows } = await sql<{ id: string }>`
    select c.id from conversation_keys own
    join conversations c on (c.id, c.key_version) = (own.conversation_id, own.version)
    where own.member_id = ${member.id} and own.cipher_text is null and c.key_active and exists (
      select from conversation_keys pending join members on members.id = pending.member_id
      where (pending.conversation_id, pending.version) = (c.id, c.key_version)
        and pending.cipher_text is null and members.public_key is not null
        and members.role <> all(${ORGANISER_ROLES}))`.execute(db);
  return rows.map(({ id }) => id);
}

export async function listPendingKeys(scope: MemberScope): Promise<PendingKeys> {
  const { rows } = await sql<WrappedKey & { id: string; publicKey: string }>`
    select own.*, recipient.id, recipient.public_key
    from conversation_keys pending, conversation_keys own, members recipient
    where ${buildWrapCondition(scope)} and recipient.public_key is not null
    order by pending.version desc
    limit ${PENDING_KEY_BATCH_SIZE}`.execute(scope.db);
  const rowsByKey = groupBy(rows, ({ conversationId, version }) => `${conversationId} ${version}`);
  return {
    keys: [...rowsByKey.values()].map((recipients) => ({ ...found(recipients[0]), recipients })),
    blockedConversationIds: await listBlockedConversationIds(scope),
  };
}

/** Skips keys that are no longer pending or whose recipient has a new public key. Returns the count. */
export async function storePendingKeys(scope: MemberScope, keys: RecipientKey[]): Promise<number> {
  const { rows } = await sql<{ memberId: string }>`
    update conversation_keys pending
    set nonce = uploaded.nonce, cipher_text = "cipherText",
      wrapper_public_key = (select public_key from members where id = ${scope.member.id})
    from conversation_keys own, members recipient, ${toUploadedRows(keys)}
    where ${buildWrapCondition(scope)} and recipient.public_key = "publicKey"
      and (pending.conversation_id, pending.member_id) = ("conversationId", "memberId")
      and pending.version = uploaded.version
    returning pending.member_id`.execute(scope.db);
  emitChatChanged(scope, unique(rows.map(({ memberId }) => memberId)));
  return rows.length;
}
