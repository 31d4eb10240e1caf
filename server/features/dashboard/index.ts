import { dashboardRoutes } from '@salver/core/api/routes/dashboard';
import { handle, type Feature } from '../../platform/feature';
import { loadAttention } from './attention';
import { loadDashboard } from './loadDashboard';

export const dashboard: Feature = {
  routes: handle(dashboardRoutes, {
    'GET /dashboard': (scope, { query }) => loadDashboard(scope, query),
    'GET /dashboard/attention': loadAttention,
  }),
};
