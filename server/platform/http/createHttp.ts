import compress from '@fastify/compress';
import cors from '@fastify/cors';
import formBody from '@fastify/formbody';
import { Refusal } from '@salver/core/api/refusal';
import { FILE_NAME_HEADER, SERVER_TIME_HEADER } from '@salver/core/api/route';
import type { Clock } from '@salver/core/rules/time';
import Fastify, {
  LogController,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import helmet from 'helmet';
import { refusalBody, refusalFor } from '../refusalFor';
import type { Settings } from '../settings';
import { loggerOptions, logRequests, type LogStream } from './logging';
import { securityHeaders } from './securityHeaders';

const MEGABYTE = 1024 * 1024;
const DRAIN_INTERVAL_MS = 100;

function refuse(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const status = 'statusCode' in error ? (error.statusCode ?? 500) : 500;
  const refusal =
    status === 413
      ? new Refusal('too_large', { limitMb: Math.round(request.routeOptions.bodyLimit / MEGABYTE) })
      : status < 500
        ? new Refusal('malformed', { cause: error.message })
        : refusalFor(error, request.log);
  void reply.code(refusal.status).send(refusalBody(refusal));
}

/** An HTTP server with Salver's headers, logs and errors, and no routes yet. */
export async function createHttp(
  settings: Settings,
  clock: Clock,
  logStream?: LogStream,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: loggerOptions(settings.logLevel, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => crypto.randomUUID(),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: refuse,
    exposeHeadRoutes: false,
    // A request that has reached a stopping server is answered, and its connection then closed.
    return503OnClosing: false,
  });
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) => refuse(new Refusal('not_found'), request, reply));
  app.addHook('onRequest', (request, reply, done) => {
    void reply.header(SERVER_TIME_HEADER, clock.now()).header('x-request-id', request.id);
    done();
  });
  logRequests(app);

  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );
  await app.register(formBody);
  // @fastify/helmet would build this middleware again for every request.
  const setSecurityHeaders = helmet(securityHeaders(settings));
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, (error) => done(error as Error | undefined)),
  );
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  if (settings.appUrl !== settings.publicUrl) {
    await app.register(cors, {
      origin: [settings.appUrl, ...settings.otherAppOrigins],
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [SERVER_TIME_HEADER, FILE_NAME_HEADER],
      maxAge: 7200,
    });
  }
  return app;
}

/** Stops accepting connections, and resolves when the requests in progress have been answered. */
export async function drainHttp(app: FastifyInstance): Promise<void> {
  // `close` ends only the connections that are idle now. The rest would wait out their keep-alive.
  const timer = setInterval(() => app.server.closeIdleConnections(), DRAIN_INTERVAL_MS);
  await app.close();
  clearInterval(timer);
}
