import { countSlots, getGroupStatus, groupByEvent } from '@salver/core/rules/calendarView';
import { datesIn, weekdayOf, weekOf, type LocalDate } from '@salver/core/rules/time';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AddShiftSheet, type AddShiftTarget } from '@/components/events/AddShiftSheet';
import { Button, makeStyles, radius, Row, size, space, Tap, Text } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';
import { AddCell } from './AddCell';
import { useCalendar } from './CalendarContext';
import { DayNumber } from './DayNumber';
import { GridScroller } from './GridScroller';
import { STATUS_TONES } from './statusTones';
import { useShiftText } from './useShiftText';
import { WeekEventCard } from './WeekEventCard';

/** The columns are not virtualised, so a busier day links to the day view, which is. */
const MAX_EVENTS_PER_DAY = 12;
/** Below this width the grid scrolls horizontally. */
const MIN_GRID_WIDTH = 660;

/** Seven columns of event cards, each ending in a cell that creates an event on that day. */
export function WeekGrid({ empty }: { empty: ReactNode }): ReactNode {
  const styles = useStyles();
  const { selectedDate, shifts } = useCalendar();
  const [addTarget, setAddTarget] = useState<AddShiftTarget>();
  const dates = datesIn(weekOf(selectedDate));
  return (
    <>
      <ScrollView horizontal contentContainerStyle={styles.grid}>
        <View style={styles.headings}>
          {dates.map((date) => (
            <DayHeading key={date} date={date} />
          ))}
        </View>
        <GridScroller>
          <View style={styles.columns}>
            {dates.map((date) => (
              <DayColumn key={date} date={date} onAddShift={setAddTarget} />
            ))}
          </View>
          {shifts.length === 0 && <View>{empty}</View>}
        </GridScroller>
      </ScrollView>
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

interface DayColumnProps {
  date: LocalDate;
  onAddShift(target: AddShiftTarget): void;
}

function DayColumn({ date, onAddShift }: DayColumnProps): ReactNode {
  const styles = useStyles();
  const t = useText();
  const format = useFormat();
  const navigate = useNavigate();
  const { today, shiftsByDate, openDay } = useCalendar();
  const canAdd = useCan('organise') && date >= today;
  const groups = groupByEvent(shiftsByDate.get(date) ?? []);
  const hiddenCount = groups.length - MAX_EVENTS_PER_DAY;
  return (
    <View style={styles.column}>
      {groups.slice(0, MAX_EVENTS_PER_DAY).map((group) => (
        <WeekEventCard
          key={group.firstShift.eventId}
          group={group}
          onAddShift={canAdd ? onAddShift : undefined}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={t('calendar.more', { count: hiddenCount })}
          variant="text"
          compact
          onPress={() => openDay(date)}
        />
      )}
      {canAdd && (
        <AddCell
          label={t('calendar.newEventOn', { date: format.date(date, 'weekday') })}
          caption={t('common.event')}
          onPress={() => navigate('NewEvent', { date })}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'column', width: '100%', minWidth: MIN_GRID_WIDTH },
  headings: {
    flexDirection: 'row',
    gap: space.xs,
    marginHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  heading: {
    flex: 1,
    minHeight: size.touch,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.inner,
  },
  columns: { flexDirection: 'row', gap: space.xs },
  column: { flex: 1, gap: space.sm },
}));
