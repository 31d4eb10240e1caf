import { historyRoutes } from '@salver/core/api/routes/history';
import { handle, type Feature } from '../../platform/feature';

export const history: Feature = {
  routes: handle(historyRoutes, {}),
};
