import type { AvailabilityWindow, WeeklyAvailability } from '@salver/core/rules/availability';
import {
  AVAILABILITY_PRESET_NAMES,
  AVAILABILITY_PRESETS,
  presetOf,
  setDayWindows,
} from '@salver/core/rules/profile';
import type { Weekday } from '@salver/core/rules/time';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChipGroup, Stack, useFormField, type FormFieldProps } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { DayHoursSheet } from './DayHoursSheet';
import { WeekList } from './WeekList';

export function WeeklyAvailabilityField<Values extends FieldValues>(
  props: FormFieldProps<Values>,
): ReactNode {
  const t = useText();
  const { value, onChange, error } = useFormField<WeeklyAvailability, Values>(props);
  const [editedDay, setEditedDay] = useState<Weekday>();
  const applyWindows = (days: Weekday[], windows: AvailabilityWindow[]): void =>
    onChange(setDayWindows(value, days, windows));
  return (
    <Stack>
      <ChipGroup
        label={t('people.availability.presetLabel')}
        hideLabel
        options={AVAILABILITY_PRESET_NAMES.map((name) => ({
          value: name,
          label: t(`people.availability.presets.${name}`),
        }))}
        value={presetOf(value)}
        onChange={(name) => onChange(AVAILABILITY_PRESETS[name])}
        error={error}
      />
      <WeekList availability={value} onDayPress={setEditedDay} />
      {editedDay !== undefined && (
        <DayHoursSheet
          day={editedDay}
          windows={value[editedDay] ?? []}
          onApply={applyWindows}
          onClose={() => setEditedDay(undefined)}
        />
      )}
    </Stack>
  );
}
