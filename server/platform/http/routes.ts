import { download, id, redirect, type Download } from '@salver/core/api/fields';
import { Refusal } from '@salver/core/api/refusal';
import {
  AGENCY_HEADER,
  FILE_NAME_HEADER,
  splitRouteKey,
  type RouteDefinition,
} from '@salver/core/api/route';
import { validate } from '@salver/core/api/validate';
import { sanitizeFileName } from '@salver/core/rules/files';
import { rolesWith, type Permission } from '@salver/core/rules/permissions';
import { MINUTE, SECOND } from '@salver/core/rules/time';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { createCallBatcher, type BatchableHandler, type CallBatcher } from '../batchedCalls';
import type { Handlers } from '../feature';
import { memberCall } from '../memberCall';
import type { Runtime } from '../runtime';
import type { SignedIn } from '../scope';
import { bearerToken, readSessionToken } from '../sessionToken';

declare module 'fastify' {
  interface FastifyRequest {
    signedIn?: SignedIn;
  }
}

/** For each route. It is set high, because a whole crew may share one venue's address. */
const DEFAULT_PER_MINUTE = 6000;

const agencyHeader = z.object({ [AGENCY_HEADER]: id('agency') });

function send(reply: FastifyReply, { response }: RouteDefinition, result: unknown): FastifyReply {
  if (response === redirect) return reply.redirect(redirect.parse(result).location, 303);
  // Parsing drops whatever the schema does not name, so that a reply can leak nothing else.
  if (response !== download) return reply.send(response.parse(result === undefined ? {} : result));
  const { name, contentType, bytes } = result as Download;
  const safeName = encodeURIComponent(sanitizeFileName(name));
  return reply
    .type(contentType)
    .header('content-disposition', `attachment; filename*=UTF-8''${safeName}`)
    .header(FILE_NAME_HEADER, safeName)
    .send(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength));
}

async function handleRequest(
  runtime: Runtime,
  route: RouteDefinition,
  handler: Handlers[string],
  request: FastifyRequest,
  batcher?: CallBatcher,
): Promise<unknown> {
  const { signedIn, headers, ip } = request;
  const { access } = route;
  const input = {
    params: route.params && validate(route.params, request.params),
    query: route.query && validate(route.query, request.query),
    body: route.body && validate(route.body, request.body),
  };
  if (!signedIn || access === 'account') {
    if (signedIn) await runtime.requireSession(signedIn);
    return handler(
      { ...runtime.openScope(), ...signedIn, ip, userAgent: headers['user-agent'] ?? '' },
      input,
    );
  }
  const agencyId = validate(agencyHeader, headers)[AGENCY_HEADER];
  const touches = request.method !== 'GET' && !route.quiet;
  const runAlone = (): Promise<unknown> =>
    memberCall(runtime, { signedIn, agencyId, access, touches }, (scope) => handler(scope, input));
  return batcher
    ? batcher(agencyId, { sessionId: signedIn.sessionId, input, runAlone })
    : runAlone();
}

/** Serves a route table. A route with no known permission or no handler stops the start. */
export async function serveRoutes(
  app: FastifyInstance,
  runtime: Runtime,
  routes: Record<string, RouteDefinition>,
): Promise<void> {
  const { settings, clock, features } = runtime;
  const handlers: Handlers = Object.assign({}, ...features.map((feature) => feature.routes));
  const authenticate = async (request: FastifyRequest): Promise<void> => {
    const token = bearerToken(request.headers.authorization);
    request.signedIn = await readSessionToken(token, settings.sessionSecret, clock.now());
  };

  app.decorateRequest('signedIn');
  await app.register(rateLimit, {
    global: false,
    hook: 'preParsing',
    keyGenerator: (request) => request.signedIn?.accountId ?? request.ip,
    errorResponseBuilder: (_, { ttl }) =>
      new Refusal('rate_limited', { seconds: Math.ceil(ttl / SECOND) }),
  });

  for (const [key, route] of Object.entries(routes)) {
    const { access } = route;
    if (access !== 'public' && access !== 'account' && rolesWith(access).length === 0) {
      throw new Error(`${key} has no permission`);
    }
    const handler = handlers[key];
    if (!handler) throw new Error(`${key} has no handler`);
    const { handleBatch } = handler as Partial<BatchableHandler<unknown>>;
    const batcher = handleBatch && createCallBatcher(runtime, access as Permission, handleBatch);
    const { method, path } = splitRouteKey(key);
    app.route({
      method,
      url: path,
      bodyLimit: route.maxBytes,
      config: { rateLimit: { max: route.perMinute ?? DEFAULT_PER_MINUTE, timeWindow: MINUTE } },
      onRequest: access === 'public' ? [] : [authenticate],
      handler: async (request, reply) =>
        send(
          reply.header('cache-control', 'no-store'),
          route,
          await handleRequest(runtime, route, handler, request, batcher),
        ),
    });
  }
}
