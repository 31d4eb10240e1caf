import type { ConversationInfo } from '@salver/core/api/routes/chatSchemas';
import { useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Dot, makeStyles } from '@/components/ui';
import { useChat } from '@/contexts/ChatContext';
import { useText } from '@/hooks/useText';

export function useIsMemberOnline(memberId: string | null): boolean {
  const { onlineMemberIds } = useChat();
  return useSyncExternalStore(
    onlineMemberIds.subscribe,
    () => memberId !== null && onlineMemberIds.get().has(memberId),
  );
}

interface MemberAvatarProps {
  memberId: string;
  name: string;
  size?: number;
}

/** Initials, with a presence dot while the member is online. */
export function MemberAvatar({ memberId, name, size }: MemberAvatarProps): ReactNode {
  const styles = useStyles();
  const t = useText();
  const isOnline = useIsMemberOnline(memberId);
  return (
    <View>
      <Avatar name={name} size={size} />
      {isOnline && (
        <View role="img" aria-label={t('chat.online')} style={styles.presence}>
          <Dot tone="green" size={10} />
        </View>
      )}
    </View>
  );
}

interface ConversationAvatarProps {
  conversation: ConversationInfo;
  size: number;
}

export function ConversationAvatar({ conversation, size }: ConversationAvatarProps): ReactNode {
  const { name, peerId, eventId } = conversation;
  if (peerId) return <MemberAvatar memberId={peerId} name={name} size={size} />;
  return <Avatar name={name} size={size} tone="green" icon={eventId ? 'calendar' : 'users'} />;
}

const useStyles = makeStyles(({ colors }) => ({
  presence: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    padding: 2,
    borderRadius: 7,
    backgroundColor: colors.card,
  },
}));
