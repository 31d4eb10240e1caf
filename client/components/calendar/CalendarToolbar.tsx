import type { CalendarShift } from '@salver/core/rules/calendar';
import { CALENDAR_VIEWS } from '@salver/core/rules/calendarView';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Row, Segments, space, Stack, useLayout } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useText } from '@/hooks/useText';
import { useCalendar } from './CalendarContext';
import { CalendarFilterChips } from './CalendarFilterChips';
import { RangeNavigator } from './RangeNavigator';
import type { CalendarParams } from './useCalendarParams';

interface CalendarToolbarProps {
  params: CalendarParams;
  loadedShifts: CalendarShift[];
  /** Applies to phones only. Wider layouts always show the filters. */
  areFiltersExpanded: boolean;
}

export function CalendarToolbar({
  params,
  loadedShifts,
  areFiltersExpanded,
}: CalendarToolbarProps): ReactNode {
  const t = useText();
  const isPhone = useLayout() === 'phone';
  const isOrganiser = useCan('organise');
  const { today } = useCalendar();

  const viewSegments = (
    <Segments
      label={t('calendar.view')}
      options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }))}
      value={params.view}
      onChange={params.setView}
      grow={isPhone}
    />
  );
  const todayChip = <Chip label={t('common.today')} onPress={() => params.setDate(today)} />;
  const filterChips = isOrganiser && (
    <CalendarFilterChips
      shifts={loadedShifts}
      filters={params.filters}
      onChange={params.setFilters}
    />
  );

  if (isPhone) {
    return (
      <Stack gap={space.xs}>
        <Row>
          {viewSegments}
          {todayChip}
        </Row>
        {areFiltersExpanded && <View style={styles.phoneFilters}>{filterChips}</View>}
        <RangeNavigator />
      </Stack>
    );
  }
  return (
    <>
      <Row wrap justify="space-between">
        <Row>
          <RangeNavigator />
          {todayChip}
        </Row>
        <View style={styles.segments}>{viewSegments}</View>
      </Row>
      {filterChips}
    </>
  );
}

const styles = StyleSheet.create({
  phoneFilters: { paddingTop: space.sm },
  segments: { minWidth: 250 },
});
