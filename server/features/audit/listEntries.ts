import { found } from '@salver/core/api/refusal';
import type { AuditLogEntry, AuditQuery } from '@salver/core/api/routes/audit';
import type { ResponseOf } from '@salver/core/api/table';
import { AUDIT_ACTIONS, CATEGORY_BY_ACTION, type AuditAction } from '@salver/core/audit';
import { instantAt, toIso } from '@salver/core/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { AgencyScope } from '../../platform/scope';

export const AUDIT_PAGE_SIZE = 50;

/** The actions of which one request can record hundreds of entries. */
const BULK_ACTIONS: AuditAction[] = [
  'row_approved',
  'roll_call_in',
  'roll_call_out',
  'shift_rate_changed',
  'adjustment_added',
  'adjustment_removed',
];

function matchEntries(query: AuditQuery, timeZone: string): RawBuilder<unknown> {
  const { category, memberId, from, to, batch, cursor } = query;
  const conditions = [sql`true`];
  if (category) {
    const actions = AUDIT_ACTIONS.filter((action) => CATEGORY_BY_ACTION[action] === category);
    conditions.push(sql`action = any(${actions})`);
  }
  if (memberId) conditions.push(sql`${memberId} in (member_id, actor_id)`);
  if (from) conditions.push(sql`at >= ${toIso(instantAt(from, '00:00', timeZone))}`);
  if (to) conditions.push(sql`at < ${toIso(instantAt(to, '24:00', timeZone))}`);
  if (cursor) conditions.push(sql`id < ${cursor}`);
  if (batch) {
    conditions.push(sql`id >= ${batch}
      and (at, action, actor_id) = (select at, action, actor_id from audit_log where id = ${batch})`);
  }
  return sql.join(conditions, sql` and `);
}

export async function listAuditEntries(
  { db, agency }: AgencyScope,
  query: AuditQuery,
): Promise<ResponseOf<'GET /audit-log'>> {
  if (query.memberId) {
    const member = db.selectFrom('members').select('id').where('id', '=', query.memberId);
    found(await member.executeTakeFirst());
  }
  const collapsedActions = query.batch ? [] : BULK_ACTIONS;
  // Of each bulk action only the oldest entry is kept. The gap in `position` is the batch size.
  const { rows } = await sql<AuditLogEntry>`
    with matching as (
      select *, row_number() over newest_first as position,
        action = any(${collapsedActions}) and (at, action, actor_id) = (
          lead(at) over newest_first, lead(action) over newest_first, lead(actor_id) over newest_first
        ) as continues_batch
      from audit_log
      where ${matchEntries(query, agency.timeZone)}
      window newest_first as (order by id desc)
    ), page as (
      select * from matching where continues_batch is not true
      order by id desc limit ${AUDIT_PAGE_SIZE + 1}
    )
    select id as number, at, action, facts, reason,
      position - coalesce(lag(position) over (order by id desc), 0) as batch_size,
      (select name from members where id = page.actor_id) as actor_name,
      (select name from members where id = page.member_id) as member_name,
      (select name from venues where id = page.subject_id) as venue_name,
      (select json_build_object('from', from_date, 'to', to_date)
        from pay_periods where id = page.subject_id) as period,
      (select json_build_object('eventName', events.name, 'jobTitle', job_titles.name, 'date', date)
        from shifts
          join events on events.id = shifts.event_id
          join job_titles on job_titles.id = shifts.job_title_id
        where shifts.id = page.subject_id) as shift
    from page
    order by id desc`.execute(db);

  const entries = rows.slice(0, AUDIT_PAGE_SIZE);
  const hasNextPage = rows.length > AUDIT_PAGE_SIZE;
  return { entries, nextCursor: hasNextPage ? found(entries.at(-1)).number : null };
}
