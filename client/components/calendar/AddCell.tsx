import type { ReactNode } from 'react';
import { Icon, makeStyles, radius, size, space, Tap, Text } from '@/components/ui';

const COMPACT_HEIGHT = 28;

interface AddCellProps {
  label: string;
  caption: string;
  /** For the foot of a card: lower, and without the dashed border. */
  compact?: boolean;
  onPress(): void;
}

export function AddCell({ label, caption, compact, onPress }: AddCellProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      label={label}
      hitSlop={
        compact ? { top: space.xs, bottom: size.touch - COMPACT_HEIGHT - space.xs } : undefined
      }
      onPress={onPress}
      style={[styles.cell, compact ? styles.compact : styles.dashed]}
    >
      <Icon name="plus" size={14} tone="muted" />
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {caption}
      </Text>
    </Tap>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.inner,
  },
  compact: { minHeight: COMPACT_HEIGHT },
  dashed: {
    minHeight: size.touch,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldEdge,
  },
}));
