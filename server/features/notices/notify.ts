import type { Facts } from '@salver/core/api/refusal';
import { chunks, unique } from '@salver/core/collections';
import type { NoticeKind } from '@salver/core/notices';
import { rolesWith, type Permission } from '@salver/core/rules/permissions';
import { toIso } from '@salver/core/rules/time';
import { json, ROWS_PER_INSERT } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';

/** A notice holds ids, dates and numbers: never a name or anybody's words. */
export interface NewNotice {
  memberId: string;
  kind: NoticeKind;
  shiftId?: string;
  aboutMemberId?: string;
  facts?: Facts;
}

/** Stores notices in this transaction. Their members' screens reload once it commits. */
export async function notify(scope: AgencyScope, notices: NewNotice[]): Promise<void> {
  if (notices.length === 0) return;
  const createdAt = toIso(scope.now);
  for (const batch of chunks(notices, ROWS_PER_INSERT)) {
    const rows = batch.map(({ facts = {}, ...notice }) => ({
      ...notice,
      facts: json(facts),
      createdAt,
      toMail: scope.settings.mail !== undefined,
    }));
    await scope.db.insertInto('notices').values(rows).execute();
  }
  const memberIds = unique(notices.map((notice) => notice.memberId));
  scope.touch({ memberIds });
  scope.emit({ memberIds }, 'notice.new', { agencyId: scope.agency.id });
}

/** Gives the notices to every active member with the permission, except the one who is acting. */
export async function notifyThoseWho(
  scope: AgencyScope,
  permission: Permission,
  notices: Omit<NewNotice, 'memberId'>[],
): Promise<void> {
  if (notices.length === 0) return;
  const members = await scope.db
    .selectFrom('members')
    .select('id')
    .where('role', 'in', rolesWith(permission))
    .where('active', '=', true)
    .execute();
  const others = members.filter(({ id }) => id !== scope.member?.id);
  await notify(
    scope,
    others.flatMap(({ id }) => notices.map((notice) => ({ ...notice, memberId: id }))),
  );
}
