import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';
import { inkOf, radius, size, space, type Ink, type Tone } from './theme/tokens';
import { useTheme } from './theme/useTheme';

type Variant = 'primary' | 'secondary' | 'danger' | 'tinted' | 'text' | 'indigo';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: Variant;
  /** The colour of a `tinted` or `text` button. */
  tone?: Tone;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Shares the width of a row. */
  grow?: boolean;
  /** A fuller name for screen readers, where a list repeats the label. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

/** A button that another component draws. */
export type ButtonAction = Pick<
  ButtonProps,
  'label' | 'onPress' | 'icon' | 'busy' | 'disabled' | 'accessibleName'
>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  tone = 'blue',
  icon,
  compact,
  busy,
  disabled,
  grow,
  accessibleName,
  style,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const { colors, tones } = theme;
  const looks: Record<Variant, [ground: string, ink: Ink]> = {
    primary: [colors.primary, 'onPrimary'],
    secondary: [colors.well, 'text'],
    danger: [colors.danger, 'white'],
    indigo: [colors.indigo, 'white'],
    tinted: [tones[tone].tint, tone],
    text: ['transparent', tone],
  };
  const [backgroundColor, ink] = looks[variant];
  const borderColor = variant === 'secondary' ? colors.hairline : backgroundColor;
  const iconSize = compact ? 16 : 20;
  return (
    <Tap
      label={accessibleName ?? label}
      onPress={busy ? undefined : onPress}
      disabled={disabled}
      aria-busy={busy}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        { backgroundColor, borderColor },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator size={iconSize} color={inkOf(theme, ink)} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={iconSize} tone={ink} />
      )}
      <Text variant={compact ? 'label' : 'title'} weight="600" tone={ink} align="center">
        {label}
      </Text>
    </Tap>
  );
}

interface DecisionPairProps {
  no: ButtonAction;
  yes: ButtonAction;
  compact?: boolean;
}

export function DecisionPair({ no, yes, compact }: DecisionPairProps): ReactNode {
  const shared = { variant: 'tinted', compact, grow: true } as const;
  return (
    <Row gap={space.md} align="stretch" style={styles.pair}>
      <Button {...shared} tone="red" icon="x" disabled={yes.busy} {...no} />
      <Button {...shared} tone="green" icon="check" disabled={no.busy} {...yes} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md, gap: 6 },
  grow: { flex: 1 },
  pair: { width: '100%', flexShrink: 1 },
});
