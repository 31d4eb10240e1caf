import { z } from 'zod';
import type { RouteGroup } from '../route';

export const mailFault = z.enum([
  'unreachable',
  'login_refused',
  'sender_refused',
  'letter_refused',
]);
export type MailFault = z.infer<typeof mailFault>;

export const statusRoutes = {
  'GET /health': {
    summary: 'Whether this process is running',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  'GET /ready': {
    summary: 'Whether this process can reach the database, and so take requests',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  'GET /config': {
    summary: 'What the web app needs to know of this installation',
    access: 'public',
    response: z.object({
      appUrl: z.string(),
      googleMapsKey: z.string().nullable(),
      sendsMail: z.boolean(),
    }),
  },
} satisfies RouteGroup;
