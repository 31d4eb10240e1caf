import {
  buildTable,
  type CellKind,
  type CellValue,
  type Table,
} from '@salver/core/documents/table';
import type { Voice } from '@salver/core/locales/voice';
import { toInstant, wallClock } from '@salver/core/rules/time';
import type { Selectable } from 'kysely';
import type { DB, Members } from '../../../platform/database/tables';
import type { AgencyScope } from '../../../platform/scope';

export type TextKey = Parameters<Voice['t']>[0];

export interface ExportContext extends Voice {
  scope: AgencyScope;
  /** The member whose data is exported. */
  subject: Selectable<Members>;
  /** False if a manager requested the export. */
  isOwnExport: boolean;
}

/** One sheet of the export. */
export interface ExportSection {
  /** The tables that the sheet covers. test/server/personalDataCoverage.test.ts checks them. */
  tables: (keyof DB)[];
  /** Omitted from a manager's export. */
  ownExportOnly?: boolean;
  buildSheet(context: ExportContext): Promise<Table>;
}

/** The value of a `dateTime` column is an ISO instant. A boolean is written as Yes or No. */
export type ExportColumn<Row> = [
  header: TextKey,
  kind: CellKind,
  getValue: (row: Row) => CellValue | boolean,
];

/** Builds a translated sheet. Instants use the row's `timeZone`, or else the agency's. */
export function createSheet<Row extends object>(
  { t, scope }: ExportContext,
  title: TextKey,
  rows: readonly Row[],
  columns: ExportColumn<NoInfer<Row>>[],
): Table {
  const yesText = t('personalData.yes');
  const noText = t('personalData.no');
  function getCellValue(row: Row, [, kind, getValue]: ExportColumn<Row>): CellValue {
    const value = getValue(row);
    if (typeof value === 'boolean') return value ? yesText : noText;
    if (kind !== 'dateTime' || !value) return value;
    const timeZone = 'timeZone' in row ? String(row.timeZone) : scope.agency.timeZone;
    return wallClock(toInstant(String(value)), timeZone);
  }
  return buildTable(
    t(title),
    rows,
    columns.map((column) => {
      const [header, kind] = column;
      return { header: t(header), kind, value: (row) => getCellValue(row, column) };
    }),
  );
}

export const formatPosition = (lat: number | null, lng: number | null): string =>
  lat === null ? '' : `${lat}, ${lng}`;

/** Converts `hourlyRate` to "hourly rate". */
export const humanizeKey = (key: string): string => key.replace(/[A-Z]/g, ' $&').toLowerCase();
