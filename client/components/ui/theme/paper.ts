import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { themes, type Theme } from './tokens';

function paperTheme(base: MD3Theme, { colors, tones }: Theme): MD3Theme {
  const { card } = colors;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primary,
      onPrimaryContainer: colors.onPrimary,
      background: colors.page,
      surface: card,
      surfaceVariant: colors.well,
      onSurface: colors.text,
      onSurfaceVariant: colors.soft,
      outline: colors.fieldEdge,
      outlineVariant: colors.hairline,
      error: tones.red.ink,
      // Material tints a surface as it rises. Ours stay the colour of a card.
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
    fonts: { ...base.fonts, default: { ...base.fonts.default, fontFamily: 'System' } },
  };
}

export const paperThemes = {
  light: paperTheme(MD3LightTheme, themes.light),
  dark: paperTheme(MD3DarkTheme, themes.dark),
};
