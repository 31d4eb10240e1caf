import type { ObstacleCounts } from '@salver/core/api/routes/offers';
import type { Obstacle } from '@salver/core/rules/eligibility';
import type { ReactNode } from 'react';
import { EmptyState, Menu, MenuRow, Stack, Text } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';

interface NoCandidatesProps {
  excluded: ObstacleCounts;
  onShow(obstacle: Obstacle): void;
}

/** The empty state of the ranking, with the number of workers excluded by each obstacle. */
export function NoCandidates({ excluded, onShow }: NoCandidatesProps): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  if (excluded.length === 0) {
    const invite = { label: t('shifts.inviteWorkers'), onPress: () => navigate('Invites') };
    return (
      <EmptyState
        icon="users"
        title={t('shifts.nobodyElse')}
        message={t('shifts.nobodyElseHint')}
        action={navigate.canOpen('Invites') ? invite : undefined}
      />
    );
  }
  return (
    <Stack gap={0}>
      <EmptyState
        icon="user-x"
        title={t('shifts.nobodyEligible')}
        message={t('shifts.nobodyEligibleHint')}
      />
      <Menu>
        {excluded.map(({ obstacle, count }) => (
          <MenuRow
            key={obstacle}
            title={t(`shifts.obstacle.${obstacle}`)}
            trailing={<Text tone="muted">{t('shifts.workers', { count })}</Text>}
            onPress={() => onShow(obstacle)}
          />
        ))}
      </Menu>
    </Stack>
  );
}
