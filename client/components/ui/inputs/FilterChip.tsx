import { useState, type ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import type { IconName } from '../Icon';
import { Chip } from './Chip';
import { ChoiceSheet } from './ChoiceSheet';
import type { Option } from './Option';

interface FilterChipProps<Value extends string> {
  label: string;
  icon?: IconName;
  options: readonly Option<Value>[];
  /** Undefined means all. */
  value: Value | undefined;
  onChange(value: NoInfer<Value> | undefined): void;
}

export function FilterChip<Value extends string>({
  label,
  icon,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const t = useText();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        role="button"
        label={chosen ?? label}
        accessibleName={chosen && `${label}: ${chosen}`}
        icon={icon}
        trailingIcon="chevron-down"
        selected={Boolean(value)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet<Value | ''>
          title={label}
          options={[{ value: '', label: t('common.all') }, ...options]}
          chosen={[value ?? '']}
          onPick={(picked) => onChange(picked || undefined)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
