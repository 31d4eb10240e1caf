import type { ShiftPreset } from '@salver/core/api/routes/events';
import type { ShiftPlan } from '@salver/core/rules/shiftPlan';
import { useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Button, Section, useToast } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';
import { useZoneNote } from '@/hooks/useZoneNote';
import { PlanPreview } from '../shiftForm/PlanPreview';
import { ShiftPlanSheet } from '../shiftForm/ShiftPlanSheet';
import {
  createPresetPlan,
  getNewShiftValues,
  getPlanValues,
  type ShiftFormValues,
} from '../shiftForm/values';
import { ShiftPlanCard } from './ShiftPlanCard';
import { ShiftPresetChips } from './ShiftPresetChips';
import type { EventFormValues } from './values';

interface ShiftPlanListProps {
  form: UseFormReturn<EventFormValues>;
  savedShiftCount: number;
}

interface OpenSheet {
  /** The index of the edited plan, or `plans.length` for a new one. */
  index: number;
  defaultValues: ShiftFormValues;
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
  const [openSheet, setOpenSheet] = useState<OpenSheet>();
  const lastPlan = plans.at(-1);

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

  function openNewPlan(values?: Partial<ShiftFormValues>): void {
    const defaultValues = { ...getNewShiftValues({ from, to }, lastPlan), ...values };
    setOpenSheet({ index: plans.length, defaultValues });
  }

  /** The first plan needs its times, and a custom one a headcount per day, so both open the sheet. */
  function addPresetPlan(preset: ShiftPreset): void {
    if (lastPlan && lastPlan.pattern !== 'custom') {
      splicePlans(plans.length, 0, createPresetPlan(preset, lastPlan));
    } else {
      openNewPlan({ jobTitleId: preset.jobTitleId, requiredSkills: preset.requiredSkills });
    }
  }

  function renderSheet({ index, defaultValues }: OpenSheet): ReactNode {
    const plan = plans[index];
    return (
      <ShiftPlanSheet
        title={t(plan ? 'events.shift.edit' : 'events.shift.new')}
        subtitle={venue ? getZoneNote(venue.timeZone, from || today) : undefined}
        submitLabel={t(plan ? 'common.apply' : 'common.add')}
        defaultValues={defaultValues}
        onSubmit={(submittedPlan) => splicePlans(index, 1, submittedPlan)}
        onClose={() => setOpenSheet(undefined)}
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
          onChange={(changedPlan) => splicePlans(index, 1, changedPlan)}
          onEdit={() => setOpenSheet({ index, defaultValues: getPlanValues(plan, { from, to }) })}
          onRemove={() => removePlan(plan, index)}
        />
      ))}
      <ShiftPresetChips onSelect={addPresetPlan} />
      <Button
        label={t('events.addShift')}
        icon="plus"
        variant="secondary"
        onPress={() => openNewPlan()}
      />
      <PlanPreview schedules={plans} />
      {openSheet && renderSheet(openSheet)}
    </Section>
  );
}
