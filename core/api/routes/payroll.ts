import type { RouteGroup } from '../route';

export const payrollRoutes = {} satisfies RouteGroup;
