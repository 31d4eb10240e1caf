import { useState, type ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Icon, type IconName } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { ChoiceSheet } from './ChoiceSheet';
import { useFieldStyles } from './Field';
import { Labelled, type LabelProps } from './Labelled';
import { toggled, type Option, type OptionValue } from './Option';

interface PickerLook extends LabelProps {
  icon?: IconName;
  placeholder?: string;
  disabled?: boolean;
}

/** Looks like a field, and opens whatever picks its value. */
export function PickerField({
  text,
  icon,
  placeholder,
  disabled,
  onPress,
  children,
  ...frame
}: PickerLook & { text: string; onPress(): void; children?: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  const t = useText();
  return (
    <Labelled {...frame}>
      <Tap
        label={text ? `${frame.label}: ${text}` : frame.label}
        disabled={disabled}
        onPress={onPress}
        style={[styles.box, Boolean(frame.error) && styles.invalid]}
      >
        {icon && <Icon name={icon} tone="muted" />}
        <Text variant="large" tone={text ? 'text' : 'muted'} numberOfLines={2} grow>
          {text || (placeholder ?? t('common.choose'))}
        </Text>
        <Icon name="chevron-down" tone="muted" />
      </Tap>
      {children}
    </Labelled>
  );
}

export interface SelectProps<Value extends OptionValue> extends PickerLook {
  options: readonly Option<Value>[];
  onCreate?(typed: string): Promise<Value> | Value;
}

function Chooser<Value extends OptionValue>({
  options,
  chosen,
  multiple,
  onPick,
  onCreate,
  ...look
}: SelectProps<Value> & {
  chosen: readonly Value[];
  multiple?: boolean;
  onPick(value: Value): void;
}): ReactNode {
  const [open, setOpen] = useState(false);
  const labels = options.filter(({ value }) => chosen.includes(value)).map(({ label }) => label);
  return (
    <PickerField {...look} text={labels.join(', ')} onPress={() => setOpen(true)}>
      {open && (
        <ChoiceSheet
          title={look.label}
          {...{ options, chosen, multiple, onPick, onCreate }}
          onClose={() => setOpen(false)}
        />
      )}
    </PickerField>
  );
}

export function Select<Value extends OptionValue>({
  value,
  onChange,
  ...rest
}: SelectProps<Value> & {
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
}): ReactNode {
  return (
    <Chooser
      {...rest}
      chosen={value === null || value === undefined ? [] : [value]}
      onPick={onChange}
    />
  );
}

export function MultiSelect<Value extends OptionValue>({
  value,
  onChange,
  ...rest
}: SelectProps<Value> & {
  value: readonly Value[];
  onChange(value: NoInfer<Value>[]): void;
}): ReactNode {
  return (
    <Chooser
      {...rest}
      multiple
      chosen={value}
      onPick={(picked) => onChange(toggled(value, picked))}
    />
  );
}
