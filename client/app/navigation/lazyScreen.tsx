import { memo, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Loading } from '@/components/ui';
import { observable } from '@/services/observable';
import type { ScreenDefinition } from './ScreenDefinition';

/** Background services wait for this, so that their scripts do not delay the first screen. */
export const isFirstScreenMounted = observable(false);

/** Replaces React's `lazy`, which shows its fallback for at least 300 ms. */
export function createLazyScreen(loadModule: ScreenDefinition['load']): ComponentType {
  let cachedScreen: ComponentType | undefined;

  // Without `memo`, each navigation would render every mounted screen again.
  return memo(function LazyScreen(): ReactNode {
    const [{ Screen, error }, setResult] = useState<{ Screen?: ComponentType; error?: unknown }>({
      Screen: cachedScreen,
    });
    useEffect(() => {
      if (Screen) {
        cachedScreen = Screen;
        isFirstScreenMounted.set(true);
        return;
      }
      loadModule().then(
        (module) => setResult({ Screen: module.default }),
        (loadError: unknown) => setResult({ error: loadError }),
      );
    }, [Screen]);
    if (error) throw error;
    return Screen ? <Screen /> : <Loading />;
  });
}
