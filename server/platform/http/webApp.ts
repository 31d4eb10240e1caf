import fastifyStatic from '@fastify/static';
import { APP_ROOT } from '@salver/core/screens';
import type { FastifyInstance } from 'fastify';

/** The bundler puts a hash of the content into these names, so they never change. */
const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

/** Serves the exported web app, whose one page answers for every screen's address. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      void reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  for (const url of [`/${APP_ROOT}`, `/${APP_ROOT}/*`]) {
    app.get(url, (_, reply) => reply.sendFile('index.html'));
  }
}
