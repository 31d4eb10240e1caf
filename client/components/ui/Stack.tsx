import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { space } from './theme/tokens';

interface StackProps extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that is left in its parent. */
  grow?: boolean;
  ref?: Ref<View>;
}

export function Stack({
  gap = space.md,
  align,
  justify,
  grow,
  style,
  ...rest
}: StackProps): ReactNode {
  return (
    <View
      {...rest}
      style={[{ gap, alignItems: align, justifyContent: justify }, grow && styles.grow, style]}
    />
  );
}

export function Row({
  gap = space.sm,
  align = 'center',
  wrap,
  style,
  ...rest
}: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Stack {...rest} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
