import type { Reading } from '@salver/core/rules/typedInput';
import { useState, type ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { Field, type FieldProps } from './Field';

export interface TypedProps<Value> extends Omit<FieldProps, 'value' | 'onChange'> {
  value: Value | null;
  /** The value is null while the text is empty, or has the `problem` that comes with it. */
  onChange(value: Value | null): void;
  /** Told, before each change, what is wrong with the text. */
  onProblem?(problem: string | undefined): void;
}

interface Notation<Value> {
  read(text: string): Reading<Value>;
  write(value: Value): string;
  /** What to say of text that cannot be read. */
  unreadable: string;
}

/** A field whose text stands for a value. It keeps what was typed until that can be read. */
export function TypedField<Value>({
  value,
  onChange,
  onProblem,
  onBlur,
  read,
  write,
  unreadable,
  error,
  ...field
}: TypedProps<Value> & Notation<Value>): ReactNode {
  const t = useText();
  const [draft, setDraft] = useState<{
    text: string;
    value: Value | null;
    over: Value | null;
    problem?: string;
    left?: boolean;
  }>();
  const current = value === '' ? null : value;
  // A value set from outside replaces the draft. A parent that ignores null does not.
  const typed =
    draft && (draft.value === current || (draft.value === null && draft.over === current))
      ? draft
      : undefined;

  const change = (text: string): void => {
    const reading = text.trim() === '' ? { value: null } : read(text);
    const next = reading && 'value' in reading ? reading.value : null;
    let problem = reading ? undefined : unreadable;
    if (reading && 'either' in reading) {
      problem = t('shell.ambiguous', {
        first: write(reading.either[0]),
        second: write(reading.either[1]),
      });
    }
    setDraft({ text, value: next, over: onProblem ? null : current, problem });
    onProblem?.(problem);
    onChange(next);
  };
  const leave = (): void => {
    setDraft(typed?.problem ? { ...typed, left: true } : undefined);
    onBlur?.();
  };

  return (
    <Field
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      {...field}
      value={typed?.text ?? (current === null ? '' : write(current))}
      error={typed?.left ? typed.problem : error}
      onChange={change}
      onBlur={leave}
    />
  );
}
