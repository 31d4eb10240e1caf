import { groupBy } from '@salver/core/collections';
import type { CalendarShift } from '@salver/core/rules/calendar';
import { countSlots, getGroupStatus } from '@salver/core/rules/calendarView';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  joinParts,
  List,
  makeStyles,
  ProgressBar,
  radius,
  space,
  Tap,
  Text,
  useLayout,
} from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';
import { useCalendar } from './CalendarContext';
import { STATUS_TONES } from './statusTones';

const EVENT_COLUMN_WIDTH = 190;
/** Below this width the event is named above its row, which leaves the full width to the shifts. */
const MIN_WIDTH_FOR_EVENT_COLUMN = 1000;
/** Below this width the grid scrolls horizontally. */
const MIN_GRID_WIDTH = 660;

export interface EventRow {
  /** The event's first shift in the range, which carries the event's own fields. */
  firstShift: CalendarShift;
  shifts: CalendarShift[];
}

interface EventGridProps {
  /** The pinned column headings, as wide as the result of `renderRow`. */
  headings: ReactNode;
  renderRow(row: EventRow): ReactNode;
  /** A last row, aligned with the columns. */
  footer?: ReactNode;
  empty: ReactNode;
}

function groupByEvent(allShifts: CalendarShift[]): EventRow[] {
  const groups = [...groupBy(allShifts, (shift) => shift.eventId).values()];
  return groups.flatMap((shifts) => (shifts[0] ? [{ firstShift: shifts[0], shifts }] : []));
}

/** The frame of the week and day views on wide screens: one virtualised row per event. */
export function EventGrid({ headings, renderRow, footer, empty }: EventGridProps): ReactNode {
  const styles = useStyles();
  const { shifts } = useCalendar();
  const isWide = useLayout() === 'wide';
  const [hasEventColumn, setHasEventColumn] = useState(isWide);
  const columnOffset = { marginLeft: hasEventColumn ? EVENT_COLUMN_WIDTH : 0 };
  return (
    <ScrollView
      horizontal
      contentContainerStyle={styles.grid}
      onLayout={({ nativeEvent }) =>
        setHasEventColumn(nativeEvent.layout.width >= MIN_WIDTH_FOR_EVENT_COLUMN)
      }
    >
      <View style={[styles.headings, columnOffset]}>{headings}</View>
      <List
        items={groupByEvent(shifts)}
        keyOf={(row) => row.firstShift.eventId}
        gap={space.sm}
        renderItem={(row) => (
          <View
            role="group"
            aria-label={row.firstShift.eventName}
            style={[styles.card, hasEventColumn && styles.cardWithColumn]}
          >
            <EventLabel row={row} isColumn={hasEventColumn} />
            <View style={hasEventColumn && styles.shiftArea}>{renderRow(row)}</View>
          </View>
        )}
        footer={
          <>
            <View style={columnOffset}>{footer}</View>
            {shifts.length === 0 && empty}
          </>
        }
      />
    </ScrollView>
  );
}

function EventLabel({ row, isColumn }: { row: EventRow; isColumn: boolean }): ReactNode {
  const styles = useStyles();
  const t = useText();
  const navigate = useNavigate();
  const isOrganiser = useCan('organise');
  const { now } = useCalendar();
  const { eventId, eventName, venueName, approximate } = row.firstShift;
  const { accepted, headcount } = countSlots(row.shifts);
  const coverageText = t('calendar.booked', { accepted, headcount });
  const tone = STATUS_TONES[getGroupStatus(row.shifts, now)];
  const style = isColumn ? styles.labelColumn : styles.labelBand;
  const names = (
    <>
      <Text weight="600" numberOfLines={isColumn ? 2 : 1}>
        {eventName}
      </Text>
      <Text
        variant="caption"
        tone={approximate ? 'amber' : 'muted'}
        numberOfLines={2}
        grow={!isColumn}
      >
        {joinParts(venueName, approximate && t('calendar.approximate'))}
      </Text>
    </>
  );
  if (!isOrganiser) return <View style={style}>{names}</View>;
  return (
    <Tap role="link" onPress={() => navigate('Event', { eventId })} style={style}>
      {names}
      {headcount > 0 && (
        <Text variant="caption" weight="600" tone={tone} tabular>
          {coverageText}
        </Text>
      )}
      {headcount > 0 && isColumn && (
        <ProgressBar value={accepted / headcount} label={coverageText} tone={tone} />
      )}
    </Tap>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'column', width: '100%', minWidth: MIN_GRID_WIDTH },
  headings: { paddingHorizontal: space.gutter + 1 },
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  cardWithColumn: { flexDirection: 'row' },
  shiftArea: { flex: 1 },
  labelColumn: {
    width: EVENT_COLUMN_WIDTH,
    gap: 2,
    padding: space.md,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    outlineOffset: -3,
  },
  labelBand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    outlineOffset: -3,
  },
}));
