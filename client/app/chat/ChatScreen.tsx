import { useRoute } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { ConversationList } from '@/components/chat/ConversationList';
import { ThreadView } from '@/components/chat/ThreadView';
import { EmptyState, Loading, makeStyles, Screen, useLayout } from '@/components/ui';
import { ChatContext, useChat } from '@/contexts/ChatContext';
import { useNavigate } from '@/hooks/useNavigate';
import { useObservable } from '@/hooks/useObservable';
import { useParams, useSetParams } from '@/hooks/useParams';
import { useText } from '@/hooks/useText';

/** Serves both the Chat and the Conversation routes, which are one screen on wider layouts. */
export default function ChatScreen(): ReactNode {
  if (use(ChatContext)) return <ChatLayout />;
  return (
    <Screen>
      <Loading />
    </Screen>
  );
}

function ChatLayout(): ReactNode {
  const styles = useStyles();
  const t = useText();
  const layout = useLayout();
  const navigate = useNavigate();
  const setParams = useSetParams();
  const { conversationId } = useParams('Chat');
  const isTab = useRoute().name === 'Chat';
  const keyPair = useObservable(useChat().identity);

  if (keyPair === null) {
    return (
      <Screen>
        <EmptyState
          icon="lock"
          title={t('chat.devices.unlinkedTitle')}
          message={t('chat.devices.unlinkedMessage')}
          action={{ label: t('chat.devices.linkThis'), onPress: () => navigate('ChatDevices') }}
        />
      </Screen>
    );
  }

  function openConversation(id: string): void {
    if (layout === 'phone') navigate('Conversation', { conversationId: id });
    else setParams({ conversationId: id });
  }

  function closeConversation(): void {
    if (isTab) setParams({ conversationId: undefined });
    else navigate.back();
  }

  const list = <ConversationList selectedId={conversationId} onOpen={openConversation} />;
  const thread = conversationId ? (
    <ThreadView
      key={conversationId}
      conversationId={conversationId}
      onOpen={openConversation}
      onClose={closeConversation}
    />
  ) : null;

  if (layout === 'phone') return thread ?? list;
  return (
    <View style={styles.split}>
      <View style={[styles.list, layout === 'wide' && styles.wideList]}>{list}</View>
      {thread ?? (
        <View role="region" aria-label={t('chat.conversation')} style={styles.placeholder}>
          <EmptyState icon="lock" title={t('chat.chooseTitle')} message={t('chat.encryptedNote')} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  list: { width: 320, borderRightWidth: 1, borderColor: colors.hairline },
  wideList: { width: 380 },
  placeholder: { flex: 1 },
}));
