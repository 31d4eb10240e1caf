import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { themes, type Theme } from './tokens';

export const ActiveThemeContext = createContext(themes.light);

export const useTheme = (): Theme => use(ActiveThemeContext);

/** Turns themed styles into a hook. They are built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built = new Map<Theme, Styles>();
  const stylesFor = (theme: Theme): Styles => {
    if (!built.has(theme)) built.set(theme, StyleSheet.create(build(theme)));
    return built.get(theme) as Styles;
  };
  return function useStyles() {
    return stylesFor(useTheme());
  };
}
