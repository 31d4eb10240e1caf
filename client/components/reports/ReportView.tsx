import type { ReportFilter, ReportRow, ReportTotals } from '@salver/core/api/routes/reports';
import { sumMoney } from '@salver/core/rules/money';
import { matchesSearch } from '@salver/core/search';
import { useState, type ReactNode } from 'react';
import { EmptyState, List, ReadView, SearchField, Table, Text, useLayout } from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useNavigate } from '@/hooks/useNavigate';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { ReportRowCard } from './ReportRowCard';
import { ReportSummary } from './ReportSummary';
import { useReportColumns } from './useReportColumns';

const MIN_SEARCHABLE_ROWS = 10;

export function ReportView({ filter }: { filter: ReportFilter }): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const isWide = useLayout() === 'wide';
  const { groupBy, from, to } = filter;
  const columns = useReportColumns(groupBy);
  const [searchText, setSearchText] = useState('');
  const read = useRead('GET /reports', { query: filter }, { holdPrevious: true, throttleMs: 5000 });

  function openRow({ id }: ReportRow): void {
    if (id === null) navigate('Events');
    else if (groupBy === 'event') navigate('Event', { eventId: id });
    else if (groupBy === 'worker') navigate('Person', { memberId: id });
    else navigate('Reports', { view: 'statement', clientId: id, from, to });
  }
  const onRowPress = groupBy === 'jobTitle' ? undefined : openRow;

  return (
    <ReadView read={read}>
      {({ rows, totals, unapprovedRowCount }) => {
        const listProps = {
          items: rows.filter(({ name, detail }) => matchesSearch(`${name} ${detail}`, searchText)),
          keyOf: (row: ReportRow) => row.id ?? 'none',
          header: (
            <>
              <ReportSummary {...{ totals, unapprovedRowCount, filter }} />
              {groupBy !== 'worker' && <ReportNotes totals={totals} />}
              {(rows.length >= MIN_SEARCHABLE_ROWS || searchText !== '') && (
                <SearchField
                  label={t('common.search')}
                  value={searchText}
                  onChange={setSearchText}
                  maxLength={100}
                />
              )}
            </>
          ),
          empty:
            rows.length > 0 ? (
              <EmptyState icon="search" title={t('common.noMatches')} />
            ) : (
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
            label={t(`reports.views.${groupBy}`)}
            columns={columns}
            onRowPress={onRowPress}
          />
        ) : (
          <List
            {...listProps}
            columns={{ tablet: 2 }}
            renderItem={(row) => <ReportRowCard row={row} onPress={onRowPress} />}
          />
        );
      }}
    </ReadView>
  );
}

/** Explains why the total cost or margin differs from what the rows suggest. */
function ReportNotes({ totals }: { totals: ReportTotals }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { currency } = useMembership().agency;
  const adjustments = sumMoney([totals.bonuses, totals.vouchers], currency);
  const notes: string[] = [];
  if (Number(adjustments) > 0) {
    notes.push(t('reports.adjustmentsNote', { amount: format.money(adjustments, currency) }));
  }
  if (totals.unratedHours > 0) {
    notes.push(t('reports.unratedNote', { hours: format.hours(totals.unratedHours) }));
  }
  if (notes.length === 0) return null;
  return (
    <Text variant="caption" tone="muted">
      {notes.join(' ')}
    </Text>
  );
}
