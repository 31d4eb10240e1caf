import { agencyRoutes } from '@salver/core/api/routes/agencies';
import { DAY, toIso } from '@salver/core/rules/time';
import { handle, type Feature } from '../../platform/feature';
import { CALLER_COLUMNS } from '../../platform/scope';
import { takeTries } from '../../platform/throttle';
import { nameAccount, vouchedAddresses } from '../auth/accounts';
import { saveConsent } from '../privacy/consent';
import { listRegions } from './regions';
import { changeAgency, readAgency } from './settings';

const AGENCIES_A_DAY = 20;

export const agencies: Feature = {
  routes: handle(agencyRoutes, {
    'POST /agencies': async (open, { body: { memberName, language, mailNotices, ...agency } }) => {
      const { accountId, sessionId } = open;
      await takeTries(open, [{ key: `agencies ${accountId}`, most: AGENCIES_A_DAY, per: DAY }]);
      await nameAccount(open, memberName);
      const [email] = await vouchedAddresses(open, accountId);
      const createdAt = toIso(open.now);
      return open.inNewAgency({ ...agency, createdAt }, async (scope) => {
        const member = await scope.db
          .insertInto('members')
          .values({
            accountId,
            role: 'manager',
            name: memberName,
            language,
            email,
            emailVerifiedAt: email && createdAt,
            onboardedAt: createdAt,
            createdAt,
          })
          .returning(CALLER_COLUMNS)
          .executeTakeFirstOrThrow();
        if (mailNotices) {
          await saveConsent({ ...scope, accountId, sessionId, member }, { notifications: true });
        }
        await scope.announce('membersChanged', { memberIds: [member.id] });
        return { agencyId: scope.agency.id };
      });
    },
    'GET /agency': readAgency,
    'PATCH /agency': (scope, { body }) => changeAgency(scope, body),
    'GET /regions': async (_, { query }) => listRegions(query),
  }),
};
