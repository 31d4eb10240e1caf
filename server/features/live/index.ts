import { liveRoutes } from '@salver/core/api/routes/live';
import { handle, type Feature } from '../../platform/feature';

export const live: Feature = {
  routes: handle(liveRoutes, {}),
};
