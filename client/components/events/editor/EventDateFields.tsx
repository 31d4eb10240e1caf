import { movedBy } from '@salver/core/rules/shiftPlan';
import { addDays, daysBetween, isSupportedDate } from '@salver/core/rules/time';
import { useEffect, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { FormDate, Grid } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import type { EventFormValues } from './values';

/** Subscribes to `startDate`, and moves `endDate` and the unsaved shifts by the same number of days. */
function followStartDate(form: UseFormReturn<EventFormValues>): () => void {
  let previousDate = form.getValues('startDate');
  return form.subscribe({
    name: 'startDate',
    formState: { values: true },
    callback({ values: { startDate, endDate, shifts } }) {
      if (startDate === previousDate || !isSupportedDate(startDate)) return;
      const dayOffset = previousDate ? daysBetween(previousDate, startDate) : 0;
      previousDate = startDate;
      form.setValue('endDate', endDate ? addDays(endDate, dayOffset) : startDate, {
        shouldValidate: true,
      });
      form.setValue(
        'shifts',
        shifts.map((plan) => movedBy(plan, dayOffset)),
      );
    },
  });
}

export function EventDateFields({ form }: { form: UseFormReturn<EventFormValues> }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { control } = form;
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  useEffect(() => followStartDate(form), [form]);
  return (
    <Grid>
      <FormDate
        control={control}
        name="startDate"
        label={t('events.editor.startDate')}
        hint={startDate && format.date(startDate, 'long')}
        required
      />
      <FormDate
        control={control}
        name="endDate"
        label={t('events.editor.endDate')}
        hint={endDate && format.date(endDate, 'long')}
        min={startDate}
        required
      />
    </Grid>
  );
}
