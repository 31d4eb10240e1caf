import { Refusal } from '@salver/core/api/refusal';
import type { ChatContact } from '@salver/core/api/routes/chatSchemas';
import type { BodyOf } from '@salver/core/api/table';
import { unique } from '@salver/core/collections';
import { canMessageDirectly, MAX_GROUP_SIZE } from '@salver/core/rules/chat';
import { can, ROLES } from '@salver/core/rules/permissions';
import { toIso } from '@salver/core/rules/time';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { MemberScope } from '../../platform/scope';
import { updateMemberships, type MembershipQuery } from './membership';
import { emitChatChanged, getOwnConversation, listMembers } from './queries';

const selectMemberships = (conversationId: string, memberIds: readonly string[]): MembershipQuery =>
  sql`select ${conversationId}::uuid, unnest(${unique(memberIds)}::uuid[])`;

function selectContacts({ db, member }: MemberScope) {
  const roles = ROLES.filter((role) => canMessageDirectly(member, { role, active: true }));
  return db
    .selectFrom('members')
    .select(['id', 'name', 'role', 'accountId'])
    .where('active', '=', true)
    .where('role', 'in', roles)
    .where('id', '<>', member.id);
}

export const listContacts = (scope: MemberScope): Promise<ChatContact[]> =>
  selectContacts(scope)
    .select(sql<string>`case when role = 'worker' then home_area else '' end`.as('homeArea'))
    .where('accountId', 'is not', null)
    .orderBy('foldedName')
    .execute();

async function requireContacts(scope: MemberScope, memberIds: readonly string[]): Promise<void> {
  const contacts = await selectContacts(scope).where(isAnyOf('id', memberIds)).execute();
  if (contacts.length < unique(memberIds).length) throw new Refusal('not_found');
  const withoutAccount = contacts.find(({ accountId }) => accountId === null);
  if (withoutAccount) throw new Refusal('chat_not_signed_in', { name: withoutAccount.name });
}

export async function getOrCreateDirectConversation(
  scope: MemberScope,
  peerId: string,
): Promise<{ id: string }> {
  const { db, member } = scope;
  await requireContacts(scope, [peerId]);
  const memberPair = [member.id, peerId].sort();
  await db
    .insertInto('conversations')
    .values({ type: 'direct', memberPair })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { id } = await db
    .selectFrom('conversations')
    .select('id')
    .where('memberPair', '=', sql.val(memberPair))
    .executeTakeFirstOrThrow();
  await updateMemberships(scope, { add: selectMemberships(id, memberPair) });
  return { id };
}

export async function createGroup(
  scope: MemberScope,
  { name, memberIds }: BodyOf<'POST /conversations'>,
): Promise<{ id: string }> {
  const { id } = await scope.db
    .insertInto('conversations')
    .values({ type: 'group', name, lastActivityAt: toIso(scope.now) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await updateMemberships(scope, { add: selectMemberships(id, [scope.member.id]) });
  await updateGroup(scope, id, { add: memberIds });
  return { id };
}

/** Locks a custom group and returns its member ids. Refuses for any other conversation. */
async function lockCustomGroup(scope: MemberScope, id: string): Promise<string[]> {
  const { type, eventId } = await getOwnConversation(scope, id, 'write');
  if (type === 'direct' || eventId) throw new Refusal('chat_not_editable');
  const members = await listMembers(scope, id);
  return members.map((member) => member.id);
}

export async function updateGroup(
  scope: MemberScope,
  id: string,
  { name, add = [], remove = [] }: BodyOf<'PATCH /conversations/:conversationId'>,
): Promise<void> {
  const { db, member } = scope;
  const currentIds = new Set(await lockCustomGroup(scope, id));
  const addedIds = add.filter((memberId) => !currentIds.has(memberId));
  await requireContacts(scope, addedIds);
  if (!remove.every((memberId) => currentIds.has(memberId))) throw new Refusal('not_found');
  if (name) await db.updateTable('conversations').set({ name }).where('id', '=', id).execute();
  await updateMemberships(scope, {
    add: selectMemberships(id, addedIds),
    remove: selectMemberships(id, remove),
  });
  emitChatChanged(scope, [...currentIds]);

  const members = await listMembers(scope, id);
  if (members.length === 0) {
    await db.deleteFrom('conversations').where('id', '=', id).execute();
    return;
  }
  if (members.length > MAX_GROUP_SIZE) {
    throw new Refusal('chat_group_full', { limit: MAX_GROUP_SIZE });
  }
  const hasOrganiser = members.some((other) => can(other, 'organise'));
  if (can(member, 'organise') && !hasOrganiser) throw new Refusal('chat_needs_organiser');
}

export async function deleteGroup(scope: MemberScope, id: string): Promise<void> {
  const memberIds = await lockCustomGroup(scope, id);
  await scope.db.deleteFrom('conversations').where('id', '=', id).execute();
  emitChatChanged(scope, memberIds);
}
