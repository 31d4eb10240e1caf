import type { RouteGroup } from '../route';

export const calendarRoutes = {} satisfies RouteGroup;
