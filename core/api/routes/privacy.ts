import type { RouteGroup } from '../route';

export const privacyRoutes = {} satisfies RouteGroup;
