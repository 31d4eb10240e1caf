import { isSupportedDate } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { EventEditor } from '@/components/events/editor/EventEditor';
import {
  getNewEventValues,
  toEventDetails,
  type EventFormValues,
} from '@/components/events/editor/values';
import { useToast } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useParams } from '@/hooks/useParams';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

export default function NewEventScreen(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const send = useSend();
  const toast = useToast();
  const { date, clientId = '' } = useParams('NewEvent');

  async function createEvent(
    values: EventFormValues,
    { draft }: { draft: boolean },
  ): Promise<void> {
    const { id } = await send('POST /events', { body: { ...toEventDetails(values), draft } });
    toast(t(draft ? 'events.draftSaved' : 'events.published'));
    navigate.replace('Event', { eventId: id });
  }

  return (
    <EventEditor
      defaultValues={getNewEventValues(isSupportedDate(date) ? date : '', clientId)}
      onSave={createEvent}
    />
  );
}
