import { calendarRoutes } from '@salver/core/api/routes/calendar';
import { sql } from 'kysely';
import { handle, type Feature } from '../../platform/feature';
import { readCalendar } from './readCalendar';

export const calendar: Feature = {
  routes: handle(calendarRoutes, {
    'GET /calendar': (scope, { query }) => readCalendar(scope, query),
    'GET /calendar/first-steps': ({ db }) =>
      db
        .selectNoFrom([
          sql<boolean>`exists (select from job_titles)`.as('jobTitles'),
          sql<boolean>`exists (select from members where role = 'worker')
            or exists (select from invites where revoked_at is null)`.as('team'),
          sql<boolean>`exists (select from events)`.as('event'),
        ])
        .executeTakeFirstOrThrow(),
  }),
};
