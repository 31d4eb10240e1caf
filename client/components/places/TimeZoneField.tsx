import { unique } from '@salver/core/collections';
import { listTimeZones } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { FormSelect, type FormFieldProps } from '@/components/ui';

/** Selects an IANA time zone. The current value is the first option. */
export function TimeZoneField<Values extends FieldValues>(
  props: FormFieldProps<Values> & { label: string },
): ReactNode {
  const currentZone: string = useWatch({ control: props.control, name: props.name });
  const options = unique([currentZone, ...listTimeZones()]).map((zone) => ({
    value: zone,
    label: zone.replace(/_/g, ' '),
  }));
  return <FormSelect {...props} icon="globe" options={options} />;
}
