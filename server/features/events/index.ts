import { eventRoutes } from '@salver/core/api/routes/events';
import { handle, type Feature } from '../../platform/feature';

export const events: Feature = {
  routes: handle(eventRoutes, {}),
};
