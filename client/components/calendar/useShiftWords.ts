import type { CalendarShift, Standing } from '@salver/core/rules/calendar';
import { useCan } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { useZoneNote } from '@/hooks/useZoneNote';

/** Joins the parts of a line that are there. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

interface ShiftWords {
  /** "18:00 – 23:00", with the venue's zone where this device is in another. */
  times(shift: CalendarShift): string;
  /** "3 of 5 booked · 2 offered" */
  staffing(shift: CalendarShift): string;
  /** All that a card or a block shows, for screen readers. */
  spoken(shift: CalendarShift, standing: Standing): string;
}

export function useShiftWords(): ShiftWords {
  const t = useText();
  const format = useFormat();
  const zoneNote = useZoneNote();
  const organiser = useCan('organise');
  const words: ShiftWords = {
    times: (shift) =>
      dotted(format.timeRange(shift, shift.timeZone), zoneNote(shift.timeZone, shift.startsAt)),
    staffing: ({ accepted, headcount, offered, openToAll }) =>
      dotted(
        t('calendar.booked', { accepted, headcount }),
        offered > 0 && t('calendar.offered', { count: offered }),
        openToAll && accepted < headcount && t('calendar.openToAll'),
      ),
    spoken: (shift, standing) =>
      [
        shift.jobTitle,
        shift.eventName,
        format.date(shift.date, 'weekday'),
        words.times(shift),
        shift.venueName,
        t(`calendar.standing.${standing}`),
        ...(organiser && !shift.cancelled ? [words.staffing(shift)] : []),
      ].join(', '),
  };
  return words;
}
