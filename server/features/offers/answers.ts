import { found, Refusal } from '@salver/core/api/refusal';
import type { ResponseOf } from '@salver/core/api/table';
import { getStaffingBlocker, canWithdraw, unbookedSlots } from '@salver/core/rules/offers';
import { scorerFor } from '@salver/core/rules/score';
import { toIso } from '@salver/core/rules/time';
import type { MemberScope } from '../../platform/scope';
import { book } from './book';
import { openEligibility } from './openShifts';
import { bookingsLapsed, offersLapsed } from './passOn';
import {
  attended,
  isBooking,
  isOffer,
  placesOf,
  release,
  updatePlaces,
  type PlaceOnShift,
  type Placing,
} from './places';
import { leaveSeries } from './regulars';
import { commitmentTo, loadRoster, type RosterWorker } from './roster';
import { lockVacancy, restOfSeries, type Vacancy } from './vacancies';

/** A worker knows of a shift only if they were asked for it, or it is open to everyone. */
export function requireKnown({ member }: MemberScope, shift: Vacancy): Vacancy {
  const known = !shift.draft && (shift.openToAll || shift.places.has(member.id));
  return found(known ? shift : undefined);
}

const lockKnown = async (scope: MemberScope, shiftId: string): Promise<Vacancy> =>
  requireKnown(scope, await lockVacancy(scope, shiftId));

/** The live offers that one answer settles besides the one for this shift. */
export async function answeredWith(scope: MemberScope, shift: Vacancy): Promise<PlaceOnShift[]> {
  const place = shift.places.get(scope.member.id);
  if (!place?.withSeries || !isOffer(place)) return [];
  const others = placesOf(scope.member.id, await restOfSeries(scope, shift));
  return others.filter((other) => other.withSeries && isOffer(other));
}

/** Why this worker cannot say yes to the shift now, if that is so. */
export function acceptRefusal(
  scope: MemberScope,
  shift: Vacancy,
  worker: RosterWorker,
): Refusal['key'] | undefined {
  const blocker = getStaffingBlocker(shift, scope.now);
  if (blocker) return blocker;
  const obstacles = openEligibility(scope, shift).obstaclesOf(worker);
  if (obstacles.includes('booked_elsewhere')) return 'offer_overlaps';
  const state = shift.places.get(worker.id)?.state;
  if (state === 'expired' && !shift.openToAll) return 'offer_expired';
  if (unbookedSlots(shift) === 0) return 'shift_full';
  if (state === 'offered') return undefined;
  if (!shift.openToAll || obstacles.includes('already_asked')) return 'offer_gone';
  return obstacles.length > 0 ? 'open_shift_unsuitable' : undefined;
}

export async function accept(
  scope: MemberScope,
  shiftId: string,
): Promise<ResponseOf<'POST /shifts/:shiftId/accept'>> {
  const tapped = await lockKnown(scope, shiftId);
  const place = tapped.places.get(scope.member.id);
  // A second tap, or a resend after a lost reply.
  if (place && isBooking(place)) return { booked: 1, missedDates: [] };

  const shifts = [tapped, ...(await answeredWith(scope, tapped)).map((offer) => offer.shift)];
  const worker = found((await loadRoster(scope, shifts, [scope.member.id]))[0]);
  const withSeries = place !== undefined && isOffer(place) && place.withSeries;
  const placings: Placing[] = [];
  const missed: { date: string; refusal: Refusal['key'] }[] = [];
  for (const shift of shifts) {
    const refusal = acceptRefusal(scope, shift, worker);
    if (refusal) {
      missed.push({ date: shift.date, refusal });
      continue;
    }
    const { score } = scorerFor(shift)(worker);
    placings.push({ shift, memberId: worker.id, score: score.total, withSeries });
    worker.commitments.push(commitmentTo(shift, true));
  }
  if (placings.length === 0 && missed[0]) throw new Refusal(missed[0].refusal);

  await book(scope, placings);
  return { booked: placings.length, missedDates: missed.map(({ date }) => date) };
}

export async function decline(scope: MemberScope, shiftId: string): Promise<void> {
  const shift = await lockKnown(scope, shiftId);
  const own = placesOf(scope.member.id, [shift]);
  if (own.some(isBooking)) throw new Refusal('booked_so_withdraw');

  const offers = [...own.filter(isOffer), ...(await answeredWith(scope, shift))];
  await updatePlaces(scope, offers, { state: 'declined', respondedAt: toIso(scope.now) });
  await offersLapsed(scope, offers, 'declined');
}

async function lockBooking(scope: MemberScope, shiftId: string): Promise<PlaceOnShift> {
  const booking = placesOf(scope.member.id, [await lockKnown(scope, shiftId)]).find(isBooking);
  if (!booking) throw new Refusal('not_booked_here');
  return booking;
}

export async function withdraw(
  scope: MemberScope,
  shiftId: string,
  { reason, following }: { reason: string; following: boolean },
): Promise<void> {
  const booking = await lockBooking(scope, shiftId);
  if ((await attended(scope, [booking])).size > 0) throw new Refusal('withdraw_checked_in');
  if (!canWithdraw(booking.shift, scope.now)) throw new Refusal('too_late_to_withdraw');

  const later = following ? await leaveSeries(scope, booking.shift, booking.memberId) : [];
  const bookings = [booking, ...later.filter(isBooking)];
  await release(scope, bookings, 'withdrew', reason);
  await bookingsLapsed(scope, bookings);
}

export async function confirm(scope: MemberScope, shiftId: string): Promise<void> {
  const booking = await lockBooking(scope, shiftId);
  await updatePlaces(scope, [booking], { confirmedAt: toIso(scope.now) });
}
