import type { z } from 'zod';
import type { Permission } from '../rules/permissions';
import type { RefusalBody } from './refusal';
import { chatSocketCalls, type ChatSocketEvents } from './routes/chat';
import type { LiveSocketEvents } from './routes/live';
import type { NoticeSocketEvents } from './routes/notices';

export interface SocketCallDefinition {
  summary: string;
  access: Permission;
  body: z.ZodType;
  response: z.ZodType;
}

/** What the app may send over its socket. Each is validated and authorised like a route. */
export const socketCalls = { ...chatSocketCalls } satisfies Record<string, SocketCallDefinition>;

export type SocketCallName = keyof typeof socketCalls;
type Call<Name extends SocketCallName> = (typeof socketCalls)[Name] & SocketCallDefinition;
export type SocketBody<Name extends SocketCallName> = z.output<Call<Name>['body']>;
export type SocketResponse<Name extends SocketCallName> = z.output<Call<Name>['response']>;
export type SocketReply<Response> = { response: Response } | { refusal: RefusalBody };

/** What the server sends. These are hints: the records are the truth. */
export interface SocketEvents extends ChatSocketEvents, LiveSocketEvents, NoticeSocketEvents {
  /** Something that this member can see has changed. */
  changed: Record<string, never>;
}

export type SocketEventName = keyof SocketEvents;
