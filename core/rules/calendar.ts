import type { CalendarPage } from '../api/routes/calendar';
import type { ShiftSummary } from '../api/routes/shared';
import { shiftStatus } from './shiftStatus';
import { monthOf, weekOf, type DateRange, type Instant, type LocalDate } from './time';

/** Why a shift is on a worker's calendar. */
export const INVOLVEMENTS = ['accepted', 'offered', 'open'] as const;
export type Involvement = (typeof INVOLVEMENTS)[number];

export interface CalendarShift extends ShiftSummary {
  mine?: Involvement;
  /** For organisers: the venue's pin is only a town's centre. */
  approximate?: boolean;
}

export type Coverage = 'unstaffed' | 'partFilled' | 'filled';

export interface SlotCounts {
  accepted: number;
  headcount: number;
}

export function getCoverage({ accepted, headcount }: SlotCounts): Coverage {
  if (accepted >= headcount) return 'filled';
  return accepted > 0 ? 'partFilled' : 'unstaffed';
}

/** The status on a shift's badge: coverage for an organiser, involvement for a worker. */
export type DisplayStatus = Coverage | Involvement | 'draft' | 'cancelled' | 'completed';

export function getDisplayStatus(shift: CalendarShift, now: Instant): DisplayStatus {
  if (shift.draft) return 'draft';
  const status = shiftStatus(shift, now);
  if (status === 'cancelled' || status === 'completed') return status;
  return shift.mine ?? getCoverage(shift);
}

/**
 * The whole weeks that cover the month of `date`. The month, week and day views all request this
 * range, so one cached response serves the three of them offline.
 */
export function getCalendarRange(date: LocalDate): DateRange {
  const month = monthOf(date);
  return { from: weekOf(month.from).from, to: weekOf(month.to).to };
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
