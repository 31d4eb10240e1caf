import type { ReportRow } from '@salver/core/api/routes/reports';
import { getMarginRatio } from '@salver/core/rules/charges';
import type { ReportGrouping } from '@salver/core/rules/reports';
import type { ReactNode } from 'react';
import { Text, type Column } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMoney } from '@/hooks/useMoney';
import { useText } from '@/hooks/useText';
import { getMarginTone } from './marginTone';
import { ReportRowLabel } from './ReportRowCard';

const NO_VALUE = '–';

export function useReportColumns(grouping: ReportGrouping): Column<ReportRow>[] {
  const t = useText();
  const format = useFormat();
  const formatMoney = useMoney();

  const renderMargin = ({ margin }: ReportRow): ReactNode => (
    <Text weight="600" tone={getMarginTone(margin)} tabular>
      {margin === null ? NO_VALUE : formatMoney(margin)}
    </Text>
  );
  function renderMarginRatio(row: ReportRow): string {
    const ratio = getMarginRatio(row);
    return ratio === null ? NO_VALUE : format.percent(ratio);
  }

  const quantities: Column<ReportRow>[] = [
    { title: t('reports.shiftsWorked'), render: (row) => format.number(row.attendanceCount) },
    { title: t('common.hours'), render: (row) => format.number(row.hours) },
    { title: t('payroll.kinds.overtime'), render: (row) => format.number(row.overtimeHours) },
  ];
  const cost: Column<ReportRow> = {
    title: t('reports.cost'),
    render: (row) => formatMoney(row.total),
  };
  const pay: Column<ReportRow>[] = [
    { title: t('reports.gross'), render: (row) => formatMoney(row.gross) },
    { title: t('reports.bonuses'), render: (row) => formatMoney(row.bonuses) },
    { title: t('reports.vouchers'), render: (row) => formatMoney(row.vouchers) },
    cost,
  ];
  const billing: Column<ReportRow>[] = [
    cost,
    {
      title: t('reports.charged'),
      render: ({ charged }) => (charged === null ? NO_VALUE : formatMoney(charged)),
    },
    { title: t('reports.margin'), render: renderMargin },
    { title: t('reports.marginPercent'), render: renderMarginRatio },
  ];
  const numericColumns = [...quantities, ...(grouping === 'worker' ? pay : billing)];
  return [
    { title: t('common.name'), flex: 2.6, render: (row) => <ReportRowLabel row={row} /> },
    ...numericColumns.map((column) => ({ ...column, align: 'right' as const })),
  ];
}
