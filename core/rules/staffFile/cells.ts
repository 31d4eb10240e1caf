import { email } from '../../api/fields';
import { convertToE164 } from '../phone';

/** Longer than anything that a field holds, so that what is cut off still shows as too long. */
const LONGEST_CELL = 1000;

/** A cell without what cannot be seen or stored. Line breaks stay, since they separate lists. */
export const tidy = (cell: string): string =>
  cell
    .slice(0, LONGEST_CELL)
    .normalize('NFC')
    .replace(/\s+/g, (space) => (/[\r\n]/.test(space) ? '\n' : ' '))
    .replace(/(?![\n\u200c\u200d])[\p{Cc}\p{Cf}\p{Cs}]/gu, '')
    .replace(/^="(.*)"$/, '$1')
    .trim();

/** Whether the cell only says that there is nothing to say. */
export const isBlank = (cell: string): boolean =>
  /^([-–—?./]*|#?n\/[ad]|n\.[ad]\.?|null|none|nessun[oa]|ningun[oa])$/i.test(cell);

/** The items of a list. The slash in "camarero/a" and a comma in brackets separate nothing. */
export const itemsIn = (cell: string): string[] =>
  cell
    .split(/(?:[,;|•·\n]| [-–+] |\/(?![aeio]s?\b(?<=\p{L}{4}\/\w+)))(?![^(]*\))/iu)
    .map((item) => item.replace(/^[-* ]+/, '').trim())
    .filter((item) => !isBlank(item));

/** "Rossi, Mario" is Mario Rossi. */
export const nameIn = (cell: string): string =>
  cell.replace(/^([^,]+?) ?, ?(?! ?[js]r\b)([^,]+)$/i, '$2 $1');

/** The first address, also from "Ana <ana@example.com>" or a mailto link. */
export function emailIn(cell: string): string | undefined {
  const [first] = (/<([^<>]+)>/.exec(cell)?.[1] ?? cell).split(/(?<=@\S+\.\w+)[\s,;/]/);
  return email.safeParse(first?.replace(/^mailto:/i, '')).data;
}

/** The digits of a number that a spreadsheet wrote with an exponent, groups or decimals. */
export function digitsRestored(cell: string): string {
  const [, first, rest = '', exponent] = /^(\d)[.,](\d+)E\+?(\d+)$/i.exec(cell) ?? [];
  if (rest.length === Number(exponent)) return `${first}${rest}`;
  const whole = /^(\d{6,}|\d{1,3}(?:[.,]\d{3}){2,})(?:[.,]00?)?$/.exec(cell)?.[1];
  return whole?.replace(/\D/g, '') ?? cell;
}

/** Converts "1001.0" and "1.001E+03" to "1001". Other punctuation may be part of the identifier. */
export function parsePayrollNumber(cell: string): string {
  if (/^\d[.,]\d+E\+\d+$/i.test(cell)) {
    const value = Number(cell.replace(',', '.'));
    // Excel rounds the digits of longer numbers away, so those stay visibly as written.
    if (Number.isInteger(value) && value < 1e11) return String(value);
  }
  return cell.replace(/^(\d+)[.,]00?$/, '$1');
}

/** Whether a spreadsheet rounded the number, as in 3.93331E+11. */
export const hasLostDigits = (cell: string): boolean =>
  /^[\d.,]+E\+?\d+$/i.test(digitsRestored(cell));

const DATE_PATTERN = /^(\d\d?[./-]\d\d?[./-](19|20)\d\d|(19|20)\d\d-\d\d-\d\d)$/;

/** Tried in order, since a slash or a space may also occur inside one number. */
const PHONE_SEPARATORS = [/[,;|\n]| (?:[-–/eoy]|or|and) /, /\//, /(?<=\d{7}) /];

/** Returns the first phone number in `cell`, in E.164. */
export function parsePhone(cell: string, country: string): string | undefined {
  if (hasLostDigits(cell) || DATE_PATTERN.test(cell)) return undefined;
  let phone = convertToE164(digitsRestored(cell), country);
  for (const separator of PHONE_SEPARATORS) {
    phone ??= convertToE164(cell.split(separator)[0] ?? '', country);
  }
  return phone;
}

export const isAffirmative = (cell: string): boolean =>
  /^([x✓✔√1sy]|s[iìí]|yes|ok|true|vero|verdadero)$/i.test(cell);

export const isNegative = (cell: string): boolean => /^([0n]|no|fals[eo])$/i.test(cell);

/** Matches the symbols that replace accented letters when text is decoded with the wrong code page. */
export const isMisdecoded = (text: string): boolean =>
  /[\ufffd‚ƒ„†‡ˆ‰‹›˜™¢£¤¥µ]|\p{Ll}[ŠŽŸ•…–—]|Ã[\u00a1-\u00bf]/u.test(text);
