import { useRef, type ReactNode, type Ref } from 'react';
import { Dimensions, ScrollView, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { radius, space } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { makeStyles } from '../theme/useTheme';
import { Labelled, type LabelProps } from './Labelled';
import { toggled, type Option, type OptionValue } from './Option';

interface ChipProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  count?: number;
  disabled?: boolean;
  /** By default a checkbox if `selected` is given, and otherwise a button. */
  role?: 'button' | 'checkbox' | 'radio';
  accessibleName?: string;
  onLayout?(event: LayoutChangeEvent): void;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  trailingIcon,
  count,
  disabled,
  role = selected === undefined ? 'button' : 'checkbox',
  accessibleName,
  onLayout,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'onPrimary' : 'soft';
  return (
    <Tap
      role={role}
      label={accessibleName}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      onLayout={onLayout}
      disabled={disabled}
      style={[styles.chip, selected && styles.selected]}
    >
      <View style={styles.reach} />
      {icon && <Icon name={icon} size={16} tone={ink} />}
      <Text variant="label" tone={ink} numberOfLines={1}>
        {label}
      </Text>
      {count !== undefined && (
        <Text weight="700" tone={ink} tabular>
          {count}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={ink} />}
    </Tap>
  );
}

interface ChipRowProps extends ViewProps {
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** Chips that wrap. With `scroll`, a phone keeps them on one line that runs through the gutters. */
export function ChipRow({ scroll, scrollRef, ...props }: ChipRowProps): ReactNode {
  const styles = useStyles();
  const phone = useLayout() === 'phone';
  if (!scroll || !phone) return <View {...props} style={[styles.row, styles.wrap]} />;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View {...props} style={[styles.row, styles.line]} />
    </ScrollView>
  );
}

export interface ChipGroupProps<Value extends OptionValue> extends LabelProps {
  options: readonly Option<Value>[];
  scroll?: boolean;
}

export function ChipGroup<Value extends OptionValue>({
  options,
  scroll,
  value,
  onChange,
  ...frame
}: ChipGroupProps<Value> & {
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
}): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);

  /** Runs once, since a later selection is made on a chip that is already visible. */
  function scrollToSelected({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const overflow = layout.x + layout.width + space.gutter - Dimensions.get('window').width;
    if (overflow > 0) scrollRef.current?.scrollTo({ x: overflow, animated: false });
  }

  return (
    <Labelled {...frame}>
      <ChipRow scroll={scroll} scrollRef={scrollRef} role="radiogroup" aria-label={frame.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            {...option}
            role="radio"
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={option.value === value ? scrollToSelected : undefined}
          />
        ))}
      </ChipRow>
    </Labelled>
  );
}

export function MultiChipGroup<Value extends OptionValue>({
  options,
  scroll,
  value,
  onChange,
  ...frame
}: ChipGroupProps<Value> & {
  value: readonly Value[];
  onChange(value: NoInfer<Value>[]): void;
}): ReactNode {
  return (
    <Labelled {...frame}>
      <ChipRow scroll={scroll} role="group" aria-label={frame.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            {...option}
            selected={value.includes(option.value)}
            onPress={() => onChange(toggled(value, option.value))}
          />
        ))}
      </ChipRow>
    </Labelled>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: space.sm,
    paddingHorizontal: space.lg - 1,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.well,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  // Stretches the touch target to 44, which `hitSlop` would not do in a browser.
  reach: { position: 'absolute', top: -4, bottom: -4, left: 0, right: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -space.gutter,
    marginVertical: -space.xs,
  },
  line: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
}));
