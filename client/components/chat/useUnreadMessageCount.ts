import { sumOf } from '@salver/core/collections';
import { use, useSyncExternalStore } from 'react';
import { ChatContext } from '@/contexts/ChatContext';

const subscribeToNothing = (): (() => void) => () => undefined;

export function useUnreadMessageCount(): number {
  const inbox = use(ChatContext)?.inbox;
  return useSyncExternalStore(inbox?.subscribe ?? subscribeToNothing, () =>
    sumOf(inbox?.get().data?.entries ?? [], ({ unreadCount }) => unreadCount),
  );
}
