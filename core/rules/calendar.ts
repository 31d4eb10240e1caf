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

export type PackedShifts = Omit<CalendarPage, 'nextDate'>;
export type PackedShift = PackedShifts['shifts'][number];

/** The fields that a packed shift holds itself, and does not share with other shifts. */
export type OwnShiftFields = Pick<CalendarShift, keyof CalendarShift & keyof PackedShift>;

export function packShift(
  shift: OwnShiftFields,
  indexes: Pick<PackedShift, 'event' | 'title' | 'time'>,
): PackedShift {
  return {
    id: shift.id,
    headcount: shift.headcount,
    accepted: shift.accepted,
    event: indexes.event,
    title: indexes.title,
    time: indexes.time,
    seriesId: shift.seriesId ?? undefined,
    offered: shift.offered || undefined,
    cancelled: shift.cancelled || undefined,
    openToAll: shift.openToAll || undefined,
    mine: shift.mine,
  };
}

/**
 * Lists each venue, event, job title and time once and omits default values, so that a busy month
 * fits into one entry of the offline cache.
 */
export function packShifts(shifts: CalendarShift[]): PackedShifts {
  const packed: PackedShifts = { venues: [], events: [], jobTitles: [], times: [], shifts: [] };
  const indexById = new Map<string, number>();

  /** Appends `entry` to `list` unless `id` is already listed, and returns its index. */
  function addOnce<Entry>(list: Entry[], id: string, entry: Entry): number {
    const index = indexById.get(id);
    if (index !== undefined) return index;
    indexById.set(id, list.length);
    list.push(entry);
    return list.length - 1;
  }

  for (const shift of shifts) {
    const { venueId, venueName, timeZone, approximate, date, startsAt, endsAt } = shift;
    const { eventId, eventName, draft, clientId, jobTitleId, jobTitle } = shift;
    const venue = addOnce(packed.venues, venueId, { venueId, venueName, timeZone, approximate });
    const event = addOnce(packed.events, eventId, { eventId, eventName, draft, clientId, venue });
    const title = addOnce(packed.jobTitles, jobTitleId, { jobTitleId, jobTitle });
    const time = addOnce(packed.times, date + startsAt + endsAt, { date, startsAt, endsAt });
    packed.shifts.push(packShift(shift, { event, title, time }));
  }
  return packed;
}

function getEntry<Entry>(list: Entry[], index: number): Entry {
  const entry = list[index];
  if (entry === undefined)
    throw new RangeError(`Index ${index} exceeds list length ${list.length}`);
  return entry;
}

export function unpackShifts(packed: PackedShifts): CalendarShift[] {
  const { venues, events, jobTitles, times, shifts } = packed;
  return shifts.map(({ event: eventIndex, title: titleIndex, time: timeIndex, ...shift }) => {
    const { venue: venueIndex, ...event } = getEntry(events, eventIndex);
    return {
      ...shift,
      ...event,
      ...getEntry(venues, venueIndex),
      ...getEntry(jobTitles, titleIndex),
      ...getEntry(times, timeIndex),
      seriesId: shift.seriesId ?? null,
      offered: shift.offered ?? 0,
      cancelled: shift.cancelled ?? false,
      openToAll: shift.openToAll ?? false,
    };
  });
}
