import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, size, space, Stack, Text } from '@/components/ui';
import { useCalendar } from './CalendarContext';
import { DayTimeline } from './DayTimeline';
import { MonthGrid } from './MonthGrid';
import { StaffWeekButton, useCanStaffWeek } from './StaffWeekButton';
import { StatusLegend } from './StatusLegend';
import { useShiftText } from './useShiftText';
import { WeekGrid } from './WeekGrid';

interface PlanningGridProps {
  /** Rendered above the grid. */
  banner: ReactNode;
  /** Rendered if the range has no shifts. */
  empty: ReactNode;
}

/** The calendar on a tablet or a PC. */
export function PlanningGrid({ banner, empty }: PlanningGridProps): ReactNode {
  const shiftText = useShiftText();
  const canStaffWeek = useCanStaffWeek();
  const { view, selectedDate, shifts } = useCalendar();
  return (
    <>
      <Stack gap={space.sm} style={styles.header}>
        {banner}
        <Row wrap gap={space.lg} style={styles.summary}>
          <Text variant="label" tone="soft" tabular style={styles.totals}>
            {shiftText.formatSummary(shifts)}
          </Text>
          <StatusLegend />
          {canStaffWeek && <StaffWeekButton />}
        </Row>
      </Stack>
      {view === 'month' && <MonthGrid empty={empty} />}
      {view === 'week' && <WeekGrid key={selectedDate} empty={empty} />}
      {view === 'day' && <DayTimeline key={selectedDate} empty={empty} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter },
  summary: { minHeight: size.touch, rowGap: space.xs, alignContent: 'center' },
  totals: { flexGrow: 1 },
});
