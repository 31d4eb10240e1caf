import { found } from '@salver/core/api/refusal';
import { requestLine } from '@salver/core/api/route';
import { feedRoutes } from '@salver/core/api/routes/feed';
import { toIso } from '@salver/core/rules/time';
import { handle, type Feature } from '../../platform/feature';
import { CALLER_COLUMNS, type AgencyScope, type MemberScope } from '../../platform/scope';
import { randomToken } from '../../platform/secrets';
import { buildFeed } from './buildFeed';

const FEED = 'GET /feeds/:token/shifts.ics';

async function readFeed({ db, member, settings }: MemberScope): Promise<{ url: string | null }> {
  const params = await db
    .selectFrom('calendarFeeds')
    .select('token')
    .where('memberId', '=', member.id)
    .executeTakeFirst();
  return { url: params ? settings.publicUrl + requestLine(FEED, { params }).url : null };
}

export async function endFeed({ db }: AgencyScope, memberId: string): Promise<void> {
  await db.deleteFrom('calendarFeeds').where('memberId', '=', memberId).execute();
}

export const feed: Feature = {
  routes: handle(feedRoutes, {
    'GET /me/feed': readFeed,
    'POST /me/feed': async (scope) => {
      const fresh = { token: randomToken(), createdAt: toIso(scope.now) };
      await scope.db
        .insertInto('calendarFeeds')
        .values({ memberId: scope.member.id, ...fresh })
        .onConflict((conflict) => conflict.columns(['memberId', 'agencyId']).doUpdateSet(fresh))
        .execute();
      return readFeed(scope);
    },
    'DELETE /me/feed': (scope) => endFeed(scope, scope.member.id),
    [FEED]: async ({ agencies, inAgency }, { params: { token } }) =>
      inAgency(found(await agencies.ofFeedToken(token)), async (scope) => {
        const { db } = scope;
        const member = await db
          .selectFrom('members')
          .select(CALLER_COLUMNS)
          .where(
            'id',
            '=',
            db.selectFrom('calendarFeeds').select('memberId').where('token', '=', token),
          )
          .where('active', '=', true)
          .executeTakeFirst();
        return {
          name: 'shifts.ics',
          contentType: 'text/calendar; charset=utf-8',
          bytes: Buffer.from(await buildFeed(scope, found(member))),
        };
      }),
  }),
};
