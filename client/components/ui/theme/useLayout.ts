import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

export type Layout = 'phone' | 'tablet' | 'wide';

export function currentLayout(): Layout {
  const { width } = Dimensions.get('window');
  if (width < 768) return 'phone';
  return width < 1100 ? 'tablet' : 'wide';
}

function onResize(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The class of the live window width: under 768, under 1100, or more. */
export const useLayout = (): Layout => useSyncExternalStore(onResize, currentLayout);
