import { z } from 'zod';
import { NOTICE_KINDS } from '../../notices';
import { TOPIC_NAMES } from '../../rules/noticeTopics';
import { done, email, id, listLimit } from '../fields';
import type { RouteGroup } from '../route';
import { mailedCode } from './auth';
import { personRef, shiftSummary } from './shared';

const notice = z.object({
  id: id('notice'),
  kind: z.enum(NOTICE_KINDS),
  createdAt: z.string(),
  read: z.boolean(),
  facts: z.record(z.string(), z.union([z.string(), z.number()])),
  about: personRef.nullable(),
  shift: shiftSummary
    .pick({
      id: true,
      eventId: true,
      eventName: true,
      venueName: true,
      jobTitle: true,
      timeZone: true,
      date: true,
      startsAt: true,
      endsAt: true,
    })
    .nullable(),
});
export type Notice = z.infer<typeof notice>;

const contactEmail = z.object({
  email: z.string().nullable(),
  confirmed: z.boolean(),
  /** Addresses that a sign-in vouches for, and that so need no code. */
  vouched: z.array(z.string()),
});
export type ContactEmail = z.infer<typeof contactEmail>;

export const noticeRoutes = {
  'GET /notices': {
    summary: 'My notifications, newest first',
    access: 'ownRecords',
    query: z.object({ unread: z.stringbool().optional(), limit: listLimit }),
    response: z.object({ notices: z.array(notice), more: z.boolean() }),
  },
  'GET /notices/unread': {
    summary: 'How many notifications I have not read',
    access: 'ownRecords',
    response: z.object({ count: z.number() }),
  },
  'GET /account/unread': {
    summary: 'How many notifications I have not read in each of my agencies',
    access: 'account',
    response: z.object({ counts: z.record(z.string(), z.number()) }),
  },
  'POST /notices/:noticeId/read': {
    summary: 'Mark a notification as read',
    access: 'ownRecords',
    params: z.object({ noticeId: id('notice') }),
    response: done,
    quiet: true,
  },
  'POST /notices/read': {
    summary: 'Mark all my notifications as read',
    access: 'ownRecords',
    response: done,
    quiet: true,
  },
  'GET /me/mail-topics': {
    summary: 'What I am e-mailed about',
    access: 'ownRecords',
    response: z.object({ consent: z.boolean(), muted: z.array(z.string()) }),
  },
  'PUT /me/mail-topics': {
    summary: 'Choose whether I am e-mailed about a topic',
    access: 'ownRecords',
    body: z.object({ topic: z.enum(TOPIC_NAMES), enabled: z.boolean() }),
    response: done,
    quiet: true,
  },
  'GET /me/email': {
    summary: 'The address that my notifications go to',
    access: 'ownRecords',
    response: contactEmail,
  },
  'PUT /me/email': {
    summary: 'Take an address at once if a sign-in vouches for it, or else e-mail it a code',
    access: 'ownRecords',
    body: z.object({ email }),
    response: z.object({ codeSent: z.boolean() }),
    quiet: true,
  },
  'POST /me/email/confirm': {
    summary: 'Confirm an address with its code',
    access: 'ownRecords',
    body: z.object({ email, code: mailedCode }),
    response: done,
    quiet: true,
  },
  'DELETE /me/email': {
    summary: 'Remove my address',
    access: 'ownRecords',
    response: done,
  },
} satisfies RouteGroup;

export interface NoticeSocketEvents {
  /** The member has new notices to fetch. */
  'notice.new': { agencyId: string };
}
