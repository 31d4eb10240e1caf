import { useState, type ReactNode } from 'react';
import { SwitchRow, useAction } from '@/components/ui';

interface AutoSaveSwitchProps {
  label: string;
  hint?: string;
  value: boolean;
  disabled?: boolean;
  /** Must resolve after `value` has been reloaded. */
  save(value: boolean): Promise<unknown>;
}

/** A switch that shows its new value while it saves, and reverts if the save fails. */
export function AutoSaveSwitch({ value, save, ...props }: AutoSaveSwitchProps): ReactNode {
  const [pendingValue, setPendingValue] = useState(value);
  const change = useAction((newValue: boolean) => {
    setPendingValue(newValue);
    return save(newValue);
  });
  return <SwitchRow {...props} value={change.busy ? pendingValue : value} onChange={change.run} />;
}
