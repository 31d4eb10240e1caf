import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Loading } from '@/components/ui';
import type { ScreenDefinition } from './ScreenDefinition';

/** Like `lazy`, whose fallback React would hold for 300 ms however soon the script arrives. */
export function loadable(load: ScreenDefinition['load']): ComponentType {
  let loaded: { Screen?: ComponentType; error?: unknown } = {};
  const fetchScreen = async (): Promise<typeof loaded> =>
    (loaded = { Screen: (await load()).default });

  return function Loadable(): ReactNode {
    const [{ Screen, error }, setOutcome] = useState(loaded);
    useEffect(() => {
      if (!Screen) fetchScreen().then(setOutcome, (failure) => setOutcome({ error: failure }));
    }, [Screen]);
    if (error) throw error;
    return Screen ? <Screen /> : <Loading />;
  };
}
