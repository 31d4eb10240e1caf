import type { CalendarShift, DisplayStatus } from '@salver/core/rules/calendar';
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

  return { formatTimes, formatStaffing, formatLabel };
}
