import { timesheetRoutes } from '@salver/core/api/routes/timesheets';
import { handle, type Feature } from '../../platform/feature';

export const timesheets: Feature = {
  routes: handle(timesheetRoutes, {}),
};
