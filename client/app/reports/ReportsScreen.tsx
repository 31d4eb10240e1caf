import { REPORT_GROUPINGS } from '@salver/core/rules/reports';
import type { ReactNode } from 'react';
import { useDispatch } from 'react-redux';
import { ExportButtons } from '@/components/documents/ExportButtons';
import { RecentFilesButton } from '@/components/documents/RecentFilesButton';
import { EventFilter } from '@/components/events/EventFilter';
import { ClientStatementView } from '@/components/reports/ClientStatementView';
import { ReportView } from '@/components/reports/ReportView';
import { StatementClientList } from '@/components/reports/StatementClientList';
import { useRangeParams } from '@/components/reports/useRangeParams';
import {
  ChipGroup,
  ChipRow,
  DateRangeChip,
  FilterChip,
  Screen,
  type RangePreset,
} from '@/components/ui';
import { useParams, useSetParams } from '@/hooks/useParams';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { dataChanged } from '@/store/revision';

const VIEWS = [...REPORT_GROUPINGS, 'statement'] as const;
const PRESETS: RangePreset[] = ['thisWeek', 'lastWeek', 'thisMonth', 'lastMonth', 'thisYear'];

export default function ReportsScreen(): ReactNode {
  const t = useText();
  const dispatch = useDispatch();
  const setParams = useSetParams();
  const range = useRangeParams('Reports');
  const { view: viewParam, clientId, eventId } = useParams('Reports');
  const view = VIEWS.find((name) => name === viewParam) ?? 'event';
  const filter = { ...range, clientId, eventId };
  const clientsRead = useRead('GET /clients');
  const clients = clientsRead.data?.clients ?? [];

  async function reloadAll(): Promise<void> {
    dispatch(dataChanged());
    await clientsRead.reload();
  }

  const frame = {
    fill: true,
    read: { ...clientsRead, reload: reloadAll },
    actions: <RecentFilesButton />,
    toolbar: (
      <>
        <ChipGroup
          label={t('reports.view')}
          hideLabel
          scroll
          options={VIEWS.map((value) => ({ value, label: t(`reports.views.${value}`) }))}
          value={view}
          onChange={(value) => setParams({ view: value })}
        />
        <ChipRow scroll>
          <DateRangeChip
            label={t('common.dates')}
            value={range}
            presets={PRESETS}
            onChange={({ from, to }) => setParams({ from, to })}
          />
          <FilterChip
            label={t('common.client')}
            icon="briefcase"
            options={clients.map(({ id, name }) => ({ value: id, label: name }))}
            value={clientId}
            onChange={(id) => setParams({ clientId: id })}
          />
          <EventFilter
            value={eventId}
            range={range}
            onChange={(id) => setParams({ eventId: id })}
          />
        </ChipRow>
      </>
    ),
  };

  if (view !== 'statement') {
    const reportFilter = { ...filter, groupBy: view };
    return (
      <Screen
        {...frame}
        footer={<ExportButtons document={{ kind: 'report', ...reportFilter }} primary compact />}
      >
        <ReportView key={view} filter={reportFilter} />
      </Screen>
    );
  }
  if (!clientId) {
    return (
      <Screen {...frame}>
        <StatementClientList read={clientsRead} onSelect={(id) => setParams({ clientId: id })} />
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      footer={
        <ExportButtons
          document={{ kind: 'clientStatement', ...filter, clientId }}
          primary
          compact
        />
      }
    >
      <ClientStatementView key={clientId} clientId={clientId} filter={{ ...range, eventId }} />
    </Screen>
  );
}
