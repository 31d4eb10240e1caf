import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperProvider } from 'react-native-paper';
import { usePaperTheme } from '@/components/ui/theme/paper';
import { themes } from '@/components/ui/theme/tokens';
import { ActiveThemeContext } from '@/components/ui/theme/useTheme';
import { useStoredState } from '@/hooks/useStoredState';
import { showColorScheme } from '@/services/showColorScheme';
import { requiredContext } from './requiredContext';

export type ThemeChoice = 'system' | 'light' | 'dark';

const [ThemeChoiceContext, useThemeChoice] = requiredContext<{
  choice: ThemeChoice;
  choose(choice: ThemeChoice): void;
}>('ThemeChoiceContext');
export { useThemeChoice };

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const [choice, choose, choiceRead] = useStoredState<ThemeChoice>('theme', 'system');
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  const paperTheme = usePaperTheme(themes[scheme]);

  useEffect(() => showColorScheme(choice), [choice]);
  useEffect(() => void setBackgroundColorAsync(themes[scheme].colors.page), [scheme]);

  const state = useMemo(() => ({ choice, choose }), [choice, choose]);
  if (!choiceRead) return null;
  return (
    <ThemeChoiceContext value={state}>
      <ActiveThemeContext value={themes[scheme]}>
        <PaperProvider theme={paperTheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </PaperProvider>
      </ActiveThemeContext>
    </ThemeChoiceContext>
  );
}
