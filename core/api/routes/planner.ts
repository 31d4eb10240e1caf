import type { RouteGroup } from '../route';

export const plannerRoutes = {} satisfies RouteGroup;
