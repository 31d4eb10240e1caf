import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { markSvg } from '@salver/core/brand';
import { point } from '@salver/core/api/fields';
import { EARTH_RADIUS_M, type Point } from '@salver/core/rules/geo';
import { HOUR, toIso, type Instant } from '@salver/core/rules/time';
import type { Database } from '@salver/server/platform/database/connect';
import Fastify, { type FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { DevState, PositionOverride } from '../devState';
import type { MailCatcher } from './mailCatcher';
import type { SavedState } from './savedState';

const AWAY_DISTANCE_M = 500;
/** A shift stays listed for this long after its end, which covers auto-close. */
const SHIFT_RETENTION = 3 * HOUR;
const MAX_SHIFTS = 30;

interface DevPageOptions {
  appUrl: string;
  database: Database;
  savedState: SavedState;
  mail: MailCatcher;
  runScheduledJobs(): Promise<void>;
}

const clockBody = z.object({ clockOffsetMs: z.int().min(0) });
const positionBody = z.union([
  z.object({ mode: z.enum(['device', 'denied']) }),
  z.object({ mode: z.enum(['venue', 'away']), venue: point }),
]);

function moveNorth({ lat, lng }: Point, distanceM: number): Point {
  return { lat: lat + (distanceM / EARTH_RADIUS_M) * (180 / Math.PI), lng };
}

function toOverride(body: z.infer<typeof positionBody>): PositionOverride | undefined {
  if (!('venue' in body)) return body.mode === 'denied' ? { mode: 'denied' } : undefined;
  return {
    mode: body.mode,
    point: moveNorth(body.venue, body.mode === 'away' ? AWAY_DISTANCE_M : 0),
  };
}

/** Lists the current and upcoming shifts of all agencies. */
function listShifts(database: Database, now: Instant): Promise<object[]> {
  return database
    .selectFrom('shifts')
    .innerJoin('events', 'events.id', 'shifts.eventId')
    .innerJoin('venues', 'venues.id', 'events.venueId')
    .innerJoin('jobTitles', 'jobTitles.id', 'shifts.jobTitleId')
    .select(['shifts.id', 'shifts.startsAt', 'shifts.endsAt', 'venues.lat', 'venues.lng'])
    .select(['events.name as eventName', 'jobTitles.name as jobTitle'])
    .where('shifts.cancelledAt', 'is', null)
    .where('shifts.endsAt', '>', toIso(now - SHIFT_RETENTION))
    .orderBy('shifts.startsAt')
    .orderBy('shifts.id')
    .limit(MAX_SHIFTS)
    .execute();
}

/** Creates the server of the dev page and the mail inbox. It is not yet listening. */
export async function createDevPageServer({
  appUrl,
  database,
  savedState,
  mail,
  runScheduledJobs,
}: DevPageOptions): Promise<FastifyInstance> {
  const positions: DevState['positions'] = {};
  const getState = (): DevState => ({ clockOffsetMs: savedState.clockOffsetMs, positions });

  const app = Fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, { root: fileURLToPath(new URL('../page', import.meta.url)) });
  app.setErrorHandler((error, _, reply) => {
    if (!(error instanceof z.ZodError)) throw error;
    return reply.code(400).send({ message: z.prettifyError(error) });
  });

  app.get('/mark.svg', (_, reply) => reply.type('image/svg+xml').send(markSvg(32)));
  app.get('/mail', (_, reply) => reply.sendFile('mail.html'));
  app.get('/messages', (request) => {
    const { offset } = z.object({ offset: z.coerce.number().default(0) }).parse(request.query);
    return { messages: mail.messages.slice(offset), totalCount: mail.messages.length };
  });
  app.get('/state', (_, reply) =>
    reply.header('access-control-allow-origin', '*').send(getState()),
  );
  app.get('/overview', async () => ({
    shifts: await listShifts(database, Date.now() + savedState.clockOffsetMs),
    ...getState(),
    appUrl,
    messageCount: mail.messages.length,
  }));
  app.put('/clock', async (request) => {
    savedState.clockOffsetMs = clockBody.parse(request.body).clockOffsetMs;
    savedState.save();
    await runScheduledJobs();
    return getState();
  });
  app.put<{ Params: { device: string } }>('/positions/:device', (request) => {
    positions[request.params.device] = toOverride(positionBody.parse(request.body));
    return getState();
  });
  return app;
}
