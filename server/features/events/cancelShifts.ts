import { found } from '@salver/core/api/refusal';
import type { Reach } from '@salver/core/api/routes/shiftPlans';
import { later } from '@salver/core/rules/recurrence';
import { addDays, localDate, toIso, type LocalDate } from '@salver/core/rules/time';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import { timesOf } from './insertShifts';
import { lockEvent, type LockedEvent } from './lockEvent';
import { lockShifts, touchCrew, type ShiftRow } from './reviseShifts';
import { endSeries, planOf, readSeries, type SeriesRow } from './series';

export async function eventIdOfShift({ db }: AgencyScope, shiftId: string): Promise<string> {
  const shift = await db
    .selectFrom('shifts')
    .select('eventId')
    .where('id', '=', shiftId)
    .executeTakeFirst();
  return found(shift).eventId;
}

export interface Reached {
  chosen: ShiftRow;
  /** The live shifts that an edit or a cancellation applies to, locked. */
  shifts: ShiftRow[];
  /** Set when the rest of a series is reached, with the first date of that rest. */
  rest?: { series: SeriesRow; from: LocalDate };
}

export async function lockReached(
  scope: AgencyScope,
  event: LockedEvent,
  shiftId: string,
  reach: Reach,
): Promise<Reached> {
  const now = toIso(scope.now);
  const chosen = found(
    await scope.db.selectFrom('shifts').selectAll().where('id', '=', shiftId).executeTakeFirst(),
  );
  const { seriesId } = chosen;
  if (reach === 'this' || !seriesId) {
    const shifts = await lockShifts(scope, (all) =>
      all.where('id', '=', shiftId).where('cancelledAt', 'is', null),
    );
    return { chosen, shifts };
  }

  const shifts = await lockShifts(scope, (all) =>
    all
      .where('seriesId', '=', seriesId)
      .where('date', '>=', chosen.date)
      .where('startsAt', '>', now)
      .where('cancelledAt', 'is', null),
  );
  const series = await readSeries(scope, seriesId);
  const today = localDate(scope.now, event.timeZone);
  const startedToday = timesOf({ ...planOf(series), date: today }, event.timeZone).startsAt <= now;
  const from = later(chosen.date, startedToday ? addDays(today, 1) : today);
  return { chosen, shifts, rest: { series, from } };
}

/** Cancels locked shifts. Nobody has seen a draft's, so those are deleted. */
export async function cancelShifts(
  scope: AgencyScope,
  event: LockedEvent,
  shifts: ShiftRow[],
): Promise<number> {
  if (shifts.length === 0) return 0;
  const shiftIds = shifts.map(({ id }) => id);
  const chosen = isAnyOf('shifts.id', shiftIds);
  if (event.status === 'draft') {
    await scope.db.deleteFrom('shifts').where(chosen).execute();
  } else {
    await touchCrew(scope, (all) => all.where(chosen));
    const cancelledAt = toIso(scope.now);
    await scope.db.updateTable('shifts').set({ cancelledAt }).where(chosen).execute();
    await scope.announce('shiftsCancelled', { shiftIds });
  }
  return shifts.length;
}

export async function cancelShift(
  scope: AgencyScope,
  shiftId: string,
  reach: Reach,
): Promise<number> {
  const event = await lockEvent(scope, await eventIdOfShift(scope, shiftId));
  const { shifts, rest } = await lockReached(scope, event, shiftId, reach);
  if (rest) await endSeries(scope, { id: rest.series.id }, addDays(rest.from, -1));
  return cancelShifts(scope, event, shifts);
}
