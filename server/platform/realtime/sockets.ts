import type { Server as HttpServer } from 'node:http';
import { id } from '@salver/core/api/fields';
import { found } from '@salver/core/api/refusal';
import { socketCalls, type SocketCallDefinition, type SocketReply } from '@salver/core/api/socket';
import { validate } from '@salver/core/api/validate';
import { can } from '@salver/core/rules/permissions';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { Handlers } from '../feature';
import { memberCall } from '../memberCall';
import { refusalBody, refusalFor } from '../refusalFor';
import type { Runtime } from '../runtime';
import type { SignedIn } from '../scope';
import { bearerToken, readSessionToken } from '../sessionToken';
import { roomsOf } from './audience';

interface Connected {
  signedIn: SignedIn;
  agencyId: string;
  rooms: string[];
}

type MemberSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Connected>;

async function admit(runtime: Runtime, { handshake }: MemberSocket): Promise<Connected> {
  const token: unknown = handshake.auth.token ?? bearerToken(handshake.headers.authorization);
  const signedIn = await readSessionToken(
    token,
    runtime.settings.sessionSecret,
    runtime.clock.now(),
  );
  const agencyId = validate(id('agency'), handshake.auth.agencyId);
  const member = await runtime.asMember(
    signedIn,
    agencyId,
    'participate',
    async (scope) => scope.member,
  );
  const audience = {
    everyone: true,
    organisers: can(member, 'organise'),
    memberIds: [member.id],
    sessionIds: [signedIn.sessionId],
  };
  return { signedIn, agencyId, rooms: roomsOf(audience, agencyId) };
}

/** Serves members' sockets, and returns the function that closes them all. */
export function serveSockets(http: HttpServer, runtime: Runtime): () => void {
  const { fanOut, features, log } = runtime;
  const calls = new Map<string, SocketCallDefinition>(Object.entries(socketCalls));
  const handlers: Handlers = Object.assign({}, ...features.map((feature) => feature.socketCalls));
  const io = new Server(http, { transports: ['websocket'], serveClient: false });

  async function answer(
    connected: Connected,
    name: string,
    body: unknown,
  ): Promise<SocketReply<unknown>> {
    try {
      const call = found(calls.get(name));
      const input = { body: validate(call.body, body) };
      const result = await memberCall(
        runtime,
        { ...connected, access: call.access, touches: false },
        (scope) => found(handlers[name])(scope, input),
      );
      return { response: call.response.parse(result === undefined ? {} : result) };
    } catch (error) {
      return { refusal: refusalBody(refusalFor(error, log)) };
    }
  }

  io.use((socket: MemberSocket, next) => {
    admit(runtime, socket).then(
      (connected) => {
        socket.data = connected;
        next();
      },
      (error: unknown) => next(new Error(refusalFor(error, log).key)),
    );
  });

  io.on('connection', (socket: MemberSocket) => {
    void socket.join(socket.data.rooms);
    socket.onAny(async (name: string, body: unknown, acknowledge: unknown) => {
      if (typeof acknowledge === 'function') acknowledge(await answer(socket.data, name, body));
    });
  });

  fanOut.events.on('delivery', (delivery) => {
    const sockets = io.to(delivery.rooms);
    if ('close' in delivery) sockets.disconnectSockets(true);
    else sockets.emit(delivery.event, delivery.payload);
  });
  // A lost delivery may have been an order to close, so everyone is admitted afresh and catches up.
  fanOut.events.on('gap', () => io.disconnectSockets(true));

  return () => void io.engine.close();
}
