import { meRoutes, type Membership } from '@salver/core/api/routes/me';
import { handle, type Feature } from '../../platform/feature';
import type { AgencyScope } from '../../platform/scope';

async function membershipsIn(
  { db, agency }: AgencyScope,
  accountId: string,
): Promise<Membership[]> {
  const members = await db
    .selectFrom('members')
    .select(['id', 'name', 'role', 'active', 'language', 'onboardedAt', 'locationConsentAt'])
    .where('accountId', '=', accountId)
    .execute();
  return members.map(({ onboardedAt, locationConsentAt, ...member }) => ({
    agency,
    member: {
      ...member,
      onboarded: onboardedAt !== null,
      locationConsent: locationConsentAt !== null,
    },
  }));
}

export const me: Feature = {
  routes: handle(meRoutes, {
    'GET /me': async ({ shared, agencies, inAgency, accountId }) => {
      const account = await shared
        .selectFrom('accounts')
        .select(['id', 'name'])
        .where('id', '=', accountId)
        .executeTakeFirstOrThrow();
      const memberships: Membership[] = [];
      for (const agencyId of await agencies.ofAccount(accountId)) {
        memberships.push(...(await inAgency(agencyId, (scope) => membershipsIn(scope, accountId))));
      }
      return { account, memberships };
    },
    'PUT /me/language': async ({ db, member }, { body }) => {
      await db.updateTable('members').set(body).where('id', '=', member.id).execute();
    },
  }),
  reactions: {
    // A socket's rooms follow the role that it was admitted with.
    async membersChanged(scope, { memberIds }) {
      scope.emit({ memberIds }, 'changed', {});
      scope.closeSockets({ memberIds });
    },
  },
};
