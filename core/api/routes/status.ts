import { z } from 'zod';
import { email } from '../fields';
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
  'GET /system/mail': {
    summary: 'Whether the mail server accepts a connection and the credentials',
    access: 'manage',
    response: z.object({ sender: z.string().nullable(), fault: mailFault.nullable() }),
  },
  'POST /system/mail/test': {
    summary: 'Send a test e-mail at once, and report why the mail server refused it',
    access: 'manage',
    body: z.object({ email }),
    response: z.object({ fault: mailFault.nullable() }),
    quiet: true,
  },
  'GET /system/pdf': {
    summary: 'Whether the server can print a PDF',
    access: 'manage',
    response: z.object({ state: z.enum(['ok', 'missing', 'failed']) }),
  },
  'GET /system/backups': {
    summary: 'The last successful backup, and the latest attempt if it failed',
    access: 'manage',
    response: z.object({
      state: z.enum(['disabled', 'pending', 'ok', 'overdue', 'failed']),
      lastSuccess: z.object({ at: z.string() }).nullable(),
      failure: z.object({ at: z.string(), cause: z.enum(['directory', 'dump']) }).nullable(),
    }),
  },
} satisfies RouteGroup;
