import type { FullEvent } from '@salver/core/api/routes/events';
import { addDays, daysBetween } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button, FormDate, FormText, Sheet, Text, useSubmit, useToast } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNavigate } from '@/hooks/useNavigate';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

interface CopyFormValues {
  name: string;
  startDate: string;
}

export function CopyEventSheet({
  event,
  onClose,
}: {
  event: FullEvent;
  onClose(): void;
}): ReactNode {
  const t = useText();
  const format = useFormat();
  const navigate = useNavigate();
  const send = useSend();
  const toast = useToast();
  const form = useForm<CopyFormValues>({ defaultValues: { name: event.name, startDate: '' } });
  const { control } = form;
  const startDate = useWatch({ control, name: 'startDate' });
  const endDate = startDate && addDays(startDate, daysBetween(event.startDate, event.endDate));

  async function copyEvent(values: CopyFormValues, draft: boolean): Promise<void> {
    const copy = await send('POST /events/:eventId/copy', {
      params: { eventId: event.id },
      body: { ...values, draft },
    });
    toast(t('events.copy.done'));
    onClose();
    navigate.replace('Event', { eventId: copy.id });
  }
  const save = useSubmit(form, (values) => copyEvent(values, false));
  const saveDraft = useSubmit(form, (values) => copyEvent(values, true));

  const buttons = (
    <>
      <Button
        label={t('events.saveDraft')}
        variant="secondary"
        onPress={saveDraft.run}
        busy={saveDraft.busy}
        disabled={save.busy}
      />
      <Button
        label={t('common.save')}
        onPress={save.run}
        busy={save.busy}
        disabled={saveDraft.busy}
      />
    </>
  );
  return (
    <Sheet
      title={t('events.copy.title')}
      onClose={onClose}
      dirty={save.dirty && saveDraft.dirty}
      footer={buttons}
    >
      <Text tone="soft">{t('events.copy.hint')}</Text>
      <FormText control={control} name="name" label={t('events.editor.name')} required />
      <FormDate
        control={control}
        name="startDate"
        label={t('events.editor.startDate')}
        hint={
          startDate &&
          t('events.copy.dates', { dates: format.dateRange({ from: startDate, to: endDate }) })
        }
        required
      />
    </Sheet>
  );
}
