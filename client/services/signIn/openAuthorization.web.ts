import type { AuthDiscoveryDocument, AuthRequest } from 'expo-auth-session';
import type { RedirectParams } from './pendingSignIn';

/**
 * Navigates this tab to `request` and resolves to null: `SignInRedirect` handles the response. A
 * popup can be blocked, or detached from its opener by the provider's Cross-Origin-Opener-Policy.
 */
export async function openAuthorization(
  request: AuthRequest,
  discovery: AuthDiscoveryDocument,
): Promise<RedirectParams | null> {
  window.location.assign(await request.makeAuthUrlAsync(discovery));
  return null;
}
