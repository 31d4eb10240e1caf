import { z } from 'zod';
import { MOST_CUSTOM_DAYS, MOST_PEOPLE_ON_A_SHIFT, planProblems } from '../../rules/shiftPlan';
import { WEEK } from '../../rules/time';
import { clockTime, date, decimal, id, integer, problem, spokenLanguage } from '../fields';
import { skillNames } from './skills';

const languages = z.array(spokenLanguage).max(20);
const unpaidBreakMin = integer(0, 24 * 60);
const hours = {
  start: clockTime,
  end: clockTime.meta({ examples: ['23:00'] }),
  headcount: integer(1, MOST_PEOPLE_ON_A_SHIFT),
};

export const weekdays = z.array(z.literal(WEEK)).min(1).max(7);

const terms = z.object({
  jobTitleId: id('jobTitle'),
  requiredSkills: skillNames.default([]),
  optionalSkills: skillNames.default([]),
  requiredLanguages: languages.default([]),
  unpaidBreakMin: unpaidBreakMin.default(0),
  /** Only a manager may set it. */
  hourlyRate: decimal.nullable().default(null),
});

const shiftPlan = z
  .discriminatedUnion('pattern', [
    terms.extend({ pattern: z.literal('fixed'), date, ...hours }),
    terms.extend({ pattern: z.literal('recurring'), weekdays, from: date, until: date, ...hours }),
    terms.extend({
      pattern: z.literal('custom'),
      days: z
        .array(z.object({ date, ...hours }))
        .min(1)
        .max(MOST_CUSTOM_DAYS),
    }),
  ])
  .superRefine((plan, context) => {
    for (const [path, { key }] of Object.entries(planProblems(plan))) {
      context.addIssue({ code: 'custom', ...problem(key, ...path.split('.')) });
    }
  });

export const shiftPlans = z.array(shiftPlan).max(100);

/** `following` is this shift and the later ones of its series, as far as they have not started. */
export const reach = z.enum(['this', 'following']).default('this');
export type Reach = z.infer<typeof reach>;

/** Only what is named changes. `date` is for one shift; `weekdays` and `until` are for a series. */
export const shiftEdit = z
  .object({
    jobTitleId: id('jobTitle'),
    requiredSkills: skillNames,
    optionalSkills: skillNames,
    requiredLanguages: languages,
    unpaidBreakMin,
    hourlyRate: decimal.nullable(),
    date,
    weekdays,
    until: date,
    ...hours,
  })
  .partial()
  .extend({ reach })
  .refine((edit) => edit.reach === 'this' || !edit.date, problem('date_is_per_shift', 'date'))
  .refine(
    (edit) => edit.reach === 'following' || !(edit.weekdays ?? edit.until),
    problem('repeat_is_for_series', 'weekdays'),
  );
export type ShiftEdit = z.infer<typeof shiftEdit>;
