import { found } from '@salver/core/api/refusal';
import type { WorkSummary, WorkTotals } from '@salver/core/api/routes/people';
import { sumOf } from '@salver/core/collections';
import { paidHours } from '@salver/core/rules/hours';
import {
  addMonths,
  isWithin,
  localDate,
  monthOf,
  spanOf,
  SUPPORTED_DATES,
  toIso,
  type DateRange,
} from '@salver/core/rules/time';
import { sql } from 'kysely';
import type { AgencyScope } from '../../platform/scope';
import { countPresence } from '../attendance/presenceCounts';
import { shiftSummaries } from '../calendar/shiftSummaries';

const MAX_UPCOMING_SHIFTS = 60;

export async function getWorkSummary(scope: AgencyScope, memberId: string): Promise<WorkSummary> {
  const { db, agency, now } = scope;
  found(await db.selectFrom('members').select('id').where('id', '=', memberId).executeTakeFirst());

  const upcoming = await shiftSummaries(scope)
    .innerJoin('assignments', 'assignments.shiftId', 'shifts.id')
    .select([
      sql<boolean>`state = 'accepted'`.as('booked'),
      sql<number>`count(*) over ()`.as('totalCount'),
    ])
    .where('assignments.memberId', '=', memberId)
    .where('assignments.endsAt', '>', toIso(now))
    .where('state', 'in', ['accepted', 'offered'])
    .where('assignments.cause', 'is', null)
    .orderBy('shifts.startsAt')
    .limit(MAX_UPCOMING_SHIFTS)
    .execute();

  const attendances = await db
    .selectFrom('attendances')
    .innerJoin('shifts', 'shifts.id', 'attendances.shiftId')
    .select(['shifts.date', 'inAt as startsAt', 'outAt as endsAt'])
    .select((eb) =>
      eb.fn.coalesce('attendances.unpaidBreakMin', 'shifts.unpaidBreakMin').as('breakMin'),
    )
    .where('memberId', '=', memberId)
    .where('outAt', 'is not', null)
    .where(sql<boolean>`coalesce(claim, 'accepted') = 'accepted'`)
    .$narrowType<{ endsAt: string }>()
    .execute();
  const { byDate: presenceByDate } = await countPresence(scope, { memberId });

  function calculateTotals(range: DateRange): WorkTotals {
    const dailyCounts = [...presenceByDate]
      .filter(([date]) => date && isWithin(date, range))
      .map(([, counts]) => counts);
    const attendancesInRange = attendances.filter(({ date }) => isWithin(date, range));
    return {
      shiftCount: sumOf(dailyCounts, ({ present, late }) => present + late),
      lateCount: sumOf(dailyCounts, ({ late }) => late),
      absentCount: sumOf(dailyCounts, ({ absent }) => absent),
      hours: sumOf(attendancesInRange, (row) => paidHours(spanOf(row), row.breakMin)),
    };
  }

  const today = localDate(now, agency.timeZone);
  return {
    upcoming,
    upcomingCount: upcoming[0]?.totalCount ?? 0,
    totals: {
      thisMonth: calculateTotals(monthOf(today)),
      lastMonth: calculateTotals(monthOf(addMonths(today, -1))),
      allTime: calculateTotals(SUPPORTED_DATES),
    },
  };
}
