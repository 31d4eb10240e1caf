import { getFirstDate, movedBy } from '@salver/core/rules/shiftPlan';
import { addDays, daysBetween } from '@salver/core/rules/time';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { FormDate, Grid } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import type { EventFormValues } from './values';

/** Moves the unsaved shifts, and `endDate` unless it is pinned, by `dayOffset` days. */
function moveDependentDates(
  form: UseFormReturn<EventFormValues>,
  dayOffset: number,
  isEndDatePinned: boolean,
): void {
  const { startDate, endDate, shifts } = form.getValues();
  const endDateOffset = isEndDatePinned ? 0 : dayOffset;
  form.setValue('endDate', endDate ? addDays(endDate, endDateOffset) : startDate, {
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
  const [startDate, endDate, [firstPlan]] = useWatch({
    control,
    name: ['startDate', 'endDate', 'shifts'],
  });
  const previousStartDate = useRef(startDate);
  // A half-typed date can be valid too ("14/05/20"), so the first `startDate` may be years off. An
  // `endDate` that was entered before it must not follow it.
  const isEndDatePinned = useRef(false);

  useEffect(() => {
    if (!startDate || startDate === previousStartDate.current) return;
    if (!previousStartDate.current) isEndDatePinned.current = form.getValues('endDate') !== '';
    const dayOffset = daysBetween(previousStartDate.current || startDate, startDate);
    moveDependentDates(form, dayOffset, isEndDatePinned.current);
    previousStartDate.current = startDate;
  }, [form, startDate]);

  useEffect(() => {
    if (!firstPlan || previousStartDate.current) return;
    form.setValue('startDate', getFirstDate(firstPlan), { shouldValidate: true });
  }, [form, firstPlan]);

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
