import type { Attention } from '@salver/core/api/routes/dashboard';
import { sumOf } from '@salver/core/collections';
import { addDays, localDate, toIso, type LocalDate } from '@salver/core/rules/time';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import { countPresence } from '../attendance/presenceCounts';
import { shiftSummaries } from '../calendar/shiftSummaries';
import { matchShifts } from '../reports/shiftFilter';
import { getPendingSummary } from '../timesheets/totals';
import { acceptedCount, selectActiveShifts } from './coverage';

const LOOKAHEAD_DAYS = 7;
const MAX_LISTED_SHIFTS = 3;

async function loadUnfilledShifts(
  scope: AgencyScope,
  today: LocalDate,
): Promise<Attention['unfilled']> {
  const to = addDays(today, LOOKAHEAD_DAYS);
  const upcomingShifts = await selectActiveShifts(scope)
    .select(['shifts.id', sql<number>`headcount - ${acceptedCount}`.as('slotCount')])
    .where(matchShifts({ from: addDays(today, -1), to }))
    .where('shifts.endsAt', '>', toIso(scope.now))
    .orderBy('shifts.startsAt')
    .execute();
  const unfilledShifts = upcomingShifts.filter(({ slotCount }) => slotCount > 0);
  const earliestIds = unfilledShifts.slice(0, MAX_LISTED_SHIFTS).map(({ id }) => id);
  return {
    from: today,
    to,
    shiftCount: unfilledShifts.length,
    slotCount: sumOf(unfilledShifts, ({ slotCount }) => slotCount),
    earliestShifts: await shiftSummaries(scope)
      .where(isAnyOf('shifts.id', earliestIds))
      .orderBy('shifts.startsAt')
      .execute(),
  };
}

export async function loadAttention(scope: AgencyScope): Promise<Attention> {
  const today = localDate(scope.now, scope.agency.timeZone);
  // A shift in progress can be dated yesterday, or tomorrow at a venue in another time zone.
  const range = { from: addDays(today, -1), to: addDays(today, 1) };
  const { total } = await countPresence(scope, { range });
  return {
    ...(await getPendingSummary(scope)),
    notArrivedCount: total.not_arrived,
    unfilled: await loadUnfilledShifts(scope, today),
  };
}
