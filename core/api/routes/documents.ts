import type { RouteGroup } from '../route';

export const documentRoutes = {} satisfies RouteGroup;
