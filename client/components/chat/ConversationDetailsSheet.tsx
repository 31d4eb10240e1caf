import type { ConversationMember } from '@salver/core/api/routes/chatSchemas';
import { canMessageDirectly } from '@salver/core/rules/chat';
import { useState, type ReactNode } from 'react';
import {
  Badge,
  Button,
  InfoLine,
  joinParts,
  List,
  MenuRow,
  Row,
  Sheet,
  space,
  Stack,
  useAction,
  useConfirm,
} from '@/components/ui';
import { useChat } from '@/contexts/ChatContext';
import { useCan, useMembership } from '@/contexts/MembershipContext';
import { useNavigate } from '@/hooks/useNavigate';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import type { ThreadData } from '@/services/chat/thread';
import { MemberAvatar } from './ChatAvatar';
import { GroupFormSheet } from './GroupFormSheet';
import { useOpenChat } from './useOpenChat';

interface ConversationDetailsSheetProps {
  thread: ThreadData;
  onOpen(conversationId: string): void;
  /** Called after the user has left or deleted the group. */
  onLeft(): void;
  onClose(): void;
}

export function ConversationDetailsSheet({
  thread: { conversation, messages },
  onOpen,
  onLeft,
  onClose,
}: ConversationDetailsSheetProps): ReactNode {
  const t = useText();
  const send = useSend();
  const confirm = useConfirm();
  const navigate = useNavigate();
  const chat = useChat();
  const { member } = useMembership();
  const isOrganiser = useCan('organise');
  const [isEditing, setIsEditing] = useState(false);
  const { id: conversationId, name, type, eventId, peerId, members } = conversation;
  const params = { conversationId };
  const isCustomGroup = type === 'group' && !eventId;
  const lastOwnMessage = messages.findLast(({ senderId }) => senderId === member.id);

  const { openDirect } = useOpenChat((directId) => {
    onClose();
    onOpen(directId);
  });

  const leaveGroup = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('chat.leaveQuestion', { name }),
      message: t('chat.leaveWarning'),
      action: t('chat.leaveGroup'),
      danger: true,
    });
    if (!isConfirmed) return;
    await send('POST /conversations/:conversationId/leave', { params });
    onLeft();
  });

  const deleteGroup = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('chat.deleteQuestion', { name }),
      message: t('chat.deleteWarning'),
      action: t('chat.deleteGroup'),
      danger: true,
    });
    if (!isConfirmed) return;
    await send('DELETE /conversations/:conversationId', { params });
    onLeft();
  });

  function handleSaved(): void {
    setIsEditing(false);
    void chat.sync();
  }

  function renderFooter(): ReactNode {
    if (!isOrganiser) return null;
    if (eventId) {
      return (
        <Button
          label={t('chat.openEvent')}
          variant="secondary"
          onPress={() => navigate('Event', { eventId })}
        />
      );
    }
    if (peerId) {
      return (
        <Button
          label={t('chat.openProfile')}
          variant="secondary"
          onPress={() => navigate('Person', { memberId: peerId })}
        />
      );
    }
    return <Button label={t('chat.editGroup')} icon="edit-2" onPress={() => setIsEditing(true)} />;
  }

  function renderMember(other: ConversationMember): ReactNode {
    const isSelf = other.id === member.id;
    const hasRead = !isSelf && lastOwnMessage && other.readPosition >= lastOwnMessage.position;
    const canMessage =
      type === 'group' && !isSelf && canMessageDirectly(member, { ...other, active: true });
    return (
      <MenuRow
        leading={<MemberAvatar memberId={other.id} name={other.name} />}
        title={other.name}
        hint={joinParts(t(`common.roles.${other.role}`), isSelf && t('chat.you'))}
        trailing={hasRead && <Badge label={t('chat.status.read')} tone="green" icon="check" />}
        onPress={canMessage ? () => openDirect(other.id) : undefined}
      />
    );
  }

  const header = (
    <Stack gap={space.sm}>
      <InfoLine icon="lock">{t('chat.encryptedNote')}</InfoLine>
      {eventId ? <InfoLine icon="calendar">{t('chat.eventGroupNote')}</InfoLine> : null}
      {lastOwnMessage && <InfoLine icon="check-circle">{t('chat.readNote')}</InfoLine>}
      {isCustomGroup && (
        <Row>
          <Button
            label={t('chat.leaveGroup')}
            icon="log-out"
            variant="secondary"
            compact
            grow
            onPress={leaveGroup.run}
            busy={leaveGroup.busy}
          />
          {isOrganiser && (
            <Button
              label={t('chat.deleteGroup')}
              icon="trash-2"
              variant="tinted"
              tone="red"
              compact
              grow
              onPress={deleteGroup.run}
              busy={deleteGroup.busy}
            />
          )}
        </Row>
      )}
    </Stack>
  );

  return (
    <Sheet
      fill
      title={name}
      subtitle={type === 'group' ? t('chat.memberCount', { count: members.length }) : undefined}
      footer={renderFooter()}
      onClose={onClose}
    >
      <List
        divided
        header={header}
        items={members}
        keyOf={({ id }) => id}
        renderItem={renderMember}
      />
      {isEditing && (
        <GroupFormSheet
          group={conversation}
          onSaved={handleSaved}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Sheet>
  );
}
