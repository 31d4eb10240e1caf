import type { EventDetails, FullEvent } from '@salver/core/api/routes/events';
import type { Briefing } from '@salver/core/api/routes/shared';
import type { Venue } from '@salver/core/api/routes/venues';
import type { ShiftPlan } from '@salver/core/rules/shiftPlan';
import type { LocalDate } from '@salver/core/rules/time';

export interface EventFormValues extends Briefing {
  name: string;
  /** Empty for an event without a client. */
  clientId: string;
  venue: Venue | null;
  startDate: LocalDate;
  endDate: LocalDate;
  /** The shifts to add. Saved shifts are not part of the form. */
  shifts: ShiftPlan[];
  /** Whether saved shifts follow a changed `startDate`. */
  moveShifts: boolean;
}

export const getNewEventValues = (date: LocalDate, clientId: string): EventFormValues => ({
  name: '',
  clientId,
  venue: null,
  startDate: date,
  endDate: date,
  shifts: [],
  moveShifts: false,
  dressCode: '',
  meetingPoint: '',
  contact: '',
  notes: '',
});

export const getSavedEventValues = (event: FullEvent): EventFormValues => ({
  name: event.name,
  clientId: event.clientId ?? '',
  venue: event.venue,
  startDate: event.startDate,
  endDate: event.endDate,
  shifts: [],
  moveShifts: canMoveShifts(event),
  ...event.briefing,
});

/** A series keeps its weekdays, so an event that has one cannot be moved as a whole. */
export const canMoveShifts = (event: FullEvent): boolean =>
  event.shifts > 0 && event.series.length === 0;

export function toEventDetails({
  venue,
  clientId,
  moveShifts,
  ...details
}: EventFormValues): EventDetails {
  return { ...details, venueId: venue?.id ?? '', clientId: clientId || null };
}
