import { Refusal } from '@salver/core/api/refusal';
import { groupBy, unique } from '@salver/core/collections';
import { isOnCrew, isReminderDue, offerExpiry } from '@salver/core/rules/offers';
import { localDate, toInstant, toIso } from '@salver/core/rules/time';
import { sql } from 'kysely';
import type { Announcements } from '../../platform/announcements';
import { isAnyOf, json } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import { clashingOffers } from './book';
import { bookingsLapsed, offersLapsed } from './passOn';
import {
  attended,
  isBooking,
  isOffer,
  loadPlaces,
  placesOn,
  release,
  takeOffersBack,
  trimOffers,
  updatePlaces,
} from './places';
import { tellWorkers } from './tell';
import { findVacancies, loadVacancies, lockStaffing, type Vacancy } from './vacancies';

type Change = Announcements['shiftsChanging']['shifts'][number];

/** The first person whom the new times would book twice, if any. */
async function firstClash(
  { db }: AgencyScope,
  changes: Change[],
): Promise<{ name: string; shiftId: string; startsAt: string } | undefined> {
  const { rows } = await sql<{ name: string; shiftId: string; startsAt: string }>`
    with moved as (
      select * from jsonb_to_recordset(${json(changes)})
        as moved (id uuid, "startsAt" timestamptz, "endsAt" timestamptz)
    ), bookings as not materialized (
      select member_id, shift_id, moved.id is not null as changed,
        coalesce(moved."startsAt", starts_at) as starts_at, coalesce(moved."endsAt", ends_at) as ends_at
      from assignments left join moved on moved.id = shift_id
      where state = 'accepted' and cause is null
    )
    select members.name, one.shift_id, one.starts_at
    from bookings one
    join bookings other on other.member_id = one.member_id and other.shift_id <> one.shift_id
    join members on members.id = one.member_id
    where one.changed and one.starts_at < other.ends_at and other.starts_at < one.ends_at
    order by one.starts_at, members.name limit 1`.execute(db);
  return rows[0];
}

export async function refuseHarmfulChanges(scope: AgencyScope, changes: Change[]): Promise<void> {
  await lockStaffing(scope);
  const headcounts = new Map(changes.map(({ id, headcount }) => [id, headcount]));
  const shifts = await loadVacancies(scope, [...headcounts.keys()]);
  const tooSmall = shifts.find(({ id, accepted }) => accepted > (headcounts.get(id) ?? Infinity));
  if (tooSmall) {
    throw new Refusal('headcount_below_booked', {
      accepted: tooSmall.accepted,
      shiftDate: tooSmall.date,
    });
  }

  const clash = await firstClash(scope, changes);
  const shift = shifts.find(({ id }) => id === clash?.shiftId);
  if (clash && shift) {
    const clashDate = localDate(toInstant(clash.startsAt), shift.timeZone);
    throw new Refusal('change_double_books', { name: clash.name, clashDate });
  }
}

/** A moved shift is a new question: offers start afresh, and bookings are to be confirmed again. */
async function askAgain(scope: AgencyScope, moved: Vacancy[]): Promise<void> {
  const terms = moved.map((shift) => ({
    id: shift.id,
    expires: toIso(offerExpiry(shift, scope.now)),
    reminded: isReminderDue(shift, scope.now) ? toIso(scope.now) : null,
  }));
  await sql`
    update assignments set confirmed_at = null, reminded_at = terms.reminded,
      expires_at = case when state = 'offered' then terms.expires end
    from jsonb_to_recordset(${json(terms)}) as terms (id uuid, expires timestamptz, reminded timestamptz)
    where shift_id = terms.id
      and (state = 'accepted' or state = 'offered' and expires_at > ${toIso(scope.now)})`.execute(
    scope.db,
  );
}

export async function followChanges(
  scope: AgencyScope,
  { shiftIds, movedIds }: Announcements['shiftsChanged'],
): Promise<void> {
  await lockStaffing(scope);
  const moved = await loadVacancies(scope, movedIds);
  await askAgain(scope, moved);
  const clashing = await clashingOffers(
    scope,
    unique(placesOn(moved).map((place) => place.memberId)),
  );
  await takeOffersBack(scope, clashing, 'booked_elsewhere');

  const shifts = await loadVacancies(scope, shiftIds);
  await trimOffers(scope, shifts);
  const crew = placesOn(await loadVacancies(scope, movedIds)).filter(isOnCrew);
  await tellWorkers(
    scope,
    'shift_changed',
    crew.filter(({ shift }) => shift.end > scope.now),
  );
  await offersLapsed(scope, clashing, 'declined');
  touchWorkersOf(scope, shifts);
}

function touchWorkersOf(scope: AgencyScope, shifts: Vacancy[]): void {
  scope.touch({
    memberIds: unique(placesOn(shifts).map((place) => place.memberId)),
    everyone: shifts.some((shift) => shift.openToAll),
  });
}

/** Frees everyone on cancelled shifts. Whoever has checked in stays, to be paid for their time. */
export async function standDown(scope: AgencyScope, shiftIds: string[]): Promise<void> {
  await lockStaffing(scope);
  const shifts = await loadVacancies(scope, shiftIds);
  const crew = placesOn(shifts).filter((place) => isBooking(place) || isOffer(place));
  const worked = await attended(scope, crew.filter(isBooking));
  const byWorked = groupBy(crew, ({ id }) => worked.has(id));
  await updatePlaces(scope, byWorked.get(true) ?? [], { cause: 'cancelled' });
  await release(scope, byWorked.get(false) ?? [], 'cancelled');
  await tellWorkers(scope, 'shift_cancelled', crew);
  touchWorkersOf(scope, shifts);
}

/** Nobody can accept a shift of an event that is no longer published. */
export async function endOffersOfClosed(scope: AgencyScope, eventIds: string[]): Promise<void> {
  await lockStaffing(scope);
  const shifts = await findVacancies(scope, (all) =>
    all
      .where(isAnyOf('shifts.eventId', eventIds))
      .where('events.status', '<>', 'published')
      .where('shifts.endsAt', '>', toIso(scope.now)),
  );
  await takeOffersBack(scope, placesOn(shifts).filter(isOffer), 'not_needed');
  touchWorkersOf(scope, shifts);
}

/** Frees the coming shifts of those members who are no longer active workers. */
export async function releaseLeavers(scope: AgencyScope, memberIds: string[]): Promise<void> {
  const leavers = await scope.db
    .selectFrom('members')
    .select('id')
    .where(isAnyOf('id', memberIds))
    .where((eb) => eb('active', '=', false).or('role', '<>', 'worker'))
    .execute();
  if (leavers.length === 0) return;

  await lockStaffing(scope);
  const theirs = isAnyOf(
    'memberId',
    leavers.map(({ id }) => id),
  );
  await scope.db
    .updateTable('assignments')
    .set({ withSeries: false })
    .where(theirs)
    .where('withSeries', '=', true)
    .execute();
  const rows = await scope.db
    .selectFrom('assignments')
    .select(['id', 'shiftId'])
    .where(theirs)
    .where('endsAt', '>', toIso(scope.now))
    .execute();
  const places = await loadPlaces(scope, rows);
  const worked = await attended(scope, places);
  const offers = places.filter(isOffer);
  const bookings = places.filter((place) => isBooking(place) && !worked.has(place.id));
  await release(scope, [...offers, ...bookings], 'deactivated');
  await offersLapsed(scope, offers, 'declined');
  await bookingsLapsed(scope, bookings);
}
