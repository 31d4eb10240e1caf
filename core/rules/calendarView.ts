import { groupBy, sumOf } from '../collections';
import {
  getCoverage,
  getDisplayStatus,
  type CalendarShift,
  type DisplayStatus,
  type SlotCounts,
} from './calendar';
import { hoursOf, usualMinutes } from './shiftPlan';
import {
  addDays,
  addMonths,
  isWithin,
  minutesOfDay,
  monthOf,
  spanOf,
  weekOf,
  type DateRange,
  type Instant,
  type LocalDate,
} from './time';

export const CALENDAR_VIEWS = ['month', 'week', 'day'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

/** The month, week or day that contains `date`. */
export function getViewRange(view: CalendarView, date: LocalDate): DateRange {
  if (view === 'month') return monthOf(date);
  return view === 'week' ? weekOf(date) : { from: date, to: date };
}

/** The date to select after paging by `offset` views: `today` if it is in range, else the first. */
export function getPagedDate(
  view: CalendarView,
  date: LocalDate,
  offset: number,
  today: LocalDate,
): LocalDate {
  const dayCount = view === 'week' ? 7 : 1;
  const target = view === 'month' ? addMonths(date, offset) : addDays(date, offset * dayCount);
  const range = getViewRange(view, target);
  return isWithin(today, range) ? today : range.from;
}

export const ID_FILTERS = ['eventId', 'clientId', 'venueId', 'jobTitleId'] as const;

export interface CalendarFilters extends Partial<Record<(typeof ID_FILTERS)[number], string>> {
  /** Keeps only published shifts that have not ended and are not fully booked. */
  understaffedOnly?: boolean;
  includeCancelled?: boolean;
}

export function isUnderstaffed(shift: CalendarShift, now: Instant): boolean {
  const status = getDisplayStatus(shift, now);
  return status === 'unstaffed' || status === 'partFilled';
}

export const filterShifts = (
  shifts: CalendarShift[],
  filters: CalendarFilters,
  now: Instant,
): CalendarShift[] =>
  shifts
    .filter((shift) => ID_FILTERS.every((key) => !filters[key] || filters[key] === shift[key]))
    .filter((shift) => filters.includeCancelled || !shift.cancelled)
    .filter((shift) => !filters.understaffedOnly || isUnderstaffed(shift, now));

export interface EventGroup {
  /** Carries the fields of the event. */
  firstShift: CalendarShift;
  shifts: CalendarShift[];
}

/** One group per event, in the order of each event's first shift. */
export function groupByEvent(allShifts: CalendarShift[]): EventGroup[] {
  const groups = [...groupBy(allShifts, (shift) => shift.eventId).values()];
  return groups.flatMap((shifts) => (shifts[0] ? [{ firstShift: shifts[0], shifts }] : []));
}

/** Coverage counts, which exclude draft and cancelled shifts. */
export function countSlots(shifts: CalendarShift[]): SlotCounts {
  const countedShifts = shifts.filter((shift) => !shift.draft && !shift.cancelled);
  return {
    accepted: sumOf(countedShifts, (shift) => shift.accepted),
    headcount: sumOf(countedShifts, (shift) => shift.headcount),
  };
}

const COVERAGE_STATUSES: DisplayStatus[] = ['unstaffed', 'partFilled', 'filled'];
const STATUS_PRIORITY: DisplayStatus[] = ['accepted', 'offered', 'open', 'completed', 'draft'];

/** One status for a day or an event: its coverage while any published shift has yet to end. */
export function getGroupStatus(shifts: CalendarShift[], now: Instant): DisplayStatus {
  const statuses = new Set(shifts.map((shift) => getDisplayStatus(shift, now)));
  if (COVERAGE_STATUSES.some((status) => statuses.has(status))) {
    return getCoverage(countSlots(shifts));
  }
  return STATUS_PRIORITY.find((status) => statuses.has(status)) ?? 'cancelled';
}

export interface HourRange {
  startHour: number;
  endHour: number;
}

/** A shift's local times as fractional hours from midnight. `endHour` exceeds 24 overnight. */
export function getShiftHourRange(shift: CalendarShift): HourRange {
  const hours = hoursOf(spanOf(shift), shift.timeZone);
  const startHour = minutesOfDay(hours.start) / 60;
  return { startHour, endHour: startHour + usualMinutes(hours) / 60 };
}
