import { unique } from '@salver/core/collections';
import { NEW_MEMBER_KEY_VERSIONS } from '@salver/core/rules/chat';
import { sql, type RawBuilder } from 'kysely';
import type { AgencyScope } from '../../platform/scope';
import { deleteUnobtainableKeys } from './unobtainableKeys';

/** A query with two columns: a conversation id and a member id. */
export type MembershipQuery = RawBuilder<unknown>;

interface Membership {
  conversationId: string;
  memberId: string;
}

function toMembershipQuery(memberships: Membership[]): MembershipQuery {
  const conversationIds = memberships.map(({ conversationId }) => conversationId);
  const memberIds = memberships.map(({ memberId }) => memberId);
  return sql`select * from unnest(${conversationIds}::uuid[], ${memberIds}::uuid[])`;
}

const NO_MEMBERSHIPS = toMembershipQuery([]);

/** Forces the next sender in each conversation to create a new key version. */
export async function deactivateKeys(
  { db }: AgencyScope,
  conversationIds: string[],
): Promise<void> {
  await sql`
    update conversations set key_active = false where id in (
      select id from conversations where id = any(${conversationIds})
      order by id for no key update)`.execute(db);
}

/** A separate statement from the join, so that it sees a key version which the join waited for. */
async function insertPendingKeys(scope: AgencyScope, added: Membership[]): Promise<void> {
  const { rows } = await sql<{ conversationId: string }>`
    insert into conversation_keys (conversation_id, member_id, version)
    select conversation_id, member_id,
      generate_series(greatest(1, key_version - ${NEW_MEMBER_KEY_VERSIONS} + 1), key_version)
    from (${toMembershipQuery(added)}) added (conversation_id, member_id)
    join conversations on id = conversation_id
    returning conversation_id`.execute(scope.db);
  const conversationIds = unique(rows.map(({ conversationId }) => conversationId));
  if (conversationIds.length > 0) await deleteUnobtainableKeys(scope, conversationIds);
}

async function deleteMemberships(scope: AgencyScope, removed: Membership[]): Promise<void> {
  // Deactivating first waits for a concurrent key creation, which still references these rows.
  const conversationIds = removed.map(({ conversationId }) => conversationId);
  await deactivateKeys(scope, conversationIds);
  await sql`
    delete from conversation_members
    where (conversation_id, member_id) in (${toMembershipQuery(removed)})`.execute(scope.db);
  await deleteUnobtainableKeys(scope, conversationIds);
}

/** Every membership change goes through this function, which keeps the keys consistent with it. */
export async function updateMemberships(
  scope: AgencyScope,
  changes: { add?: MembershipQuery; remove?: MembershipQuery },
): Promise<void> {
  const { add = NO_MEMBERSHIPS, remove = NO_MEMBERSHIPS } = changes;
  const { rows } = await sql<Membership & { isAdded: boolean }>`
    with added as (
      insert into conversation_members (conversation_id, member_id)
      select * from (${add}) additions order by 1, 2
      on conflict do nothing returning conversation_id, member_id
    )
    select *, true as is_added from added
    union all select *, false from (${remove}) removals`.execute(scope.db);
  if (rows.length === 0) return;

  const added = rows.filter(({ isAdded }) => isAdded);
  const removed = rows.filter(({ isAdded }) => !isAdded);
  if (added.length > 0) await insertPendingKeys(scope, added);
  if (removed.length > 0) await deleteMemberships(scope, removed);
  const memberIds = unique(rows.map(({ memberId }) => memberId));
  scope.emit({ organisers: true, memberIds }, 'chat.changed', {});
}
