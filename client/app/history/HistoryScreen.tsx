import type { HistoryRow, YearHistory } from '@salver/core/api/routes/history';
import { useState, type ReactNode } from 'react';
import { RecentFilesButton } from '@/components/documents/RecentFilesButton';
import { EarningsSummary } from '@/components/history/EarningsSummary';
import { OwnRowSheet } from '@/components/history/OwnRowSheet';
import { PayslipCard } from '@/components/history/PayslipCard';
import { RowCard } from '@/components/timesheets/RowCard';
import { useRowText } from '@/components/timesheets/useRowText';
import {
  Banner,
  ChipGroup,
  EmptyState,
  List,
  ReadView,
  Screen,
  Segments,
  joinParts,
} from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useMoney } from '@/hooks/useMoney';
import { useParams, useSetParams } from '@/hooks/useParams';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

const COLUMNS = { tablet: 2, wide: 3 };

export default function HistoryScreen(): ReactNode {
  const t = useText();
  const formatMoney = useMoney();
  const { formatHours } = useRowText();
  const { member, agency } = useMembership();
  const params = useParams('History');
  const setParams = useSetParams();
  const view = params.view === 'payslips' ? 'payslips' : 'shifts';
  // Undefined selects the latest year, which is the request that is kept for offline use.
  const [year, setYear] = useState<number>();
  const latestRead = useRead('GET /history', { query: {} }, { keep: 'essential' });
  const earlierRead = useRead('GET /history', { query: { year } }, { skip: year === undefined });
  const read = year === undefined ? latestRead : earlierRead;
  const years = latestRead.data?.years ?? [];
  const openRow = read.data?.rows.find(({ shiftId }) => shiftId === params.shiftId);

  const renderRow = (row: HistoryRow): ReactNode => (
    <RowCard
      row={row}
      title={row.eventName}
      description={joinParts(row.jobTitle, row.gross !== null && formatHours(row))}
      figure={row.gross === null ? '' : formatMoney(row.gross)}
      onPress={() => setParams({ shiftId: row.shiftId })}
    />
  );

  function renderList(history: YearHistory): ReactNode {
    const header = (
      <>
        {!member.active && <Banner message={t('history.deactivated', { agency: agency.name })} />}
        {years.length > 0 && <EarningsSummary history={history} />}
      </>
    );
    if (view === 'payslips') {
      return (
        <List
          key={view}
          items={history.payslips}
          keyOf={(payslip) => payslip.id}
          columns={COLUMNS}
          header={header}
          renderItem={(payslip) => <PayslipCard payslip={payslip} />}
          empty={
            <EmptyState
              icon="file-text"
              title={t('history.noPayslips')}
              message={t('history.noPayslipsHint')}
            />
          }
        />
      );
    }
    return (
      <List
        key={view}
        items={history.rows}
        keyOf={(row) => row.assignmentId}
        columns={COLUMNS}
        header={header}
        renderItem={renderRow}
        empty={
          <EmptyState
            icon="clock"
            title={t('history.noShifts')}
            message={t('history.noShiftsHint')}
          />
        }
      />
    );
  }

  const toolbar = (
    <>
      <Segments
        label={t('history.view')}
        options={[
          { value: 'shifts', label: t('payroll.payslip.shifts'), count: read.data?.rows.length },
          { value: 'payslips', label: t('payroll.payslips'), count: read.data?.payslips.length },
        ]}
        value={view}
        onChange={(value) => setParams({ view: value })}
      />
      {years.length > 1 && (
        <ChipGroup
          label={t('history.year')}
          hideLabel
          scroll
          options={years.map((value) => ({ value, label: String(value) }))}
          value={year ?? years[0]}
          onChange={(value) => setYear(value === years[0] ? undefined : value)}
        />
      )}
    </>
  );

  return (
    <Screen
      fill
      title={t('history.heading')}
      read={read}
      actions={<RecentFilesButton />}
      toolbar={toolbar}
    >
      <ReadView read={read}>{renderList}</ReadView>
      {openRow && <OwnRowSheet row={openRow} onClose={() => setParams({ shiftId: undefined })} />}
    </Screen>
  );
}
