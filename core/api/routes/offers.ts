import type { RouteGroup } from '../route';

export const offerRoutes = {} satisfies RouteGroup;
