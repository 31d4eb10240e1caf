import { chunks, unique } from '@salver/core/collections';
import {
  isReminderDue,
  offerExpiry,
  surplusOffers,
  type ReleaseCause,
} from '@salver/core/rules/offers';
import { toIso } from '@salver/core/rules/time';
import { sql, type Insertable, type Updateable } from 'kysely';
import { isAnyOf, ROWS_PER_INSERT } from '../../platform/database/sql';
import type { Assignments } from '../../platform/database/tables';
import type { AgencyScope } from '../../platform/scope';
import { tellWorkers } from './tell';
import { loadVacancies, type Place, type Vacancy } from './vacancies';

/** Somebody to be offered a shift, or booked on it. */
export interface Placing {
  shift: Vacancy;
  memberId: string;
  score: number;
  withSeries?: boolean;
}

export type PlaceOnShift = Place & { shift: Vacancy };

export const placesOn = (shifts: readonly Vacancy[]): PlaceOnShift[] =>
  shifts.flatMap((shift) => [...shift.places.values()].map((place) => ({ ...place, shift })));

export const placesOf = (memberId: string, shifts: readonly Vacancy[]): PlaceOnShift[] =>
  shifts.flatMap((shift) => {
    const place = shift.places.get(memberId);
    return place ? [{ ...place, shift }] : [];
  });

/** The places with their shifts, in time order. */
export async function loadPlaces(
  scope: AgencyScope,
  rows: readonly { id: string; shiftId: string }[],
): Promise<PlaceOnShift[]> {
  if (rows.length === 0) return [];
  const ids = new Set(rows.map((row) => row.id));
  const shifts = await loadVacancies(scope, unique(rows.map((row) => row.shiftId)));
  return placesOn(shifts).filter((place) => ids.has(place.id));
}

export const isOffer = ({ state }: Place): boolean => state === 'offered';
export const isBooking = ({ state, cause }: Place): boolean => state === 'accepted' && !cause;

/** Whether the assignment has an attendance, other than a claim that was rejected. */
export const checkedIn = sql<boolean>`exists (select from attendances
  where attendances.assignment_id = assignments.id and attendances.claim is distinct from 'rejected')`;

function rowFor(
  { now, member }: AgencyScope,
  state: 'offered' | 'accepted',
  { shift, memberId, score, withSeries = false }: Placing,
): Insertable<Assignments> {
  const booked = state === 'accepted';
  // A booking made on the last day is its own reminder, and a worker's own yes confirms it.
  const reminded = booked && isReminderDue(shift, now);
  return {
    shiftId: shift.id,
    startsAt: shift.startsAt,
    endsAt: shift.endsAt,
    memberId,
    state,
    score,
    withSeries,
    offeredAt: toIso(now),
    expiresAt: booked ? null : toIso(offerExpiry(shift, now)),
    respondedAt: booked ? toIso(now) : null,
    remindedAt: reminded ? toIso(now) : null,
    confirmedAt: reminded && memberId === member?.id ? toIso(now) : null,
  };
}

/** Writes offers or bookings. A worker has one record for a shift, which asking again reuses. */
export async function savePlaces(
  scope: AgencyScope,
  state: 'offered' | 'accepted',
  placings: readonly Placing[],
): Promise<void> {
  const keptFromOffer = <Value>(column: string): ReturnType<typeof sql<Value>> => sql<Value>`
    case when assignments.state = 'offered' and excluded.state = 'accepted'
      then ${sql.ref(`assignments.${column}`)} else ${sql.ref(`excluded.${column}`)} end`;
  for (const batch of chunks(placings, ROWS_PER_INSERT)) {
    await scope.db
      .insertInto('assignments')
      .values(batch.map((placing) => rowFor(scope, state, placing)))
      .onConflict((conflict) =>
        conflict.constraint('assignments_one_per_shift').doUpdateSet(({ ref }) => ({
          state,
          score: keptFromOffer<number>('score'),
          offeredAt: keptFromOffer<string>('offeredAt'),
          withSeries: ref('excluded.withSeries'),
          expiresAt: ref('excluded.expiresAt'),
          respondedAt: ref('excluded.respondedAt'),
          remindedAt: ref('excluded.remindedAt'),
          confirmedAt: ref('excluded.confirmedAt'),
          cause: null,
          noShow: false,
          withdrawalReason: '',
        })),
      )
      .execute();
  }
}

export async function sendOffers(scope: AgencyScope, placings: readonly Placing[]): Promise<void> {
  await savePlaces(scope, 'offered', placings);
  await tellWorkers(scope, 'offer', placings);
}

export async function updatePlaces(
  scope: AgencyScope,
  places: readonly Pick<Place, 'id' | 'memberId'>[],
  change: Updateable<Assignments>,
): Promise<void> {
  if (places.length === 0) return;
  const ids = places.map((place) => place.id);
  await scope.db.updateTable('assignments').set(change).where(isAnyOf('id', ids)).execute();
  scope.touch({ memberIds: unique(places.map((place) => place.memberId)) });
}

/** Ends offers and bookings. What becomes of their slots is for the caller to say. */
export async function release(
  scope: AgencyScope,
  places: readonly Place[],
  cause: ReleaseCause,
  withdrawalReason: string = '',
): Promise<void> {
  const noShow = cause === 'no_show';
  await updatePlaces(scope, places, { state: 'removed', cause, noShow, withdrawalReason });
  const shiftIds = unique(places.filter(isBooking).map((place) => place.shiftId));
  if (shiftIds.length > 0) await scope.announce('crewChanged', { shiftIds });
}

export async function takeOffersBack(
  scope: AgencyScope,
  offers: readonly PlaceOnShift[],
  cause: ReleaseCause,
): Promise<void> {
  await release(scope, offers, cause);
  await tellWorkers(scope, 'offer_withdrawn', offers);
}

/** Takes back the offers that have no slot left, the last sent first. */
export function trimOffers(scope: AgencyScope, shifts: readonly Vacancy[]): Promise<void> {
  const surplus = shifts.flatMap((shift) =>
    placesOn([shift]).filter(isOffer).reverse().slice(0, surplusOffers(shift)),
  );
  return takeOffersBack(scope, surplus, 'not_needed');
}

/** The ids of those places that have been checked in to. It holds check-ins off meanwhile. */
export async function attended(
  { db }: AgencyScope,
  places: readonly Place[],
): Promise<Set<string>> {
  const memberIds = places.map((place) => place.memberId);
  const ids = places.map((place) => place.id);
  await db
    .selectFrom('members')
    .select('id')
    .where(isAnyOf('id', memberIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const rows = await db
    .selectFrom('assignments')
    .select('id')
    .where(isAnyOf('id', ids))
    .where(checkedIn)
    .execute();
  return new Set(rows.map((row) => row.id));
}
