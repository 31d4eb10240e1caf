import type { RouteGroup } from '../route';

export const inviteRoutes = {} satisfies RouteGroup;
