import { groupBy } from '@salver/core/collections';
import {
  getStaffingBlocker,
  isTooLateToAsk,
  openSlots,
  unbookedSlots,
} from '@salver/core/rules/offers';
import { rankCandidates } from '@salver/core/rules/score';
import type { AgencyScope } from '../../platform/scope';
import { advertise } from './openShifts';
import { isBooking, sendOffers, type PlaceOnShift, type Placing } from './places';
import { commitmentTo, loadRoster } from './roster';
import { tellOrganisers } from './tell';
import { loadVacancies, type Place, type Vacancy } from './vacancies';

/** The shifts that can still be staffed, each with the places that were just freed on it. */
async function shiftsFreed(
  scope: AgencyScope,
  places: readonly Place[],
): Promise<{ shift: Vacancy; freed: Place[] }[]> {
  if (places.length === 0) return [];
  const byShift = groupBy(places, (place) => place.shiftId);
  return (await loadVacancies(scope, [...byShift.keys()]))
    .filter((shift) => !getStaffingBlocker(shift, scope.now))
    .map((shift) => ({ shift, freed: byShift.get(shift.id) ?? [] }));
}

/** Offers each freed slot of an auto-assigned shift to the next candidate, ranked afresh. */
async function passOn(scope: AgencyScope, places: readonly Place[]): Promise<void> {
  const gaps = (await shiftsFreed(scope, places))
    .map(({ shift, freed }) => ({ shift, slots: Math.min(freed.length, openSlots(shift)) }))
    .filter(({ shift, slots }) => shift.autoAssigned && slots > 0);
  const tooLate = gaps.filter(({ shift }) => isTooLateToAsk(shift, scope.now));
  const inTime = gaps.filter((gap) => !tooLate.includes(gap));
  const roster = await loadRoster(
    scope,
    inTime.map((gap) => gap.shift),
  );

  const offers: Placing[] = [];
  const exhausted: typeof gaps = [];
  for (const gap of inTime) {
    const { shift, slots } = gap;
    const next = rankCandidates(roster, shift, scope.agency).slice(0, slots);
    for (const { worker, score } of next) {
      worker.commitments.push(commitmentTo(shift, false));
      offers.push({ shift, memberId: worker.id, score: score.total });
    }
    if (next.length < slots) exhausted.push(gap);
  }
  await sendOffers(scope, offers);
  await tellOrganisers(scope, 'nobody_left', exhausted);
  await tellOrganisers(scope, 'too_late_to_ask', tooLate);
}

/** Tells everyone again of an open shift that was full until these people left it. */
export async function reopen(scope: AgencyScope, places: readonly Place[]): Promise<number> {
  const shifts = (await shiftsFreed(scope, places.filter(isBooking)))
    .filter(({ shift, freed }) => shift.openToAll && unbookedSlots(shift) === freed.length)
    .map(({ shift }) => shift);
  return advertise(scope, shifts);
}

/** Sees to offers that came to nothing: their slots are passed on, or else organisers are told. */
export async function offersLapsed(
  scope: AgencyScope,
  offers: readonly PlaceOnShift[],
  kind: 'declined' | 'offer_expired',
): Promise<void> {
  const byHand = offers.filter(({ shift }) => !shift.autoAssigned && shift.end > scope.now);
  await tellOrganisers(scope, kind, byHand);
  await passOn(scope, offers);
}

/** Sees to bookings that their workers gave up. */
export async function bookingsLapsed(
  scope: AgencyScope,
  bookings: readonly PlaceOnShift[],
): Promise<void> {
  await tellOrganisers(scope, 'withdrawal', bookings);
  await passOn(scope, bookings);
  await reopen(scope, bookings);
}
