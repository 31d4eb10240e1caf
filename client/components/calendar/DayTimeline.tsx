import type { CalendarShift } from '@salver/core/rules/calendar';
import { getShiftHourRange, type HourRange } from '@salver/core/rules/calendarView';
import { HOUR, wallClock } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, Row, space, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useCalendar } from './CalendarContext';
import { EventGrid, type EventRow } from './EventGrid';
import { ShiftBlock } from './ShiftBlock';

const HOURS_PER_TICK = 3;
const DEFAULT_AXIS: HourRange = { startHour: 9, endHour: 24 };
/** A shorter shift is drawn this long, so that its text stays readable. */
const MIN_DRAWN_HOURS = 2;

function getDrawnRange(shift: CalendarShift): HourRange {
  const { startHour, endHour } = getShiftHourRange(shift);
  return { startHour, endHour: Math.max(endHour, startHour + MIN_DRAWN_HOURS) };
}

/** The default axis, extended by whole ticks until it contains every shift. */
function getAxis(shifts: CalendarShift[]): HourRange {
  const ranges = [DEFAULT_AXIS, ...shifts.map(getDrawnRange)];
  const firstHour = Math.min(...ranges.map((range) => range.startHour));
  const lastHour = Math.max(...ranges.map((range) => range.endHour));
  return {
    startHour: Math.floor(firstHour / HOURS_PER_TICK) * HOURS_PER_TICK,
    endHour: Math.ceil(lastHour / HOURS_PER_TICK) * HOURS_PER_TICK,
  };
}

/** One day's shifts as bars along an axis of local time, grouped by event. */
export function DayTimeline({ empty }: { empty: ReactNode }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const { shifts, selectedDate, now } = useCalendar();
  const axis = getAxis(shifts);
  const axisHours = axis.endHour - axis.startHour;
  const tickHours = Array.from(
    { length: axisHours / HOURS_PER_TICK },
    (_, index) => axis.startHour + index * HOURS_PER_TICK,
  );
  const toWidth = (hours: number): `${number}%` => `${(100 * hours) / axisHours}%`;
  const toOffset = (hour: number): `${number}%` => toWidth(hour - axis.startHour);

  function renderRow(row: EventRow): ReactNode {
    const currentHour = (wallClock(now, row.firstShift.timeZone) - Date.parse(selectedDate)) / HOUR;
    const isNowOnAxis = currentHour >= axis.startHour && currentHour < axis.endHour;
    return (
      <View style={styles.track}>
        {tickHours.slice(1).map((hour) => (
          <View key={hour} style={[styles.tickLine, { left: toOffset(hour) }]} />
        ))}
        {isNowOnAxis && (
          <View style={[styles.tickLine, styles.nowLine, { left: toOffset(currentHour) }]} />
        )}
        {row.shifts.map((shift) => {
          const { startHour, endHour } = getDrawnRange(shift);
          const position = { marginLeft: toOffset(startHour), width: toWidth(endHour - startHour) };
          return <ShiftBlock key={shift.id} shift={shift} style={position} />;
        })}
      </View>
    );
  }

  const headings = shifts.length > 0 && (
    <Row gap={0} aria-hidden style={styles.headings}>
      {tickHours.map((hour) => (
        <Text key={hour} variant="caption" weight="500" tone="muted" numberOfLines={1} tabular grow>
          {format.clockTime(`${String(hour % 24).padStart(2, '0')}:00`)}
        </Text>
      ))}
    </Row>
  );
  return <EventGrid headings={headings} renderRow={renderRow} empty={empty} />;
}

const useStyles = makeStyles(({ colors }) => ({
  headings: { paddingTop: space.sm },
  track: { flexGrow: 1, justifyContent: 'center', gap: space.xs, paddingVertical: space.sm },
  tickLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.hairline },
  nowLine: { width: 2, backgroundColor: colors.primary },
}));
