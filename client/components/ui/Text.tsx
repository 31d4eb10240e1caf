import type { ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { inkOf, typeScale, type Ink } from './theme/tokens';
import { useTheme } from './theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Ink;
  weight?: '400' | '500' | '600' | '700';
  align?: 'left' | 'center' | 'right';
  /** Digits of one width, for times and money. */
  tabular?: boolean;
  /** The level at which screen readers list it as a heading. */
  heading?: 1 | 2 | 3;
  /** Takes the room that is left in a row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  weight,
  align,
  tabular,
  heading,
  grow,
  style,
  children,
  ...rest
}: TextProps): ReactNode {
  const color = inkOf(useTheme(), tone);
  return (
    <PaperText
      maxFontSizeMultiplier={2}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        styles[variant],
        grow ? styles.grow : styles.shrink,
        tabular && styles.tabular,
        { color },
        weight && { fontWeight: weight },
        align && { textAlign: align },
        style,
      ]}
    >
      {children}
    </PaperText>
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
});
