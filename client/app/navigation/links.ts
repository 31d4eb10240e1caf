import {
  findFocusedRoute,
  getStateFromPath,
  type InitialState,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { APP_ROOT, SCREEN_PATHS, screenUrl, type ScreenName } from '@salver/core/screens';
import { getLinkingURL } from 'expo-linking';
import { currentLayout } from '@/components/ui/theme/useLayout';
import type { Query } from './ScreenDefinition';
import { holds, type SiteMap } from './SiteMap';

/** The stack's two routes that are not in `SCREEN_PATHS`. */
export const TABS_ROUTE = 'Tabs';
export const NOT_FOUND_ROUTE = 'NotFound';
export const HOME_PATH = '/';

const CONFIG = { path: APP_ROOT, screens: SCREEN_PATHS };

/** The path in `https://host/app/chat`, `salver://app/chat` or Expo Go's `exp://host/--/app/chat`. */
export const pathOfUrl = (url: string): string =>
  `/${url.replace(/^(?:(?:https?|exps?):\/\/[^/?#]*(?:\/--)?|[\w.+-]+:)\/*|#.*$/g, '')}`;

export const launchPath = (): string => pathOfUrl(getLinkingURL() ?? '');

export function addressOf(path: string): { name: ScreenName; params: Query } | undefined {
  try {
    const route = getStateFromPath(path, CONFIG)?.routes[0];
    const values = Object.entries(route?.params ?? {}).filter(
      ([, value]) => typeof value === 'string',
    );
    return route && { name: route.name as ScreenName, params: Object.fromEntries(values) };
  } catch {
    // A stray % cannot be decoded.
    return undefined;
  }
}

/**
 * The stack for an address, over a first screen to go back to. An address behind the gate waits in
 * the gate's `next` value, where it outlasts a reload.
 */
export function stateOf(path: string, site: SiteMap): PartialState<NavigationState> {
  const { gate, open, tabs, shortcuts } = site;
  const home = gate ? { name: gate } : { name: TABS_ROUTE };
  if (new RegExp(`^/(${APP_ROOT}/?)?(\\?|$)`).test(path)) return { routes: [home] };

  const address = addressOf(path);
  const { agency: _agency, ...params } = address?.params ?? {};
  const name = address?.name ?? NOT_FOUND_ROUTE;
  const route = { name, params };
  if (name === gate) return { routes: [route] };
  if (
    name === 'SignIn' ||
    name === 'Onboarding' ||
    (name === 'Start' && (params.next || gate === 'SignIn'))
  ) {
    return stateOf(params.next ?? HOME_PATH, site);
  }
  if (holds(tabs, name) || (currentLayout() === 'wide' && holds(shortcuts, name))) {
    return { routes: [{ ...home, state: { routes: [route] } }] };
  }
  if (holds(open, name)) return { routes: [home, route] };
  if (gate) return { routes: [{ name: gate, params: { next: path } }] };
  return { routes: [home, { name: NOT_FOUND_ROUTE, params: { address: path } }] };
}

export function pathOf(state: InitialState, site: SiteMap): string {
  const { name, params = {} } = findFocusedRoute(state) as { name: string; params?: Query };
  if (name === NOT_FOUND_ROUTE) return params.address ?? HOME_PATH;
  if (name === TABS_ROUTE) return screenUrl(site.tabs[0]?.name ?? 'More');
  const values = Object.entries(params).filter(
    (entry): entry is [string, string] => typeof entry[1] === 'string',
  );
  return screenUrl(name as ScreenName, Object.fromEntries(values));
}

/**
 * Returns the path at which the next navigator starts. Join stays open across sign-in, and MyData
 * across the deactivation or reactivation that a deletion request causes.
 */
export function getNextPath(state: InitialState, site: SiteMap): string {
  const focusedName = findFocusedRoute(state)?.name;
  const isJoining = site.gate === 'SignIn' && focusedName === 'Join';
  if (isJoining || focusedName === 'MyData') return pathOf(state, site);
  return (state.routes[0]?.params as Query | undefined)?.next ?? HOME_PATH;
}
