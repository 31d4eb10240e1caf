import type { RouteGroup } from '../route';

export const feedRoutes = {} satisfies RouteGroup;
