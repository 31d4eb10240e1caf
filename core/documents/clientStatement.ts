import type { ClientStatement, StatementLine } from '../api/routes/reports';
import type { Charge } from '../rules/charges';
import type { DateRange } from '../rules/time';
import type { DocumentContext } from './context';
import { buildBaseName, type ExportDocument } from './ExportDocument';
import { html } from './html';
import { renderTable } from './htmlTable';
import {
  renderAmount,
  renderFields,
  renderNote,
  renderLetterhead,
  renderNotice,
  renderPage,
} from './layout';
import { buildTable, type Column } from './table';

type TableRow = Partial<Omit<StatementLine, 'charge'>> & { charge: Partial<Charge> | null };

const getColumns = ({ t }: DocumentContext): Column<TableRow>[] => [
  { header: t('date'), kind: 'date', value: (line) => line.date },
  { header: t('event'), kind: 'text', value: (line) => line.eventName },
  { header: t('jobTitle'), kind: 'text', value: (line) => line.jobTitle },
  { header: t('staff'), kind: 'number', value: (line) => line.attendanceCount },
  { header: t('hours'), kind: 'hours', value: (line) => line.hours },
  { header: t('rate'), kind: 'money', value: (line) => line.charge?.hourlyRate },
  { header: t('amount'), kind: 'money', value: (line) => line.charge?.amount },
];

/** The client receives this document, so it contains no pay, margin or worker's name. */
export function buildClientStatementDocument(
  context: DocumentContext,
  { client, lines, totals, unapprovedRowCount }: ClientStatement,
  range: DateRange,
): ExportDocument {
  const { t } = context;
  const title = t('titles.clientStatement');
  const columns = getColumns(context);
  const amount = totals.charged ?? '0';

  function renderStatement(): string {
    const totalsRow = { eventName: t('total'), hours: totals.hours, charge: { amount } };
    const sections = [
      renderLetterhead(context, title, range),
      unapprovedRowCount > 0 && renderNotice(t('unapprovedNotice', { count: unapprovedRowCount })),
      renderFields([
        [t('client'), client.name],
        [t('contact'), client.contact],
      ]),
      renderTable(context, buildTable<TableRow>(title, [...lines, totalsRow], columns)),
      html`<div class="closing">
        <div class="summary">${renderAmount(context, t('totalBeforeTax'), amount, 'total')}</div>
        ${renderNote(context, t('statementNote'))}
      </div>`,
    ];
    return renderPage(context, { title, articles: [html`${sections}`] });
  }

  return {
    baseName: buildBaseName(title, range, client.name),
    htmlBatches: [renderStatement],
    tableRowCount: lines.length,
    buildSheets: () => [buildTable<TableRow>(title, lines, columns)],
  };
}
