import type { RouteGroup } from '../route';

export const venueRoutes = {} satisfies RouteGroup;
