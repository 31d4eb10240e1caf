import { invalidField } from '@salver/core/api/refusal';
import type { AvailabilityWindow } from '@salver/core/rules/availability';
import {
  ALL_DAY,
  EVENING,
  hasDuration,
  hasValidStart,
  isAllDay,
  PROFILE_LIMITS,
} from '@salver/core/rules/profile';
import { WEEK, type Weekday } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import {
  Button,
  FormChips,
  FormMultiChips,
  FormTime,
  Row,
  Sheet,
  space,
  Stack,
  useSubmit,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';

const MODES = ['unavailable', 'allDay', 'hours'] as const;
type Mode = (typeof MODES)[number];

function getMode(windows: AvailabilityWindow[]): Mode {
  if (windows.length === 0) return 'unavailable';
  return windows.some(isAllDay) ? 'allDay' : 'hours';
}

/** The sheet closes before the week is sent, so it reports these errors itself. */
function validateWindow(range: AvailabilityWindow, index: number): void {
  if (!hasValidStart(range)) throw invalidField(`windows.${index}.from`, 'bad_time');
  if (!hasDuration(range)) throw invalidField(`windows.${index}.to`, 'empty_window');
}

const endsNextDay = (range?: AvailabilityWindow): boolean =>
  range !== undefined && range.to !== '' && range.to < range.from;

interface DayHoursSheetProps {
  day: Weekday;
  windows: AvailabilityWindow[];
  onApply(days: Weekday[], windows: AvailabilityWindow[]): void;
  onClose(): void;
}

export function DayHoursSheet({ day, windows, onApply, onClose }: DayHoursSheetProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const initialMode = getMode(windows);
  const form = useForm({
    defaultValues: {
      mode: initialMode,
      windows: initialMode === 'hours' ? windows : [EVENING],
      days: [day],
    },
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'windows' });
  const [mode, editedWindows] = useWatch({ control, name: ['mode', 'windows'] });

  const apply = useSubmit(form, (values) => {
    const windowsByMode = { unavailable: [], allDay: [ALL_DAY], hours: values.windows };
    windowsByMode[values.mode].forEach(validateWindow);
    onApply(values.days, windowsByMode[values.mode]);
    onClose();
  });

  return (
    <Sheet
      title={t('people.availability.title')}
      subtitle={format.weekday(day, 'long')}
      onClose={onClose}
      dirty={apply.dirty}
      footer={<Button label={t('common.apply')} onPress={apply.run} />}
    >
      <FormChips
        control={control}
        name="mode"
        label={t('people.availability.title')}
        hideLabel
        options={MODES.map((value) => ({ value, label: t(`people.availability.modes.${value}`) }))}
      />
      {mode === 'hours' &&
        fields.map((field, index) => (
          <Stack key={field.id} gap={space.xs}>
            <Row gap={space.md} align="flex-start">
              <FormTime
                control={control}
                name={`windows.${index}.from`}
                label={t('common.from')}
                required
                grow
              />
              <FormTime
                control={control}
                name={`windows.${index}.to`}
                label={t('common.to')}
                hint={
                  endsNextDay(editedWindows[index]) ? t('people.availability.nextDay') : undefined
                }
                required
                grow
              />
            </Row>
            {fields.length > 1 && (
              <Button
                label={t('people.availability.removeWindow')}
                variant="text"
                tone="red"
                compact
                onPress={() => remove(index)}
              />
            )}
          </Stack>
        ))}
      {mode === 'hours' && fields.length < PROFILE_LIMITS.windowsPerDay && (
        <Button
          label={t('people.availability.addWindow')}
          icon="plus"
          variant="secondary"
          compact
          onPress={() => append({ from: '', to: '' })}
        />
      )}
      <FormMultiChips
        control={control}
        name="days"
        label={t('people.availability.applyTo')}
        options={WEEK.map((value) => ({ value, label: format.weekday(value) }))}
        required
      />
    </Sheet>
  );
}
