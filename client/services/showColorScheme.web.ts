/** Has the browser's own parts, such as scroll bars, follow the chosen theme. */
export function showColorScheme(choice: 'system' | 'light' | 'dark'): void {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
}
