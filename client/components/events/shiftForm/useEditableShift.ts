import type { EditableShift } from '@salver/core/api/routes/events';
import { joinParts } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useRead, type Read } from '@/hooks/useRead';
import { useZoneNote } from '@/hooks/useZoneNote';

/** Loads a shift for its edit or cancel sheet, with the subtitle that identifies it. */
export function useEditableShift(shiftId: string): {
  read: Read<EditableShift>;
  subtitle?: string;
} {
  const format = useFormat();
  const getZoneNote = useZoneNote();
  const read = useRead(
    'GET /shifts/:shiftId/plan',
    { params: { shiftId } },
    { keep: 'never', throttleMs: Infinity },
  );
  if (!read.data) return { read };
  const { jobTitle, eventName, date, timeZone } = read.data;
  const subtitle = joinParts(
    jobTitle,
    eventName,
    format.date(date, 'weekday'),
    getZoneNote(timeZone, date),
  );
  return { read, subtitle };
}
