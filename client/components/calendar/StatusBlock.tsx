import type { DisplayStatus } from '@salver/core/rules/calendar';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { makeStyles, radius, Tap, useTheme } from '@/components/ui';
import { STATUS_TONES } from './statusTones';

interface StatusBlockProps {
  status: DisplayStatus;
  label: string;
  selected?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable block of a planning grid, tinted and striped by status. */
export function StatusBlock({ status, selected, style, ...tapProps }: StatusBlockProps): ReactNode {
  const styles = useStyles();
  const { tint, bright } = useTheme().tones[STATUS_TONES[status]];
  return (
    <Tap
      {...tapProps}
      style={[
        styles.block,
        { backgroundColor: tint, borderLeftColor: bright },
        selected && styles.selected,
        style,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  block: {
    paddingHorizontal: 4,
    paddingVertical: 4,
    borderLeftWidth: 3,
    borderRadius: radius.badge,
  },
  selected: { boxShadow: `0 0 0 2px ${colors.primary}` },
}));
