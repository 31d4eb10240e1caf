import type { Server as HttpServer } from 'node:http';
import { id } from '@salver/core/api/fields';
import { found, Refusal } from '@salver/core/api/refusal';
import { socketCalls, type SocketCallDefinition, type SocketReply } from '@salver/core/api/socket';
import { validate } from '@salver/core/api/validate';
import { groupBy } from '@salver/core/collections';
import { can } from '@salver/core/rules/permissions';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import type { Handlers } from '../feature';
import { memberCall } from '../memberCall';
import { refusalBody, refusalFor } from '../refusalFor';
import type { Runtime } from '../runtime';
import type { SignedIn } from '../scope';
import { bearerToken, readSessionToken } from '../sessionToken';
import { getMemberRoom, getRooms } from './audience';
import type { OnlineMember, PresenceChange } from './presence';

/** Per socket. Without a limit, one client could occupy the whole database pool. */
const MAX_CONCURRENT_CALLS = 20;

interface SocketData {
  signedIn: SignedIn;
  member: OnlineMember;
  activeCallCount: number;
}

type MemberSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

const getSocketRooms = ({ signedIn, member }: SocketData): string[] =>
  getRooms(
    {
      everyone: true,
      organisers: member.isOrganiser,
      memberIds: [member.memberId],
      sessionIds: [signedIn.sessionId],
    },
    member.agencyId,
  );

/** An organiser's presence is visible to everyone, and a worker's to organisers only. */
const getPresenceRoom = ({ agencyId, isOrganiser }: OnlineMember): string =>
  getRooms(isOrganiser ? { everyone: true } : { organisers: true }, agencyId).join();

function emitPresence(io: Server, changes: PresenceChange[]): void {
  for (const [room, roomChanges] of groupBy(changes, getPresenceRoom)) {
    io.to(room).emit('presence', {
      online: roomChanges.filter(({ isOnline }) => isOnline).map(({ memberId }) => memberId),
      offline: roomChanges.filter(({ isOnline }) => !isOnline).map(({ memberId }) => memberId),
    });
  }
}

async function authenticateSocket(
  runtime: Runtime,
  { handshake }: MemberSocket,
): Promise<SocketData> {
  const { settings, clock } = runtime;
  const token: unknown = handshake.auth.token ?? bearerToken(handshake.headers.authorization);
  const signedIn = await readSessionToken(token, settings.sessionSecret, clock.now());
  const agencyId = validate(id('agency'), handshake.auth.agencyId);
  const member = await runtime.asMember(signedIn, agencyId, 'participate', async (scope) => ({
    memberId: scope.member.id,
    agencyId,
    isOrganiser: can(scope.member, 'organise'),
  }));
  return { signedIn, member, activeCallCount: 0 };
}

/** Serves members' sockets, and returns the function that closes them all. */
export function serveSockets(http: HttpServer, runtime: Runtime): () => void {
  const { fanOut, features, log } = runtime;
  const calls = new Map<string, SocketCallDefinition>(Object.entries(socketCalls));
  const handlers: Handlers = Object.assign({}, ...features.map((feature) => feature.socketCalls));
  const io = new Server(http, { transports: ['websocket'], serveClient: false });
  /** The rooms closed during each pending handshake, whose database read may predate the close. */
  const closedRoomsByHandshake = new Set<string[]>();

  async function handleCall(
    data: SocketData,
    name: string,
    body: unknown,
  ): Promise<SocketReply<unknown>> {
    const { signedIn, member } = data;
    data.activeCallCount++;
    try {
      if (data.activeCallCount > MAX_CONCURRENT_CALLS) {
        throw new Refusal('rate_limited', { seconds: 1 });
      }
      const call = found(calls.get(name));
      const input = { body: validate(call.body, body) };
      const result = await memberCall(
        runtime,
        { signedIn, agencyId: member.agencyId, access: call.access, touches: false },
        (scope) => found(handlers[name])(scope, input),
      );
      return { response: call.response.parse(result === undefined ? {} : result) };
    } catch (error) {
      return { refusal: refusalBody(refusalFor(error, log)) };
    } finally {
      data.activeCallCount--;
    }
  }

  io.use((socket: MemberSocket, next) => {
    const closedRooms: string[] = [];
    closedRoomsByHandshake.add(closedRooms);
    authenticateSocket(runtime, socket)
      .then((data) => {
        socket.data = data;
        const isStale = getSocketRooms(data).some((room) => closedRooms.includes(room));
        next(isStale ? new Refusal('unavailable') : undefined);
      })
      .catch((error: unknown) => next(new Error(refusalFor(error, log).key)))
      .finally(() => closedRoomsByHandshake.delete(closedRooms));
  });

  io.on('connection', (socket: MemberSocket) => {
    const { member } = socket.data;
    const hasOtherSocket = (): boolean =>
      io.sockets.adapter.rooms.has(getMemberRoom(member.memberId));
    if (!hasOtherSocket()) fanOut.setPresence({ ...member, isOnline: true });
    void socket.join(getSocketRooms(socket.data));
    socket.on('disconnect', () => {
      if (!hasOtherSocket()) fanOut.setPresence({ ...member, isOnline: false });
    });
    socket.onAny(async (name: string, body: unknown, acknowledge: unknown) => {
      const reply = await handleCall(socket.data, name, body);
      if (typeof acknowledge === 'function') acknowledge(reply);
    });
  });

  fanOut.events.on('delivery', (delivery) => {
    const sockets = io.to(delivery.rooms);
    if ('event' in delivery) {
      sockets.emit(delivery.event, delivery.payload);
      return;
    }
    sockets.disconnectSockets(true);
    for (const closedRooms of closedRoomsByHandshake) closedRooms.push(...delivery.rooms);
  });
  fanOut.events.on('presence', (changes) => emitPresence(io, changes));
  // A lost delivery may have been a close, so every client must authenticate again and resynchronise.
  fanOut.events.on('gap', () => io.disconnectSockets(true));

  return () => void io.engine.close();
}
