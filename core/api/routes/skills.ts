import type { RouteGroup } from '../route';

export const skillRoutes = {} satisfies RouteGroup;
