import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Clock } from '@salver/core/rules/time';
import { randomUUID } from 'expo-crypto';
import type { ApiClient } from './ApiClient';
import { createConnection, type Connection } from './connection';
import { createHttpApiClient } from './httpApiClient';
import type { KeyValueStore, SecretStore } from './KeyValueStore';
import type { NotificationChannel } from './NotificationChannel';
import { devicePosition, type PositionSource } from './position';
import { registerAttendanceSenders } from './queue/attendanceSenders';
import { createQueue } from './queue/createQueue';
import type { Queue } from './queue/Queue';
import { withCacheEviction, createReadCache, type ReadCache } from './readCache';
import { createRealtime, type Realtime } from './realtime';
import { secretStore } from './secretStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createTracker, type Tracker } from './tracking/tracker';

/** What the app takes from the device that it runs on. */
export interface Device {
  storage: KeyValueStore;
  secrets: SecretStore;
  clock: Clock;
  position: PositionSource;
}

export interface AppServices extends Device {
  serverUrl: string;
  api: ApiClient;
  session: SessionStore;
  connection: Connection;
  realtime: Realtime;
  cache: ReadCache;
  queue: Queue;
  tracker: Tracker;
  notificationChannel?: NotificationChannel;
}

export const thisDevice: Device = {
  storage: AsyncStorage,
  secrets: secretStore,
  clock: { now: () => Date.now() },
  position: devicePosition,
};

/** The services of an app on this device that talks to this server. */
export function connectServices(serverUrl: string, device: Device): AppServices {
  const cache = createReadCache(device.storage);
  const storage = withCacheEviction(device.storage, cache);
  const session = createSessionStore(storage);
  const connection = createConnection(storage);
  const api = createHttpApiClient(serverUrl, session, connection);
  const realtime = createRealtime(serverUrl, session, api, connection);
  const queue = createQueue({ ...device, storage, session, connection, api, newId: randomUUID });
  // A headless launch for a location update mounts no component, so both are set up here.
  registerAttendanceSenders(queue, device.clock);
  const { sampler } = device.position;
  const tracker = createTracker({ storage, session, queue, sampler, clock: device.clock });
  return {
    ...device,
    storage,
    serverUrl,
    api,
    session,
    connection,
    realtime,
    cache,
    queue,
    tracker,
  };
}
