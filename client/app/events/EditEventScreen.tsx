import type { ReactNode } from 'react';
import { EventEditor } from '@/components/events/editor/EventEditor';
import {
  getSavedEventValues,
  toEventDetails,
  type EventFormValues,
} from '@/components/events/editor/values';
import { ReadView, Screen, useToast } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useParams } from '@/hooks/useParams';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

export default function EditEventScreen(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const send = useSend();
  const toast = useToast();
  const { eventId } = useParams('EditEvent');
  // The form must not start from the offline cache, or saving would restore outdated values.
  const read = useRead(
    'GET /events/:eventId',
    { params: { eventId } },
    { keep: 'never', throttleMs: Infinity },
  );
  const event = read.data;

  async function updateEvent(
    values: EventFormValues,
    { draft }: { draft: boolean },
  ): Promise<void> {
    const publish = !draft && event?.status === 'draft';
    await send('PUT /events/:eventId', {
      params: { eventId },
      body: { ...toEventDetails(values), moveShifts: values.moveShifts, publish },
    });
    toast(t(publish ? 'events.published' : 'common.saved'));
    navigate.backTo('Event', { eventId });
  }

  if (event)
    return (
      <EventEditor event={event} defaultValues={getSavedEventValues(event)} onSave={updateEvent} />
    );
  return (
    <Screen width="form">
      <ReadView read={read}>{() => null}</ReadView>
    </Screen>
  );
}
