import { statusRoutes } from '@salver/core/api/routes/status';
import { Refusal } from '@salver/core/api/refusal';
import { sql } from 'kysely';
import { handle, type Feature } from '../../platform/feature';
import { checkPdfPrinting } from '../../platform/pdf';
import { getBackupStatus } from '../backups/status';
import { getMailStatus, sendTestMail } from './mailStatus';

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
    'GET /system/mail': async () => getMailStatus,
    'POST /system/mail/test': (scope, { body }) => sendTestMail(scope, body.email),
    'GET /system/pdf': async () => async (scope) => ({ state: await checkPdfPrinting(scope) }),
    'GET /system/backups': async () => getBackupStatus,
  }),
};
