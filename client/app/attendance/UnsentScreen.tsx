import { Refusal } from '@salver/core/api/refusal';
import type { ReactNode } from 'react';
import { UnsentCard } from '@/components/attendance/UnsentCard';
import { Banner, Button, EmptyState, InfoLine, List, Screen, useAction } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useQueue, useUnsent } from '@/hooks/useQueue';
import { useText } from '@/hooks/useText';
import { stuckIds } from '@/services/queue/items';

export default function UnsentScreen(): ReactNode {
  const t = useText();
  const { queue, connection } = useServices();
  const items = useUnsent();
  const pingCount = useQueue('ping').length;
  const blockedIds = stuckIds(items);
  const canSend = items.length > blockedIds.size || pingCount > 0;
  const send = useAction(async () => {
    await queue.flush();
    if (!connection.get()) throw new Refusal('offline');
  });

  return (
    <Screen
      fill
      width="form"
      footer={
        canSend && (
          <Button
            label={t('attendance.unsent.sendNow')}
            icon="upload-cloud"
            busy={send.busy}
            onPress={send.run}
          />
        )
      }
    >
      <List
        items={items}
        keyOf={(item) => item.id}
        renderItem={(item) => <UnsentCard item={item} isBlocked={blockedIds.has(item.id)} />}
        header={canSend && <Banner icon="shield" message={t('attendance.unsent.explanation')} />}
        footer={
          pingCount > 0 && (
            <InfoLine icon="map-pin">{t('attendance.unsent.pings', { count: pingCount })}</InfoLine>
          )
        }
        empty={
          pingCount === 0 && (
            <EmptyState
              icon="check-circle"
              tone="green"
              title={t('attendance.unsent.emptyTitle')}
              message={t('attendance.unsent.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
