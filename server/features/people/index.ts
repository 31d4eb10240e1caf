import { peopleRoutes } from '@salver/core/api/routes/people';
import { toIso } from '@salver/core/rules/time';
import { handle, type Feature } from '../../platform/feature';
import { saveConsent } from '../privacy/consent';
import { readPerson, teamPage } from './directory';
import { addWorker, readProfile, saveDetails } from './profile';
import { changeRole, deactivate, reactivate } from './standing';
import { buildTeamWorkbook } from './teamWorkbook';
import { getWorkSummary } from './workSummary';

export const people: Feature = {
  routes: handle(peopleRoutes, {
    'GET /me/profile': readProfile,
    'PATCH /me/profile': (scope, { body }) => saveDetails(scope, scope.member.id, body),
    'POST /me/onboarding': async (scope, { body: { consent, ...details } }) => {
      const { db, member, now } = scope;
      await saveDetails(scope, member.id, details);
      await saveConsent(scope, consent);
      await db
        .updateTable('members')
        .set({ onboardedAt: toIso(now) })
        .where('id', '=', member.id)
        .execute();
    },
    'GET /members': (scope, { query }) => teamPage(scope, query),
    'GET /members/export': (scope, { query }) => buildTeamWorkbook(scope, query),
    'POST /members': (scope, { body }) => addWorker(scope, body),
    'GET /members/:memberId': (scope, { params }) => readPerson(scope, params.memberId),
    'GET /members/:memberId/work-summary': (scope, { params }) =>
      getWorkSummary(scope, params.memberId),
    'PATCH /members/:memberId': (scope, { params, body }) =>
      saveDetails(scope, params.memberId, body),
    'PUT /members/:memberId/role': (scope, { params, body }) =>
      changeRole(scope, params.memberId, body.role),
    'POST /members/:memberId/deactivate': (scope, { params }) => deactivate(scope, params.memberId),
    'POST /members/:memberId/reactivate': (scope, { params }) => reactivate(scope, params.memberId),
  }),
};
