import type { CellValue, Table } from '@salver/core/documents/table';
import escapeHtml from 'escape-html';
import { getStyleIndex, SPREADSHEET_NAMESPACE, type CellStyle } from './styles';

const MIN_COLUMN_WIDTH = 12;
const MAX_COLUMN_WIDTH = 48;
const COLUMN_PADDING = 4;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const MS_PER_DAY = 86_400_000;
/** 1 January 1970 as a spreadsheet's serial date. */
const UNIX_EPOCH_SERIAL = 25_569;

/** Characters that XML forbids or normalizes, and an underscore that would start an escape. */
const ESCAPED_CHARACTERS = /(?![\t\n])\p{Cc}|[\ufffe\uffff]|_(?=x[\da-f]{4})/giu;

/** Maps each text of a workbook to its index in the shared string table. */
export type SharedStrings = Map<string, number>;

export function renderSharedStrings(strings: SharedStrings): string {
  const escapeCharacter = (character: string): string =>
    `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
  const items = [...strings.keys()].map((text) => {
    const escaped = escapeHtml(text.replace(ESCAPED_CHARACTERS, escapeCharacter));
    return `<si><t xml:space="preserve">${escaped}</t></si>`;
  });
  return `<sst xmlns="${SPREADSHEET_NAMESPACE}">${items.join('')}</sst>`;
}

/** Returns `A` for index 0 and `AA` for index 26. */
function getColumnName(index: number): string {
  const prefix =
    index < LETTERS.length ? '' : getColumnName(Math.floor(index / LETTERS.length) - 1);
  return prefix + LETTERS.charAt(index % LETTERS.length);
}

function renderCell(
  reference: string,
  value: CellValue,
  style: CellStyle,
  strings: SharedStrings,
): string {
  if (value === null || value === undefined || value === '') return '';
  const attributes = `r="${reference}" s="${getStyleIndex(style)}"`;
  switch (style) {
    case 'text':
    case 'leftHeader':
    case 'rightHeader': {
      const text = String(value);
      if (!strings.has(text)) strings.set(text, strings.size);
      return `<c ${attributes} t="s"><v>${strings.get(text)}</v></c>`;
    }
    case 'date':
    case 'dateTime':
      return `<c ${attributes}><v>${new Date(value).getTime() / MS_PER_DAY + UNIX_EPOCH_SERIAL}</v></c>`;
    default:
      return `<c ${attributes}><v>${Number(value)}</v></c>`;
  }
}

function renderColumnWidths({ columns, rows }: Table): string[] {
  return columns.map(({ header }, index) => {
    const maxLength = rows.reduce(
      (length, row) => Math.max(length, String(row[index] ?? '').length),
      header.length,
    );
    const width = Math.min(
      MAX_COLUMN_WIDTH,
      Math.max(MIN_COLUMN_WIDTH, maxLength + COLUMN_PADDING),
    );
    return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;
  });
}

/** Renders `table` with a frozen header row, and adds its texts to `strings`. */
export function renderWorksheet(table: Table, strings: SharedStrings): string {
  const { columns, rows } = table;
  function renderRow(values: CellValue[], styles: CellStyle[], rowNumber: number): string {
    const cells = styles.map((style, index) =>
      renderCell(getColumnName(index) + rowNumber, values[index], style, strings),
    );
    return `<row r="${rowNumber}">${cells.join('')}</row>`;
  }
  const headers = columns.map(({ header }) => header);
  const kinds = columns.map(({ kind }) => kind);
  const headerStyles = kinds.map((kind) => (kind === 'text' ? 'leftHeader' : 'rightHeader'));
  return `<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
    <dimension ref="A1:${getColumnName(columns.length - 1)}${rows.length + 1}"/>
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${renderColumnWidths(table).join('')}</cols>
    <sheetData>
      ${renderRow(headers, headerStyles, 1)}
      ${rows.map((row, index) => renderRow(row, kinds, index + 2)).join('')}
    </sheetData>
  </worksheet>`;
}
