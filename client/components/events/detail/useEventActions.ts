import type { FullEvent } from '@salver/core/api/routes/events';
import { useAction, useConfirm, useToast, type Action } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

interface EventActions {
  /** Publishes a draft, or reopens a closed event. */
  publishEvent: Action;
  closeEvent: Action;
  deleteDraft: Action;
}

export function useEventActions(event: FullEvent): EventActions {
  const t = useText();
  const confirm = useConfirm();
  const navigate = useNavigate();
  const send = useSend();
  const toast = useToast();
  const params = { eventId: event.id };

  const publishEvent = useAction(async () => {
    await send('PUT /events/:eventId/status', { params, body: { status: 'published' } });
    toast(t('events.published'));
  });

  const closeEvent = useAction(async () => {
    const count = event.upcomingShifts;
    const isConfirmed = await confirm({
      title: t('events.detail.closeTitle'),
      message:
        count > 0 ? t('events.detail.closeCancels', { count }) : t('events.detail.closeMessage'),
      action: t('events.detail.close'),
      dismiss: t('events.keep'),
      danger: count > 0,
    });
    if (!isConfirmed) return;
    await send('PUT /events/:eventId/status', { params, body: { status: 'closed' } });
    toast(t('events.detail.closed'));
  });

  const deleteDraft = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('events.detail.deleteTitle'),
      message: t('events.detail.deleteMessage'),
      action: t('common.delete'),
      danger: true,
    });
    if (!isConfirmed) return;
    await send('DELETE /events/:eventId', { params });
    toast(t('events.detail.deleted'));
    navigate.back();
  });

  return { publishEvent, closeEvent, deleteDraft };
}
