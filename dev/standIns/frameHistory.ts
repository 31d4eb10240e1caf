import { Platform } from 'react-native';

/**
 * Gives an iframe of the dev page its own in-memory history. All frames of a tab share one session
 * history, so `history.go(-1)` in one device would navigate whichever device had moved last.
 */
export function isolateFrameHistory(): void {
  if (Platform.OS !== 'web' || window.parent === window) return;

  const replaceNativeState = history.replaceState.bind(history);
  const entries = [{ state: history.state as unknown, url: location.href }];
  let index = 0;

  history.replaceState = (state, _, url) => {
    replaceNativeState(state, '', url);
    entries[index] = { state, url: location.href };
  };
  history.pushState = (state, _, url) => {
    index += 1;
    entries.length = index;
    history.replaceState(state, '', url);
  };
  history.go = (delta = 0) => {
    const entry = entries[index + delta];
    if (!entry) return;
    index += delta;
    replaceNativeState(entry.state, '', entry.url);
    setTimeout(() => dispatchEvent(new PopStateEvent('popstate', { state: entry.state })));
  };
}
