import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormSelect, type FormFieldProps } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

/** Selects or creates a client. The value is the client's id, or '' for none. */
export function ClientField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  const t = useText();
  const send = useSend();
  const read = useRead('GET /clients');
  const clientOptions = (read.data?.clients ?? []).map(({ id, name }) => ({
    value: id,
    label: name,
  }));

  async function createClient(name: string): Promise<string> {
    const client = await send('POST /clients', { body: { name } });
    await read.reload();
    return client.id;
  }

  return (
    <FormSelect
      {...props}
      label={t('common.client')}
      icon="briefcase"
      options={[{ value: '', label: t('events.editor.noClient') }, ...clientOptions]}
      onCreate={createClient}
    />
  );
}
