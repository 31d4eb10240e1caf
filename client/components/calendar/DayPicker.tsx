import { chunks, unique } from '@salver/core/collections';
import {
  getCalendarRange,
  getDisplayStatus,
  type CalendarShift,
} from '@salver/core/rules/calendar';
import { countSlots, getGroupStatus, getViewRange } from '@salver/core/rules/calendarView';
import { datesIn, isWithin, weekOf, type LocalDate } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Icon, makeStyles, radius, Row, space, Tap, Text, useTheme } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useCalendar } from './CalendarContext';
import { DayNumber } from './DayNumber';
import { StatusLegend } from './StatusLegend';
import { STATUS_ICONS, STATUS_TONES } from './statusTones';
import { SwipePager } from './SwipePager';
import { useShiftText } from './useShiftText';
import { WeekdayHeadings } from './WeekdayHeadings';

/** From this headcount on, "accepted/headcount" is too wide for a phone's cell. */
const MIN_HEADCOUNT_FOR_PERCENT = 100;
const MAX_STATUS_ICONS = 2;

/** The phone's week strip or month grid. Each day shows its coverage, or the worker's statuses. */
export function DayPicker(): ReactNode {
  const styles = useStyles();
  const { view, selectedDate } = useCalendar();
  const range = view === 'month' ? getCalendarRange(selectedDate) : weekOf(selectedDate);
  return (
    <SwipePager>
      <Card gap={0} padding={space.xs}>
        <WeekdayHeadings />
        {chunks(datesIn(range), 7).map((week, index) => (
          <Row key={week[0]} gap={0} style={index > 0 && styles.divided}>
            {week.map((date) => (
              <DayCell key={date} date={date} />
            ))}
          </Row>
        ))}
        {view === 'month' && (
          <View style={[styles.divided, styles.legend]}>
            <StatusLegend />
          </View>
        )}
      </Card>
    </SwipePager>
  );
}

function DayCell({ date }: { date: LocalDate }): ReactNode {
  const styles = useStyles();
  const shiftText = useShiftText();
  const isOrganiser = useCan('organise');
  const { view, selectedDate, shiftsByDate, selectDate } = useCalendar();
  const shifts = shiftsByDate.get(date) ?? [];
  const isSelected = date === selectedDate;
  const showsCoverage = isOrganiser && countSlots(shifts).headcount > 0;
  return (
    <Tap
      label={shiftText.formatDayLabel(date, shifts)}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={() => selectDate(date)}
      style={styles.cell}
    >
      <DayNumber
        date={date}
        filled={isSelected}
        muted={!isWithin(date, getViewRange(view, selectedDate))}
      />
      <Row gap={2} style={styles.marks}>
        {showsCoverage ? <CoverageMark shifts={shifts} /> : <StatusMarks shifts={shifts} />}
      </Row>
    </Tap>
  );
}

function CoverageMark({ shifts }: { shifts: CalendarShift[] }): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const tone = STATUS_TONES[getGroupStatus(shifts, useCalendar().now)];
  const { accepted, headcount } = countSlots(shifts);
  return (
    <View style={[styles.mark, { backgroundColor: tones[tone].tint }]}>
      <Text
        variant="caption"
        weight="600"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        tabular
      >
        {headcount < MIN_HEADCOUNT_FOR_PERCENT
          ? `${accepted}/${headcount}`
          : `${Math.floor((100 * accepted) / headcount)}%`}
      </Text>
    </View>
  );
}

function StatusMarks({ shifts }: { shifts: CalendarShift[] }): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const { now } = useCalendar();
  const statuses = unique(shifts.map((shift) => getDisplayStatus(shift, now)));
  return statuses.slice(0, MAX_STATUS_ICONS).map((status) => (
    <View key={status} style={[styles.mark, { backgroundColor: tones[STATUS_TONES[status]].tint }]}>
      <Icon name={STATUS_ICONS[status]} size={12} tone={STATUS_TONES[status]} />
    </View>
  ));
}

const useStyles = makeStyles(({ colors }) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: 1,
    paddingTop: 2,
    paddingBottom: 4,
    borderRadius: radius.inner,
  },
  marks: { height: 18 },
  mark: {
    height: 18,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.badge,
  },
  legend: { paddingTop: space.sm, paddingBottom: space.xs },
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
}));
