import { lazy, Suspense, type ReactNode } from 'react';
import { useObservable } from '@/hooks/useObservable';
import { useOnline } from '@/hooks/useOnline';
import { useRead } from '@/hooks/useRead';
import { observable } from '@/services/observable';
import type { SurfaceProps } from './mapProps';

/** Google's script loads once per page, so one failure holds for every map. */
const failed = observable(false);
const fail = (): void => failed.set(true);

const GoogleWebMap = lazy(() =>
  import('./GoogleWebMap').catch(() => {
    fail();
    return { default: (): ReactNode => null };
  }),
);

export function GoogleSurface(props: SurfaceProps & { fallback: ReactNode }): ReactNode {
  const apiKey = useRead('GET /config', {}, { throttleMs: Infinity }).data?.googleMapsKey;
  const online = useOnline();
  if (useObservable(failed) || !online || !apiKey) return props.fallback;
  return (
    <Suspense fallback={props.fallback}>
      <GoogleWebMap {...props} apiKey={apiKey} onFail={fail} />
    </Suspense>
  );
}
