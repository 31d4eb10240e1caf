import { EventEmitter } from 'node:events';
import { unique } from '@salver/core/collections';
import type { FastifyBaseLogger } from 'fastify';
import { connectMessageBus } from './messageBus';
import { createPresenceRegistry, type OnlineMember, type PresenceChange } from './presence';

export type Delivery = { rooms: string[] } & (
  { event: string; payload: unknown } | { close: true }
);

/** Distributes deliveries to the sockets of every server process, and tracks presence across them. */
export interface FanOut {
  events: EventEmitter<{
    delivery: [Delivery];
    presence: [PresenceChange[]];
    /** Deliveries to this process may have been lost. */
    gap: [];
  }>;
  publish(delivery: Delivery): void;
  /** Sends `changed` to `rooms`. Calls within `TOUCH_WINDOW_MS` are merged into one event. */
  touch(rooms: string[]): void;
  /** Reports that a member's first socket on this process opened, or that their last one closed. */
  setPresence(change: PresenceChange): void;
  listOnlineMemberIds(agencyId: string, filter: { organisersOnly: boolean }): string[];
  close(): Promise<void>;
}

const TOUCH_WINDOW_MS = 150;
const PRESENCE_WINDOW_MS = 1000;
const LOCAL_PROCESS_ID = 'local';

type BusMessage =
  | { type: 'delivery'; delivery: Delivery }
  | { type: 'presenceChange'; change: PresenceChange }
  | { type: 'presenceSnapshot'; members: OnlineMember[] }
  | { type: 'gap' };

export async function startFanOut(
  connectionString: string,
  log: FastifyBaseLogger,
): Promise<FanOut> {
  const events: FanOut['events'] = new EventEmitter();
  const bus = await connectMessageBus<BusMessage>(connectionString, log);
  const presence = createPresenceRegistry();
  const touchedRooms = new Set<string>();

  function sendPresenceSnapshot(): void {
    bus.send({ type: 'presenceSnapshot', members: presence.listByProcess(LOCAL_PROCESS_ID) });
  }

  function handleGap(): void {
    events.emit('gap');
    sendPresenceSnapshot();
  }

  bus.events.on('message', (message, processId) => {
    switch (message.type) {
      case 'delivery':
        return events.emit('delivery', message.delivery);
      case 'presenceChange':
        return presence.applyChange(processId, message.change);
      case 'presenceSnapshot':
        return presence.replaceMembers(processId, message.members);
      case 'gap':
        return handleGap();
    }
  });
  bus.events.on('peerJoined', sendPresenceSnapshot);
  bus.events.on('reconnected', () => {
    bus.send({ type: 'gap' });
    handleGap();
  });
  bus.events.on('peerTimedOut', (processId) => {
    presence.replaceMembers(processId, []);
    events.emit('gap');
  });
  const presenceTimer = setInterval(
    () => events.emit('presence', presence.drainChanges()),
    PRESENCE_WINDOW_MS,
  ).unref();

  function publish(delivery: Delivery): void {
    if (delivery.rooms.length === 0) return;
    bus.send({ type: 'delivery', delivery });
    // The batch is sent first, so that all processes write to their sockets in parallel.
    queueMicrotask(() => events.emit('delivery', delivery));
  }

  function publishTouches(): void {
    publish({ rooms: [...touchedRooms], event: 'changed', payload: {} });
    touchedRooms.clear();
  }

  return {
    events,
    publish,
    touch(rooms) {
      if (touchedRooms.size === 0) setTimeout(publishTouches, TOUCH_WINDOW_MS).unref();
      for (const room of rooms) touchedRooms.add(room);
    },
    setPresence(change) {
      presence.applyChange(LOCAL_PROCESS_ID, change);
      bus.send({ type: 'presenceChange', change });
    },
    listOnlineMemberIds: (agencyId, { organisersOnly }) =>
      unique(
        presence
          .listByAgency(agencyId)
          .filter(({ isOrganiser }) => isOrganiser || !organisersOnly)
          .map(({ memberId }) => memberId),
      ),
    async close() {
      clearInterval(presenceTimer);
      publishTouches();
      bus.send({ type: 'presenceSnapshot', members: [] });
      await bus.close();
    },
  };
}
