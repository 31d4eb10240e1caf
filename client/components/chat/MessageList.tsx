import type { MessagePage } from '@salver/core/api/routes/chatSchemas';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { Button, IconButton, makeStyles, space, useAction } from '@/components/ui';
import { useChat } from '@/contexts/ChatContext';
import { useOnline } from '@/hooks/useOnline';
import { useText } from '@/hooks/useText';
import { MessageBubble } from './MessageBubble';
import { DayDivider, ThreadNote, UnreadDivider } from './ThreadDividers';
import type { ThreadRow } from './threadRows';
import { useMessageTime } from './useMessageTime';

/** Within this distance of the end, the list follows new messages. */
const FOLLOW_DISTANCE = 160;
const SCROLL_BEHAVIOUR = { startRenderingFromBottom: true };

interface MessageListProps {
  conversationId: string;
  rows: ThreadRow[];
  olderMessages: MessagePage['olderMessages'] | undefined;
  isGroup: boolean;
}

export function MessageList({
  conversationId,
  rows,
  olderMessages,
  isGroup,
}: MessageListProps): ReactNode {
  const styles = useStyles();
  const t = useText();
  const time = useMessageTime();
  const isOnline = useOnline();
  const thread = useChat().getThread(conversationId);
  const loadOlder = useAction(() => thread.loadOlderMessages());
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const previousOffset = useRef(0);
  const [firstUnreadIndex] = useState(() => rows.findIndex((row) => row.startsUnread));
  const opensAtUnread = firstUnreadIndex >= 0;
  const [isFollowing, setIsFollowing] = useState(!opensAtUnread);

  const scrollToEnd = useCallback(() => void listRef.current?.scrollToEnd({ animated: false }), []);

  // Sending a message returns to the end from anywhere in the history.
  const lastRow = rows.at(-1);
  const lastQueuedId = lastRow?.type === 'message' ? lastRow.queueItem?.id : undefined;
  useEffect(() => {
    if (lastQueuedId) scrollToEnd();
  }, [lastQueuedId, scrollToEnd]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // Only scrolling up stops following. A tall new message also increases the distance.
    if (distanceToEnd < FOLLOW_DISTANCE) setIsFollowing(true);
    else if (contentOffset.y < previousOffset.current) setIsFollowing(false);
    previousOffset.current = contentOffset.y;
  }

  /** A thread that fits the viewport emits no scroll event, and is already at its end. */
  function handleLoad(): void {
    const list = listRef.current;
    if (!list) return;
    const overflow = list.getChildContainerDimensions().height - list.getWindowSize().height;
    if (overflow < FOLLOW_DISTANCE) setIsFollowing(true);
  }

  /** Runs when a message is added, and when the keyboard or the composer resizes the list. */
  function handleResize(): void {
    if (isFollowing) scrollToEnd();
  }

  const renderItem = useCallback(
    ({ item: row }: { item: ThreadRow }) => (
      <View>
        {row.startsDay && <DayDivider label={time.formatDay(row.at)} />}
        {row.startsUnread && <UnreadDivider />}
        {row.type === 'keyChange' ? (
          <ThreadNote icon="key" text={t('chat.keyChanged', { name: row.memberName })} />
        ) : (
          <MessageBubble
            message={row}
            time={time}
            isGroup={isGroup}
            startsBlock={row.startsBlock}
          />
        )}
      </View>
    ),
    [t, time, isGroup],
  );

  const header = (
    <View style={styles.header}>
      {olderMessages === 'available' && (
        <Button
          label={t('chat.loadOlder')}
          variant="text"
          compact
          onPress={loadOlder.run}
          busy={loadOlder.busy}
        />
      )}
      {olderMessages === 'unreadable' && (
        <ThreadNote icon="lock" text={t('chat.olderUnreadable')} />
      )}
      {olderMessages === 'none' && <ThreadNote icon="lock" text={t('chat.encryptedNote')} />}
    </View>
  );

  return (
    <View role="log" aria-label={t('chat.messages')} style={styles.list} onLayout={handleResize}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderItem}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={SCROLL_BEHAVIOUR}
        onStartReached={isOnline && !isFollowing ? () => void loadOlder.run() : undefined}
        onStartReachedThreshold={1}
        initialScrollIndex={opensAtUnread ? firstUnreadIndex : undefined}
        onLoad={handleLoad}
        onScroll={handleScroll}
        onContentSizeChange={handleResize}
        keyboardShouldPersistTaps="handled"
        // react-native-web would also dismiss the keyboard on a programmatic scroll.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
      {!isFollowing && (
        <View style={styles.jump}>
          <IconButton
            icon="chevrons-down"
            variant="raised"
            label={t('chat.jumpToLatest')}
            onPress={scrollToEnd}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  list: { flex: 1 },
  header: { paddingTop: space.sm },
  content: { paddingHorizontal: space.lg, paddingBottom: space.md },
  jump: { position: 'absolute', right: space.lg, bottom: space.md },
}));
