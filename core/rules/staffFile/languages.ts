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

/** The languages in words such as "inglese B2", "fluent French and German" or "IT EN". */
export function languagesIn(text: string): string[] {
  const whole = CODE_BY_NAME.get(fold(text));
  if (whole) return [whole];
  const words =
    fold(text)
      .match(/\p{L}{2,}/gu)
      ?.filter((word) => word !== 'and') ?? [];
  const named = words.flatMap((word) => CODE_BY_NAME.get(word) ?? []);
  if (named.length > 0) return named;
  const abbreviated = words.flatMap((word) => codeOfAbbreviation(word) ?? []);
  // Among other words, "de" or "en" is no language.
  return abbreviated.length === words.length ? abbreviated : [];
}
