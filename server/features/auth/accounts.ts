import { found, Refusal } from '@salver/core/api/refusal';
import type { SessionTokens, SignInMethod } from '@salver/core/api/routes/auth';
import { unique } from '@salver/core/collections';
import { toIso } from '@salver/core/rules/time';
import { sql } from 'kysely';
import type { AccountScope, OpenScope, PublicScope } from '../../platform/scope';
import { deleteMethods, revokeTokens } from './deleteAccount';
import { deviceName } from './deviceName';
import { providerWithId } from './providerCalls';
import { openSession } from './sessions';

/** The provider and issuer of sign-in by e-mailed code, whose subject is the address. */
export const BY_EMAIL = 'email';

/** Somebody who has proved who they are. */
export interface Identity {
  provider: string;
  issuer: string;
  subject: string;
  name: string;
  email: string | null;
  emailVouched: boolean;
  revocableToken?: string;
}

type Shared = OpenScope['shared'];

export const signsInByEmail = ({ settings }: OpenScope): boolean =>
  Boolean(settings.mail) && !settings.signIn.withoutEmail;

export async function holderOf(
  db: Shared,
  { issuer, subject }: Identity,
): Promise<string | undefined> {
  const method = await db
    .selectFrom('signInMethods')
    .select('accountId')
    .where((eb) => eb.and({ issuer, subject }))
    .executeTakeFirst();
  return method?.accountId;
}

async function saveMethod(
  db: Shared,
  accountId: string,
  { name: _name, ...method }: Identity,
  createdAt: string,
): Promise<void> {
  await db
    .insertInto('signInMethods')
    .values({ ...method, accountId, createdAt })
    .onConflict((conflict) =>
      conflict.columns(['issuer', 'subject']).doUpdateSet({ ...method, accountId }),
    )
    .execute();
}

/** Opens a session in the identity's account, which its first sign-in creates. */
export const signIn = (scope: PublicScope, identity: Identity): Promise<SessionTokens> =>
  scope.shared.transaction().execute(async (db) => {
    const createdAt = toIso(scope.now);
    // Two first sign-ins at once must make one account.
    const name = `${identity.issuer} ${identity.subject}`;
    await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
    let accountId = await holderOf(db, identity);
    if (!accountId) {
      accountId = crypto.randomUUID();
      await db
        .insertInto('accounts')
        .values({ id: accountId, name: identity.name, createdAt })
        .execute();
    }
    await saveMethod(db, accountId, identity, createdAt);
    return openSession({ ...scope, shared: db }, accountId, deviceName(scope.userAgent));
  });

/** Adds a way to sign in. An account that it once opened by mistake, and that is in no agency, gives it up. */
export async function addMethod(scope: AccountScope, identity: Identity): Promise<void> {
  const { shared, agencies, accountId, now } = scope;
  const holder = await holderOf(shared, identity);
  const other = holder === accountId ? undefined : holder;
  if (other && (await agencies.ofAccount(other)).length > 0) throw new Refusal('method_taken');
  await shared.transaction().execute(async (db) => {
    await saveMethod(db, accountId, identity, toIso(now));
    if (!other) return;
    await db.deleteFrom('sessions').where('accountId', '=', other).execute();
    await db.insertInto('releasedAccounts').values({ accountId: other }).execute();
  });
}

export async function listMethods(scope: AccountScope): Promise<SignInMethod[]> {
  const methods = await scope.shared
    .selectFrom('signInMethods')
    .select(['id', 'provider', 'email'])
    .where('accountId', '=', scope.accountId)
    .orderBy('createdAt')
    .execute();
  return methods.map(({ id, provider: providerId, email }) => {
    const provider = providerWithId(scope, providerId);
    const kind = providerId === BY_EMAIL ? BY_EMAIL : (provider?.kind ?? 'openid');
    return { id, email, kind, name: provider?.name ?? providerId };
  });
}

/** Removes a way to sign in, as long as another remains that this server still offers. */
export async function removeMethod(scope: AccountScope, methodId: string): Promise<void> {
  await scope.shared.transaction().execute(async (db) => {
    const methods = await db
      .selectFrom('signInMethods')
      .select(['id', 'provider'])
      .where('accountId', '=', scope.accountId)
      .orderBy('id')
      .forUpdate()
      .execute();
    found(methods.find(({ id }) => id === methodId));
    const isOffered = (provider: string): boolean =>
      provider === BY_EMAIL ? signsInByEmail(scope) : Boolean(providerWithId(scope, provider));
    if (!methods.some(({ id, provider }) => id !== methodId && isOffered(provider))) {
      throw new Refusal('last_method');
    }
    await deleteMethods(db, { id: methodId }, scope.now);
  });
  scope.inBackground(revokeTokens);
}

/** The addresses that the account has proved to be its own by signing in. */
export async function vouchedAddresses(
  { shared }: OpenScope,
  accountId: string,
): Promise<string[]> {
  const methods = await shared
    .selectFrom('signInMethods')
    .select('email')
    .where((eb) => eb.and({ accountId, emailVouched: true }))
    .orderBy('createdAt')
    .execute();
  return unique(methods.flatMap(({ email }) => email ?? []));
}

/** Remembers what the person calls themselves, to offer it when they join another agency. */
export async function nameAccount(
  { shared, accountId }: AccountScope,
  name: string,
): Promise<void> {
  await shared.updateTable('accounts').set({ name }).where('id', '=', accountId).execute();
}
