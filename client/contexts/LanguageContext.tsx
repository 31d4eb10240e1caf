import { DEFAULT_LOCALES, LANGUAGES, type Language } from '@salver/core/locales/catalogue';
import { useLocales } from 'expo-localization';
import { createInstance, type i18n } from 'i18next';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { useOnline } from '@/hooks/useOnline';
import { useStoredState } from '@/hooks/useStoredState';
import { catalogue as english } from '@/locales/en';
import { requiredContext } from './requiredContext';

export type LanguageChoice = Language | 'device';

interface LanguageState {
  language: Language;
  /** The language with the device's region, which decides how dates and numbers are written. */
  locale: string;
  choice: LanguageChoice;
  choose(choice: LanguageChoice): void;
}

const [LanguageContext, useLanguage] = requiredContext<LanguageState>('LanguageContext');
export { useLanguage };

const CATALOGUES: Record<Language, () => Promise<{ catalogue: typeof english }>> = {
  en: async () => ({ catalogue: english }),
  es: () => import('@/locales/es'),
  it: () => import('@/locales/it'),
};

function translatorOf(language: Language, translation: typeof english): i18n {
  const translator = createInstance({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  void translator.init();
  return translator;
}

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const [choice, choose, choiceRead] = useStoredState<LanguageChoice>('language', 'device');
  const preferred = useLocales();
  const [deviceLanguage = 'en'] = preferred.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  const wanted = choice === 'device' ? deviceLanguage : choice;

  const [translator, setTranslator] = useState<i18n>();
  const loaded = translator?.language as Language | undefined;
  // A catalogue that could not be fetched is tried again when the connection returns.
  const online = useOnline();
  useEffect(() => {
    if (!choiceRead || loaded === wanted) return;
    let current = true;
    CATALOGUES[wanted]().then(
      ({ catalogue }) => current && setTranslator(translatorOf(wanted, catalogue)),
      () => setTranslator((last) => last ?? translatorOf('en', english)),
    );
    return () => {
      current = false;
    };
  }, [choiceRead, loaded, wanted, online]);

  useEffect(() => {
    if (Platform.OS === 'web' && loaded) document.documentElement.lang = loaded;
  }, [loaded]);

  const region = preferred[0]?.regionCode;
  const state = useMemo(() => {
    const language = loaded ?? 'en';
    const locale = region ? `${language}-${region}` : DEFAULT_LOCALES[language];
    return { language, locale, choice, choose };
  }, [loaded, region, choice, choose]);

  if (!translator) return null;
  return (
    <I18nextProvider i18n={translator}>
      <LanguageContext value={state}>{children}</LanguageContext>
    </I18nextProvider>
  );
}
