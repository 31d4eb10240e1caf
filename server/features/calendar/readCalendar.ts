import { Refusal } from '@salver/core/api/refusal';
import type { CalendarPage } from '@salver/core/api/routes/calendar';
import { packShifts, type CalendarShift } from '@salver/core/rules/calendar';
import { can } from '@salver/core/rules/permissions';
import { daysBetween, toIso, type DateRange } from '@salver/core/rules/time';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/scope';
import { openShiftsFor } from '../offers/openShifts';
import { loadOrganiserShifts } from './organiserShifts';
import { isPublishedShift, shiftSummaries } from './shiftSummaries';

const MAX_RANGE_DAYS = 62;

const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

const compareShifts = (a: CalendarShift, b: CalendarShift): number =>
  compareText(a.date, b.date) || compareText(a.startsAt, b.startsAt) || compareText(a.id, b.id);

async function readOrganiserCalendar(scope: MemberScope, range: DateRange): Promise<CalendarPage> {
  const nextShift = await scope.db
    .selectFrom('shifts')
    .select('date')
    .where('date', '>', range.to)
    .where('cancelledAt', 'is', null)
    .orderBy('date')
    .limit(1)
    .executeTakeFirst();
  return { ...(await loadOrganiserShifts(scope, range)), nextDate: nextShift?.date ?? null };
}

async function readWorkerCalendar(scope: MemberScope, range: DateRange): Promise<CalendarPage> {
  const mine = shiftSummaries(scope)
    .innerJoin('assignments', 'assignments.shiftId', 'shifts.id')
    .select(sql<'accepted' | 'offered'>`assignments.state`.as('mine'))
    .where('assignments.memberId', '=', scope.member.id)
    .where(isPublishedShift)
    .where(
      sql<boolean>`(assignments.state = 'accepted' or (assignments.state = 'offered'
        and assignments.expires_at > ${toIso(scope.now)} and shifts.cancelled_at is null))`,
    );
  const own = await mine
    .where('shifts.date', '>=', range.from)
    .where('shifts.date', '<=', range.to)
    .execute();
  const ownIds = new Set(own.map(({ id }) => id));
  const open = (await openShiftsFor(scope, range)).filter(({ id }) => !ownIds.has(id));
  const shifts = [...own, ...open.map((shift) => ({ ...shift, mine: 'open' as const }))];
  const nextShift = await mine
    .where('shifts.date', '>', range.to)
    .where('shifts.cancelledAt', 'is', null)
    .orderBy('shifts.date')
    .limit(1)
    .executeTakeFirst();
  return { ...packShifts(shifts.sort(compareShifts)), nextDate: nextShift?.date ?? null };
}

export async function readCalendar(scope: MemberScope, range: DateRange): Promise<CalendarPage> {
  if (daysBetween(range.from, range.to) >= MAX_RANGE_DAYS) {
    throw new Refusal('range_too_long', { days: MAX_RANGE_DAYS });
  }
  return can(scope.member, 'organise')
    ? readOrganiserCalendar(scope, range)
    : readWorkerCalendar(scope, range);
}
