import type { DeletionRequest } from '@salver/core/api/routes/privacy';
import type { ReactNode } from 'react';
import { Banner, Card, Text } from '@/components/ui';
import { useText, type TextKey } from '@/hooks/useText';
import { useAgencyDate } from './useAgencyDate';

function getStatusKey({ due, closesAgency }: DeletionRequest): TextKey {
  if (due) return 'privacy.deletion.dueMessage';
  return closesAgency ? 'privacy.closure.pendingMessage' : 'privacy.deletion.pendingMessage';
}

/** The status of a pending request. `children` are the viewer's actions. */
export function DeletionRequestCard({
  request,
  children,
}: {
  request: DeletionRequest;
  children: ReactNode;
}): ReactNode {
  const t = useText();
  const formatDate = useAgencyDate();
  return (
    <Card stripe="red">
      <Text variant="title">
        {t('privacy.deletion.pendingTitle', { date: formatDate(request.requestedAt) })}
      </Text>
      <Text tone="soft">{t(getStatusKey(request), { date: formatDate(request.deadlineAt) })}</Text>
      {request.wagesOwed && <Banner tone="amber" message={t('privacy.deletion.wagesOwed')} />}
      {children}
    </Card>
  );
}
