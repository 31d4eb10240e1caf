import { unique } from '../../collections';
import { LANGUAGES } from '../../locales/catalogue';
import { SPOKEN_LANGUAGES } from '../../locales/languageName';
import { fold } from '../../search';

const OTHER_NAMES = {
  castellano: 'es',
  castilian: 'es',
  mandarin: 'zh',
  mandarino: 'zh',
  rumeno: 'ro',
  romeno: 'ro',
  bengali: 'bn',
  tagalog: 'tl',
  farsi: 'fa',
  holandes: 'nl',
};

/** Each language by its name in English, Spanish, Italian and itself. */
const CODE_BY_NAME = new Map<string, string>([
  ...Object.entries(OTHER_NAMES),
  ...SPOKEN_LANGUAGES.flatMap((code) =>
    [...LANGUAGES, code].map((locale): [string, string] => [
      fold(new Intl.DisplayNames(locale, { type: 'language' }).of(code) ?? code),
      code,
    ]),
  ),
]);

/** An ISO code such as "de" or "ger", or the start of just one language's name, such as "ted". */
function codeOfAbbreviation(word: string): string | undefined {
  if (!/^[a-z]{2,5}$/.test(word)) return undefined;
  const iso = word.length === 3 ? new Intl.Locale(word).language : word;
  if (SPOKEN_LANGUAGES.some((code) => code === iso)) return iso;
  const begun = [...CODE_BY_NAME].filter(([name]) => word.length > 2 && name.startsWith(word));
  const codes = unique(begun.map(([, code]) => code));
  return codes.length === 1 ? codes[0] : undefined;
}

/** Proficiency levels and conjunctions. A CEFR level such as "B2" has too few letters to be a word. */
const QUALIFIER_PATTERN = new RegExp(
  `^(${[
    'and|level|native|mother|tongue|fluent|advanced|intermediate|conversational|basic|beginner|good',
    'livello|madrelingua|madre|lingua|fluente|avanzato|ottimo|buono|discreto|scolastico|base',
    'nivel|nativ[oa]|lengua|materna|fluido|avanzado|intermedio|alto|medio|bajo|basico',
  ].join('|')})$`,
);

const listWords = (text: string): string[] =>
  (fold(text).match(/[\p{L}\p{M}]{2,}/gu) ?? []).filter((word) => !QUALIFIER_PATTERN.test(word));

export const isLanguageName = (text: string): boolean => CODE_BY_NAME.has(fold(text));

/** True for "B2" and "madrelingua", which a separator may have split from their language. */
export const isLanguageLevel = (text: string): boolean =>
  /[a-z]/i.test(text) && listWords(text).length === 0;

/** Returns the ISO 639-1 codes in text such as "inglese B2", "fluent French and German" or "IT EN". */
export function parseLanguages(text: string): string[] {
  const code = CODE_BY_NAME.get(fold(text));
  if (code) return [code];
  const words = listWords(text);
  const named = words.flatMap((word) => CODE_BY_NAME.get(word) ?? []);
  if (named.length > 0) return named;
  const abbreviated = words.flatMap((word) => codeOfAbbreviation(word) ?? []);
  // Beside other words, "de" and "en" are prepositions.
  return abbreviated.length === words.length ? abbreviated : [];
}
