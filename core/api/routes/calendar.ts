import { z } from 'zod';
import { INVOLVEMENTS } from '../../rules/calendar';
import { date, id, problem } from '../fields';
import type { RouteGroup } from '../route';
import { shiftSummary } from './shared';

/** `venue`, `event`, `title` and `time` index `venues`, `events`, `jobTitles` and `times`. */
const calendarPage = z.object({
  venues: z.array(
    shiftSummary
      .pick({ venueId: true, venueName: true, timeZone: true })
      .extend({ approximate: z.boolean().optional() }),
  ),
  events: z.array(
    shiftSummary
      .pick({ eventId: true, eventName: true, draft: true, clientId: true })
      .extend({ venue: z.number() }),
  ),
  jobTitles: z.array(shiftSummary.pick({ jobTitleId: true, jobTitle: true })),
  times: z.array(shiftSummary.pick({ date: true, startsAt: true, endsAt: true })),
  /** In time order. An optional field is omitted if it is null, 0 or false. */
  shifts: z.array(
    shiftSummary.pick({ id: true, headcount: true, accepted: true }).extend({
      event: z.number(),
      title: z.number(),
      time: z.number(),
      seriesId: id('series').optional(),
      offered: z.number().optional(),
      cancelled: z.boolean().optional(),
      openToAll: z.boolean().optional(),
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
