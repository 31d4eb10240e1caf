import { isUnderstaffed } from '@salver/core/rules/calendarView';
import { openSlots } from '@salver/core/rules/offers';
import { weekOf } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';
import { useCalendar } from './CalendarContext';

/** Whether the week view shows a slot that can be offered. Always false for a worker. */
export function useCanStaffWeek(): boolean {
  const { view, shifts, now } = useCalendar();
  return (
    view === 'week' && shifts.some((shift) => isUnderstaffed(shift, now) && openSlots(shift) > 0)
  );
}

export function StaffWeekButton(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const { from, to } = weekOf(useCalendar().selectedDate);
  return (
    <Button
      label={t('calendar.staffWeek')}
      icon="zap"
      variant="tinted"
      compact
      onPress={() => navigate('Planner', { from, to })}
    />
  );
}
