import { fold } from '../../search';
import { hasNameColumn, type StaffField } from './fields';

/** A title, a date and a few notes may stand above the header. */
export const HEADER_SEARCH_ROWS = 50;

const PERSON =
  '(employee|emp|staff|worker|personnel|dipendente|lavoratore|collaboratore|empleado|trabajador)';
const NUMBER = '(number|num|no|nr|n|id|code|ref|numero|codice|codigo|cod)';
const GIVEN = '(names?|nom[ei]|nombres?)';
const FAMILY = '(surnames?|(last|family) ?names?|cognom[ei]|apellidos?)';

const anywhere = (words: string): RegExp => new RegExp(`\\b(${words})\\b`);
const exactly = (words: string): RegExp => new RegExp(`^(${words})$`);

/** Headings in English, Spanish and Italian. The first pattern that fits decides. */
const HEADINGS: [StaffField, RegExp][] = [
  ['ignore', anywhere('emergen\\w+|kin|birth\\w*|nascita|nacimiento|pec')],
  ['email', anywhere('e?mails?|correo|posta elettronica')],
  [
    'phone',
    anywhere(
      `(tele|cell)?phones?|tel|telf|tlf|tfno|telefon[oi]|mob|mobile|movil|cell?|cell?ulare?|whats ?app|contact ${NUMBER}`,
    ),
  ],
  [
    'payrollNumber',
    anywhere(
      `payroll|matricola|matr|matricula|nomina|${PERSON} ${NUMBER}|${NUMBER} (del? )?${PERSON}`,
    ),
  ],
  ['languages', anywhere('languages?|langs?|speaks|lingu[ae]|linguistiche|idiomas?|lenguas?')],
  [
    'skills',
    anywhere(
      'skills?|skillset|roles?|positions?|job ?titles?|qualifications?|competenz[ae]|abilita|mansion[ei]|qualific(a|he)|ruol[oi]|habilidad(es)?|competencias?|aptitudes|especialidad(es)?|puestos?|cargo|funcion(es)?|rol',
    ),
  ],
  [
    'town',
    anywhere(
      '(home)?town|city|home area|citta|comune|localita|residenza|ciudad|localidad|municipio|poblacion|residencia',
    ),
  ],
  [
    'name',
    anywhere(
      `full ?name|first (and )?last name|nominativo|${GIVEN} completo|${GIVEN} (\\w+ )?${FAMILY}|${FAMILY} (\\w+ ){0,2}${GIVEN}`,
    ),
  ],
  ['lastName', anywhere(`${FAMILY}|^last$`)],
  [
    'firstName',
    anywhere(
      '(first|given|middle|fore) ?names?|^first$|nombre de pila|(primer|segundo) nombre|secondo nome',
    ),
  ],
  [
    'name',
    exactly(`(${PERSON} )?${GIVEN}( (del? )?${PERSON})?|${PERSON}|(staff|team) member|persona?`),
  ],
];

const isEmail = (cell: string): boolean => /\S@\S+\.\S/.test(cell);
const isPhone = (cell: string): boolean => /^\+?(\d[ ().-]*){9,15}$/.test(cell);
const isFullName = (cell: string): boolean => /^[\p{L}'’.-]+( [\p{L}'’.-]+){1,4}$/u.test(cell);

function fieldOf(heading: string): StaffField | undefined {
  if (heading.length > 80 || isEmail(heading)) return undefined;
  const words = fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/\(.*?\)/g, ''))
    .replace(/[^a-z]+/g, ' ')
    .trim();
  return HEADINGS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** The index of the row that names the most fields, or -1 if none names any. */
export function namedHeaderIndex(rows: readonly string[][]): number {
  const scores = rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map((row) => (row.some(isEmail) ? 0 : new Set(row.map(fieldOf).filter(Boolean)).size));
  const best = Math.max(1, ...scores);
  // A title such as "Staff" names one field too, and stands above the header.
  return best === 1 ? scores.lastIndexOf(best) : scores.indexOf(best);
}

/** As `namedHeaderIndex`, but headings in another language count too. -1 if people start at once. */
export function headerIndex(rows: readonly string[][]): number {
  const named = namedHeaderIndex(rows);
  if (named >= 0) return named;
  const first = rows.findIndex((row) => row.filter(Boolean).length > 1);
  return rows[first]?.some((cell) => isEmail(cell) || isPhone(cell)) ? -1 : first;
}

/** What each column holds, by its heading or else by the look of its first cells. */
export function suggestFields(
  columns: readonly { heading: string; samples: string[] }[],
): StaffField[] {
  const named = columns.map(({ heading }) => fieldOf(heading));
  // "Nome" beside "Cognome" is a first name.
  const nameIsFirst = named.includes('lastName') && !named.includes('firstName');
  const fields = named.map((field = 'ignore') => field);
  if (nameIsFirst && named.includes('name')) {
    const bare = columns.findIndex(({ heading }) => exactly(GIVEN).test(fold(heading)));
    fields[bare >= 0 ? bare : named.indexOf('name')] = 'firstName';
  }

  const guess = (field: StaffField, fits: (cell: string) => boolean): void => {
    const index = columns.findIndex(
      ({ heading, samples }, at) =>
        // Under a heading, long numbers are more often tax or bank numbers than phones.
        !named[at] && (field !== 'phone' || !heading) && samples.length > 0 && samples.every(fits),
    );
    if (index >= 0) fields[index] = field;
  };
  if (!fields.includes('email')) guess('email', isEmail);
  if (!fields.includes('phone')) guess('phone', isPhone);
  if (!hasNameColumn(fields)) guess('name', isFullName);
  return fields;
}
