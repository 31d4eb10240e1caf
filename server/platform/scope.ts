import type { SocketEventName, SocketEvents } from '@salver/core/api/socket';
import type { Clock, Instant } from '@salver/core/rules/time';
import type { FastifyBaseLogger } from 'fastify';
import type { Insertable, Kysely, Selectable } from 'kysely';
import type { Announcements } from './announcements';
import type { AcrossAgencies } from './database/acrossAgencies';
import type { Database } from './database/connect';
import type { Agencies, DB, Members } from './database/tables';
import type { Audience } from './realtime/audience';
import type { Settings } from './settings';

export type Agency = Selectable<Agencies>;

export const CALLER_COLUMNS = [
  'id',
  'name',
  'role',
  'active',
  'deactivatedAt',
  'language',
] as const;
export type Caller = Pick<Selectable<Members>, (typeof CALLER_COLUMNS)[number]>;

/** The tables that belong to no agency, such as accounts and places. */
export type SharedTables = {
  [
    Table in Exclude<keyof DB, 'agencies'> as 'agencyId' extends keyof DB[Table] ? never : Table
  ]: DB[Table];
};

interface BaseScope {
  /** When this piece of work began. SQL takes it as a parameter, and never calls `now()`. */
  now: Instant;
  settings: Settings;
  log: FastifyBaseLogger;
}

/** Work outside any agency: signing in, and whatever must not hold a transaction open. */
export interface OpenScope extends BaseScope {
  clock: Clock;
  shared: Kysely<SharedTables>;
  agencies: AcrossAgencies;
  /** Aborted when the server begins to stop. */
  stopping: AbortSignal;
  inAgency<Result>(
    agencyId: string,
    work: (scope: AgencyScope) => Promise<Result>,
  ): Promise<Result>;
  inNewAgency<Result>(
    agency: Insertable<Agencies>,
    work: (scope: AgencyScope) => Promise<Result>,
  ): Promise<Result>;
  /** Starts work that nothing waits for but the server's shutdown. A failure is logged. */
  inBackground(work: (scope: OpenScope) => Promise<void>): void;
  closeSockets(audience: Audience): void;
}

export interface PublicScope extends OpenScope {
  ip: string;
  userAgent: string;
}

export interface SignedIn {
  accountId: string;
  sessionId: string;
}

export type AccountScope = PublicScope & SignedIn;

/** One transaction in one agency. What it emits, touches or closes takes effect once it commits. */
export interface AgencyScope extends BaseScope {
  db: Database;
  agency: Agency;
  /** Who is acting, unless Salver acts by itself. */
  member?: Caller;
  announce<Name extends keyof Announcements>(name: Name, facts: Announcements[Name]): Promise<void>;
  emit<Name extends SocketEventName>(to: Audience, event: Name, payload: SocketEvents[Name]): void;
  /** Has these people's screens reload. A write touches the organisers and its caller unasked. */
  touch(audience: Audience): void;
  closeSockets(audience: Audience): void;
  /** Lists the agency's members who have an open socket on any server process. */
  listOnlineMemberIds(filter: { organisersOnly: boolean }): string[];
  /** Starts background work once the transaction has committed. */
  afterCommit(work: (scope: OpenScope) => Promise<void>): void;
}

export interface MemberScope extends AgencyScope, SignedIn {
  member: Caller;
}
