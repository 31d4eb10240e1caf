import { routes } from '@salver/core/api/table';
import { SECOND, type Clock } from '@salver/core/rules/time';
import { features } from './features';
import { connectDatabase } from './platform/database/connect';
import { migrate } from './platform/database/migrate';
import { serveAppLinks } from './platform/http/appLinks';
import { createHttp, drainHttp } from './platform/http/createHttp';
import type { LogStream } from './platform/http/logging';
import { buildOpenApiDocument } from './platform/http/openApi';
import { serveRoutes } from './platform/http/routes';
import { serveWebApp } from './platform/http/webApp';
import { createTimedWork } from './platform/jobs/timedWork';
import { startFanOut } from './platform/realtime/fanOut';
import { serveSockets } from './platform/realtime/sockets';
import { createRuntime } from './platform/runtime';
import type { Settings } from './platform/settings';

const TIMED_WORK_EVERY = 10 * SECOND;

export interface ServerParts {
  settings: Settings;
  clock: Clock;
  /** The folder of the exported web app, where this server is to serve it. */
  webRoot?: string;
  /** Takes the log in place of standard output. */
  logStream?: LogStream;
}

export interface SalverServer {
  listen(): Promise<void>;
  /** Starts every feature's `preload` in the background. */
  preloadData(): void;
  /** From now on, runs timed work such as offer expiry and mail as it falls due. */
  startTimedWork(): void;
  /** Runs the timed work that is due now, and waits for it. */
  runTimedWork(): Promise<void>;
  /** Finishes the requests and background work under way, then lets go of everything. */
  close(): Promise<void>;
}

/** Migrates the database and builds the server, which is not yet listening. */
export async function createServer({
  settings,
  clock,
  webRoot,
  logStream,
}: ServerParts): Promise<SalverServer> {
  const database = connectDatabase(settings.databaseUrl);
  await migrate(database);

  const app = await createHttp(settings, clock, logStream);
  const fanOut = await startFanOut(settings.databaseUrl, app.log);
  const stop = new AbortController();
  const runtime = createRuntime({
    database,
    clock,
    settings,
    fanOut,
    features,
    log: app.log,
    stopping: stop.signal,
  });
  await serveRoutes(app, runtime, routes);
  let apiDocument: object | undefined;
  app.get(
    '/openapi.json',
    () => (apiDocument ??= buildOpenApiDocument(routes, settings.publicUrl)),
  );
  if (settings.appLinks) serveAppLinks(app, settings.appLinks);
  if (webRoot) await serveWebApp(app, webRoot);
  const closeSockets = serveSockets(app.server, runtime);
  const timedWork = createTimedWork(runtime);
  let timer: NodeJS.Timeout | undefined;

  return {
    listen: async () => void (await app.listen({ host: settings.host, port: settings.port })),
    preloadData() {
      runtime.openScope().inBackground(async () => {
        for (const feature of features) await feature.preload?.();
      });
    },
    startTimedWork() {
      timer = setInterval(timedWork.tick, TIMED_WORK_EVERY);
      timedWork.tick();
    },
    runTimedWork: timedWork.runDue,
    async close() {
      stop.abort();
      clearInterval(timer);
      closeSockets();
      await drainHttp(app);
      await runtime.settled();
      await fanOut.close();
      await database.destroy();
    },
  };
}
