import { statusRoutes } from '@salver/core/api/routes/status';
import { handle, type Feature } from '../../platform/feature';

export const status: Feature = {
  routes: handle(statusRoutes, {}),
};
