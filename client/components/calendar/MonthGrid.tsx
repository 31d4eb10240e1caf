import { chunks, groupBy } from '@salver/core/collections';
import { getCalendarRange, type CalendarShift } from '@salver/core/rules/calendar';
import { countSlots, getGroupStatus } from '@salver/core/rules/calendarView';
import { datesIn, isWithin, monthOf, type LocalDate } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Icon, makeStyles, radius, space, Tap, Text, useLayout } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { useCalendar } from './CalendarContext';
import { DayNumber } from './DayNumber';
import { GridScroller } from './GridScroller';
import { StatusBlock } from './StatusBlock';
import { STATUS_ICONS, STATUS_TONES } from './statusTones';
import { useShiftText } from './useShiftText';
import { WeekdayHeadings } from './WeekdayHeadings';

const MAX_LINES_PER_DAY = 3;

/** The month on a wide screen. A day lists an organiser's events, or a worker's shifts. */
export function MonthGrid({ empty }: { empty: ReactNode }): ReactNode {
  const styles = useStyles();
  const { selectedDate, shifts } = useCalendar();
  const weeks = chunks(datesIn(getCalendarRange(selectedDate)), 7);
  return (
    <GridScroller>
      {shifts.length === 0 && <View>{empty}</View>}
      <Card gap={0} padding={0} grow style={styles.grid}>
        <WeekdayHeadings />
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map((date, index) => (
              <DayCell key={date} date={date} hasDivider={index > 0} />
            ))}
          </View>
        ))}
      </Card>
    </GridScroller>
  );
}

function DayCell({ date, hasDivider }: { date: LocalDate; hasDivider: boolean }): ReactNode {
  const styles = useStyles();
  const t = useText();
  const shiftText = useShiftText();
  const isOrganiser = useCan('organise');
  const { selectedDate, today, now, shiftsByDate, openDay } = useCalendar();
  const shifts = shiftsByDate.get(date) ?? [];
  const { accepted, headcount } = countSlots(shifts);
  const groups = [...groupBy(shifts, (shift) => (isOrganiser ? shift.eventId : shift.id))];
  const hiddenCount = groups.length - MAX_LINES_PER_DAY;
  const isOtherMonth = !isWithin(date, monthOf(selectedDate));
  return (
    <View
      style={[styles.cell, hasDivider && styles.cellDivider, isOtherMonth && styles.otherMonth]}
    >
      <Tap
        label={shiftText.formatDayLabel(date, shifts)}
        hitSlop={space.sm}
        onPress={() => openDay(date)}
        style={styles.dayRow}
      >
        <DayNumber date={date} filled={date === today} muted={isOtherMonth} />
        {isOrganiser && groups.length > 1 && headcount > 0 && (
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
      {groups.slice(0, MAX_LINES_PER_DAY).map(([key, groupShifts]) => (
        <EventLine key={key} shifts={groupShifts} />
      ))}
      {hiddenCount > 0 && (
        <Tap onPress={() => openDay(date)} style={styles.moreLink}>
          <Text variant="caption" weight="500" tone="muted">
            {t('calendar.more', { count: hiddenCount })}
          </Text>
        </Tap>
      )}
    </View>
  );
}

/** One event's shifts on one day. It opens the shift if there is only one, and otherwise the day. */
function EventLine({ shifts }: { shifts: CalendarShift[] }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const shiftText = useShiftText();
  const isOrganiser = useCan('organise');
  // A tablet's column is too narrow for the name and the count on one line.
  const isSingleLine = useLayout() === 'wide';
  const { now, selectedShiftId, openShift, openDay } = useCalendar();
  const [firstShift] = shifts;
  if (!firstShift) return null;

  const { id, eventName, date, startsAt, timeZone } = firstShift;
  const isSingleShift = shifts.length === 1;
  const status = getGroupStatus(shifts, now);
  const tone = STATUS_TONES[status];
  const { accepted, headcount } = countSlots(shifts);
  const groupLabel = `${eventName}, ${shiftText.formatDayLabel(date, shifts)}`;
  return (
    <StatusBlock
      status={status}
      label={isSingleShift ? shiftText.formatLabel(firstShift, status) : groupLabel}
      selected={shifts.some((shift) => shift.id === selectedShiftId)}
      onPress={() => (isSingleShift ? openShift(id) : openDay(date))}
      style={isSingleLine && styles.line}
    >
      <Text variant="caption" weight="500" numberOfLines={1} grow={isSingleLine}>
        {isOrganiser ? eventName : `${format.time(startsAt, timeZone)} ${eventName}`}
      </Text>
      {isOrganiser && headcount > 0 ? (
        <Text variant="caption" weight="700" tone={tone} tabular>
          {accepted}/{headcount}
        </Text>
      ) : (
        <Icon name={STATUS_ICONS[status]} size={12} tone={tone} />
      )}
    </StatusBlock>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { overflow: 'hidden' },
  week: {
    flexGrow: 1,
    flexDirection: 'row',
    minHeight: 88,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  cell: { width: `${100 / 7}%`, gap: 2, padding: space.xs },
  cellDivider: { borderLeftWidth: 1, borderColor: colors.hairline },
  otherMonth: { backgroundColor: colors.page },
  dayRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: space.xs,
    borderRadius: radius.badge,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  moreLink: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.badge },
}));
