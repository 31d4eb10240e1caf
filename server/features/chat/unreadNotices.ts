import { UNREAD_NOTICE_DELAY, UNREAD_NOTICE_REPEAT_INTERVAL } from '@salver/core/rules/chat';
import { toIso } from '@salver/core/rules/time';
import { sql } from 'kysely';
import type { Sweep } from '../../platform/feature';
import type { AgencyScope, MemberScope } from '../../platform/scope';
import { notify } from '../notices/notify';

interface UnreadRow {
  conversationId: string;
  memberId: string;
  senderId: string;
}

/** Returns the conversations to check, and reschedules those that have messages after `cutoff`. */
async function claimDueConversations({ db }: AgencyScope, cutoff: string): Promise<string[]> {
  const rows = await db
    .updateTable('conversations')
    .set({ uncheckedSince: sql`case when last_activity_at > ${cutoff} then last_activity_at end` })
    .where('uncheckedSince', '<=', cutoff)
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}

/** Records and returns the members to notify of an unread message that was sent by `cutoff`. */
async function claimUnreadMembers(
  { db, now }: AgencyScope,
  conversationIds: string[],
  cutoff: string,
): Promise<UnreadRow[]> {
  const { rows } = await sql<UnreadRow>`
    with unread as (
      select cm.conversation_id, cm.member_id, latest.position, latest.sender_id
      from conversation_members cm
      join members on members.id = cm.member_id and members.active
      cross join lateral (
        select position, sender_id from messages
        where conversation_id = cm.conversation_id and sender_id <> cm.member_id
          and position > greatest(cm.read_position, cm.notified_position) and sent_at <= ${cutoff}
        order by position desc limit 1
      ) latest
      where cm.conversation_id = any(${conversationIds}) and (
        cm.notified_position <= cm.read_position
        or cm.notified_at <= ${toIso(now - UNREAD_NOTICE_REPEAT_INTERVAL)})
    )
    update conversation_members cm
    set notified_position = unread.position, notified_at = ${toIso(now)}
    from unread
    where (cm.conversation_id, cm.member_id) = (unread.conversation_id, unread.member_id)
    returning cm.conversation_id, cm.member_id, unread.sender_id`.execute(db);
  return rows;
}

/** A notice is also e-mailed, so it reaches a member whose app is closed. */
export const createUnreadNotices: Sweep = {
  name: 'create unread message notices',
  due: (db, now) =>
    db
      .selectFrom('conversations')
      .select('agencyId')
      .where('uncheckedSince', '<=', toIso(now - UNREAD_NOTICE_DELAY)),
  async run(scope) {
    const cutoff = toIso(scope.now - UNREAD_NOTICE_DELAY);
    const conversationIds = await claimDueConversations(scope, cutoff);
    const rows = await claimUnreadMembers(scope, conversationIds, cutoff);
    await notify(
      scope,
      rows.map(({ conversationId, memberId, senderId }) => ({
        kind: 'unread_message',
        memberId,
        aboutMemberId: senderId,
        facts: { conversationId },
      })),
    );
  },
};

/** Marks the caller's notices about a conversation as read, once they have read it. */
export async function dismissUnreadNotices(
  scope: MemberScope,
  conversationId: string,
): Promise<void> {
  const { db, member, now } = scope;
  const { numUpdatedRows } = await db
    .updateTable('notices')
    .set({ readAt: toIso(now), toMail: false })
    .where('memberId', '=', member.id)
    .where('readAt', 'is', null)
    .where(sql`facts->>'conversationId'`, '=', conversationId)
    .executeTakeFirst();
  if (numUpdatedRows > 0) scope.touch({ memberIds: [member.id] });
}
