import { groupBy } from '@salver/core/collections';
import { presenceOf } from '@salver/core/rules/presence';
import { DAY, toIso, type Instant } from '@salver/core/rules/time';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connect';
import { isAnyOf } from '../../platform/database/sql';
import type { Sweep } from '../../platform/feature';
import { RECORD_COLUMNS, recordOf } from '../attendance/records';
import { notifyThoseWho } from '../notices/notify';

/** Running shifts whose grace has passed, and whose crew has not been counted yet. */
const uncounted = (db: Database, now: Instant) =>
  db
    .selectFrom('shifts')
    .innerJoin('agencies', 'agencies.id', 'shifts.agencyId')
    .select(['shifts.id', 'agencyId'])
    // No shift lasts two days, which keeps the months ahead out of the scan.
    .where((eb) => eb.between('endsAt', toIso(now), toIso(now + 2 * DAY)))
    .where(sql<boolean>`starts_at + late_grace_min * interval '1 minute' < ${toIso(now)}`)
    .whereRef('missingCountedFor', 'is distinct from', 'startsAt')
    .where('cancelledAt', 'is', null);

export const missingAlert: Sweep = {
  name: 'missing people',
  due: (db, now) => uncounted(db, now),
  async run(scope) {
    const { db, agency, now } = scope;
    const shiftIds = (await uncounted(db, now).execute()).map(({ id }) => id);
    await db
      .updateTable('shifts')
      .set((eb) => ({ missingCountedFor: eb.ref('startsAt') }))
      .where(isAnyOf('id', shiftIds))
      .execute();
    const crew = await db
      .selectFrom('assignments')
      .leftJoin('attendances', 'attendances.assignmentId', 'assignments.id')
      .select(['assignments.shiftId', 'startsAt', 'endsAt', ...RECORD_COLUMNS])
      .where(isAnyOf('assignments.shiftId', shiftIds))
      .where('state', '=', 'accepted')
      .execute();
    const missing = crew.filter(
      (row) =>
        presenceOf(row, { attendance: recordOf(row) }, agency.lateGraceMin, now) === 'not_arrived',
    );
    await notifyThoseWho(
      scope,
      'organise',
      [...groupBy(missing, ({ shiftId }) => shiftId)].map(([shiftId, { length }]) => ({
        kind: 'people_missing',
        shiftId,
        facts: { count: length },
      })),
    );
  },
};
