import type { Dashboard } from '@salver/core/api/routes/dashboard';
import type { ReactNode } from 'react';
import { Card, Grid, joinParts, KeyValue, ProgressBar, space, Stack, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMoney } from '@/hooks/useMoney';
import { useText } from '@/hooks/useText';
import { KpiChart } from './KpiChart';

export function DashboardCharts({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatMoney = useMoney();
  return (
    <Grid>
      <KpiChart
        title={t('dashboard.charts.cost')}
        dashboard={dashboard}
        formatValue={(value) => formatMoney(String(value))}
        series={[
          { label: t('dashboard.approved'), tone: 'blue', getValue: (kpis) => Number(kpis.cost) },
          {
            label: t('dashboard.unapproved'),
            tone: 'amber',
            getValue: (kpis) => Number(kpis.unapprovedCost),
          },
          {
            label: t('dashboard.scheduled'),
            tone: 'neutral',
            getValue: (kpis) => Number(kpis.scheduledCost),
          },
        ]}
      />
      <KpiChart
        title={t('dashboard.charts.coverage')}
        dashboard={dashboard}
        formatValue={format.number}
        series={[
          { label: t('dashboard.filled'), tone: 'green', getValue: (kpis) => kpis.accepted },
          {
            label: t('dashboard.unfilled'),
            tone: 'neutral',
            getValue: (kpis) => kpis.headcount - kpis.accepted,
          },
        ]}
      />
      <KpiChart
        title={t('dashboard.charts.attendance')}
        dashboard={dashboard}
        formatValue={format.number}
        series={[
          { label: t('dashboard.absent'), tone: 'red', getValue: (kpis) => kpis.absent },
          { label: t('dashboard.onTime'), tone: 'green', getValue: (kpis) => kpis.onTime },
          { label: t('dashboard.late'), tone: 'amber', getValue: (kpis) => kpis.late },
        ]}
      />
      <JobTitleCosts jobTitles={dashboard.jobTitles} />
    </Grid>
  );
}

function JobTitleCosts({ jobTitles }: Pick<Dashboard, 'jobTitles'>): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatMoney = useMoney();
  const title = t('dashboard.charts.jobTitles');
  const maxCost = Number(jobTitles[0]?.cost);
  return (
    <Card label={title} grow>
      <Text variant="title" heading={2}>
        {title}
      </Text>
      {jobTitles.length === 0 && <Text tone="muted">{t('dashboard.noApprovedWork')}</Text>}
      {jobTitles.map(({ id, name, hours, cost }) => (
        <Stack key={id} gap={space.xs}>
          <KeyValue label={joinParts(name, format.hours(hours))} value={formatMoney(cost)} />
          <ProgressBar label={name} value={Number(cost) / maxCost} />
        </Stack>
      ))}
    </Card>
  );
}
