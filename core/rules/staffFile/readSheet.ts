import { Refusal } from '../../api/refusal';
import { isBlank, tidy } from './cells';
import { hasNameColumn, STAFF_FILE_LIMITS, type StaffField } from './fields';
import { headerIndex, suggestFields } from './headings';
import { readRow, type RowProblem, type StaffRow } from './readRow';

const SAMPLES = 3;
const SAMPLED_ROWS = 100;

export interface StaffSheet {
  columns: { heading: string; samples: string[]; field: StaffField }[];
  people: StaffRow[];
  problems: RowProblem[];
}

export const tooManyCells = (): Refusal =>
  new Refusal('too_many_rows', {
    rows: STAFF_FILE_LIMITS.rows,
    columns: STAFF_FILE_LIMITS.columns,
  });

/** The people in a sheet's cells. `chosen` says what each column holds, in place of the suggestion. */
export function readSheet(
  cells: readonly string[][],
  country: string,
  chosen?: readonly StaffField[],
): StaffSheet {
  const lines = cells
    .flatMap((values, index) =>
      values.some(Boolean) ? { row: index + 1, values: values.map(tidy) } : [],
    )
    .filter(({ values }) => !values.every(isBlank));
  const at = headerIndex(lines.map(({ values }) => values));
  const header = lines[at];
  // A list made for printing repeats its header on each page.
  const body = lines
    .slice(at + 1)
    .filter(({ values }) => values.some((value, index) => value !== header?.values[index]));
  const [first] = body;
  if (!first) throw new Refusal('empty_file');
  const width =
    header?.values.length ?? body.reduce((most, { values }) => Math.max(most, values.length), 0);
  if (body.length > STAFF_FILE_LIMITS.rows || width > STAFF_FILE_LIMITS.columns)
    throw tooManyCells();

  const seen = Array.from({ length: width }, (_, index) => ({
    heading: header?.values[index] ?? '',
    samples: body
      .slice(0, SAMPLED_ROWS)
      .flatMap(({ values }) => values[index] || [])
      .slice(0, SAMPLES),
  }));
  const wanted = chosen ?? suggestFields(seen);
  const columns = seen.map((column, index) => ({ ...column, field: wanted[index] ?? 'ignore' }));
  const fields = columns.map(({ field }) => field);
  if (!hasNameColumn(fields)) {
    const { row } = header ?? first;
    return {
      columns,
      people: [],
      problems: [{ row, key: 'no_name_column', facts: {}, skipped: true }],
    };
  }

  const rows = body.map(({ row, values }) => readRow(row, values, fields, country));
  return {
    columns,
    people: rows.flatMap(({ person }) => person ?? []),
    problems: rows.flatMap(({ problems }) => problems),
  };
}
