import { groupBy, unique } from '@salver/core/collections';
import { eligibilityFor, type Obstacle } from '@salver/core/rules/eligibility';
import { getStaffingBlocker, isOnCrew, unbookedSlots } from '@salver/core/rules/offers';
import { scorerFor } from '@salver/core/rules/score';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import { book } from './book';
import { placesOf, type PlaceOnShift, type Placing } from './places';
import { commitmentTo, loadRoster } from './roster';
import { tellWorkers } from './tell';
import { loadVacancies, lockStaffing, restOfSeries, type Vacancy } from './vacancies';

/** A regular has agreed to the series as it is, so only what concerns one date keeps them off. */
const OF_THE_DAY: readonly Obstacle[] = [
  'already_asked',
  'booked_elsewhere',
  'unavailable_date',
  'short_rest',
  'over_weekly_cap',
];

/** Books those who accepted a whole series on the shifts that it has just gained. */
export async function bookRegulars(scope: AgencyScope, shiftIds: string[]): Promise<void> {
  await lockStaffing(scope);
  const regulars = await scope.db
    .selectFrom('assignments')
    .innerJoin('shifts', 'shifts.id', 'assignments.shiftId')
    .select(['shifts.seriesId', 'assignments.memberId'])
    .where('shifts.seriesId', 'in', (eb) =>
      eb.selectFrom('shifts').select('seriesId').where(isAnyOf('id', shiftIds)),
    )
    .where('assignments.state', '=', 'accepted')
    .where('assignments.withSeries', '=', true)
    .groupBy(['shifts.seriesId', 'assignments.memberId'])
    .orderBy((eb) => eb.fn.min('assignments.offeredAt'))
    .execute();
  if (regulars.length === 0) return;

  const bySeries = groupBy(regulars, (regular) => regular.seriesId);
  const shifts = (await loadVacancies(scope, shiftIds)).filter(
    (shift) => !getStaffingBlocker(shift, scope.now),
  );
  const roster = await loadRoster(scope, shifts, unique(regulars.map((row) => row.memberId)));
  const workers = new Map(roster.map((worker) => [worker.id, worker]));

  const placings: Placing[] = [];
  for (const shift of shifts) {
    const { obstaclesOf } = eligibilityFor(shift, scope.agency);
    const free = (bySeries.get(shift.seriesId) ?? [])
      .flatMap(({ memberId }) => workers.get(memberId) ?? [])
      .filter((worker) => !obstaclesOf(worker).some((name) => OF_THE_DAY.includes(name)));
    for (const { worker, score } of free.slice(0, unbookedSlots(shift)).map(scorerFor(shift))) {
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
