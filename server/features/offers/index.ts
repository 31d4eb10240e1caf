import { offerRoutes } from '@salver/core/api/routes/offers';
import { handle, type Feature } from '../../platform/feature';

export const offers: Feature = {
  routes: handle(offerRoutes, {}),
};
