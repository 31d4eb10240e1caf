import type { StatementLine } from '@salver/core/api/routes/reports';
import type { DateRange } from '@salver/core/rules/time';
import { useState, type ReactNode } from 'react';
import { ChargeRateSheet } from '@/components/documents/ChargeRateSheet';
import {
  Banner,
  Card,
  EmptyState,
  joinParts,
  KeyValue,
  List,
  ReadView,
  space,
  Table,
  Text,
  useLayout,
  type Column,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMoney } from '@/hooks/useMoney';
import { useNavigate } from '@/hooks/useNavigate';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { ReportSummary } from './ReportSummary';

interface ClientStatementViewProps {
  clientId: string;
  filter: DateRange & { eventId?: string };
}

export function ClientStatementView({ clientId, filter }: ClientStatementViewProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatMoney = useMoney();
  const navigate = useNavigate();
  const isWide = useLayout() === 'wide';
  const [editedTitle, setEditedTitle] = useState<{ id: string; name: string }>();
  const read = useRead(
    'GET /clients/:clientId/statement',
    { params: { clientId }, query: filter },
    { holdPrevious: true, throttleMs: 1000 },
  );

  const openTimesheet = ({ shiftId }: StatementLine): void => navigate('Timesheets', { shiftId });
  const formatRate = ({ charge }: StatementLine): string =>
    charge ? formatMoney(charge.hourlyRate) : t('reports.chargeRates.notSet');
  const formatAmount = ({ charge }: StatementLine): string =>
    charge ? formatMoney(charge.amount) : '–';
  const columns: Column<StatementLine>[] = [
    { title: t('common.date'), render: (line) => format.date(line.date) },
    { title: t('common.event'), flex: 2.4, render: (line) => line.eventName },
    { title: t('common.jobTitle'), flex: 1.4, render: (line) => line.jobTitle },
    { title: t('reports.statement.staff'), align: 'right', render: (line) => line.attendanceCount },
    { title: t('common.hours'), align: 'right', render: (line) => format.number(line.hours) },
    { title: t('reports.statement.rate'), align: 'right', render: formatRate },
    { title: t('reports.statement.amount'), align: 'right', render: formatAmount },
  ];
  const renderCard = (line: StatementLine): ReactNode => (
    <Card
      stripe={line.charge ? 'blue' : 'amber'}
      gap={space.xs}
      onPress={() => openTimesheet(line)}
      grow
    >
      <Text variant="title">{line.eventName}</Text>
      <Text variant="caption" tone="muted">
        {joinParts(format.date(line.date), `${line.attendanceCount} × ${line.jobTitle}`)}
      </Text>
      <KeyValue
        label={joinParts(format.hours(line.hours), formatRate(line))}
        value={formatAmount(line)}
      />
    </Card>
  );

  return (
    <>
      <ReadView read={read}>
        {({ lines, totals, unratedJobTitles, unapprovedRowCount }) => {
          const listProps = {
            items: lines,
            keyOf: (line: StatementLine) => line.shiftId,
            header: (
              <>
                <ReportSummary {...{ totals, unapprovedRowCount, filter }} />
                {unratedJobTitles.length > 0 && (
                  <Banner
                    tone="amber"
                    message={t('reports.statement.unrated', {
                      jobTitles: unratedJobTitles.map(({ name }) => name).join(', '),
                    })}
                    action={{
                      label: t('reports.chargeRates.set'),
                      onPress: () => setEditedTitle(unratedJobTitles[0]),
                    }}
                  />
                )}
                <Text variant="caption" tone="muted">
                  {t('reports.statement.exportNote')}
                </Text>
              </>
            ),
            empty: (
              <EmptyState
                icon="file-text"
                title={t('reports.emptyTitle')}
                message={t('reports.emptyMessage')}
              />
            ),
          };
          return isWide ? (
            <Table
              {...listProps}
              label={t('reports.views.statement')}
              columns={columns}
              onRowPress={openTimesheet}
            />
          ) : (
            <List {...listProps} columns={{ tablet: 2 }} renderItem={renderCard} />
          );
        }}
      </ReadView>
      {editedTitle && (
        <ChargeRateSheet
          clientId={clientId}
          jobTitle={editedTitle}
          rates={[]}
          onClose={() => setEditedTitle(undefined)}
        />
      )}
    </>
  );
}
