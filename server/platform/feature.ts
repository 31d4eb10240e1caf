import type { RouteDefinition } from '@salver/core/api/route';
import type { Instant } from '@salver/core/rules/time';
import type { z } from 'zod';
import type { Announcements } from './announcements';
import type { AgencyQuery } from './database/acrossAgencies';
import type { Database } from './database/connect';
import type { AccountScope, AgencyScope, MemberScope, OpenScope, PublicScope } from './scope';

type ScopeFor<Access> = Access extends 'public'
  ? PublicScope
  : Access extends 'account'
    ? AccountScope
    : MemberScope;

/** The validated `params`, `query` and `body` of a route. */
export type InputOf<Route> = {
  [Part in keyof Route & ('params' | 'query' | 'body')]: z.output<Route[Part]>;
};

/** Returned by a member's handler to finish slow work, such as printing, after the commit. */
export type Afterwards<Reply> = (scope: OpenScope) => Promise<Reply>;

/** A handler whose reply is `done` need return nothing. */
type ReplyOf<Route extends RouteDefinition> =
  | z.input<Route['response']>
  | (Record<string, never> extends z.input<Route['response']> ? void : never);

type Handler<Route extends RouteDefinition> = (
  scope: ScopeFor<Route['access']>,
  input: InputOf<Route>,
) => Promise<ReplyOf<Route> | Afterwards<ReplyOf<Route>>>;

export type Handlers = Record<string, (scope: unknown, input: unknown) => Promise<unknown>>;

/** Checks that each of a group's routes or socket calls has a handler of the right type. */
export const handle = <Group extends Record<string, RouteDefinition>>(
  _group: Group,
  handlers: { [Key in keyof Group]: Handler<Group[Key]> },
): Handlers => handlers as unknown as Handlers;

/** Timed work. It picks what is due by the clock, so it is safe to run twice or hours late. */
export interface Sweep {
  name: string;
  /** Selects the `agencyId` of whatever is due, cheaply: it runs every few seconds. */
  due(database: Database, now: Instant): ReturnType<AgencyQuery>;
  /** Runs for one agency, in one process at a time. */
  run(scope: AgencyScope): Promise<void>;
}

/** Timed work outside any agency's transaction. Every process runs it, so it takes its own locks. */
export interface Chore {
  name: string;
  run(scope: OpenScope): Promise<void>;
}

export interface Feature {
  routes?: Handlers;
  socketCalls?: Handlers;
  reactions?: {
    [Name in keyof Announcements]?: (
      scope: AgencyScope,
      facts: Announcements[Name],
    ) => Promise<void>;
  };
  sweeps?: Sweep[];
  chores?: Chore[];
  /** Loads data that the feature would otherwise load during its first request. */
  preload?(): Promise<unknown>;
}
