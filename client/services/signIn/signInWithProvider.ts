import { requestLine } from '@salver/core/api/route';
import type { SignInProvider } from '@salver/core/api/routes/auth';
import { APP_SCHEME, RETURN_PATH } from '@salver/core/rules/signIn';
import type { AppServices } from '../AppServices';
import { openAuthorization } from './openAuthorization';
import {
  completeSignIn,
  savePendingSignIn,
  takePendingSignIn,
  type SignInResult,
} from './pendingSignIn';

/**
 * Runs the authorization code flow with PKCE through the server's relay. With a session, it adds
 * `provider` to the signed-in account.
 */
export async function signInWithProvider(
  services: AppServices,
  provider: SignInProvider,
  returnPath: string,
): Promise<SignInResult> {
  const { api, serverUrl, session, storage } = services;
  // Fails with `offline` here, before the browser can open on a network error page.
  await api.call('GET /health');

  // A dynamic import keeps the library out of the web app's first load.
  const { loadAsync, makeRedirectUri } = await import('expo-auth-session');
  const { url } = requestLine('GET /auth/authorize/:provider', {
    params: { provider: provider.id },
  });
  const discovery = { authorizationEndpoint: serverUrl + url };
  const redirectUri = makeRedirectUri({
    native: `${APP_SCHEME}://${RETURN_PATH}`,
    path: RETURN_PATH,
  });
  const request = await loadAsync({ clientId: APP_SCHEME, redirectUri, usePKCE: true }, discovery);
  await savePendingSignIn(storage, {
    state: request.state,
    verifier: request.codeVerifier ?? '',
    providerName: provider.name,
    returnPath,
    accountId: session.get()?.accountId,
  });

  const params = await openAuthorization(request, discovery);
  if (!params) return { type: 'cancelled' };
  return completeSignIn(services, await takePendingSignIn(storage), params);
}
