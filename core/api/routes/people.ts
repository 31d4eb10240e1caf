import type { RouteGroup } from '../route';

export const peopleRoutes = {} satisfies RouteGroup;
