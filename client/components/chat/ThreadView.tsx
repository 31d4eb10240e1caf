import { MAX_UNREAD_COUNT, mustWaitForKey } from '@salver/core/rules/chat';
import { useMemo, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Banner,
  Button,
  EmptyState,
  makeStyles,
  ReadView,
  space,
  Stack,
  useLayout,
} from '@/components/ui';
import { OfflineBanner } from '@/components/ui/page/OfflineBanner';
import { useChat } from '@/contexts/ChatContext';
import { useMembership } from '@/contexts/MembershipContext';
import { useObservable } from '@/hooks/useObservable';
import { useText } from '@/hooks/useText';
import type { InboxEntry } from '@/services/chat/inbox';
import type { ChatMessage } from '@/services/chat/keyring';
import { Composer } from './Composer';
import { ConversationDetailsSheet } from './ConversationDetailsSheet';
import { MessageList } from './MessageList';
import { NewChatSheet } from './NewChatSheet';
import { ThreadHeader } from './ThreadHeader';
import { buildThreadRows } from './threadRows';
import { useQueuedMessages, useThread } from './useThread';

function findFirstUnreadId(
  messages: ChatMessage[],
  entry: InboxEntry | undefined,
  memberId: string,
): string | undefined {
  if (!entry?.lastMessage || entry.unreadCount === 0) return undefined;
  // A capped count does not tell where the unread messages start.
  if (entry.unreadCount >= MAX_UNREAD_COUNT) return undefined;
  const lastPosition = entry.lastMessage.position;
  const received = messages.filter(
    ({ senderId, position }) => senderId !== memberId && position <= lastPosition,
  );
  return received.at(-entry.unreadCount)?.id;
}

interface ThreadViewProps {
  conversationId: string;
  onOpen(conversationId: string): void;
  onClose(): void;
}

export function ThreadView({ conversationId, onOpen, onClose }: ThreadViewProps): ReactNode {
  const styles = useStyles();
  const t = useText();
  const isPhone = useLayout() === 'phone';
  const insets = useSafeAreaInsets();
  const { member } = useMembership();
  const chat = useChat();
  const read = useThread(conversationId);
  const queued = useQueuedMessages(conversationId);
  const pinnedKeys = useObservable(chat.keyPins);
  const [openSheet, setOpenSheet] = useState<'details' | 'newChat'>();
  // A snapshot from before the thread is marked as read. It also names an uncached thread offline.
  const [initialEntry] = useState(() =>
    chat.inbox.get().data?.entries.find(({ id }) => id === conversationId),
  );

  const { data, refusal } = read;
  const conversation = data?.conversation;
  const rows = useMemo(() => {
    const firstUnreadId = findFirstUnreadId(data?.messages ?? [], initialEntry, member.id);
    return buildThreadRows({ data, queued, pinnedKeys, member, firstUnreadId });
  }, [data, queued, pinnedKeys, member, initialEntry]);

  const info = conversation ?? initialEntry;
  const isUnavailable = refusal?.key === 'not_found' || refusal?.key === 'invalid';
  const isWaitingForKey =
    conversation && mustWaitForKey(member, conversation, conversation.key !== null);
  const hasLockedMessages = data?.messages.some(({ content }) => content === 'keyMissing');
  const canWrite = info && !isUnavailable && !conversation?.readOnly;

  function renderMessages(): ReactNode {
    if (isUnavailable) {
      return (
        <EmptyState
          icon="slash"
          title={t('chat.unavailableTitle')}
          message={t('chat.unavailableMessage')}
          action={{ label: t('common.close'), onPress: onClose }}
        />
      );
    }
    if (rows.length > 0) {
      return (
        <MessageList
          conversationId={conversationId}
          rows={rows}
          olderMessages={data?.olderMessages}
          isGroup={info?.type === 'group'}
        />
      );
    }
    return (
      <ReadView read={read}>
        {({ olderMessages }) => (
          <EmptyState
            icon="lock"
            title={t('chat.noMessages')}
            message={t(
              olderMessages === 'unreadable' ? 'chat.olderUnreadable' : 'chat.encryptedNote',
            )}
          />
        )}
      </ReadView>
    );
  }

  return (
    <KeyboardAvoidingView
      role={isPhone ? 'main' : 'region'}
      aria-label={t('chat.conversation')}
      behavior="padding"
      // The keyboard covers the bottom inset, so the footer's padding is subtracted.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.thread}
    >
      <ThreadHeader
        conversation={info}
        members={conversation?.members}
        onBack={isPhone ? onClose : undefined}
        onOpenDetails={() => setOpenSheet('details')}
      />
      {isPhone && (
        <OfflineBanner
          readAt={read.readAt}
          stale={Boolean(data && refusal)}
          style={styles.offline}
        />
      )}
      {isWaitingForKey && (
        <Stack gap={space.sm} style={styles.notice}>
          <Banner icon="clock" title={t('chat.waitingTitle')} message={t('chat.waitingMessage')} />
          <Button
            label={t('chat.messageOrganiser')}
            variant="secondary"
            compact
            onPress={() => setOpenSheet('newChat')}
          />
        </Stack>
      )}
      {hasLockedMessages && !isWaitingForKey && (
        <View style={styles.notice}>
          <Banner icon="clock" message={t('chat.waitingForHistory')} />
        </View>
      )}
      <View style={styles.messages}>{renderMessages()}</View>
      <View style={[canWrite && styles.composer, { paddingBottom: insets.bottom }]}>
        {canWrite && <Composer conversationId={conversationId} />}
        {conversation?.readOnly && (
          <View style={styles.notice}>
            <Banner tone="neutral" message={t('refusals.chat_not_allowed')} />
          </View>
        )}
      </View>
      {openSheet === 'details' && data && (
        <ConversationDetailsSheet
          thread={data}
          onOpen={onOpen}
          onLeft={onClose}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'newChat' && (
        <NewChatSheet onOpen={onOpen} onClose={() => setOpenSheet(undefined)} />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  thread: { flex: 1, backgroundColor: colors.page },
  offline: { paddingVertical: space.sm },
  notice: { paddingVertical: space.md, paddingHorizontal: space.lg },
  messages: { flex: 1, overflow: 'hidden' },
  composer: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
}));
