import { z } from 'zod';
import { EMPTY_SLOT_CAUSES, MAX_PLAN_DAY_COUNT, PLAN_TIME_LIMITS } from '../../rules/planning';
import { daysBetween } from '../../rules/time';
import { date, done, id, integer, money, problem } from '../fields';
import type { RouteGroup } from '../route';
import { candidate, candidateFilter, candidateReview, skipCause } from './offers';
import { personRef, shiftSummary } from './shared';

const planRequest = z
  .object({
    eventId: id('event').optional(),
    dates: z
      .object({ from: date, to: date })
      .refine(({ from, to }) => from <= to, problem('ends_before_start'))
      .refine(
        ({ from, to }) => daysBetween(from, to) < MAX_PLAN_DAY_COUNT,
        problem('plan_range_too_long'),
      )
      .optional(),
    timeLimitSeconds: integer(1, PLAN_TIME_LIMITS.extended).default(PLAN_TIME_LIMITS.standard),
  })
  .refine(({ eventId, dates }) => eventId ?? dates, problem('required', 'dates'));
export type PlanRequest = z.infer<typeof planRequest>;

const workingTimeWarning = z.object({
  weekHours: z.number().nullable(),
  restHours: z.number().nullable(),
});

const planShiftSummary = z.object({
  shift: shiftSummary,
  slotCount: z.number(),
  plannedCount: z.number(),
  eligibleCount: z.number(),
  /** The first few planned workers. */
  names: z.array(z.string()),
  emptySlotCause: z.enum(EMPTY_SLOT_CAUSES).nullable(),
  warningCount: z.number(),
});
export type PlanShiftSummary = z.infer<typeof planShiftSummary>;

const planReview = z.object({
  plannedCount: z.number(),
  /** A proven upper bound on the slots that any plan can fill. */
  bound: z.number(),
  /** The slots that ranking one shift at a time would fill. */
  baselineCount: z.number(),
  estimatedCost: money,
  /** The number of workers with a working-time warning on any shift. */
  warnedWorkerCount: z.number(),
  shifts: z.array(planShiftSummary),
});
export type PlanReview = z.infer<typeof planReview>;

const plan = z.object({
  id: id('plan'),
  status: z.enum(['running', 'ready', 'sent', 'failed']),
  progress: z.number(),
  eventId: id('event').nullable(),
  dates: z.object({ from: z.string(), to: z.string() }),
  slotCount: z.number(),
  /** The slots that the solver has filled, or the offers that were sent once `sent`. */
  filledCount: z.number(),
  /** Null unless the status is `ready`. */
  review: planReview.nullable(),
});
export type Plan = z.infer<typeof plan>;

const plannedWorker = candidate.extend({ warning: workingTimeWarning.nullable() });
export type PlannedWorker = z.infer<typeof plannedWorker>;

/** `candidates` are the eligible workers who are still free under the plan. */
const planShiftDetail = candidateReview.extend({
  planned: z.array(plannedWorker),
  /** Eligible workers whose other shifts in the plan rule this one out. */
  plannedElsewhereCount: z.number(),
  /** Eligible workers who have a live offer for an overlapping shift. */
  otherOfferCount: z.number(),
});
export type PlanShiftDetail = z.infer<typeof planShiftDetail>;

const planShiftChange = z.object({
  removeMemberId: id('member').optional(),
  addMemberId: id('member').optional(),
});
export type PlanShiftChange = z.infer<typeof planShiftChange>;

const planParams = z.object({ planId: id('plan') });
const planShiftParams = planParams.extend({ shiftId: id('shift') });
export type PlanShiftParams = z.infer<typeof planShiftParams>;

export const plannerRoutes = {
  'POST /plans': {
    summary: 'Start planning the open slots of an event, a date range, or an event within a range',
    access: 'organise',
    body: planRequest,
    response: z.object({ planId: id('plan') }),
    quiet: true,
  },
  'GET /plans/:planId': {
    summary: 'The progress of a plan, and its review once it is ready',
    access: 'organise',
    params: planParams,
    response: plan,
  },
  'DELETE /plans/:planId': {
    summary: 'Discard a plan, and stop its solver if it is running',
    access: 'organise',
    params: planParams,
    response: done,
    quiet: true,
  },
  'GET /plans/:planId/shifts/:shiftId': {
    summary: 'The planned workers of one shift, the alternatives, and why the rest are excluded',
    access: 'organise',
    params: planShiftParams,
    query: candidateFilter.pick({ search: true, extraCount: true }),
    response: planShiftDetail,
  },
  'PATCH /plans/:planId/shifts/:shiftId': {
    summary: 'Drop, add or swap one worker of a planned shift',
    access: 'organise',
    params: planShiftParams,
    body: planShiftChange,
    response: done,
  },
  'POST /plans/:planId/offers': {
    summary: 'Recheck every planned worker and send their offers',
    access: 'organise',
    params: planParams,
    response: z.object({
      offered: z.number(),
      skipped: z.array(personRef.extend({ shiftId: id('shift'), cause: skipCause })),
    }),
  },
} satisfies RouteGroup;
