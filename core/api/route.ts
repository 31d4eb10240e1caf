import type { z } from 'zod';
import type { Permission } from '../rules/permissions';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** `public` needs no sign-in, `account` needs no agency, and the rest are a member's. */
export type Access = 'public' | 'account' | Permission;

export interface RouteDefinition {
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
  /** Set on a write after which screens have nothing to reload, such as a preview or a ping. */
  quiet?: true;
  /** Calls a minute for one account, or for one address on a public route. */
  perMinute?: number;
  /** The largest body in bytes, where the default of 1 MB is too small. */
  maxBytes?: number;
}

/** Routes by `METHOD /path`. The key is all that the app needs at run time. */
export type RouteGroup = Record<`${Method} /${string}`, RouteDefinition>;

export function splitRouteKey(key: string): { method: Method; path: string } {
  const [method, path] = key.split(' ') as [Method, string];
  return { method, path };
}

/** The method and address of one call to a route. */
export function requestLine(
  key: string,
  { params = {}, query = {} }: { params?: object; query?: object },
): { method: Method; url: string } {
  const { method, path } = splitRouteKey(key);
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String((params as Record<string, unknown>)[name])),
  );
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return { method, url: search ? `${filled}?${search}` : filled };
}

/** Names the agency that a member's call is for, since one account may be in several. */
export const AGENCY_HEADER = 'x-agency';
/** Carries the server's clock on every reply, so that a device can tell when its own went back. */
export const SERVER_TIME_HEADER = 'x-server-time';
/** Marks a reply as a file, and carries its percent-encoded name. */
export const FILE_NAME_HEADER = 'x-file-name';
