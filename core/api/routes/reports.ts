import type { RouteGroup } from '../route';

export const reportRoutes = {} satisfies RouteGroup;
