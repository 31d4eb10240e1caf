import type { RouteGroup } from '../route';

export const agencyRoutes = {} satisfies RouteGroup;
