import { Refusal } from '@salver/core/api/refusal';
import type { CalendarPage } from '@salver/core/api/routes/calendar';
import { packShifts, type CalendarShift } from '@salver/core/rules/calendar';
import { can } from '@salver/core/rules/permissions';
import { daysBetween, toIso, type DateRange } from '@salver/core/rules/time';
import { sql } from 'kysely';
import type { MemberScope } from '../../platform/scope';
import { openShiftsFor } from '../offers/openShifts';
import { shiftSummaries } from './shiftSummaries';

const MOST_DAYS = 62;

const inTimeOrder = (a: CalendarShift, b: CalendarShift): number => {
  for (const key of ['date', 'startsAt', 'eventName', 'jobTitle', 'id'] as const) {
    if (a[key] !== b[key]) return a[key] < b[key] ? -1 : 1;
  }
  return 0;
};

interface Visible {
  shifts: CalendarShift[];
  next: { date: string } | undefined;
}

async function organisersShifts(scope: MemberScope, { from, to }: DateRange): Promise<Visible> {
  return {
    shifts: await shiftSummaries(scope)
      .select('venues.approximate')
      .where('shifts.date', '>=', from)
      .where('shifts.date', '<=', to)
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

async function workersShifts(scope: MemberScope, range: DateRange): Promise<Visible> {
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
    shifts: [...own, ...open.map((shift) => ({ ...shift, mine: 'open' as const }))],
    next: await mine
      .where('shifts.date', '>', range.to)
      .where('shifts.cancelledAt', 'is', null)
      .orderBy('shifts.date')
      .limit(1)
      .executeTakeFirst(),
  };
}

export async function readCalendar(scope: MemberScope, range: DateRange): Promise<CalendarPage> {
  if (daysBetween(range.from, range.to) >= MOST_DAYS) {
    throw new Refusal('range_too_long', { days: MOST_DAYS });
  }
  const visible = can(scope.member, 'organise') ? organisersShifts : workersShifts;
  const { shifts, next } = await visible(scope, range);
  return { ...packShifts(shifts.sort(inTimeOrder)), nextDate: next?.date ?? null };
}
