import { reportRoutes } from '@salver/core/api/routes/reports';
import { handle, type Feature } from '../../platform/feature';

export const reports: Feature = {
  routes: handle(reportRoutes, {}),
};
