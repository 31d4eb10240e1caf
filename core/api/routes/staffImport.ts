import type { RouteGroup } from '../route';

export const staffImportRoutes = {} satisfies RouteGroup;
