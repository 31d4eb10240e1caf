import { dashboardRoutes } from '@salver/core/api/routes/dashboard';
import { handle, type Feature } from '../../platform/feature';

export const dashboard: Feature = {
  routes: handle(dashboardRoutes, {}),
};
