import type { RouteGroup } from '../route';

export const placeRoutes = {} satisfies RouteGroup;
