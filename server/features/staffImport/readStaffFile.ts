import { invalidField, Refusal } from '@salver/core/api/refusal';
import type { Reading } from '@salver/core/api/routes/staffImport';
import { scoreSheet } from '@salver/core/rules/staffFile/header';
import { readSheet, type StaffSheet } from '@salver/core/rules/staffFile/readSheet';
import { decodeText } from './decodeText';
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

/** Returns the index of the sheet with the best header that has rows under it. */
function suggestSheet(sheets: { cells: string[][] }[]): number {
  const scores = sheets.map(({ cells }) => {
    const rows = cells.filter((row) => row.some(Boolean));
    return rows.length === 0 ? -1 : scoreSheet(rows.slice(0, -1));
  });
  return scores.indexOf(Math.max(...scores));
}

export async function readStaffFile({
  bytes,
  country,
  columns,
  encoding,
  sheet: selectedSheet,
}: StaffUpload): Promise<StaffFile> {
  if (bytes.length === 0) throw new Refusal('empty_file');
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === COMPOUND_FILE) throw new Refusal('old_or_locked_workbook');
  if (signature !== ZIP) {
    const cells = parseCsv(decodeText(bytes, country, encoding));
    return { sheets: [], sheet: 0, ...readSheet(cells, country, columns) };
  }

  const sheets = await parseWorkbook(bytes);
  const sheet = selectedSheet ?? suggestSheet(sheets);
  const { cells } = sheets[sheet] ?? {};
  if (!cells) throw invalidField('sheet', 'bad_value');
  return { sheets: sheets.map(({ name }) => name), sheet, ...readSheet(cells, country, columns) };
}
