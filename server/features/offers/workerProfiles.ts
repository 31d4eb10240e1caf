import type { WeeklyAvailability } from '@salver/core/rules/availability';
import type { WorkerProfile } from '@salver/core/rules/eligibility';
import { sql } from 'kysely';
import { LruMap } from 'toad-cache';
import { isAnyOf } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';

export interface StoredProfile extends Omit<WorkerProfile, 'commitments'> {
  name: string;
  homeArea: string;
  hasEmail: boolean;
  hasAccount: boolean;
}

export const hasEmail = sql<boolean>`members.email_verified_at is not null`.as('hasEmail');
export const hasAccount = sql<boolean>`members.account_id is not null`.as('hasAccount');

interface AvailabilityGroup {
  availability: WeeklyAvailability;
  profiles: Omit<StoredProfile, 'availability'>[];
}

/**
 * Queries the active workers, optionally restricted to `memberIds`. They arrive as one JSON array
 * per distinct availability, which decodes faster than a row per worker.
 */
export async function queryProfiles(
  { db }: AgencyScope,
  memberIds?: readonly string[],
): Promise<StoredProfile[]> {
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
    profiles.map((profile) => Object.assign(profile, { availability })),
  );
}

/**
 * A checksum of the row versions of the agency's members. PostgreSQL gives each version its own
 * `xmin` and `ctid`, so every write changes it, whichever process or transaction makes it.
 */
async function getMembersChecksum({ db }: AgencyScope): Promise<string> {
  const { checksum } = await db
    .selectFrom('members')
    .select(sql<string>`sum(hashtextextended(xmin::text || ctid::text, 0))`.as('checksum'))
    .executeTakeFirstOrThrow();
  return checksum;
}

const MAX_CACHED_AGENCIES = 20;
const profileCache = new LruMap<{ checksum: string; profiles: StoredProfile[] }>(
  MAX_CACHED_AGENCIES,
);

/** The profiles of all active workers. Callers share them, and so must not modify them. */
export async function loadAllProfiles(scope: AgencyScope): Promise<readonly StoredProfile[]> {
  // The checksum is read first, so that a concurrent write causes a miss and never a stale hit.
  const checksum = await getMembersChecksum(scope);
  const cached = profileCache.get(scope.agency.id);
  if (cached?.checksum === checksum) return cached.profiles;

  const profiles = await queryProfiles(scope);
  profileCache.set(scope.agency.id, { checksum, profiles });
  return profiles;
}
