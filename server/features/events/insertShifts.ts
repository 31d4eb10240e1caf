import { chunks } from '@salver/core/collections';
import { shiftSpan, type ShiftDay, type ShiftPlan } from '@salver/core/rules/shiftPlan';
import { toIso, type DateRange } from '@salver/core/rules/time';
import { sql, type Insertable } from 'kysely';
import { ROWS_PER_INSERT } from '../../platform/database/sql';
import type { Shifts } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';
import { termsOf } from './terms';

export type NewShift = Insertable<Shifts> & { id: string };

export function timesOf(
  day: Omit<ShiftDay, 'headcount'>,
  timeZone: string,
): { startsAt: string; endsAt: string } {
  const { start, end } = shiftSpan(day, timeZone);
  return { startsAt: toIso(start), endsAt: toIso(end) };
}

export const shiftsOn = (
  days: ShiftDay[],
  plan: ShiftPlan,
  { eventId, timeZone, seriesId }: { eventId: string; timeZone: string; seriesId?: string },
): NewShift[] =>
  days.map((day) => ({
    ...termsOf(plan),
    ...timesOf(day, timeZone),
    id: crypto.randomUUID(),
    eventId,
    seriesId,
    pattern: plan.pattern,
    date: day.date,
    headcount: day.headcount,
  }));

export async function insertShifts(scope: AgencyScope, shifts: NewShift[]): Promise<string[]> {
  for (const batch of chunks(shifts, ROWS_PER_INSERT)) {
    await scope.db.insertInto('shifts').values(batch).execute();
  }
  const shiftIds = shifts.map(({ id }) => id);
  if (shiftIds.length > 0) await scope.announce('shiftsAdded', { shiftIds });
  return shiftIds;
}

/** Widens an event's dates so that they hold these too. */
export async function stretchEvent(
  { db }: AgencyScope,
  eventId: string,
  { from, to }: DateRange,
): Promise<void> {
  await db
    .updateTable('events')
    .set({
      startDate: sql`least(start_date, ${from}::date)`,
      endDate: sql`greatest(end_date, ${to}::date)`,
    })
    .where('id', '=', eventId)
    .execute();
}
