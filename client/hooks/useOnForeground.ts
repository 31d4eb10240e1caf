import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` on mount, and each time that the app returns to the foreground. */
export function useOnForeground(listener: () => unknown): void {
  const handleForeground = useEffectEvent(listener);
  useEffect(() => {
    handleForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') handleForeground();
    });
    return () => subscription.remove();
  }, []);
}
