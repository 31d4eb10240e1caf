import { toInstant } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { CountBadge, makeStyles, Row, space, Stack, Tap, Text } from '@/components/ui';
import { useChat } from '@/contexts/ChatContext';
import { useMembership } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import type { InboxEntry } from '@/services/chat/inbox';
import { ConversationAvatar } from './ChatAvatar';
import type { MessageTime } from './useMessageTime';
import { useQueuedMessages } from './useThread';

const MAX_PREVIEW_LENGTH = 120;

interface ConversationRowProps {
  entry: InboxEntry;
  time: MessageTime;
  isSelected: boolean;
  onPress(): void;
}

export function ConversationRow({
  entry,
  time,
  isSelected,
  onPress,
}: ConversationRowProps): ReactNode {
  const styles = useStyles();
  const t = useText();
  const format = useFormat();
  const { member } = useMembership();
  const chat = useChat();
  const queued = useQueuedMessages(entry.id);
  const failed = queued.find(({ refusal }) => refusal);
  const { name, eventDate, lastMessage, unreadCount } = entry;
  const isUnread = unreadCount > 0;

  function getPreview(): string {
    const pending = queued.at(-1);
    if (failed) return `${t('chat.status.failed')}: ${failed.payload.text}`;
    if (pending) return `${t('chat.status.pending')}: ${pending.payload.text}`;
    if (!lastMessage) return t('chat.noMessages');
    const { content, senderId, senderName } = lastMessage;
    if (typeof content === 'string') return t(`chat.unreadable.${content}`);
    if (senderId === member.id) return `${t('chat.you')}: ${content.text}`;
    if (entry.type === 'direct') return content.text;
    return `${senderName.split(' ')[0]}: ${content.text}`;
  }

  const preview = getPreview().slice(0, MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ');
  const eventDay = eventDate && format.date(eventDate, 'weekday');
  const timestamp = lastMessage && time.formatCompact(toInstant(lastMessage.sentAt));
  const unreadLabel = isUnread && t('chat.unreadCount', { count: unreadCount });
  const previewTone = isUnread || isSelected ? 'soft' : 'muted';

  return (
    <Tap
      label={[name, eventDay, unreadLabel, preview, timestamp].filter(Boolean).join(', ')}
      aria-current={isSelected}
      // The request then overlaps the navigation.
      onPressIn={() => void chat.getThread(entry.id).reloadIfStale(lastMessage?.position ?? 0)}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <ConversationAvatar conversation={entry} size={56} />
      <Stack gap={2} grow>
        <Row>
          <Text variant="title" weight={isUnread ? '700' : '600'} numberOfLines={1} grow>
            {name}
          </Text>
          <Text variant="caption" tone={isUnread ? 'blue' : previewTone} tabular>
            {timestamp}
          </Text>
        </Row>
        {eventDay ? (
          <Text variant="caption" weight="500" tone="green">
            {eventDay}
          </Text>
        ) : null}
        <Row>
          <Text
            tone={failed ? 'red' : previewTone}
            weight={isUnread ? '500' : '400'}
            numberOfLines={1}
            grow
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} quiet />
        </Row>
      </Stack>
    </Tap>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: space.gutter,
    borderLeftWidth: 4,
    borderColor: 'transparent',
    outlineOffset: -3,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.card },
}));
