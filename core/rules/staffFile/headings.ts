import { fold } from '../../search';
import { hasNameColumn, type StaffField } from './fields';
import { isLanguageName } from './languages';

export interface Column {
  heading: string;
  /** The first non-empty cells. */
  samples: string[];
}

const PERSON =
  '(employee|emp|staff|worker|personnel|dipendente|dip|lavoratore|collaboratore|empleado|trabajador)';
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
      `(tele|cell)?phones?|tel|telf|tlf|tfno|telefon(o|os|i|ico)|mob|mobile|movil|cell?|cell?ulare?|whats ?app|contact ${NUMBER}`,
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
      'skills?|skillset|roles?|positions?|job ?titles?|^jobs?$|occupation|profess?ione?|qualifications?|competenz[ae]|abilita|mansion[ei]|qualific(a|he)|ruol[oi]|habilidad(es)?|competencias?|aptitudes|especialidad(es)?|puestos?|cargo|funcion(es)?|rol',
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

export const isEmail = (cell: string): boolean => /\S@\S+\.\S/.test(cell);
export const isPhone = (cell: string): boolean => /^\+?(\d[ ().-]*){9,15}$/.test(cell);
const isFullName = (cell: string): boolean => /^[\p{L}'’.-]+( [\p{L}'’.-]+){1,4}$/u.test(cell);

const isMajority = (cells: string[], predicate: (cell: string) => boolean): boolean =>
  cells.filter(predicate).length > cells.length / 2;

/** Under a heading other than "Contact" or "Number", long numbers are usually tax or bank numbers. */
const isPhoneColumn = ({ heading, samples }: Column): boolean =>
  /^$|^(number|numero)$|conta[ct]t|recapit/.test(fold(heading)) && isMajority(samples, isPhone);

export function getHeadingField(heading: string): StaffField | undefined {
  if (heading === '' || heading.length > 80 || isEmail(heading)) return undefined;
  const words = fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/\(.*?\)/g, ''))
    .replace(/[^a-z]+/g, ' ')
    .trim();
  return HEADINGS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** Suggests each column's field from its heading, or else from the format of its first cells. */
export function suggestFields(columns: readonly Column[]): StaffField[] {
  const headingFields = columns.map(({ heading }) =>
    isLanguageName(heading) ? 'languages' : getHeadingField(heading),
  );
  const fields = headingFields.map((field = 'ignore') => field);

  // "Nome" beside "Cognome" is a first name.
  if (fields.includes('name') && fields.includes('lastName') && !fields.includes('firstName')) {
    const index = columns.findIndex(({ heading }) => exactly(GIVEN).test(fold(heading)));
    fields[index >= 0 ? index : fields.indexOf('name')] = 'firstName';
  }

  function inferField(field: StaffField, isMatch: (column: Column) => boolean): void {
    const columnIndex = columns.findIndex(
      (column, index) => !headingFields[index] && isMatch(column),
    );
    if (columnIndex >= 0) fields[columnIndex] = field;
  }
  if (!fields.includes('email')) inferField('email', ({ samples }) => isMajority(samples, isEmail));
  if (!fields.includes('phone')) inferField('phone', isPhoneColumn);
  if (!hasNameColumn(fields)) inferField('name', ({ samples }) => isMajority(samples, isFullName));
  return fields;
}
