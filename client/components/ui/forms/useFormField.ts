import { useEffect } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';
import { useText } from '@/hooks/useText';

export interface FormFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  required?: boolean;
}

interface FormField<Value> {
  value: Value;
  onChange(value: Value): void;
  onBlur(): void;
  error: string | undefined;
  /** Give it to the input, so that the first field in error takes the focus. */
  focusRef: RefCallBack;
}

const mountedNames = new WeakMap<object, Set<string>>();

/** The field on screen that holds a dotted path: `skills` holds `skills.2`. */
export function mountedField(control: object, path: string): string | undefined {
  return [...(mountedNames.get(control) ?? [])]
    .filter((name) => `${path}.`.startsWith(`${name}.`))
    .sort()
    .pop();
}

const isEmpty = (value: unknown): boolean =>
  Array.isArray(value) ? value.length === 0 : String(value ?? '').trim() === '';

/** Ties a control to a form. `problem` is asked before saving, for what only the control knows. */
export function useFormField<Value, Values extends FieldValues = FieldValues>(
  { control, name, required }: FormFieldProps<Values>,
  problem?: (value: Value) => string | undefined,
): FormField<Value> {
  const t = useText();
  const validate = (value: unknown): string | undefined =>
    problem?.(value as Value) ?? (required && isEmpty(value) ? t('problems.required') : undefined);
  const { field, fieldState } = useController({ control, name, rules: { validate } });

  useEffect(() => {
    const names = mountedNames.get(control) ?? new Set();
    mountedNames.set(control, names.add(name));
    return () => void names.delete(name);
  }, [control, name]);

  const { value, onChange, onBlur, ref: focusRef } = field;
  return { value, onChange, onBlur, focusRef, error: fieldState.error?.message };
}
