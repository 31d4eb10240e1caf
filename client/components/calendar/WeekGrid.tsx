import { countSlots, getGroupStatus } from '@salver/core/rules/calendarView';
import { datesIn, weekdayOf, weekOf, type LocalDate } from '@salver/core/rules/time';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AddShiftSheet, type AddShiftTarget } from '@/components/events/AddShiftSheet';
import { Icon, makeStyles, radius, Row, size, space, Tap, Text } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';
import { useCalendar } from './CalendarContext';
import { DayNumber } from './DayNumber';
import { EventGrid, type EventRow } from './EventGrid';
import { ShiftBlock } from './ShiftBlock';
import { STATUS_TONES } from './statusTones';
import { useShiftText } from './useShiftText';

/** Events by weekday. An organiser adds a shift or an event from an empty cell. */
export function WeekGrid({ empty }: { empty: ReactNode }): ReactNode {
  const styles = useStyles();
  const t = useText();
  const format = useFormat();
  const navigate = useNavigate();
  const isOrganiser = useCan('organise');
  const { selectedDate, today } = useCalendar();
  const [addTarget, setAddTarget] = useState<AddShiftTarget>();
  const dates = datesIn(weekOf(selectedDate));
  const canAddOn = (date: LocalDate): boolean => isOrganiser && date >= today;

  function renderCell({ firstShift, shifts }: EventRow, date: LocalDate): ReactNode {
    const { eventId, eventName, timeZone } = firstShift;
    const dayShifts = shifts.filter((shift) => shift.date === date);
    if (dayShifts.length > 0)
      return dayShifts.map((shift) => <ShiftBlock key={shift.id} shift={shift} />);
    if (!canAddOn(date)) return null;
    return (
      <AddCell
        label={t('calendar.addShiftTo', { event: eventName, date: format.date(date, 'weekday') })}
        onPress={() =>
          setAddTarget({ eventId, eventName, timeZone, dates: { from: date, to: date } })
        }
      />
    );
  }

  return (
    <>
      <EventGrid
        headings={
          <Row gap={0} align="stretch">
            {dates.map((date) => (
              <DayHeading key={date} date={date} />
            ))}
          </Row>
        }
        renderRow={(row) => (
          <View style={styles.cells}>
            {dates.map((date, index) => (
              <View key={date} style={[styles.cell, index > 0 && styles.cellDivider]}>
                {renderCell(row, date)}
              </View>
            ))}
          </View>
        )}
        footer={
          <View style={styles.cells}>
            {dates.map((date) => (
              <View key={date} style={styles.cell}>
                {canAddOn(date) && (
                  <AddCell
                    label={t('calendar.newEventOn', { date: format.date(date, 'weekday') })}
                    caption={t('common.event')}
                    onPress={() => navigate('NewEvent', { date })}
                  />
                )}
              </View>
            ))}
          </View>
        }
        empty={empty}
      />
      {addTarget && <AddShiftSheet {...addTarget} onClose={() => setAddTarget(undefined)} />}
    </>
  );
}

function DayHeading({ date }: { date: LocalDate }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const shiftText = useShiftText();
  const isOrganiser = useCan('organise');
  const { today, now, shiftsByDate, openDay } = useCalendar();
  const shifts = shiftsByDate.get(date) ?? [];
  const { accepted, headcount } = countSlots(shifts);
  return (
    <Tap
      label={shiftText.formatDayLabel(date, shifts)}
      onPress={() => openDay(date)}
      style={styles.heading}
    >
      <Row gap={space.xs}>
        <Text variant="label" tone={date === today ? 'primary' : 'muted'}>
          {format.weekday(weekdayOf(date))}
        </Text>
        <DayNumber date={date} filled={date === today} />
      </Row>
      {isOrganiser && headcount > 0 && (
        <Text
          variant="caption"
          weight="600"
          tone={STATUS_TONES[getGroupStatus(shifts, now)]}
          tabular
        >
          {accepted}/{headcount}
        </Text>
      )}
    </Tap>
  );
}

interface AddCellProps {
  label: string;
  caption?: string;
  onPress(): void;
}

function AddCell({ label, caption, onPress }: AddCellProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap label={label} onPress={onPress} style={styles.addCell}>
      <Icon name="plus" size={16} tone="muted" />
      {caption && (
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {caption}
        </Text>
      )}
    </Tap>
  );
}

const COLUMN_WIDTH = `${100 / 7}%` as const;

const useStyles = makeStyles(({ colors }) => ({
  heading: {
    width: COLUMN_WIDTH,
    minHeight: size.touch,
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: radius.inner,
  },
  cells: { flexGrow: 1, flexDirection: 'row' },
  cell: { width: COLUMN_WIDTH, gap: space.xs, padding: space.xs },
  cellDivider: { borderLeftWidth: 1, borderColor: colors.hairline },
  addCell: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.touch,
    borderRadius: radius.inner,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.hairline,
  },
}));
