import { jobTitleRoutes } from '@salver/core/api/routes/jobTitles';
import { handle, type Feature } from '../../platform/feature';

export const jobTitles: Feature = {
  routes: handle(jobTitleRoutes, {}),
};
