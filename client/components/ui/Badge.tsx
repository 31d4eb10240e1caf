import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radius, space, type Tone } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  // The outer row keeps the badge as narrow as its words in a column.
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, { backgroundColor }]}>
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Text variant="caption" weight="600" tone={tone} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** A number of things that wait, or nothing at 0. */
export function CountBadge({ count, quiet }: { count: number; quiet?: boolean }): ReactNode {
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: quiet ? colors.primary : colors.danger }]}>
      <Text
        variant="caption"
        weight="700"
        tone={quiet ? 'onPrimary' : 'white'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

export function Dot({ tone, size = 8 }: { tone: Tone; size?: number }): ReactNode {
  const backgroundColor = useTheme().tones[tone].bright;
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', alignItems: 'flex-start', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
  },
  count: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
