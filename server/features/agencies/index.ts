import { agencyRoutes } from '@salver/core/api/routes/agencies';
import { handle, type Feature } from '../../platform/feature';

export const agencies: Feature = {
  routes: handle(agencyRoutes, {}),
};
