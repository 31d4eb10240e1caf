import {
  CALENDAR_VIEWS,
  type CalendarFilters,
  type CalendarView,
} from '@salver/core/rules/calendarView';
import { isSupportedDate, type LocalDate } from '@salver/core/rules/time';
import { useParams, useSetParams } from '@/hooks/useParams';
import { useStoredState } from '@/hooks/useStoredState';
import { useToday } from '@/hooks/useToday';

export interface CalendarParams {
  view: CalendarView;
  date: LocalDate;
  shiftId: string | undefined;
  filters: CalendarFilters;
  setView(view: CalendarView): void;
  setDate(date: LocalDate): void;
  /** Switches to the day view without making it the device's default. */
  openDay(date: LocalDate): void;
  setShiftId(shiftId: string | undefined): void;
  setFilters(filters: CalendarFilters): void;
}

const toFlag = (isSet: boolean | undefined): string | undefined => (isSet ? '1' : undefined);

/** The calendar's state, which lives in its URL. The device remembers the last selected view. */
export function useCalendarParams(): CalendarParams {
  const params = useParams('Calendar');
  const setParams = useSetParams();
  const today = useToday();
  const [defaultView, setDefaultView] = useStoredState<CalendarView>('calendar.view', 'week');
  const { eventId, clientId, venueId, jobTitleId } = params;
  return {
    view: CALENDAR_VIEWS.find((view) => view === params.view) ?? defaultView,
    date: isSupportedDate(params.date) ? params.date : today,
    shiftId: params.shiftId,
    filters: {
      eventId,
      clientId,
      venueId,
      jobTitleId,
      understaffedOnly: params.understaffed === '1',
      includeCancelled: params.cancelled === '1',
    },
    setView(view) {
      setDefaultView(view);
      setParams({ view });
    },
    // Today stays out of the URL, so that an app left open overnight moves on to the new day.
    setDate: (date) => setParams({ date: date === today ? undefined : date }),
    openDay: (date) => setParams({ view: 'day', date }),
    setShiftId: (shiftId) => setParams({ shiftId }),
    setFilters: (filters) =>
      setParams({
        eventId: filters.eventId,
        clientId: filters.clientId,
        venueId: filters.venueId,
        jobTitleId: filters.jobTitleId,
        understaffed: toFlag(filters.understaffedOnly),
        cancelled: toFlag(filters.includeCancelled),
      }),
  };
}
