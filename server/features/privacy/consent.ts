import type { ConsentChoices } from '@salver/core/api/routes/people';
import { toIso } from '@salver/core/rules/time';
import type { MemberScope } from '../../platform/scope';

type Kind = keyof ConsentChoices;

const COLUMNS = { location: 'locationConsentAt', notifications: 'notificationConsentAt' } as const;

export const readConsent = ({ db, member }: MemberScope): Promise<Record<Kind, string | null>> =>
  db
    .selectFrom('members')
    .select(['locationConsentAt as location', 'notificationConsentAt as notifications'])
    .where('id', '=', member.id)
    .executeTakeFirstOrThrow();

/** Records each choice that differs from what holds, so that consent keeps its first time. */
export async function saveConsent(
  { db, member, now }: MemberScope,
  choices: ConsentChoices,
): Promise<void> {
  const at = toIso(now);
  for (const [kind, given] of Object.entries(choices) as [Kind, boolean][]) {
    const changed = await db
      .updateTable('members')
      .set(COLUMNS[kind], given ? at : null)
      .where('id', '=', member.id)
      .where(COLUMNS[kind], given ? 'is' : 'is not', null)
      .returning('id as memberId')
      .executeTakeFirst();
    if (changed)
      await db
        .insertInto('consents')
        .values({ ...changed, kind, given, at })
        .execute();
  }
}
