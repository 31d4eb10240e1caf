import type { EditableShift, ShiftPreset } from '@salver/core/api/routes/events';
import type { Reach, ShiftEdit } from '@salver/core/api/routes/shiftPlans';
import type { Recurrence } from '@salver/core/rules/recurrence';
import type { ShiftDay, ShiftPattern, ShiftPlan, ShiftTerms } from '@salver/core/rules/shiftPlan';
import type { DateRange } from '@salver/core/rules/time';

/** The fields of all three patterns, so that switching the pattern loses no input. */
export interface ShiftFormValues extends Omit<ShiftTerms, 'unpaidBreakMin'>, ShiftDay, Recurrence {
  pattern: ShiftPattern;
  unpaidBreakMin: number | null;
  days: ShiftDay[];
}

/** Defaults for a new shift. It takes the times of `previousPlan`, since crews often share them. */
export function getNewShiftValues(
  eventDates: DateRange,
  previousPlan?: ShiftPlan,
): ShiftFormValues {
  const hours = previousPlan?.pattern === 'custom' ? previousPlan.days[0] : previousPlan;
  return {
    pattern: 'fixed',
    jobTitleId: '',
    headcount: 1,
    date: previousPlan?.pattern === 'fixed' ? previousPlan.date : eventDates.from,
    start: hours?.start ?? '',
    end: hours?.end ?? '',
    weekdays: [],
    from: eventDates.from,
    until: eventDates.to > eventDates.from ? eventDates.to : '',
    days: [],
    requiredSkills: [],
    optionalSkills: [],
    requiredLanguages: [],
    unpaidBreakMin: null,
    hourlyRate: null,
  };
}

export const getPlanValues = (plan: ShiftPlan, eventDates: DateRange): ShiftFormValues => ({
  ...getNewShiftValues(eventDates, plan),
  ...plan,
  unpaidBreakMin: plan.unpaidBreakMin || null,
});

export const getSavedShiftValues = (shift: EditableShift): ShiftFormValues => ({
  ...getPlanValues({ ...shift, pattern: 'fixed' }, { from: shift.date, to: shift.date }),
  ...shift.series,
});

export function toShiftPlan(values: ShiftFormValues): ShiftPlan {
  const { pattern, date, start, end, headcount, weekdays, from, until, days, ...rest } = values;
  const terms = { ...rest, unpaidBreakMin: values.unpaidBreakMin ?? 0 };
  switch (pattern) {
    case 'fixed':
      return { ...terms, pattern, date, start, end, headcount };
    case 'recurring':
      return { ...terms, pattern, weekdays, from, until, start, end, headcount };
    case 'custom':
      return { ...terms, pattern, days };
  }
}

/** A plan for one person with the terms of `preset`, on the dates and times of `previousPlan`. */
export function createPresetPlan(
  { jobTitleId, requiredSkills }: ShiftPreset,
  previousPlan: Exclude<ShiftPlan, { pattern: 'custom' }>,
): ShiftPlan {
  return {
    ...previousPlan,
    jobTitleId,
    headcount: 1,
    requiredSkills,
    optionalSkills: [],
    requiredLanguages: [],
    unpaidBreakMin: 0,
    hourlyRate: null,
  };
}

const SHARED_FIELDS = [
  'jobTitleId',
  'headcount',
  'start',
  'end',
  'requiredSkills',
  'optionalSkills',
  'requiredLanguages',
  'unpaidBreakMin',
  'hourlyRate',
] as const;

const EDITABLE_FIELDS = {
  this: [...SHARED_FIELDS, 'date'],
  following: [...SHARED_FIELDS, 'weekdays', 'until'],
} as const;

/** Only the changed fields, so that a series edit keeps the other values of each shift. */
export function toShiftEdit(
  initialValues: ShiftFormValues,
  values: ShiftFormValues,
  reach: Reach,
): ShiftEdit {
  const requestValues = { ...values, unpaidBreakMin: values.unpaidBreakMin ?? 0 };
  const changedEntries = EDITABLE_FIELDS[reach]
    .filter((name) => JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]))
    .map((name) => [name, requestValues[name]]);
  return { ...Object.fromEntries(changedEntries), reach };
}
