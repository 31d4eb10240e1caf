import { z } from 'zod';
import { date, done, id, point, requiredText } from '../fields';
import type { RouteGroup } from '../route';
import { assignmentParams, posting, punchIds } from './attendance';
import { shiftVenue } from './shared';

const lastPosition = point.extend({
  accuracyM: z.number(),
  at: z.string(),
  /** From a browser, which takes positions only while the page is open. */
  pageOnly: z.boolean(),
});
export type LastPosition = z.infer<typeof lastPosition>;

const crewMember = posting.extend({
  memberId: id('member'),
  name: z.string(),
  phone: z.string(),
  attendanceId: id('attendance').nullable(),
  /** Only of somebody who is checked in. */
  position: lastPosition.nullable(),
});
export type CrewMember = z.infer<typeof crewMember>;

const liveShift = z.object({
  id: id('shift'),
  jobTitle: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  cancelled: z.boolean(),
  crew: z.array(crewMember),
});
export type LiveShift = z.infer<typeof liveShift>;

const liveEvent = z.object({
  id: id('event'),
  name: z.string(),
  venue: shiftVenue,
  shifts: z.array(liveShift),
});
export type LiveEvent = z.infer<typeof liveEvent>;

export const liveRoutes = {
  'GET /live': {
    summary: 'The events that run on a day, with their crews and last positions',
    access: 'organise',
    query: z.object({ date }),
    response: z.object({ events: z.array(liveEvent), punchIds }),
  },
  'PUT /assignments/:assignmentId/radius-override': {
    summary: 'Let a worker check in to this shift from outside the radius',
    access: 'organise',
    params: assignmentParams,
    body: z.object({ reason: requiredText(500) }),
    response: done,
  },
  'DELETE /assignments/:assignmentId/radius-override': {
    summary: 'Apply the radius to this worker again',
    access: 'organise',
    params: assignmentParams,
    response: done,
  },
} satisfies RouteGroup;

export interface LiveSocketEvents {
  /** To organisers: these people punched or moved. A null position takes the pin away. */
  'attendance.update': { updates: { assignmentId: string; position: LastPosition | null }[] };
}
