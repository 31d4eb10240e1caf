import type { KeyOf, Translate } from '@salver/core/locales/catalogue';
import { use, useCallback } from 'react';
import { I18nContext } from 'react-i18next';
import type { catalogue } from '@/locales/en';

export type TextKey = KeyOf<typeof catalogue>;

/** Words in the chosen language. A value named `count` picks the `_one` or `_other` form. */
export function useText(): Translate<TextKey> {
  const { i18n } = use(I18nContext);
  return useCallback(
    (key, values) => i18n.t(key as string, { count: values?.count as number, replace: values }),
    [i18n],
  );
}
