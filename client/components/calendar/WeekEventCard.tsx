import type { EventGroup } from '@salver/core/rules/calendarView';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { AddShiftTarget } from '@/components/events/AddShiftSheet';
import { Card, radius, space } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { AddCell } from './AddCell';
import { EventLabel } from './EventLabel';
import { ShiftBlock } from './ShiftBlock';

interface WeekEventCardProps {
  /** One event's shifts on one day. */
  group: EventGroup;
  onAddShift?(target: AddShiftTarget): void;
}

export function WeekEventCard({ group, onAddShift }: WeekEventCardProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const { eventId, eventName, timeZone, date } = group.firstShift;
  return (
    <Card gap={3} padding={3}>
      <EventLabel shift={group.firstShift} style={styles.label} />
      {group.shifts.map((shift) => (
        <ShiftBlock key={shift.id} shift={shift} />
      ))}
      {onAddShift && (
        <AddCell
          compact
          label={t('calendar.addShiftTo', { event: eventName, date: format.date(date, 'weekday') })}
          caption={t('shifts.shift')}
          onPress={() =>
            onAddShift({ eventId, eventName, timeZone, dates: { from: date, to: date } })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ label: { padding: space.xs, borderRadius: radius.inner } });
