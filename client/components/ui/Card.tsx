import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Tap } from './Tap';
import { radius, space, type Tone } from './theme/tokens';
import { makeStyles, useTheme } from './theme/useTheme';

interface CardProps {
  stripe?: Tone;
  /** Fills the card with the tone's tint. */
  tint?: Tone;
  /** A card that can be pressed must hold no other control. */
  onPress?(): void;
  selected?: boolean;
  /** Names the card: as a button if it can be pressed, and otherwise as a group. */
  label?: string;
  gap?: number;
  padding?: number;
  /** Fills the height of its grid cell. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  stripe,
  tint,
  onPress,
  selected,
  label,
  gap = space.md,
  padding = space.lg,
  grow,
  style,
  children,
}: CardProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const look = [
    styles.card,
    { gap, padding },
    grow && styles.grow,
    tint && { backgroundColor: tones[tint].tint, borderColor: tones[tint].tint },
    selected && styles.selected,
    stripe && { borderLeftWidth: 4, borderLeftColor: tones[stripe].bright },
    style,
  ];
  return onPress ? (
    <Tap onPress={onPress} label={label} style={look}>
      {children}
    </Tap>
  ) : (
    <View role={label ? 'group' : undefined} aria-label={label} style={look}>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  grow: { flexGrow: 1 },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
}));
