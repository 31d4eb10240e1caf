import { use, useEffect, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useChat } from '@/contexts/ChatContext';
import { InViewContext } from '@/contexts/InViewContext';
import { useObservable } from '@/hooks/useObservable';
import { useQueue } from '@/hooks/useQueue';
import type { SyncedState } from '@/services/chat/syncedStore';
import type { ThreadData } from '@/services/chat/thread';
import type { QueueItem } from '@/services/queue/items';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isAppInForeground = (): boolean => AppState.currentState !== 'background';

/** Keeps a thread current, and marks its messages as read while the user can see them. */
export function useThread(conversationId: string): SyncedState<ThreadData> {
  const chat = useChat();
  const thread = chat.getThread(conversationId);
  const state = useObservable(thread);
  const isInView = use(InViewContext);
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  const lastMessage = state.data?.messages.at(-1);
  const readPosition = lastMessage?.content === 'keyMissing' ? undefined : lastMessage?.position;

  useEffect(() => thread.watch(), [thread]);

  useEffect(() => {
    if (!isInView || !isInForeground || !readPosition) return;
    void chat.inbox.markRead(conversationId, readPosition);
  }, [chat, conversationId, isInView, isInForeground, readPosition]);

  return state;
}

/** Returns the conversation's pending and failed messages, in order. */
export function useQueuedMessages(conversationId: string): QueueItem<'message'>[] {
  const items = useQueue('message');
  return useMemo(
    () => items.filter(({ payload }) => payload.conversationId === conversationId),
    [items, conversationId],
  );
}
