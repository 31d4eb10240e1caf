import { Refusal } from '@salver/core/api/refusal';
import type { SessionTokens } from '@salver/core/api/routes/auth';
import type { AppServices } from '../AppServices';
import { readJson, type KeyValueStore } from '../KeyValueStore';

const STORAGE_KEY = 'pendingSignIn';

/** The query parameters of the redirect from the server back to the app. */
export type RedirectParams = Record<string, string | undefined>;

/**
 * An authorization request in progress. It is persisted because a browser unloads the app, and
 * Android may kill it, while the provider's page is open.
 */
export interface PendingSignIn {
  state: string;
  verifier: string;
  providerName: string;
  /** The app path to reopen after the redirect. */
  returnPath: string;
  /** The signed-in account that the method is added to. Undefined for a sign-in. */
  accountId?: string;
}

export const savePendingSignIn = (storage: KeyValueStore, pending: PendingSignIn): Promise<void> =>
  storage.setItem(STORAGE_KEY, JSON.stringify(pending));

/** Reads the pending request and removes it from `storage`. */
export async function takePendingSignIn(storage: KeyValueStore): Promise<PendingSignIn | null> {
  const pending = await readJson<PendingSignIn>(storage, STORAGE_KEY);
  await storage.removeItem(STORAGE_KEY);
  return pending;
}

export type SignInResult =
  { type: 'signedIn'; tokens: SessionTokens } | { type: 'methodAdded' } | { type: 'cancelled' };

/** Checks `params` against `pending`, and exchanges the code. The caller saves the session. */
export async function completeSignIn(
  { api, session }: Pick<AppServices, 'api' | 'session'>,
  pending: PendingSignIn | null,
  { state, code, error }: RedirectParams,
): Promise<SignInResult> {
  const accountId = session.get()?.accountId;
  // The browser's Back button can replay the redirect of a sign-in that has completed.
  if (!pending && accountId) return { type: 'cancelled' };
  if (!pending || state !== pending.state || accountId !== pending.accountId) {
    throw new Refusal('sign_in_failed');
  }
  if (error === 'access_denied') return { type: 'cancelled' };
  if (error === 'temporarily_unavailable') {
    throw new Refusal('provider_unreachable', { method: pending.providerName });
  }
  if (!code) throw new Refusal('sign_in_failed');

  const body = await api.call('POST /auth/token', { body: { code, verifier: pending.verifier } });
  if (!accountId) return { type: 'signedIn', tokens: await api.call('POST /auth/sso', { body }) };
  await api.call('POST /account/methods/sso', { body });
  return { type: 'methodAdded' };
}
