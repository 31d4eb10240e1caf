import type { Translate } from './catalogue';
import { spokenLanguages } from './en/spokenLanguages';

type SpokenLanguage = keyof typeof spokenLanguages;

/** The ISO 639-1 codes that the catalogues have a name for. */
export const SPOKEN_LANGUAGES = Object.keys(spokenLanguages) as SpokenLanguage[];

export const languageName = (
  code: string,
  t: Translate<`spokenLanguages.${SpokenLanguage}`>,
): string =>
  code in spokenLanguages ? t(`spokenLanguages.${code as SpokenLanguage}`) : code.toUpperCase();
