import { randomBytes } from 'node:crypto';
import { Refusal } from '@salver/core/api/refusal';
import { startChats } from '../../client/services/chat/startChats';
import { createConnection } from '../../client/services/connection';
import { createHttpApiClient } from '../../client/services/httpApiClient';
import { createQueue } from '../../client/services/queue/createQueue';
import { createReadCache } from '../../client/services/readCache';
import { createRealtime } from '../../client/services/realtime';
import { createSessionStore } from '../../client/services/sessionStore';
import { createMemoryStore } from '../../bench/support/memoryStore';

/**
 * Runs the app's chat, queue and socket services in Node, signed in as `user`. To restart a device,
 * pass its `storage` and `secrets`. Replace `interceptResponse` to simulate a faulty server.
 */
export async function startChatDevice(env, user, options = {}) {
  const { url = env.url, storage = createMemoryStore(), secrets = createMemoryStore() } = options;
  const { clock } = env;
  const session = createSessionStore(storage);
  await session.save(await user.signIn());
  const connection = createConnection(storage);
  const http = createHttpApiClient(url, session, connection);
  const { memberships } = await http.call('GET /me');
  const realtime = createRealtime(url, session, http, connection);
  let closeSocket;
  const api = {
    async call(route, ...args) {
      if (!closeSocket) throw new Refusal('offline');
      return device.interceptResponse(route, await http.call(route, ...args));
    },
  };
  const newId = () => crypto.randomUUID();
  const queue = createQueue({ storage, session, connection, api, clock, newId });
  const cache = createReadCache(storage);
  const services = { api, session, realtime, queue, cache, storage, secrets, clock };
  const chats = startChats({ ...services, getRandomBytes: randomBytes }, memberships);
  const chat = chats.byAgencyId.get(user.agencyId);

  const device = {
    ...services,
    user,
    chats,
    chat,
    interceptResponse: (route, response) => response,
    async goOnline() {
      closeSocket = realtime.open(user.agencyId);
      await new Promise((resolve) => realtime.connected.subscribe(resolve));
      await Promise.all([...chats.byAgencyId.values()].map(({ sync }) => sync()));
    },
    goOffline() {
      closeSocket?.();
      closeSocket = undefined;
    },
    getThreadData: (conversationId) => chat.getThread(conversationId).get().data,
    getInboxEntries: () => chat.inbox.get().data.entries,
    /** Returns the text of each loaded message, or the reason that it has none. */
    getTexts: (conversationId) =>
      device.getThreadData(conversationId)?.messages.map(({ content }) => content.text ?? content),
    /** Queues the messages, and waits until the queue has sent all that it can. */
    async sendTexts(conversationId, ...texts) {
      for (const text of texts) await chat.queueMessage(conversationId, text);
      await queue.flush();
    },
    stop() {
      chats.stop();
      queue.close();
      device.goOffline();
    },
  };
  if (!options.offline) await device.goOnline();
  return device;
}
