import { Refusal } from '@salver/core/api/refusal';
import { sumOf } from '@salver/core/collections';
import { MEGABYTE, STAFF_FILE_LIMITS } from '@salver/core/rules/staffFile/fields';
import { tooManyCells } from '@salver/core/rules/staffFile/readSheet';
import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

/** read-excel-file allocates every cell up to the last row and column, whatever the file size. */
const MAX_CELL_COUNT = 2 * STAFF_FILE_LIMITS.rows * STAFF_FILE_LIMITS.columns;
/** The allocation for an empty row, in cells. Formatting often extends to a sheet's last row. */
const EMPTY_ROW_CELL_COUNT = 2;

/** Returns the XML of each sheet. fflate inflates an entry to its declared size at most. */
function extractSheetXml(bytes: Uint8Array): string[] {
  const limitMb = STAFF_FILE_LIMITS.unpackedMb;
  let totalBytes = 0;
  const entries = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.xml(\.rels)?$/.test(name)) return false;
      totalBytes += Math.max(size, originalSize);
      if (totalBytes > limitMb * MEGABYTE) throw new Refusal('too_large_unpacked', { limitMb });
      return true;
    },
  });
  return Object.values(entries)
    .map((entry) => strFromU8(entry))
    .filter((xml) => xml.includes('sheetData'));
}

/** Matches an `r` attribute. Groups: column letters, row number, the end of a self-closing tag. */
const REFERENCE_PATTERN = /[\s:]r\s*=\s*["']([A-Z]{0,9})([^"']*)["']([^<>]{0,200}?\/>)?/g;

function estimateCellCount(xml: string): number {
  const last = { row: 0, filledRow: 0, filledColumn: 0 };
  for (const [, letters = '', digits, selfClosingEnd] of xml.matchAll(REFERENCE_PATTERN)) {
    const row = Number(digits) || 0;
    last.row = Math.max(last.row, row);
    if (!letters || selfClosingEnd) continue;
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    last.filledRow = Math.max(last.filledRow, row);
    last.filledColumn = Math.max(last.filledColumn, column);
  }
  return last.row * EMPTY_ROW_CELL_COUNT + last.filledRow * last.filledColumn;
}

const formatCell = (cell: unknown): string =>
  cell instanceof Date ? (cell.toJSON() ?? '').slice(0, 10) : String(cell ?? '');

export async function parseWorkbook(
  bytes: Uint8Array,
): Promise<{ name: string; cells: string[][] }[]> {
  try {
    if (sumOf(extractSheetXml(bytes), estimateCellCount) > MAX_CELL_COUNT) throw tooManyCells();
    const sheets = await readExcelFile(new Blob([bytes as Uint8Array<ArrayBuffer>]));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      cells: data.map((row) => row.map(formatCell)),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('unreadable_file');
  }
}
