import type { RouteGroup } from '../route';

export const jobTitleRoutes = {} satisfies RouteGroup;
