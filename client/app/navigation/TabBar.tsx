import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, Row } from '@/components/ui';
import { NavItem } from './NavItem';
import { holds, useSiteMap } from './SiteMap';

export function TabBar({ current = '' }: { current?: string }): ReactNode {
  const styles = useStyles();
  const { tabs } = useSiteMap();
  const paddingBottom = useSafeAreaInsets().bottom;
  const selected = holds(tabs, current) ? current : 'More';
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom }]}>
      <Row role="tablist" gap={0}>
        {tabs.map((screen) => (
          <NavItem
            key={screen.name}
            screen={screen}
            place="bar"
            selected={screen.name === selected}
          />
        ))}
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
}));
