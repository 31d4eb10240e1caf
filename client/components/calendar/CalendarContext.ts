import type { CalendarShift } from '@salver/core/rules/calendar';
import type { CalendarView } from '@salver/core/rules/calendarView';
import type { Instant, LocalDate } from '@salver/core/rules/time';
import { requiredContext } from '@/contexts/requiredContext';

/** The state and actions that all calendar views share. */
export interface CalendarState {
  view: CalendarView;
  selectedDate: LocalDate;
  /** The shift that is open in the side pane. */
  selectedShiftId: string | undefined;
  today: LocalDate;
  now: Instant;
  /** The shifts of the current month, week or day that pass the filters, in time order. */
  shifts: CalendarShift[];
  /** The same by date, including the adjacent months' days that the month grid shows. */
  shiftsByDate: Map<LocalDate, CalendarShift[]>;
  selectDate(date: LocalDate): void;
  openDay(date: LocalDate): void;
  openShift(shiftId: string): void;
}

export const [CalendarContext, useCalendar] = requiredContext<CalendarState>('CalendarContext');
