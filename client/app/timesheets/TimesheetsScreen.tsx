import type { TimesheetTotals } from '@salver/core/api/routes/timesheets';
import { MAX_TIMESHEET_ROWS } from '@salver/core/rules/timesheets';
import { useState, type ReactNode } from 'react';
import { WideToolbar } from '@/components/payroll/WideToolbar';
import { AddRowSheet } from '@/components/timesheets/AddRowSheet';
import { ApproveCleanButton, SelectionActions } from '@/components/timesheets/BulkActions';
import { ReviewSheet } from '@/components/timesheets/ReviewSheet';
import { RowList } from '@/components/timesheets/RowList';
import { ScopeFilters } from '@/components/timesheets/TimesheetFilters';
import { TimesheetSummary } from '@/components/timesheets/TimesheetSummary';
import { useTimesheets } from '@/components/timesheets/useTimesheets';
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  ReadView,
  Screen,
  SearchField,
  joinParts,
  useLayout,
} from '@/components/ui';
import { useCan } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useNavigate } from '@/hooks/useNavigate';
import { useParams, useSetParams } from '@/hooks/useParams';
import { useText } from '@/hooks/useText';

export default function TimesheetsScreen(): ReactNode {
  const t = useText();
  const format = useFormat();
  const navigate = useNavigate();
  const setParams = useSetParams();
  const { assignmentId } = useParams('Timesheets');
  const canManage = useCan('manage');
  const isWide = useLayout() === 'wide';
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const { filter, state, filterKey, read, loadMore } = useTimesheets(search);
  const [selection, setSelection] = useState({ filterKey, ids: new Set<string>() });

  const { rows = [], shift = null } = read.data ?? {};
  const selectedRows =
    selection.filterKey === filterKey
      ? rows.filter((row) => selection.ids.has(row.assignmentId))
      : [];
  const selectedIds = selectedRows.map((row) => row.assignmentId);
  const selectRows = (ids: string[]): void => setSelection({ filterKey, ids: new Set(ids) });

  function clearFilters(): void {
    setSearch('');
    setParams({ state: undefined, issue: undefined, eventId: undefined, jobTitleId: undefined });
  }

  function renderFooter({ counts }: TimesheetTotals): ReactNode {
    if (selectedRows.length > 0) {
      return <SelectionActions rows={selectedRows} onClear={() => selectRows([])} />;
    }
    if (counts.clean > 0) return <ApproveCleanButton filter={filter} count={counts.clean} />;
    if (counts.review > 0 || counts.approved === 0) return null;
    return (
      <Button
        label={t('timesheets.goToPayroll')}
        icon="arrow-right"
        variant="tinted"
        onPress={() => navigate.backTo('Payroll')}
      />
    );
  }

  const isFiltered = [state, filter.issue, filter.eventId, filter.jobTitleId, search].some(Boolean);
  const emptyState = isFiltered ? (
    <EmptyState
      icon="filter"
      title={t('timesheets.noMatches')}
      action={{ label: t('timesheets.clearFilters'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="clipboard"
      title={t('timesheets.empty')}
      message={t('timesheets.emptyHint')}
    />
  );
  const searchField = (
    <SearchField
      label={t('timesheets.search')}
      value={search}
      onChange={setSearch}
      maxLength={100}
    />
  );
  const toolbar = isWide ? (
    <WideToolbar searchField={searchField}>
      <ScopeFilters filter={filter} />
    </WideToolbar>
  ) : (
    <>
      {searchField}
      <ScopeFilters filter={filter} />
    </>
  );
  const addAction = { label: t('timesheets.addRow'), onPress: () => setIsAdding(true) };

  return (
    <Screen
      fill
      read={read}
      subtitle={
        shift
          ? joinParts(format.date(shift.date, 'weekday'), shift.jobTitle, shift.eventName)
          : undefined
      }
      actions={canManage && !isWide && <IconButton icon="plus" {...addAction} />}
      fab={canManage && isWide && addAction}
      toolbar={toolbar}
      footer={canManage && read.data && renderFooter(read.data)}
    >
      <ReadView read={read}>
        {(totals) => (
          <>
            <RowList
              rows={rows}
              selection={canManage ? { keys: selectedIds, onChange: selectRows } : undefined}
              onRowPress={(row) => setParams({ assignmentId: row.assignmentId })}
              onEndReached={loadMore}
              empty={emptyState}
              header={<TimesheetSummary totals={totals} state={state} />}
              footer={
                rows.length === MAX_TIMESHEET_ROWS && (
                  <Banner message={t('timesheets.truncated', { limit: rows.length })} />
                )
              }
            />
            {assignmentId ? <ReviewSheet assignmentId={assignmentId} rows={rows} /> : null}
          </>
        )}
      </ReadView>
      {isAdding && <AddRowSheet initialShift={shift} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
