import type { CalendarShift } from '@salver/core/rules/calendar';
import {
  getShiftHourRange,
  groupByEvent,
  type EventGroup,
  type HourRange,
} from '@salver/core/rules/calendarView';
import { HOUR, wallClock } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, List, makeStyles, Row, space, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useCalendar } from './CalendarContext';
import { EventLabel } from './EventLabel';
import { ShiftBlock } from './ShiftBlock';
import { useShiftText } from './useShiftText';

const EVENT_COLUMN_WIDTH = 170;
const HOURS_PER_TICK = 3;
const DEFAULT_AXIS: HourRange = { startHour: 9, endHour: 24 };
/** A shorter shift is drawn this long, so that its text stays readable. */
const MIN_DRAWN_HOURS = 2.5;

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

const getTickHours = ({ startHour, endHour }: HourRange): number[] =>
  Array.from(
    { length: (endHour - startHour) / HOURS_PER_TICK },
    (_, index) => startHour + index * HOURS_PER_TICK,
  );

/** One day's shifts as bars along an axis of local time, with one virtualised row per event. */
export function DayTimeline({ empty }: { empty: ReactNode }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const { shifts } = useCalendar();
  const axis = getAxis(shifts);
  return (
    <>
      {shifts.length > 0 && (
        <Row gap={0} aria-hidden style={styles.headings}>
          {getTickHours(axis).map((hour) => (
            <Text
              key={hour}
              variant="caption"
              weight="500"
              tone="muted"
              numberOfLines={1}
              tabular
              grow
            >
              {format.clockTime(`${String(hour % 24).padStart(2, '0')}:00`)}
            </Text>
          ))}
        </Row>
      )}
      <List
        items={groupByEvent(shifts)}
        keyOf={(group) => group.firstShift.eventId}
        gap={space.sm}
        renderItem={(group) => <TimelineRow group={group} axis={axis} />}
        empty={empty}
      />
    </>
  );
}

function TimelineRow({ group, axis }: { group: EventGroup; axis: HourRange }): ReactNode {
  const styles = useStyles();
  const shiftText = useShiftText();
  const { selectedDate, now } = useCalendar();
  const toWidth = (hours: number): `${number}%` =>
    `${(100 * hours) / (axis.endHour - axis.startHour)}%`;
  const toOffset = (hour: number): `${number}%` => toWidth(hour - axis.startHour);
  const currentHour = (wallClock(now, group.firstShift.timeZone) - Date.parse(selectedDate)) / HOUR;
  const isNowOnAxis = currentHour >= axis.startHour && currentHour < axis.endHour;
  return (
    <Card gap={0} padding={0} style={styles.row}>
      <EventLabel shift={group.firstShift} style={styles.label}>
        <Text variant="caption" tone="soft" tabular>
          {shiftText.formatSummary(group.shifts)}
        </Text>
      </EventLabel>
      <View style={styles.track}>
        {getTickHours(axis).map((hour) => (
          <View key={hour} style={[styles.tickLine, { left: toOffset(hour) }]} />
        ))}
        {isNowOnAxis && (
          <View style={[styles.tickLine, styles.nowLine, { left: toOffset(currentHour) }]} />
        )}
        {group.shifts.map((shift) => {
          const { startHour, endHour } = getDrawnRange(shift);
          const position = { marginLeft: toOffset(startHour), width: toWidth(endHour - startHour) };
          return <ShiftBlock key={shift.id} shift={shift} style={position} />;
        })}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  headings: {
    paddingTop: space.sm,
    paddingLeft: space.gutter + EVENT_COLUMN_WIDTH,
    paddingRight: space.gutter,
  },
  row: { flexDirection: 'row', overflow: 'hidden' },
  label: { width: EVENT_COLUMN_WIDTH, gap: 2, padding: space.md, outlineOffset: -3 },
  track: { flex: 1, justifyContent: 'center', gap: space.xs, paddingVertical: space.sm },
  tickLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.hairline },
  nowLine: { width: 2, backgroundColor: colors.primary },
}));
