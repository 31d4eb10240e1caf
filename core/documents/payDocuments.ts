import type { PayPeriod, PayStatement } from '../api/routes/payShapes';
import { chunks, sumOf } from '../collections';
import { sumMoney } from '../rules/money';
import type { DocumentContext } from './context';
import { buildBaseName, type ExportDocument } from './ExportDocument';
import { html } from './html';
import { renderTable } from './htmlTable';
import { renderFields, renderNote, renderLetterhead, renderNotice, renderPage } from './layout';
import { buildLinesTable, buildPayrollTable, buildReceiptsTable } from './paySheets';
import { renderPayslip, renderReceipt } from './payslip';
import type { Table } from './table';

/** Bounds the memory of one print, and sets the step in which progress advances. */
export const WORKERS_PER_BATCH = 50;

const buildPayrollSheets = (context: DocumentContext, statements: PayStatement[]): Table[] => [
  buildPayrollTable(context, statements),
  buildLinesTable(context, statements),
];

const buildReceiptSheets = (context: DocumentContext, statements: PayStatement[]): Table[] => [
  buildReceiptsTable(context, statements),
];

const TEMPLATES = {
  payslip: { render: renderPayslip, buildSheets: buildPayrollSheets },
  receipt: { render: renderReceipt, buildSheets: buildReceiptSheets },
};
type TemplateName = keyof typeof TEMPLATES;

/** One worker's payslip or receipt. */
export function buildWorkerDocument(
  context: DocumentContext,
  templateName: TemplateName,
  statement: PayStatement,
): ExportDocument {
  const { render, buildSheets } = TEMPLATES[templateName];
  const title = context.t(`titles.${templateName}`);
  return {
    baseName: buildBaseName(
      statement.issuedAt ? title : context.t('draftTitle', { title }),
      statement.period,
      statement.member.name,
    ),
    htmlBatches: [() => renderPage(context, { title, articles: [render(context, statement)] })],
    buildSheets: () => buildSheets(context, [statement]),
  };
}

function buildPeriodBaseName(
  { t }: DocumentContext,
  title: string,
  period: PayPeriod,
  statements: PayStatement[],
): string {
  const isDraft = statements.some(({ issuedAt }) => issuedAt === null);
  return buildBaseName(isDraft ? t('draftTitle', { title }) : title, period);
}

/** All payslips or receipts of a period. Pages are unnumbered, since they are handed out singly. */
export function buildBundleDocument(
  context: DocumentContext,
  templateName: TemplateName,
  period: PayPeriod,
  statements: PayStatement[],
): ExportDocument {
  const { render, buildSheets } = TEMPLATES[templateName];
  const title = context.t(`titles.${templateName}s`);
  const renderBatch = (batch: PayStatement[]): string => {
    const articles = batch.map((statement) => render(context, statement));
    return renderPage(context, { title, articles, numbered: false });
  };
  return {
    baseName: buildPeriodBaseName(context, title, period, statements),
    htmlBatches: chunks(statements, WORKERS_PER_BATCH).map((batch) => () => renderBatch(batch)),
    buildSheets: () => buildSheets(context, statements),
  };
}

function appendColumnTotals({ t, agency }: DocumentContext, table: Table): Table {
  const totals = table.columns.map(({ kind }, index) => {
    const values = table.rows.map((row) => row[index]);
    if (kind === 'money') return sumMoney(values.map(String), agency.currency);
    if (kind === 'hours') return sumOf(values, Number);
    return index === 0 ? t('total') : null;
  });
  return { ...table, rows: [...table.rows, totals] };
}

/** The payroll summary of a period, with one row per worker. */
export function buildPayrollDocument(
  context: DocumentContext,
  period: PayPeriod,
  statements: PayStatement[],
): ExportDocument {
  const { t, format } = context;
  const title = t('titles.payroll');
  function renderSummary(): string {
    const fields = renderFields([
      [t('workers'), format.number(statements.length)],
      [t('status'), t(`statuses.${period.status}`)],
      [t('paidOn'), period.paidOn && format.date(period.paidOn)],
    ]);
    const table = appendColumnTotals(context, buildPayrollTable(context, statements));
    const sections = [
      renderLetterhead(context, title, period),
      period.status === 'open' && renderNotice(t('draftNotice')),
      fields,
      renderNote(context, t('grossNote')),
      renderTable(context, table),
    ];
    return renderPage(context, { title, articles: [html`${sections}`] });
  }
  return {
    baseName: buildPeriodBaseName(context, title, period, statements),
    htmlBatches: [renderSummary],
    tableRowCount: statements.length,
    buildSheets: () => buildPayrollSheets(context, statements),
  };
}
