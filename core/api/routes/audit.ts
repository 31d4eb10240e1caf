import type { RouteGroup } from '../route';

export const auditRoutes = {} satisfies RouteGroup;
