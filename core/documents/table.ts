/**
 * The type of a column's values. `money` takes a `Decimal`, `percent` a ratio, `date` a
 * `LocalDate`, and `dateTime` a `wallClock` value, since a spreadsheet's times have no zone.
 */
export type CellKind = 'text' | 'number' | 'hours' | 'money' | 'percent' | 'date' | 'dateTime';
export type CellValue = string | number | null | undefined;

export interface Column<Row> {
  header: string;
  kind: CellKind;
  value(row: Row): CellValue;
}

/** Typed cells, which become a sheet of a workbook or a table in a PDF. */
export interface Table {
  name: string;
  columns: { header: string; kind: CellKind }[];
  rows: CellValue[][];
}

export function buildTable<Row>(name: string, rows: readonly Row[], columns: Column<Row>[]): Table {
  return {
    name,
    columns: columns.map(({ header, kind }) => ({ header, kind })),
    rows: rows.map((row) => columns.map((column) => column.value(row))),
  };
}
