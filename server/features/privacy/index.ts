import { privacyRoutes } from '@salver/core/api/routes/privacy';
import { handle, type Feature } from '../../platform/feature';
import { readConsent, saveConsent } from './consent';
import {
  cancelDeletion,
  confirmDeletion,
  executeDueDeletions,
  getDeletionRequest,
  requestDeletion,
  resolveDeletionEffect,
} from './deletionRequests';
import { exportMemberData } from './export/exportMemberData';
import { listSentMessages } from './export/sentMessages';

export const privacy: Feature = {
  routes: handle(privacyRoutes, {
    'GET /me/consent': readConsent,
    'PUT /me/consent': (scope, { body }) => saveConsent(scope, body),
    'GET /me/data-export': (scope) => exportMemberData(scope, scope.member.id),
    'GET /me/messages': (scope, { query }) => listSentMessages(scope, query.offset),
    'GET /me/deletion-request': async (scope) => ({
      request: await getDeletionRequest(scope, scope.member.id),
      effect: await resolveDeletionEffect(scope, scope.member.id),
    }),
    'POST /me/deletion-request': (scope, { body }) => requestDeletion(scope, scope.member.id, body),
    'DELETE /me/deletion-request': (scope) => cancelDeletion(scope, scope.member.id),
    'POST /me/deletion-request/confirm': (scope) => confirmDeletion(scope, scope.member.id),

    'GET /members/:memberId/data-export': (scope, { params }) =>
      exportMemberData(scope, params.memberId),
    'GET /members/:memberId/deletion-request': async (scope, { params }) => ({
      request: await getDeletionRequest(scope, params.memberId),
    }),
    'POST /members/:memberId/deletion-request': (scope, { params }) =>
      requestDeletion(scope, params.memberId),
    'DELETE /members/:memberId/deletion-request': (scope, { params }) =>
      cancelDeletion(scope, params.memberId),
    'POST /members/:memberId/deletion-request/confirm': (scope, { params }) =>
      confirmDeletion(scope, params.memberId),
  }),
  sweeps: [executeDueDeletions],
};
