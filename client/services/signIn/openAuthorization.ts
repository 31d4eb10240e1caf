import type { AuthDiscoveryDocument, AuthRequest } from 'expo-auth-session';
import type { RedirectParams } from './pendingSignIn';

/** Opens `request` in the system's authentication browser. Resolves to null if it is dismissed. */
export async function openAuthorization(
  request: AuthRequest,
  discovery: AuthDiscoveryDocument,
): Promise<RedirectParams | null> {
  const result = await request.promptAsync(discovery);
  return 'params' in result ? result.params : null;
}
