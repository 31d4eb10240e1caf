import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  findFocusedRoute,
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BRAND } from '@salver/core/brand';
import { addEventListener } from 'expo-linking';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useLayout, useTheme } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useDestination } from '@/contexts/DestinationContext';
import { useText } from '@/hooks/useText';
import {
  addressOf,
  NOT_FOUND_ROUTE,
  getNextPath,
  pathOf,
  pathOfUrl,
  stateOf,
  TABS_ROUTE,
} from './links';
import { navigationRef } from './navigationRef';
import { NotFoundScreen } from './NotFoundScreen';
import { ScreenFrame } from './ScreenFrame';
import { BesideSidebar } from './Sidebar';
import { holds, useSiteMap } from './SiteMap';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

/** The sidebar's shortcuts are tabs too, so that the browser's Back retraces them. */
function Tabs(): ReactNode {
  const t = useText();
  const layout = useLayout();
  const { tabs, shortcuts } = useSiteMap();
  return (
    <Tab.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) =>
        layout === 'phone' && <TabBar current={state.routes[state.index]?.name} />
      }
    >
      {[...tabs, ...shortcuts].map(({ name, title, Component }) => (
        <Tab.Screen key={name} name={name} options={{ title: t(title) }}>
          {() => (
            <ScreenFrame
              title={title}
              root={layout === 'wide' || holds(tabs, name)}
              overTabBar={layout === 'phone'}
            >
              <Component />
            </ScreenFrame>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

interface NavigatorProps {
  isForOtherAgency(path: string): boolean;
}

export function Navigator({ isForOtherAgency }: NavigatorProps): ReactNode {
  const t = useText();
  const site = useSiteMap();
  const destination = useDestination();
  const isAccountLoading = useAccount().me.fetching;
  const { dark, colors } = useTheme();
  const [initialState] = useState(() => stateOf(destination.get(), site));

  const linking = useMemo(
    (): LinkingOptions<ParamListBase> => ({
      enabled: Platform.OS === 'web',
      prefixes: [],
      getStateFromPath: (path) => stateOf(path, site),
      getPathFromState: (state) => pathOf(state as typeof initialState, site),
      getActionFromState: () => undefined,
    }),
    [site],
  );

  const openLink = useEffectEvent((path: string) => {
    const name = addressOf(path)?.name;
    // The return from a sign-in provider arrives as a link too, and is not for the navigator.
    if (!name || name === 'SignIn') return;
    if (isForOtherAgency(path)) destination.set(path);
    else navigationRef.resetRoot(stateOf(path, site));
  });
  useEffect(() => {
    if (Platform.OS === 'web') return;
    const subscription = addEventListener('url', ({ url }) => openLink(pathOfUrl(url)));
    return () => subscription.remove();
  }, []);

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
    }),
    [dark, colors],
  );

  function updateDestination(): void {
    const state = navigationRef.getRootState() ?? initialState;
    const isOnInitialScreen =
      findFocusedRoute(state)?.name === findFocusedRoute(initialState)?.name;
    // The response may differ from the cached account. The navigator is then replaced, and the
    // next one must start at the same path.
    if (isAccountLoading && isOnInitialScreen) return;
    destination.set(getNextPath(state, site));
  }
  const handleAccountLoaded = useEffectEvent(updateDestination);
  useEffect(() => {
    if (!isAccountLoading) handleAccountLoaded();
  }, [isAccountLoading]);

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      linking={linking}
      theme={theme}
      onStateChange={updateDestination}
      documentTitle={{
        formatter: (options) => [options?.title, BRAND.name].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => <BesideSidebar state={state}>{children}</BesideSidebar>}
      >
        {!site.gate && <Stack.Screen name={TABS_ROUTE} component={Tabs} />}
        {site.open
          .filter(({ name }) => !holds(site.tabs, name))
          .map(({ name, title, Component }) => (
            <Stack.Screen key={name} name={name} options={{ title: t(title) }}>
              {() => (
                <ScreenFrame title={title} root={name === site.gate}>
                  <Component />
                </ScreenFrame>
              )}
            </Stack.Screen>
          ))}
        <Stack.Screen
          name={NOT_FOUND_ROUTE}
          component={NotFoundScreen}
          options={{ title: t('shell.notFoundTitle') }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
