import { navigationRef } from '@/app/navigation/navigationRef';
import { useToast } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { useText } from '@/hooks/useText';
import type { Chat } from '@/services/chat/createChat';

const CHAT_ROUTES = ['Chat', 'Conversation'];

/** Outside the chat screens, announces a conversation's first unread message, without its text. */
export function useNewMessageToast(chat: Chat | null): void {
  const t = useText();
  const toast = useToast();
  const navigate = useNavigate();
  useSocketEvent('message.new', ({ conversationId, senderName }) => {
    const entry = chat?.inbox.get().data?.entries.find(({ id }) => id === conversationId);
    const isInChat = CHAT_ROUTES.includes(navigationRef.getCurrentRoute()?.name ?? '');
    if (isInChat || entry?.unreadCount || !navigate.canOpen('Conversation')) return;
    toast(t('chat.newMessageFrom', { name: senderName }), {
      tone: 'blue',
      title: entry?.type === 'group' ? entry.name : undefined,
      action: {
        label: t('common.open'),
        onPress: () => navigate('Conversation', { conversationId }),
      },
    });
  });
}
