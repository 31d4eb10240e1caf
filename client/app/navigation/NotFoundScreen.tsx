import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';
import { ScreenFrame } from './ScreenFrame';

export function NotFoundScreen(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  return (
    <ScreenFrame title="shell.notFoundTitle">
      <Screen>
        <EmptyState
          icon="compass"
          title={t('shell.nothingHere')}
          message={t('shell.notFoundMessage')}
          action={{ label: t('shell.goHome'), onPress: navigate.back }}
        />
      </Screen>
    </ScreenFrame>
  );
}
