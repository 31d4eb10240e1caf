import type { Home } from '@salver/core/api/routes/people';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { PlacePicker } from '@/components/places/PlacePicker';
import { useFormField, type FormFieldProps } from '@/components/ui';

/** A member's own home, set by town search, device position or map pin. */
export function HomeField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  const { value, onChange, error } = useFormField<Home | null, Values>(props);
  return (
    <PlacePicker
      purpose="home"
      value={value && { ...value, label: value.area }}
      onChange={({ lat, lng, area }) => onChange({ lat, lng, area })}
      error={error}
    />
  );
}
