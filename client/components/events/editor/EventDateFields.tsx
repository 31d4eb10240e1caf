import { movedBy } from '@salver/core/rules/shiftPlan';
import { addDays, daysBetween, type LocalDate } from '@salver/core/rules/time';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { FormDate, Grid } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import type { EventFormValues } from './values';

/** Moves `endDate` and the unsaved shifts by as many days as `startDate` has moved. */
function moveDependentDates(
  form: UseFormReturn<EventFormValues>,
  previousStartDate: LocalDate,
): void {
  const { startDate, endDate, shifts } = form.getValues();
  const dayOffset = previousStartDate ? daysBetween(previousStartDate, startDate) : 0;
  form.setValue('endDate', endDate ? addDays(endDate, dayOffset) : startDate, {
    shouldValidate: true,
  });
  form.setValue(
    'shifts',
    shifts.map((plan) => movedBy(plan, dayOffset)),
  );
}

export function EventDateFields({ form }: { form: UseFormReturn<EventFormValues> }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { control } = form;
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const previousStartDate = useRef(startDate);

  useEffect(() => {
    if (!startDate || startDate === previousStartDate.current) return;
    moveDependentDates(form, previousStartDate.current);
    previousStartDate.current = startDate;
  }, [form, startDate]);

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
