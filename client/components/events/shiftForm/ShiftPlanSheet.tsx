import { Refusal } from '@salver/core/api/refusal';
import {
  planProblems,
  SHIFT_PATTERNS,
  type ShiftPattern,
  type ShiftPlan,
} from '@salver/core/rules/shiftPlan';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { JobTitleField } from '@/components/payroll/JobTitleField';
import { Button, FormDate, Grid, Segments, Sheet, useSubmit } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { CustomDaysFields } from './CustomDaysFields';
import { PlanPreview } from './PlanPreview';
import { HeadcountField, HoursFields, WeekdaysField } from './ScheduleFields';
import { TermsFields } from './TermsFields';
import { toShiftPlan, type ShiftFormValues } from './values';

interface ShiftPlanSheetProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  defaultValues: ShiftFormValues;
  onSubmit(plan: ShiftPlan): unknown;
  onClose(): void;
}

/** Maps a request path such as `shifts.0.end` to the form's `end`. */
const toFieldName = (path: string): string => path.replace(/^shifts\.\d+\./, '');

const hasOptionalTerms = (values: ShiftFormValues): boolean =>
  values.optionalSkills.length > 0 || values.unpaidBreakMin !== null || values.hourlyRate !== null;

/** The form for shifts that do not exist yet: fixed, recurring or custom per day. */
export function ShiftPlanSheet({
  title,
  subtitle,
  submitLabel,
  defaultValues,
  onSubmit,
  onClose,
}: ShiftPlanSheetProps): ReactNode {
  const t = useText();
  const form = useForm<ShiftFormValues>({ defaultValues });
  const { control } = form;
  const plan = useWatch({ control, compute: toShiftPlan });

  const submit = useSubmit(
    form,
    async (values) => {
      const submittedPlan = toShiftPlan(values);
      const problems = planProblems(submittedPlan);
      if (Object.keys(problems).length > 0) throw new Refusal('invalid', {}, problems);
      await onSubmit(submittedPlan);
      onClose();
    },
    toFieldName,
  );

  function setPattern(pattern: ShiftPattern): void {
    const { days, date, start, end, headcount } = form.getValues();
    if (pattern === 'custom' && days.length === 0) {
      form.setValue('days', [{ date, start, end, headcount }]);
    }
    form.setValue('pattern', pattern, { shouldDirty: true });
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      dirty={submit.dirty}
      footer={<Button label={submitLabel} onPress={submit.run} busy={submit.busy} />}
    >
      <JobTitleField control={control} name="jobTitleId" required />
      <Segments
        label={t('events.shift.pattern')}
        options={SHIFT_PATTERNS.map((value) => ({
          value,
          label: t(`events.shift.patterns.${value}`),
        }))}
        value={plan.pattern}
        onChange={setPattern}
      />
      {plan.pattern === 'fixed' && (
        <FormDate control={control} name="date" label={t('common.date')} required />
      )}
      {plan.pattern === 'recurring' && (
        <>
          <WeekdaysField control={control} />
          <Grid>
            <FormDate control={control} name="from" label={t('common.from')} required />
            <FormDate
              control={control}
              name="until"
              label={t('events.shift.until')}
              min={plan.from}
              required
            />
          </Grid>
        </>
      )}
      {plan.pattern === 'custom' ? (
        <CustomDaysFields control={control} />
      ) : (
        <>
          <HoursFields control={control} />
          <HeadcountField control={control} />
        </>
      )}
      {plan.pattern !== 'fixed' && <PlanPreview schedules={[plan]} />}
      <TermsFields control={control} initiallyExpanded={hasOptionalTerms(defaultValues)} />
    </Sheet>
  );
}
