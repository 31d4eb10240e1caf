import { useMemo } from 'react';
import { useTheme as useMergedTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './tokens';

function overridesOf({
  dark,
  colors,
  tones,
}: Theme): Parameters<typeof useMergedTheme<MD3Theme>>[0] {
  const { card } = colors;
  return {
    dark,
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.page,
      surface: card,
      surfaceVariant: colors.well,
      onSurface: colors.text,
      onSurfaceVariant: colors.soft,
      outline: colors.fieldEdge,
      outlineVariant: colors.hairline,
      error: tones.red.ink,
      // Material tints a surface as it rises. Ours stay the colour of a card.
      elevation: { level1: card, level2: card, level3: card, level4: card, level5: card },
    },
    fonts: { default: { fontFamily: 'System' } },
  };
}

/** Paper's theme in our colours. Importing its base themes by name would bundle all of Paper. */
export const usePaperTheme = (theme: Theme): MD3Theme =>
  useMergedTheme(useMemo(() => overridesOf(theme), [theme]));
