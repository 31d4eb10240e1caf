import type { ReactNode } from 'react';
import { EventDetail } from '@/components/events/detail/EventDetail';
import { IconButton, ReadView, Screen, useLayout } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useParams } from '@/hooks/useParams';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

export default function EventScreen(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const { eventId } = useParams('Event');
  const read = useRead('GET /events/:eventId', { params: { eventId } });
  // A phone's header is too narrow for a name, so there `EventDetail` shows it instead.
  const headerEvent = useLayout() === 'phone' ? undefined : read.data;
  const editButton = read.data && read.data.status !== 'closed' && (
    <IconButton
      icon="edit-2"
      label={t('events.edit')}
      onPress={() => navigate('EditEvent', { eventId })}
    />
  );
  return (
    <Screen
      title={headerEvent?.name}
      subtitle={headerEvent?.clientName ?? undefined}
      read={read}
      actions={editButton}
    >
      <ReadView read={read}>{(event) => <EventDetail key={event.id} event={event} />}</ReadView>
    </Screen>
  );
}
