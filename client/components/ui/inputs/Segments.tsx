import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';
import type { Option, OptionValue } from './Option';

interface SegmentsProps<Value extends OptionValue> {
  /** For screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  grow?: boolean;
}

export function Segments<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  grow,
}: SegmentsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, grow && styles.grow]}>
      {options.map((option) => {
        const selected = option.value === value;
        const ink = selected ? 'onPrimary' : 'soft';
        return (
          <Tap
            key={option.value}
            role="tab"
            aria-selected={selected}
            disabled={option.disabled}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={16} tone={ink} />}
            <Text variant="label" tone={ink} numberOfLines={1}>
              {option.label}
            </Text>
            {option.count !== undefined && (
              <Text weight="700" tone={ink} tabular style={styles.count}>
                {option.count}
              </Text>
            )}
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    maxWidth: 520,
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.well,
  },
  grow: { flex: 1 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
  },
  selected: { backgroundColor: colors.primary },
  count: { flexShrink: 0 },
}));
