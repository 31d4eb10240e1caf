import { found } from '@salver/core/api/refusal';
import { rolesWith } from '@salver/core/rules/permissions';
import { sql, type RawBuilder } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope, MemberScope } from '../../platform/scope';
import { updateMemberships } from './membership';
import { emitChatChanged } from './queries';

/**
 * Sets the members of event groups to the organisers and the booked workers who have an account.
 * `filter` is a condition on `event_id` or `member_id` that limits the rows considered.
 */
function syncMemberships(scope: AgencyScope, filter: RawBuilder<unknown>): Promise<void> {
  const expected = sql`
    select conversation_id, member_id from (
      select c.id as conversation_id, c.event_id, members.id as member_id
      from conversations c, members
      where members.role = any(${rolesWith('organise')}) and active and account_id is not null
      union all
      select c.id, c.event_id, members.id
      from conversations c
      join shifts on shifts.event_id = c.event_id
      join assignments on assignments.shift_id = shifts.id and state = 'accepted'
      join members on members.id = assignments.member_id and active and account_id is not null
    ) expected where event_id is not null and ${filter}`;
  const actual = sql`
    select conversation_id, member_id
    from conversation_members join conversations on id = conversation_id
    where event_id is not null and ${filter}`;
  return updateMemberships(scope, {
    add: sql`${expected} except ${actual}`,
    remove: sql`${actual} except ${expected}`,
  });
}

/** `eventIds` is an SQL array expression. A draft gets no group, since workers must not see it. */
async function syncEventGroups(scope: AgencyScope, eventIds: RawBuilder<unknown>): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    with published as (select id from events where id = any(${eventIds}) and status <> 'draft'),
    created as (
      insert into conversations (type, event_id)
      select 'group', id from published
      where not exists (select from conversations where event_id = published.id)
      order by id on conflict do nothing
    )
    select id from published`.execute(scope.db);
  const publishedIds = rows.map(({ id }) => id);
  if (publishedIds.length > 0) await syncMemberships(scope, isAnyOf('eventId', publishedIds));
}

export const syncGroupsForShifts = (scope: AgencyScope, shiftIds: string[]): Promise<void> =>
  syncEventGroups(scope, sql`array(select event_id from shifts where ${isAnyOf('id', shiftIds)})`);

export const syncGroupsForMembers = (scope: AgencyScope, memberIds: string[]): Promise<void> =>
  syncMemberships(scope, isAnyOf('memberId', memberIds));

export async function syncGroupsForEvents(scope: AgencyScope, eventIds: string[]): Promise<void> {
  await syncEventGroups(scope, sql`${eventIds}::uuid[]`);
  // A group shows its event's name and date, which may have changed.
  const rows = await scope.db
    .selectFrom('conversations')
    .innerJoin('conversationMembers', 'conversationId', 'id')
    .select('memberId')
    .distinct()
    .where(isAnyOf('eventId', eventIds))
    .execute();
  const memberIds = rows.map(({ memberId }) => memberId);
  emitChatChanged(scope, memberIds);
}

export async function getEventGroup(scope: MemberScope, eventId: string): Promise<{ id: string }> {
  await syncEventGroups(scope, sql`${[eventId]}::uuid[]`);
  return found(
    await scope.db
      .selectFrom('conversations')
      .innerJoin('conversationMembers', 'conversationId', 'id')
      .select('id')
      .where('eventId', '=', eventId)
      .where('memberId', '=', scope.member.id)
      .executeTakeFirst(),
  );
}
