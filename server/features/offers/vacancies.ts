import { found } from '@salver/core/api/refusal';
import type { ShiftSummary } from '@salver/core/api/routes/shared';
import { groupBy } from '@salver/core/collections';
import type { ShiftNeeds } from '@salver/core/rules/eligibility';
import { hadTurn, type Standing } from '@salver/core/rules/offers';
import type { AssignmentState } from '@salver/core/rules/shiftStatus';
import { spanOf, toIso, type Instant } from '@salver/core/rules/time';
import { sql, type RawBuilder } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import { shiftSummaries, type ShiftQuery } from '../calendar/shiftSummaries';

/** One worker's place on one shift, or what became of it. */
export interface Place extends Standing {
  id: string;
  shiftId: string;
  memberId: string;
  withSeries: boolean;
  expiresAt: string | null;
}

/** A shift with all that staffing it needs. */
export interface Vacancy extends ShiftSummary, ShiftNeeds {
  closed: boolean;
  autoAssigned: boolean;
  unpaidBreakMin: number;
  hourlyRate: string | null;
  /** By member id, in the order in which they were asked. */
  places: Map<string, Place>;
}

/** An offer is expired from the moment that its time is up, whenever the sweep gets to it. */
export const stateAt = (now: Instant): RawBuilder<AssignmentState> => sql`
  case when assignments.state = 'offered' and assignments.expires_at <= ${toIso(now)}
    then 'expired' else assignments.state end`;

/**
 * Makes the agency's staffing changes take turns, until this transaction ends. One answer can
 * reach many shifts and people, as offers are withdrawn and passed on, so there is no telling
 * beforehand which rows to lock. Read whatever a decision rests on after this, never before.
 */
export async function lockStaffing({ db, agency }: AgencyScope): Promise<void> {
  const name = `staffing ${agency.id}`;
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}

/** The shifts that `narrow` picks, in time order. */
export async function findVacancies(
  scope: AgencyScope,
  narrow: (shifts: ShiftQuery) => ShiftQuery,
): Promise<Vacancy[]> {
  const rows = await narrow(shiftSummaries(scope))
    .select([
      sql<boolean>`events.status = 'closed'`.as('closed'),
      'shifts.autoAssigned',
      'shifts.unpaidBreakMin',
      'shifts.hourlyRate',
      'shifts.requiredSkills',
      'shifts.optionalSkills',
      'shifts.requiredLanguages',
      'venues.lat',
      'venues.lng',
    ])
    .orderBy('shifts.startsAt')
    .orderBy('shifts.id')
    .execute();
  if (rows.length === 0) return [];

  const shiftIds = rows.map((row) => row.id);
  const allPlaces = await scope.db
    .selectFrom('assignments')
    .select([
      'id',
      'shiftId',
      'memberId',
      'withSeries',
      'expiresAt',
      'cause',
      stateAt(scope.now).as('state'),
    ])
    .where(isAnyOf('shiftId', shiftIds))
    .orderBy('offeredAt')
    .orderBy('score', 'desc')
    .execute();
  const placesByShift = groupBy(allPlaces, (place) => place.shiftId);

  return rows.map(({ lat, lng, ...shift }) => {
    const places = placesByShift.get(shift.id) ?? [];
    return {
      ...shift,
      ...spanOf(shift),
      venue: { lat, lng },
      asked: new Set(places.filter(hadTurn).map((place) => place.memberId)),
      places: new Map(places.map((place) => [place.memberId, place])),
    };
  });
}

export const loadVacancies = (scope: AgencyScope, ids: readonly string[]): Promise<Vacancy[]> =>
  findVacancies(scope, (shifts) => shifts.where(isAnyOf('shifts.id', ids)));

export const loadVacancy = async (scope: AgencyScope, id: string): Promise<Vacancy> =>
  found((await loadVacancies(scope, [id]))[0]);

/** Takes the staffing lock, and then reads the shift. */
export async function lockVacancy(scope: AgencyScope, id: string): Promise<Vacancy> {
  await lockStaffing(scope);
  return loadVacancy(scope, id);
}

/** The other shifts of its series that are neither over nor cancelled. */
export async function restOfSeries(scope: AgencyScope, shift: Vacancy): Promise<Vacancy[]> {
  if (!shift.seriesId) return [];
  return findVacancies(scope, (shifts) =>
    shifts
      .where('shifts.seriesId', '=', shift.seriesId)
      .where('shifts.id', '<>', shift.id)
      .where('shifts.endsAt', '>', toIso(scope.now))
      .where('shifts.cancelledAt', 'is', null),
  );
}
