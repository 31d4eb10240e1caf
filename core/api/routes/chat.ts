import type { RouteGroup } from '../route';

export const chatRoutes = {} satisfies RouteGroup;

export const chatSocketCalls = {};

export type ChatSocketEvents = object;
