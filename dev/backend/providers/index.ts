import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { createServer, type IncomingMessage } from 'node:http';
import type { Clock } from '@salver/core/rules/time';
import type { Provider } from '@salver/server/features/auth/settings';
import { SignJWT, type JWTPayload } from 'jose';
import { closeServer, listen } from '../httpServer';
import { createProvider, SIGNING_KEY_ID } from './createProvider';
import { PROVIDER_PROFILES } from './profiles';

interface LocalProvidersOptions {
  /** The `publicUrl` of the Salver server. The providers are served on the same hostname. */
  serverUrl: string;
  clock: Clock;
  host?: string;
  port?: number;
}

export interface LocalProviders {
  /** The value for `settings.signIn.providers`. */
  settings: Provider[];
  signingKey: KeyObject;
  /** Signs each issued ID token. A test replaces it to make the providers issue an invalid one. */
  signIdToken(claims: JWTPayload): Promise<string>;
  /** The subjects whose refresh tokens were revoked. */
  revokedSubjects: string[];
  close(): Promise<void>;
}

/**
 * With `--lan`, an iframe of the dev page on localhost is sent to the LAN address. The browser
 * would block the provider's cookies there as cross-site.
 */
const needsLocalhostRedirect = ({ headers }: IncomingMessage): boolean =>
  Boolean(headers.referer?.startsWith('http://localhost:')) &&
  !headers.host?.startsWith('localhost:');

/** Starts one HTTP server with OpenID providers like Google, Microsoft, Apple and a generic one. */
export async function startLocalProviders({
  serverUrl,
  clock,
  host = '127.0.0.1',
  port = 0,
}: LocalProvidersOptions): Promise<LocalProviders> {
  const server = createServer();
  const boundPort = await listen(server, host, port);
  const { privateKey: signingKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const localProviders: LocalProviders = {
    settings: [],
    signingKey,
    signIdToken: (claims) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
        .sign(signingKey),
    revokedSubjects: [],
    close: () => closeServer(server),
  };

  const mounts = PROVIDER_PROFILES.map((profile) => {
    const { provider, settings } = createProvider(profile, {
      issuerOrigin: `http://127.0.0.1:${boundPort}`,
      browserOrigin: `http://${new URL(serverUrl).hostname}:${boundPort}`,
      serverUrl,
      clock,
      signingKey,
      signIdToken: (claims) => localProviders.signIdToken(claims),
    });
    provider.on('refresh_token.destroyed', ({ accountId }) => {
      localProviders.revokedSubjects.push(accountId);
    });
    localProviders.settings.push(settings);
    return { path: profile.path, handleRequest: provider.callback() };
  });

  server.on('request', (request, response) => {
    const { url = '' } = request;
    const mount = mounts.find(({ path }) => url.startsWith(`${path}/`));
    if (!mount) {
      response.writeHead(404).end();
    } else if (needsLocalhostRedirect(request)) {
      response.writeHead(307, { location: `http://localhost:${boundPort}${url}` }).end();
    } else {
      // oidc-provider reads its mount path from `baseUrl`, as under Express.
      Object.assign(request, { baseUrl: mount.path, url: url.slice(mount.path.length) });
      void mount.handleRequest(request, response);
    }
  });
  return localProviders;
}
