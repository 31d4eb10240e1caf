import { MOST_CUSTOM_DAYS } from '@salver/core/rules/shiftPlan';
import { addDays } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Button, Card, FormDate, IconButton, Row, space } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { HeadcountField, HoursFields, type ShiftFieldProps } from './ScheduleFields';

export function CustomDaysFields({ control }: ShiftFieldProps): ReactNode {
  const t = useText();
  const { fields, append, remove } = useFieldArray({ control, name: 'days' });
  const lastDay = useWatch({ control, name: 'days' }).at(-1);

  function appendNextDay(): void {
    if (!lastDay) return;
    append({ ...lastDay, date: lastDay.date && addDays(lastDay.date, 1) }, { shouldFocus: false });
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id} label={t('events.shift.day', { number: index + 1 })} padding={space.md}>
          <FormDate
            control={control}
            name={`days.${index}.date`}
            label={t('common.date')}
            required
          />
          <HoursFields control={control} prefix={`days.${index}.`} />
          <Row justify="space-between" align="flex-end">
            <HeadcountField control={control} prefix={`days.${index}.`} />
            {fields.length > 1 && (
              <IconButton
                icon="trash-2"
                tone="red"
                variant="plain"
                label={t('events.shift.removeDay', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            )}
          </Row>
        </Card>
      ))}
      {fields.length < MOST_CUSTOM_DAYS && (
        <Button
          label={t('events.shift.addDay')}
          icon="plus"
          variant="secondary"
          compact
          onPress={appendNextDay}
        />
      )}
    </>
  );
}
