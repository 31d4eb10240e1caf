import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { makeStyles } from './theme/useTheme';

export interface TapProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?(): void;
  /** The accessible name, where the text inside is not enough. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The key that should work each role, where react-native-web does not see to it. */
const MISSING_KEYS: Partial<Record<string, string>> = {
  checkbox: ' ',
  radio: ' ',
  switch: ' ',
  tab: ' ',
  link: 'Enter',
};

/** Anything that can be pressed. It shows hover and press as a wash over its own shape. */
export function Tap({
  onPress,
  label,
  role = 'button',
  disabled,
  style,
  children,
  ...rest
}: TapProps): ReactNode {
  const styles = useStyles();
  const onKeyDown = (event: KeyboardEvent): void => {
    if (disabled || event.key !== MISSING_KEYS[role] || event.target !== event.currentTarget)
      return;
    event.preventDefault();
    onPress?.();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress?.()}
      {...(Platform.OS === 'web' && { onKeyDown })}
      {...rest}
      style={[style, disabled && styles.disabled]}
    >
      {({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => (
        <>
          {children}
          {(pressed || hovered) && !disabled && (
            <View
              style={[
                styles.wash,
                pressed && styles.pressed,
                { borderRadius: StyleSheet.flatten(style)?.borderRadius },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  disabled: { opacity: 0.45 },
  wash: { position: 'absolute', inset: 0, pointerEvents: 'none', backgroundColor: colors.hover },
  pressed: { backgroundColor: colors.pressed },
}));
