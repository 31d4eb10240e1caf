import { RETURN_PATH } from '@salver/core/rules/signIn';
import type { Clock } from '@salver/core/rules/time';
import { createServer } from '@salver/server/createServer';
import { connectDatabase } from '@salver/server/platform/database/connect';
import { createDevPageServer } from './devPageServer';
import { startMailCatcher } from './mailCatcher';
import type { DevNetwork } from './network';
import { startLocalProviders } from './providers';
import type { SavedState } from './savedState';

export interface DevBackend {
  urls: Record<'api' | 'app' | 'expoGo' | 'devPage' | 'providers', string>;
  close(): Promise<void>;
}

/** Starts the API with its stand-ins: the OpenID providers, the mail catcher and the dev page. */
export async function startBackend(
  { bindHost, publicHost, ports }: DevNetwork,
  databaseUrl: string,
  savedState: SavedState,
): Promise<DevBackend> {
  const urls = {
    api: `http://${publicHost}:${ports.api}`,
    // The web app stays on localhost with --lan too: PKCE needs WebCrypto, and so a secure context.
    app: `http://localhost:${ports.app}`,
    expoGo: `exp://${publicHost}:${ports.app}`,
    devPage: `http://localhost:${ports.devPage}`,
    providers: `http://${publicHost}:${ports.providers}`,
  };
  const loopbackApp = `127.0.0.1:${ports.app}`;
  const returnBases = [`${urls.expoGo}/--`, `exp://${loopbackApp}/--`, `http://${loopbackApp}`];
  const clock: Clock = { now: () => Date.now() + savedState.clockOffsetMs };

  const mail = await startMailCatcher();
  const providers = await startLocalProviders({
    serverUrl: urls.api,
    clock,
    host: bindHost,
    port: ports.providers,
  });
  const server = await createServer({
    clock,
    settings: {
      databaseUrl,
      host: bindHost,
      port: ports.api,
      publicUrl: urls.api,
      appUrl: urls.app,
      otherAppOrigins: [`http://${loopbackApp}`],
      sessionSecret: savedState.sessionSecret,
      trustedProxies: [],
      logLevel: process.env.LOG_LEVEL ?? 'warn',
      googleMapsKey: process.env.GOOGLE_MAPS_WEB_KEY,
      chromiumPath: process.env.CHROMIUM_PATH,
      signIn: {
        providers: providers.settings,
        otherReturnUrls: returnBases.map((base) => `${base}/${RETURN_PATH}`),
      },
      mail: { smtpUrl: mail.smtpUrl, from: 'Salver <salver@example.com>' },
    },
  });
  await server.listen();
  server.preloadData();
  server.startTimedWork();

  const database = connectDatabase(databaseUrl);
  const devPage = await createDevPageServer({
    appUrl: urls.app,
    database,
    savedState,
    mail,
    runScheduledJobs: server.runTimedWork,
  });
  await devPage.listen({ host: bindHost, port: ports.devPage });

  return {
    urls,
    async close() {
      await devPage.close();
      await server.close();
      await Promise.all([database.destroy(), providers.close(), mail.close()]);
    },
  };
}
