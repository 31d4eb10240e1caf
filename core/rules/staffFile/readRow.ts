import type { Facts, ProblemKey } from '../../api/refusal';
import { unique } from '../../collections';
import { PROFILE_LIMITS } from '../profile';
import {
  emailIn,
  hasLostDigits,
  isBlank,
  itemsIn,
  nameIn,
  parsePayrollNumber,
  phoneIn,
} from './cells';
import type { StaffField } from './fields';
import { languagesIn } from './languages';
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

type Cells = (field: StaffField) => string[];
type ReportProblem = (key: ProblemKey, value: string) => void;

const oneLine = (text: string): string => text.replace(/\n/g, ' ');

function readName(cells: Cells): string {
  const [whole] = cells('name');
  const [first, last] = [cells('firstName'), cells('lastName')];
  const apart = !whole || (first.length > 0 && last.length > 0);
  return apart ? oneLine([...first, ...last].join(' ')) : nameIn(oneLine(whole));
}

function whyNotAPerson(name: string, alone: boolean, reachable: boolean): ProblemKey | undefined {
  if (!name) return 'row_without_name';
  const isTotal = !reachable && /^(grand |sub)?total[ei]?s?\b/i.test(name);
  const isNote = alone && (/[:#*\d]/.test(name) || name.split(' ').length > 6);
  const unfit = !/\p{L}/u.test(name) || /\w@\w/.test(name) || name.length > PROFILE_LIMITS.name;
  return isTotal || isNote || unfit ? 'row_not_a_name' : undefined;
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
  function parseLanguages(item: string): string[] {
    const codes = languagesIn(item);
    if (codes.length === 0) reportProblem('row_unknown_language', item);
    return codes;
  }

  const skills = limitLength(unique(getCells('skills').flatMap(itemsIn)), PROFILE_LIMITS.skillName);
  const languages = limitCount(getCells('languages').flatMap(itemsIn), PROFILE_LIMITS.languages);
  const [payrollNumber = ''] = limitLength(getCells('payrollNumber'), PROFILE_LIMITS.payrollNumber);
  return {
    email: firstOf(getCells('email'), emailIn, (cell) => reportProblem('row_bad_email', cell)),
    phone: firstOf(
      getCells('phone'),
      (cell) => phoneIn(cell, country),
      (cell) => reportProblem(hasLostDigits(cell) ? 'row_rounded_phone' : 'row_bad_phone', cell),
    ),
    skills: limitCount(skills, PROFILE_LIMITS.skills),
    languages: unique(languages.flatMap(parseLanguages)),
    town: oneLine(getCells('town')[0] ?? ''),
    payrollNumber: parsePayrollNumber(oneLine(payrollNumber)),
  };
}

/** The person in a row, if it holds one, and whatever is wrong with it. */
export function readRow(
  row: number,
  values: readonly string[],
  fields: readonly StaffField[],
  country: string,
): { person?: StaffRow; problems: RowProblem[] } {
  const cells: Cells = (field) =>
    values.filter((value, at) => fields[at] === field && !isBlank(value));
  const problemOf = (key: ProblemKey, value: string, skipped: boolean): RowProblem => ({
    row,
    key,
    facts: { value: oneLine(value).replace(/(?<=^.{60}).+/u, '…') },
    skipped,
  });

  const name = readName(cells);
  const alone = fields.length > 1 && values.filter(Boolean).length === 1;
  const shifted = values.slice(fields.length).some(Boolean);
  const reachable = cells('email').some((cell) => cell.includes('@'));
  const cause = shifted ? 'row_too_wide' : whyNotAPerson(name, alone, reachable);
  if (cause) return { problems: [problemOf(cause, name, true)] };

  const problems: RowProblem[] = [];
  const details = readDetails(cells, country, (key, value) => {
    problems.push(problemOf(key, value, false));
  });
  return { person: { row, name, ...details }, problems };
}
