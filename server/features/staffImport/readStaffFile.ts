import { invalidField, Refusal } from '@salver/core/api/refusal';
import type { Reading } from '@salver/core/api/routes/staffImport';
import { namedHeaderIndex } from '@salver/core/rules/staffFile/headings';
import { readSheet, type StaffSheet } from '@salver/core/rules/staffFile/readSheet';
import { parseCsv } from './textFile';
import { parseWorkbook } from './workbookFile';

export interface StaffUpload extends Reading {
  bytes: Uint8Array;
  /** Where phone numbers with no country code are from. */
  country: string;
}

export interface StaffFile extends StaffSheet {
  sheets: string[];
  sheet: number;
}

const ZIP = '504b0304';
/** An .xls file, or a workbook with a password. */
const COMPOUND_FILE = 'd0cf11e0';

export async function readStaffFile({
  bytes,
  country,
  columns,
  encoding,
  sheet: chosen,
}: StaffUpload): Promise<StaffFile> {
  if (bytes.length === 0) throw new Refusal('empty_file');
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === COMPOUND_FILE) throw new Refusal('old_or_locked_workbook');
  if (signature !== ZIP) {
    return { sheets: [], sheet: 0, ...readSheet(parseCsv(bytes, encoding), country, columns) };
  }

  const sheets = await parseWorkbook(bytes);
  // The list may follow a cover sheet, so the sheet with the best header is suggested.
  const headers = sheets.map(({ cells }) => cells[namedHeaderIndex(cells)] ?? []);
  const sheet = chosen ?? Math.max(0, namedHeaderIndex(headers));
  const { cells } = sheets[sheet] ?? {};
  if (!cells) throw invalidField('sheet', 'bad_value');
  return { sheets: sheets.map(({ name }) => name), sheet, ...readSheet(cells, country, columns) };
}
