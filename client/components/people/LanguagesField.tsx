import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormMultiSelect } from '@/components/ui';
import type { ListFieldProps } from './SkillsField';
import { useSpokenLanguages } from './useSpokenLanguages';

export function LanguagesField<Values extends FieldValues>(
  props: ListFieldProps<Values>,
): ReactNode {
  return <FormMultiSelect {...props} icon="globe" options={useSpokenLanguages().options} />;
}
