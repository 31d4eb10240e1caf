import type { DocumentRequest } from '@salver/core/api/routes/documents';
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
  Select,
  useLayout,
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
  const layout = useLayout();
  const dispatch = useDispatch();
  const setParams = useSetParams();
  const range = useRangeParams('Reports');
  const { view: viewParam, clientId, eventId } = useParams('Reports');
  const view = VIEWS.find((name) => name === viewParam) ?? 'event';
  const clientsRead = useRead('GET /clients');
  const clients = clientsRead.data?.clients ?? [];
  const selectClient = (id: string | undefined): void => setParams({ clientId: id });

  async function reloadAll(): Promise<void> {
    dispatch(dataChanged());
    await clientsRead.reload();
  }

  function getContent(): { body: ReactNode; document?: DocumentRequest } {
    const filter = { ...range, eventId };
    if (view !== 'statement') {
      const reportFilter = { ...filter, clientId, groupBy: view };
      return {
        body: <ReportView key={view} filter={reportFilter} />,
        document: { kind: 'report', ...reportFilter },
      };
    }
    if (!clientId)
      return { body: <StatementClientList read={clientsRead} onSelect={selectClient} /> };
    return {
      body: <ClientStatementView key={clientId} clientId={clientId} filter={filter} />,
      document: { kind: 'clientStatement', ...filter, clientId },
    };
  }

  const { body, document } = getContent();
  const exportButtons = document && <ExportButtons document={document} primary compact />;
  const ViewPicker = layout === 'phone' ? Select : ChipGroup;
  return (
    <Screen
      fill
      read={{ ...clientsRead, reload: reloadAll }}
      actions={
        <>
          {layout === 'wide' && exportButtons}
          <RecentFilesButton />
        </>
      }
      footer={layout !== 'wide' && exportButtons}
      toolbar={
        <>
          <ViewPicker
            label={t('reports.view')}
            hideLabel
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
              onChange={selectClient}
            />
            <EventFilter
              value={eventId}
              range={range}
              onChange={(id) => setParams({ eventId: id })}
            />
          </ChipRow>
        </>
      }
    >
      {body}
    </Screen>
  );
}
