import type { LastPosition } from '@salver/core/api/routes/live';
import type { ShiftVenue } from '@salver/core/api/routes/shared';
import type { AttendanceRecord } from '@salver/core/rules/punches';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Attendances } from '../../platform/database/tables';

const RECORD_FIELDS = [
  'status',
  'checkInAt',
  'checkOutAt',
  'outAutomatic',
  'correctedAt',
  'correctedInAt',
  'correctedOutAt',
  'late',
  'offlineRecorded',
  'flags',
  'claim',
  'claimCause',
  'extraPunches',
] as const;
type RecordField = (typeof RECORD_FIELDS)[number];

export const RECORD_COLUMNS = RECORD_FIELDS.map((field) => `attendances.${field}` as const);

/** An assignment and its attendance, for a query that left-joins the two. */
export const POSTING_COLUMNS = [
  'assignments.id as assignmentId',
  'assignments.noShow',
  sql<boolean>`assignments.state = 'accepted'`.as('booked'),
  sql<boolean>`assignments.radius_override is not null`.as('radiusOverridden'),
  ...RECORD_COLUMNS,
] as const;

/** The record in a row that has `RECORD_COLUMNS`, which are null where there is no attendance. */
export function recordOf(row: {
  [Field in RecordField]: Selectable<Attendances>[Field] | null;
}): AttendanceRecord | null {
  if (row.status === null) return null;
  const { correctedAt, ...fields } = Object.fromEntries(RECORD_FIELDS.map((f) => [f, row[f]]));
  return { ...fields, corrected: correctedAt !== null } as AttendanceRecord;
}

/** Selects the joined `venues` row as JSON. `checkInRadiusM` applies if it has no radius. */
export const selectVenueJson = ({
  checkInRadiusM,
}: {
  checkInRadiusM: number | RawBuilder<number>;
}): RawBuilder<ShiftVenue> =>
  sql`json_build_object(
    'id', venues.id, 'name', venues.name, 'address', venues.address,
    'lat', venues.lat, 'lng', venues.lng, 'timeZone', venues.time_zone,
    'approximate', venues.approximate, 'radiusM', coalesce(venues.radius_m, ${checkInRadiusM}))`;

/** The position before the first ping. A check-in stores its fix only if it is accurate enough. */
export function getCheckInPosition(row: {
  checkInAt: string | null;
  checkInLat: number | null;
  checkInLng: number | null;
}): LastPosition | null {
  const { checkInAt: at, checkInLat: lat, checkInLng: lng } = row;
  if (at === null || lat === null || lng === null) return null;
  return { lat, lng, accuracyM: 0, at, pageOnly: false };
}

/** The ids of a member's punches on each assignment, read in the same snapshot as its row. */
export const punchIdsBy = (memberId: string): RawBuilder<string[]> =>
  sql`array(select punches.id::text from punches
    where punches.assignment_id = attendances.assignment_id and recorded_by = ${memberId})`;

/** Those who are expected on a shift, were replaced for not coming, or have a record on it. */
export const onTheRoll = sql<boolean>`(attendances.assignment_id is not null
  or shifts.cancelled_at is null and (assignments.state = 'accepted' or assignments.no_show))`;
