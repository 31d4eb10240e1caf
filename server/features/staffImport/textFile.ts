import { Refusal } from '@salver/core/api/refusal';
import { HEADER_SEARCH_ROWS, scoreSheet } from '@salver/core/rules/staffFile/header';
import { tooManyCells } from '@salver/core/rules/staffFile/readSheet';
import Papa from 'papaparse';

/** Blank lines included. */
const MAX_LINE_COUNT = 100_000;

const DELIMITER_SAMPLE_LENGTH = 64 * 1024;
/** In order of preference. The comma is last, since headings contain it: "Cognome, nome". */
const DELIMITERS = ['\t', ';', '|', ','];

/** Excel takes this first line as the delimiter, and does not count it as a row. */
const SEPARATOR_LINE = /^"?sep=(.)"?\1*\n/i;

/** Returns the delimiter that gives the best header. Titles and list cells contain other ones. */
function selectDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) =>
    scoreSheet(Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROWS }).data),
  );
  const bestDelimiter = DELIMITERS[scores.indexOf(Math.max(1, ...scores))];
  return bestDelimiter ?? Papa.parse(text, { skipEmptyLines: true, preview: 1 }).meta.delimiter;
}

/** Blank lines are kept, so that row indexes match a spreadsheet's. */
export function parseCsv(content: string): string[][] {
  const normalized = content.replace(/\r\n?/g, '\n');
  const text = normalized.replace(SEPARATOR_LINE, '');
  const delimiter =
    SEPARATOR_LINE.exec(normalized)?.[1] ?? selectDelimiter(text.slice(0, DELIMITER_SAMPLE_LENGTH));

  const { data, errors, meta } = Papa.parse<string[]>(text, { delimiter, preview: MAX_LINE_COUNT });
  if (text.includes('\0') && scoreSheet(data) === 0) throw new Refusal('unreadable_file');
  if (meta.truncated) throw tooManyCells();
  if (errors[0]) throw new Refusal('stray_quote', { row: (errors[0].row ?? 0) + 1 });
  return data;
}
