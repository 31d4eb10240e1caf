import { Refusal } from '@salver/core/api/refusal';
import { can } from '@salver/core/rules/permissions';
import { changesPay, holdsWorkedTime } from '@salver/core/rules/shiftRevision';
import { toInstant } from '@salver/core/rules/time';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import { isDayLocked } from '../payroll/lock';
import type { Revision } from './reviseShifts';

interface WorkedTime {
  lastCheckIn: string;
  approved: boolean;
}

/** What has been worked on each of these shifts, leaving out claims that were turned down. */
export async function workedTimeOn(
  { db }: AgencyScope,
  shifts: { id: string }[],
): Promise<Map<string, WorkedTime>> {
  const shiftIds = shifts.map(({ id }) => id);
  const rows = await db
    .selectFrom('attendances')
    .select([
      'shiftId',
      sql<string>`max(in_at)`.as('lastCheckIn'),
      sql<boolean>`bool_or(status = 'approved')`.as('approved'),
    ])
    .where(isAnyOf('shiftId', shiftIds))
    .where('claim', 'is distinct from', 'rejected')
    .groupBy('shiftId')
    .execute();
  return new Map(rows.map((row) => [row.shiftId, row]));
}

export async function protectWorkedTime(scope: AgencyScope, revisions: Revision[]): Promise<void> {
  const worked = await workedTimeOn(
    scope,
    revisions.map(({ before }) => before),
  );
  for (const { before, after } of revisions) {
    const work = worked.get(before.id);
    if (!work) continue;
    const facts = { shiftDate: before.date };
    if (!holdsWorkedTime(before, after, toInstant(work.lastCheckIn))) {
      throw new Refusal('would_strand_worked_time', facts);
    }
    if (!changesPay(before, after)) continue;
    if (await isDayLocked(scope, before.date)) throw new Refusal('shift_pay_is_finalized', facts);
    if (work.approved && !(scope.member && can(scope.member, 'manage'))) {
      throw new Refusal('shift_pay_is_approved');
    }
  }
}
