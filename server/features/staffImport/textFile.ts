import { Refusal } from '@salver/core/api/refusal';
import type { LegacyEncoding } from '@salver/core/rules/staffFile/fields';
import { HEADER_SEARCH_ROWS, namedHeaderIndex } from '@salver/core/rules/staffFile/headings';
import { tooManyCells } from '@salver/core/rules/staffFile/readSheet';
import { detect } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

/** Blank lines included. */
const MAX_LINE_COUNT = 100_000;

const SAMPLE_RADIUS_BYTES = 32 * 1024;

/** Returns the bytes around the first non-ASCII one. chardet takes seconds on a whole large file. */
function getEncodingSample(bytes: Uint8Array): Uint8Array {
  const index = bytes.findIndex((byte) => byte > 0x7f);
  return bytes.subarray(Math.max(0, index - SAMPLE_RADIUS_BYTES), index + SAMPLE_RADIUS_BYTES);
}

/** Parses CSV bytes. Blank lines are kept, so that row indexes match a spreadsheet's. */
export function parseCsv(bytes: Uint8Array, encodingOverride?: LegacyEncoding): string[][] {
  const encoding = encodingOverride ?? detect(getEncodingSample(bytes)) ?? '';
  if (!iconv.encodingExists(encoding)) throw new Refusal('unreadable_file');
  // Excel takes a first line of "sep=;" as an instruction, and does not count it as a row.
  const text = iconv.decode(Buffer.from(bytes), encoding).replace(/^"?sep=."?\r?\n/, '');

  // The delimiter is detected from the header only: titles and list cells contain other ones.
  const lines = text.split(/\r\n?|\n/, HEADER_SEARCH_ROWS);
  const header =
    lines[namedHeaderIndex(lines.map((line) => Papa.parse<string[]>(line).data[0] ?? []))];
  if (!header && text.includes('\0')) throw new Refusal('unreadable_file');
  const { delimiter } = Papa.parse(header ?? text, { skipEmptyLines: true, preview: 1 }).meta;

  const { data, errors, meta } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    preview: MAX_LINE_COUNT,
  });
  if (meta.truncated) throw tooManyCells();
  if (errors[0]) throw new Refusal('stray_quote', { row: (errors[0].row ?? 0) + 1 });
  return data;
}
