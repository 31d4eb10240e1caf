import { groupBy, unique } from '@salver/core/collections';
import { eligibilityFor, type Obstacle } from '@salver/core/rules/eligibility';
import { getStaffingBlocker, isOnCrew, unbookedSlots } from '@salver/core/rules/offers';
import { scorerFor } from '@salver/core/rules/score';
import { weekdayOf, type Weekday } from '@salver/core/rules/time';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import { book } from './book';
import { placesOf, type PlaceOnShift, type Placing } from './places';
import { commitmentTo, loadRoster } from './roster';
import { tellWorkers } from './tell';
import { loadVacancies, lockStaffing, restOfSeries, type Vacancy } from './vacancies';

/** A regular has accepted the terms of the series, so only per-date obstacles exclude them. */
const PER_DATE_OBSTACLES: readonly Obstacle[] = [
  'already_asked',
  'booked_elsewhere',
  'unavailable_date',
  'short_rest',
  'over_weekly_cap',
];

/** Books the regulars of a series on its new shifts `shiftIds`, on the weekdays they accepted. */
export async function bookRegulars(scope: AgencyScope, shiftIds: string[]): Promise<void> {
  await lockStaffing(scope);
  const regulars = await scope.db
    .selectFrom('assignments')
    .innerJoin('shifts', 'shifts.id', 'assignments.shiftId')
    .select(['shifts.seriesId', 'assignments.memberId'])
    .select(sql<Weekday[]>`array_agg(distinct extract(dow from shifts.date)::int)`.as('weekdays'))
    .where('shifts.seriesId', 'in', (eb) =>
      eb.selectFrom('shifts').select('seriesId').where(isAnyOf('id', shiftIds)),
    )
    .where('assignments.state', '=', 'accepted')
    .where('assignments.withSeries', '=', true)
    .groupBy(['shifts.seriesId', 'assignments.memberId'])
    .orderBy((eb) => eb.fn.min('assignments.offeredAt'))
    .execute();
  if (regulars.length === 0) return;

  const regularsBySeries = groupBy(regulars, (regular) => regular.seriesId);
  const shifts = (await loadVacancies(scope, shiftIds)).filter(
    (shift) => !getStaffingBlocker(shift, scope.now),
  );
  const roster = await loadRoster(scope, shifts, unique(regulars.map((row) => row.memberId)));
  const workers = new Map(roster.map((worker) => [worker.id, worker]));

  const placings: Placing[] = [];
  for (const shift of shifts) {
    const { obstaclesOf } = eligibilityFor(shift, scope.agency);
    const availableWorkers = (regularsBySeries.get(shift.seriesId) ?? [])
      .filter(({ weekdays }) => weekdays.includes(weekdayOf(shift.date)))
      .flatMap(({ memberId }) => workers.get(memberId) ?? [])
      .filter((worker) => !obstaclesOf(worker).some((name) => PER_DATE_OBSTACLES.includes(name)));
    for (const { worker, score } of availableWorkers
      .slice(0, unbookedSlots(shift))
      .map(scorerFor(shift))) {
      worker.commitments.push(commitmentTo(shift, true));
      placings.push({ shift, memberId: worker.id, score: score.total, withSeries: true });
    }
  }
  await book(scope, placings);
  await tellWorkers(scope, 'booked', placings);
}

/** Stops somebody being a regular of the shift's series, and returns their later places in it. */
export async function leaveSeries(
  scope: AgencyScope,
  shift: Vacancy,
  memberId: string,
): Promise<PlaceOnShift[]> {
  if (!shift.seriesId) return [];
  await scope.db
    .updateTable('assignments')
    .set({ withSeries: false })
    .where('memberId', '=', memberId)
    .where('shiftId', 'in', (eb) =>
      eb.selectFrom('shifts').select('id').where('seriesId', '=', shift.seriesId),
    )
    .execute();
  const later = (await restOfSeries(scope, shift)).filter(({ start }) => start > shift.start);
  return placesOf(memberId, later).filter(isOnCrew);
}
