import { unique } from '@salver/core/collections';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { FormMultiSelect, type FormFieldProps } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';

export interface ListFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  label: string;
  hint?: string;
  placeholder?: string;
}

/** Names from the agency's list of skills, to which an organiser can add on the spot. */
export function SkillsField<Values extends FieldValues>(props: ListFieldProps<Values>): ReactNode {
  const send = useSend();
  const canCreate = useCan('organise');
  const listed = useRead('GET /skills').data ?? [];
  const chosen: string[] = useWatch({ control: props.control, name: props.name }) ?? [];
  const names = unique([...listed.map(({ name }) => name), ...chosen]);
  const create = async (name: string): Promise<string> =>
    (await send('POST /skills', { body: { name } })).name;
  return (
    <FormMultiSelect
      {...props}
      icon="award"
      options={names.map((name) => ({ value: name, label: name }))}
      onCreate={canCreate ? create : undefined}
    />
  );
}
