import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CountBadge, Icon, makeStyles, radius, size, space, Tap, Text } from '@/components/ui';
import { openTab } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';
import type { RegisteredScreen } from './registry';

interface NavItemProps {
  screen: RegisteredScreen;
  selected: boolean;
  place: 'bar' | 'rail' | 'sidebar';
}

export function NavItem({ screen, selected, place }: NavItemProps): ReactNode {
  const styles = useStyles();
  const t = useText();
  const { name, title, icon = 'circle', useBadge } = screen;
  const count = useBadge();
  const label = t(title);
  const inBar = place === 'bar';
  const [on, off] = inBar ? (['primary', 'muted'] as const) : (['blue', 'soft'] as const);
  const ink = selected ? on : off;
  return (
    <Tap
      role="tab"
      aria-selected={selected}
      label={count > 0 ? `${label}, ${count}` : label}
      onPress={() => openTab(name)}
      style={[styles[place], selected && !inBar && styles.selected]}
    >
      {place === 'sidebar' ? (
        <>
          <Icon name={icon} tone={ink} />
          <Text weight={selected ? '600' : '500'} tone={ink} numberOfLines={1} grow>
            {label}
          </Text>
          <CountBadge count={count} />
        </>
      ) : (
        <>
          <View>
            <Icon name={icon} size={24} tone={ink} />
            <View style={styles.count}>
              <CountBadge count={count} />
            </View>
          </View>
          <Text
            variant="caption"
            weight="500"
            tone={ink}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            adjustsFontSizeToFit
          >
            {label}
          </Text>
        </>
      )}
    </Tap>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  bar: {
    flex: 1,
    height: 63,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    outlineOffset: -3,
  },
  rail: {
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.card,
  },
  sidebar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: tones.blue.tint },
  count: { position: 'absolute', top: -7, left: 14, width: 40, alignItems: 'flex-start' },
}));
