import { Appearance } from 'react-native';

/** Has the system's own parts, such as the keyboard, follow the chosen theme. */
export function showColorScheme(choice: 'system' | 'light' | 'dark'): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
