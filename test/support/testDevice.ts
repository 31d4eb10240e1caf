import { Refusal } from '@salver/core/api/refusal';
import { onTestFinished } from 'vitest';
import { createConnection } from '@/services/connection';
import { registerAttendanceSenders } from '@/services/queue/attendanceSenders';
import { createQueue } from '@/services/queue/createQueue';
import { enqueuePunch } from '@/services/queue/enqueuePunch';
import { isUnsent } from '@/services/queue/items';
import { createReadCache, withCacheEviction } from '@/services/readCache';
import { createSessionStore } from '@/services/sessionStore';
import { createTracker } from '@/services/tracking/tracker';
import { AT_VENUE } from './punching';

function createManualSampler() {
  const sampler = {
    pageOnly: false,
    isRunning: false,
    deliverTo(listener, beforeSuspend) {
      sampler.emitFix = async (time) => {
        await listener(async () => AT_VENUE, time);
        await beforeSuspend();
      };
    },
    async start() {
      sampler.isRunning = true;
    },
    async stop() {
      sampler.isRunning = false;
    },
  };
  return sampler;
}

/** Wraps `api` so that `network` can fail its requests or drop their replies. */
function withNetwork(api, network, connection) {
  function throwOffline() {
    connection.lost();
    throw new Refusal('offline');
  }
  return {
    async call(route, ...args) {
      if (network.offline) throwOffline();
      network.routes.push(route);
      if (network.failures[route]) throw new Refusal(network.failures[route]);
      const response = await api.call(route, ...args);
      if (network.repliesToDrop > 0) {
        network.repliesToDrop--;
        throwOffline();
      }
      return response;
    },
  };
}

export const createNetwork = () => ({ offline: false, repliesToDrop: 0, failures: {}, routes: [] });

/** Starts the app's services without React. To restart the app, call it again with the same `disk`. */
export async function launchServices({ createApi, agencyId, clock, disk, network }) {
  const cache = createReadCache(disk);
  const storage = withCacheEviction(disk, cache);
  const session = createSessionStore(storage);
  const connection = createConnection(storage);
  const api = withNetwork(createApi(session, connection), network, connection);
  const newId = () => crypto.randomUUID();
  const queue = createQueue({ storage, session, connection, api, clock, newId });
  const sampler = createManualSampler();
  registerAttendanceSenders(queue, clock);
  const tracker = createTracker({ storage, session, queue, sampler, clock });
  onTestFinished(queue.close);
  await session.reload();

  return {
    cache,
    session,
    queue,
    sampler,
    tracker,
    listUnsent: () => queue.get().filter(isUnsent),
    /** Saves a punch at the device's current time, and waits for one attempt to send it. */
    async savePunch(assignmentId, direction, fix = AT_VENUE) {
      const target = { agencyId, assignmentId, eventName: 'Spring Gala', timeZone: 'Europe/Rome' };
      await enqueuePunch({ queue, connection }, target, { direction, at: clock.now(), fix });
      await queue.flush();
    },
  };
}
