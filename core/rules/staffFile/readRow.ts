import type { Facts, ProblemKey } from '../../api/refusal';
import { unique } from '../../collections';
import { PROFILE_LIMITS } from '../profile';
import {
  emailIn,
  hasLostDigits,
  isAffirmative,
  isBlank,
  isMisdecoded,
  isNegative,
  itemsIn,
  nameIn,
  parsePayrollNumber,
  parsePhone,
} from './cells';
import type { StaffField } from './fields';
import { isLanguageLevel, parseLanguages } from './languages';
import type { Identity } from './matching';

export interface StaffRow extends Identity {
  /** As the spreadsheet numbers it. */
  row: number;
  skills: string[];
  languages: string[];
  town: string;
}

export interface RowProblem {
  row: number;
  key: ProblemKey;
  facts: Facts;
  /** The whole row is left out, and not only the value at fault. */
  skipped: boolean;
}

export interface MappedColumn {
  field: StaffField;
  /** The skill or language that a column of ticks is for, such as "Bartender". */
  tickValue?: string;
}

type Cells = (field: StaffField) => string[];
type ReportProblem = (key: ProblemKey, value: string) => void;

const oneLine = (text: string): string => text.replace(/\n/g, ' ');

function readName(cells: Cells): string {
  const [whole] = cells('name');
  const [first, last] = [cells('firstName'), cells('lastName')];
  const apart = !whole || (first.length > 0 && last.length > 0);
  return apart ? oneLine([...first, ...last].join(' ')) : nameIn(oneLine(whole));
}

const TOTAL_PATTERN = /^((grand |sub)?total[ei]?s?|tot\.)(?!\p{L})/iu;

/** Returns the reason that a row is not a person. `isOnlyCell`: the name is the row's only value. */
function getNameProblem(
  name: string,
  getCells: Cells,
  isOnlyCell: boolean,
): ProblemKey | undefined {
  if (!name) return 'row_without_name';
  const hasEmail = getCells('email').some((cell) => cell.includes('@'));
  const isTotal =
    !hasEmail && [name, ...getCells('lastName')].some((cell) => TOTAL_PATTERN.test(cell));
  const isNote = isOnlyCell && (/[:#*\d]/.test(name) || name.split(' ').length > 6);
  const isInvalid = !/\p{L}/u.test(name) || /\w@\w/.test(name) || name.length > PROFILE_LIMITS.name;
  return isTotal || isNote || isInvalid ? 'row_not_a_name' : undefined;
}

/** Replaces a tick or a language level with the column's `tickValue`. */
function resolveCell(cell: string, { field, tickValue }: MappedColumn): string {
  if (!tickValue) return cell;
  if (isBlank(cell) || isNegative(cell)) return '';
  const isTicked = isAffirmative(cell) || (field === 'languages' && isLanguageLevel(cell));
  return isTicked ? tickValue : cell;
}

/** The first of the cells that can be read. */
function firstOf(
  cells: string[],
  read: (cell: string) => string | undefined,
  refuse: (cell: string) => void,
): string {
  const value = cells.map(read).find(Boolean);
  if (!value && cells[0]) refuse(cells[0]);
  return value ?? '';
}

function readDetails(
  getCells: Cells,
  country: string,
  reportProblem: ReportProblem,
): Omit<StaffRow, 'row' | 'name'> {
  function limitLength(values: string[], maxLength: number): string[] {
    for (const value of values) {
      if (value.length > maxLength) reportProblem('row_value_too_long', value);
    }
    return values.filter((value) => value.length <= maxLength);
  }
  function limitCount(values: string[], maxCount: number): string[] {
    const excess = values.slice(maxCount);
    if (excess.length > 0) reportProblem('row_value_too_long', excess.join(', '));
    return values.slice(0, maxCount);
  }
  function readLanguages(item: string): string[] {
    const codes = parseLanguages(item);
    if (codes.length === 0 && !isLanguageLevel(item)) reportProblem('row_unknown_language', item);
    return codes;
  }

  const skills = limitLength(unique(getCells('skills').flatMap(itemsIn)), PROFILE_LIMITS.skillName);
  const languages = limitCount(getCells('languages').flatMap(itemsIn), PROFILE_LIMITS.languages);
  const [payrollNumber = ''] = limitLength(getCells('payrollNumber'), PROFILE_LIMITS.payrollNumber);
  return {
    email: firstOf(getCells('email'), emailIn, (cell) => reportProblem('row_bad_email', cell)),
    phone: firstOf(
      getCells('phone'),
      (cell) => parsePhone(cell, country),
      (cell) => reportProblem(hasLostDigits(cell) ? 'row_rounded_phone' : 'row_bad_phone', cell),
    ),
    skills: limitCount(skills, PROFILE_LIMITS.skills),
    languages: unique(languages.flatMap(readLanguages)),
    town: oneLine(getCells('town')[0] ?? ''),
    payrollNumber: parsePayrollNumber(oneLine(payrollNumber)),
  };
}

export const createRowProblem = (
  row: number,
  key: ProblemKey,
  value: string,
  skipped: boolean,
): RowProblem => ({
  row,
  key,
  facts: { value: oneLine(value).replace(/(?<=^.{60}).+/u, '…') },
  skipped,
});

/** Parses one row. `person` is undefined if the row is skipped. */
export function readRow(
  row: number,
  values: readonly string[],
  columns: readonly MappedColumn[],
  country: string,
): { person?: StaffRow; problems: RowProblem[] } {
  const cells = columns.map((column, index) => resolveCell(values[index] ?? '', column));
  const getCells: Cells = (field) =>
    cells.filter((cell, index) => columns[index]?.field === field && !isBlank(cell));

  const name = readName(getCells);
  const isOnlyCell = columns.length > 1 && values.filter(Boolean).length === 1;
  const isTooWide = values.slice(columns.length).some(Boolean);
  const cause = isTooWide ? 'row_too_wide' : getNameProblem(name, getCells, isOnlyCell);
  if (cause) return { problems: [createRowProblem(row, cause, name, true)] };

  const problems: RowProblem[] = [];
  const reportProblem: ReportProblem = (key, value) => {
    problems.push(createRowProblem(row, key, value, false));
  };
  if (isMisdecoded(name)) reportProblem('row_misdecoded', name);
  return { person: { row, name, ...readDetails(getCells, country, reportProblem) }, problems };
}
