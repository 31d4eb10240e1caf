import { Refusal } from '../../api/refusal';
import { isBlank, tidy } from './cells';
import { hasNameColumn, STAFF_FILE_LIMITS, type StaffField } from './fields';
import { findHeader } from './header';
import { getHeadingField, suggestFields, type Column } from './headings';
import { findLabelRows } from './labelRows';
import { createRowProblem, readRow, type RowProblem, type StaffRow } from './readRow';

const SAMPLES = 3;
const SAMPLED_ROWS = 100;

type StaffColumn = Column & { field: StaffField };

export interface StaffSheet {
  columns: StaffColumn[];
  people: StaffRow[];
  problems: RowProblem[];
}

export const tooManyCells = (): Refusal =>
  new Refusal('too_many_rows', {
    rows: STAFF_FILE_LIMITS.rows,
    columns: STAFF_FILE_LIMITS.columns,
  });

/** A non-empty row, with its number in the spreadsheet. */
interface Line {
  row: number;
  values: string[];
}

function listLines(cells: readonly string[][]): Line[] {
  const lines = cells
    .map((values, index) => ({ row: index + 1, values }))
    .filter(({ values }) => values.some(Boolean));
  // A sheet far over the limit is refused before the cost of cleaning its cells.
  if (lines.length > 2 * STAFF_FILE_LIMITS.rows) throw tooManyCells();
  return lines
    .map(({ row, values }) => ({ row, values: values.map(tidy) }))
    .filter(({ values }) => !values.every(isBlank));
}

/** In a list column, a heading other than "Skills" or "Languages" names one skill or language. */
function getTickValue({ field, heading }: StaffColumn): string | undefined {
  const isList = field === 'skills' || field === 'languages';
  return isList && getHeadingField(heading) !== field ? heading : undefined;
}

function readBody(
  body: Line[],
  columns: StaffColumn[],
  country: string,
): Omit<StaffSheet, 'columns'> {
  const mappedColumns = columns.map((column) => ({ ...column, tickValue: getTickValue(column) }));
  const results = body.map(({ row, values }) => readRow(row, values, mappedColumns, country));
  const people = results.flatMap(({ person }) => person ?? []);
  const labelRows = findLabelRows(people);
  return {
    people: people.filter((person) => !labelRows.has(person)),
    problems: results.flatMap(({ person, problems }) =>
      person && labelRows.has(person)
        ? createRowProblem(person.row, 'row_not_a_name', person.name, true)
        : problems,
    ),
  };
}

/** Parses a sheet's cells. `selectedFields` overrides the suggested field of each column. */
export function readSheet(
  cells: readonly string[][],
  country: string,
  selectedFields?: readonly StaffField[],
): StaffSheet {
  const lines = listLines(cells);
  const { headings, bodyIndex } = findHeader(lines.map(({ values }) => values));
  const headerLines = lines.slice(0, bodyIndex);
  // A list made for printing repeats its title and header on each page.
  const headerTexts = new Set(headerLines.map(({ values }) => values.join('')));
  const body = lines.slice(bodyIndex).filter(({ values }) => !headerTexts.has(values.join('')));
  const [firstLine] = body;
  if (!firstLine) throw new Refusal('empty_file');
  if (body.length > STAFF_FILE_LIMITS.rows) throw tooManyCells();
  const columnCount = headings?.length ?? Math.max(...body.map(({ values }) => values.length));
  if (columnCount > STAFF_FILE_LIMITS.columns) throw tooManyCells();

  const sampledColumns = Array.from({ length: columnCount }, (_, index) => ({
    heading: headings?.[index] ?? '',
    samples: body
      .slice(0, SAMPLED_ROWS)
      .flatMap(({ values }) => values[index] || [])
      .slice(0, SAMPLES),
  }));
  const fields = (selectedFields ?? suggestFields(sampledColumns)).slice(0, columnCount);
  const columns = sampledColumns.map((column, index) => ({
    ...column,
    field: fields[index] ?? 'ignore',
  }));
  if (hasNameColumn(fields)) return { columns, ...readBody(body, columns, country) };

  const { row } = headerLines.at(-1) ?? firstLine;
  return {
    columns,
    people: [],
    problems: [{ row, key: 'no_name_column', facts: {}, skipped: true }],
  };
}
