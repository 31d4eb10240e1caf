import {
  DEFAULT_LOCALES,
  LANGUAGES,
  type KeyOf,
  type Language,
  type Translate,
} from '@salver/core/locales/catalogue';
import { useLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useOnline } from '@/hooks/useOnline';
import { useStoredState } from '@/hooks/useStoredState';
import type { catalogue as english } from '@/locales/en';
import { requiredContext } from './requiredContext';

export type LanguageChoice = Language | 'device';

interface Translator {
  language: Language;
  translate: Translate<KeyOf<typeof english>>;
}

interface LanguageState extends Translator {
  /** `language` with the device's region, which sets the date and number formats. */
  locale: string;
  choice: LanguageChoice;
  setChoice(choice: LanguageChoice): void;
}

const [LanguageContext, useLanguage] = requiredContext<LanguageState>('LanguageContext');
export { useLanguage };

/** Dynamic imports, so that the web app downloads only the catalogue in use. */
const CATALOGUE_LOADERS: Record<Language, () => Promise<{ catalogue: typeof english }>> = {
  en: () => import('@/locales/en'),
  es: () => import('@/locales/es'),
  it: () => import('@/locales/it'),
};

async function loadTranslator(language: Language): Promise<Translator> {
  const { catalogue } = await CATALOGUE_LOADERS[language]();
  const t = await createInstance().init({
    lng: language,
    resources: { [language]: { translation: catalogue } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return {
    language,
    translate: (key, values) =>
      t(key as string, { count: values?.count as number, replace: values }),
  };
}

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const [choice, setChoice, isChoiceLoaded] = useStoredState<LanguageChoice>('language', 'device');
  const deviceLocales = useLocales();
  const [deviceLanguage = 'en'] = deviceLocales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  const selectedLanguage = choice === 'device' ? deviceLanguage : choice;

  const [translator, setTranslator] = useState<Translator>();
  const loadedLanguage = translator?.language;
  const isOnline = useOnline();
  useEffect(() => {
    if (!isChoiceLoaded || loadedLanguage === selectedLanguage) return;
    let isCancelled = false;
    loadTranslator(selectedLanguage)
      .then((loaded) => {
        if (!isCancelled) setTranslator(loaded);
      })
      // A failed download keeps the current language, and is retried when `isOnline` changes.
      .catch(() => undefined);
    return () => {
      isCancelled = true;
    };
  }, [isChoiceLoaded, loadedLanguage, selectedLanguage, isOnline]);

  useEffect(() => {
    if (Platform.OS === 'web' && loadedLanguage) document.documentElement.lang = loadedLanguage;
  }, [loadedLanguage]);

  const region = deviceLocales[0]?.regionCode;
  const state = useMemo(() => {
    if (!translator) return undefined;
    const locale = region
      ? `${translator.language}-${region}`
      : DEFAULT_LOCALES[translator.language];
    return { ...translator, locale, choice, setChoice };
  }, [translator, region, choice, setChoice]);

  return state && <LanguageContext value={state}>{children}</LanguageContext>;
}
