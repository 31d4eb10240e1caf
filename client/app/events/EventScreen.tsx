import type { ReactNode } from 'react';
import { EventDetail } from '@/components/events/detail/EventDetail';
import { IconButton, ReadView, Screen } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useParams } from '@/hooks/useParams';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

export default function EventScreen(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const { eventId } = useParams('Event');
  const read = useRead('GET /events/:eventId', { params: { eventId } });
  const editButton = read.data && read.data.status !== 'closed' && (
    <IconButton
      icon="edit-2"
      label={t('events.edit')}
      onPress={() => navigate('EditEvent', { eventId })}
    />
  );
  return (
    <Screen read={read} actions={editButton}>
      <ReadView read={read}>{(event) => <EventDetail key={event.id} event={event} />}</ReadView>
    </Screen>
  );
}
