import { z } from 'zod';
import { INVOLVEMENTS } from '../../rules/calendar';
import { date, problem } from '../fields';
import type { RouteGroup } from '../route';
import { shiftSummary } from './shared';

const OF_EVENT = {
  eventId: true,
  eventName: true,
  draft: true,
  clientId: true,
  venueId: true,
  venueName: true,
  timeZone: true,
} as const;
const OF_JOB_TITLE = { jobTitleId: true, jobTitle: true } as const;

const calendarPage = z.object({
  events: z.array(shiftSummary.pick(OF_EVENT).extend({ approximate: z.boolean().optional() })),
  jobTitles: z.array(shiftSummary.pick(OF_JOB_TITLE)),
  /** In time order. `event` and `title` are positions in the two lists above. */
  shifts: z.array(
    shiftSummary.omit({ ...OF_EVENT, ...OF_JOB_TITLE }).extend({
      event: z.number(),
      title: z.number(),
      mine: z.enum(INVOLVEMENTS).optional(),
    }),
  ),
  /** The date of the caller's first shift after the range. */
  nextDate: z.string().nullable(),
});
export type CalendarPage = z.infer<typeof calendarPage>;

export const calendarRoutes = {
  'GET /calendar': {
    summary: 'The shifts of up to 62 days: all for organisers; own, offered and open for workers',
    access: 'participate',
    query: z
      .object({ from: date, to: date })
      .refine(({ from, to }) => from <= to, problem('ends_before_start', 'to')),
    response: calendarPage,
  },
  'GET /calendar/first-steps': {
    summary: 'Which of the first steps of a new agency are done',
    access: 'organise',
    response: z.object({ jobTitles: z.boolean(), team: z.boolean(), event: z.boolean() }),
  },
} satisfies RouteGroup;
