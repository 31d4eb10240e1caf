import { Refusal } from '@salver/core/api/refusal';
import type {
  SocketBody,
  SocketCallName,
  SocketEventName,
  SocketEvents,
  SocketReply,
  SocketResponse,
} from '@salver/core/api/socket';
import { SECOND } from '@salver/core/rules/time';
import { io } from 'socket.io-client';
import type { HttpApiClient } from './httpApiClient';
import { observable, type Observable } from './observable';
import type { SessionStore } from './sessionStore';

const REPLY_TIMEOUT = 10 * SECOND;
const MAX_BACKOFF = 15 * SECOND;

export interface Realtime {
  connected: Observable<boolean>;
  isConnectedTo(agencyId: string): boolean;
  /** Connects as the member of this agency, and stays connected until the result is called. */
  open(agencyId: string): () => void;
  on<Name extends SocketEventName>(
    event: Name,
    listener: (payload: SocketEvents[Name]) => void,
  ): () => void;
  call<Name extends SocketCallName>(
    name: Name,
    body: SocketBody<Name>,
  ): Promise<SocketResponse<Name>>;
}

export function createRealtime(
  serverUrl: string,
  session: SessionStore,
  api: HttpApiClient,
  online: Observable<boolean>,
): Realtime {
  const connected = observable(false);
  let agencyId: string | undefined;
  let presented = session.get();
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const socket = io(serverUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_BACKOFF,
    // Phones send the header. Browsers cannot, so the token goes in the first packet as well.
    extraHeaders: {
      get Authorization(): string {
        return `Bearer ${session.get()?.sessionToken}`;
      },
    },
    auth(send) {
      presented = session.get();
      send({ token: presented?.sessionToken, agencyId });
    },
  });
  const reconnect = (): void => {
    clearTimeout(retryTimer);
    if (agencyId && !socket.connected) socket.disconnect().connect();
  };
  // socket.io retries a lost connection itself, but not one that the server ended or refused.
  const retryIfEnded = (): void => {
    if (socket.active || !agencyId) return;
    clearTimeout(retryTimer);
    // The delay has jitter, since the server may have closed every socket at once.
    const delay = Math.min(MAX_BACKOFF, SECOND * 2 ** failureCount) * Math.random();
    failureCount++;
    retryTimer = setTimeout(reconnect, delay);
  };

  socket.on('connect', () => {
    failureCount = 0;
    connected.set(true);
  });
  socket.on('disconnect', () => {
    connected.set(false);
    retryIfEnded();
  });
  socket.on('connect_error', ({ message }) => {
    if (message === 'unauthenticated' && presented) {
      api.renew(presented).then(retryIfEnded, retryIfEnded);
    } else retryIfEnded();
  });
  online.subscribe(() => {
    if (online.get()) reconnect();
    // A socket can look open for a minute after its network has gone.
    else if (socket.connected) socket.io.engine.close();
  });

  return {
    connected,
    isConnectedTo: (id) => socket.connected && id === agencyId,
    open(id) {
      agencyId = id;
      socket.connect();
      return () => {
        agencyId = undefined;
        clearTimeout(retryTimer);
        socket.disconnect();
      };
    },
    on(event, listener) {
      socket.on(event as string, listener);
      return () => socket.off(event as string, listener);
    },
    async call<Name extends SocketCallName>(name: Name, body: SocketBody<Name>) {
      const reply: SocketReply<SocketResponse<Name>> | undefined = socket.connected
        ? await socket
            .timeout(REPLY_TIMEOUT)
            .emitWithAck(name as string, body)
            .catch(() => undefined)
        : undefined;
      if (!reply) throw new Refusal('offline');
      if ('response' in reply) return reply.response;
      throw new Refusal(reply.refusal.key, reply.refusal.facts, reply.refusal.fields);
    },
  };
}
