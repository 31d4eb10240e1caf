import { unique } from '../../collections';
import { hasNameColumn } from './fields';
import { getHeadingField, isEmail, isPhone } from './headings';

/** A title, a date and a few notes may precede the header. */
export const HEADER_SEARCH_ROWS = 50;

const SINGLE_CELL_SCORE = 1;
const SCORE_PER_FIELD = 2;
/** Exceeds the score of all fields, so that a staff list outranks a list of clients. */
const NAME_COLUMN_SCORE = 100;

export interface Header {
  /** Undefined if the sheet has no header. */
  headings?: string[];
  /** The index of the first row after the header. */
  bodyIndex: number;
}

const countCells = (row: readonly string[]): number => row.filter(Boolean).length;
const hasSeveralCells = (row: readonly string[]): boolean => countCells(row) > 1;
const hasContactDetails = (row: readonly string[]): boolean =>
  row.some((cell) => isEmail(cell) || isPhone(cell));

/** Returns how likely `row` is to be the header, or 0 if it has no known heading. */
function scoreRow(row: readonly string[]): number {
  if (hasContactDetails(row)) return 0;
  const fields = unique(row.flatMap((cell) => getHeadingField(cell) ?? []));
  if (fields.length === 0) return 0;
  if (!hasSeveralCells(row)) return SINGLE_CELL_SCORE;
  const isStaffHeader = fields.length > 1 && hasNameColumn(fields);
  return fields.length * SCORE_PER_FIELD + (isStaffHeader ? NAME_COLUMN_SCORE : 0);
}

const scoreRows = (rows: readonly string[][]): number[] =>
  rows.slice(0, HEADER_SEARCH_ROWS).map(scoreRow);

/** Returns the score of the best header in `rows`, or 0 if no row has a known heading. */
export const scoreSheet = (rows: readonly string[][]): number => Math.max(0, ...scoreRows(rows));

/** Returns -1 if the first row of the table already holds a person. */
function findHeaderIndex(rows: readonly string[][]): number {
  const scores = scoreRows(rows);
  const bestScore = Math.max(0, ...scores);
  // A title such as "Staff" also matches a field. It precedes the header, and has no more cells.
  if (bestScore === SINGLE_CELL_SCORE) return scores.lastIndexOf(bestScore);
  if (bestScore > 0) {
    const cellCounts = scores.map((score, index) =>
      score === bestScore ? countCells(rows[index] ?? []) : 0,
    );
    return cellCounts.indexOf(Math.max(...cellCounts));
  }
  // The headings may be in an unsupported language.
  const firstIndex = rows.findIndex(hasSeveralCells);
  return hasContactDetails(rows[firstIndex] ?? []) ? -1 : firstIndex;
}

/**
 * Whether `upper` and `lower` form one header with merged cells: a heading that spans both rows,
 * beside one such as "Contact" that spans "Phone" and "E-mail".
 */
function isTwoRowHeader(upper: string[], lower: string[]): boolean {
  const spanningHeadings = upper.filter((_, index) => !lower[index]);
  const hasMergedColumns = lower.some((cell, index) => cell && !upper[index]);
  const subheadings = lower.filter(Boolean);
  const knownCount = subheadings.filter(getHeadingField).length;
  return (
    hasSeveralCells(upper) &&
    hasMergedColumns &&
    spanningHeadings.some(getHeadingField) &&
    knownCount > 1 &&
    knownCount >= subheadings.length / 2
  );
}

/** `rows` must not contain empty rows. */
export function findHeader(rows: readonly string[][]): Header {
  const headerIndex = findHeaderIndex(rows);
  for (const upperIndex of [headerIndex, headerIndex - 1]) {
    const upper = rows[upperIndex] ?? [];
    const lower = rows[upperIndex + 1] ?? [];
    if (!isTwoRowHeader(upper, lower)) continue;
    const length = Math.max(upper.length, lower.length);
    const headings = Array.from({ length }, (_, index) => lower[index] || (upper[index] ?? ''));
    return { headings, bodyIndex: upperIndex + 2 };
  }
  return { headings: rows[headerIndex], bodyIndex: headerIndex + 1 };
}
