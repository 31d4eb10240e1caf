import { createInstance } from 'i18next';
import { formatFor, type Format } from '../format';
import { DEFAULT_LOCALES, type KeyOf, type Language, type Translate } from './catalogue';
import { en } from './en';
import { es } from './es';
import { it } from './it';

/** The words and formats of one language, for e-mails, documents and the API's messages. */
export interface Voice {
  language: Language;
  t: Translate<KeyOf<typeof en>>;
  format: Format;
}

const i18n = createInstance({
  resources: { en: { translation: en }, es: { translation: es }, it: { translation: it } },
  fallbackLng: 'en',
  initAsync: false,
  // Whatever builds HTML escapes whole sentences.
  interpolation: { escapeValue: false },
});
void i18n.init();

export const voiceFor = (language: Language): Voice => ({
  language,
  t: (key, values) =>
    i18n.t(key, { lng: language, count: values?.count as number, replace: values }),
  format: formatFor(DEFAULT_LOCALES[language]),
});
