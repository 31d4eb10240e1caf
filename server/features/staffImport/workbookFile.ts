import { Refusal } from '@salver/core/api/refusal';
import { MEGABYTE, STAFF_FILE_LIMITS } from '@salver/core/rules/staffFile/fields';
import { tooManyCells } from '@salver/core/rules/staffFile/readSheet';
import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

/** The reader fills in every gap up to the last row and column, whatever the file's size. */
const MOST_CELLS = 2 * STAFF_FILE_LIMITS.rows * STAFF_FILE_LIMITS.columns;
/** What an empty row costs it, in cells. Formatting often runs down to a sheet's last row. */
const EMPTY_ROW = 2;

/** The XML of the sheets. Each part is unpacked to the size that it declares, and no further. */
function unpacked(bytes: Uint8Array): string[] {
  const limitMb = STAFF_FILE_LIMITS.unpackedMb;
  let total = 0;
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.xml(\.rels)?$/.test(name)) return false;
      total += Math.max(size, originalSize);
      if (total > limitMb * MEGABYTE) throw new Refusal('too_large_unpacked', { limitMb });
      return true;
    },
  });
  return Object.values(parts)
    .map((part) => strFromU8(part))
    .filter((xml) => xml.includes('sheetData'));
}

/** The address of a row or a cell, and whether that element is empty. */
const ADDRESS = /[\s:]r\s*=\s*["']([A-Z]{0,9})([^"']*)["']([^<>]{0,200}?\/>)?/g;

function cellsSpanned(xml: string): number {
  const last = { row: 0, filledRow: 0, filledColumn: 0 };
  for (const [, letters = '', digits, empty] of xml.matchAll(ADDRESS)) {
    last.row = Math.max(last.row, Number(digits));
    if (!letters || empty) continue;
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    last.filledRow = Math.max(last.filledRow, Number(digits));
    last.filledColumn = Math.max(last.filledColumn, column);
  }
  return last.row * EMPTY_ROW + last.filledRow * last.filledColumn;
}

const textOf = (cell: unknown): string =>
  cell instanceof Date ? (cell.toJSON() ?? '').slice(0, 10) : String(cell ?? '');

export async function sheetsOfWorkbook(
  bytes: Uint8Array,
): Promise<{ name: string; cells: string[][] }[]> {
  try {
    const cells = unpacked(bytes).reduce((sum, xml) => sum + cellsSpanned(xml), 0);
    if (Number.isNaN(cells)) throw new Refusal('unreadable_file');
    if (cells > MOST_CELLS) throw tooManyCells();
    const sheets = await readExcelFile(new Blob([bytes as Uint8Array<ArrayBuffer>]));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      cells: data.map((row) => row.map(textOf)),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('unreadable_file');
  }
}
