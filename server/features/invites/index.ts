import { Refusal } from '@salver/core/api/refusal';
import { inviteRoutes } from '@salver/core/api/routes/invites';
import { DAY, toIso } from '@salver/core/rules/time';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import { handle, type Feature, type Sweep } from '../../platform/feature';
import { createInvite, listOpenInvites, personalInvite, revokeInvites } from './invites';
import { join, previewInvite } from './join';
import { inviteEveryone, listUninvitedMembers, mailInvite } from './mailInvites';

/** For this long, a latecomer is told that the invite has expired rather than that it is unknown. */
const EXPIRED_INVITES_KEPT = 30 * DAY;

const forgetOldInvites: Sweep = {
  name: 'forget old invites',
  due: (database, now) =>
    database
      .selectFrom('invites')
      .select('agencyId')
      .distinct()
      .where('expiresAt', '<', toIso(now - EXPIRED_INVITES_KEPT)),
  async run({ db, now }) {
    await db
      .deleteFrom('invites')
      .where('expiresAt', '<', toIso(now - EXPIRED_INVITES_KEPT))
      .execute();
  },
};

export const invites: Feature = {
  routes: handle(inviteRoutes, {
    'GET /invites': async (scope, { query: { limit } }) => {
      const rows = await listOpenInvites(scope, { limit: limit + 1 });
      return {
        invites: rows.slice(0, limit),
        more: rows.length > limit,
        uninvited: scope.settings.mail ? (await listUninvitedMembers(scope)).length : 0,
      };
    },
    'POST /invites': (scope, { body }) => createInvite(scope, body),
    'POST /members/:memberId/invite': (scope, { params }) => personalInvite(scope, params.memberId),
    'POST /invites/:inviteId/mail': (scope, { params, body }) =>
      mailInvite(scope, params.inviteId, body.email),
    'POST /invites/everyone': inviteEveryone,
    'DELETE /invites/:inviteId': async (scope, { params }) => {
      if ((await revokeInvites(scope, sql`id = ${params.inviteId}`)) === 0)
        throw new Refusal('not_found');
    },
    'GET /join/:code': (scope, { params }) => previewInvite(scope, params.code),
    'POST /join': (scope, { body }) => join(scope, body),
  }),
  reactions: {
    // An invite to a record would otherwise grant whatever role the record has since been given.
    async membersChanged(scope, { memberIds }) {
      await revokeInvites(
        scope,
        sql`${isAnyOf('memberId', memberIds)}
          and role <> (select role from members where members.id = invites.member_id)`,
      );
    },
    async memberErasing({ db }, { memberId }) {
      const address = db.selectFrom('members').select('email').where('id', '=', memberId);
      await db
        .deleteFrom('invites')
        .where((eb) => eb('memberId', '=', memberId).or('sentTo', '=', address))
        .execute();
    },
  },
  sweeps: [forgetOldInvites],
};
