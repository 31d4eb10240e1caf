import { privacyRoutes } from '@salver/core/api/routes/privacy';
import { handle, type Feature } from '../../platform/feature';
import { readConsent, saveConsent } from './consent';

export const privacy: Feature = {
  routes: handle(privacyRoutes, {
    'GET /me/consent': readConsent,
    'PUT /me/consent': (scope, { body }) => saveConsent(scope, body),
  }),
};
