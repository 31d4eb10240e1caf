import type { TimesheetRow, TimesheetShift } from '@salver/core/api/routes/timesheets';
import { daysBetween, localDate, toInstant } from '@salver/core/rules/time';
import { getRowHours, type RowTimes } from '@salver/core/rules/timesheets';
import { joinParts } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { useZoneNote } from '@/hooks/useZoneNote';

const NO_VALUE = '—';

type ShiftDay = Pick<TimesheetShift, 'date' | 'timeZone'>;

interface RowText {
  /** The venue's clock time, with the day offset if it is not on the shift's date: "01:30 +1". */
  formatTime(at: string | null, shift: ShiftDay): string;
  /** "18:02 – 23:10 · 30 min break", with the venue's zone if the device is in another. */
  formatTimes(row: RowTimes & ShiftDay & { breakMin: number }): string;
  formatHours(row: TimesheetRow): string;
}

export function useRowText(): RowText {
  const t = useText();
  const format = useFormat();
  const getZoneNote = useZoneNote();

  function formatTime(at: string | null, { date, timeZone }: ShiftDay): string {
    if (at === null) return NO_VALUE;
    const time = format.time(at, timeZone);
    const dayOffset = daysBetween(date, localDate(toInstant(at), timeZone));
    if (dayOffset === 0) return time;
    return `${time}\u00a0${dayOffset > 0 ? '+' : '−'}${Math.abs(dayOffset)}`;
  }

  return {
    formatTime,
    formatTimes(row) {
      if (row.inAt === null) return t('timesheets.noCheckIn');
      const time = formatTime(row.inAt, row);
      return joinParts(
        row.outAt ? `${time} – ${formatTime(row.outAt, row)}` : t('timesheets.since', { time }),
        getZoneNote(row.timeZone, row.inAt),
        row.breakMin > 0 && t('timesheets.breakOf', { minutes: row.breakMin }),
      );
    },
    formatHours(row) {
      const hours = getRowHours(row);
      return hours === null || row.claim === 'rejected' ? NO_VALUE : format.hours(hours);
    },
  };
}
