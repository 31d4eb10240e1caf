import { found } from '@salver/core/api/refusal';
import { noticeRoutes } from '@salver/core/api/routes/notices';
import { NOTICE_KEPT_DAYS } from '@salver/core/rules/noticeTopics';
import { DAY, toIso, type Instant } from '@salver/core/rules/time';
import { sql } from 'kysely';
import { handle, type Feature, type Sweep } from '../../platform/feature';
import { deliverMail } from '../../platform/mail/deliverMail';
import { dropMailAbout } from '../../platform/mail/queueMail';
import { confirmAddress, proposeAddress, readContactEmail, saveAddress } from './contactEmail';
import { mailNotices } from './mailNotices';
import { countUnread, listNotices } from './queries';

const keptSince = (now: Instant): string => toIso(now - NOTICE_KEPT_DAYS * DAY);

const forgetOldNotices: Sweep = {
  name: 'forget old notices',
  due: (database, now) =>
    database
      .selectFrom('notices')
      .select('agencyId')
      .distinct()
      .where('createdAt', '<', keptSince(now)),
  async run({ db, now }) {
    await db.deleteFrom('notices').where('createdAt', '<', keptSince(now)).execute();
  },
};

export const notices: Feature = {
  routes: handle(noticeRoutes, {
    'GET /notices': (scope, { query }) => listNotices(scope, query),
    'GET /notices/unread': (scope) => countUnread(scope, scope.accountId),
    'GET /account/unread': async ({ agencies, inAgency, accountId }) => {
      const counts: Record<string, number> = {};
      for (const agencyId of await agencies.ofAccount(accountId)) {
        counts[agencyId] = (
          await inAgency(agencyId, (scope) => countUnread(scope, accountId))
        ).count;
      }
      return { counts };
    },
    'POST /notices/:noticeId/read': async ({ db, member, now, touch }, { params }) => {
      found(
        await db
          .updateTable('notices')
          .set({ readAt: toIso(now) })
          .where((eb) => eb.and({ id: params.noticeId, memberId: member.id }))
          .returning('id')
          .executeTakeFirst(),
      );
      touch({ memberIds: [member.id] });
    },
    'POST /notices/read': async ({ db, member, now, touch }) => {
      await db
        .updateTable('notices')
        .set({ readAt: toIso(now) })
        .where('memberId', '=', member.id)
        .where('readAt', 'is', null)
        .execute();
      touch({ memberIds: [member.id] });
    },
    'GET /me/mail-topics': ({ db, member }) =>
      db
        .selectFrom('members')
        .select([
          'mutedTopics as muted',
          sql<boolean>`notification_consent_at is not null`.as('consent'),
        ])
        .where('id', '=', member.id)
        .executeTakeFirstOrThrow(),
    'PUT /me/mail-topics': async ({ db, member }, { body: { topic, enabled } }) => {
      await db
        .updateTable('members')
        .set({
          mutedTopics: sql`array_remove(muted_topics, ${topic}) || ${enabled ? [] : [topic]}::text[]`,
        })
        .where('id', '=', member.id)
        .execute();
    },
    'GET /me/email': readContactEmail,
    'PUT /me/email': (scope, { body }) => proposeAddress(scope, body.email),
    'POST /me/email/confirm': async (scope, { body }) =>
      confirmAddress(scope, body.email, body.code),
    'DELETE /me/email': (scope) => saveAddress(scope, scope.member.id, null, false),
  }),
  reactions: { memberErasing: (scope, { memberId }) => dropMailAbout(scope, memberId) },
  sweeps: [mailNotices, forgetOldNotices],
  chores: [{ name: 'deliver mail', run: deliverMail }],
};
