import type { FullEvent } from '@salver/core/api/routes/events';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';
import { useEventActions } from './useEventActions';

/** The event's next step: publish it, staff it or reopen it. */
export function EventMainButton({ event }: { event: FullEvent }): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const { run, busy } = useEventActions(event).publishEvent;
  if (event.status === 'draft')
    return <Button label={t('events.publish')} icon="send" onPress={run} busy={busy} />;
  if (event.status === 'closed') {
    return (
      <Button
        label={t('events.detail.reopen')}
        icon="unlock"
        variant="secondary"
        onPress={run}
        busy={busy}
      />
    );
  }
  if (!event.hasOpenSlots) return null;
  return (
    <Button
      label={t('events.detail.staff')}
      icon="zap"
      onPress={() => navigate('Planner', { eventId: event.id })}
    />
  );
}
