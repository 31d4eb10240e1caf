import type { TeamFilter } from '@salver/core/api/routes/people';
import { TEAM_PAGE } from '@salver/core/rules/profile';
import { useState, type ReactNode } from 'react';
import { TeamFilters } from '@/components/people/TeamFilters';
import { TeamList } from '@/components/people/TeamList';
import { useTeam } from '@/components/people/useTeam';
import {
  Banner,
  Button,
  EmptyState,
  Menu,
  MenuRow,
  ReadView,
  Row,
  Screen,
  Text,
  useAction,
} from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useNavigate } from '@/hooks/useNavigate';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';
import { saveFile } from '@/services/saveFile';

const DEFAULT_FILTER: TeamFilter = { state: 'active' };

const isDefaultFilter = ({ state, ...criteria }: TeamFilter): boolean =>
  state === DEFAULT_FILTER.state && !Object.values(criteria).some(Boolean);

export default function TeamScreen(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const isManager = useCan('manage');
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const { read, loadMore } = useTeam(filter);

  return (
    <Screen
      fill
      read={read}
      toolbar={<TeamFilters filter={filter} onChange={setFilter} />}
      actions={
        isManager && (
          <Button
            variant="text"
            compact
            label={t('people.team.invite')}
            onPress={() => navigate('Invites')}
          />
        )
      }
      fab={isManager && { label: t('people.person.add'), onPress: () => navigate('NewPerson') }}
    >
      <ReadView read={read}>
        {({ members, total }) => (
          <TeamList
            members={members}
            onEndReached={loadMore}
            header={
              <>
                {isManager && filter.state !== 'leaving' && (
                  <DeletionRequestsBanner onShow={() => setFilter({ state: 'leaving' })} />
                )}
                {isManager && total === 1 && isDefaultFilter(filter) && <GettingStartedMenu />}
                <Row wrap>
                  <Text variant="label" tone="muted" aria-live="polite" grow>
                    {t('people.team.count', { count: total })}
                  </Text>
                  {isManager && <TransferButtons filter={filter} />}
                </Row>
              </>
            }
            footer={
              members.length === TEAM_PAGE.most &&
              total > members.length && (
                <Text tone="muted" align="center">
                  {t('people.team.truncated', { count: members.length })}
                </Text>
              )
            }
            empty={
              <EmptyState
                icon="users"
                title={t('common.noMatches')}
                message={t('people.team.noMatches')}
                action={{
                  label: t('people.team.clearFilters'),
                  onPress: () => setFilter(DEFAULT_FILTER),
                }}
              />
            }
          />
        )}
      </ReadView>
    </Screen>
  );
}

function TransferButtons({ filter }: { filter: TeamFilter }): ReactNode {
  const t = useText();
  const send = useSend();
  const navigate = useNavigate();
  const exportTeam = useAction(async () =>
    saveFile(await send('GET /members/export', { query: filter }, { quiet: true })),
  );
  return (
    <>
      <Button
        label={t('people.team.import')}
        icon="upload"
        variant="secondary"
        compact
        onPress={() => navigate('StaffImport')}
      />
      <Button
        label={t('people.team.export')}
        icon="download"
        variant="secondary"
        compact
        busy={exportTeam.busy}
        onPress={exportTeam.run}
      />
    </>
  );
}

function DeletionRequestsBanner({ onShow }: { onShow(): void }): ReactNode {
  const t = useText();
  const read = useRead(
    'GET /members',
    { query: { state: 'leaving', limit: 1 } },
    { throttleMs: 1000 },
  );
  const count = read.data?.total ?? 0;
  if (count === 0) return null;
  return (
    <Banner
      tone="amber"
      message={t('people.team.deletionRequests', { count })}
      action={{ label: t('people.team.show'), onPress: onShow }}
    />
  );
}

function GettingStartedMenu(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  return (
    <Menu title={t('people.team.getStarted')}>
      <MenuRow
        title={t('staffImport.title')}
        hint={t('people.team.importHint')}
        icon="upload"
        tone="green"
        onPress={() => navigate('StaffImport')}
      />
      <MenuRow
        title={t('people.team.inviteLink')}
        hint={t('people.team.inviteLinkHint')}
        icon="send"
        tone="blue"
        onPress={() => navigate('Invites')}
      />
    </Menu>
  );
}
