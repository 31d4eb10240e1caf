import { MINUTE } from '@salver/core/rules/time';
import { use, useCallback, useEffect, type ReactNode } from 'react';
import { AttentionList } from '@/components/dashboard/AttentionList';
import { DashboardCharts } from '@/components/dashboard/DashboardCharts';
import { KpiTiles } from '@/components/dashboard/KpiTiles';
import { EventFilter } from '@/components/events/EventFilter';
import { useRangeParams } from '@/components/reports/useRangeParams';
import {
  ChipRow,
  DateRangeChip,
  EmptyState,
  IconButton,
  ReadView,
  Screen,
  type RangePreset,
} from '@/components/ui';
import { InViewContext } from '@/contexts/InViewContext';
import { useMembership } from '@/contexts/MembershipContext';
import { useNavigate } from '@/hooks/useNavigate';
import { useParams, useSetParams } from '@/hooks/useParams';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

const PRESETS: RangePreset[] = [
  'today',
  'thisWeek',
  'nextWeek',
  'thisMonth',
  'lastMonth',
  'thisYear',
];

/** Every check-in changes the data, so reloads are throttled. */
const READ_OPTIONS = { throttleMs: 5000, holdPrevious: true };

export default function DashboardScreen(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const setParams = useSetParams();
  const range = useRangeParams('Dashboard');
  const { eventId } = useParams('Dashboard');
  const query = { ...range, eventId };
  const read = useRead('GET /dashboard', { query }, READ_OPTIONS);
  const { data: attention, reload: reloadAttention } = useRead(
    'GET /dashboard/attention',
    {},
    READ_OPTIONS,
  );
  const { reload: reloadKpis } = read;
  const reload = useCallback(async () => {
    await Promise.all([reloadKpis(), reloadAttention()]);
  }, [reloadKpis, reloadAttention]);

  // Workers become Not arrived and Absent as time passes, without any event from the server.
  const isInView = use(InViewContext);
  useEffect(() => {
    if (!isInView) return;
    const timer = setInterval(reload, MINUTE);
    return () => clearInterval(timer);
  }, [isInView, reload]);

  return (
    <Screen
      subtitle={useMembership().agency.name}
      read={{ ...read, reload }}
      actions={
        navigate.canOpen('Reports') && (
          <IconButton
            icon="file-text"
            label={t('dashboard.openReports')}
            onPress={() => navigate('Reports', query)}
          />
        )
      }
      toolbar={
        <ChipRow scroll>
          <DateRangeChip
            label={t('common.dates')}
            value={range}
            presets={PRESETS}
            onChange={({ from, to }) => setParams({ from, to })}
          />
          <EventFilter
            value={eventId}
            range={range}
            onChange={(id) => setParams({ eventId: id })}
          />
        </ChipRow>
      }
    >
      <ReadView read={read}>
        {(dashboard) => {
          const { headcount, cost, unapprovedCost } = dashboard.totals;
          const hasData = headcount > 0 || Number(cost) > 0 || Number(unapprovedCost) > 0;
          return (
            <>
              <KpiTiles dashboard={dashboard} />
              {attention && <AttentionList attention={attention} />}
              {hasData ? (
                <DashboardCharts key={`${range.from} ${range.to}`} dashboard={dashboard} />
              ) : (
                <EmptyState
                  icon="bar-chart-2"
                  title={t('dashboard.emptyTitle')}
                  message={t('dashboard.emptyMessage')}
                  action={{
                    label: t('dashboard.createEvent'),
                    onPress: () => navigate('NewEvent'),
                  }}
                />
              )}
            </>
          );
        }}
      </ReadView>
    </Screen>
  );
}
