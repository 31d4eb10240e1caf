import type { RouteGroup } from '../route';

export const dashboardRoutes = {} satisfies RouteGroup;
