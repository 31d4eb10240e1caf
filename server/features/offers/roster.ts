import type { Commitment } from '@salver/core/rules/eligibility';
import { addDays, spanOf, toIso, weekOf, type LocalDate } from '@salver/core/rules/time';
import type { DatedSpan } from '@salver/core/rules/workingTime';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import { loadAllProfiles, queryProfiles, type StoredProfile } from './workerProfiles';

export interface RosterWorker extends StoredProfile {
  commitments: Commitment[];
}

/** A shift of up to a day, and a rest of up to a day, reach this far into the weeks around. */
const DAYS_AROUND = 3;

export const commitmentTo = (
  { id, date, start, end }: DatedSpan & { id: string },
  booked: boolean,
): Commitment => ({ shiftId: id, date, start, end, booked });

/** Names each field, because V8 builds and reads a literal faster than an extended spread. */
const toRosterWorker = (profile: StoredProfile): RosterWorker => ({
  id: profile.id,
  name: profile.name,
  skills: profile.skills,
  languages: profile.languages,
  home: profile.home,
  homeArea: profile.homeArea,
  maxTravelKm: profile.maxTravelKm,
  availability: profile.availability,
  unavailableDates: profile.unavailableDates,
  weeklyHoursCap: profile.weeklyHoursCap,
  hasEmail: profile.hasEmail,
  hasAccount: profile.hasAccount,
  commitments: [],
});

/** Loads the active workers without their commitments, optionally restricted to `memberIds`. */
export async function loadWorkers(
  scope: AgencyScope,
  memberIds?: readonly string[],
): Promise<RosterWorker[]> {
  const profiles = await (memberIds ? queryProfiles(scope, memberIds) : loadAllProfiles(scope));
  return profiles.map(toRosterWorker);
}

/** As `loadWorkers`, with each worker's bookings and live offers in the weeks of `shifts`. */
export async function loadRoster(
  scope: AgencyScope,
  shifts: readonly { date: LocalDate }[],
  memberIds?: readonly string[],
): Promise<RosterWorker[]> {
  const dates = shifts.map((shift) => shift.date).sort();
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) return [];

  const from = addDays(weekOf(first).from, -DAYS_AROUND);
  const to = addDays(weekOf(last).to, DAYS_AROUND);
  const workers = await loadWorkers(scope, memberIds);
  const crews = await scope.db
    .selectFrom('shifts')
    .innerJoin('assignments', 'assignments.shiftId', 'shifts.id')
    .select(['shifts.id', 'shifts.date', 'shifts.startsAt', 'shifts.endsAt', 'assignments.state'])
    .select(sql<string[]>`json_agg(assignments.member_id)`.as('memberIds'))
    .where('shifts.date', '>=', from)
    .where('shifts.date', '<=', to)
    // Implied by the dates in any time zone. It lets PostgreSQL use the index on `starts_at`.
    .where('assignments.startsAt', '>=', addDays(from, -1))
    .where('assignments.startsAt', '<', addDays(to, 2))
    .where('assignments.cause', 'is', null)
    .where((eb) =>
      eb('state', '=', 'accepted').or(
        eb('state', '=', 'offered').and('expiresAt', '>', toIso(scope.now)),
      ),
    )
    .$call((held) => (memberIds ? held.where(isAnyOf('memberId', memberIds)) : held))
    .groupBy(['shifts.id', 'shifts.agencyId', 'assignments.state'])
    .execute();

  const byId = new Map(workers.map((worker) => [worker.id, worker]));
  for (const crew of crews) {
    const { start, end } = spanOf(crew);
    const commitment = commitmentTo(
      { id: crew.id, date: crew.date, start, end },
      crew.state === 'accepted',
    );
    for (const memberId of crew.memberIds) byId.get(memberId)?.commitments.push(commitment);
  }
  return workers;
}
