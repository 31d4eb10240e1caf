import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import pg from 'pg';

export interface LogStream {
  write(line: string): void;
}

/** A database error quotes the values that it is about, and a mail error its addresses. */
function withoutValues(error: NodeJS.ErrnoException): {
  type: string;
  message: string;
  stack: string;
  code?: string;
} {
  const message = String(error.message);
  const isAboutData = error instanceof pg.DatabaseError && error.code?.startsWith('22');
  return {
    type: error.name,
    code: error.code,
    message: (isAboutData ? message.replace(/".*"/s, '"…"') : message).replace(/\S+@\S+/g, '…'),
    stack: (error.stack?.match(/^ +at .*$/gm) ?? []).join('\n'),
  };
}

export const loggerOptions = (
  level: string,
  stream?: LogStream,
): FastifyServerOptions['logger'] => ({
  level,
  ...(stream && { stream }),
  serializers: { err: withoutValues },
});

/** Logs each request by its route's pattern, since a full address may hold a code or a name. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const route = `${request.method} ${request.routeOptions.url ?? '(none)'}`;
    request.log.info(
      { route, status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
      'Request',
    );
    done();
  });
}
