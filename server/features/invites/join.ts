import { Refusal } from '@salver/core/api/refusal';
import type { Newcomer } from '@salver/core/api/routes/agencies';
import type { InvitePreview } from '@salver/core/api/routes/invites';
import { inviteState } from '@salver/core/rules/invites';
import { HOUR, MINUTE, toInstant, toIso } from '@salver/core/rules/time';
import { sql, type Selectable } from 'kysely';
import type { Invites } from '../../platform/database/tables';
import type { AccountScope, AgencyScope } from '../../platform/scope';
import { returnTry, takeTries } from '../../platform/throttle';
import { recordAudit } from '../audit/record';
import { nameAccount, vouchedAddresses } from '../auth/accounts';
import { releaseAccount } from '../auth/deleteAccount';
import { endFeed } from '../feed';
import { notifyThoseWho } from '../notices/notify';
import { revokeInvites } from './invites';

type InviteRow = Selectable<Invites> & { memberName: string | null };

interface Joiner extends Newcomer {
  accountId: string;
  vouched: string[];
}

/** Only wrong codes count, so a whole crew on one network can join with the right one. */
async function agencyOfCode(scope: AccountScope, code: string): Promise<string> {
  const guesses = [
    { key: `invite guesses ${scope.accountId}`, most: 10, per: 15 * MINUTE },
    { key: `invite guesses ${scope.ip}`, most: 1000, per: HOUR },
  ];
  await takeTries(scope, guesses);
  const agencyId = await scope.agencies.ofInviteCode(code);
  if (!agencyId) throw new Refusal('invite_unknown');
  await returnTry(scope, guesses);
  return agencyId;
}

/** The invite, locked, and whether the account is in its agency already. It refuses one that is over. */
async function readInvite(
  { db, agency, now }: AgencyScope,
  code: string,
  accountId: string,
): Promise<{ invite: InviteRow; joined: boolean }> {
  const invite = await db
    .selectFrom('invites')
    .leftJoin('members', 'members.id', 'invites.memberId')
    .selectAll('invites')
    .select('members.name as memberName')
    .where('code', '=', code)
    .forNoKeyUpdate('invites')
    .executeTakeFirst();
  if (!invite) throw new Refusal('invite_unknown');
  const members = await db
    .selectFrom('members')
    .select(['id', 'accountId', 'active'])
    .where((eb) =>
      eb.or([eb('accountId', '=', accountId), eb.and({ role: 'manager', active: true })]),
    )
    .execute();

  const own = members.find((member) => member.accountId === accountId);
  if (own && invite.memberId && invite.memberId !== own.id) {
    throw new Refusal('invite_for_another', { agency: agency.name });
  }
  if (own && !own.active && !invite.memberId) {
    throw new Refusal('invite_while_inactive', { agency: agency.name });
  }
  // An agency with no manager left has closed.
  const revoked = invite.revokedAt !== null || members.length === 0;
  const state = inviteState({ ...invite, revoked, expiresAt: toInstant(invite.expiresAt) }, now);
  if (!own && state !== 'open') throw new Refusal(`invite_${state}`);
  return { invite, joined: own !== undefined };
}

export async function previewInvite(open: AccountScope, code: string): Promise<InvitePreview> {
  return open.inAgency(await agencyOfCode(open, code), async (scope) => {
    const { invite, joined } = await readInvite(scope, code, open.accountId);
    const { id, name } = scope.agency;
    return { ...invite, agencyName: name, joinedAgencyId: joined ? id : null };
  });
}

/** Somebody who was imported and then follows the team's link must not be on the team twice. */
async function recordWaitingFor(
  { db }: AgencyScope,
  { role }: InviteRow,
  { vouched }: Joiner,
): Promise<string | undefined> {
  const [record, another] = await db
    .selectFrom('members')
    .select('id')
    .where('accountId', 'is', null)
    .where((eb) => eb.and({ role, active: true }))
    .where(sql<boolean>`email = any(${vouched})`)
    .forNoKeyUpdate()
    .execute();
  return another ? undefined : record?.id;
}

async function attach(scope: AgencyScope, memberId: string, joiner: Joiner): Promise<string> {
  const { accountId, language, vouched } = joiner;
  const before = await scope.db
    .selectFrom('members')
    .select(['accountId', 'email'])
    .where('id', '=', memberId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const email = before.email ?? vouched[0];
  const confirmed = email &&
    vouched.includes(email) && { email, emailVerifiedAt: toIso(scope.now) };
  await scope.db
    .updateTable('members')
    .set({ accountId, language, ...confirmed })
    .where('id', '=', memberId)
    .execute();
  await revokeInvites(scope, sql`member_id = ${memberId}`);
  await recordAudit(scope, [{ action: 'account_attached', memberId }]);
  if (before.accountId) {
    // Whoever has the lost sign-in may know the feed's address too.
    await endFeed(scope, memberId);
    await releaseAccount(scope, before.accountId);
  }
  return memberId;
}

async function addMember(
  { db, now }: AgencyScope,
  { role }: InviteRow,
  joiner: Joiner,
): Promise<string> {
  const { accountId, language, memberName: name } = joiner;
  const [email] = joiner.vouched;
  const createdAt = toIso(now);
  const member = await db
    .insertInto('members')
    .values({
      accountId,
      role,
      name,
      language,
      email,
      emailVerifiedAt: email && createdAt,
      createdAt,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return member.id;
}

export async function join(
  open: AccountScope,
  { code, ...newcomer }: Newcomer & { code: string },
): Promise<{ agencyId: string }> {
  const { accountId } = open;
  const agencyId = await agencyOfCode(open, code);
  const joiner = { ...newcomer, accountId, vouched: await vouchedAddresses(open, accountId) };
  await nameAccount(open, newcomer.memberName);
  await open.inAgency(agencyId, async (scope) => {
    const { invite, joined } = await readInvite(scope, code, accountId);
    if (joined) return;
    await scope.db
      .updateTable('invites')
      .set({ uses: invite.uses + 1, sentTo: null })
      .where('id', '=', invite.id)
      .execute();
    const recordId = invite.memberId ?? (await recordWaitingFor(scope, invite, joiner));
    const memberId = await (recordId
      ? attach(scope, recordId, joiner)
      : addMember(scope, invite, joiner));
    await notifyThoseWho(scope, 'manage', [{ kind: 'member_joined', aboutMemberId: memberId }]);
    await scope.announce('membersChanged', { memberIds: [memberId] });
    scope.touch({ organisers: true });
  });
  return { agencyId };
}
