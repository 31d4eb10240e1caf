import type { ConversationInfo, ConversationMember } from '@salver/core/api/routes/chatSchemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Icon,
  IconButton,
  joinParts,
  makeStyles,
  Row,
  size,
  space,
  Stack,
  Text,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { ConversationAvatar, useIsMemberOnline } from './ChatAvatar';

interface ThreadHeaderProps {
  conversation: ConversationInfo | undefined;
  /** Undefined until the thread has loaded. */
  members: ConversationMember[] | undefined;
  onBack?(): void;
  onOpenDetails(): void;
}

export function ThreadHeader({
  conversation,
  members,
  onBack,
  onOpenDetails,
}: ThreadHeaderProps): ReactNode {
  const styles = useStyles();
  const t = useText();
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const isPeerOnline = useIsMemberOnline(conversation?.peerId ?? null);

  function getSubtitle(): string {
    if (!conversation || !members) return '';
    const peer = members.find(({ id }) => id === conversation.peerId);
    if (peer) return joinParts(t(`common.roles.${peer.role}`), isPeerOnline && t('chat.online'));
    const eventDay = conversation.eventDate && format.date(conversation.eventDate, 'weekday');
    return joinParts(eventDay, t('chat.memberCount', { count: members.length }));
  }

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <Row gap={space.md} style={styles.row}>
        {onBack && (
          <View style={styles.back}>
            <IconButton
              icon="arrow-left"
              tone="text"
              variant="plain"
              label={t('common.back')}
              onPress={onBack}
            />
          </View>
        )}
        {conversation && <ConversationAvatar conversation={conversation} size={40} />}
        <Stack gap={0} grow>
          <Row gap={6}>
            <Text
              variant="section"
              heading={onBack ? 1 : 2}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {conversation?.name ?? t('chat.conversation')}
            </Text>
            <View accessible role="img" aria-label={t('chat.encrypted')}>
              <Icon name="lock" size={14} tone="green" />
            </View>
          </Row>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {getSubtitle()}
          </Text>
        </Stack>
        {members && (
          <IconButton
            icon="info"
            variant="plain"
            label={t('chat.details')}
            onPress={onOpenDetails}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  row: {
    minHeight: size.touch + 2 * space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  back: { marginHorizontal: -space.sm },
}));
