import type { CalendarPage } from '../api/routes/calendar';
import type { ShiftSummary } from '../api/routes/shared';
import { shiftStatus } from './shiftStatus';
import type { Instant } from './time';

/** Why a shift is on a worker's calendar. */
export const INVOLVEMENTS = ['accepted', 'offered', 'open'] as const;
export type Involvement = (typeof INVOLVEMENTS)[number];

export interface CalendarShift extends ShiftSummary {
  mine?: Involvement;
  /** For organisers: the venue's pin is only a town's centre. */
  approximate?: boolean;
}

export type Coverage = 'unstaffed' | 'partFilled' | 'filled';

export function coverageOf(places: { accepted: number; headcount: number }): Coverage {
  if (places.accepted >= places.headcount) return 'filled';
  return places.accepted > 0 ? 'partFilled' : 'unstaffed';
}

/** The one word that a shift's card bears: an organiser's coverage, or a worker's involvement. */
export type Standing = Coverage | Involvement | 'draft' | 'cancelled' | 'completed';

export function standingOf(shift: CalendarShift, now: Instant): Standing {
  if (shift.draft) return 'draft';
  const status = shiftStatus(shift, now);
  if (status === 'cancelled' || status === 'completed') return status;
  return shift.mine ?? coverageOf(shift);
}

type Packed = Omit<CalendarPage, 'nextDate'>;

/** Names each event and job title once, which halves what a busy month takes to send and store. */
export function packShifts(shifts: CalendarShift[]): Packed {
  const packed: Packed = { events: [], jobTitles: [], shifts: [] };
  const positions = new Map<string, number>();
  function positionIn<Entry>(list: Entry[], id: string, entry: Entry): number {
    const position = positions.get(id) ?? list.push(entry) - 1;
    positions.set(id, position);
    return position;
  }
  for (const shift of shifts) {
    const { eventId, eventName, draft, clientId, venueId, venueName, timeZone, ...rest } = shift;
    const { approximate, jobTitleId, jobTitle, ...own } = rest;
    const event = {
      eventId,
      eventName,
      draft,
      clientId,
      venueId,
      venueName,
      timeZone,
      approximate,
    };
    packed.shifts.push({
      ...own,
      event: positionIn(packed.events, eventId, event),
      title: positionIn(packed.jobTitles, jobTitleId, { jobTitleId, jobTitle }),
    });
  }
  return packed;
}

export const unpackShifts = ({ events, jobTitles, shifts }: Packed): CalendarShift[] =>
  shifts.map(
    ({ event, title, ...own }) =>
      ({ ...own, ...events[event], ...jobTitles[title] }) as CalendarShift,
  );
