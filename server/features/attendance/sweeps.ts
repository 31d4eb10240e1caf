import { AUTO_CLOSE_AFTER, CHECK_OUT_REMINDER_AFTER } from '@salver/core/rules/checkIn';
import { recordAt } from '@salver/core/rules/punches';
import { toIso, type Instant } from '@salver/core/rules/time';
import { PING_LIFE } from '@salver/core/rules/tracking';
import type { Database } from '../../platform/database/connect';
import { isAnyOf } from '../../platform/database/sql';
import type { Sweep } from '../../platform/feature';
import { notify } from '../notices/notify';
import { saveRecords } from './saveRecords';
import { loadSituations } from './situations';

const openAfterEnd = (db: Database, now: Instant, overdueBy: number) =>
  db
    .selectFrom('attendances')
    .innerJoin('assignments', 'assignments.id', 'attendances.assignmentId')
    .select(['assignmentId', 'attendances.agencyId', 'attendances.memberId', 'attendances.shiftId'])
    .where('status', '=', 'open')
    .where('endsAt', '<=', toIso(now - overdueBy));

export const autoClose: Sweep = {
  name: 'auto-close',
  due: (db, now) => openAfterEnd(db, now, AUTO_CLOSE_AFTER),
  async run(scope) {
    const overdue = await openAfterEnd(scope.db, scope.now, AUTO_CLOSE_AFTER).execute();
    const situations = await loadSituations(scope, overdue);
    await saveRecords(
      scope,
      situations.flatMap(({ row, booking, record }) =>
        record ? [{ ...row, ...recordAt(record, booking, scope.now) }] : [],
      ),
    );
    scope.touch({ organisers: true, memberIds: overdue.map(({ memberId }) => memberId) });
  },
};

const unreminded = (db: Database, now: Instant) =>
  openAfterEnd(db, now, CHECK_OUT_REMINDER_AFTER).where('attendances.remindedAt', 'is', null);

export const checkOutReminder: Sweep = {
  name: 'check-out reminder',
  due: (db, now) => unreminded(db, now),
  async run(scope) {
    const rows = await unreminded(scope.db, scope.now).execute();
    const assignmentIds = rows.map(({ assignmentId }) => assignmentId);
    await scope.db
      .updateTable('attendances')
      .set({ remindedAt: toIso(scope.now) })
      .where(isAnyOf('assignmentId', assignmentIds))
      .execute();
    await notify(
      scope,
      rows.map(({ memberId, shiftId }) => ({ kind: 'check_out_reminder', memberId, shiftId })),
    );
  },
};

export const pingRetention: Sweep = {
  name: 'ping retention',
  due: (db, now) =>
    db
      .selectFrom('locationPings')
      .select('agencyId')
      .distinct()
      .where('at', '<=', toIso(now - PING_LIFE)),
  async run({ db, now }) {
    await db
      .deleteFrom('locationPings')
      .where('at', '<=', toIso(now - PING_LIFE))
      .execute();
  },
};
