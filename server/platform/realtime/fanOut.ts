import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

export type Delivery = { rooms: string[] } & (
  { event: string; payload: unknown } | { close: true }
);

/** Carries deliveries to the sockets of every server process, in batches over LISTEN and NOTIFY. */
export interface FanOut {
  /** `gap` means that deliveries may have been lost on their way here. */
  events: EventEmitter<{ delivery: [Delivery]; gap: [] }>;
  publish(delivery: Delivery): void;
  /** Sends `changed` to the rooms. A burst of touches makes one event. */
  touch(rooms: string[]): void;
  close(): Promise<void>;
}

export const FAN_OUT_CONNECTION = 'salver-fan-out';
const CHANNEL = 'salver';
const TOUCH_WINDOW_MS = 150;
const RECONNECT_AFTER_MS = 500;
/** A notification holds under 8,000 bytes. One statement's parts arrive together and in order. */
const PART = /.{1,7900}/g;
const GAP = 'gap';

type Batch = (Delivery | typeof GAP)[];

export async function startFanOut(
  connectionString: string,
  log: FastifyBaseLogger,
): Promise<FanOut> {
  const events: FanOut['events'] = new EventEmitter();
  const origin = crypto.randomUUID();
  const touched = new Set<string>();
  let client: pg.Client | undefined;
  let outgoing: Batch = [];
  let sending: Promise<void> | undefined;
  let incoming = '';
  let closed = false;

  function receive({ payload = '' }: pg.Notification): void {
    const [sender, partsLeft, part] = payload.split(' ');
    if (sender === origin) return;
    incoming += part;
    if (partsLeft !== '0') return;
    const batch = JSON.parse(Buffer.from(incoming, 'base64').toString()) as Batch;
    incoming = '';
    for (const item of batch) {
      if (item === GAP) events.emit('gap');
      else events.emit('delivery', item);
    }
  }

  async function sendAll(): Promise<void> {
    do {
      const parts = Buffer.from(JSON.stringify(outgoing)).toString('base64').match(PART) ?? [];
      outgoing = [];
      const payloads = parts.map((part, index) => `${origin} ${parts.length - 1 - index} ${part}`);
      await client
        ?.query('select pg_notify($1, payload) from unnest($2::text[]) payload', [
          CHANNEL,
          payloads,
        ])
        .catch((err: unknown) => log.warn({ err }, 'A fan-out batch was lost'));
    } while (outgoing.length > 0);
    sending = undefined;
  }

  function send(item: Batch[number]): void {
    outgoing.push(item);
    sending ??= sendAll();
  }

  async function connect(): Promise<void> {
    const next = new pg.Client({
      connectionString,
      application_name: FAN_OUT_CONNECTION,
      keepAlive: true,
    });
    next.on('error', (err) => log.warn({ err }, 'The fan-out connection was lost'));
    next.on('notification', receive);
    incoming = '';
    await next.connect();
    // Hints need not survive a crash, so their commits need not wait for the disk.
    await next.query(`set synchronous_commit = off; listen ${CHANNEL}`);
    if (closed) return next.end();
    client = next.once('end', () => void reconnect());
  }

  async function reconnect(): Promise<void> {
    client = undefined;
    while (!closed && !client) {
      await sleep(RECONNECT_AFTER_MS, undefined, { ref: false });
      await connect().catch(() => undefined);
    }
    // Nothing came in or went out meanwhile, so every process's clients must catch up.
    events.emit('gap');
    send(GAP);
  }

  function publish(delivery: Delivery): void {
    if (delivery.rooms.length === 0) return;
    send(delivery);
    events.emit('delivery', delivery);
  }

  function publishTouches(): void {
    publish({ rooms: [...touched], event: 'changed', payload: {} });
    touched.clear();
  }

  await connect();
  return {
    events,
    publish,
    touch(rooms) {
      if (touched.size === 0) setTimeout(publishTouches, TOUCH_WINDOW_MS).unref();
      for (const room of rooms) touched.add(room);
    },
    async close() {
      closed = true;
      publishTouches();
      await sending;
      await client?.removeAllListeners('end').end();
    },
  };
}
