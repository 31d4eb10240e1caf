import { statusRoutes } from '@salver/core/api/routes/status';
import { Refusal } from '@salver/core/api/refusal';
import { sql } from 'kysely';
import { handle, type Feature } from '../../platform/feature';

export const status: Feature = {
  routes: handle(statusRoutes, {
    'GET /health': async () => ({ status: 'ok' as const }),
    'GET /ready': async ({ shared, stopping }) => {
      if (stopping.aborted) throw new Refusal('unavailable');
      await sql`select`.execute(shared);
      return { status: 'ok' as const };
    },
    'GET /config': async ({ settings }) => ({
      appUrl: settings.appUrl,
      googleMapsKey: settings.googleMapsKey ?? null,
      sendsMail: settings.mail !== undefined,
    }),
  }),
};
