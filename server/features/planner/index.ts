import { plannerRoutes } from '@salver/core/api/routes/planner';
import { handle, type Feature } from '../../platform/feature';

export const planner: Feature = {
  routes: handle(plannerRoutes, {}),
};
