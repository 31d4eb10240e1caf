import type { Facts, ProblemKey } from '../../api/refusal';
import { unique } from '../../collections';
import { PROFILE_LIMITS } from '../profile';
import { emailIn, hasLostDigits, isBlank, itemsIn, nameIn, phoneIn } from './cells';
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
type Complain = (key: ProblemKey, value: string) => void;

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
  cells: Cells,
  country: string,
  complain: Complain,
): Omit<StaffRow, 'row' | 'name'> {
  const fitting = (values: string[], longest: number): string[] =>
    values.filter((value) => value.length <= longest || complain('row_value_too_long', value));
  const atMost = (values: string[], most: number): string[] => {
    if (values.length > most) complain('row_value_too_long', values.slice(most).join(', '));
    return values.slice(0, most);
  };
  const spoken = (item: string): string[] => {
    const codes = languagesIn(item);
    if (codes.length === 0) complain('row_unknown_language', item);
    return codes;
  };
  const skills = fitting(unique(cells('skills').flatMap(itemsIn)), PROFILE_LIMITS.skillName);
  const languages = atMost(cells('languages').flatMap(itemsIn), PROFILE_LIMITS.languages);
  return {
    email: firstOf(cells('email'), emailIn, (cell) => complain('row_bad_email', cell)),
    phone: firstOf(
      cells('phone'),
      (cell) => phoneIn(cell, country),
      (cell) => complain(hasLostDigits(cell) ? 'row_rounded_phone' : 'row_bad_phone', cell),
    ),
    skills: atMost(skills, PROFILE_LIMITS.skills),
    languages: unique(languages.flatMap(spoken)),
    town: oneLine(cells('town')[0] ?? ''),
    payrollNumber: oneLine(fitting(cells('payrollNumber'), PROFILE_LIMITS.payrollNumber)[0] ?? ''),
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
