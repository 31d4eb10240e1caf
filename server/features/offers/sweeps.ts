import { REMINDER_LEAD } from '@salver/core/rules/offers';
import { toIso, type Instant } from '@salver/core/rules/time';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Sweep } from '../../platform/feature';
import { notify } from '../notices/notify';
import { offersLapsed } from './passOn';
import { loadPlaces, updatePlaces } from './places';
import { lockStaffing } from './vacancies';

const timeIsUp = (now: Instant): RawBuilder<SqlBool> =>
  sql`state = 'offered' and expires_at <= ${toIso(now)}`;

export const expireOffers: Sweep = {
  name: 'expire offers',
  due: (database, now) =>
    database.selectFrom('assignments').select('agencyId').distinct().where(timeIsUp(now)),
  async run(scope) {
    await lockStaffing(scope);
    const rows = await scope.db
      .selectFrom('assignments')
      .select(['id', 'shiftId'])
      .where(timeIsUp(scope.now))
      .execute();
    const offers = await loadPlaces(scope, rows);
    await updatePlaces(scope, offers, { state: 'expired' });
    await offersLapsed(scope, offers, 'offer_expired');
    scope.touch({ organisers: true });
  },
};

const needsReminder = (now: Instant): RawBuilder<SqlBool> => sql`
  state = 'accepted' and reminded_at is null and cause is null
  and starts_at > ${toIso(now)} and starts_at <= ${toIso(now + REMINDER_LEAD)}`;

export const remindBooked: Sweep = {
  name: 'remind the day before',
  due: (database, now) =>
    database.selectFrom('assignments').select('agencyId').distinct().where(needsReminder(now)),
  async run(scope) {
    const bookings = await scope.db
      .updateTable('assignments')
      .set({ remindedAt: toIso(scope.now) })
      .where(needsReminder(scope.now))
      .returning(['memberId', 'shiftId'])
      .execute();
    await notify(
      scope,
      bookings.map((booking) => ({ ...booking, kind: 'reminder' })),
    );
  },
};
