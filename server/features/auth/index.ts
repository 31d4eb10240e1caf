import { authRoutes } from '@salver/core/api/routes/auth';
import { handle, type Feature } from '../../platform/feature';
import { endSession, refreshSession } from './sessions';

export const auth: Feature = {
  routes: handle(authRoutes, {
    'POST /auth/refresh': (scope, { body }) => refreshSession(scope, body.refreshToken),
    'POST /auth/sign-out': (scope) => endSession(scope, scope.sessionId),
  }),
};
