import { found, Refusal } from '@salver/core/api/refusal';
import { can, type Permission } from '@salver/core/rules/permissions';
import type { Clock } from '@salver/core/rules/time';
import type { FastifyBaseLogger } from 'fastify';
import { acrossAgencies } from './database/acrossAgencies';
import type { Database } from './database/connect';
import { agencyTransaction } from './database/transaction';
import type { Feature } from './feature';
import { findMembership } from './membership';
import { getRooms } from './realtime/audience';
import type { FanOut } from './realtime/fanOut';
import type { Agency, AgencyScope, MemberScope, OpenScope, SignedIn } from './scope';

export interface RuntimeParts extends Pick<OpenScope, 'settings' | 'stopping'> {
  database: Database;
  clock: Clock;
  log: FastifyBaseLogger;
  fanOut: FanOut;
  features: Feature[];
}

/** Hands out the scopes that all of the features' work runs in. */
export interface Runtime extends RuntimeParts {
  openScope(): OpenScope;
  requireSession(signedIn: SignedIn): Promise<void>;
  /** Runs work as the account's member of the agency, whose role and state are read afresh. */
  asMember<Result>(
    signedIn: SignedIn,
    agencyId: string,
    permission: Permission,
    work: (scope: MemberScope) => Promise<Result>,
  ): Promise<Result>;
  /** Resolves when no background work is left. */
  settled(): Promise<void>;
}

async function requireSession(db: Database, { sessionId }: SignedIn): Promise<void> {
  const session = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  if (!session) throw new Refusal('unauthenticated');
}

export function createRuntime(parts: RuntimeParts): Runtime {
  const { database, clock, settings, log, fanOut, features, stopping } = parts;
  const agencies = acrossAgencies(database);
  const background = new Set<Promise<void>>();

  function inBackground(work: (scope: OpenScope) => Promise<void>): void {
    const task = work(openScope())
      .catch((err: unknown) => log.error({ err }, 'Background work failed'))
      .finally(() => background.delete(task));
    background.add(task);
  }

  function agencyScope(db: Database, agency: Agency, effects: (() => void)[]): AgencyScope {
    const scope: AgencyScope = {
      db,
      agency,
      settings,
      log,
      now: clock.now(),
      async announce(name, facts) {
        for (const { reactions } of features) await reactions?.[name]?.(scope, facts);
      },
      emit: (to, event, payload) =>
        effects.push(() => fanOut.publish({ rooms: getRooms(to, agency.id), event, payload })),
      touch: (audience) => effects.push(() => fanOut.touch(getRooms(audience, agency.id))),
      closeSockets: (audience) =>
        effects.push(() => fanOut.publish({ rooms: getRooms(audience, agency.id), close: true })),
      listOnlineMemberIds: (filter) => fanOut.listOnlineMemberIds(agency.id, filter),
      afterCommit: (work) => effects.push(() => inBackground(work)),
    };
    return scope;
  }

  async function transact<Result>(
    agencyId: string,
    work: (db: Database, scopeFor: (agency: Agency) => AgencyScope) => Promise<Result>,
  ): Promise<Result> {
    let effects: (() => void)[] = [];
    const result = await agencyTransaction(database, agencyId, (db) =>
      work(db, (agency) => agencyScope(db, agency, (effects = []))),
    );
    for (const effect of effects) effect();
    return result;
  }

  const readAgency = async (db: Database): Promise<Agency> =>
    found(await db.selectFrom('agencies').selectAll().executeTakeFirst());

  const openScope = (): OpenScope => ({
    now: clock.now(),
    clock,
    settings,
    log,
    stopping,
    agencies,
    inBackground,
    shared: database as unknown as OpenScope['shared'],
    inAgency: (agencyId, work) =>
      transact(agencyId, async (db, scopeFor) => work(scopeFor(await readAgency(db)))),
    inNewAgency: (values, work) =>
      transact(crypto.randomUUID(), async (db, scopeFor) =>
        work(
          scopeFor(
            await db.insertInto('agencies').values(values).returningAll().executeTakeFirstOrThrow(),
          ),
        ),
      ),
    closeSockets: (audience) => fanOut.publish({ rooms: getRooms(audience), close: true }),
  });

  return {
    ...parts,
    openScope,
    requireSession: (signedIn) => requireSession(database, signedIn),
    asMember: (signedIn, agencyId, permission, work) =>
      transact(agencyId, async (db, scopeFor) => {
        const membership = await findMembership(db, signedIn.sessionId);
        if (!membership) {
          await requireSession(db, signedIn);
          throw new Refusal('not_found');
        }
        const { member, agency } = membership;
        if (!can(member, permission)) throw new Refusal('forbidden');
        return work(Object.assign(scopeFor(agency), signedIn, { member }));
      }),
    async settled() {
      while (background.size > 0) await Promise.all(background);
    },
  };
}
