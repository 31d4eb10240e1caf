import type { RouteGroup } from '../route';

export const historyRoutes = {} satisfies RouteGroup;
