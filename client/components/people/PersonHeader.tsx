import type { Person } from '@salver/core/api/routes/people';
import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { PersonalInviteSheet } from '@/components/access/PersonalInviteSheet';
import { useOpenChat } from '@/components/chat/useOpenChat';
import {
  Avatar,
  Badge,
  Button,
  ButtonBar,
  Card,
  InfoLine,
  joinParts,
  Row,
  space,
  Stack,
  Text,
  useAction,
} from '@/components/ui';
import { useCan, useMembership } from '@/contexts/MembershipContext';
import { useText } from '@/hooks/useText';
import { MemberBadge } from './MemberBadge';

export function PersonHeader({ person }: { person: Person }): ReactNode {
  const t = useText();
  const chat = useOpenChat();
  const isSelf = useMembership().member.id === person.id;
  const isActive = person.state === 'active';
  const canInvite = useCan('manage') && isActive && !person.signedIn;
  const canMessage = !isSelf && isActive && person.signedIn;
  const canCall = !isSelf && person.phone !== '';
  const [isInviting, setIsInviting] = useState(false);
  const call = useAction(() => openURL(`tel:${person.phone.replace(/\s/g, '')}`));
  const isEmailUnconfirmed = person.email !== null && !person.emailVerified;

  return (
    <Card>
      <Row gap={space.lg}>
        <Avatar name={person.name} size={64} />
        <Stack gap={6} grow>
          <Text variant="header" heading={2}>
            {person.name}
          </Text>
          <Row wrap>
            <Badge label={t(`common.roles.${person.role}`)} tone="blue" />
            <MemberBadge member={person} />
          </Row>
        </Stack>
      </Row>
      <Stack gap={space.xs}>
        {person.phone !== '' && <InfoLine icon="phone">{person.phone}</InfoLine>}
        <InfoLine icon="mail" tone={person.emailVerified ? undefined : 'amber'}>
          {joinParts(
            person.email ?? t('people.team.noEmail'),
            isEmailUnconfirmed && t('people.team.unconfirmedEmail'),
          )}
        </InfoLine>
      </Stack>
      {(canInvite || canMessage || canCall) && (
        <ButtonBar>
          {canInvite && (
            <Button
              label={t('people.team.invite')}
              icon="send"
              compact
              onPress={() => setIsInviting(true)}
            />
          )}
          {canMessage && (
            <Button
              label={t('people.person.message')}
              icon="message-circle"
              variant="tinted"
              compact
              busy={chat.busy}
              onPress={() => chat.openDirect(person.id)}
            />
          )}
          {canCall && (
            <Button
              label={t('people.person.call')}
              icon="phone"
              variant="tinted"
              tone="green"
              compact
              onPress={call.run}
            />
          )}
        </ButtonBar>
      )}
      {isInviting && (
        <PersonalInviteSheet
          memberId={person.id}
          name={person.name}
          onClose={() => setIsInviting(false)}
        />
      )}
    </Card>
  );
}
