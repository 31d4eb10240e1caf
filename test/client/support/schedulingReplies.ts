import { packShifts } from '@salver/core/rules/calendar';
import { isWithin } from '@salver/core/rules/time';
import { SHIFT } from './staffingReplies';

export const VENUE = {
  id: 'venue-1',
  name: 'Palazzo Reale',
  address: 'Piazza del Duomo 12, Milano',
  clientId: 'client-1',
  clientName: 'Rossi Catering',
  lat: 45.46,
  lng: 9.19,
  timeZone: 'Europe/Rome',
  radiusM: null,
  approximate: false,
};

export const EVENT = {
  id: 'event-1',
  name: 'Spring Gala',
  status: 'published',
  startDate: '2027-05-07',
  endDate: '2027-05-07',
  clientId: null,
  clientName: null,
  venueName: VENUE.name,
  approximate: false,
  shifts: 2,
  upcomingShifts: 2,
  headcount: 5,
  accepted: 1,
  offered: 0,
  hasOpenSlots: true,
  venue: VENUE,
  briefing: { dressCode: '', meetingPoint: '', contact: '', notes: '' },
  series: [],
};

/** The reads of the event editor, the Event screen and the shift sheets. */
export const EVENT_REPLIES = {
  'GET /clients': { clients: [{ id: VENUE.clientId, name: VENUE.clientName }] },
  'GET /venues': { venues: [VENUE] },
  'GET /job-titles': { jobTitles: [{ id: 'title-1', name: 'Waiter', archived: false, pay: null }] },
  'GET /shift-presets': {
    presets: [
      { jobTitleId: 'title-1', jobTitle: 'Waiter', requiredSkills: ['Table service'] },
      { jobTitleId: 'title-2', jobTitle: 'Bartender', requiredSkills: ['Cocktails'] },
    ],
  },
  'GET /events/:eventId': EVENT,
  'GET /events/:eventId/shifts': { shifts: [SHIFT], more: false },
  'GET /shifts/:shiftId/plan': {
    ...SHIFT,
    start: '18:00',
    end: '23:00',
    requiredSkills: [],
    optionalSkills: [],
    requiredLanguages: [],
    unpaidBreakMin: 30,
    hourlyRate: null,
    series: { weekdays: [5], from: '2027-05-07', until: '2027-05-28' },
  },
};

/** Answers `GET /calendar` with those shifts in range. Each of `overrides` applies to `SHIFT`. */
export function buildCalendarReply(overrides) {
  const shifts = overrides.map((values, index) => ({ ...SHIFT, id: `shift-${index}`, ...values }));
  return ({ query }) => ({
    ...packShifts(shifts.filter(({ date }) => isWithin(date, query))),
    nextDate: shifts.find(({ date }) => date > query.to)?.date ?? null,
  });
}
