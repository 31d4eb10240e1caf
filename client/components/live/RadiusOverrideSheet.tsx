import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormText, Sheet, Text, useSubmit, useToast } from '@/components/ui';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

interface RadiusOverrideSheetProps {
  assignmentId: string;
  name: string;
  onClose(): void;
}

export function RadiusOverrideSheet({
  assignmentId,
  name,
  onClose,
}: RadiusOverrideSheetProps): ReactNode {
  const t = useText();
  const send = useSend();
  const toast = useToast();
  const form = useForm({ defaultValues: { reason: '' } });
  const submit = useSubmit(form, async (body) => {
    await send('PUT /assignments/:assignmentId/radius-override', {
      params: { assignmentId },
      body,
    });
    toast(t('live.override.saved', { name }));
    onClose();
  });

  return (
    <Sheet
      narrow
      title={t('live.override.title')}
      dirty={submit.dirty}
      onClose={onClose}
      footer={<Button label={t('live.override.action')} busy={submit.busy} onPress={submit.run} />}
    >
      <Text tone="soft">{t('live.override.message', { name })}</Text>
      <FormText
        control={form.control}
        name="reason"
        label={t('common.reason')}
        required
        autoFocus
      />
    </Sheet>
  );
}
