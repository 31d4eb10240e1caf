import { placeRoutes } from '@salver/core/api/routes/places';
import { handle, type Feature } from '../../platform/feature';

export const places: Feature = {
  routes: handle(placeRoutes, {}),
};
