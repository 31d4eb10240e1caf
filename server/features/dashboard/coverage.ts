import type { LocalDate } from '@salver/core/rules/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';
import { isPublishedShift } from '../calendar/shiftSummaries';
import { matchShifts, type ShiftFilter } from '../reports/shiftFilter';

export const acceptedCount = sql<number>`(select count(*) from assignments
  where assignments.shift_id = shifts.id and assignments.state = 'accepted')`;

/** The shifts that are neither drafts nor cancelled. */
export const selectActiveShifts = ({ db }: AgencyScope): SelectQueryBuilder<DB, 'shifts', object> =>
  db.selectFrom('shifts').where(isPublishedShift).where('shifts.cancelledAt', 'is', null);

export async function loadCoverageByDate(
  scope: AgencyScope,
  filter: ShiftFilter,
): Promise<Map<LocalDate, { accepted: number; headcount: number }>> {
  const rows = await selectActiveShifts(scope)
    .select([
      'shifts.date',
      sql<number>`sum(${acceptedCount})::bigint`.as('accepted'),
      sql<number>`sum(headcount)`.as('headcount'),
    ])
    .where(matchShifts(filter))
    .groupBy('shifts.date')
    .execute();
  return new Map(rows.map((row) => [row.date, row]));
}
