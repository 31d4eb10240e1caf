import type { Invite } from '@salver/core/api/routes/invites';
import { writeInviteCode } from '@salver/core/rules/invites';
import { useState, type ReactNode } from 'react';
import { AUDIENCE_ICONS, getAudience } from '@/components/access/inviteAudience';
import { InviteSheet } from '@/components/access/InviteSheet';
import { NewInviteSheet } from '@/components/access/NewInviteSheet';
import { UninvitedBanner } from '@/components/access/UninvitedBanner';
import {
  Badge,
  Card,
  EmptyState,
  InfoLine,
  List,
  ReadView,
  Row,
  Screen,
  space,
  Text,
} from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useListLimit } from '@/hooks/useListLimit';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

export default function InvitesScreen(): ReactNode {
  const t = useText();
  const format = useFormat();
  const { timeZone } = useMembership().agency;
  const { limit, loadMore } = useListLimit();
  const read = useRead('GET /invites', { query: { limit } }, { holdPrevious: true });
  const [isCreating, setIsCreating] = useState(false);
  const [selected, setSelected] = useState<Invite>();

  const getTitle = (invite: Invite): string =>
    invite.memberName ?? t(`access.invites.audiences.${getAudience(invite)}`);

  const renderInvite = (invite: Invite): ReactNode => (
    <Card
      stripe={invite.memberId ? 'violet' : 'blue'}
      gap={space.sm}
      grow
      onPress={() => setSelected(invite)}
    >
      <Row>
        <Text variant="title" grow>
          {getTitle(invite)}
        </Text>
        <Badge label={writeInviteCode(invite.code)} />
      </Row>
      {invite.maxUses > 1 && (
        <InfoLine icon={AUDIENCE_ICONS.team}>
          {t('access.invites.uses', { uses: invite.uses, maxUses: invite.maxUses })}
        </InfoLine>
      )}
      {invite.sentTo !== null && (
        <InfoLine icon="mail">{t('access.invites.sentTo', { email: invite.sentTo })}</InfoLine>
      )}
      <InfoLine icon="clock">
        {t('access.invites.expires', { date: format.dateTime(invite.expiresAt, timeZone) })}
      </InfoLine>
    </Card>
  );

  return (
    <Screen
      fill
      width="form"
      read={read}
      fab={{ label: t('access.invites.new'), onPress: () => setIsCreating(true) }}
    >
      <ReadView read={read}>
        {({ invites, more, uninvited }) => (
          <List
            items={invites}
            keyOf={({ id }) => id}
            renderItem={renderInvite}
            onEndReached={more ? () => loadMore(invites.length) : undefined}
            header={uninvited > 0 && <UninvitedBanner count={uninvited} />}
            empty={
              <EmptyState
                icon="user-plus"
                title={t('access.invites.emptyTitle')}
                message={t('access.invites.emptyMessage')}
                action={{
                  label: t('access.invites.emptyAction'),
                  onPress: () => setIsCreating(true),
                }}
              />
            }
          />
        )}
      </ReadView>
      {isCreating && (
        <NewInviteSheet onCreated={setSelected} onClose={() => setIsCreating(false)} />
      )}
      {selected && (
        <InviteSheet
          title={getTitle(selected)}
          invite={selected}
          onClose={() => setSelected(undefined)}
        />
      )}
    </Screen>
  );
}
