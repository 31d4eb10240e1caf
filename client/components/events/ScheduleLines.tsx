import type { Schedule, ShiftHours } from '@salver/core/rules/shiftPlan';
import { WEEK, type Weekday } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { InfoLine, joinParts } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';

/** The dates, times and headcount of a fixed, recurring or custom schedule. */
export function ScheduleLines({ schedule }: { schedule: Schedule }): ReactNode {
  const t = useText();
  const format = useFormat();

  const formatHours = ({ start, end, headcount }: ShiftHours & { headcount: number }): string =>
    joinParts(
      `${format.clockTime(start)} – ${format.clockTime(end)}`,
      t('events.people', { count: headcount }),
    );

  function formatWeekdays(weekdays: Weekday[]): string {
    if (weekdays.length === WEEK.length) return t('events.shift.everyDay');
    const sortedWeekdays = WEEK.filter((weekday) => weekdays.includes(weekday));
    return sortedWeekdays.map((weekday) => format.weekday(weekday)).join(', ');
  }

  if (schedule.pattern === 'custom') {
    return schedule.days.map((day, index) => (
      <InfoLine key={index} icon="calendar">
        {joinParts(format.date(day.date, 'weekday'), formatHours(day))}
      </InfoLine>
    ));
  }
  return (
    <>
      {schedule.pattern === 'fixed' ? (
        <InfoLine icon="calendar">{format.date(schedule.date, 'weekday')}</InfoLine>
      ) : (
        <InfoLine icon="repeat">
          {joinParts(
            formatWeekdays(schedule.weekdays),
            format.dateRange({ from: schedule.from, to: schedule.until }),
          )}
        </InfoLine>
      )}
      <InfoLine icon="clock">{formatHours(schedule)}</InfoLine>
    </>
  );
}
