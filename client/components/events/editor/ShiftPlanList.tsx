import type { ShiftPlan } from '@salver/core/rules/shiftPlan';
import { useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Button, Section, useToast } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';
import { useZoneNote } from '@/hooks/useZoneNote';
import { PlanPreview } from '../shiftForm/PlanPreview';
import { ShiftPlanSheet } from '../shiftForm/ShiftPlanSheet';
import { getNewShiftValues, getPlanValues } from '../shiftForm/values';
import { ShiftPlanCard } from './ShiftPlanCard';
import type { EventFormValues } from './values';

interface ShiftPlanListProps {
  form: UseFormReturn<EventFormValues>;
  savedShiftCount: number;
}

/** The shifts that saving the event will add, with a preview of the result. */
export function ShiftPlanList({ form, savedShiftCount }: ShiftPlanListProps): ReactNode {
  const t = useText();
  const toast = useToast();
  const today = useToday();
  const getZoneNote = useZoneNote();
  const [plans, from, to, venue] = useWatch({
    control: form.control,
    name: ['shifts', 'startDate', 'endDate', 'venue'],
  });
  // An index of `plans.length` opens the sheet for a new plan.
  const [openIndex, setOpenIndex] = useState<number>();

  function splicePlans(index: number, deleteCount: number, ...insertedPlans: ShiftPlan[]): void {
    const nextPlans = [...form.getValues('shifts')];
    nextPlans.splice(index, deleteCount, ...insertedPlans);
    form.setValue('shifts', nextPlans, { shouldDirty: true });
  }

  function removePlan(plan: ShiftPlan, index: number): void {
    splicePlans(index, 1);
    toast(t('events.editor.planRemoved'), {
      action: { label: t('events.editor.undo'), onPress: () => splicePlans(index, 0, plan) },
    });
  }

  function renderSheet(index: number): ReactNode {
    const plan = plans[index];
    return (
      <ShiftPlanSheet
        title={t(plan ? 'events.shift.edit' : 'events.shift.new')}
        subtitle={venue ? getZoneNote(venue.timeZone, from || today) : undefined}
        submitLabel={t(plan ? 'common.apply' : 'common.add')}
        defaultValues={
          plan ? getPlanValues(plan, { from, to }) : getNewShiftValues({ from, to }, plans.at(-1))
        }
        onSubmit={(submittedPlan) => splicePlans(index, 1, submittedPlan)}
        onClose={() => setOpenIndex(undefined)}
      />
    );
  }

  return (
    <Section
      title={t('events.shifts')}
      hint={
        savedShiftCount > 0
          ? t('events.editor.savedShifts', { count: savedShiftCount })
          : t('events.editor.shiftsHint')
      }
    >
      {plans.map((plan, index) => (
        <ShiftPlanCard
          key={index}
          plan={plan}
          onEdit={() => setOpenIndex(index)}
          onRemove={() => removePlan(plan, index)}
        />
      ))}
      <Button
        label={t('events.addShift')}
        icon="plus"
        variant="secondary"
        onPress={() => setOpenIndex(plans.length)}
      />
      <PlanPreview schedules={plans} />
      {openIndex !== undefined && renderSheet(openIndex)}
    </Section>
  );
}
