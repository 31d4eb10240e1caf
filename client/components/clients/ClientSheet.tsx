import type { Client } from '@salver/core/api/routes/venues';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormText, Sheet, useSubmit } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

interface ClientSheetProps {
  /** The client to edit. Without it, the sheet creates a client and opens its screen. */
  client?: Client;
  onClose(): void;
}

export function ClientSheet({ client, onClose }: ClientSheetProps): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const send = useSend();
  const { name = '', contact = '', notes = '' } = client ?? {};
  const form = useForm({ defaultValues: { name, contact, notes } });
  const { control } = form;

  const save = useSubmit(form, async (body) => {
    if (client) {
      await send('PUT /clients/:clientId', { params: { clientId: client.id }, body });
    } else {
      const { id } = await send('POST /clients', { body });
      navigate('Client', { clientId: id });
    }
    onClose();
  });

  return (
    <Sheet
      title={t(client ? 'events.client.edit' : 'events.client.new')}
      onClose={onClose}
      dirty={save.dirty}
      footer={<Button label={t('common.save')} onPress={save.run} busy={save.busy} />}
    >
      <FormText control={control} name="name" label={t('common.name')} icon="briefcase" required />
      <FormText
        control={control}
        name="contact"
        label={t('events.client.contact')}
        hint={t('events.client.contactHint')}
        icon="user"
      />
      <FormText control={control} name="notes" label={t('events.briefing.notes')} multiline />
    </Sheet>
  );
}
