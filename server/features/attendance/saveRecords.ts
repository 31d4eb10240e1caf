import type { AttendanceRecord } from '@salver/core/rules/punches';
import { sql } from 'kysely';
import { prepareQuery, type CreatePlaceholder } from '../../platform/database/preparedQuery';
import { json } from '../../platform/database/sql';
import type { AgencyScope } from '../../platform/scope';
import type { Origins, AttendanceIds } from './situations';

export type RecordToSave = AttendanceIds & Origins & AttendanceRecord;

/** The columns that a punch may write, with their types. */
const WRITTEN = {
  assignmentId: 'uuid',
  shiftId: 'uuid',
  memberId: 'uuid',
  status: 'attendance_status',
  checkInAt: 'timestamptz',
  checkInLat: 'float8',
  checkInLng: 'float8',
  checkInBy: 'uuid',
  checkOutAt: 'timestamptz',
  checkOutLat: 'float8',
  checkOutLng: 'float8',
  checkOutBy: 'uuid',
  outAutomatic: 'boolean',
  late: 'boolean',
  offlineRecorded: 'boolean',
  flags: 'text[]',
  claim: 'claim_state',
  claimCause: 'text',
  extraPunches: 'jsonb',
} satisfies Partial<Record<keyof RecordToSave, string>>;

const fields = Object.keys(WRITTEN) as (keyof typeof WRITTEN)[];
const columns = sql.join(fields.map((field) => sql.ref(field)));
const excluded = sql.join(fields.map((field) => sql.ref(`excluded.${field}`)));
const typed = sql.raw(
  Object.entries(WRITTEN)
    .map(([field, type]) => `"${field}" ${type}`)
    .join(),
);

const upsertAttendances = prepareQuery(
  'upsert_attendances',
  (db, param: CreatePlaceholder<{ rowsJson: string }>) =>
    sql`
    insert into attendances (${columns})
    select * from json_to_recordset(${param('rowsJson')}) as saved (${typed})
    on conflict (assignment_id) do update set (${columns}) = (${excluded})`.compile(db),
);

export async function saveRecords({ db }: AgencyScope, records: RecordToSave[]): Promise<void> {
  if (records.length === 0) return;
  const rows = records.map((record) =>
    Object.fromEntries(fields.map((field) => [field, record[field]])),
  );
  await upsertAttendances(db, { rowsJson: json(rows) });
}
