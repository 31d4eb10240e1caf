import { found, Refusal } from '@salver/core/api/refusal';
import type { Addition, SkipCause } from '@salver/core/api/routes/offers';
import type { ResponseOf } from '@salver/core/api/table';
import type { Obstacle } from '@salver/core/rules/eligibility';
import {
  getStaffingBlocker,
  isOnCrew,
  isInProgress,
  allowsBooking,
  openSlots,
  unbookedSlots,
} from '@salver/core/rules/offers';
import { scorerFor } from '@salver/core/rules/score';
import type { AgencyScope } from '../../platform/scope';
import { recordAudit } from '../audit/record';
import { book } from './book';
import { createManualEligibility } from './candidates';
import { setOpenToAll } from './openShifts';
import { reopen } from './passOn';
import {
  attended,
  isBooking,
  isOffer,
  loadPlaces,
  release,
  sendOffers,
  takeOffersBack,
  type PlaceOnShift,
  type Placing,
} from './places';
import { leaveSeries } from './regulars';
import { commitmentTo, loadRoster } from './roster';
import { tellWorkers } from './tell';
import { lockStaffing, lockVacancy, restOfSeries, type Vacancy } from './vacancies';

const hasRoom = (shift: Vacancy, mode: Addition['mode']): boolean =>
  (mode === 'book' ? unbookedSlots(shift) : openSlots(shift)) > 0;

/** Booking somebody who holds an offer answers it for them. */
function isAlreadyOn(shift: Vacancy, { memberId, mode }: Addition): boolean {
  const place = shift.places.get(memberId);
  return place !== undefined && (mode === 'book' ? isBooking(place) : isOnCrew(place));
}

function additionRefusal(
  shift: Vacancy,
  addition: Addition,
  obstacles: Obstacle[],
): Refusal['key'] | undefined {
  if (isAlreadyOn(shift, addition)) return 'already_on_shift';
  if (obstacles.includes('booked_elsewhere')) return 'worker_booked_elsewhere';
  if (unbookedSlots(shift) === 0) return 'shift_full';
  if (!hasRoom(shift, addition.mode)) return 'no_open_slot';
  return obstacles.every((name) => addition.waive.includes(name)) ? undefined : 'waiver_needed';
}

/** Offers a shift to one worker or books them, and with `following` the rest of its series. */
export async function addWorker(
  scope: AgencyScope,
  shiftId: string,
  addition: Addition & { following?: boolean },
): Promise<ResponseOf<'POST /shifts/:shiftId/assignments'>> {
  const { memberId, mode, following = false } = addition;
  const first = await lockVacancy(scope, shiftId);
  const { name } = found(
    await scope.db
      .selectFrom('members')
      .select('name')
      .where('id', '=', memberId)
      .executeTakeFirst(),
  );
  const blocker = getStaffingBlocker(first, scope.now);
  if (blocker && !(mode === 'book' && allowsBooking(blocker))) throw new Refusal(blocker);

  const rest = following ? await restOfSeries(scope, first) : [];
  const later = rest.filter((shift) => shift.start > first.start && !isAlreadyOn(shift, addition));
  const [worker] = await loadRoster(scope, [first, ...later], [memberId]);
  if (!worker) throw new Refusal('not_a_worker', { name });
  const waived = createManualEligibility(first, scope.agency).obstaclesOf(worker);
  const refusal = additionRefusal(first, addition, waived);
  if (refusal) throw new Refusal(refusal, { name });

  const placings: Placing[] = [];
  const skipped: { date: string; cause: SkipCause }[] = [];
  const withSeries = following && first.seriesId !== null;
  // The waiver covers the first shift's date only, so `unavailable_date` applies to later shifts.
  const isUnwaived = (obstacle: Obstacle): boolean =>
    obstacle === 'unavailable_date' || !waived.includes(obstacle);
  for (const shift of [first, ...later]) {
    const cause = hasRoom(shift, mode)
      ? createManualEligibility(shift, scope.agency).obstaclesOf(worker).find(isUnwaived)
      : 'no_slot';
    if (cause && shift !== first) {
      skipped.push({ date: shift.date, cause });
      continue;
    }
    placings.push({ shift, memberId, withSeries, score: scorerFor(shift)(worker).score.total });
    worker.commitments.push(commitmentTo(shift, mode === 'book'));
  }

  if (mode === 'offer') await sendOffers(scope, placings);
  else {
    await book(scope, placings);
    const upcoming = placings.filter(({ shift }) => shift.end > scope.now);
    await tellWorkers(scope, 'booked', upcoming);
  }
  if (waived.length > 0) {
    const facts = { obstacles: waived.join(','), shiftDate: first.date };
    await recordAudit(scope, [
      { action: 'eligibility_waived', memberId, subjectId: shiftId, facts },
    ]);
  }
  return { added: placings.length, skipped };
}

async function lockPlace(
  scope: AgencyScope,
  assignmentId: string,
): Promise<PlaceOnShift & { name: string }> {
  await lockStaffing(scope);
  const row = found(
    await scope.db
      .selectFrom('assignments')
      .innerJoin('members', 'members.id', 'assignments.memberId')
      .select(['assignments.id', 'assignments.shiftId', 'members.name'])
      .where('assignments.id', '=', assignmentId)
      .executeTakeFirst(),
  );
  return { ...found((await loadPlaces(scope, [row]))[0]), name: row.name };
}

export async function removeWorker(
  scope: AgencyScope,
  assignmentId: string,
  following: boolean,
): Promise<void> {
  const place = await lockPlace(scope, assignmentId);
  const later = following ? await leaveSeries(scope, place.shift, place.memberId) : [];
  const worked = await attended(scope, [place, ...later]);
  if (worked.has(place.id)) throw new Refusal('remove_checked_in', { name: place.name });

  const places = [place, ...later].filter(({ id }) => !worked.has(id));
  const bookings = places.filter(isBooking);
  await takeOffersBack(scope, places.filter(isOffer), 'taken_off');
  await release(scope, bookings, 'taken_off');
  await tellWorkers(scope, 'removed', bookings);
  await reopen(scope, bookings);
}

/** Releases the booking of a no-show. Returns the number of workers notified of the open shift. */
export async function replaceNoShow(
  scope: AgencyScope,
  assignmentId: string,
  { by, open }: { by?: Addition; open: boolean },
): Promise<number> {
  const place = await lockPlace(scope, assignmentId);
  const { shift, memberId, name } = place;
  if (!isBooking(place) || !isInProgress(shift, scope.now)) throw new Refusal('not_a_no_show');
  if ((await attended(scope, [place])).size > 0) throw new Refusal('remove_checked_in', { name });

  await release(scope, [place], 'no_show');
  await tellWorkers(scope, 'removed', [place]);
  const facts = { shiftDate: shift.date };
  await recordAudit(scope, [{ action: 'no_show_replaced', memberId, subjectId: shift.id, facts }]);

  if (by) await addWorker(scope, shift.id, by);
  if (open && !shift.openToAll) return setOpenToAll(scope, shift.id, true);
  return by ? 0 : reopen(scope, [place]);
}
