import { z } from 'zod';
import { EVENT_LISTS, EVENT_STATUSES, LONGEST_LIST } from '../../rules/eventStatus';
import { date, done, freeText, id, money, problem, requiredText } from '../fields';
import type { RouteGroup } from '../route';
import { briefing, shiftSummary } from './shared';
import { reach, shiftEdit, shiftPlans, weekdays } from './shiftPlans';
import { venue } from './venues';

const eventName = requiredText(120);
const limit = z.coerce.number<number>().int().min(1).max(LONGEST_LIST).default(50);

const eventDetails = z
  .object({
    name: eventName,
    clientId: id('client').nullable().default(null),
    venueId: id('venue'),
    startDate: date,
    endDate: date,
    dressCode: freeText(300).default(''),
    meetingPoint: freeText(300).default(''),
    contact: freeText(300).default(''),
    notes: freeText(4000).default(''),
    /** Shifts to add. The event's dates stretch to hold them. */
    shifts: shiftPlans.default([]),
  })
  .refine((event) => event.startDate <= event.endDate, problem('ends_before_start', 'endDate'));
export type EventDetails = z.infer<typeof eventDetails>;

/** The counts leave out cancelled shifts. */
const eventSummary = z.object({
  id: id('event'),
  name: z.string(),
  status: z.enum(EVENT_STATUSES),
  startDate: z.string(),
  endDate: z.string(),
  clientId: id('client').nullable(),
  clientName: z.string().nullable(),
  venueName: z.string(),
  approximate: z.boolean(),
  shifts: z.number(),
  headcount: z.number(),
  accepted: z.number(),
  /** Live offers. */
  offered: z.number(),
  /** Whether a shift that has not ended has a slot that is neither booked nor on offer. */
  hasOpenSlots: z.boolean(),
});
export type EventSummary = z.infer<typeof eventSummary>;

const recurrence = z.object({ weekdays, from: z.string(), until: z.string() });
const hours = { start: z.string(), end: z.string(), headcount: z.number() };

const fullEvent = eventSummary.extend({
  venue,
  briefing,
  /** Shifts that have yet to start. */
  upcomingShifts: z.number(),
  series: z.array(recurrence.extend({ id: id('series'), jobTitle: z.string(), ...hours })),
});
export type FullEvent = z.infer<typeof fullEvent>;

const editableShift = z.object({
  id: id('shift'),
  eventName: z.string(),
  draft: z.boolean(),
  jobTitle: z.string(),
  date: z.string(),
  ...hours,
  timeZone: z.string(),
  jobTitleId: id('jobTitle'),
  requiredSkills: z.array(z.string()),
  optionalSkills: z.array(z.string()),
  requiredLanguages: z.array(z.string()),
  unpaidBreakMin: z.number(),
  /** Always null for a coordinator. */
  hourlyRate: money.nullable(),
  accepted: z.number(),
  series: recurrence.nullable(),
});
export type EditableShift = z.infer<typeof editableShift>;

const shiftPreset = editableShift.pick({ jobTitleId: true, jobTitle: true, requiredSkills: true });
export type ShiftPreset = z.infer<typeof shiftPreset>;

const ofEvent = z.object({ eventId: id('event') });
const ofShift = z.object({ shiftId: id('shift') });
const draft = z.boolean().default(false);
/** `shiftIds` are the shifts that were created, plan by plan. */
const saved = z.object({ id: id('event'), shiftIds: z.array(id('shift')) });
export type SavedEvent = z.infer<typeof saved>;

export const eventRoutes = {
  'GET /events': {
    summary: 'Events with their coverage',
    access: 'organise',
    query: z.object({
      list: z.enum(EVENT_LISTS).default('all'),
      search: freeText(200).optional(),
      clientId: id('client').optional(),
      from: date.optional(),
      to: date.optional(),
      limit,
    }),
    response: z.object({ events: z.array(eventSummary), more: z.boolean() }),
  },
  'POST /events': {
    summary: 'Create an event and its shifts, published unless it is a draft',
    access: 'organise',
    body: eventDetails.safeExtend({ draft }),
    response: saved,
  },
  'GET /events/:eventId': {
    summary: 'An event with its venue, briefing and series',
    access: 'organise',
    params: ofEvent,
    response: fullEvent,
  },
  'PUT /events/:eventId': {
    summary: 'Edit an event and add shifts. With `moveShifts`, its shifts follow a new start date',
    access: 'organise',
    params: ofEvent,
    body: eventDetails.safeExtend({
      publish: z.boolean().default(false),
      moveShifts: z.boolean().default(false),
    }),
    response: saved,
  },
  'DELETE /events/:eventId': {
    summary: 'Delete a draft',
    access: 'organise',
    params: ofEvent,
    response: done,
  },
  'PUT /events/:eventId/status': {
    summary: 'Publish, close or reopen an event. Closing cancels the shifts that have not started',
    access: 'organise',
    params: ofEvent,
    body: z.object({ status: z.enum(['published', 'closed']) }),
    response: done,
  },
  'POST /events/:eventId/copy': {
    summary: 'Copy an event and its shifts to new dates, without its people',
    access: 'organise',
    params: ofEvent,
    body: z.object({ name: eventName, startDate: date, draft }),
    response: saved,
  },
  'GET /events/:eventId/shifts': {
    summary: "An event's shifts that are not over, or with `past` those that are, latest first",
    access: 'organise',
    params: ofEvent,
    query: z.object({ when: z.enum(['upcoming', 'past']).default('upcoming'), limit }),
    response: z.object({ shifts: z.array(shiftSummary), more: z.boolean() }),
  },
  'POST /events/:eventId/shifts': {
    summary: 'Add shifts to an event',
    access: 'organise',
    params: ofEvent,
    body: z.object({ shifts: shiftPlans.min(1) }),
    response: saved,
  },
  'GET /shift-presets': {
    summary: 'The most used job titles, each with the skills that its shifts usually require',
    access: 'organise',
    response: z.object({ presets: z.array(shiftPreset) }),
  },
  'GET /shifts/:shiftId/plan': {
    summary: 'A shift as its editor shows it',
    access: 'organise',
    params: ofShift,
    response: editableShift,
  },
  'PATCH /shifts/:shiftId': {
    summary: 'Edit a shift, or it and all following',
    access: 'organise',
    params: ofShift,
    body: shiftEdit,
    response: z.object({ changed: z.number(), added: z.number(), cancelled: z.number() }),
  },
  'POST /shifts/:shiftId/cancel': {
    summary: "Cancel a shift, or it and all following. A draft's shifts are deleted",
    access: 'organise',
    params: ofShift,
    body: z.object({ reach }),
    response: z.object({ cancelled: z.number() }),
  },
} satisfies RouteGroup;
