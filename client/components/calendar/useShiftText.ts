import type { CalendarShift, DisplayStatus } from '@salver/core/rules/calendar';
import { countSlots } from '@salver/core/rules/calendarView';
import type { LocalDate } from '@salver/core/rules/time';
import { joinParts } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { useZoneNote } from '@/hooks/useZoneNote';

interface ShiftText {
  /** "18:00 – 23:00", with the venue's time zone if it differs from the device's. */
  formatTimes(shift: CalendarShift): string;
  /** "3 of 5 booked · 2 offered" */
  formatStaffing(shift: CalendarShift): string;
  /** The accessible name of a shift's card or block. */
  formatLabel(shift: CalendarShift, status: DisplayStatus): string;
  /** "4 shifts · 9 of 12 booked". A worker gets the shift count only. */
  formatSummary(shifts: CalendarShift[]): string;
  /** The accessible name of a day in a grid. */
  formatDayLabel(date: LocalDate, shifts: CalendarShift[]): string;
}

export function useShiftText(): ShiftText {
  const t = useText();
  const format = useFormat();
  const getZoneNote = useZoneNote();
  const isOrganiser = useCan('organise');

  const formatTimes = (shift: CalendarShift): string =>
    joinParts(format.timeRange(shift, shift.timeZone), getZoneNote(shift.timeZone, shift.startsAt));

  const formatStaffing = ({ accepted, headcount, offered, openToAll }: CalendarShift): string =>
    joinParts(
      t('calendar.booked', { accepted, headcount }),
      offered > 0 && t('calendar.offered', { count: offered }),
      openToAll && accepted < headcount && t('calendar.openToAll'),
    );

  function formatLabel(shift: CalendarShift, status: DisplayStatus): string {
    const parts = [
      shift.jobTitle,
      shift.eventName,
      format.date(shift.date, 'weekday'),
      formatTimes(shift),
      shift.venueName,
      t(`calendar.status.${status}`),
    ];
    if (isOrganiser && !shift.cancelled) parts.push(formatStaffing(shift));
    return parts.join(', ');
  }

  function formatSummary(shifts: CalendarShift[]): string {
    if (shifts.length === 0) return t('calendar.freeDay');
    const { accepted, headcount } = countSlots(shifts);
    return joinParts(
      t('calendar.shifts', { count: shifts.length }),
      isOrganiser && headcount > 0 && t('calendar.booked', { accepted, headcount }),
    );
  }

  const formatDayLabel = (date: LocalDate, shifts: CalendarShift[]): string =>
    `${format.date(date, 'long')}, ${formatSummary(shifts)}`;

  return { formatTimes, formatStaffing, formatLabel, formatSummary, formatDayLabel };
}
