import { use } from 'react';
import { useAction } from '@/components/ui';
import { ChatContext } from '@/contexts/ChatContext';
import { useNavigate } from '@/hooks/useNavigate';
import { useSend } from '@/hooks/useSend';
import type { InboxEntry } from '@/services/chat/inbox';

interface OpenChat {
  openDirect(memberId: string): Promise<void>;
  openEventGroup(eventId: string): Promise<void>;
  busy: boolean;
}

/** Finds or creates a conversation, then passes its id to `onOpen` or navigates to it. */
export function useOpenChat(onOpen?: (conversationId: string) => void): OpenChat {
  const send = useSend();
  const navigate = useNavigate();
  const chat = use(ChatContext);

  const { run, busy } = useAction(
    async (isMatch: (entry: InboxEntry) => boolean, fetchId: () => Promise<{ id: string }>) => {
      // The inbox is checked first, so that a known conversation also opens offline.
      const { id } = chat?.inbox.get().data?.entries.find(isMatch) ?? (await fetchId());
      if (onOpen) onOpen(id);
      else navigate('Conversation', { conversationId: id });
    },
  );

  return {
    busy,
    openDirect: (memberId) =>
      run(
        (entry) => entry.peerId === memberId,
        () => send('POST /conversations/direct', { body: { memberId } }, { quiet: true }),
      ),
    openEventGroup: (eventId) =>
      run(
        (entry) => entry.eventId === eventId,
        () => send('POST /conversations/event', { body: { eventId } }, { quiet: true }),
      ),
  };
}
