import type { RouteGroup } from '../route';

export const timesheetRoutes = {} satisfies RouteGroup;
