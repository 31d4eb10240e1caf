import { groupBy } from '@salver/core/collections';
import type { CalendarShift } from '@salver/core/rules/calendar';
import { addDays, type LocalDate } from '@salver/core/rules/time';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinParts, List, Row, space, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { useCalendar } from './CalendarContext';
import { DayPicker } from './DayPicker';
import { ShiftCard } from './ShiftCard';
import { StaffWeekButton, useCanStaffWeek } from './StaffWeekButton';
import { useShiftText } from './useShiftText';

type AgendaRow =
  | { type: 'heading'; date: LocalDate; shifts: CalendarShift[] }
  | { type: 'shift'; shift: CalendarShift };

/** The shifts from `firstDate` on, under a heading per day. `firstDate` always has a heading. */
function buildRows(shifts: CalendarShift[], firstDate: LocalDate): AgendaRow[] {
  const shiftsByDate = groupBy(
    shifts.filter((shift) => shift.date >= firstDate),
    (shift) => shift.date,
  );
  const rows: AgendaRow[] = [];
  if (!shiftsByDate.has(firstDate)) rows.push({ type: 'heading', date: firstDate, shifts: [] });
  for (const [date, dayShifts] of shiftsByDate) {
    rows.push({ type: 'heading', date, shifts: dayShifts });
    for (const shift of dayShifts) rows.push({ type: 'shift', shift });
  }
  return rows;
}

interface AgendaProps {
  /** Rendered above the shifts. */
  banner: ReactNode;
  /** Rendered if there is no shift from the selected day on. */
  empty: ReactNode;
}

/** The phone's calendar: a day picker over the shift cards from the selected day on. */
export function Agenda({ banner, empty }: AgendaProps): ReactNode {
  const { view, selectedDate, shifts, openShift } = useCalendar();
  const canStaffWeek = useCanStaffWeek();
  const listRef = useRef<FlashListRef<AgendaRow>>(null);
  const hasShifts = shifts.some((shift) => shift.date >= selectedDate);
  const hasHeader = view === 'month' || canStaffWeek || Boolean(banner);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view, selectedDate]);

  return (
    <>
      {view === 'week' && (
        <View style={styles.weekStrip}>
          <DayPicker />
        </View>
      )}
      <List
        ref={listRef}
        items={hasShifts ? buildRows(shifts, selectedDate) : []}
        keyOf={(row) => (row.type === 'heading' ? row.date : row.shift.id)}
        typeOf={(row) => row.type}
        renderItem={(row) =>
          row.type === 'heading' ? (
            <DayHeading date={row.date} shifts={row.shifts} />
          ) : (
            <ShiftCard shift={row.shift} onPress={() => openShift(row.shift.id)} />
          )
        }
        header={
          hasHeader && (
            <>
              {view === 'month' && <DayPicker />}
              {banner}
              {canStaffWeek && <StaffWeekButton />}
            </>
          )
        }
        empty={empty}
      />
    </>
  );
}

function DayHeading({ date, shifts }: { date: LocalDate; shifts: CalendarShift[] }): ReactNode {
  const t = useText();
  const format = useFormat();
  const shiftText = useShiftText();
  const { today } = useCalendar();
  return (
    <Row wrap justify="space-between" align="baseline" style={styles.heading}>
      <Text variant="title" heading={2}>
        {joinParts(
          date === today && t('common.today'),
          date === addDays(today, 1) && t('common.tomorrow'),
          format.date(date, 'weekday'),
        )}
      </Text>
      <Text variant="caption" tone="muted" tabular>
        {shiftText.formatSummary(shifts)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  weekStrip: { paddingHorizontal: space.gutter, paddingBottom: space.xs },
  heading: { paddingTop: space.xs, rowGap: 0 },
});
