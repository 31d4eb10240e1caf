import { getNextDirection, isUpcoming } from '@salver/core/rules/punchOptions';
import type { ReactNode } from 'react';
import { Card, Stack } from '@/components/ui';
import { useBookings } from '@/hooks/useBookings';
import { useNow } from '@/hooks/useNow';
import { AttendanceSummary } from './AttendanceSummary';
import { PunchButtons } from './PunchButtons';

/** Check-in and check-out on a shift's detail. Renders nothing unless the worker is booked on it. */
export function ShiftPunchActions({ shiftId }: { shiftId: string }): ReactNode {
  const { data: roster } = useBookings();
  const now = useNow();
  const entry = roster?.find(({ shift }) => shift.id === shiftId);
  if (!roster || !entry) return null;
  if (!entry.attendance && !getNextDirection(entry, now) && !isUpcoming(entry, now)) return null;
  return (
    <Stack>
      {entry.attendance && (
        <Card>
          <AttendanceSummary entry={entry} />
        </Card>
      )}
      <PunchButtons key={entry.assignmentId} entry={entry} roster={roster} />
    </Stack>
  );
}
