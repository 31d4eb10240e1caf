import { groupBy } from '@salver/core/collections';
import { getCalendarRange, unpackShifts } from '@salver/core/rules/calendar';
import { filterShifts, getViewRange } from '@salver/core/rules/calendarView';
import { isWithin, MINUTE, SECOND } from '@salver/core/rules/time';
import { lazy, Suspense, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Agenda } from '@/components/calendar/Agenda';
import { CalendarContext, type CalendarState } from '@/components/calendar/CalendarContext';
import { CalendarEmptyState } from '@/components/calendar/CalendarEmptyState';
import { countActiveFilters } from '@/components/calendar/CalendarFilterChips';
import { CalendarToolbar } from '@/components/calendar/CalendarToolbar';
import { FirstSteps, InviteTeamBanner } from '@/components/calendar/FirstSteps';
import { PlanningGrid } from '@/components/calendar/PlanningGrid';
import { useCalendarParams } from '@/components/calendar/useCalendarParams';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { OffersButton } from '@/components/shifts/OffersButton';
import { Loading, IconButton, ReadView, Screen, SidePane, useLayout } from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useNavigate } from '@/hooks/useNavigate';
import { useNow } from '@/hooks/useNow';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';

/** A worker has no filters, and must see that a booked shift was cancelled. */
const WORKER_FILTERS = { includeCancelled: true };
/** The sidebar, the narrowest week grid and the side pane. Below it, a shift opens as a screen. */
const MIN_WINDOW_WIDTH_FOR_PANE = 1280;

const ShiftPane = lazy(async () => {
  const module = await import('../shifts/ShiftScreen');
  return { default: module.ShiftPane };
});

export default function CalendarScreen(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const layout = useLayout();
  const isOrganiser = useCan('organise');
  const isManager = useCan('manage');
  const today = useToday();
  const now = useNow(MINUTE);
  const params = useCalendarParams();
  const { view, date } = params;
  const [areFiltersExpanded, setFiltersExpanded] = useState(false);
  const filterCount = isOrganiser ? countActiveFilters(params.filters) : 0;

  const read = useRead('GET /calendar', { query: getCalendarRange(date) }, { throttleMs: SECOND });
  const firstSteps = useRead(
    'GET /calendar/first-steps',
    {},
    { skip: !isManager, throttleMs: SECOND },
  ).data;
  const loadedShifts = useMemo(() => (read.data ? unpackShifts(read.data) : []), [read.data]);
  const filteredShifts = filterShifts(
    loadedShifts,
    isOrganiser ? params.filters : WORKER_FILTERS,
    now,
  );
  const viewRange = getViewRange(view, date);
  const hasRoomForPane = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_PANE;
  const paneShiftId = hasRoomForPane ? params.shiftId : undefined;

  const state: CalendarState = {
    view,
    selectedDate: date,
    selectedShiftId: paneShiftId,
    today,
    now,
    shifts: filteredShifts.filter((shift) => isWithin(shift.date, viewRange)),
    shiftsByDate: groupBy(filteredShifts, (shift) => shift.date),
    selectDate: params.setDate,
    openDay: params.openDay,
    openShift: hasRoomForPane ? params.setShiftId : (shiftId) => navigate('Shift', { shiftId }),
  };

  const checklist = firstSteps && !firstSteps.event && <FirstSteps completed={firstSteps} />;
  const banner = firstSteps?.event && !firstSteps.team && <InviteTeamBanner />;
  const nextShift = filteredShifts.find((shift) => shift.date > date && !shift.cancelled);
  const emptyState = (
    <CalendarEmptyState
      nextShiftDate={nextShift?.date ?? read.data?.nextDate ?? null}
      isFiltered={filterCount > 0}
      onClearFilters={() => params.setFilters({})}
    />
  );
  const Body = layout === 'phone' ? Agenda : PlanningGrid;
  const openNewEvent = (): void => navigate('NewEvent', date > today ? { date } : {});

  return (
    <CalendarContext value={state}>
      <Screen
        fill
        width="full"
        read={read}
        actions={
          <>
            {!isOrganiser && <OffersButton />}
            {isOrganiser && layout === 'phone' && (
              <IconButton
                icon="filter"
                label={t('calendar.filters')}
                variant={areFiltersExpanded ? 'primary' : 'well'}
                count={filterCount}
                onPress={() => setFiltersExpanded(!areFiltersExpanded)}
              />
            )}
            <NotificationBell />
          </>
        }
        sidePane={
          paneShiftId && (
            <SidePane title={t('shifts.shift')} onClose={() => params.setShiftId(undefined)}>
              <Suspense fallback={<Loading />}>
                <ShiftPane shiftId={paneShiftId} />
              </Suspense>
            </SidePane>
          )
        }
        fab={isOrganiser && { label: t('events.new'), onPress: openNewEvent }}
        toolbar={
          <CalendarToolbar
            params={params}
            loadedShifts={loadedShifts}
            areFiltersExpanded={areFiltersExpanded}
          />
        }
      >
        <ReadView read={read}>
          {() => <Body banner={banner} empty={checklist || emptyState} />}
        </ReadView>
      </Screen>
    </CalendarContext>
  );
}
