import { z } from 'zod';
import { MAX_GROUP_SIZE, MAX_GROUP_NAME_LENGTH, MAX_INBOX_SIZE } from '../../rules/chat';
import { done, freeText, id, integer, requiredText } from '../fields';
import type { RouteGroup } from '../route';
import {
  chatContact,
  conversationDetail,
  conversationSummary,
  recipientKey,
  keyVersion,
  pendingKeys,
  MAX_COUNTER,
  lookupKey,
  messagePage,
  outgoingMessage,
  publicKey,
  encryptedKey,
  storedMessage,
  wrappedKey,
  type StoredMessage,
} from './chatSchemas';

const params = z.object({ conversationId: id('conversation') });
const conversationRef = z.object({ id: id('conversation') });
const groupName = requiredText(MAX_GROUP_NAME_LENGTH);
const memberIds = z.array(id('member')).max(MAX_GROUP_SIZE);

export const chatRoutes = {
  'GET /conversations': {
    summary: 'List my conversations, the most recent first',
    access: 'participate',
    query: z.object({
      limit: z.coerce.number<number>().int().min(1).max(MAX_INBOX_SIZE).optional(),
      search: freeText(100).optional(),
    }),
    response: z.object({
      conversations: z.array(conversationSummary),
      hasMore: z.boolean(),
      /** The keys that decrypt the last messages. */
      keys: z.array(wrappedKey),
      /** The caller's published public key. */
      publicKey: z.string().nullable(),
    }),
  },
  'POST /conversations': {
    summary: 'Create a group',
    access: 'organise',
    body: z.object({ name: groupName, memberIds: memberIds.min(1) }),
    response: conversationRef,
    quiet: true,
  },
  'POST /conversations/direct': {
    summary: 'Get or create my direct conversation with a member',
    access: 'participate',
    body: z.object({ memberId: id('member') }),
    response: conversationRef,
    quiet: true,
  },
  'POST /conversations/event': {
    summary: 'Get the group of an event that I organise or am booked for',
    access: 'participate',
    body: z.object({ eventId: id('event') }),
    response: conversationRef,
    quiet: true,
  },
  'GET /conversations/:conversationId': {
    summary: 'Get a conversation of mine, with its members and their public keys',
    access: 'participate',
    params,
    response: conversationDetail,
  },
  'PATCH /conversations/:conversationId': {
    summary: 'Rename a group, or add and remove people',
    access: 'organise',
    params,
    body: z.object({ name: groupName, add: memberIds, remove: memberIds }).partial(),
    response: done,
    quiet: true,
  },
  'DELETE /conversations/:conversationId': {
    summary: 'Delete a group and its messages for everyone',
    access: 'organise',
    params,
    response: done,
    quiet: true,
  },
  'POST /conversations/:conversationId/leave': {
    summary: 'Leave a group',
    access: 'participate',
    params,
    response: done,
    quiet: true,
  },
  'GET /conversations/:conversationId/messages': {
    summary: 'Get a page of messages: the latest, or those before a position',
    access: 'participate',
    params,
    query: z.object({
      before: z.coerce.number<number>().int().min(1).max(MAX_COUNTER).optional(),
    }),
    response: messagePage,
  },
  'PUT /conversations/:conversationId/read': {
    summary: 'Set my read position',
    access: 'participate',
    params,
    body: z.object({ position: integer(1, MAX_COUNTER) }),
    response: done,
    quiet: true,
  },
  'POST /conversations/:conversationId/keys': {
    summary: 'Create the next version of a conversation’s key. The first request wins',
    access: 'participate',
    params,
    body: z.object({ version: keyVersion, keys: z.array(recipientKey).min(1).max(MAX_GROUP_SIZE) }),
    response: done,
    quiet: true,
    perMinute: 300,
  },
  'POST /messages': {
    summary: 'Send a message without a socket',
    access: 'participate',
    body: outgoingMessage,
    response: storedMessage,
    quiet: true,
  },
  'GET /chat/contacts': {
    summary: 'List the members whom I may message',
    access: 'participate',
    response: z.object({ contacts: z.array(chatContact) }),
  },
  'PUT /chat/public-key': {
    summary:
      'Set my public key if the stored one equals `expectedPublicKey`, and return the stored one',
    access: 'participate',
    body: z.object({ publicKey, expectedPublicKey: publicKey.nullable() }),
    response: z.object({ publicKey: z.string().nullable() }),
    quiet: true,
    perMinute: 60,
  },
  'GET /chat/pending-keys': {
    summary: 'List the conversation keys that I can wrap for waiting members',
    access: 'participate',
    response: pendingKeys,
  },
  'POST /chat/pending-keys': {
    summary: 'Store conversation keys wrapped for waiting members',
    access: 'participate',
    body: z.object({
      keys: z
        .array(recipientKey.extend({ conversationId: id('conversation'), version: keyVersion }))
        .min(1)
        .max(MAX_GROUP_SIZE),
    }),
    response: z.object({ storedCount: z.number() }),
    quiet: true,
  },
  'PUT /chat/device-link': {
    summary: 'Store my encrypted private key for another of my devices',
    access: 'participate',
    body: encryptedKey.extend({ lookupKey }),
    response: done,
    quiet: true,
  },
  'DELETE /chat/device-link': {
    summary: 'Delete my encrypted private key',
    access: 'participate',
    response: done,
    quiet: true,
  },
  'POST /chat/device-link/claim': {
    summary: 'Fetch and delete my encrypted private key',
    access: 'participate',
    body: z.object({ lookupKey }),
    response: encryptedKey,
    quiet: true,
  },
} satisfies RouteGroup;

export const chatSocketCalls = {
  'message.send': {
    summary: 'Send a message',
    access: 'participate',
    body: outgoingMessage,
    response: storedMessage,
  },
  presence: {
    summary: 'List the online members whom I may message',
    access: 'participate',
    body: z.object({}),
    response: z.object({ online: z.array(z.string()) }),
  },
} as const;

export interface ChatSocketEvents {
  /** To the sender's devices, once the message is stored. */
  'message.ack': StoredMessage;
  /** To everyone else in the conversation. */
  'message.new': StoredMessage;
  /** To the reader's devices, and to the senders of the messages that were read. */
  'message.read': { conversationId: string; memberId: string; position: number };
  /** The ids of members who connected or disconnected. */
  presence: { online: string[]; offline: string[] };
  /** Conversations, their members or their keys have changed. */
  'chat.changed': Record<string, never>;
  /** Another device has claimed this member's device link. */
  'chat.linked': Record<string, never>;
}
