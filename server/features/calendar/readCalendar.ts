import { Refusal } from '@salver/core/api/refusal';
import type { CalendarPage } from '@salver/core/api/routes/calendar';
import { packShifts, type CalendarShift } from '@salver/core/rules/calendar';
import { can } from '@salver/core/rules/permissions';
import { daysBetween, toIso, type DateRange } from '@salver/core/rules/time';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/scope';
import { openShiftsFor } from '../offers/openShifts';
import { shiftSummaries } from './shiftSummaries';

const MAX_RANGE_DAYS = 62;

const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

const compareShifts = (a: CalendarShift, b: CalendarShift): number =>
  compareText(a.date, b.date) || compareText(a.startsAt, b.startsAt) || compareText(a.id, b.id);

interface VisibleShifts {
  shifts: CalendarShift[];
  next: { date: string } | undefined;
}

async function listOrganiserShifts(
  scope: MemberScope,
  { from, to }: DateRange,
): Promise<VisibleShifts> {
  return {
    shifts: await shiftSummaries(scope)
      .select('venues.approximate')
      .where('shifts.date', '>=', from)
      .where('shifts.date', '<=', to)
      .orderBy('shifts.date')
      .orderBy('shifts.startsAt')
      .orderBy('events.name')
      .orderBy('jobTitles.name')
      .orderBy('shifts.id')
      .execute(),
    next: await scope.db
      .selectFrom('shifts')
      .select('date')
      .where('date', '>', to)
      .where('cancelledAt', 'is', null)
      .orderBy('date')
      .limit(1)
      .executeTakeFirst(),
  };
}

async function listWorkerShifts(scope: MemberScope, range: DateRange): Promise<VisibleShifts> {
  const mine = shiftSummaries(scope)
    .innerJoin('assignments', 'assignments.shiftId', 'shifts.id')
    .select(sql<'accepted' | 'offered'>`assignments.state`.as('mine'))
    .where('assignments.memberId', '=', scope.member.id)
    .where('events.status', '<>', 'draft')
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
  return {
    shifts: [...own, ...open.map((shift) => ({ ...shift, mine: 'open' as const }))].sort(
      compareShifts,
    ),
    next: await mine
      .where('shifts.date', '>', range.to)
      .where('shifts.cancelledAt', 'is', null)
      .orderBy('shifts.date')
      .limit(1)
      .executeTakeFirst(),
  };
}

export async function readCalendar(scope: MemberScope, range: DateRange): Promise<CalendarPage> {
  if (daysBetween(range.from, range.to) >= MAX_RANGE_DAYS) {
    throw new Refusal('range_too_long', { days: MAX_RANGE_DAYS });
  }
  const listShifts = can(scope.member, 'organise') ? listOrganiserShifts : listWorkerShifts;
  const { shifts, next } = await listShifts(scope, range);
  return { ...packShifts(shifts), nextDate: next?.date ?? null };
}
