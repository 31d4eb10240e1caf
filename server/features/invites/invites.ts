import { randomInt } from 'node:crypto';
import { found, Refusal } from '@salver/core/api/refusal';
import type { Invite } from '@salver/core/api/routes/invites';
import type { ResponseOf } from '@salver/core/api/table';
import { INVITE_ALPHABET, INVITE_LENGTH, INVITE_LIFE } from '@salver/core/rules/invites';
import { toIso } from '@salver/core/rules/time';
import { screenUrl } from '@salver/core/screens';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { Invites } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';

type NewInvite = Pick<Insertable<Invites>, 'role' | 'memberId' | 'maxUses' | 'sentTo'>;

export type CreatedInvite = Omit<Invite, 'memberName'>;

const buildInviteUrl = ({ settings }: AgencyScope, code: string): string =>
  settings.appUrl + screenUrl('Join', { code });

const newCode = (): string =>
  Array.from(
    { length: INVITE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');

/** `inviteState` is `open`, as a condition on the invites table. */
export const isOpen = ({ now }: AgencyScope): RawBuilder<boolean> =>
  sql`invites.uses < invites.max_uses and invites.revoked_at is null and invites.expires_at > ${toIso(now)}`;

export async function listOpenInvites(
  scope: AgencyScope,
  { ids, memberId, limit }: { ids?: string[]; memberId?: string; limit?: number } = {},
): Promise<Invite[]> {
  let query = scope.db
    .selectFrom('invites')
    .selectAll('invites')
    .select((eb) =>
      eb
        .selectFrom('members')
        .select('name')
        .whereRef('members.id', '=', 'invites.memberId')
        .as('memberName'),
    )
    .where(isOpen(scope))
    .orderBy(sql`invites.member_id is null`, 'desc')
    .orderBy('invites.createdAt', 'desc')
    .orderBy('memberName')
    .orderBy('invites.id');
  if (ids) query = query.where(isAnyOf('invites.id', ids));
  if (memberId) query = query.where('invites.memberId', '=', memberId);
  if (limit) query = query.limit(limit);
  return (await query.execute()).map((row) => ({ ...row, url: buildInviteUrl(scope, row.code) }));
}

export async function createInvites(
  scope: AgencyScope,
  invites: NewInvite[],
): Promise<CreatedInvite[]> {
  if (invites.length === 0) return [];
  const times = { createdAt: toIso(scope.now), expiresAt: toIso(scope.now + INVITE_LIFE) };
  const rows = await scope.db
    .insertInto('invites')
    .values(invites.map((invite) => ({ ...invite, ...times, code: newCode() })))
    .returningAll()
    .execute();
  return rows.map((row) => ({ ...row, url: buildInviteUrl(scope, row.code) }));
}

export async function createInvite(scope: AgencyScope, invite: NewInvite): Promise<Invite> {
  const ids = (await createInvites(scope, [invite])).map(({ id }) => id);
  return found((await listOpenInvites(scope, { ids }))[0]);
}

export async function personalInvite(
  scope: AgencyScope,
  memberId: string,
): Promise<ResponseOf<'POST /members/:memberId/invite'>> {
  const { role, email, accountId } = found(
    await scope.db
      .selectFrom('members')
      .select(['role', 'email', 'accountId'])
      .where('id', '=', memberId)
      .where('erasedAt', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
  if (role === 'manager') throw new Refusal('invite_for_manager');
  const [existing] = await listOpenInvites(scope, { memberId });
  const invite = existing ?? (await createInvite(scope, { role, memberId }));
  return { invite, email, signedInBefore: accountId !== null };
}

/** Revokes the invites that meet the condition, and tells how many there were. */
export async function revokeInvites(
  scope: AgencyScope,
  condition: RawBuilder<boolean>,
): Promise<number> {
  const revoked = await scope.db
    .updateTable('invites')
    .set({ revokedAt: toIso(scope.now), sentTo: null })
    .where(condition)
    .returning('id')
    .execute();
  return revoked.length;
}
