import { sanitizeFileName } from '../rules/files';
import type { DateRange } from '../rules/time';
import type { Table } from './table';

/** Keeps a file name of three-byte characters within the usual limit of 255 bytes. */
const MAX_SUBJECT_LENGTH = 45;

/** A document in both formats. Nothing is rendered until its format is requested. */
export interface ExportDocument {
  /** The file name without its extension. */
  baseName: string;
  /** Each function renders one HTML page. The PDF is their printouts, concatenated in order. */
  htmlBatches: (() => string)[];
  /** The row count of a table that has to be printed in one batch. */
  tableRowCount?: number;
  buildSheets(): Table[];
}

/** Returns a name such as `Payslip Ana Ruiz 2027-05-01 2027-05-31`. */
export function buildBaseName(title: string, range: DateRange, subject = ''): string {
  const shortSubject = [...subject].slice(0, MAX_SUBJECT_LENGTH).join('');
  return sanitizeFileName([title, shortSubject, range.from, range.to].filter(Boolean).join(' '));
}
