import { found } from '@salver/core/api/refusal';
import { chunks } from '@salver/core/collections';
import { voiceFor } from '@salver/core/locales/voice';
import { writeInviteCode } from '@salver/core/rules/invites';
import type { Role } from '@salver/core/rules/permissions';
import { DAY, localDate, toInstant } from '@salver/core/rules/time';
import { sql } from 'kysely';
import { ROWS_PER_INSERT } from '../../platform/database/sql';
import { queueMail, requireMail, type Mail } from '../../platform/mail/queueMail';
import type { MemberScope } from '../../platform/scope';
import { takeTries } from '../../platform/throttle';
import { createInvites, isOpen, listOpenInvites, type CreatedInvite } from './invites';

/** As many people as one staff file may hold. */
const MAILS_A_DAY = 10_000;

function buildInviteMail({ agency, member }: MemberScope, invite: CreatedInvite): Mail {
  const { t, format, language } = voiceFor(member.language);
  const expiresAt = toInstant(invite.expiresAt);
  const values = { agency: agency.name, date: format.date(localDate(expiresAt, agency.timeZone)) };
  return {
    expiresAt,
    concerns: invite.memberId ? [invite.memberId] : [],
    letter: {
      to: found(invite.sentTo),
      language,
      subject: t('mail.invite.subject', values),
      heading: t('mail.invite.subject', values),
      paragraph: t(
        invite.role === 'worker' ? 'mail.invite.worker' : 'mail.invite.coordinator',
        values,
      ),
      code: writeInviteCode(invite.code),
      button: { label: t('mail.invite.button'), url: invite.url },
      footnote: t('mail.invite.footnote', values),
    },
  };
}

async function mailInvites(scope: MemberScope, invites: CreatedInvite[]): Promise<void> {
  const limit = { key: `invite mails ${scope.accountId}`, most: MAILS_A_DAY, per: DAY };
  await takeTries(scope, [limit], invites.length);
  await queueMail(
    scope,
    invites.map((invite) => buildInviteMail(scope, invite)),
  );
}

export async function mailInvite(
  scope: MemberScope,
  inviteId: string,
  sentTo: string,
): Promise<void> {
  const invite = found((await listOpenInvites(scope, { ids: [inviteId] }))[0]);
  requireMail(scope.settings);
  await takeTries(scope, [{ key: `invites ${scope.accountId} ${sentTo}`, most: 10, per: DAY }]);
  if (invite.maxUses === 1) {
    await scope.db.updateTable('invites').set({ sentTo }).where('id', '=', inviteId).execute();
  }
  await mailInvites(scope, [{ ...invite, sentTo }]);
}

/** Lists active members with an address, no account and no open invite sent to that address. */
export const listUninvitedMembers = (
  scope: MemberScope,
): Promise<{ memberId: string; role: Role; sentTo: string | null }[]> =>
  scope.db
    .selectFrom('members')
    .select(['id as memberId', 'role', 'email as sentTo'])
    .where('accountId', 'is', null)
    .where('email', 'is not', null)
    .where('active', '=', true)
    .where('role', '<>', 'manager')
    .where(
      // NOT IN is hashed once. After a bulk insert, stale statistics plan NOT EXISTS as a nested loop.
      sql<boolean>`(members.id, members.email) not in (select member_id, sent_to from invites
        where member_id is not null and sent_to is not null and ${isOpen(scope)})`,
    )
    .limit(MAILS_A_DAY)
    .execute();

export async function inviteEveryone(scope: MemberScope): Promise<{ sent: number }> {
  requireMail(scope.settings);
  // Two managers who tap at once must not mail everybody twice.
  await scope.db.selectFrom('agencies').select('id').forNoKeyUpdate().execute();
  const people = await listUninvitedMembers(scope);
  for (const batch of chunks(people, ROWS_PER_INSERT)) {
    await mailInvites(scope, await createInvites(scope, batch));
  }
  return { sent: people.length };
}
