import type { Notice } from '@salver/core/api/routes/notices';
import type { ResponseOf } from '@salver/core/api/table';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../platform/database/tables';
import type { AgencyScope, MemberScope } from '../../platform/scope';

/** Notices, with the names that they are about as those are now. */
export const noticesWithNames = ({ db }: AgencyScope): SelectQueryBuilder<DB, 'notices', Notice> =>
  db
    .selectFrom('notices')
    .select([
      'notices.id',
      'notices.kind',
      'notices.facts',
      'notices.createdAt',
      sql`notices.read_at is not null`.as('read'),
      sql`(select json_build_object('id', id, 'name', name)
        from members where id = notices.about_member_id)`.as('about'),
      sql`(select json_build_object(
          'id', shifts.id, 'eventId', events.id, 'eventName', events.name,
          'venueName', venues.name, 'timeZone', venues.time_zone, 'jobTitle', job_titles.name,
          'date', shifts.date, 'startsAt', shifts.starts_at, 'endsAt', shifts.ends_at)
        from shifts
        join events on events.id = shifts.event_id
        join venues on venues.id = events.venue_id
        join job_titles on job_titles.id = shifts.job_title_id
        where shifts.id = notices.shift_id)`.as('shift'),
    ])
    .$castTo<Notice>();

export async function listNotices(
  scope: MemberScope,
  { unread, limit }: { unread?: boolean; limit: number },
): Promise<ResponseOf<'GET /notices'>> {
  let query = noticesWithNames(scope).where('memberId', '=', scope.member.id);
  if (unread) query = query.where('readAt', 'is', null);
  const notices = await query
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  return { notices: notices.slice(0, limit), more: notices.length > limit };
}

export const countUnread = ({ db }: AgencyScope, accountId: string): Promise<{ count: number }> =>
  db
    .selectFrom('notices')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where(
      'memberId',
      '=',
      db.selectFrom('members').select('id').where('accountId', '=', accountId),
    )
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
