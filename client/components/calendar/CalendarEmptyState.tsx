import type { LocalDate } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';
import { useCalendar } from './CalendarContext';

interface CalendarEmptyStateProps {
  /** The date of the first shift after the selected date. */
  nextShiftDate: LocalDate | null;
  isFiltered: boolean;
  onClearFilters(): void;
}

export function CalendarEmptyState({
  nextShiftDate,
  isFiltered,
  onClearFilters,
}: CalendarEmptyStateProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const navigate = useNavigate();
  const isOrganiser = useCan('organise');
  const { view, shifts, selectDate } = useCalendar();
  // The phone's agenda starts at the selected day, so earlier days may still have shifts.
  const title =
    shifts.length > 0 ? t(`calendar.noLaterShifts.${view}`) : t(`calendar.empty.${view}`);

  if (isFiltered) {
    return (
      <EmptyState
        icon="filter"
        title={shifts.length > 0 ? title : t('calendar.noMatches')}
        action={{ label: t('calendar.showAll'), onPress: onClearFilters }}
      />
    );
  }
  if (nextShiftDate) {
    return (
      <EmptyState
        icon="calendar"
        title={title}
        message={t('calendar.nextShiftOn', { date: format.date(nextShiftDate, 'weekday') })}
        action={{ label: t('calendar.goToNext'), onPress: () => selectDate(nextShiftDate) }}
      />
    );
  }
  if (isOrganiser)
    return <EmptyState icon="calendar" title={title} message={t('calendar.emptyForOrganiser')} />;
  return (
    <EmptyState
      icon="calendar"
      title={title}
      message={t('calendar.emptyForWorker')}
      action={{ label: t('calendar.checkAvailability'), onPress: () => navigate('Availability') }}
    />
  );
}
