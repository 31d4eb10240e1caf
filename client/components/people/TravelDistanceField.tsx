import { TRAVEL_PRESETS_KM } from '@salver/core/rules/profile';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChipGroup, IntegerField, Stack, useFormField, type FormFieldProps } from '@/components/ui';
import { useText } from '@/hooks/useText';

export function TravelDistanceField<Values extends FieldValues>(
  props: FormFieldProps<Values>,
): ReactNode {
  const t = useText();
  const { value, onChange, error, focusRef } = useFormField<number | null, Values>({
    ...props,
    required: true,
  });
  const [isCustomSelected, setIsCustomSelected] = useState(false);
  const isCustom = isCustomSelected || !TRAVEL_PRESETS_KM.some((km) => km === value);

  function selectOption(option: number | 'custom'): void {
    setIsCustomSelected(option === 'custom');
    if (option !== 'custom') onChange(option);
  }

  function setCustomDistance(km: number | null): void {
    setIsCustomSelected(true);
    onChange(km);
  }

  return (
    <Stack>
      <ChipGroup<number | 'custom'>
        label={t('people.fields.travel')}
        hint={t('people.fields.travelHint')}
        options={[
          ...TRAVEL_PRESETS_KM.map((km) => ({ value: km, label: t('people.fields.km', { km }) })),
          { value: 'custom', label: t('people.fields.otherDistance') },
        ]}
        value={isCustom ? 'custom' : value}
        onChange={selectOption}
      />
      {isCustom && (
        <IntegerField
          ref={focusRef}
          label={t('people.fields.distance')}
          suffix="km"
          value={value}
          onChange={setCustomDistance}
          error={error}
        />
      )}
    </Stack>
  );
}
