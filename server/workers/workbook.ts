import type { CellKind, CellValue, Table } from '@salver/core/documents/table';
import { minorDigits } from '@salver/core/rules/money';
import writeExcelFile, { type Cell } from 'write-excel-file/node';
import type { Workbook } from '../platform/workbook';
import { serveTask } from '../platform/workerThread';

const NARROWEST = 12;
const WIDEST = 48;

function cellOf(value: CellValue, kind: CellKind, moneyFormat: string): Cell {
  if (value === null || value === undefined || value === '') return null;
  switch (kind) {
    case 'text':
      return { value: String(value), type: String, format: '@' };
    case 'number':
      return { value: Number(value) };
    case 'hours':
      return { value: Number(value), format: '0.00' };
    case 'money':
      return { value: Number(value), format: moneyFormat };
    case 'percent':
      return { value: Number(value), format: '0.0%' };
    case 'date':
      return { value: new Date(value), format: 'yyyy-mm-dd' };
    case 'dateTime':
      return { value: new Date(value), format: 'yyyy-mm-dd hh:mm' };
  }
}

const widthsOf = ({ columns, rows }: Table): { width: number }[] =>
  columns.map(({ header }, index) => {
    const longest = rows.reduce(
      (most, row) => Math.max(most, String(row[index] ?? '').length),
      header.length,
    );
    return { width: Math.min(WIDEST, Math.max(NARROWEST, longest + 4)) };
  });

await serveTask(({ sheets, currency }: Workbook) => {
  const digits = minorDigits(currency);
  // A rate may have decimals beyond the minor unit, which show only where they exist.
  const moneyFormat = digits > 0 ? `#,##0.${'0'.repeat(digits).padEnd(4, '#')}` : '#,##0';
  return writeExcelFile(
    sheets.map((sheet) => ({
      sheet: sheet.name,
      columns: widthsOf(sheet),
      stickyRowsCount: 1,
      data: [
        sheet.columns.map(({ header, kind }): Cell => ({
          value: header,
          fontWeight: 'bold',
          align: kind === 'text' ? 'left' : 'right',
        })),
        ...sheet.rows.map((row) =>
          sheet.columns.map(({ kind }, index) => cellOf(row[index], kind, moneyFormat)),
        ),
      ],
    })),
  ).toBuffer();
});
