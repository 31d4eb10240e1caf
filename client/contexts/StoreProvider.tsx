import { useEffect, useMemo, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { useObservable } from '@/hooks/useObservable';
import type { Observable } from '@/services/observable';
import { watchNetwork } from '@/services/watchNetwork';
import { createStore } from '@/store/createStore';
import { dataChanged } from '@/store/revision';
import { useServices } from './ServicesContext';

/** Gives the signed-in account its store, and marks the data stale whenever it may have changed. */
export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const tokens = useObservable(services.session);
  const accountId = tokens?.accountId;
  const signedOut = tokens === null;
  const store = useMemo(() => createStore({ services, accountId }), [services, accountId]);

  useEffect(() => {
    void services.session.reload();
    return watchNetwork(services);
  }, [services]);

  useEffect(() => {
    if (signedOut) void services.cache.clear();
  }, [services, signedOut]);

  useEffect(() => {
    const { connection, realtime, session } = services;
    const markStale = (): void => void store.dispatch(dataChanged());
    const whenBack = (link: Observable<boolean>): (() => void) =>
      link.subscribe(() => link.get() && markStale());
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void session.reload().then(markStale);
    });
    const subscriptions = [
      realtime.on('changed', markStale),
      whenBack(realtime.connected),
      whenBack(connection),
      () => foreground.remove(),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [services, store]);

  if (tokens === undefined) return null;
  return (
    <Provider key={accountId} store={store}>
      {children}
    </Provider>
  );
}
