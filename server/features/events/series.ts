import { seriesHorizon } from '@salver/core/rules/recurrence';
import {
  recurringDays,
  type RecurringSchedule,
  type ShiftTerms,
} from '@salver/core/rules/shiftPlan';
import { addDays, type LocalDate, type Weekday } from '@salver/core/rules/time';
import { sql, type RawBuilder, type Selectable, type SqlBool } from 'kysely';
import type { Series } from '../../platform/database/tables';
import type { Sweep } from '../../platform/feature';
import type { AgencyScope } from '../../platform/scope';
import { lockStaffing } from '../offers/vacancies';
import { insertShifts, shiftsOn } from './insertShifts';
import { termsOf } from './terms';

export type SeriesRow = Selectable<Series>;

export const planOf = (series: SeriesRow): ShiftTerms & RecurringSchedule => ({
  ...termsOf(series),
  pattern: 'recurring',
  weekdays: series.weekdays as Weekday[],
  from: series.fromDate,
  until: series.untilDate,
  start: series.startTime,
  end: series.endTime,
  headcount: series.headcount,
});

export const readSeries = ({ db }: AgencyScope, seriesId: string): Promise<SeriesRow> =>
  db.selectFrom('series').selectAll().where('id', '=', seriesId).executeTakeFirstOrThrow();

/** Ends one series, or all of an event's, on a date unless they end sooner. */
export async function endSeries(
  { db }: AgencyScope,
  which: { id: string } | { eventId: string },
  lastDate: LocalDate,
): Promise<void> {
  await db
    .updateTable('series')
    .set({
      untilDate: sql`least(until_date, ${lastDate}::date)`,
      generatedUntil: sql`least(generated_until, ${lastDate}::date)`,
    })
    .where((eb) => eb.and(which))
    .execute();
}

const isBehind = (horizon: LocalDate): RawBuilder<SqlBool> =>
  sql`generated_until < until_date and generated_until < ${horizon}`;

export const topUpSeries: Sweep = {
  name: 'top up series',
  due: (database, now) =>
    database
      .selectFrom('series')
      .select('agencyId')
      .distinct()
      .where(isBehind(seriesHorizon(now))),

  async run(scope) {
    const { db } = scope;
    const horizon = seriesHorizon(scope.now);
    await lockStaffing(scope);
    const behind = await db
      .selectFrom('series')
      .innerJoin('events', 'events.id', 'series.eventId')
      .innerJoin('venues', 'venues.id', 'events.venueId')
      .selectAll('series')
      .select('venues.timeZone')
      .where(isBehind(horizon))
      .execute();

    const shifts = behind.flatMap((series) => {
      const plan = planOf(series);
      const days = recurringDays(plan, { from: addDays(series.generatedUntil, 1), to: horizon });
      return shiftsOn(days, plan, { ...series, seriesId: series.id });
    });
    await db
      .updateTable('series')
      .set({ generatedUntil: sql`least(until_date, ${horizon}::date)` })
      .where(isBehind(horizon))
      .execute();
    await insertShifts(scope, shifts);
    if (shifts.length > 0) scope.touch({ organisers: true });
  },
};
