import { invalidField } from '@salver/core/api/refusal';
import type { BodyOf, ResponseOf } from '@salver/core/api/table';
import { LINK_CODE_TTL } from '@salver/core/rules/chat';
import { toIso } from '@salver/core/rules/time';
import type { Sweep } from '../../platform/feature';
import type { MemberScope } from '../../platform/scope';

export async function saveDeviceLink(
  { db, member, now }: MemberScope,
  link: BodyOf<'PUT /chat/device-link'>,
): Promise<void> {
  const values = { ...link, expiresAt: toIso(now + LINK_CODE_TTL) };
  await db
    .insertInto('deviceLinks')
    .values({ ...values, memberId: member.id })
    .onConflict((conflict) => conflict.columns(['memberId', 'agencyId']).doUpdateSet(values))
    .execute();
}

export async function deleteDeviceLink({ db, member }: MemberScope): Promise<void> {
  await db.deleteFrom('deviceLinks').where('memberId', '=', member.id).execute();
}

export async function claimDeviceLink(
  scope: MemberScope,
  lookupKey: string,
): Promise<ResponseOf<'POST /chat/device-link/claim'>> {
  const { db, member, now } = scope;
  const link = await db
    .deleteFrom('deviceLinks')
    .where('memberId', '=', member.id)
    .where('lookupKey', '=', lookupKey)
    .where('expiresAt', '>', toIso(now))
    .returning(['nonce', 'cipherText'])
    .executeTakeFirst();
  if (!link) throw invalidField('code', 'link_code_unknown');
  scope.emit({ memberIds: [member.id] }, 'chat.linked', {});
  return link;
}

export const deleteExpiredDeviceLinks: Sweep = {
  name: 'delete expired device links',
  due: (db, now) =>
    db.selectFrom('deviceLinks').select('agencyId').where('expiresAt', '<=', toIso(now)),
  async run({ db, now }) {
    await db.deleteFrom('deviceLinks').where('expiresAt', '<=', toIso(now)).execute();
  },
};
