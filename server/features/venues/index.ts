import { venueRoutes } from '@salver/core/api/routes/venues';
import { handle, type Feature } from '../../platform/feature';

export const venues: Feature = {
  routes: handle(venueRoutes, {}),
};
