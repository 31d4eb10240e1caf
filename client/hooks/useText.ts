import type { KeyOf, Translate } from '@salver/core/locales/catalogue';
import { useLanguage } from '@/contexts/LanguageContext';
import type { catalogue } from '@/locales/en';

export type TextKey = KeyOf<typeof catalogue>;

/** Returns the translation function. A value named `count` selects the `_one` or `_other` form. */
export const useText = (): Translate<TextKey> => useLanguage().translate;
