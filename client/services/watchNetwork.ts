import NetInfo from '@react-native-community/netinfo';
import { SECOND } from '@salver/core/rules/time';
import { AppState } from 'react-native';
import type { AppServices } from './AppServices';

const PROBE_EVERY = 5 * SECOND;

/** Tells `connection` when the network goes, and asks the server until it is back. */
export function watchNetwork({ api, connection, serverUrl }: AppServices): () => void {
  // Left alone, NetInfo would probe an address of Google's.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });
  const probe = (): void => {
    if (connection.get() || AppState.currentState === 'background') return;
    // The call itself reports its outcome to `connection`.
    api.call('GET /health', {}, { timeoutMs: PROBE_EVERY }).catch(() => undefined);
  };
  const timer = setInterval(probe, PROBE_EVERY);
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) connection.lost();
    else probe();
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
