import { Refusal } from '@salver/core/api/refusal';
import type { Membership } from '@salver/core/api/routes/me';
import type { UntypedCall } from '../ApiClient';
import type { ChatScope, ChatServices } from './ChatScope';
import { createChat, type Chat } from './createChat';
import { isRefusal } from './isRefusal';

export interface Chats {
  byAgencyId: ReadonlyMap<string, Chat>;
  stop(): void;
}

/** Starts a chat for each active membership of the signed-in account, whichever agency is shown. */
export function startChats(services: ChatServices, memberships: readonly Membership[]): Chats {
  const { api, session, queue } = services;
  const accountId = session.get()?.accountId;
  const byAgencyId = new Map<string, Chat>();
  let isStopped = false;
  const isRunning = (): boolean => !isStopped && session.get()?.accountId === accountId;

  for (const { member, agency } of memberships) {
    if (!member.active) continue;
    const agencyId = agency.id;
    const callRoute: UntypedCall = async (route, request) => {
      if (!isRunning()) throw new Refusal('unauthenticated');
      return (api.call as UntypedCall)(route, request, { agencyId });
    };
    const call = callRoute as ChatScope['call'];
    byAgencyId.set(agencyId, createChat({ ...services, agencyId, member, isRunning, call }));
  }

  const unregisterSender = queue.register('message', {
    async send(item) {
      const chat = byAgencyId.get(item.agencyId);
      if (!chat) throw new Refusal('forbidden');
      try {
        await chat.sendQueuedMessage(item);
      } catch (error) {
        if (!isRefusal(error, 'chat_key_pending')) throw error;
        // The queue treats a Refusal as final, but retries after any other error.
        throw new Error(`No key yet for conversation ${item.payload.conversationId}`);
      }
    },
  });

  return {
    byAgencyId,
    stop() {
      isStopped = true;
      unregisterSender();
      for (const chat of byAgencyId.values()) chat.stop();
    },
  };
}
