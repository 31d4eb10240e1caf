import type { Report, ReportRow } from '../api/routes/reports';
import { getMarginRatio } from '../rules/charges';
import { sumMoney } from '../rules/money';
import type { ReportGrouping } from '../rules/reports';
import type { DateRange } from '../rules/time';
import type { DocumentContext } from './context';
import { buildBaseName, type ExportDocument } from './ExportDocument';
import { html } from './html';
import { renderTable } from './htmlTable';
import { renderFields, renderNote, renderLetterhead, renderNotice, renderPage } from './layout';
import { buildTable, type Column } from './table';

export interface ReportDetails extends Report, DateRange {
  groupBy: ReportGrouping;
  /** The names of the client and the event that the report is filtered by. */
  clientName?: string;
  eventName?: string;
  unapprovedRowCount: number;
}

const MAX_PORTRAIT_COLUMNS = 8;

type TableRow = Partial<ReportRow>;

function getColumns({ t }: DocumentContext, report: ReportDetails): Column<TableRow>[] {
  const { groupBy, totals } = report;
  const columns: Column<TableRow>[] = [
    { header: t(groupBy), kind: 'text', value: (row) => row.name || t('noClient') },
  ];
  const quantities: Column<TableRow>[] = [
    { header: t('shiftsWorked'), kind: 'number', value: (row) => row.attendanceCount },
    { header: t('hours'), kind: 'hours', value: (row) => row.hours },
    { header: t('overtimeHours'), kind: 'hours', value: (row) => row.overtimeHours },
  ];
  if (groupBy === 'worker') {
    return [
      ...columns,
      { header: t('payrollNumber'), kind: 'text', value: (row) => row.detail },
      ...quantities,
      { header: t('gross'), kind: 'money', value: (row) => row.gross },
      { header: t('bonuses'), kind: 'money', value: (row) => row.bonuses },
      { header: t('vouchers'), kind: 'money', value: (row) => row.vouchers },
      { header: t('cost'), kind: 'money', value: (row) => row.total },
    ];
  }
  if (groupBy === 'event') {
    columns.push(
      { header: t('client'), kind: 'text', value: (row) => row.detail },
      { header: t('date'), kind: 'date', value: (row) => row.date },
    );
  }
  columns.push(...quantities, { header: t('cost'), kind: 'money', value: (row) => row.total });
  if (totals.charged === null) return columns;
  columns.push(
    { header: t('charged'), kind: 'money', value: (row) => row.charged },
    { header: t('margin'), kind: 'money', value: (row) => row.margin },
    { header: t('marginPercent'), kind: 'percent', value: getMarginRatio },
  );
  if (totals.unratedHours > 0) {
    columns.push({ header: t('unratedHours'), kind: 'hours', value: (row) => row.unratedHours });
  }
  return columns;
}

/** Adjustments belong to workers, so other groupings get a separate row for them. */
function listRows({ t, agency }: DocumentContext, report: ReportDetails): TableRow[] {
  const { groupBy, rows, totals } = report;
  const adjustments = sumMoney([totals.bonuses, totals.vouchers], agency.currency);
  if (groupBy === 'worker' || Number(adjustments) === 0) return rows;
  return [...rows, { name: t('adjustments'), total: adjustments }];
}

export function buildReportDocument(
  context: DocumentContext,
  report: ReportDetails,
): ExportDocument {
  const { t, format, formatMoney } = context;
  const { groupBy, totals, unapprovedRowCount } = report;
  const title = t(`titles.${groupBy}Report`);
  const columns = getColumns(context, report);
  const rows = listRows(context, report);

  function renderReport(): string {
    const margin = groupBy === 'worker' ? null : totals.margin;
    const sections = [
      renderLetterhead(context, title, report),
      unapprovedRowCount > 0 && renderNotice(t('unapprovedNotice', { count: unapprovedRowCount })),
      renderFields([
        [t('client'), report.clientName],
        [t('event'), report.eventName],
        [t('hours'), format.number(totals.hours)],
        [t('cost'), formatMoney(totals.total)],
        [t('margin'), margin && formatMoney(margin)],
      ]),
      renderNote(context, margin ? `${t('costNote')} ${t('marginNote')}` : t('costNote')),
      renderTable(context, buildTable(title, [...rows, { ...totals, name: t('total') }], columns)),
    ];
    const landscape = columns.length > MAX_PORTRAIT_COLUMNS;
    return renderPage(context, { title, articles: [html`${sections}`], landscape });
  }

  return {
    baseName: buildBaseName(title, report, report.eventName ?? report.clientName),
    htmlBatches: [renderReport],
    tableRowCount: rows.length,
    buildSheets: () => [buildTable(title, rows, columns)],
  };
}
