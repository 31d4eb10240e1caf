import { z } from 'zod';
import { DELETION_EFFECTS } from '../../rules/deletion';
import { done, download } from '../fields';
import type { RouteGroup } from '../route';
import { MAX_COUNTER, storedMessage, wrappedKey } from './chatSchemas';
import { consentChoices, memberParams } from './people';

const deletionRequest = z.object({
  requestedAt: z.string(),
  /** When the erasure runs without a confirmation. */
  deadlineAt: z.string(),
  /** True once the request is confirmed or past its deadline. */
  due: z.boolean(),
  /** True while unpaid wages postpone the erasure. */
  wagesOwed: z.boolean(),
  /** False if a manager recorded the request. */
  ownRequest: z.boolean(),
  closesAgency: z.boolean(),
});
export type DeletionRequest = z.infer<typeof deletionRequest>;

const confirmation = z.object({ erased: z.boolean() });

export const privacyRoutes = {
  'GET /me/consent': {
    summary: 'Since when I have consented to location and to notifications, if I do',
    access: 'ownRecords',
    response: z.object({ location: z.string().nullable(), notifications: z.string().nullable() }),
  },
  'PUT /me/consent': {
    summary: 'Give or withdraw consent',
    access: 'ownRecords',
    body: consentChoices,
    response: done,
  },
  'GET /me/data-export': {
    summary: 'All data that the agency holds about me, as an Excel file',
    access: 'ownRecords',
    response: download,
    perMinute: 60,
  },
  'GET /me/messages': {
    summary: 'A page of the messages that I have sent, oldest first, for my device to decrypt',
    access: 'ownRecords',
    query: z.object({ offset: z.coerce.number<number>().int().min(0).max(MAX_COUNTER).default(0) }),
    response: z.object({
      messages: z.array(storedMessage.extend({ conversationName: z.string() })),
      keys: z.array(wrappedKey),
      hasMore: z.boolean(),
    }),
  },
  'GET /me/deletion-request': {
    summary: 'My pending deletion request, and the effect that a new one would have',
    access: 'ownRecords',
    response: z.object({ request: deletionRequest.nullable(), effect: z.enum(DELETION_EFFECTS) }),
  },
  'POST /me/deletion-request': {
    summary: 'Request my erasure, which deactivates me. The last member must set `closeAgency`',
    access: 'ownRecords',
    body: z.object({ closeAgency: z.boolean().default(false) }),
    response: done,
  },
  'DELETE /me/deletion-request': {
    summary: 'Cancel my deletion request',
    access: 'ownRecords',
    response: done,
  },
  'POST /me/deletion-request/confirm': {
    summary: 'Execute my request to close the agency without waiting for its deadline',
    access: 'ownRecords',
    response: confirmation,
  },
  'GET /members/:memberId/data-export': {
    summary: "A person's profile, work and pay records, as an Excel file",
    access: 'manage',
    params: memberParams,
    response: download,
    perMinute: 60,
  },
  'GET /members/:memberId/deletion-request': {
    summary: "A person's pending deletion request",
    access: 'manage',
    params: memberParams,
    response: z.object({ request: deletionRequest.nullable() }),
  },
  'POST /members/:memberId/deletion-request': {
    summary: 'Record a deletion request for a person, which deactivates them',
    access: 'manage',
    params: memberParams,
    response: done,
  },
  'DELETE /members/:memberId/deletion-request': {
    summary: 'Cancel a deletion request that a manager recorded',
    access: 'manage',
    params: memberParams,
    response: done,
  },
  'POST /members/:memberId/deletion-request/confirm': {
    summary: 'Erase a person now, or as soon as no wages are owed',
    access: 'manage',
    params: memberParams,
    response: confirmation,
  },
} satisfies RouteGroup;
