import { rolesWith } from '@salver/core/rules/permissions';
import { sql } from 'kysely';
import type { AgencyScope } from '../../platform/scope';

/**
 * Deletes the pending keys of inactive versions that no organiser holds or awaits, as after the only
 * organiser's key reset. Nobody could wrap them, so their messages are also marked as read.
 */
export async function deleteUnobtainableKeys(
  { db }: AgencyScope,
  conversationIds: string[],
): Promise<void> {
  await sql`
    with deleted as (
      delete from conversation_keys pending using conversations c
      where c.id = pending.conversation_id and c.id = any(${conversationIds})
        and pending.cipher_text is null
        and (pending.version < c.key_version or not c.key_active)
        and not exists (
          select from conversation_keys other
          where (other.conversation_id, other.version) = (pending.conversation_id, pending.version)
            and other.member_id = any(array(
              select id from members where role = any(${rolesWith('organise')}))))
      returning conversation_id, member_id, version
    )
    update conversation_members own set read_position = unreadable.position
    from (
      select conversation_id, member_id, max(position) as position
      from deleted join messages using (conversation_id)
      where key_version = version group by conversation_id, member_id
    ) unreadable
    where (own.conversation_id, own.member_id) = (unreadable.conversation_id, unreadable.member_id)
      and own.read_position < unreadable.position`.execute(db);
}
