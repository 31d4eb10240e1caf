import { unique } from '@salver/core/collections';
import { unbookedSlots } from '@salver/core/rules/offers';
import { toIso } from '@salver/core/rules/time';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import { offersLapsed } from './passOn';
import {
  loadPlaces,
  release,
  savePlaces,
  trimOffers,
  type PlaceOnShift,
  type Placing,
} from './places';
import { tellOrganisers } from './tell';
import { loadVacancies } from './vacancies';

/** These workers' live offers that they can no longer accept, being booked at the same time. */
export async function clashingOffers(
  scope: AgencyScope,
  memberIds: readonly string[],
): Promise<PlaceOnShift[]> {
  const rows = await scope.db
    .selectFrom('assignments as offer')
    .innerJoin('assignments as booking', 'booking.memberId', 'offer.memberId')
    .select(['offer.id', 'offer.shiftId'])
    .where(isAnyOf('offer.memberId', memberIds))
    .where('offer.state', '=', 'offered')
    .where('offer.expiresAt', '>', toIso(scope.now))
    .where('booking.state', '=', 'accepted')
    .where('booking.cause', 'is', null)
    .whereRef('booking.startsAt', '<', 'offer.endsAt')
    .whereRef('booking.endsAt', '>', 'offer.startsAt')
    .execute();
  return loadPlaces(scope, rows);
}

/** Books people whom the caller has checked, under the staffing lock, and sees to what follows. */
export async function book(scope: AgencyScope, placings: readonly Placing[]): Promise<void> {
  if (placings.length === 0) return;
  await savePlaces(scope, 'accepted', placings);
  const shiftIds = unique(placings.map(({ shift }) => shift.id));
  const memberIds = unique(placings.map(({ memberId }) => memberId));
  scope.touch({ memberIds });

  const clashing = await clashingOffers(scope, memberIds);
  await release(scope, clashing, 'booked_elsewhere');

  const shifts = await loadVacancies(scope, shiftIds);
  await trimOffers(scope, shifts);
  const filled = shifts.filter((shift) => unbookedSlots(shift) === 0 && shift.end > scope.now);
  await tellOrganisers(
    scope,
    'shift_filled',
    filled.map((shift) => ({ shift })),
  );
  if (filled.some((shift) => shift.openToAll)) scope.touch({ everyone: true });

  await scope.announce('crewChanged', { shiftIds });
  await offersLapsed(scope, clashing, 'declined');
}
