import { authRoutes } from '@salver/core/api/routes/auth';
import { handle, type Feature } from '../../platform/feature';

export const auth: Feature = {
  routes: handle(authRoutes, {}),
};
