import type { RouteGroup } from '../route';

export const liveRoutes = {} satisfies RouteGroup;

export type LiveSocketEvents = object;
