import type { WeeklyAvailability } from '@salver/core/rules/availability';
import type { Commitment, WorkerProfile } from '@salver/core/rules/eligibility';
import { addDays, spanOf, toIso, weekOf, type LocalDate } from '@salver/core/rules/time';
import type { DatedSpan } from '@salver/core/rules/workingTime';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';

export interface RosterWorker extends WorkerProfile {
  name: string;
  homeArea: string;
  hasEmail: boolean;
  hasAccount: boolean;
}

/** A shift of up to a day, and a rest of up to a day, reach this far into the weeks around. */
const DAYS_AROUND = 3;

export const hasEmail = sql<boolean>`members.email_verified_at is not null`.as('hasEmail');
export const hasAccount = sql<boolean>`members.account_id is not null`.as('hasAccount');

export const commitmentTo = (
  { id, date, start, end }: DatedSpan & { id: string },
  booked: boolean,
): Commitment => ({ shiftId: id, date, start, end, booked });

interface AvailabilityGroup {
  availability: WeeklyAvailability;
  profiles: Omit<RosterWorker, 'availability' | 'commitments'>[];
}

/**
 * Loads the active workers, optionally restricted to `memberIds`. They arrive as one JSON array per
 * distinct availability, because decoding a row per worker dominates the cost of a ranking.
 */
export async function loadWorkers(
  { db }: AgencyScope,
  memberIds?: readonly string[],
): Promise<RosterWorker[]> {
  const { rows } = await sql<AvailabilityGroup>`
    select availability, json_agg(profile) as profiles
    from members, lateral (
      select id, name, skills, languages,
        home_area as "homeArea",
        case when home_lat is not null and home_lng is not null
          then json_build_object('lat', home_lat, 'lng', home_lng) end as home,
        max_travel_km as "maxTravelKm",
        unavailable_dates as "unavailableDates",
        weekly_hours_cap as "weeklyHoursCap",
        ${hasEmail.expression} as "hasEmail",
        ${hasAccount.expression} as "hasAccount"
    ) as profile
    where role = 'worker' and active and ${memberIds ? isAnyOf('members.id', memberIds) : sql`true`}
    group by availability`.execute(db);
  return rows.flatMap(({ availability, profiles }) =>
    profiles.map((profile) => Object.assign(profile, { availability, commitments: [] })),
  );
}

/** The active workers, or those of them named, with what they hold in the weeks of the shifts. */
export async function loadRoster(
  scope: AgencyScope,
  shifts: readonly { date: LocalDate }[],
  memberIds?: readonly string[],
): Promise<RosterWorker[]> {
  const dates = shifts.map((shift) => shift.date).sort();
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) return [];

  const workers = await loadWorkers(scope, memberIds);
  const crews = await scope.db
    .selectFrom('shifts')
    .innerJoin('assignments', 'assignments.shiftId', 'shifts.id')
    .select(['shifts.id', 'shifts.date', 'shifts.startsAt', 'shifts.endsAt', 'assignments.state'])
    .select(sql<string[]>`json_agg(assignments.member_id)`.as('memberIds'))
    .where('shifts.date', '>=', addDays(weekOf(first).from, -DAYS_AROUND))
    .where('shifts.date', '<=', addDays(weekOf(last).to, DAYS_AROUND))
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
