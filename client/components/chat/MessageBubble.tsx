import { Refusal } from '@salver/core/api/refusal';
import { MINUTE } from '@salver/core/rules/time';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  Icon,
  joinParts,
  makeStyles,
  radius,
  Row,
  space,
  Stack,
  Text,
  useAction,
  useTheme,
  type IconName,
} from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useText } from '@/hooks/useText';
import type { QueueItem } from '@/services/queue/items';
import { MessageText } from './MessageText';
import type { MessageItem, SendStatus } from './threadRows';
import type { MessageTime } from './useMessageTime';

const AVATAR_SIZE = 32;
/** A message that was queued for longer than this also shows when it was written. */
const DELAY_THRESHOLD = 5 * MINUTE;

const STATUS_ICONS: Record<SendStatus, IconName> = {
  pending: 'clock',
  failed: 'alert-circle',
  sent: 'check',
  read: 'check-circle',
};

interface MessageBubbleProps {
  message: MessageItem;
  time: MessageTime;
  isGroup: boolean;
  startsBlock: boolean;
}

export function MessageBubble(props: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={props.startsBlock ? styles.blockStart : styles.blockContinuation}>
      {props.message.status ? <OwnMessage {...props} /> : <ReceivedMessage {...props} />}
    </View>
  );
}

function OwnMessage({ message, time }: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  const t = useText();
  const { colors } = useTheme();
  const { queueItem, readBy } = message;
  return (
    <Stack gap={space.xs} align="flex-end">
      <LinearGradient
        colors={[colors.indigo, colors.indigoEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.bubble, styles.own]}
      >
        <BubbleContent message={message} time={time} />
      </LinearGradient>
      {readBy && readBy.count > 0 && (
        <Text variant="caption" tone="muted">
          {t('chat.readBy', readBy)}
        </Text>
      )}
      {queueItem && <SendFailure item={queueItem} />}
    </Stack>
  );
}

function ReceivedMessage({ message, time, isGroup, startsBlock }: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap={2}>
      {isGroup && startsBlock && (
        <Text variant="caption" weight="600" tone="soft" numberOfLines={1} style={styles.sender}>
          {message.senderName}
        </Text>
      )}
      <Row align="flex-start">
        {isGroup && (
          <View style={styles.avatar}>
            {startsBlock && <Avatar name={message.senderName} size={AVATAR_SIZE} />}
          </View>
        )}
        <View style={[styles.bubble, styles.received]}>
          <BubbleContent message={message} time={time} />
        </View>
      </Row>
    </Stack>
  );
}

function BubbleContent({ message, time }: Pick<MessageBubbleProps, 'message' | 'time'>): ReactNode {
  const styles = useStyles();
  const t = useText();
  const { content, status, at } = message;
  const isReadable = typeof content !== 'string';
  const isDelayed = isReadable && at - content.writtenAt > DELAY_THRESHOLD;
  const writtenNote =
    isDelayed && t('chat.writtenAt', { time: time.formatCompact(content.writtenAt) });
  return (
    <>
      {isReadable ? (
        <MessageText text={content.text} isOwn={status !== undefined} />
      ) : (
        <Text tone={status ? 'white' : 'muted'} style={styles.unreadable}>
          {t(`chat.unreadable.${content}`)}
        </Text>
      )}
      <Row gap={space.xs} style={styles.meta}>
        <Text variant="caption" tone={status ? 'white' : 'muted'} tabular>
          {joinParts(writtenNote, time.formatTime(at))}
        </Text>
        {status && (
          <View accessible role="img" aria-label={t(`chat.status.${status}`)}>
            <Icon name={STATUS_ICONS[status]} size={13} tone="white" />
          </View>
        )}
      </Row>
    </>
  );
}

function SendFailure({ item }: { item: QueueItem<'message'> }): ReactNode {
  const t = useText();
  const getRefusalText = useRefusalText();
  const { queue } = useServices();
  const retry = useAction(() => queue.retry(item));
  const discard = useAction(() => queue.discard(item));
  if (!item.refusal) return null;
  return (
    <>
      <Text role="alert" variant="caption" tone="red" align="right">
        {`${t('chat.status.failed')}. ${getRefusalText(new Refusal(item.refusal.key, item.refusal.facts))}`}
      </Text>
      <Row>
        <Button
          label={t('common.discard')}
          variant="text"
          tone="red"
          compact
          onPress={discard.run}
        />
        <Button
          label={t('common.retry')}
          icon="refresh-cw"
          variant="tinted"
          compact
          onPress={retry.run}
        />
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  blockStart: { paddingTop: space.md },
  blockContinuation: { paddingTop: space.xs },
  bubble: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: space.sm,
    maxWidth: '75%',
    paddingVertical: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.chip,
  },
  own: { borderBottomRightRadius: 4, backgroundColor: colors.indigo },
  received: {
    borderTopLeftRadius: 4,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  sender: { marginLeft: AVATAR_SIZE + space.md },
  avatar: { width: AVATAR_SIZE },
  unreadable: { fontStyle: 'italic' },
  meta: { marginLeft: 'auto' },
}));
