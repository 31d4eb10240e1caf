import { generateKeyPairSync } from 'node:crypto';
import type { Clock } from '@salver/core/rules/time';
import type { AppleKey } from '@salver/server/features/auth/settings';
import { jwtVerify } from 'jose';
import type OidcProvider from 'oidc-provider';
import type { KoaContextWithOIDC } from 'oidc-provider';
import type { Login } from './testLogins';

const TEAM_ID = 'LOCALTEAM1';
const KEY_ID = 'LOCALKEY01';

/** Apple's scopes are `name email`, without `openid`, and they require `form_post`. */
function acceptAppleScopes(provider: OidcProvider): void {
  provider.use(async (ctx, next) => {
    if (ctx.path === '/auth') {
      if (ctx.query.scope !== 'name email' || ctx.query.response_mode !== 'form_post') {
        ctx.throw(400, 'Expected scope "name email" and response_mode "form_post"');
      }
      ctx.query = { ...ctx.query, scope: 'openid email' };
    }
    await next();
  });
}

/** Apple sends the name outside the ID token, on a subject's first authorization only. */
function sendNameOnce(provider: OidcProvider, logins: ReadonlyMap<string, Login>): void {
  const authorizedSubjects = new Set<string>();
  function addUser(ctx: KoaContextWithOIDC, response: Record<string, string> = {}): void {
    const subject = ctx.oidc.account?.accountId ?? '';
    const login = logins.get(subject);
    if (!login || authorizedSubjects.has(subject)) return;
    authorizedSubjects.add(subject);
    const [firstName, ...lastNames] = login.name.split(' ');
    const name = { firstName, lastName: lastNames.join(' ') };
    response.user = JSON.stringify({ name, email: login.email });
  }
  provider.on('authorization.success', addUser);
}

/** Makes `provider` behave like Sign in with Apple. Returns the key that signs client secrets. */
export function emulateApple(
  provider: OidcProvider,
  logins: ReadonlyMap<string, Login>,
  clock: Clock,
): AppleKey {
  acceptAppleScopes(provider);
  sendNameOnce(provider, logins);

  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'prime256v1' });
  function compareClientSecret(this: { clientId: string }, secret: string): Promise<boolean> {
    return jwtVerify(secret, publicKey, {
      algorithms: ['ES256'],
      issuer: TEAM_ID,
      subject: this.clientId,
      audience: provider.issuer,
      requiredClaims: ['iat', 'exp'],
      currentDate: new Date(clock.now()),
    }).then(
      ({ protectedHeader }) => protectedHeader.kid === KEY_ID,
      () => false,
    );
  }
  // Each provider instance has its own Client class, so this override affects no other provider.
  Object.assign(provider.Client.prototype, { compareClientSecret });

  const privateKeyPem = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  return { teamId: TEAM_ID, keyId: KEY_ID, privateKey: privateKeyPem };
}
