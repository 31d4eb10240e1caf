import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@salver/core/rules/time';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

/** Sends messages to every other server process, in batches over LISTEN and NOTIFY. */
export interface MessageBus<Message> {
  events: EventEmitter<{
    message: [message: Message, processId: string];
    /** The connection is restored. Messages in both directions were lost while it was down. */
    reconnected: [];
    /** A batch arrived from a process that is new or had timed out. */
    peerJoined: [];
    /** A process stopped sending heartbeats, possibly with messages unsent. */
    peerTimedOut: [processId: string];
  }>;
  send(message: Message): void;
  close(): Promise<void>;
}

/** The `application_name` of the bus's database connection. */
export const BUS_APPLICATION_NAME = 'salver-fan-out';
const CHANNEL = 'salver';
/** Under load, this makes batches larger. The first message after a pause is still sent at once. */
const MIN_BATCH_INTERVAL_MS = 10;
const RECONNECT_DELAY = SECOND / 2;
/** A heartbeat is an empty batch. It also detects a hung connection, through `query_timeout`. */
const HEARTBEAT_INTERVAL = 10 * SECOND;
const MAX_MISSED_HEARTBEATS = 3;
/** A NOTIFY payload is under 8,000 bytes. The chunks of one statement arrive together, in order. */
const CHUNK_PATTERN = /.{1,7900}/g;
const SHUTDOWN = 'shutdown';

export async function connectMessageBus<Message>(
  connectionString: string,
  log: FastifyBaseLogger,
): Promise<MessageBus<Message>> {
  type Batch = (Message | typeof SHUTDOWN)[];
  const events: MessageBus<Message>['events'] = new EventEmitter();
  const processId = crypto.randomUUID();
  const missedHeartbeats = new Map<string, number>();
  let client: pg.Client | undefined;
  let sendBuffer: Batch = [];
  let receiveBuffer = '';
  let activeFlush: Promise<void> | undefined;
  let isClosed = false;

  function receiveChunk({ payload = '' }: pg.Notification): void {
    const [senderId = '', remainingChunks, chunk] = payload.split(' ');
    if (senderId === processId) return;
    receiveBuffer += chunk;
    if (remainingChunks !== '0') return;
    const batch = JSON.parse(Buffer.from(receiveBuffer, 'base64').toString()) as Batch;
    receiveBuffer = '';
    if (!missedHeartbeats.has(senderId)) events.emit('peerJoined');
    missedHeartbeats.set(senderId, 0);
    for (const message of batch) {
      if (message === SHUTDOWN) missedHeartbeats.delete(senderId);
      else events.emit('message', message, senderId);
    }
  }

  async function sendBatch(connection: pg.Client, batch: Batch): Promise<void> {
    const chunks = Buffer.from(JSON.stringify(batch)).toString('base64').match(CHUNK_PATTERN) ?? [];
    const payloads = chunks.map(
      (chunk, index) => `${processId} ${chunks.length - 1 - index} ${chunk}`,
    );
    try {
      const query = 'select pg_notify($1, payload) from unnest($2::text[]) payload';
      await connection.query(query, [CHANNEL, payloads]);
    } catch (err) {
      log.warn({ err }, 'Failed to send a fan-out batch');
      // Ending the connection triggers a reconnect, after which every client resynchronises.
      await connection.end();
    }
  }

  async function drainSendBuffer(): Promise<void> {
    do {
      const batch = sendBuffer;
      sendBuffer = [];
      if (client) await Promise.all([sendBatch(client, batch), sleep(MIN_BATCH_INTERVAL_MS)]);
    } while (sendBuffer.length > 0);
    activeFlush = undefined;
  }

  /** Starts in a microtask, so that the messages of one transaction form one batch. */
  function flush(): Promise<void> {
    activeFlush ??= Promise.resolve().then(drainSendBuffer);
    return activeFlush;
  }

  async function connect(): Promise<void> {
    const connection = new pg.Client({
      connectionString,
      application_name: BUS_APPLICATION_NAME,
      connectionTimeoutMillis: HEARTBEAT_INTERVAL * MAX_MISSED_HEARTBEATS,
      query_timeout: HEARTBEAT_INTERVAL * MAX_MISSED_HEARTBEATS,
    });
    connection.on('error', (err) => log.warn({ err }, 'The fan-out connection was lost'));
    connection.on('notification', receiveChunk);
    receiveBuffer = '';
    await connection.connect();
    // Socket events need not survive a crash, so their commits do not wait for the disk.
    await connection.query(`set synchronous_commit = off; listen ${CHANNEL}`);
    if (isClosed) return connection.end();
    connection.once('end', () => void reconnect());
    client = connection;
  }

  async function reconnect(): Promise<void> {
    client = undefined;
    while (!isClosed && !client) {
      await sleep(RECONNECT_DELAY, undefined, { ref: false });
      await connect().catch(() => undefined);
    }
    events.emit('reconnected');
  }

  function sendHeartbeat(): void {
    void flush();
    for (const [peerId, missedCount] of missedHeartbeats) {
      if (missedCount < MAX_MISSED_HEARTBEATS) {
        missedHeartbeats.set(peerId, missedCount + 1);
      } else {
        missedHeartbeats.delete(peerId);
        events.emit('peerTimedOut', peerId);
      }
    }
  }

  await connect();
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL).unref();
  sendHeartbeat();
  return {
    events,
    send(message) {
      sendBuffer.push(message);
      void flush();
    },
    async close() {
      isClosed = true;
      clearInterval(heartbeatTimer);
      sendBuffer.push(SHUTDOWN);
      await flush();
      await client?.removeAllListeners('end').end();
    },
  };
}
