import { z } from 'zod';
import { DEFAULT_OVERTIME } from '../../rules/rates';
import { minutesOfDay } from '../../rules/time';
import { clockTime, date, decimal, done, id, money, problem, requiredText } from '../fields';
import type { RouteGroup } from '../route';

const datedRate = z.object({ id: id('rate'), fromDate: z.string(), hourlyRate: money.nullable() });
export type SavedRate = z.infer<typeof datedRate>;

const jobTitle = z.object({
  id: id('jobTitle'),
  name: z.string(),
  /** No longer offered for new shifts. */
  archived: z.boolean(),
  /** Null for a coordinator. `hourlyRate` is today's. */
  pay: z
    .object({
      hourlyRate: money,
      overtimeMultiplier: z.string(),
      dailyHoursBeforeOvertime: z.number(),
      rates: z.array(datedRate),
    })
    .nullable(),
});
export type JobTitle = z.infer<typeof jobTitle>;

const name = requiredText(60);
const overtimeMultiplier = decimal
  .refine((value) => Number(value) >= 1 && Number(value) <= 10, problem('bad_multiplier'))
  .meta({ examples: ['1.5'] });
const dailyHoursBeforeOvertime = z.number().min(0).max(24);
const percent = decimal
  .refine((value) => Number(value) <= 500, problem('bad_percent'))
  .meta({ examples: ['25'] });

const premiums = z.object({
  nightPercent: percent,
  nightFrom: clockTime.meta({ examples: ['22:00'] }),
  nightTo: clockTime.meta({ examples: ['06:00'] }),
  sundayPercent: percent,
  holidayPercent: percent,
});

const holiday = z.object({
  date: z.string(),
  name: z.string(),
  /** One of the country's public holidays, as opposed to a day that the agency added. */
  national: z.boolean(),
  observed: z.boolean(),
});
export type Holiday = z.infer<typeof holiday>;

export const year = z.coerce.number<number>().int().min(2000).max(2099);

const ofTitle = z.object({ jobTitleId: id('jobTitle') });
const ofMember = z.object({ memberId: id('member') });

export const jobTitleRoutes = {
  'GET /job-titles': {
    summary: 'The job titles, with their rates for a manager',
    access: 'organise',
    response: z.object({ jobTitles: z.array(jobTitle) }),
  },
  'POST /job-titles': {
    summary: 'Create a job title, whose first rate applies backwards',
    access: 'manage',
    body: z.object({
      name,
      hourlyRate: decimal,
      overtimeMultiplier: overtimeMultiplier.default(DEFAULT_OVERTIME.overtimeMultiplier),
      dailyHoursBeforeOvertime: dailyHoursBeforeOvertime.default(
        DEFAULT_OVERTIME.dailyHoursBeforeOvertime,
      ),
    }),
    response: z.object({ id: id('jobTitle') }),
  },
  'PATCH /job-titles/:jobTitleId': {
    summary: 'Change, archive or restore a job title, or set its rate from a date',
    access: 'manage',
    params: ofTitle,
    body: z
      .object({
        name,
        overtimeMultiplier,
        dailyHoursBeforeOvertime,
        archived: z.boolean(),
        rate: z.object({ hourlyRate: decimal, fromDate: date }),
      })
      .partial(),
    response: done,
  },
  'GET /members/:memberId/rates': {
    summary: "A worker's own rates",
    access: 'manage',
    params: ofMember,
    response: z.object({ rates: z.array(datedRate.extend(ofTitle.shape)) }),
  },
  'POST /members/:memberId/rates': {
    summary: "Set a worker's own rate for a job title from a date, or end it with null",
    access: 'manage',
    params: ofMember,
    body: ofTitle.extend({ hourlyRate: decimal.nullable(), fromDate: date }),
    response: done,
  },
  'DELETE /rates/:rateId': {
    summary: 'Take back a change of rate',
    access: 'manage',
    params: z.object({ rateId: id('rate') }),
    response: done,
  },
  'GET /premiums': {
    summary: 'The night, Sunday and holiday premiums',
    access: 'manage',
    response: premiums,
  },
  'PUT /premiums': {
    summary: 'Set the premiums, each as a percentage of the rate',
    access: 'manage',
    body: premiums.refine(
      ({ nightFrom, nightTo }) => (minutesOfDay(nightFrom) - minutesOfDay(nightTo)) % 1440 !== 0,
      problem('night_has_no_length', 'nightTo'),
    ),
    response: done,
  },
  'GET /holidays': {
    summary: "A year's holidays: the country's, with the agency's changes",
    access: 'manage',
    query: z.object({ year }),
    response: z.object({ holidays: z.array(holiday) }),
  },
  'PUT /holidays': {
    summary: 'Count a date as a holiday, or stop counting it',
    access: 'manage',
    body: z.object({ date, name: requiredText(120), observed: z.boolean() }),
    response: done,
  },
} satisfies RouteGroup;
