import { Refusal } from '@salver/core/api/refusal';
import type { LegacyEncoding } from '@salver/core/rules/staffFile/fields';
import { HEADER_SEARCH_ROWS, namedHeaderIndex } from '@salver/core/rules/staffFile/headings';
import { tooManyCells } from '@salver/core/rules/staffFile/readSheet';
import { detect } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

/** Blank lines included. */
const MOST_LINES = 100_000;

/** The cells of a CSV file, with a row for each that a spreadsheet would show. */
export function cellsOfText(bytes: Uint8Array, chosen?: LegacyEncoding): string[][] {
  const encoding = chosen ?? detect(bytes) ?? '';
  if (!iconv.encodingExists(encoding)) throw new Refusal('unreadable_file');
  // Excel takes a first line of "sep=;" as an instruction, and does not count it as a row.
  const text = iconv.decode(Buffer.from(bytes), encoding).replace(/^"?sep=."?\r?\n/, '');
  if (/[\0-\x08]/.test(text.slice(0, 1000))) throw new Refusal('unreadable_file');

  // Papa Parse is shown the header alone, or a title and the lists in cells would mislead it.
  const lines = text.split(/\r\n?|\n/, HEADER_SEARCH_ROWS);
  const header =
    lines[namedHeaderIndex(lines.map((line) => Papa.parse<string[]>(line).data[0] ?? []))];
  const { delimiter } = Papa.parse(header ?? text, { skipEmptyLines: true, preview: 1 }).meta;

  const { data, errors, meta } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    preview: MOST_LINES,
  });
  if (meta.truncated) throw tooManyCells();
  if (errors[0]) throw new Refusal('stray_quote', { row: (errors[0].row ?? 0) + 1 });
  return data;
}
