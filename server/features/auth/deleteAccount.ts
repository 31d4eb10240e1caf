import { DAY, HOUR, toIso, type Instant } from '@salver/core/rules/time';
import { acrossAgencies } from '../../platform/database/acrossAgencies';
import type { Database } from '../../platform/database/connect';
import type { AgencyScope, OpenScope } from '../../platform/scope';
import { providerWithId, revokeToken } from './providerCalls';

const REVOCATION_TRIED_FOR = 30 * DAY;

/** Deletes sign-in methods, and keeps any token of theirs until its provider has revoked it. */
export async function deleteMethods(
  db: OpenScope['shared'],
  which: { id: string } | { accountId: string },
  now: Instant,
): Promise<void> {
  const methods = await db
    .deleteFrom('signInMethods')
    .where((eb) => eb.and(which))
    .returning(['provider', 'revocableToken'])
    .execute();
  const times = { nextTryAt: toIso(now), expiresAt: toIso(now + REVOCATION_TRIED_FOR) };
  const tokens = methods.flatMap(({ provider, revocableToken: token }) =>
    token ? { provider, token, ...times } : [],
  );
  if (tokens.length > 0) await db.insertInto('tokensToRevoke').values(tokens).execute();
}

export async function revokeTokens(scope: OpenScope): Promise<void> {
  const { shared, now, log } = scope;
  const due = await shared
    .updateTable('tokensToRevoke')
    .set({ nextTryAt: toIso(now + HOUR) })
    .where('nextTryAt', '<=', toIso(now))
    .returning(['provider', 'token'])
    .execute();
  for (const { provider: providerId, token } of due) {
    const provider = providerWithId(scope, providerId);
    try {
      if (provider) await revokeToken(scope, provider, token);
      await shared.deleteFrom('tokensToRevoke').where('token', '=', token).execute();
    } catch (err) {
      log.warn({ err, provider: providerId }, 'A token could not be revoked yet');
    }
  }
}

/** Deletes the account with its sign-ins and sessions, unless it is still in an agency. */
export const deleteAccountIfUnused = (
  { shared, now }: OpenScope,
  accountId: string,
): Promise<boolean> =>
  shared.transaction().execute(async (db) => {
    // Joining an agency waits for this lock, through the member's foreign key.
    await db.selectFrom('accounts').select('id').where('id', '=', accountId).forUpdate().execute();
    await db.deleteFrom('releasedAccounts').where('accountId', '=', accountId).execute();
    const agencies = acrossAgencies(db as unknown as Database);
    if ((await agencies.ofAccount(accountId)).length > 0) return false;
    await deleteMethods(db, { accountId }, now);
    await db.deleteFrom('accounts').where('id', '=', accountId).execute();
    return true;
  });

export async function deleteReleasedAccounts(scope: OpenScope): Promise<void> {
  const released = await scope.shared.selectFrom('releasedAccounts').select('accountId').execute();
  for (const { accountId } of released) await deleteAccountIfUnused(scope, accountId);
  await revokeTokens(scope);
}

/**
 * For the transaction that takes a member's account away. Once it commits, the account is deleted
 * unless it is in another agency, even if this process stops first.
 */
export async function releaseAccount(scope: AgencyScope, accountId: string): Promise<void> {
  await scope.db.insertInto('releasedAccounts').values({ accountId }).execute();
  scope.afterCommit(deleteReleasedAccounts);
}
