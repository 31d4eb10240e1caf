import { StackActions } from '@react-navigation/native';
import type { ScreenName } from '@salver/core/screens';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { addressOf, NOT_FOUND_ROUTE, pathOf, TABS_ROUTE } from '@/app/navigation/links';
import { navigationRef } from '@/app/navigation/navigationRef';
import type { ParamArgs, Query } from '@/app/navigation/ScreenDefinition';
import { holds, useSiteMap, type SiteMap } from '@/app/navigation/SiteMap';

type Go = <Name extends ScreenName>(name: Name, ...params: ParamArgs<Name>) => void;

export interface Navigate extends Go {
  /** Opens a screen in place of this one, as after saving a new record. */
  replace: Go;
  /** Returns to a screen further down the stack, or opens it in place of this one. */
  backTo: Go;
  back(): void;
  /** Opens an address made by `screenUrl`. */
  toPath(path: string): void;
  canOpen(name: ScreenName): boolean;
}

/** Shows a tab, closing whatever is over it. Without `params` it stays as it was left. */
export function openTab(name: ScreenName, params?: Query): void {
  navigationRef.navigate(TABS_ROUTE, { screen: name, params, merge: !params }, { pop: true });
}

function navigateIn(site: SiteMap): Navigate {
  const go =
    (how: 'push' | 'replace' | 'popTo') =>
    (name: ScreenName, params?: Query): void => {
      if (holds(site.tabs, name)) return openTab(name, params);
      if (!holds(site.open, name)) {
        const address = pathOf({ routes: [{ name, params }] }, site);
        return navigationRef.dispatch(StackActions.push(NOT_FOUND_ROUTE, { address }));
      }
      const stack = navigationRef.getRootState()?.routes ?? [];
      const inTabs = stack[0]?.state;
      const isOpenTab = inTabs?.routes[inTabs.index ?? 0]?.name === name;
      if (isOpenTab && (how !== 'push' || stack.length === 1)) return openTab(name, params);
      const current = navigationRef.getCurrentRoute();
      if (current?.name === name && shallowEqual(current.params ?? {}, params ?? {})) return;
      // The first screen is never replaced: it is the way back.
      navigationRef.dispatch(StackActions[stack.length > 1 ? how : 'push'](name, params));
    };
  return Object.assign(go('push') as Go, {
    replace: go('replace') as Go,
    backTo: go('popTo') as Go,
    back: () => (navigationRef.canGoBack() ? navigationRef.goBack() : openTab('More')),
    toPath(path: string) {
      const address = addressOf(path);
      if (address) go('push')(address.name, { ...address.params, agency: undefined });
    },
    canOpen: (name: ScreenName) => holds(site.open, name),
  });
}

/** `navigate('Shift', { shiftId })` pushes a screen, or switches to it if it is a tab. */
export function useNavigate(): Navigate {
  const site = useSiteMap();
  return useMemo(() => navigateIn(site), [site]);
}
