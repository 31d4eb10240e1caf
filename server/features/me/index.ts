import { meRoutes } from '@salver/core/api/routes/me';
import { handle, type Feature } from '../../platform/feature';

export const me: Feature = {
  routes: handle(meRoutes, {}),
};
