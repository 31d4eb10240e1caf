import type { NavigationState } from '@react-navigation/native';
import { BRAND } from '@salver/core/brand';
import { SCREEN_PATHS, type ScreenName } from '@salver/core/screens';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, makeStyles, Mark, Row, space, Stack, Text, useLayout } from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useText } from '@/hooks/useText';
import { NavItem } from './NavItem';
import type { RegisteredScreen } from './registry';
import { useSiteMap } from './SiteMap';

/** Returns the name of the item whose path contains the topmost route, or else the active tab's. */
function getSelectedName(state: NavigationState, items: readonly RegisteredScreen[]): ScreenName {
  const tabState = state.routes[0]?.state;
  const activeTab = tabState?.routes[tabState.index ?? 0] ?? items[0];
  const matchingItems = [activeTab, ...state.routes].flatMap((route) => {
    const firstSegment = SCREEN_PATHS[route?.name as ScreenName]?.split('/')[0];
    return items.filter(({ name }) => SCREEN_PATHS[name] === firstSegment);
  });
  return matchingItems.at(-1)?.name ?? 'More';
}

function Sidebar({ state, wide }: { state: NavigationState; wide: boolean }): ReactNode {
  const styles = useStyles();
  const t = useText();
  const insets = useSafeAreaInsets();
  const { member, agency } = useMembership();
  const site = useSiteMap();
  const { tabs } = site;
  const shortcuts = wide ? site.shortcuts : [];

  const selected = getSelectedName(state, [...tabs, ...shortcuts]);
  const renderItem = (screen: RegisteredScreen): ReactNode => (
    <NavItem
      key={screen.name}
      screen={screen}
      place={wide ? 'sidebar' : 'rail'}
      selected={screen.name === selected}
    />
  );

  return (
    <View
      role="navigation"
      style={[
        styles.side,
        { width: wide ? 240 : 88, paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Row gap={space.md} justify="center" style={styles.brand}>
        <Mark />
        {wide && (
          <Stack gap={0} grow>
            <Text variant="section" weight="700" tone="primary">
              {BRAND.name}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {agency.name}
            </Text>
          </Stack>
        )}
      </Row>
      <ScrollView>
        <View role="tablist" aria-orientation="vertical" style={wide ? styles.list : styles.rail}>
          {tabs.slice(0, -1).map(renderItem)}
          {shortcuts.length > 0 && <View style={styles.rule} />}
          {[...shortcuts, ...tabs.slice(-1)].map(renderItem)}
        </View>
      </ScrollView>
      {wide && (
        <Row gap={space.md} style={styles.member}>
          <Avatar name={member.name} size={36} />
          <Stack gap={0} grow>
            <Text variant="label" numberOfLines={1}>
              {member.name}
            </Text>
            <Text variant="caption" tone="muted">
              {t(`common.roles.${member.role}`)}
            </Text>
          </Stack>
        </Row>
      )}
    </View>
  );
}

/** Keeps the rail or the sidebar beside the whole stack, pushed screens included. */
export function BesideSidebar({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const layout = useLayout();
  const insets = useSafeAreaInsets();
  const { gate } = useSiteMap();
  return (
    <View style={[styles.frame, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {!gate && layout !== 'phone' && <Sidebar state={state} wide={layout === 'wide'} />}
      <View style={styles.screens}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  screens: { flex: 1 },
  side: { borderRightWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  brand: { paddingTop: space.section, paddingBottom: space.lg, paddingHorizontal: space.gutter },
  list: { gap: 2, paddingVertical: space.xs, paddingHorizontal: space.md },
  rail: { gap: space.xs, padding: 6 },
  rule: {
    height: 1,
    marginVertical: space.sm,
    marginHorizontal: space.md,
    backgroundColor: colors.hairline,
  },
  member: {
    paddingVertical: space.md,
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
