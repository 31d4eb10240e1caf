import type { Download } from '@salver/core/api/fields';
import { runTask } from './workerThread';

/**
 * How a column's values are stored. `money` takes decimals, `date` takes `YYYY-MM-DD`, and
 * `dateTime` takes a `wallClock` reading, since a spreadsheet's times have no zone.
 */
export type CellKind = 'text' | 'number' | 'money' | 'percent' | 'date' | 'dateTime';
export type CellValue = string | number | null | undefined;

export interface Column<Row> {
  header: string;
  kind: CellKind;
  value(row: Row): CellValue;
}

export interface Sheet {
  name: string;
  columns: { header: string; kind: CellKind }[];
  rows: CellValue[][];
}

export interface Workbook {
  sheets: Sheet[];
  currency: string;
}

export const sheet = <Row>(name: string, rows: readonly Row[], columns: Column<Row>[]): Sheet => ({
  name,
  columns: columns.map(({ header, kind }) => ({ header, kind })),
  rows: rows.map((row) => columns.map((column) => column.value(row))),
});

/** An Excel file with typed cells, fitted widths and a frozen header. Text is never a formula. */
export const workbookFile = async (name: string, workbook: Workbook): Promise<Download> => ({
  name: `${name}.xlsx`,
  contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  bytes: await runTask<Workbook, Uint8Array>('workbook', workbook),
});
