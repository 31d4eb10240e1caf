import { MOST_PEOPLE_ON_A_SHIFT, usualMinutes } from '@salver/core/rules/shiftPlan';
import { WEEK } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { FormMultiChips, FormStepper, FormTime, joinParts, Row, space } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import type { ShiftFormValues } from './values';

export interface ShiftFieldProps {
  control: Control<ShiftFormValues>;
}

interface DayFieldProps extends ShiftFieldProps {
  /** The path of a custom day. By default the field belongs to the shift itself. */
  prefix?: '' | `days.${number}.`;
}

export function HoursFields({ control, prefix = '' }: DayFieldProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const startName = `${prefix}start` as const;
  const endName = `${prefix}end` as const;
  const [start, end] = useWatch({ control, name: [startName, endName] });
  const duration =
    start && end
      ? joinParts(
          format.hours(usualMinutes({ start, end }) / 60),
          end < start && t('events.shift.nextDay'),
        )
      : undefined;
  return (
    <Row gap={space.md} align="flex-start">
      <FormTime control={control} name={startName} label={t('events.shift.start')} required grow />
      <FormTime
        control={control}
        name={endName}
        label={t('events.shift.end')}
        hint={duration}
        required
        grow
      />
    </Row>
  );
}

export function HeadcountField({ control, prefix = '' }: DayFieldProps): ReactNode {
  const t = useText();
  return (
    <FormStepper
      control={control}
      name={`${prefix}headcount`}
      label={t('events.shift.headcount')}
      min={1}
      max={MOST_PEOPLE_ON_A_SHIFT}
    />
  );
}

export function WeekdaysField({ control }: ShiftFieldProps): ReactNode {
  const t = useText();
  const format = useFormat();
  return (
    <FormMultiChips
      control={control}
      name="weekdays"
      label={t('events.shift.weekdays')}
      options={WEEK.map((weekday) => ({ value: weekday, label: format.weekday(weekday) }))}
      required
    />
  );
}
