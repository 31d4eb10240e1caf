import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { radius, size, space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';

export interface ToggleProps {
  label: string;
  hint?: string;
  hideLabel?: boolean;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The box or circle alone, for a row or card that is itself the control. */
export function CheckMark({ checked, round }: { checked: boolean; round?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, round && styles.round, checked && styles.on]}>
      {checked && <Icon name="check" size={15} tone="onPrimary" />}
    </View>
  );
}

function Toggle({
  role,
  label,
  hint,
  hideLabel,
  value,
  onChange,
  disabled,
}: ToggleProps & { role: 'checkbox' | 'radio' | 'switch' }): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      role={role}
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, !hideLabel && styles.labelled]}
    >
      {role !== 'switch' && <CheckMark checked={value} round={role === 'radio'} />}
      {!hideLabel && (
        <Stack gap={0} style={styles.words}>
          <Text variant="large">{label}</Text>
          {hint ? <Text tone="muted">{hint}</Text> : null}
        </Stack>
      )}
      {role === 'switch' && (
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      )}
    </Tap>
  );
}

export const Checkbox = (props: ToggleProps): ReactNode => <Toggle {...props} role="checkbox" />;
export const Radio = (props: ToggleProps): ReactNode => <Toggle {...props} role="radio" />;
export const SwitchRow = (props: ToggleProps): ReactNode => <Toggle {...props} role="switch" />;

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    minHeight: size.touch,
    minWidth: size.touch,
    borderRadius: radius.inner,
  },
  labelled: { marginHorizontal: -space.sm, paddingHorizontal: space.sm, paddingVertical: 6 },
  words: { flexGrow: 1, flexShrink: 1 },
  box: {
    width: 22,
    height: 22,
    borderRadius: radius.badge,
    borderWidth: 1.5,
    borderColor: colors.fieldEdge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: 11 },
  on: { borderColor: colors.primary, backgroundColor: colors.primary },
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.fieldEdge },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.white },
}));
