import type { ShiftSummary } from '@salver/core/api/routes/shared';
import { HOUR, spanOf } from '@salver/core/rules/time';
import { lengthOf } from '@salver/core/rules/workingTime';
import { useShiftText } from '@/components/calendar/useShiftText';
import { joinParts } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

interface ShiftFormat {
  /** "18:00 – 23:00", with the zone if it is not the device's. */
  formatTimes(shift: ShiftSummary): string;
  /** "Fri 7 May, 18:00 – 23:00" */
  formatSchedule(shift: ShiftSummary): string;
  /** "Waiter · Spring Gala" */
  formatTitle(shift: ShiftSummary): string;
  formatDuration(shift: ShiftSummary): string;
}

export function useShiftFormat(): ShiftFormat {
  const format = useFormat();
  const { formatTimes } = useShiftText();
  return {
    formatTimes,
    formatSchedule: (shift) => `${format.date(shift.date, 'weekday')}, ${formatTimes(shift)}`,
    formatTitle: (shift) => joinParts(shift.jobTitle, shift.eventName),
    formatDuration: (shift) => format.hours(lengthOf(spanOf(shift)) / HOUR),
  };
}
