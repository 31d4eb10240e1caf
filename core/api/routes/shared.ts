import { z } from 'zod';
import { ASSIGNMENT_STATES } from '../../rules/shiftStatus';
import { id, point } from '../fields';

/** A person as colleagues may see them. */
export const personRef = z.object({ id: id('member'), name: z.string() });
export type PersonRef = z.infer<typeof personRef>;

/** Where a shift is. `radiusM` is the one in force: the venue's own, or else the agency's. */
export const shiftVenue = point.extend({
  id: id('venue'),
  name: z.string(),
  address: z.string(),
  timeZone: z.string(),
  radiusM: z.number(),
  approximate: z.boolean(),
});
export type ShiftVenue = z.infer<typeof shiftVenue>;

export const briefing = z.object({
  dressCode: z.string(),
  meetingPoint: z.string(),
  contact: z.string(),
  notes: z.string(),
});
export type Briefing = z.infer<typeof briefing>;

/** A shift as every list and card shows it. */
export const shiftSummary = z.object({
  id: id('shift'),
  eventId: id('event'),
  eventName: z.string(),
  draft: z.boolean(),
  clientId: id('client').nullable(),
  venueId: id('venue'),
  venueName: z.string(),
  timeZone: z.string(),
  jobTitleId: id('jobTitle'),
  jobTitle: z.string(),
  seriesId: id('series').nullable(),
  /** The local start date, to which the shift wholly belongs. */
  date: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  headcount: z.number(),
  accepted: z.number(),
  /** Offers that are still live. */
  offered: z.number(),
  cancelled: z.boolean(),
  openToAll: z.boolean(),
});
export type ShiftSummary = z.infer<typeof shiftSummary>;

export const assignmentState = z.enum(ASSIGNMENT_STATES);
