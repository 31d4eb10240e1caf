import { liveRoutes } from '@salver/core/api/routes/live';
import { handle, type Feature } from '../../platform/feature';
import { liveDay } from './liveDay';
import { missingAlert } from './missingAlert';
import { setRadiusOverride } from './radiusOverride';

export const live: Feature = {
  routes: handle(liveRoutes, {
    'GET /live': (scope, { query }) => liveDay(scope, query.date),
    'PUT /assignments/:assignmentId/radius-override': (scope, { params, body }) =>
      setRadiusOverride(scope, params.assignmentId, body.reason),
    'DELETE /assignments/:assignmentId/radius-override': (scope, { params }) =>
      setRadiusOverride(scope, params.assignmentId, null),
  }),
  sweeps: [missingAlert],
};
