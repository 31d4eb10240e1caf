import type { ContactEmail } from '@salver/core/api/routes/notices';
import { DAY, toIso } from '@salver/core/rules/time';
import type { Afterwards } from '../../platform/feature';
import type { AgencyScope, MemberScope } from '../../platform/scope';
import { takeTries } from '../../platform/throttle';
import { vouchedAddresses } from '../auth/accounts';
import { mailCode, spendCode } from '../auth/mailedCodes';

const CODES_A_DAY = 20;

export async function saveAddress(
  scope: AgencyScope,
  memberId: string,
  email: string | null,
  confirmed: boolean,
): Promise<void> {
  await scope.db
    .updateTable('members')
    .set({ email, emailVerifiedAt: confirmed ? toIso(scope.now) : null })
    .where('id', '=', memberId)
    .where('erasedAt', 'is', null)
    .execute();
  scope.touch({ organisers: true, memberIds: [memberId] });
}

export async function readContactEmail({
  db,
  member,
  accountId,
}: MemberScope): Promise<Afterwards<ContactEmail>> {
  const { email, emailVerifiedAt } = await db
    .selectFrom('members')
    .select(['email', 'emailVerifiedAt'])
    .where('id', '=', member.id)
    .executeTakeFirstOrThrow();
  return async (open) => ({
    email,
    confirmed: emailVerifiedAt !== null,
    vouched: await vouchedAddresses(open, accountId),
  });
}

/** The address in use stays so until a new one is confirmed. Without mail, a new one is kept unconfirmed. */
export async function proposeAddress(
  scope: MemberScope,
  email: string,
): Promise<Afterwards<{ codeSent: boolean }>> {
  const { agency, member, settings } = scope;
  const readCurrent = await readContactEmail(scope);
  return async (open) => {
    const current = await readCurrent(open);
    const known = current.vouched.includes(email) || (current.confirmed && current.email === email);
    if (known || !settings.mail) {
      await open.inAgency(agency.id, (inner) => saveAddress(inner, member.id, email, known));
      return { codeSent: false };
    }
    await takeTries(open, [{ key: `address codes ${member.id}`, most: CODES_A_DAY, per: DAY }]);
    await mailCode(open, { email, memberId: member.id }, member.language);
    return { codeSent: true };
  };
}

/** It runs after the member's transaction, whose rollback would otherwise forget a wrong try. */
export const confirmAddress =
  ({ agency, member }: MemberScope, email: string, code: string): Afterwards<void> =>
  async (open) => {
    await spendCode(open, { email, memberId: member.id }, code);
    await open.inAgency(agency.id, (scope) => saveAddress(scope, member.id, email, true));
  };
