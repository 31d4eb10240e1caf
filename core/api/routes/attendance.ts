import type { RouteGroup } from '../route';

export const attendanceRoutes = {} satisfies RouteGroup;
