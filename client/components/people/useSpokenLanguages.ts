import { LANGUAGES } from '@salver/core/locales/catalogue';
import { languageName, SPOKEN_LANGUAGES } from '@salver/core/locales/languageName';
import { useMemo } from 'react';
import type { Option } from '@/components/ui';
import { useText } from '@/hooks/useText';

interface SpokenLanguages {
  /** The app's own languages first, and then the rest by name. */
  options: Option<string>[];
  namesOf(codes: readonly string[]): string;
}

const rank = ({ value }: Option<string>): number =>
  LANGUAGES.some((code) => code === value) ? 0 : 1;

export function useSpokenLanguages(): SpokenLanguages {
  const t = useText();
  return useMemo(
    () => ({
      options: SPOKEN_LANGUAGES.map((value) => ({ value, label: languageName(value, t) })).sort(
        (a, b) => rank(a) - rank(b) || a.label.localeCompare(b.label),
      ),
      namesOf: (codes) => codes.map((code) => languageName(code, t)).join(', '),
    }),
    [t],
  );
}
