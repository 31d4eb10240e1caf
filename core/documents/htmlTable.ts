import type { DocumentContext } from './context';
import { html, isolateText, type Html, type HtmlValue } from './html';
import type { CellKind, CellValue, Table } from './table';

const CELL_CLASSES: Record<CellKind, string> = {
  text: '',
  date: 'nowrap',
  dateTime: 'nowrap',
  number: 'numeric',
  hours: 'numeric',
  money: 'numeric',
  percent: 'numeric',
};

function formatCell(context: DocumentContext, kind: CellKind, value: CellValue): HtmlValue {
  const { format, formatHours, formatMoney } = context;
  if (value === null || value === undefined) return '';
  switch (kind) {
    case 'text':
      return isolateText(String(value));
    case 'number':
      return format.number(Number(value));
    case 'hours':
      return formatHours(Number(value));
    case 'money':
      return formatMoney(String(value));
    case 'percent':
      return format.percent(Number(value));
    case 'date':
      return format.date(String(value), 'numeric');
    case 'dateTime':
      return format.dateTime(Number(value), 'UTC');
  }
}

export const renderHeaderRow = (columns: Table['columns']): Html =>
  html`<tr>
    ${columns.map(({ header, kind }) => html`<th class="${CELL_CLASSES[kind]}">${header}</th>`)}
  </tr>`;

/** Renders `table` with its header repeated on every page. Its last row holds the totals. */
export function renderTable(context: DocumentContext, { columns, rows }: Table): Html {
  const renderCells = (row: CellValue[]): Html[] =>
    columns.map(
      ({ kind }, index) =>
        html`<td class="${CELL_CLASSES[kind]}">${formatCell(context, kind, row[index])}</td>`,
    );
  const renderRow = (row: CellValue[], index: number): Html =>
    html`<tr class="${index === rows.length - 1 && 'totals'}">
      ${renderCells(row)}
    </tr>`;
  return html`<table>
    <thead>
      ${renderHeaderRow(columns)}
    </thead>
    <tbody class="rows">
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}
